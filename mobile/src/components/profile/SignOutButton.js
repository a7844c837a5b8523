import { countOf } from "@practicum-logbook/domain";
import { useState } from "react";
import { Button, ConfirmDialog } from "@/components/ui";
import { useSignOut, useUnsyncedWork } from "@/hooks/useSession";

const ALL_SYNCED = {
  title: "Sign out?",
  message:
    "Your logbook is removed from this phone. Your program has all of it, so it comes back when you sign in.",
  confirmTitle: "Sign out",
};

function warningFor({ unsent, unfinished }) {
  const losses = [
    unsent > 0 && `${countOf(unsent, "item has", "items have")} not reached your program.`,
    unfinished > 0 && `${countOf(unfinished, "form has", "forms have")} text that you have not saved.`,
  ].filter(Boolean);
  if (losses.length === 0) return null;
  return {
    title: "You have unsynced work",
    message: `${losses.join(" ")} Signing out deletes this work for good. To keep it, cancel and sync first.`,
    confirmTitle: "Delete and sign out",
    typedWord: "DELETE",
  };
}

function SignOutDialog({ onCancel }) {
  const work = useUnsyncedWork();
  const signOut = useSignOut();
  if (work.isPending) return null;
  const warning = work.data && warningFor(work.data);
  return (
    <ConfirmDialog
      destructive
      {...(warning ?? ALL_SYNCED)}
      busy={signOut.pending}
      error={signOut.error ?? work.error}
      onConfirm={() => signOut.run({ discardUnsynced: Boolean(warning) })}
      onCancel={onCancel}
    />
  );
}

/** Signs out after asking. If work would be lost, the student must type a word to agree. */
export function SignOutButton() {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="dangerOutline"
        icon="log-out-outline"
        title="Sign out"
        onPress={() => setAsking(true)}
      />
      {asking && <SignOutDialog onCancel={() => setAsking(false)} />}
    </>
  );
}
