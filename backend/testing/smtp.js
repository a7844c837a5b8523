import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/**
 * A real SMTP server on a free loopback port. Set `gate` to a function of the recipient to delay a mail
 * (by returning a promise) or to refuse it (by returning a reply code).
 * @returns {Promise<{ url: string, mails: object[], gate: Function, close: () => Promise<void> }>} `mails` are
 *   `{ to, from, subject, text, recipients }`, oldest first
 */
export async function startSmtpServer() {
  const smtp = { mails: [], gate: () => {} };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onRcptTo({ address }, _session, done) {
      const responseCode = await smtp.gate(address);
      done(responseCode && Object.assign(new Error("Not now"), { responseCode }));
    },
    async onData(stream, { envelope }, done) {
      const { to, from, subject, text } = await simpleParser(stream);
      const recipients = envelope.rcptTo.map(({ address }) => address);
      smtp.mails.push({ to: to.text, from: from.text, subject, text, recipients });
      done();
    },
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return Object.assign(smtp, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}
