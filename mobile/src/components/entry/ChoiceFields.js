import { AGE_BANDS, ENTRY_ROLES, SEXES } from "@practicum-logbook/domain";
import { useState } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { CheckRow, Field, FieldRow, half, optionsOf, Segmented, SelectField, Text } from "@/components/ui";
import { useOfferedTypes, useReference } from "@/hooks/useOverview";
import { SHORT_TYPES } from "./entryLooks";
import { useWithoutAges } from "./TagFields";

/** Which kind of entry this is, of those that the program has a use for. */
export function TypeField() {
  const { field } = useController({ name: "type" });
  const [typeAtFirst] = useState(field.value);
  const types = [typeAtFirst, ...useOfferedTypes()];
  const options = optionsOf(SHORT_TYPES).filter(({ value }) => types.includes(value));
  return <Segmented narrow label="Type" options={options} value={field.value} onChange={field.onChange} />;
}

function SegmentedField({ name, label, vocabulary, clearable }) {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Segmented
        label={label}
        options={optionsOf(vocabulary)}
        value={field.value}
        onChange={(value) => field.onChange(clearable && value === field.value ? null : value)}
      />
    </Field>
  );
}

/** The student's part in it, which each ticked skill takes. Where it is `optional`, a second tap clears it. */
export function RoleField({ optional }) {
  return <SegmentedField name="role" label="Your role" vocabulary={ENTRY_ROLES} clearable={optional} />;
}

/** The patient's sex. */
export function SexField() {
  return <SegmentedField name="patientSex" label="Sex" vocabulary={SEXES} />;
}

/** Whether it was done on a manikin or an actor. At a simulated placement it always is. */
export function SimulatedField() {
  const { field } = useController({ name: "simulated" });
  const placementId = useWatch({ name: "placementId" });
  if (useReference().data?.placements.find(({ id }) => id === placementId)?.simulated) {
    return <Text variant="caption">Everything at this placement is logged as simulated.</Text>;
  }
  return (
    <CheckRow
      title="Simulated"
      subtitle="On a manikin or an actor"
      checked={field.value}
      onChange={field.onChange}
    />
  );
}

function PatientSelect({ name, label, vocabulary, onChange }) {
  const { field, fieldState } = useController({ name });
  return (
    <SelectField
      hideLabel
      label={label}
      placeholder={label}
      options={[...optionsOf(vocabulary), ...(field.value ? [{ value: null, label: "Leave empty" }] : [])]}
      value={field.value}
      onChange={(value) => {
        field.onChange(value);
        if (value !== field.value) onChange?.();
      }}
      error={fieldState.error?.message}
      style={half}
    />
  );
}

/** The age band and sex that a skill may have without a patient contact. */
export function PatientFields() {
  const { getValues, setValue } = useFormContext();
  const withoutAges = useWithoutAges();
  const dropAgeTags = () => setValue("tags", withoutAges(getValues("tags")));
  return (
    <Field label="Patient (no names)">
      <FieldRow>
        <PatientSelect name="patientAgeBand" label="Age band" vocabulary={AGE_BANDS} onChange={dropAgeTags} />
        <PatientSelect name="patientSex" label="Sex" vocabulary={SEXES} />
      </FieldRow>
    </Field>
  );
}
