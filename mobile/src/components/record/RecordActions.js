import { router } from "expo-router";
import { useState } from "react";
import { Button, ButtonRow, ConfirmDialog, ErrorBanner, goBack, grow } from "@/components/ui";
import { useDeleteRecord, useSubmitRecord } from "@/hooks/useRecord";
import { editRoute, signOffRoute } from "./routes";

function DeleteButton({ id }) {
  const remove = useDeleteRecord();
  const [asking, setAsking] = useState(false);

  async function confirm() {
    if (!(await remove.run(id)).ok) return;
    setAsking(false);
    goBack();
  }

  return (
    <>
      <Button variant="dangerOutline" title="Delete" onPress={() => setAsking(true)} style={grow} />
      {asking && (
        <ConfirmDialog
          destructive
          title="Delete this draft?"
          message="It is removed from this phone and from your program's server. This can't be undone."
          confirmTitle="Delete"
          busy={remove.pending}
          error={remove.error}
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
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
      <ErrorBanner error={submit.error} />
      <ButtonRow>
        {can.delete && <DeleteButton id={id} />}
        {can.edit && (
          <Button
            variant={canSubmit ? "secondary" : "primary"}
            title="Edit"
            onPress={() => {
              submit.clearError();
              router.push(editRoute(record));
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
            onPress={() => router.push(signOffRoute([id]))}
            style={grow}
          />
        )}
      </ButtonRow>
    </>
  );
}
