import { countOf } from "@practicum-logbook/domain";
import { isTimeToSend, MAIL_LINES, PACED_LINE } from "../../../../db/messaging/mailLines.queries.js";
import { listExpired } from "../../../../db/messaging/outbox.queries.js";
import { bounceMail } from "../../bounces.js";
import { lineConnection } from "./connection.js";
import { mailersFor } from "./mailer.js";
import { sendNextMail } from "./sendMail.js";

/** @typedef {import("../../../../context.js").Context} Context */

/**
 * One sender for each line. Its step tries one mail, and gives up the line when there is none to try.
 * @param {Context} context
 * @returns {{ step: () => Promise<boolean>, close: () => Promise<void> }[]}
 */
export function mailSenders(context) {
  const { db, clock, settings } = context;
  const newMailer = mailersFor(settings);
  return MAIL_LINES.map((line) => {
    const connection = lineConnection(context, newMailer);
    async function step() {
      let wasTried = false;
      try {
        const taken =
          (await isTimeToSend(db, line, connection.holder, clock.now())) && (await connection.take(line));
        // Another process may have sent since `isTimeToSend`, so the pace is checked again.
        if (taken && taken.nextAt <= clock.now()) wasTried = await sendNextMail(context, line, taken.mailer);
      } finally {
        if (!wasTried) await connection.release();
      }
      return wasTried;
    }
    return { step, close: connection.release };
  });
}

/**
 * Gives up on paced mail that has waited too long, as if it had bounced.
 * @param {Context} context
 */
export async function bounceExpiredMail(context) {
  for (const queue of PACED_LINE.queues) {
    const rows = await listExpired(context.db, queue, context.clock.now());
    for (const row of rows) await bounceMail(context, row, "The mail server did not take it in time.");
    if (rows.length > 0) context.logger.error(`Gave up on ${countOf(rows.length, "mail")}.`);
  }
}
