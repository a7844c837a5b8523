import { afterEach, beforeEach } from "vitest";
import { writeTransaction } from "../src/db/database.js";
import { startMailDelivery } from "../src/services/messaging/delivery/index.js";
import { queueMail } from "../src/services/messaging/outbox.service.js";
import { useServer } from "./fixture.js";
import { startSmtpServer } from "./smtp.js";

/** A mail for `queueMail`. */
export const aMail = (to, fields) => ({ to, subject: "Hello", text: "Some news.", ...fields });

/** Mails to person0@example.org and so on. */
export const manyMails = (count, fields) =>
  Array.from({ length: count }, (_, at) => aMail(`person${at}@example.org`, fields));

/**
 * A server for a test file, whose mail goes to `smtp`, a new SMTP server for each test. Its clock stands
 * still until it is moved.
 * @param {object} [environment]
 */
export function useMail(environment) {
  let now = Date.now();
  const logged = [];
  const clock = { now: () => now };
  const server = useServer({ clock, environment, logger: { info() {}, error: (line) => logged.push(line) } });
  const deliveries = [];
  const mail = {
    server,
    logged,
    queue: (mails) => writeTransaction(server.context.db, (trx) => queueMail(server.context, trx, mails)),
    waiting: () => server.context.db("mailOutbox"),
    recipients: () => mail.smtp.mails.map(({ to }) => to),
    flush: () => Promise.all(deliveries.map((delivery) => delivery.flush())),
    async flushAfter(milliseconds) {
      await mail.flush();
      now += milliseconds;
      await mail.flush();
    },
    /** Starts sending as one more process would. */
    addProcess() {
      const settings = {
        ...server.context.settings,
        smtpUrl: mail.smtp.url,
        mailFrom: "logbook@example.org",
      };
      deliveries.push(startMailDelivery({ ...server.context, settings }));
    },
  };

  beforeEach(async () => {
    logged.length = 0;
    mail.smtp = await startSmtpServer();
    mail.addProcess();
  });
  afterEach(async () => {
    await Promise.all(deliveries.splice(0).map((delivery) => delivery.stop()));
    await mail.smtp.close();
    await mail.waiting().delete();
    await server.context.db("mailLines").update({ nextAt: 0, heldUntil: 0, failingSince: null });
  });
  return mail;
}
