import { RuleError, writtenDate } from "@practicum-logbook/domain";
import { listPeople } from "../../db/program/people.queries.js";
import { findRecords } from "../../db/records/records.queries.js";
import { newServerId } from "../../utils/crypto.js";
import { utcStamp } from "../../utils/time.js";
import { pushChanges } from "../sync/push.service.js";
import { listRemains } from "../sync/restores/remains.js";
import { sealedCopy } from "../sync/restores/seals.js";
import { keepRevocation } from "./revocations.service.js";

// A ruling is a disowning, an overruling or a redaction. The student's phone may never pull it, or may keep it
// back. So the server keeps the record's sealed copy too, and after a restore hands it back as a phone would.

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {import("../../db/database.js").Database} Database */
/** @typedef {import("../auth/session.service.js").User} User */
/** @typedef {{ done: "disowned" | "overruled" | "redacted", by: string, recordType: string, record: object }} Ruling */

async function keepSealed(context, trx, staff, done, recordType, record) {
  const [student] = await listPeople(trx, staff.programId, { id: record.studentId });
  await keepRevocation(context, trx, "ruling", student, { done, by: staff.name, recordType, record }, staff);
}

/**
 * Keeps a record as a ruling has left it.
 * @param {Context} context
 * @param {Database} trx
 * @param {User} staff
 * @param {Ruling["done"]} done
 * @param {import("../../db/records/records.queries.js").StoredRecord} record
 * @returns {Promise<void>}
 */
export const keepRuling = (context, trx, staff, done, { recordType, copy }) =>
  keepSealed(context, trx, staff, done, recordType, sealedCopy(context.secrets, recordType, copy));

/**
 * Keeps those of a student's entries that are redacted, or their remains if they have been deleted.
 * @param {Context} context
 * @param {Database} trx in which the redaction has been saved
 * @param {User} staff
 * @param {string} studentId
 * @param {string[]} entryIds
 */
export async function keepRedacted(context, trx, staff, studentId, entryIds) {
  const isRedacted = (copy) => copy.studentId === studentId && copy.redactions && entryIds.includes(copy.id);
  const [student] = await listPeople(trx, staff.programId, { id: studentId });
  const copies = [
    ...(await findRecords(trx, entryIds)).map(({ copy }) => sealedCopy(context.secrets, "entry", copy)),
    ...(await listRemains(context.secrets, trx, student)),
  ].filter(isRedacted);
  // The entry that it began with goes back last, or it would redact the others a second time.
  copies.sort((one, other) => entryIds.indexOf(other.id) - entryIds.indexOf(one.id));
  for (const copy of copies) await keepSealed(context, trx, staff, "redacted", "entry", copy);
}

/**
 * Hands back the copy that a ruling made.
 * @param {Context} context
 * @param {Database} trx
 * @param {import("../../db/program/people.queries.js").Person} student
 * @param {Ruling} ruling
 * @param {import("../audit/trail.service.js").Actor} actor
 * @throws {RuleError} if the copy must wait
 */
export async function saveRuling(context, trx, student, { recordType, record }, actor) {
  const at = utcStamp(context.clock.now());
  const item = { id: newServerId(), at, action: "restore", recordType, record };
  const { results } = await pushChanges({ ...context, db: trx }, student, [item], { actor });
  if (results[0].result === "refused")
    throw new RuleError("not_replayed", "The backup lacks its skill, placement or signer.");
}

/**
 * Names a ruling, for a mail. It says nothing of what the record holds.
 * @param {Ruling} ruling
 * @param {string} name the student's
 * @returns {string}
 */
export function rulingInWords({ done, by, recordType, record }, name) {
  const day = writtenDate(record.occurredAt ?? record.start ?? record.updatedAt);
  return `${name}'s ${recordType} of ${day} ${done === "disowned" ? "had a sign-off" : "was"} ${done} by ${by}`;
}
