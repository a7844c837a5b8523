import { router } from "expo-router";
import { useState } from "react";
import { Banner, Button, ButtonRow, ConfirmDialog, ErrorBanner, grow } from "@/components/ui";
import { useDeleteRecord, useSubmitRecord, useTakeBack } from "@/hooks/useRecord";
import { ConfirmAndLeave } from "./ConfirmAndLeave";
import { editRoute, signOffRoute } from "./routes";

const DELETE_WARNING = "It is removed from this phone and from your program's server. This can't be undone.";
const REJECTION_STAYS = "Its rejection stays in your record, where your program can read what was rejected.";

function TakeBackButton({ id }) {
  const takeBack = useTakeBack();
  const [asking, setAsking] = useState(false);

  function close() {
    setAsking(false);
    takeBack.clearError();
  }

  return (
    <>
      <Button variant="secondary" title="Take back" onPress={() => setAsking(true)} style={grow} />
      {asking && (
        <ConfirmDialog
          title="Take this back?"
          message="It becomes a draft that you can change or delete. If a preceptor decides on it before this phone syncs, their decision stands."
          confirmTitle="Take back"
          busy={takeBack.pending}
          error={takeBack.error}
          onConfirm={async () => (await takeBack.run(id)).ok && close()}
          onCancel={close}
        />
      )}
    </>
  );
}

function DeleteButton({ record: { id, signOffs } }) {
  const wasRejected = signOffs.some(({ decision }) => decision === "reject");
  const remove = useDeleteRecord();
  const [asking, setAsking] = useState(false);

  return (
    <>
      <Button variant="dangerOutline" title="Delete" onPress={() => setAsking(true)} style={grow} />
      {asking && (
        <ConfirmAndLeave
          title="Delete this draft?"
          message={wasRejected ? `${DELETE_WARNING} ${REJECTION_STAYS}` : DELETE_WARNING}
          confirmTitle="Delete"
          action={remove}
          id={id}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function SubmitFailure({ error }) {
  const problems = Object.values(error?.fields ?? {});
  if (problems.length === 0) return <ErrorBanner error={error} />;
  return (
    <Banner tone="danger" role="alert" title="This can't be submitted yet" message={problems.join(" ")} />
  );
}

/** Tells whether a record's status leaves the student a step to take. */
export const hasActions = ({ can }) => can.edit || can.sign;

/** Just the buttons that an entry's or shift's status allows. */
export function RecordActions({ record }) {
  const submit = useSubmitRecord();
  const { id, can, status } = record;
  // A rejected record is edited first, so that its feedback gets an answer.
  const canSubmit = can.submit && status === "draft";
  return (
    <>
      <SubmitFailure error={submit.error} />
      <ButtonRow>
        {can.delete && <DeleteButton record={record} />}
        {can.takeBack && <TakeBackButton id={id} />}
        {can.edit && (
          <Button
            variant={canSubmit || record.correctedCopyId ? "secondary" : "primary"}
            title="Edit"
            onPress={() => {
              submit.clearError();
              router.navigate(editRoute(record));
            }}
            style={grow}
          />
        )}
        {canSubmit && (
          <Button
            title="Submit for sign-off"
            busy={submit.pending}
            onPress={() => submit.run(id)}
            style={grow}
          />
        )}
        {can.sign && (
          <Button
            icon="create-outline"
            title="Sign off now"
            onPress={() => router.navigate(signOffRoute([id]))}
            style={grow}
          />
        )}
      </ButtonRow>
    </>
  );
}
