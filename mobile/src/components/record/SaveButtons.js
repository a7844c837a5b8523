import { Button, ButtonRow, ErrorBanner, grow } from "@/components/ui";

/** The footer of an entry's or shift's form. `onSave` gets "draft" or "submitted", and `saving` is one of them. */
export function SaveButtons({ error, saving, onSave }) {
  return (
    <>
      <ErrorBanner error={error} />
      <ButtonRow>
        <Button
          variant="secondary"
          title="Save draft"
          busy={saving === "draft"}
          onPress={() => onSave("draft")}
          style={grow}
        />
        <Button
          title="Submit for sign-off"
          busy={saving === "submitted"}
          onPress={() => onSave("submitted")}
          style={grow}
        />
      </ButtonRow>
    </>
  );
}
