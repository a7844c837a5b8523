import { randomUUID } from "node:crypto";
import { holdLine, LINE_LEASE, releaseLine, renewLease } from "../../../../db/messaging/mailLines.queries.js";
import { startLoop } from "../loop.js";

/**
 * A connection to the mail server, which exists only while this process holds a line.
 * @param {import("../../../../context.js").Context} context
 * @param {() => import("./mailer.js").Mailer} newMailer
 */
export function lineConnection(context, newMailer) {
  const { db, clock } = context;
  const holder = randomUUID();
  let held;

  return {
    holder,

    /** Takes or keeps a line. Gives its mailer and when it may next send, or nothing if it is in use. */
    async take(line) {
      const lease = await holdLine(db, line, holder, clock.now());
      if (!lease) return null;
      held ??= {
        mailer: newMailer(),
        renewal: startLoop(context, () => renewLease(db, holder, clock.now()), LINE_LEASE / 3),
      };
      return { mailer: held.mailer, nextAt: lease.nextAt };
    },

    async release() {
      if (!held) return;
      const { mailer, renewal } = held;
      held = undefined;
      mailer.transport.close();
      await renewal.stop();
      await releaseLine(db, holder);
    },
  };
}
