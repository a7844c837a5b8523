import { LIMITS } from "@practicum-logbook/domain";
import { useState } from "react";
import { useController } from "react-hook-form";
import { Linking } from "react-native";
import { PhotoStrip } from "@/components/record";
import { Banner, Button, ButtonRow, Field, half } from "@/components/ui";

/**
 * The entry's photos.
 * @param {{ picker: object, keepForm: () => Promise<void> }} props `picker` is from `usePhotoPicker`
 */
export function PhotosField({ picker, keepForm }) {
  const { field } = useController({ name: "photoIds" });
  const [denied, setDenied] = useState(false);

  async function pick(source) {
    // The app may be ended behind the camera.
    await keepForm();
    const { ok, value } = await picker.run(source, field.value);
    if (!ok) return;
    setDenied(value.denied);
    field.onChange(value.photoIds);
    // The form may have been left meanwhile, and then nothing else would keep the photo.
    await keepForm();
  }

  return (
    <Field
      error={picker.error?.message}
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
            onPress={() => pick("camera")}
            style={half}
          />
          <Button
            compact
            variant="secondary"
            icon="images-outline"
            title="Photos"
            busy={picker.pending}
            onPress={() => pick("library")}
            style={half}
          />
        </ButtonRow>
      )}
      {denied && (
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
