import { setTimeout as sleep } from "node:timers/promises";
import { DAY, MINUTE, retryDelay } from "@practicum-logbook/domain";
import { Expo } from "expo-server-sdk";
import { updateRows } from "../../../db/bulk.js";
import { writeTransaction } from "../../../db/database.js";
import { dropDeadToken, findPushTokens } from "../../../db/messaging/devices.queries.js";
import {
  AWAITED_RECEIPTS,
  claimDue,
  removeRows,
  UNSENT_PUSHES,
} from "../../../db/messaging/outbox.queries.js";

/** @typedef {import("../../../context.js").Context} Context */

const RECEIPT_DELAY = 15 * MINUTE;
const RECEIPT_LIFE = DAY;
// Expo takes 600 notifications a second.
const PAUSE_PER_NOTIFICATION = 1000 / 600;
const PRESENTATION = { sound: "default", priority: "high", channelId: "messages" };

/**
 * Stores what became of some notifications. An answer is a ticket or a receipt, or missing if none came.
 * @param {Context} context
 * @param {{ row: object, answer?: object }[]} outcomes
 */
async function settle({ db, clock, logger }, outcomes) {
  const now = clock.now();
  const [moved, finished, dead] = [[], [], []];
  const refusals = new Set();
  for (const { row, answer } of outcomes) {
    const error = answer?.status === "error" && (answer.details?.error ?? "unexplained");
    const later = { ...row, dueAt: now + retryDelay(row.attempts) };
    if (!answer) moved.push(later);
    else if (error === "MessageRateExceeded") moved.push({ ...later, lane: UNSENT_PUSHES.lane });
    else if (!error && row.lane === UNSENT_PUSHES.lane) {
      const times = { dueAt: now + RECEIPT_DELAY, expiresAt: row.queuedAt + RECEIPT_LIFE + RECEIPT_DELAY };
      moved.push({ ...row, ...times, lane: AWAITED_RECEIPTS.lane, ticketId: answer.id });
    } else finished.push(row);
    if (error === "DeviceNotRegistered") dead.push(row);
    else if (error) refusals.add(error);
  }
  if (refusals.size > 0) logger.error(`The push service refused notifications: ${[...refusals].join(", ")}.`);
  await writeTransaction(db, async (trx) => {
    await updateRows(trx, UNSENT_PUSHES.table, ["id"], moved);
    await removeRows(trx, UNSENT_PUSHES, finished);
    for (const { pushToken, queuedAt } of dead) await dropDeadToken(trx, pushToken, queuedAt);
  });
}

// The service's messages can quote push tokens, so only the kind of failure is logged.
function logFailure({ logger }, { code, statusCode, cause, name }) {
  logger.error(
    `The push service failed (${code ?? statusCode ?? cause?.code ?? name}). It will be tried again.`,
  );
}

async function requestTickets(context, expo, rows) {
  if (rows.length === 0) return [];
  try {
    const tickets = await expo.sendPushNotificationsAsync(
      rows.map(({ pushToken, notification }) => ({
        to: pushToken,
        ...JSON.parse(notification),
        ...PRESENTATION,
      })),
    );
    return rows.map((row, at) => ({ row, answer: tickets[at] }));
  } catch (error) {
    // One token of another Expo project, such as a development build's, fails a whole request.
    const projects = error.code === "PUSH_TOO_MANY_EXPERIENCE_IDS" ? Object.values(error.details) : [];
    const [ofOneProject, others] = [[], []];
    for (const row of rows) (projects[0]?.includes(row.pushToken) ? ofOneProject : others).push(row);
    if (ofOneProject.length > 0 && others.length > 0) {
      return (
        await Promise.all([ofOneProject, others].map((part) => requestTickets(context, expo, part)))
      ).flat();
    }
    logFailure(context, error);
    return rows.map((row) => ({ row }));
  }
}

/**
 * Sends one batch of due notifications.
 * @param {Context} context
 * @param {Expo} expo
 * @returns {Promise<boolean>} whether to go on to another batch now
 */
export async function sendDuePushes(context, expo) {
  const { db, clock } = context;
  const rows = await claimDue(db, UNSENT_PUSHES, clock.now(), Expo.pushNotificationChunkSizeLimit);
  if (rows.length === 0) return false;

  // A phone may have signed out, or passed to another student, while its notification waited.
  const tokens = await findPushTokens(db, new Set(rows.map(({ userId }) => userId)), clock.now());
  const [wanted, unwanted] = [[], []];
  for (const row of rows) (tokens.get(row.userId)?.includes(row.pushToken) ? wanted : unwanted).push(row);
  await removeRows(db, UNSENT_PUSHES, unwanted);

  const [outcomes] = await Promise.all([
    requestTickets(context, expo, wanted),
    sleep(wanted.length * PAUSE_PER_NOTIFICATION),
  ]);
  await settle(context, outcomes);
  return outcomes.every(({ answer }) => answer);
}

/**
 * Reads one batch of receipts, which is how a dead token usually comes to light.
 * @param {Context} context
 * @param {Expo} expo
 * @returns {Promise<boolean>} whether to go on to another batch now
 */
export async function checkDueReceipts(context, expo) {
  const { db, clock } = context;
  const rows = await claimDue(db, AWAITED_RECEIPTS, clock.now(), Expo.pushNotificationReceiptChunkSizeLimit);
  if (rows.length === 0) return false;
  const receipts = await expo
    .getPushNotificationReceiptsAsync(rows.map(({ ticketId }) => ticketId))
    .catch((error) => logFailure(context, error));
  await settle(
    context,
    rows.map((row) => ({ row, answer: receipts?.[row.ticketId] })),
  );
  return Boolean(receipts);
}
