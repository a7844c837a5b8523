import { Readable } from "node:stream";
import addressparser from "nodemailer/lib/addressparser";

// Reserved for examples, so it is no program's own domain.
const OUTSIDER = "postmaster@example.net";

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

async function refusalOf(mailer, to) {
  try {
    await mailer.send({ to, subject: "", text: "" });
  } catch (error) {
    if (error.command === "RCPT TO") return error;
    if (!(error instanceof CalledOff)) throw error;
  }
  return null;
}

/**
 * Goes through the sending of a mail up to its first word, so that the server judges the login and the sender
 * but delivers nothing. It is addressed to another domain, and if that is refused, to the sender's postmaster,
 * whom every domain must have.
 * @param {import("./mailer.js").Mailer} mailer which can send no real mail afterwards
 * @param {string} mailFrom
 * @returns {Promise<{ outside: Error | null, inside: Error | null }>} the refusal of each recipient
 * @throws {Error} nodemailer's, for another step that was refused
 */
export async function rehearseMail(mailer, mailFrom) {
  const [{ address }] = addressparser(mailFrom, { flatten: true });
  mailer.transport.use("stream", withUnreadableBody);
  const outside = await refusalOf(mailer, OUTSIDER);
  const inside = outside && (await refusalOf(mailer, `postmaster@${address.split("@").at(-1)}`));
  return { outside, inside };
}
