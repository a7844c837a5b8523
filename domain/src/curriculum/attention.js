import { answerFacts } from "../signOff/answers.js";
import { placementsOn } from "../program/placement.js";
import { overlappedShift } from "../shifts/shift.js";
import { answerTo, isAlarming } from "../signOff/questions.js";
import { formatCount } from "../utils/text.js";
import { DAY, formatDate } from "../utils/time.js";
import { fitsPlacement } from "./advice.js";
import { goalsOf } from "./goals.js";

const DAYS = { sync: 7, log: 14, wait: 7, pace: 14 };

/** How long a low answer keeps a student in need of attention. */
export const LOW_ANSWER_LIFE = 30 * DAY;

/**
 * @typedef {object} Activity
 * @property {import("./standing.js").Standing} standing
 * @property {{ id: string, startDate: string, endDate: string }[]} placements
 * @property {string | null} lastSyncAt
 * @property {number} lastLoggedAt when their latest submitted record happened; 0 if there is none
 * @property {string | null} waitingSince
 * @property {string | null} flaggedAt when a restored approval of work that still waits was found to count twice
 * @property {object[][]} doubles pairs of verified records that release 1.0.0 counted twice
 * @property {{ answers: object, isConfirmed: boolean }[]} evaluations those within `LOW_ANSWER_LIFE`
 * @property {object[]} questions the program's
 */

const dayNumber = (date) => Date.parse(date) / DAY;
const daysSince = (moment, now) => Math.floor((now - moment) / DAY);

// Days on which two placements run count once.
function placedDays(placements, lastDay) {
  const spans = placements.map(({ startDate, endDate }) => [startDate, endDate].map(dayNumber));
  let [days, counted] = [0, -Infinity];
  for (const [start, end] of spans.sort(([one], [other]) => one - other)) {
    days += Math.max(0, Math.min(end, lastDay) - Math.max(start - 1, counted));
    counted = Math.max(counted, end);
  }
  return days;
}

function silence({ placements, lastSyncAt, lastLoggedAt }, { now, today }) {
  const [first] = placementsOn(placements, today).runningPlacements;
  if (!first) return [];
  const began = Date.parse(first.startDate);
  const unsynced = daysSince(lastSyncAt ? Date.parse(lastSyncAt) : began, now);
  const unlogged = daysSince(Math.max(lastLoggedAt, began), now);
  return [
    unsynced >= DAYS.sync && {
      code: "no_sync",
      message: lastSyncAt ? `Has not synced for ${unsynced} days.` : "Has never synced.",
    },
    unlogged >= DAYS.log && {
      code: "no_work",
      message: `Has submitted nothing from the last ${unlogged} days.`,
    },
  ];
}

function waiting({ waitingSince }, { now }) {
  const since = waitingSince ? Date.parse(waitingSince) : now;
  const message = `Has work that has waited ${daysSince(since, now)} days for a decision.`;
  return [now - since > DAYS.wait * DAY && { code: "waiting", message }];
}

function countsTwice({ flaggedAt }) {
  const message =
    "Has an approval that came back after a restore, for work or hours that are verified in another record. It does not count: reject the one that is waiting.";
  return [flaggedAt && { code: "counts_twice", message }];
}

function doubleInWords([one, other], now) {
  const days = [one, other].map(({ occurredAt, start }) => occurredAt ?? start).sort();
  const when = [...new Set(days.map(formatDate))].join(" and ");
  if (!one.start)
    return `An entry and its corrected copy, of ${when}, are both verified, so the work counts twice. Overrule one.`;
  // One may have been overruled, given other times and approved again.
  if (!overlappedShift(one, [other], now)) return [];
  return `Two verified shifts of ${when} overlap, so some hours count twice. Overrule one.`;
}

function countedTwice({ doubles }, { now }) {
  const messages = doubles.flatMap((pair) => doubleInWords(pair, now));
  return Array.from(new Set(messages), (message) => ({ code: "counted_twice", message }));
}

function lowAnswers({ evaluations, questions }) {
  const messages = questions.flatMap((question) =>
    evaluations.flatMap(({ answers, isConfirmed }) => {
      const answer = answerTo(question, answers);
      if (!isAlarming(question, answer)) return [];
      const [{ label, words }] = answerFacts({ answers: { [question.question]: answer } }, [question]);
      return `Was rated low${isConfirmed ? "" : " in a sign-off that was not confirmed"}. ${label}: ${words}.`;
    }),
  );
  return Array.from(new Set(messages), (message) => ({ code: "low_answer", message }));
}

const daysGoneAndAll = (placements, today) =>
  [dayNumber(today) - 1, Infinity].map((lastDay) => placedDays(placements, lastDay));

// Hours come day by day, so each count of them has a pace of its own, which other work must not hide.
function hoursPace({ standing, placements }, { today }) {
  return standing.requirements
    .filter(({ counts, met }) => counts === "hours" && !met)
    .flatMap((requirement) => {
      const { title, value, credit, minimum } = requirement;
      const fitting = placements.filter((placement) => fitsPlacement(requirement, placement));
      const [gone, all] = daysGoneAndAll(fitting, today);
      const expected = Math.floor(credit + ((value - credit) * all) / gone);
      if (gone < DAYS.pace || expected >= minimum) return [];
      const message = `At this pace will have about ${formatCount(expected)} of ${formatCount(minimum)} hours for "${title}".`;
      return { code: "pace", message };
    });
}

// The pace is of all the work together, since some requirements can be met only at a later placement.
function overallPace({ standing, placements }, { today }) {
  const goals = goalsOf(standing).filter(({ elective }) => !elective);
  const [gone, all] = daysGoneAndAll(placements, today);
  if (gone < DAYS.pace || standing.completed === standing.total) return [];
  const share = (amountOf) =>
    goals.reduce((sum, goal) => sum + Math.min(1, amountOf(goal) / goal.minimum), 0) / goals.length;
  const credited = share(({ credit }) => credit);
  const expected = credited + ((share(({ value }) => value) - credited) * all) / gone;
  if (expected >= 1) return [];
  const end = formatDate(
    placements
      .map(({ endDate }) => endDate)
      .sort()
      .at(-1),
  );
  const percent = Math.floor(expected * 100);
  const message =
    gone === all
      ? `Had done about ${percent}% of the work when their last placement ended, on ${end}.`
      : `At this pace will have done about ${percent}% of the work when their last placement ends, on ${end}.`;
  return [{ code: "pace", message }];
}

function pace(activity, moment) {
  const overall = overallPace(activity, moment);
  return overall.length > 0 ? overall : hoursPace(activity, moment);
}

/**
 * Why faculty should look at a student, if they should.
 * @param {Activity} activity
 * @param {{ now: number, today: string }} moment `today` in the program's time zone
 * @returns {{ code: string, message: string }[]}
 */
export function attentionReasons(activity, moment) {
  return [lowAnswers, countsTwice, countedTwice, silence, waiting, pace]
    .flatMap((reasonsFor) => reasonsFor(activity, moment))
    .filter(Boolean);
}
