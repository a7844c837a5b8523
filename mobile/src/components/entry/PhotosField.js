import { LIMITS } from "@practicum-logbook/domain";
import { useController } from "react-hook-form";
import { Linking } from "react-native";
import { PhotoStrip } from "@/components/record";
import { Banner, Button, ButtonRow, Field, half } from "@/components/ui";

/**
 * The entry's photos.
 * @param {{ picker: object }} props `picker` is from `usePhotoPicker`
 */
export function PhotosField({ picker }) {
  const { field } = useController({ name: "photoIds" });

  return (
    <Field
      error={picker.problem}
      hint={`Up to ${LIMITS.photosPerEntry} photos. Never show a patient or their details.`}
    >
      <PhotoStrip
        photoIds={field.value}
        onRemove={
          picker.pending ? undefined : (id) => field.onChange(field.value.filter((kept) => kept !== id))
        }
      />
      {field.value.length < LIMITS.photosPerEntry && (
        <ButtonRow>
          <Button
            compact
            variant="secondary"
            icon="camera-outline"
            title="Camera"
            busy={picker.pending}
            onPress={() => picker.run("camera")}
            style={half}
          />
          <Button
            compact
            variant="secondary"
            icon="images-outline"
            title="Photos"
            busy={picker.pending}
            onPress={() => picker.run("library")}
            style={half}
          />
        </ButtonRow>
      )}
      {picker.denied && (
        <Banner
          tone="warning"
          role="alert"
          message="Camera or photo access is off, so this entry saves without new photos. You can allow it in Settings."
        >
          <Button compact variant="secondary" title="Open Settings" onPress={() => Linking.openSettings()} />
        </Banner>
      )}
    </Field>
  );
}
