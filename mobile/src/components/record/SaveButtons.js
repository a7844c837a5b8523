import { useState } from "react";
import { Keyboard } from "react-native";
import { Button, ButtonRow, ErrorBanner, grow, useFormErrors } from "@/components/ui";

/** The footer of an entry's or shift's `FormScreen`. `onSave` gets "draft" or "submitted", and is waited for. */
export function SaveButtons({ error, disabled, onSave, submitTitle = "Submit for sign-off" }) {
  const [saving, setSaving] = useState(null);
  const errors = useFormErrors();

  async function save(status) {
    if (saving) return;
    setSaving(status);
    await onSave(status);
    setSaving(null);
    Keyboard.dismiss();
    errors.showFirst();
  }

  return (
    <>
      <ErrorBanner error={error} />
      <ButtonRow>
        <Button
          variant="secondary"
          title="Save draft"
          busy={saving === "draft"}
          disabled={disabled}
          onPress={() => save("draft")}
          style={grow}
        />
        <Button
          title={submitTitle}
          busy={saving === "submitted"}
          disabled={disabled}
          onPress={() => save("submitted")}
          style={grow}
        />
      </ButtonRow>
    </>
  );
}
