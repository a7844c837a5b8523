import { countOf } from "@practicum-logbook/domain";
import { useState } from "react";
import { Button, ConfirmDialog, ErrorBanner } from "@/components/ui";
import { useSignOut, useSignOutCheck } from "@/hooks/useSession";

const ASSURANCES = {
  confirmed: "Your program has all of it, so it comes back when you sign in.",
  unchecked: "Your program had all of it at the last sync, but can't be reached now to make sure.",
};
const DOUBTS = {
  signedOut: "Your session has ended, so this phone can't tell what your program holds.",
  restored: "Your program's server was restored from a backup, and may have lost some of your work.",
};

function wordingOf({ unsent, unfinished, server, mayLoseWork }) {
  if (!mayLoseWork) {
    const message = `Your logbook is removed from this phone. ${ASSURANCES[server]}`;
    return { title: "Sign out?", message, confirmTitle: "Sign out" };
  }
  const sentences = [
    unsent > 0 && `${countOf(unsent, "item has", "items have")} not reached your program.`,
    unfinished > 0 && `${countOf(unfinished, "form has", "forms have")} text that you have not saved.`,
    DOUBTS[server],
    "Signing out deletes for good whatever is only on this phone.",
    `To keep it, cancel and ${server === "signedOut" ? "sign in again" : "sync"} first.`,
  ];
  return {
    title: unsent + unfinished > 0 ? "You have unsynced work" : "This may be your only copy",
    message: sentences.filter(Boolean).join(" "),
    confirmTitle: "Delete and sign out",
    typedWord: "DELETE",
  };
}

/** Signs out after asking. If work could be lost, the student must type a word to agree. */
export function SignOutButton() {
  const [found, setFound] = useState(null);
  const check = useSignOutCheck();
  const signOut = useSignOut();

  async function ask() {
    signOut.clearError();
    const { ok, value } = await check.run();
    if (ok) setFound(value);
  }

  async function confirm() {
    const { error } = await signOut.run({ discardUnsynced: found.mayLoseWork });
    if (error?.code === "unsynced_work") await ask();
  }

  return (
    <>
      <ErrorBanner error={check.error} />
      <Button
        variant="dangerOutline"
        icon="log-out-outline"
        title="Sign out"
        busy={check.pending}
        onPress={ask}
      />
      {found && (
        <ConfirmDialog
          destructive
          {...wordingOf(found)}
          busy={signOut.pending || check.pending}
          error={signOut.error}
          onConfirm={confirm}
          onCancel={() => setFound(null)}
        />
      )}
    </>
  );
}
