import { feedbackSubject, formTitleOf, groupBy } from "@practicum-logbook/domain";
import { findLabels } from "../../db/program/curriculum.queries.js";
import { findNamesFor } from "../../db/records/review.queries.js";

/** @typedef {import("./mailbox.service.js").NewMessage} NewMessage */

// Only sign-offs' comments are merged, since each is also shown on its own record.
const alikeKey = ({ signOffId, author, studentIds, title, body }, at) =>
  signOffId ? JSON.stringify([author.id, studentIds, title, body]) : at;

/**
 * Makes one message of the same comment on many records, and names each message's records in its title.
 * @param {import("../../db/database.js").Database} db
 * @param {NewMessage[]} messages
 * @param {(recordId: string) => { recordType: string, copy: object } | undefined} recordOf
 * @returns {Promise<NewMessage[]>}
 */
export async function gatherFeedback(db, messages, recordOf) {
  const recordsIn = (some) => some.flatMap(({ about }) => recordOf(about?.recordId) ?? []);
  const copies = recordsIn(messages).map(({ copy }) => copy);
  if (copies.length === 0) return messages;
  const { students, skills } = await findNamesFor(db, copies);
  const interview = copies.find(({ formCode }) => formCode);
  const { forms } = interview ? await findLabels(db, students.get(interview.studentId).programId) : {};
  const named = ({ recordType, copy }) => ({
    ...copy,
    recordType,
    skillTitle: skills.get(copy.skillId)?.title,
    formTitle: formTitleOf(copy, forms),
  });
  const keys = new Map(messages.map((message, at) => [message, alikeKey(message, at)]));
  return [...groupBy(messages, (message) => keys.get(message)).values()].map((alike) => {
    const [first] = alike;
    const records = recordsIn(alike).map(named);
    if (records.length === 0) return first;
    const recordIds = records.length > 1 ? records.map(({ id }) => id) : null;
    return { ...first, title: `${first.title}: ${feedbackSubject(records)}`, recordIds };
  });
}
