import { router } from "expo-router";
import { useState } from "react";
import { Banner, Button, ButtonRow, ErrorBanner, grow } from "@/components/ui";
import { useDeleteRecord, useSubmitRecord } from "@/hooks/useRecord";
import { ConfirmAndLeave } from "./ConfirmAndLeave";
import { editRoute, signOffRoute } from "./routes";

function DeleteButton({ id }) {
  const remove = useDeleteRecord();
  const [asking, setAsking] = useState(false);

  return (
    <>
      <Button variant="dangerOutline" title="Delete" onPress={() => setAsking(true)} style={grow} />
      {asking && (
        <ConfirmAndLeave
          title="Delete this draft?"
          message="It is removed from this phone and from your program's server. This can't be undone."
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
        {can.delete && <DeleteButton id={id} />}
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
