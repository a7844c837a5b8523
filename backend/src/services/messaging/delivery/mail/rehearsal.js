import { Readable } from "node:stream";
import addressparser from "nodemailer/lib/addressparser";

class CalledOff extends Error {}

// nodemailer reads a mail's body once the server has accepted its envelope. If reading fails it hangs up,
// and a server discards a mail that was never ended.
function withUnreadableBody({ message }, done) {
  message.processFunc(() => new Readable({ read: failToRead }));
  done();
}

function failToRead() {
  this.destroy(new CalledOff());
}

/**
 * Goes through the sending of a mail up to its first word, so that the server judges the login and the sender
 * but delivers nothing. It is addressed to the sender's postmaster, whom every domain must have.
 * @param {import("./mailer.js").Mailer} mailer which can send no real mail afterwards
 * @param {string} mailFrom
 * @throws {Error} nodemailer's, for a step that was refused
 */
export async function rehearseMail(mailer, mailFrom) {
  const [{ address }] = addressparser(mailFrom, { flatten: true });
  mailer.transport.use("stream", withUnreadableBody);
  try {
    await mailer.send({ to: `postmaster@${address.split("@").at(-1)}`, subject: "", text: "" });
  } catch (error) {
    if (!(error instanceof CalledOff)) throw error;
  }
}
