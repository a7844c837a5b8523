import nodemailer from "nodemailer";
import { isLoopback } from "../../../../config/settings.js";
import { accessTokens } from "./accessTokens.js";

/**
 * @typedef {object} Mailer
 * @property {import("nodemailer").Transporter} transport
 * @property {(mail: { to: string, subject: string, text: string }) => Promise<void>} send
 */

/**
 * A way to make mailers, each of which keeps at most one connection until its transport is closed. Options in the
 * URL's query win over the defaults here.
 * @param {Pick<import("../../../../config/settings.js").Settings, "smtpUrl" | "smtpOAuth" | "mailFrom">} settings
 * @returns {() => Mailer}
 */
export function mailersFor({ smtpUrl, smtpOAuth, mailFrom }) {
  const url = new URL(smtpUrl);
  const defaults = {
    pool: true,
    // The outbox does the retrying, and a send must end well within its claim.
    maxRequeues: 1,
    // Mail holds sign-in codes, so it leaves this machine only encrypted.
    requireTLS: !isLoopback(url),
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value);
  }
  url.searchParams.set("maxConnections", 1);
  const options = { url: url.href, ...(smtpOAuth && { auth: { type: "OAuth2" } }) };
  const tokens = smtpOAuth && accessTokens(smtpOAuth);

  return () => {
    const transport = nodemailer.createTransport(options, {
      from: mailFrom,
      headers: { "Auto-Submitted": "auto-generated" },
    });
    transport.set("oauth2_provision_cb", tokens?.provide);
    async function send({ to, subject, text }) {
      try {
        await transport.sendMail({ to: { address: to }, subject, text });
      } catch (error) {
        // nodemailer asks for a new token after Google's kind of refusal, but not after a plain 535.
        if (error.code === "EAUTH") tokens?.forget();
        throw error;
      }
    }
    return { transport, send };
  };
}
