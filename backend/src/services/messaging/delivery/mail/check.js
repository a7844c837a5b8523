import { setTimeout as sleep } from "node:timers/promises";
import { RuleError } from "@practicum-logbook/domain";
import { MAIL_LINES } from "../../../../db/messaging/mailLines.queries.js";
import { lineConnection } from "./connection.js";
import { faultOf, mayBeUnknownAddress } from "./faults.js";
import { mailersFor } from "./mailer.js";
import { rehearseMail } from "./rehearsal.js";

const TRIES = 20;
const PAUSE = 250;

async function takeAnyLine(connection) {
  for (let tries = 0; tries < TRIES; tries++) {
    for (const line of MAIL_LINES.toReversed()) {
      const taken = await connection.take(line);
      if (taken) return taken.mailer;
    }
    await sleep(PAUSE);
  }
  throw new Error("Other processes have all three connections.");
}

// A server that won't relay is right for a program whose people all share its domain, so it stops nothing.
async function checkRecipients({ settings, logger }, mailer) {
  const { outside, inside } = await rehearseMail(mailer, settings.mailFrom);
  const fault = outside && faultOf(outside, settings);
  if (fault?.kind === "addressBarred") {
    logger.error(
      `The mail server refused mail to another domain, so people outside yours may get no sign-in codes. ${fault.words}`,
    );
  }
  if (inside) throw inside;
}

/**
 * Has the mail server judge the login, the sender and relaying, sending nothing. One that is only out of reach is
 * logged, since phones can sync without it and mail waits.
 * @param {import("../../../../context.js").Context} context
 * @param {string} outcome the first words of a refusal, such as "The server can't start"
 * @throws {RuleError} naming a setting that is wrong, and its cure
 */
export async function checkMailSettings(context, outcome) {
  const { settings, logger } = context;
  const connection = lineConnection(context, mailersFor(settings));
  try {
    const mailer = await takeAnyLine(connection);
    // `init` can run before MAIL_FROM is set.
    await (settings.mailFrom ? checkRecipients(context, mailer) : mailer.transport.verify());
  } catch (error) {
    const { kind, words } = faultOf(error, settings);
    // The login and the sender were accepted, and only the postmaster's mailbox is missing or full.
    if (kind === "noSuchAddress" || kind === "addressBusy") return;
    if (kind === "wrongSetting" || (kind === "addressBarred" && !mayBeUnknownAddress(error))) {
      throw new RuleError("bad_settings", `${outcome}, because mail can't be sent. ${words}`);
    }
    logger.error(`The mail settings could not be checked, and mail will wait until it can be sent. ${words}`);
  } finally {
    await connection.release();
  }
}
