import { Button, ButtonRow, ErrorBanner, grow } from "@/components/ui";

/** The footer of an entry's or shift's form. `onSave` gets "draft" or "submitted", and `saving` is one of them. */
export function SaveButtons({ error, saving, disabled, onSave }) {
  return (
    <>
      <ErrorBanner error={error} />
      <ButtonRow>
        <Button
          variant="secondary"
          title="Save draft"
          busy={saving === "draft"}
          disabled={disabled}
          onPress={() => onSave("draft")}
          style={grow}
        />
        <Button
          title="Submit for sign-off"
          busy={saving === "submitted"}
          disabled={disabled}
          onPress={() => onSave("submitted")}
          style={grow}
        />
      </ButtonRow>
    </>
  );
}
