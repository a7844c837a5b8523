import { useState } from "react";
import { ConfirmDialog, goBack, IconButton } from "@/components/ui";

/** For a form's top bar: throws away what `useAutosave` has kept, after asking, and leaves the form. */
export function DiscardButton({ autosave: { kept, discard } }) {
  const [asking, setAsking] = useState(false);

  async function confirm() {
    if (!(await discard.run()).ok) return;
    setAsking(false);
    goBack();
  }

  return (
    <>
      {kept && <IconButton icon="trash-outline" label="Discard changes" onPress={() => setAsking(true)} />}
      {asking && (
        <ConfirmDialog
          destructive
          title="Discard your changes?"
          message="What you have written here and not saved will be lost."
          confirmTitle="Discard"
          cancelTitle="Keep writing"
          busy={discard.pending}
          error={discard.error}
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
