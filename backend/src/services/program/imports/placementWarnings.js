import { countOf, describePlacement, nameKey } from "@practicum-logbook/domain";
import { countRecordsOutside, hasVerifiedWork } from "../../../db/program/program.queries.js";
import { todayIn } from "../../../utils/time.js";
import { overlap } from "./placementMatching.js";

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

async function warnOfCounts({ trx, warn }, { line, siteType, tags, simulated, stored }, student) {
  const isAlike =
    siteType === stored.siteType && simulated === stored.simulated && tags.join() === stored.tags.join();
  if (isAlike || !(await hasVerifiedWork(trx, stored))) return;
  warn(
    line,
    `${student.name} has verified work there. It will be counted again, by the placement's new type, tags and simulation.`,
  );
}

/**
 * Warns of a new placement that is probably an old one, with a mistake in its site's name or its dates.
 * @param {import("../import.service.js").ImportJob} job
 * @param {object} row
 * @param {object[]} unnamed the student's placements that no row means
 */
export function warnOfTwin({ warn }, row, unnamed) {
  const twin = unnamed.find((other) =>
    nameKey(other.siteName) === nameKey(row.siteName)
      ? overlap(other, row)
      : other.startDate === row.startDate && other.endDate === row.endDate,
  );
  if (!twin) return;
  warn(
    row.line,
    `This adds a placement beside ${describePlacement(twin)}. If they are the same, edit that one on the student's page first.`,
  );
}

/**
 * Warns of what a change to a placement does to the people and the work there.
 * @param {import("../import.service.js").ImportJob} job
 * @param {object} row with the `stored` placement, if there is one
 * @param {Map<string, import("../../../db/program/people.queries.js").Person>} byEmail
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
  await warnOfCounts(job, row, student);
  if (stored.startDate > today) return;
  for (const email of stored.preceptorEmails.filter((one) => !preceptorEmails.includes(one))) {
    warn(
      line,
      `Any signature by ${byEmail.get(email).name} that is still on the phone of ${student.name} will be refused. Ask them to sync first.`,
    );
  }
}
