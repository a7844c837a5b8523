import { DAY } from "@practicum-logbook/domain";
import { insertRows } from "../../db/bulk.js";
import { findPushTokens } from "../../db/messaging/devices.queries.js";
import { BULK_MAIL, ORDINARY_MAIL, UNSENT_PUSHES, URGENT_MAIL } from "../../db/messaging/outbox.queries.js";

// Mail and notifications are stored in the transaction that causes them, and sent by delivery/ once it
// commits. So nothing goes out for work that was rolled back, and a failure to send fails no request.

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {import("../../db/database.js").Database} Database */

// Long enough to outlast a wrong setting over a vacation.
const MAIL_LIFE = 30 * DAY;
const LARGE_BATCH = 10;
const PUSH_LIFE = DAY;

async function enqueue({ outbox }, trx, table, rows) {
  if (rows.length === 0) return;
  await insertRows(trx, table, rows);
  // A rollback is reported to whoever began the transaction, and leaves nothing to send.
  trx.executionPromise.then(
    () => outbox.emit("queued", table),
    () => {},
  );
}

/**
 * Queues plain-text mail, encrypted until it is sent. A large batch, such as an import's invitations, takes
 * hours, so it lets other mail by.
 * @param {Context} context
 * @param {Database} trx
 * @param {{ to: string, subject: string, text: string, urgent?: boolean, expiresAt?: number }[]} mails
 *   urgent mail has its own connections, is not paced, and is tried again within seconds
 * @returns {Promise<void>}
 */
export function queueMail(context, trx, mails) {
  const now = context.clock.now();
  const pacedQueue = mails.length > LARGE_BATCH ? BULK_MAIL : ORDINARY_MAIL;
  const rows = mails.map(({ to, subject, text, urgent, expiresAt = now + MAIL_LIFE }) => ({
    lane: (urgent ? URGENT_MAIL : pacedQueue).lane,
    recipient: to,
    sealed: context.secrets.seal(JSON.stringify({ subject, text })),
    queuedAt: now,
    dueAt: now,
    expiresAt,
  }));
  return enqueue(context, trx, BULK_MAIL.table, rows);
}

/**
 * Reads a queued mail.
 * @param {Context} context
 * @param {{ recipient: string, sealed: string }} row
 * @returns {{ to: string, subject: string, text: string }}
 */
export function openMail({ secrets }, { recipient, sealed }) {
  return { to: recipient, ...JSON.parse(secrets.unseal(sealed)) };
}

// A notification passes through outside servers and shows on a lock screen, so feedback stays out of it.
const wordingOf = ({ kind, title }) =>
  kind === "broadcast"
    ? { title: "Message from your program", body: title }
    : { title: "New feedback", body: "Open your logbook to read it." };

/**
 * Queues a notification for each of the users' devices. Of several for one user, only the last is sent,
 * so that a sitting with ten comments rings once.
 * @param {Context} context
 * @param {Database} trx
 * @param {{ userId: string, messageId: string, kind: "broadcast" | "feedback", title?: string }[]} pushes
 */
export async function queuePush(context, trx, pushes) {
  const now = context.clock.now();
  const lastByUser = new Map(pushes.map((push) => [push.userId, push]));
  const tokens = await findPushTokens(trx, lastByUser.keys(), now);
  const rows = [...tokens].flatMap(([userId, pushTokens]) => {
    const push = lastByUser.get(userId);
    const notification = JSON.stringify({ ...wordingOf(push), data: { messageId: push.messageId } });
    const times = { queuedAt: now, dueAt: now, expiresAt: now + PUSH_LIFE };
    return pushTokens.map((pushToken) => ({
      lane: UNSENT_PUSHES.lane,
      userId,
      pushToken,
      notification,
      ...times,
    }));
  });
  await enqueue(context, trx, UNSENT_PUSHES.table, rows);
}
