import { useState } from "react";
import { IconButton } from "@/components/ui";
import { ConfirmAndLeave } from "./ConfirmAndLeave";

/** For a form's top bar: throws away what `useAutosave` has kept, after asking, and leaves the form. */
export function DiscardButton({ autosave: { kept, discard } }) {
  const [asking, setAsking] = useState(false);

  return (
    <>
      {kept && <IconButton icon="trash-outline" label="Discard changes" onPress={() => setAsking(true)} />}
      {asking && (
        <ConfirmAndLeave
          title="Discard your changes?"
          message="What you have written here and not saved will be lost."
          confirmTitle="Discard"
          cancelTitle="Keep writing"
          action={discard}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
