import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** Makes smtp-server give a reply, such as "550 5.1.1 No such user", or only its code. */
export function smtpError(reply) {
  const [, code, words] = /^(\d+) ?(.*)/.exec(reply);
  return Object.assign(new Error(words || "Not now"), { responseCode: Number(code) });
}

/**
 * A real SMTP server on a free loopback port. Set `gate` to a function of the recipient to delay a mail
 * (by returning a promise) or to refuse it (by returning a reply).
 * @param {object} [options] more of smtp-server's options
 * @returns {Promise<{ url: string, mails: object[], gate: Function, mostConnections: number, close: () => Promise<void> }>}
 *   `mails` are `{ to, from, subject, text, recipients, at }`, oldest first
 */
export async function startSmtpServer(options) {
  const smtp = { mails: [], gate: () => {}, mostConnections: 0 };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, done) {
      smtp.mostConnections = Math.max(smtp.mostConnections, server.connections.size);
      done(
        server.connections.size > options?.mostConnections
          ? smtpError("432 4.3.2 Too many connections")
          : null,
      );
    },
    async onRcptTo({ address }, _session, done) {
      const reply = await smtp.gate(address);
      done(reply && smtpError(reply));
    },
    onData(stream, { envelope }, done) {
      function keep({ to, from, subject, text }) {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        smtp.mails.push({ to: to.text, from: from.text, subject, text, recipients, at: Date.now() });
        done();
      }
      // A client that hangs up in the middle has sent nothing.
      simpleParser(stream).then(keep, done);
    },
    ...options,
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  // A client that distrusts the certificate hangs up in the handshake.
  server.on("error", (error) => (smtp.lastError = error));
  return Object.assign(smtp, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    openConnections: () => server.connections.size,
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}
