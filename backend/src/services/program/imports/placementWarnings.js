import { countOf } from "@practicum-logbook/domain";
import { countRecordsOutside } from "../../../db/program.queries.js";
import { todayIn } from "../../../utils/time.js";

async function warnOfDates({ trx, warn }, { line, startDate, endDate, stored }, student, today) {
  const isCutBefore = startDate > stored.startDate && stored.startDate <= today;
  const isCutAfter = endDate < stored.endDate && endDate < today;
  if (!isCutBefore && !isCutAfter) return;
  const outside = await countRecordsOutside(trx, { ...stored, startDate, endDate });
  const held =
    outside > 0
      ? `${countOf(outside, "record lies", "records lie")} outside the new dates, and will stay as they are. `
      : "";
  warn(
    line,
    `${held}Any work from the days that are cut which is still on the phone of ${student.name} will be refused, with its signatures.`,
  );
}

/**
 * Warns of what a change to a placement does to the people and the work there.
 * @param {import("../import.service.js").ImportJob} job
 * @param {object} row with the `stored` placement, if there is one
 * @param {Map<string, import("../../../db/people.queries.js").Person>} byEmail
 */
export async function warnOfPlacement(job, row, byEmail) {
  const { context, user, warn } = job;
  const { line, stored, preceptorEmails } = row;
  for (const { name } of preceptorEmails
    .map((email) => byEmail.get(email))
    .filter(({ disabledAt }) => disabledAt)) {
    warn(line, `${name} is switched off, and can't sign until you switch them on under People.`);
  }
  if (!stored) return;
  const student = byEmail.get(row.studentEmail);
  const today = todayIn(user.timeZone, context.clock.now());
  await warnOfDates(job, row, student, today);
  if (stored.startDate > today) return;
  for (const email of stored.preceptorEmails.filter((one) => !preceptorEmails.includes(one))) {
    warn(
      line,
      `Any signature by ${byEmail.get(email).name} that is still on the phone of ${student.name} will be refused. Ask them to sync first.`,
    );
  }
}
