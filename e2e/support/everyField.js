import { HOUR, toStamp } from "@practicum-logbook/domain";
import { EVERY_FIELD } from "@practicum-logbook/domain/testing";

const LISTS = [
  "list,code,label,on,pick",
  "Case,trauma,Injury,patient,many",
  "Case,toddler,Small child,patient,many",
];

// These must be the program's own, or recent.
const without = ({
  placementId: _p,
  skillId: _s,
  occurredAt: _o,
  start: _f,
  end: _t,
  photoIds: _i,
  ...rest
}) => rest;

/**
 * Stores an entry and a shift of the program's first student, with a value in every field but the photos.
 * @param {Awaited<ReturnType<typeof import("./program.js").createProgram>>} program
 * @param {string} [status]
 * @returns {Promise<object[]>} the entry, then the shift
 */
export async function saveEveryField(program, status = "submitted") {
  await (await program.as(program.coordinator)).ask("POST /staff/imports/lists", LISTS.join("\n"));
  const student = await program.as(program.student);
  return [
    ...(await student.saveEntries([{ ...without(EVERY_FIELD.entry), status }])),
    ...(await student.saveShifts([{ ...without(EVERY_FIELD.shift), status }])),
  ];
}

/**
 * Stores a patient and a skill of theirs that has a value in every field but the photos, none of them the patient's.
 * @param {Awaited<ReturnType<typeof import("./program.js").createProgram>>} program
 * @returns {Promise<object[]>} the contact, then the skill
 */
export async function saveEveryFieldUnderPatient(program) {
  await (await program.as(program.coordinator)).ask("POST /staff/imports/lists", LISTS.join("\n"));
  const student = await program.as(program.student);
  const patient = {
    patientAgeBand: "adult",
    patientSex: "female",
    occurredAt: toStamp(Date.now() - 3 * HOUR),
  };
  const [contact] = await student.saveEntries([{ ...patient, type: "patient_contact", skillId: null }]);
  const skill = { ...without(EVERY_FIELD.entry), type: "skill_demonstration", contactId: contact.id };
  return [contact, ...(await student.saveEntries([skill]))];
}
