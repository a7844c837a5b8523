import { countOf, MINUTE } from "@practicum-logbook/domain";
import {
  AWAITED_RECEIPTS,
  removeExpired,
  UNSENT_PUSHES,
  URGENT_MAIL,
} from "../../../db/messaging/outbox.queries.js";
import { startLoop } from "./loop.js";
import { bounceExpiredMail, mailSenders } from "./mail/senders.js";
import { MAIL_POLL } from "./mail/sendMail.js";
import { createPushClient } from "./notificationClient.js";
import { checkDueReceipts, sendDuePushes } from "./notificationDelivery.js";

/** @typedef {import("../../../context.js").Context} Context */

/**
 * @typedef {object} Delivery
 * @property {() => Promise<void>} flush resolves once all that is due now has been tried
 * @property {() => Promise<void>} stop lets sends in progress finish
 */

// A process is woken for what it queued itself. Polling finds retries, and what other processes left.
const PUSH_POLL = 5000;

async function dropExpired({ db, clock, logger }, queue) {
  const count = await removeExpired(db, queue, clock.now());
  if (count > 0) logger.error(`Gave up on ${countOf(count, "item")} in ${queue.table} (${queue.lane}).`);
}

function startDelivery(context, { table, steps, poll, sweeps, disconnect }) {
  const senders = steps.map((step) => startLoop(context, step, poll));
  const loops = [...senders, ...sweeps.map((sweep) => startLoop(context, sweep, MINUTE))];
  const wakeSenders = (queuedIn) => queuedIn === table && senders.forEach((loop) => loop.wake());
  context.outbox.on("queued", wakeSenders);
  return {
    async flush() {
      await Promise.all(loops.map((loop) => loop.wake()));
    },
    async stop() {
      context.outbox.off("queued", wakeSenders);
      await Promise.all(loops.map((loop) => loop.stop()));
      await disconnect();
    },
  };
}

/**
 * Sends queued mail through the SMTP server in the settings. Any number of processes may do so at once.
 * @param {Context} context
 * @returns {Delivery}
 */
export function startMailDelivery(context) {
  const senders = mailSenders(context);
  return startDelivery(context, {
    table: URGENT_MAIL.table,
    steps: senders.map(({ step }) => step),
    poll: MAIL_POLL,
    sweeps: [() => dropExpired(context, URGENT_MAIL), bounceExpiredMail],
    disconnect: () => Promise.all(senders.map(({ close }) => close())),
  });
}

/**
 * Sends queued notifications through a push service, and reads their receipts.
 * @param {Context} context
 * @param {Parameters<typeof createPushClient>[0]} service
 * @returns {Delivery}
 */
export function startPushDelivery(context, service) {
  const { expo, close } = createPushClient(service);
  return startDelivery(context, {
    table: UNSENT_PUSHES.table,
    steps: [() => sendDuePushes(context, expo), () => checkDueReceipts(context, expo)],
    poll: PUSH_POLL,
    sweeps: [UNSENT_PUSHES, AWAITED_RECEIPTS].map((queue) => () => dropExpired(context, queue)),
    disconnect: close,
  });
}
