import { countOf, MINUTE } from "@practicum-logbook/domain";
import {
  AWAITED_RECEIPTS,
  BULK_MAIL,
  removeExpired,
  UNSENT_PUSHES,
  URGENT_MAIL,
} from "../../../db/outbox.queries.js";
import { startLoop } from "./loop.js";
import { createMailer, sendDueMail } from "./mailDelivery.js";
import { createPushClient } from "./notificationClient.js";
import { checkDueReceipts, sendDuePushes } from "./notificationDelivery.js";

/** @typedef {import("../../../context.js").Context} Context */

/**
 * @typedef {object} Delivery
 * @property {() => Promise<void>} flush resolves once all that is due now has been tried
 * @property {() => Promise<void>} stop lets sends in progress finish
 */

// A process is woken for what it queued itself. Polling finds retries, and what other processes left.
const POLL = 5000;

async function dropExpired({ db, clock, logger }, queue) {
  const count = await removeExpired(db, queue, clock.now());
  if (count > 0) logger.error(`Gave up on ${countOf(count, "item")} in ${queue.table} (${queue.lane}).`);
}

function startDelivery(context, lanes, disconnect) {
  const senders = lanes.map(({ step }) => startLoop(context, step, POLL));
  const sweepers = lanes.map(({ queue }) => startLoop(context, () => dropExpired(context, queue), MINUTE));
  const loops = [...senders, ...sweepers];
  const wakeSenders = (table) =>
    senders.forEach((loop, at) => lanes[at].queue.table === table && loop.wake());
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
  const lanes = [URGENT_MAIL, BULK_MAIL].map((queue) => {
    const mailer = createMailer(context.settings);
    return { queue, mailer, step: () => sendDueMail(context, mailer, queue) };
  });
  return startDelivery(context, lanes, () => lanes.forEach(({ mailer }) => mailer.close()));
}

/**
 * Sends queued notifications through a push service, and reads their receipts.
 * @param {Context} context
 * @param {Parameters<typeof createPushClient>[0]} service
 * @returns {Delivery}
 */
export function startPushDelivery(context, service) {
  const { expo, close } = createPushClient(service);
  const lanes = [
    { queue: UNSENT_PUSHES, step: () => sendDuePushes(context, expo) },
    { queue: AWAITED_RECEIPTS, step: () => checkDueReceipts(context, expo) },
  ];
  return startDelivery(context, lanes, close);
}
