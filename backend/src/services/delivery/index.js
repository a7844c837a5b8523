import { countOf, MINUTE } from "@practicum-logbook/domain";
import {
  AWAITED_RECEIPTS,
  BULK_MAIL,
  removeExpired,
  UNSENT_PUSHES,
  URGENT_MAIL,
} from "../../db/outbox.queries.js";
import { startLoop } from "./loop.js";
import { createMailer, sendDueMail } from "./mailDelivery.js";
import { createPushClient } from "./pushClient.js";
import { checkDueReceipts, sendDuePushes } from "./pushDelivery.js";

/** @typedef {import("../../context.js").Context} Context */

/**
 * @typedef {object} Delivery
 * @property {() => Promise<void>} flush resolves once all that is due now has been tried
 * @property {() => Promise<void>} stop lets sends in progress finish
 */

// A process is woken for what it queued itself. Polling finds retries, and what other processes left.
const POLL = 5000;

function work(context, queue, step) {
  const { db, clock, logger, outbox } = context;
  const sending = startLoop(context, step, POLL);
  const expiring = startLoop(
    context,
    async () => {
      const count = await removeExpired(db, queue, clock.now());
      if (count > 0) logger.error(`Gave up on ${countOf(count, "item")} in ${queue.table} (${queue.lane}).`);
    },
    MINUTE,
  );
  outbox.on("queued", (table) => table === queue.table && sending.wake());
  return [sending, expiring];
}

function asDelivery(loops, close) {
  return {
    async flush() {
      await Promise.all(loops.map((loop) => loop.wake()));
    },
    async stop() {
      await Promise.all(loops.map((loop) => loop.stop()));
      await close();
    },
  };
}

/**
 * Sends queued mail through the SMTP server in the settings. Any number of processes may do so at once.
 * @param {Context} context
 * @returns {Delivery}
 */
export function startMailDelivery(context) {
  const lanes = [URGENT_MAIL, BULK_MAIL].map((queue) => ({ queue, mailer: createMailer(context.settings) }));
  const loops = lanes.flatMap(({ queue, mailer }) =>
    work(context, queue, () => sendDueMail(context, mailer, queue)),
  );
  return asDelivery(loops, () => lanes.forEach(({ mailer }) => mailer.close()));
}

/**
 * Sends queued notifications through a push service, and reads their receipts.
 * @param {Context} context
 * @param {Parameters<typeof createPushClient>[0]} service
 * @returns {Delivery}
 */
export function startPushDelivery(context, service) {
  const { expo, close } = createPushClient(service);
  const loops = [
    ...work(context, UNSENT_PUSHES, () => sendDuePushes(context, expo)),
    ...work(context, AWAITED_RECEIPTS, () => checkDueReceipts(context, expo)),
  ];
  return asDelivery(loops, close);
}
