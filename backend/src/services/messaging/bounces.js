import { writeTransaction } from "../../db/database.js";
import { listBounces, saveBounce } from "../../db/messaging/mailBounces.queries.js";
import { BULK_MAIL, removeRows } from "../../db/messaging/outbox.queries.js";
import { utcStamp } from "../../utils/time.js";
import { markUndeliverable } from "../signOff/byMail/upkeep.service.js";

/** @typedef {import("../../context.js").Context} Context */

const REASON_LENGTH = 300;

/**
 * Gives up on a queued mail, and lets those who can do something about it know.
 * @param {Context} context
 * @param {{ id: number, recipient: string }} row
 * @param {string} reason
 */
export function bounceMail(context, row, reason) {
  const email = row.recipient;
  return writeTransaction(context.db, async (trx) => {
    await markUndeliverable({ ...context, db: trx }, email);
    await saveBounce(trx, { email, bouncedAt: context.clock.now(), reason: reason.slice(0, REASON_LENGTH) });
    await removeRows(trx, BULK_MAIL, [row]);
  });
}

/**
 * The bounces of a program's people, as the staff API shows them.
 * @param {import("../../db/database.js").Database} db
 * @param {string} programId
 * @returns {Promise<Map<string, { at: string, reason: string }>>} by address
 */
export async function readBounces(db, programId) {
  const bounces = await listBounces(db, programId);
  return new Map(bounces.map(({ email, bouncedAt, reason }) => [email, { at: utcStamp(bouncedAt), reason }]));
}
