import { retryDelay } from "@practicum-logbook/domain";
import nodemailer from "nodemailer";
import { claimDue, postponeRow, removeRows } from "../../../db/outbox.queries.js";
import { markUndeliverable } from "../../signOff/byMail/upkeep.service.js";
import { openMail } from "../outbox.service.js";

const CONNECTIONS = 4;
const LOOPBACK = ["localhost", "127.0.0.1", "[::1]"];

/**
 * A pool of SMTP connections. Options in the URL's query win over the ones set here.
 * @param {{ smtpUrl: string, mailFrom: string }} settings
 * @returns {import("nodemailer").Transporter}
 */
export function createMailer({ smtpUrl, mailFrom }) {
  const url = new URL(smtpUrl);
  const options = {
    pool: true,
    maxConnections: CONNECTIONS,
    // The outbox does the retrying, and a send must end well within its claim.
    maxRequeues: 1,
    // Mail holds sign-in codes, so it leaves this machine only encrypted.
    requireTLS: !LOOPBACK.includes(url.hostname),
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  };
  for (const [name, value] of Object.entries(options)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value);
  }
  return nodemailer.createTransport(url.href, { from: mailFrom });
}

const isRefusedForGood = ({ command, responseCode }) => command === "RCPT TO" && responseCode >= 500;

/**
 * Sends one batch of a queue's due mail.
 * @param {import("../../../context.js").Context} context
 * @param {import("nodemailer").Transporter} mailer
 * @param {import("../../../db/outbox.queries.js").Queue} queue
 * @returns {Promise<boolean>} whether to go on to another batch now
 */
export async function sendDueMail(context, mailer, queue) {
  const { db, clock, logger } = context;

  async function send(row) {
    const { to, subject, text } = openMail(context, row);
    try {
      await mailer.sendMail({
        to: { address: to },
        subject,
        text,
        headers: { "Auto-Submitted": "auto-generated" },
      });
    } catch (error) {
      const isFinal = isRefusedForGood(error);
      logger.error(`A mail was not sent, and ${isFinal ? "won't" : "will"} be tried again: ${error.message}`);
      if (!isFinal) {
        await postponeRow(db, queue, row, clock.now() + retryDelay(row.attempts));
        return false;
      }
      await markUndeliverable(context, to);
    }
    await removeRows(db, queue, [row]);
    return true;
  }

  const rows = await claimDue(db, queue, clock.now(), CONNECTIONS);
  return (await Promise.all(rows.map(send))).includes(true);
}
