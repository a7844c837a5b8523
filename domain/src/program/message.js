import { z } from "zod";
import { describePatient } from "../entries/entry.js";
import { LIMITS } from "../limits.js";
import { textSchema } from "../schemas/fields.js";
import { formatDate } from "../utils/time.js";
import { ENTRY_TYPES, inWords } from "../vocabulary.js";

const SUBJECTS_NAMED = 2;

const requiredText = (name, limit) =>
  textSchema(name, limit).refine((text) => text.trim(), `${name} is empty.`);

/** What a member of staff writes in a broadcast or in feedback. */
export const messageTextSchema = z.object({
  title: requiredText("The title", LIMITS.messageTitleLength),
  body: requiredText("The message", LIMITS.messageBodyLength),
});

/**
 * Names a record by its skill, its interview or its kind. Never by its narrative, which may describe a patient or be redacted.
 * @param {{ recordType: string, type?: string, skillTitle?: string | null, formTitle?: string | null }} record
 * @returns {string | undefined}
 */
export function skillOrKind({ recordType, type, skillTitle, formTitle }) {
  return recordType === "shift" ? "Shift" : (skillTitle ?? formTitle ?? (type && inWords(ENTRY_TYPES, type)));
}

function subjectName(record) {
  if (record.recordType === "shift")
    return `${record.absenceReason ? "Absence" : "Shift"} on ${formatDate(record.start)}`;
  const patient = record.type === "patient_contact" && describePatient(record);
  return patient ? `Patient (${patient})` : skillOrKind(record);
}

/**
 * Names the skills, patients or shifts that feedback is about: "Patient (18 to 64, female), Suction and 3 more".
 * @param {object[]} records each with its `recordType`, `skillTitle` and `formTitle`
 * @returns {string}
 */
export function feedbackSubject(records) {
  const names = [...new Set(records.map(subjectName))].slice(0, SUBJECTS_NAMED);
  const more = records.length - names.length;
  return names.join(", ") + (more > 0 ? ` and ${more} more` : "");
}
