import { REMOVED } from "@practicum-logbook/domain";
import { useState } from "react";
import { Checkbox, Field, FormDialog, Notice } from "@/components/ui";
import { useApiQuery, useDialogChange } from "@/hooks/useApi";
import { call } from "@/services/api";
import { recordTitle } from "@/utils/records";
import { Photo } from "./Files";
import { RecordPlace } from "./RecordContent";

const REASON_HINT = "The student is sent this, and the audit trail keeps it.";

/** Turns a verified record into a rejected one. */
export function OverruleDialog({ record, onClose }) {
  const [comment, setComment] = useState("");
  const { recordType, id: recordId, revision } = record;
  const data = { recordType, recordId, revision, comment };
  const save = useDialogChange(() => call("post", "/staff/overrulings", { data }), "Overruled.", onClose);
  const hasFinished = Boolean(useApiQuery(`/staff/students/${record.studentId}`).data?.completion);
  return (
    <FormDialog
      title="Overrule this approval?"
      action="Overrule"
      variant="danger"
      fields={["comment"]}
      mutation={save}
      onClose={onClose}
    >
      <p>
        <b className="wrap-anywhere">{recordTitle(record)}</b>
        <RecordPlace record={record} />
      </p>
      <p>
        {hasFinished
          ? `It becomes rejected. ${record.studentName} has finished, so their transcript counts it until a coordinator reopens that.`
          : `It becomes rejected, and stops counting for ${record.studentName}.`}{" "}
        Only an instructor or coordinator can approve it again.
      </p>
      <Field
        as="textarea"
        rows={3}
        label="Reason"
        hint={REASON_HINT}
        value={comment}
        onChange={setComment}
        error={save.error?.fields?.comment}
      />
    </FormDialog>
  );
}

/** Removes a patient's details from an entry, or with `signOffId` from what that sign-off was made on. */
export function RedactDialog({ record, signOffId, onClose }) {
  const [form, setForm] = useState({ narrative: record.narrative, photoIds: record.photoIds, reason: "" });
  const data = { ...form, entryId: record.id, revision: record.revision, signOffId };
  const save = useDialogChange(() => call("post", "/staff/redactions", { data }), "Redacted.", onClose);
  const bind = (name) => ({
    as: "textarea",
    value: form[name],
    onChange: (value) => setForm({ ...form, [name]: value }),
    error: save.error?.fields?.[name],
  });
  const removePhoto = (id, isRemoved) =>
    setForm({
      ...form,
      photoIds: record.photoIds.filter((other) =>
        other === id ? !isRemoved : form.photoIds.includes(other),
      ),
    });
  return (
    <FormDialog
      title={`Redact an entry of ${record.studentName}`}
      action="Remove for good"
      variant="danger"
      fields={["narrative", "reason"]}
      mutation={save}
      onClose={onClose}
    >
      <Notice tone="warning">
        What you remove can&apos;t be brought back. It goes from the server now, and from phones when they
        sync. The status and signatures stay.
      </Notice>
      <Field
        rows={5}
        label="Narrative"
        hint={`Delete the patient's details, or write ${REMOVED} in their place.`}
        {...bind("narrative")}
      />
      {record.photoIds.map((id, at) => (
        <div key={at} className="flex items-center gap-4">
          <Photo id={id} label={`Photo ${at + 1}`} />
          <Checkbox
            checked={!form.photoIds.includes(id)}
            onChange={(isRemoved) => removePhoto(id, isRemoved)}
          >
            Remove photo {at + 1}
          </Checkbox>
        </div>
      ))}
      <Field rows={2} label="Reason" hint={`${REASON_HINT} Don't repeat the details.`} {...bind("reason")} />
    </FormDialog>
  );
}
