import { MINUTE } from "@practicum-logbook/domain";
import { BULK_MAIL, ORDINARY_MAIL, URGENT_MAIL } from "./outbox.queries.js";

// A line is the right to have one connection to the mail server. All processes share the three of them.

/** @typedef {import("../database.js").Database} Database */
/** @typedef {{ name: string, queues: import("./outbox.queries.js").Queue[] }} Line its queues, the most pressing first */

const CODE_LINES = ["codes-1", "codes-2"].map((name) => ({ name, queues: [URGENT_MAIL] }));
export const PACED_LINE = { name: "paced", queues: [ORDINARY_MAIL, BULK_MAIL] };
export const MAIL_LINES = [...CODE_LINES, PACED_LINE];

/** How long a line stays with a process that has died. */
export const LINE_LEASE = 15_000;

const lineRow = (db, { name }) => db("mailLines").where({ name });
const mailFor = (db, { queues }, now) =>
  db("mailOutbox")
    .select("id")
    .whereIn(
      "lane",
      queues.map(({ lane }) => lane),
    )
    .where("expiresAt", ">", now);
const openTo = (holder, now) => (line) => line.where({ holder }).orWhere("heldUntil", "<=", now);

/**
 * Tells, without writing, whether someone could send on a line now.
 * @param {Database} db
 * @param {Line} line
 * @param {string} holder
 * @param {number} now
 * @returns {Promise<boolean>}
 */
export async function isTimeToSend(db, line, holder, now) {
  const due = mailFor(db, line, now).where("dueAt", "<=", now);
  const ready = lineRow(db, line).where(openTo(holder, now)).where("nextAt", "<=", now).whereExists(due);
  return Boolean(await ready.first());
}

/**
 * Takes a line that is free, or keeps one for longer.
 * @param {Database} db
 * @param {Line} line
 * @param {string} holder
 * @param {number} now
 * @returns {Promise<{ nextAt: number } | undefined>} nothing if someone else has it
 */
export async function holdLine(db, line, holder, now) {
  const lease = { holder, heldUntil: now + LINE_LEASE };
  return (await lineRow(db, line).where(openTo(holder, now)).update(lease).returning("nextAt"))[0];
}

/**
 * Extends someone's lease, unless they have given the line up.
 * @param {Database} db
 * @param {string} holder
 * @param {number} now
 */
export async function renewLease(db, holder, now) {
  await db("mailLines")
    .where({ holder })
    .update({ heldUntil: now + LINE_LEASE });
}

/**
 * Frees whichever line someone holds.
 * @param {Database} db
 * @param {string} holder
 */
export async function releaseLine(db, holder) {
  await db("mailLines").where({ holder }).update({ holder: null, heldUntil: 0 });
}

/**
 * Puts off the next paced mail. Delays add up, until it is more than a minute away.
 * @param {Database} db
 * @param {number} from when the delay begins, unless an earlier one lasts longer
 * @param {number} delay
 */
export async function delayPacedLine(db, from, delay) {
  const later = 'case when "nextAt" < ? then ? else "nextAt" end + ?';
  await lineRow(db, PACED_LINE)
    .where("nextAt", "<", from + MINUTE)
    .update({ nextAt: db.raw(later, [from, from, Math.ceil(delay)]) });
}

const linesLike = (db, line) =>
  db("mailLines").whereIn(
    "name",
    (line === PACED_LINE ? [line] : CODE_LINES).map(({ name }) => name),
  );

/**
 * Notes that the mail server has not taken a line's kind of mail.
 * @param {Database} db
 * @param {Line} line
 * @param {number} now
 */
export async function noteFailing(db, line, now) {
  await linesLike(db, line).whereNull("failingSince").update({ failingSince: now });
}

/**
 * Notes that the mail server has taken a line's kind of mail.
 * @param {Database} db
 * @param {Line} line
 */
export async function noteWorking(db, line) {
  await linesLike(db, line).whereNotNull("failingSince").update({ failingSince: null });
}

/**
 * Tells whether mail is waiting for a line that has only failed since some time.
 * @param {Database} db
 * @param {Line} line
 * @param {number} since
 * @param {number} now
 * @returns {Promise<boolean>}
 */
export async function isStuck(db, line, since, now) {
  const stuck = lineRow(db, line)
    .where("failingSince", "<=", since)
    .whereExists(mailFor(db, line, now));
  return Boolean(await stuck.first());
}
