import { memo } from "react";
import { useWatch } from "react-hook-form";
import { PatientFields, RoleField, SexField, SimulatedField, TypeField } from "./ChoiceFields";
import { InterviewFields } from "./InterviewFields";
import { JournalFields } from "./JournalFields";
import { NarrativeField } from "./NarrativeField";
import { SettledPatient } from "./SettledPatient";
import { AgeField, TagsField } from "./TagFields";
import { SkillsField } from "./ticks/SkillsField";
import { WhenAndWhere } from "./WhenAndWhere";

function DemonstrationFields() {
  return (
    <>
      <RoleField />
      <SkillsField />
      <TagsField target="skill" />
      <WhenAndWhere />
      <SimulatedField />
      <PatientFields />
      <NarrativeField placeholder="What you did, and how it went" />
    </>
  );
}

function ContactFields() {
  return (
    <>
      <AgeField />
      <SexField />
      <TagsField target="patient" />
      <RoleField optional />
      <SkillsField />
      <WhenAndWhere />
      <SimulatedField />
      <NarrativeField placeholder="Why you saw the patient, what you found and what was done" />
    </>
  );
}

function LaterSkillFields() {
  return (
    <>
      <SettledPatient />
      <RoleField />
      <SkillsField />
    </>
  );
}

const FIELDS = {
  skill_demonstration: DemonstrationFields,
  patient_contact: ContactFields,
  journal: JournalFields,
  evaluation: InterviewFields,
};

/** The fields that fit the entry's type, with what that type needs first. */
export const EntryFields = memo(function EntryFields({ locked, keepsType }) {
  const Fields = FIELDS[useWatch({ name: "type" })];
  if (locked) return <LaterSkillFields />;
  return (
    <>
      {!keepsType && <TypeField />}
      <Fields />
    </>
  );
});
