import { AGE_BANDS, ENTRY_ROLES, SEXES } from "@practicum-logbook/domain";
import { useController } from "react-hook-form";
import { Field, FieldRow, half, optionsOf, Segmented, SelectField } from "@/components/ui";
import { SHORT_TYPES } from "./entryLooks";

// An evaluation needs a form to be chosen, which this screen does not ask for.
const TYPE_OPTIONS = optionsOf(SHORT_TYPES).filter(({ value }) => value !== "evaluation");

/** Which of the three kinds of entry this is. */
export function TypeField() {
  const { field } = useController({ name: "type" });
  return <Segmented label="Type" options={TYPE_OPTIONS} value={field.value} onChange={field.onChange} />;
}

/** The student's part in it. Where it is `optional`, a second tap clears it. */
export function RoleField({ optional }) {
  const { field, fieldState } = useController({ name: "role" });
  return (
    <Field label={optional ? "Your role (optional)" : "Your role"} error={fieldState.error?.message}>
      <Segmented
        label="Your role"
        options={optionsOf(ENTRY_ROLES)}
        value={field.value}
        onChange={(role) => field.onChange(optional && role === field.value ? null : role)}
      />
    </Field>
  );
}

function PatientSelect({ name, label, vocabulary }) {
  const { field, fieldState } = useController({ name });
  return (
    <SelectField
      hideLabel
      label={label}
      placeholder={label}
      options={[...optionsOf(vocabulary), ...(field.value ? [{ value: null, label: "Leave empty" }] : [])]}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      style={half}
    />
  );
}

/** All that an entry says of its patient. */
export function PatientFields() {
  return (
    <Field label="Patient (no names)">
      <FieldRow>
        <PatientSelect name="patientAgeBand" label="Age band" vocabulary={AGE_BANDS} />
        <PatientSelect name="patientSex" label="Sex" vocabulary={SEXES} />
      </FieldRow>
    </Field>
  );
}
