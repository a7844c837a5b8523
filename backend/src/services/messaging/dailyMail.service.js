import { TZDate } from "@date-fns/tz";
import {
  countOf,
  DAY,
  DECISIONS,
  formatDate,
  groupBy,
  LATE_SIGN_OFFS,
  MINUTE,
  skillOrKind,
} from "@practicum-logbook/domain";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import {
  claimDailyMail,
  countWaitingByPreceptor,
  listCheckedSignOffs,
  listMailedPrograms,
  listMailedStaff,
} from "../../db/messaging/dailyMail.queries.js";
import { writeTransaction } from "../../db/database.js";
import { queueMail } from "./outbox.service.js";
import { utcStamp } from "../../utils/time.js";

const MOST_LINES = 100;
// A sign-off checked just before the hour may commit just after it.
const SETTLING_TIME = MINUTE;

function lastMailHour(now, timeZone, hour) {
  const today = startOfDay(new TZDate(now, timeZone));
  return [today, subDays(today, 1)].map((day) => setHours(day, hour).getTime()).find((time) => time <= now);
}

function describeRecord({ studentName, date, ...record }) {
  const what = skillOrKind(record) ?? "Entry";
  return `${studentName}: ${what}${date ? `, ${formatDate(date)}` : ""}`;
}

const describeSignOff = (signOff) =>
  `${describeRecord(signOff)}. ${DECISIONS[signOff.decision]} ${signOff.channel === "device" ? "on their phone" : "online"}.`;

function section(heading, lines, advice, link) {
  if (lines.length === 0) return [];
  const shown = lines.slice(0, MOST_LINES).map((line) => `- ${line}`);
  if (lines.length > MOST_LINES) shown.push(`- and ${lines.length - MOST_LINES} more`);
  return [[heading, ...shown, "", advice, link].join("\n")];
}

function composeMail({ settings }, program, person, signOffs = [], waiting = []) {
  const [reviewLink, signedLink] = ["review", "signed"].map((page) => `${settings.publicUrl}/site/${page}`);
  const signed = signOffs.filter(({ failure }) => !failure);
  const late = signOffs.filter(({ failure }) => failure in LATE_SIGN_OFFS);
  const failed = signOffs.filter(({ failure }) => failure && !(failure in LATE_SIGN_OFFS));
  const waitingCount = waiting.reduce((sum, { count }) => sum + count, 0);
  const tally = { signed: signed.length, failed: failed.length, late: late.length, waiting: waitingCount };
  const summary = Object.entries(tally).flatMap(([word, count]) => (count > 0 ? [`${count} ${word}`] : []));
  if (summary.length === 0) return [];

  const paragraphs = [
    `Hello ${person.name},`,
    ...section(
      "Signed in your name",
      signed.map(describeSignOff),
      "If you did not sign one of these, disown it and change your PIN:",
      signedLink,
    ),
    ...section(
      "Sign-offs in your name that failed the PIN check",
      failed.map(describeRecord),
      "These did not count. If it was you, sign them online. If it was not, tell the coordinator.",
      reviewLink,
    ),
    ...section(
      "Sign-offs in your name that arrived after the record had changed",
      late.map(describeSignOff),
      "These decided nothing. If one was not yours, change your PIN:",
      signedLink,
    ),
    ...section(
      "Waiting for sign-off",
      waiting.map(({ studentName, count }) => `${studentName}: ${countOf(count, "item")}`),
      "Review them:",
      reviewLink,
    ),
    program.name,
  ];
  return [
    { to: person.email, subject: `Your sign-offs: ${summary.join(", ")}`, text: paragraphs.join("\n\n") },
  ];
}

const byPreceptor = (rows) => groupBy(rows, ({ preceptorId }) => preceptorId);

async function queueProgramMail(context, trx, program, until) {
  if (!(await claimDailyMail(trx, program, until))) return;
  const period = { from: utcStamp(program.coveredUntil ?? until - DAY), until: utcStamp(until) };
  const signOffs = byPreceptor(await listCheckedSignOffs(trx, program.id, period));
  const waiting = byPreceptor(await countWaitingByPreceptor(trx, program.id, period.until));
  const mails = (await listMailedStaff(trx, program.id)).flatMap((person) =>
    composeMail(context, program, person, signOffs.get(person.id), waiting.get(person.id)),
  );
  await queueMail(context, trx, mails);
}

/**
 * Queues each preceptor's mail for the day, in every program whose mail hour has passed. A mail covers all
 * the time since the last one, so a server that was down hides no sign-off. Any process may call this often.
 * @param {import("../../context.js").Context} context
 */
export async function queueDailyMail(context) {
  const { db, clock, settings } = context;
  for (const program of await listMailedPrograms(db)) {
    const until = lastMailHour(clock.now() - SETTLING_TIME, program.timeZone, settings.dailyMailHour);
    if (until > (program.coveredUntil ?? 0)) {
      await writeTransaction(db, (trx) => queueProgramMail(context, trx, program, until));
    }
  }
}
