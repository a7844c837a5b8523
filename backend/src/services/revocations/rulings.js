import { RECORD_FORMAT, RuleError, writtenDate } from "@practicum-logbook/domain";
import { listPeople } from "../../db/program/people.queries.js";
import { findRecords } from "../../db/records/records.queries.js";
import { findLatest, findRevocation } from "../../db/revocations/revocations.queries.js";
import { deleteWaitingRuling, listWaitingRulings } from "../../db/revocations/waitingRulings.queries.js";
import { newServerId } from "../../utils/crypto.js";
import { utcStamp } from "../../utils/time.js";
import { readItem } from "../sync/items.js";
import { listRemains, remainsOfCopy } from "../sync/restores/remains.js";
import { sealedCopy } from "../sync/restores/seals.js";
import { takePush } from "../sync/takePush.js";
import { actorOfReplay, keepRevocation } from "./revocations.service.js";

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

// Only these rulings can be made on words that nobody signed.
const mayBeKept = ({ redactions, signOffs }) => redactions || signOffs.some(({ disownedAt }) => disownedAt);

/**
 * Has their remains replace the kept copies of entries that were deleted, so that no draft's text outlasts it.
 * @param {Context} context
 * @param {Database} trx in which the deletions have been saved
 * @param {User} student
 * @param {object[]} deleted each entry's last copy
 */
export async function keepRemains(context, trx, student, deleted) {
  const { secrets } = context;
  for (const copy of deleted.filter(mayBeKept)) {
    const latest = await findLatest(trx, { kind: "ruling", userId: student.id, recordId: copy.id });
    if (!latest) continue;
    const { actorId, change } = JSON.parse(secrets.unseal((await findRevocation(trx, latest.id)).sealed));
    const record = await remainsOfCopy(secrets, trx, student.programId, copy);
    await keepRevocation(context, trx, "ruling", student, { ...change, record }, { id: actorId });
  }
}

// Tells whether the ruling now stands.
async function handBack(context, trx, student, { recordType, record }, actor) {
  const { clock, secrets } = context;
  const format = RECORD_FORMAT;
  const item = readItem(
    { id: newServerId(), at: utcStamp(clock.now()), action: "restore", recordType, record },
    { format, studentId: student.id, secrets },
  );
  const { reply } = await takePush(context, trx, student, [item], { format, actor });
  return reply.results[0].result !== "refused";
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
export async function saveRuling(context, trx, student, ruling, actor) {
  if (!(await handBack(context, trx, student, ruling, actor)))
    throw new RuleError("not_replayed", "The backup lacks its skill, placement or signer.");
}

/**
 * Tries again the rulings that a restore left waiting, before a phone can bring back a copy from before them.
 * @param {Context} context
 * @param {Database} trx the one that takes the student's push
 * @param {User} student
 */
export async function saveWaitingRulings(context, trx, student) {
  for (const { seq, sealed } of await listWaitingRulings(trx, student.id)) {
    const facts = JSON.parse(context.secrets.unseal(sealed));
    if (await handBack(context, trx, student, facts.change, await actorOfReplay(trx, facts)))
      await deleteWaitingRuling(trx, seq);
  }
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
