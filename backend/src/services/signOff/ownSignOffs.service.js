import { allows, nextStatus, overlappedShift, shiftInterval } from "@practicum-logbook/domain";
import { writeTransaction } from "../../db/database.js";
import { findRecords, findVisibleRecords, listStandingShifts } from "../../db/records/records.queries.js";
import { findOwnSignOff, listOwnSignOffs, markDisowned } from "../../db/signOff/signOffs.queries.js";
import { openChangeSet } from "../records/changeSet.js";
import { keepRuling } from "../revocations/rulings.js";
import { scoreIn } from "./decision.js";
import { notFound, Refusal } from "../../utils/refusal.js";
import { withNames } from "../records/review.service.js";
import { readSignOffPage } from "./signOffPages.js";

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {import("../auth/session.service.js").User} User */

/**
 * A page of what was signed in the caller's name, failures included. Each has what was `signed`, and its
 * `record` as it is now if the caller may still see that.
 * @param {Context} context
 * @param {User} staff
 * @param {{ after?: [string, string], limit: number }} page
 * @returns {Promise<{ signOffs: object[], next: string | null }>}
 */
export async function listSignedInMyName({ db }, staff, page) {
  const { signOffs, next } = await readSignOffPage(
    db,
    (wanted) => listOwnSignOffs(db, staff.id, wanted),
    page,
  );
  const records = await findVisibleRecords(db, staff, new Set(signOffs.map(({ recordId }) => recordId)));
  const copies = new Map((await withNames(db, records)).map((copy) => [copy.id, copy]));
  return {
    signOffs: signOffs.map((signOff) => ({ ...signOff, record: copies.get(signOff.recordId) ?? null })),
    next,
  };
}

// A rejected shift gives up its time, so another may have been submitted for it since.
async function isReplacedShift(trx, { recordType, copy }, now) {
  if (recordType !== "shift" || copy.status !== "rejected") return false;
  const standing = await listStandingShifts(trx, copy.studentId, shiftInterval(copy, now));
  return Boolean(overlappedShift(copy, standing, now));
}

async function statusWithout(trx, record, signOffId, now) {
  const { status, history } = record.copy;
  // A rejection that the student has since answered no longer sets the status.
  const setsStatus = history.at(-1).signOffId === signOffId && allows(status, "disown");
  return setsStatus && !(await isReplacedShift(trx, record, now)) ? nextStatus(status, "disown") : status;
}

async function withoutSignOff(trx, record, signOffId, { now, serverAt: disownedAt }) {
  const status = await statusWithout(trx, record, signOffId, now);
  const signOffs = record.copy.signOffs.map((signOff) =>
    signOff.id === signOffId ? { ...signOff, disownedAt } : signOff,
  );
  return { status, signOffs, ...scoreIn({ ...record, copy: { ...record.copy, signOffs } }, status) };
}

function newsOfDisowning(staff, { recordType, copy }) {
  const next = copy.status === "submitted" ? " It is waiting to be signed again." : "";
  return {
    kind: "feedback",
    author: staff,
    studentIds: [copy.studentId],
    title: `Sign-off disowned by ${staff.name}`,
    body: `${staff.name} says that they did not sign this ${recordType}, so that sign-off no longer counts.${next}`,
    about: { recordType, recordId: copy.id },
  };
}

/**
 * Takes a preceptor's word that they did not make a sign-off. Its record waits for a decision again, unless
 * that would count a shift's hours twice, and nothing more from its sitting will count. The student is told.
 * Saying it twice changes nothing.
 * @param {Context} context
 * @param {User} staff
 * @param {string} signOffId
 * @returns {Promise<{ disownedAt: string }>}
 */
export function disownSignOff(context, staff, signOffId) {
  return writeTransaction(context.db, async (trx) => {
    const signOff = await findOwnSignOff(trx, staff.id, signOffId);
    if (!signOff) throw notFound("sign-off");
    if (signOff.failure) {
      throw new Refusal(
        "conflict",
        "never_counted",
        "That sign-off failed its check or came too late, so it never counted.",
      );
    }
    const { studentId, recordType, recordId } = signOff;
    const changes = await openChangeSet(context, trx, [studentId], staff);
    const { disownedAt } = await findOwnSignOff(trx, staff.id, signOffId);
    if (disownedAt) return { disownedAt };

    const { serverAt } = changes.log;
    const event = { action: "disown", detail: signOffId, actorName: staff.name };
    const [record] = await findRecords(trx, [recordId]);
    if (record) {
      changes.revise(record, await withoutSignOff(trx, record, signOffId, changes.log), event);
      changes.addMessage(newsOfDisowning(staff, record));
      await keepRuling(context, trx, staff, "disowned", record);
    } else changes.log.append({ ...event, studentId, recordType, recordId });
    await markDisowned(trx, signOffId, serverAt);
    await changes.save();
    return { disownedAt: serverAt };
  });
}
