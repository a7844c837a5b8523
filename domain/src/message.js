import { z } from "zod";
import { describePatient } from "./entry.js";
import { LIMITS } from "./limits.js";
import { textSchema } from "./schemas/fields.js";
import { formatDate } from "./time.js";
import { ENTRY_TYPES, inWords } from "./vocabulary.js";

const SUBJECTS_NAMED = 2;

const requiredText = (name, limit) =>
  textSchema(name, limit).refine((text) => text.trim(), `${name} is empty.`);

/** What a member of staff writes in a broadcast or in feedback. */
export const messageTextSchema = z.object({
  title: requiredText("The title", LIMITS.messageTitleLength),
  body: requiredText("The message", LIMITS.messageBodyLength),
});

// Never from the narrative, which a redaction may change.
function subjectName(record) {
  if (record.recordType === "shift")
    return `${record.absenceReason ? "Absence" : "Shift"} on ${formatDate(record.start)}`;
  const patient = record.type === "patient_contact" && describePatient(record);
  return patient ? `Patient (${patient})` : (record.skillTitle ?? inWords(ENTRY_TYPES, record.type));
}

/**
 * Names the skills, patients or shifts that feedback is about: "Patient (18 to 64, female), Suction and 3 more".
 * @param {object[]} records each with its `recordType` and `skillTitle`
 * @returns {string}
 */
export function feedbackSubject(records) {
  const names = [...new Set(records.map(subjectName))].slice(0, SUBJECTS_NAMED);
  const more = records.length - names.length;
  return names.join(", ") + (more > 0 ? ` and ${more} more` : "");
}
