import { completionWarning, countOf } from "@practicum-logbook/domain";
import { useState } from "react";
import { Button, Field, FormDialog, Notice, useOpenDialog } from "@/components/ui";
import { useDialogChange } from "@/hooks/useApi";
import { call } from "@/services/api";
import { useUser } from "@/store/session.store";
import { day } from "@/utils/format";

const urlOf = ({ id }) => `/staff/students/${id}/completion`;

/** Whether a student has finished, and a coordinator's way to record that or undo it. */
export function Completion({ student }) {
  const open = useOpenDialog();
  const { name, completion } = student;
  const [Dialog, words] = completion ? [ReopenDialog, "Reopen"] : [CompleteDialog, "Record as finished"];
  const action = useUser().role === "coordinator" && (
    <Button variant="secondary" onClick={() => open(Dialog, { student })}>
      {words}
    </Button>
  );
  return (
    <div className="print:hidden">
      {completion ? (
        <Notice tone="success" action={action}>
          {name} finished on {day(completion.completedAt)}. These counts no longer change.
        </Notice>
      ) : (
        <Notice action={action}>
          {name} has not been recorded as finished, so these counts may still change.
        </Notice>
      )}
    </div>
  );
}

/** Warns, in print too, if a finished student's counts rest on approvals that no longer stand. */
export function NoLongerVerified({ student }) {
  const warning = completionWarning(student.completion);
  return (
    warning && (
      <Notice tone="warning">{warning} A coordinator can reopen the transcript to count again.</Notice>
    )
  );
}

function CompleteDialog({ student, onClose }) {
  const { name, completed, total, waiting } = student;
  const [reason, setReason] = useState("");
  const save = useDialogChange(
    () => call("post", urlOf(student), { data: { reason } }),
    `${name} has finished.`,
    onClose,
  );
  return (
    <FormDialog
      title={`Record that ${name} has finished?`}
      action="Attest and freeze"
      fields={["reason"]}
      mutation={save}
      onClose={onClose}
    >
      <p>
        {name} has met {completed} of {total}. The transcript is frozen in your name, and they leave the class
        grid. They can still sign in and get their PDF.
      </p>
      {waiting > 0 && (
        <Notice tone="warning">
          {countOf(waiting, "item waits", "items wait")} for a decision, and won't be counted.
        </Notice>
      )}
      <Field
        as="textarea"
        rows={3}
        label={
          completed < total
            ? "Why may they finish with something unmet?"
            : "A note for the transcript (optional)"
        }
        value={reason}
        onChange={setReason}
        error={save.error?.fields?.reason}
      />
    </FormDialog>
  );
}

function ReopenDialog({ student, onClose }) {
  const reopen = useDialogChange(() => call("delete", urlOf(student)), "Record reopened.", onClose);
  return (
    <FormDialog
      title={`Reopen the record of ${student.name}?`}
      action="Reopen"
      variant="danger"
      mutation={reopen}
      onClose={onClose}
    >
      <p>
        The frozen transcript is discarded, and their work is counted again under their cohort's version of
        the curriculum. The audit trail keeps both steps.
      </p>
    </FormDialog>
  );
}
