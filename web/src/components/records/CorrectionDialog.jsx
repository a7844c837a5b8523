import {
  AGE_BANDS,
  assertNoProblems,
  differingFields,
  ENTRY_ROLES,
  RuleError,
  SEXES,
  writtenDate,
  writtenOffset,
  writtenTime,
} from "@practicum-logbook/domain";
import { useState } from "react";
import { Checkbox, ErrorNotice, Field, FormDialog, Select } from "@/components/ui";
import { useApiQuery, useDialogChange } from "@/hooks/useApi";
import { call } from "@/services/api";

const FIELDS = ["skillId", "occurredAt", "role", "patientAgeBand", "patientSex", "narrative"];

const localPart = (stamp) => `${writtenDate(stamp)}T${writtenTime(stamp)}`;

function saveCorrection(record, form) {
  if (!form.occurredAt) assertNoProblems("invalid", { occurredAt: "Choose the date and time." });
  // The time stays at the offset where the student wrote it, wherever the instructor is.
  const isSameTime = form.occurredAt === localPart(record.occurredAt);
  const occurredAt = isSameTime
    ? record.occurredAt
    : `${form.occurredAt}:00${writtenOffset(record.occurredAt)}`;
  const corrected = { ...form, occurredAt };
  const changes = differingFields("entry", record, corrected).map((field) => [field, corrected[field]]);
  if (changes.length === 0) throw new RuleError("unchanged", "Nothing has been changed yet.");
  return call("patch", `/staff/entries/${record.id}`, {
    data: { revision: record.revision, ...Object.fromEntries(changes) },
  });
}

/** Mends a waiting entry, such as one logged under the wrong skill or naming a patient. */
export function CorrectionDialog({ record, onClose }) {
  const student = useApiQuery(`/staff/students/${record.studentId}`);
  const [form, setForm] = useState({ ...record, occurredAt: localPart(record.occurredAt) });
  const save = useDialogChange(() => saveCorrection(record, form), "Correction saved.", onClose);
  const bind = (name, whenBlank = null) => ({
    value: form[name] ?? "",
    onChange: (value) => setForm({ ...form, [name]: value || whenBlank }),
    error: save.error?.fields?.[name],
  });
  const keepPhoto = (id, isKept) =>
    setForm({
      ...form,
      photoIds: record.photoIds.filter((other) => (other === id ? isKept : form.photoIds.includes(other))),
    });
  const skills = (student.data?.skills ?? []).filter(({ id, retired }) => !retired || id === record.skillId);
  return (
    <FormDialog
      title={`Correct an entry of ${record.studentName}`}
      action="Save correction"
      fields={FIELDS}
      mutation={save}
      onClose={onClose}
    >
      <ErrorNotice error={student.error} />
      <Select
        label="Skill"
        blank="None"
        options={Object.fromEntries(skills.map(({ id, code, title }) => [id, `${code} ${title}`]))}
        {...bind("skillId")}
      />
      <div className="grid gap-3 sm:grid-cols-2">
        <Field label="Date and time" type="datetime-local" {...bind("occurredAt", "")} />
        <Select label="Role" blank="None" options={ENTRY_ROLES} {...bind("role")} />
        <Select label="Patient's age" blank="None" options={AGE_BANDS} {...bind("patientAgeBand")} />
        <Select label="Patient's sex" blank="None" options={SEXES} {...bind("patientSex")} />
      </div>
      <Field
        as="textarea"
        rows={5}
        label="Narrative"
        hint="The audit trail shows that you corrected this entry."
        {...bind("narrative", "")}
      />
      {record.photoIds.map((id, at) => (
        <Checkbox key={at} checked={form.photoIds.includes(id)} onChange={(isKept) => keepPhoto(id, isKept)}>
          Keep photo {at + 1}
        </Checkbox>
      ))}
    </FormDialog>
  );
}
