import { memo } from "react";
import { useWatch } from "react-hook-form";
import { PatientFields, RoleField, TypeField } from "./ChoiceFields";
import { DuplicateWarning } from "./DuplicateWarning";
import { JournalFields } from "./JournalFields";
import { NarrativeField } from "./NarrativeField";
import { SkillField } from "./SkillField";
import { WhenAndWhere } from "./WhenAndWhere";

function DemonstrationFields() {
  return (
    <>
      <SkillField />
      <DuplicateWarning />
      <RoleField />
      <WhenAndWhere />
      <PatientFields />
      <NarrativeField placeholder="What you did, and how it went" />
    </>
  );
}

function ContactFields() {
  return (
    <>
      <PatientFields />
      <WhenAndWhere />
      <NarrativeField placeholder="Why you saw the patient, what you found and what was done" />
      <SkillField optional />
      <DuplicateWarning />
      <RoleField optional />
    </>
  );
}

const FIELDS = {
  skill_demonstration: DemonstrationFields,
  patient_contact: ContactFields,
  journal: JournalFields,
};

/** The fields that fit the entry's type, with what that type needs first. */
export const EntryFields = memo(function EntryFields() {
  const Fields = FIELDS[useWatch({ name: "type" })];
  return (
    <>
      <TypeField />
      <Fields />
    </>
  );
});
