import { router } from "expo-router";
import { useState } from "react";
import { Banner, Button, ButtonRow, ConfirmDialog, grow } from "@/components/ui";
import { useSyncRemedy } from "@/hooks/useRecord";
import { ConfirmByMailButton } from "./ByMail";
import { conflictRoute } from "./routes";

const REMEDIES = {
  canTakeBack: {
    title: "Take back to draft",
    message: "It becomes a draft that you can fix and submit again. A sign-off made on it is discarded.",
  },
  canWithdraw: {
    title: "Withdraw the sign-off",
    message: "The signature is discarded, and the item waits to be signed again, here or online.",
  },
  canSkipPhotos: {
    title: "Stop sending the photos",
    message: "Your program keeps the entry, without the photos that could not be sent.",
  },
};

/** The ways out that a record's `waiting` state offers, each behind a question. It may offer none. */
export function SyncRemedies({ id, waiting }) {
  const remedy = useSyncRemedy();
  const [asked, setAsked] = useState(null);
  const offered = Object.keys(REMEDIES).filter((flag) => waiting[flag]);
  if (offered.length === 0) return null;

  function close() {
    setAsked(null);
    remedy.clearError();
  }

  return (
    <ButtonRow>
      {waiting.canWithdraw && <ConfirmByMailButton ids={[id]} />}
      {offered.map((flag) => (
        <Button
          key={flag}
          compact
          variant="secondary"
          title={REMEDIES[flag].title}
          onPress={() => setAsked(flag)}
          style={grow}
        />
      ))}
      {asked && (
        <ConfirmDialog
          title={`${REMEDIES[asked].title}?`}
          message={REMEDIES[asked].message}
          confirmTitle={REMEDIES[asked].title}
          busy={remedy.pending}
          error={remedy.error}
          onConfirm={async () => (await remedy.run(asked, id)).ok && close()}
          onCancel={close}
        />
      )}
    </ButtonRow>
  );
}

/** Why a record has not synced, and what can be done. Merely waiting for a signal is no problem. */
export function SyncProblem({ id, waiting }) {
  if (waiting?.inConflict) {
    return (
      <Banner
        tone="danger"
        icon="git-compare-outline"
        title="Conflict"
        message="This was changed both here and elsewhere. Compare the two copies and keep one."
        onPress={() => router.navigate(conflictRoute(id))}
      />
    );
  }
  if (!waiting?.refused && !waiting?.awaitsUpgrade && !waiting?.failing && !waiting?.canSkipPhotos)
    return null;
  return (
    <Banner
      tone={waiting.failing ? "danger" : "warning"}
      title={`${waiting.what} not synced`}
      message={waiting.reason}
    >
      <SyncRemedies id={id} waiting={waiting} />
    </Banner>
  );
}
