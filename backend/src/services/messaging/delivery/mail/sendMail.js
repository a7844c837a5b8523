import { MINUTE, retryDelay } from "@practicum-logbook/domain";
import { writeTransaction } from "../../../../db/database.js";
import { deleteBounce } from "../../../../db/messaging/mailBounces.queries.js";
import {
  delayPacedLine,
  noteFailing,
  noteWorking,
  PACED_LINE,
} from "../../../../db/messaging/mailLines.queries.js";
import { claimDue, postponeRow, removeRows } from "../../../../db/messaging/outbox.queries.js";
import { bounceMail } from "../../bounces.js";
import { openMail } from "../../outbox.service.js";
import { faultOf } from "./faults.js";

/** How often due mail is looked for. */
export const MAIL_POLL = 1000;

// A paced mail uses up the time of three, which leaves two thirds of each minute's allowance for codes.
const PACED_COST = 3;

const codeRetryDelay = (attempts) => Math.min(2 * attempts, 8) * 1000;

async function claimNext({ db, clock }, line) {
  for (const queue of line.queues) {
    const [row] = await claimDue(db, queue, clock.now(), 1);
    if (row) return { queue, row };
  }
  return null;
}

// The delay counts from one poll ago. Otherwise no more than one mail would go for each poll.
function keepPace({ db, clock, settings }, line) {
  const cost = line === PACED_LINE ? PACED_COST : 1;
  return delayPacedLine(db, clock.now() - MAIL_POLL, (cost * MINUTE) / settings.mailPerMinute);
}

async function handleFailure(context, line, { queue, row }, error) {
  const { db, clock, logger, settings } = context;
  const { kind, words } = faultOf(error, settings);
  const isFinal = kind === "noSuchAddress";
  logger.error(`A mail was not sent, and ${isFinal ? "won't" : "will"} be tried again: ${words}`);
  if (isFinal) return bounceMail(context, row, error.response);

  const now = clock.now();
  await postponeRow(db, queue, row, now + (line === PACED_LINE ? retryDelay : codeRetryDelay)(row.attempts));
  if (kind === "addressBusy") return;
  await noteFailing(db, line, now);
  // Other addresses may be allowed, so a barred one holds up nobody.
  if (kind !== "addressBarred") await delayPacedLine(db, now - MAIL_POLL, MINUTE);
}

/**
 * Tries the most pressing mail that is due on a line, which the caller holds.
 * @param {import("../../../../context.js").Context} context
 * @param {import("../../../../db/messaging/mailLines.queries.js").Line} line
 * @param {import("./mailer.js").Mailer} mailer
 * @returns {Promise<boolean>} whether there was one
 */
export async function sendNextMail(context, line, mailer) {
  const claimed = await claimNext(context, line);
  if (!claimed) return false;
  const mail = openMail(context, claimed.row);
  await keepPace(context, line);
  try {
    await mailer.send(mail);
  } catch (error) {
    await handleFailure(context, line, claimed, error);
    return true;
  }
  await writeTransaction(context.db, async (trx) => {
    await deleteBounce(trx, mail.to);
    await removeRows(trx, claimed.queue, [claimed.row]);
    await noteWorking(trx, line);
  });
  return true;
}
