import { randomBytes } from "node:crypto";
import { DAY } from "@practicum-logbook/domain";
import { insertLinks } from "../../../db/signOff/mailRequests.queries.js";
import { findProgram } from "../../../db/program/program.queries.js";
import { findNamesFor } from "../../../db/records/review.queries.js";
import { sha256Hex } from "../../../utils/crypto.js";
import { queueMail } from "../../messaging/outbox.service.js";
import { linkMail } from "./mails.js";

/** @typedef {import("../../../db/signOff/mailRequests.queries.js").MailRequest} MailRequest */

const REMINDERS = [3 * DAY, 7 * DAY];
const LINK_LIFE = 14 * DAY;

/**
 * When a mailed request's links stop working.
 * @param {MailRequest} request
 * @returns {number}
 */
export const expiryOf = ({ mailedAt }) => mailedAt + LINK_LIFE;

/**
 * A request's fields once it is mailed, for the first time or again. Reminders that were missed are skipped.
 * @param {MailRequest} request
 * @param {number} now
 * @returns {Partial<MailRequest>}
 */
export function asMailed(request, now) {
  const mailedAt = request.mailedAt ?? now;
  const wait = REMINDERS.find((after) => mailedAt + after > now) ?? LINK_LIFE;
  return { state: "mailed", mailedAt, dueAt: mailedAt + wait };
}

/**
 * Mails a new link for a stored request.
 * @param {import("../../../context.js").Context} context
 * @param {import("../../../db/database.js").Database} trx
 * @param {MailRequest} request
 * @param {import("../../../db/records/records.queries.js").StoredRecord[]} records those that wait in it
 * @param {{ isReminder?: boolean }} [options]
 */
export async function mailLink(context, trx, request, records, { isReminder } = {}) {
  const token = randomBytes(32).toString("base64url");
  await insertLinks(trx, [{ tokenHash: sha256Hex(token), requestId: request.id }]);
  const { students, placements } = await findNamesFor(
    trx,
    records.map(({ copy }) => copy),
  );
  const mail = linkMail(context, {
    program: await findProgram(trx, request.programId),
    email: request.email,
    studentName: students.get(request.studentId).name,
    siteNames: [...new Set(Array.from(placements.values(), ({ siteName }) => siteName))],
    count: records.length,
    token,
    expiresAt: expiryOf(request),
    isReminder,
  });
  await queueMail(context, trx, [mail]);
}
