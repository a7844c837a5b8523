import {
  describePlacementDates,
  formatDate,
  groupBy,
  listedPlacements,
  nameKey,
  SITE_TYPES,
} from "@practicum-logbook/domain";
import { insertRows } from "../../../db/bulk.js";
import { mirrorMerged } from "../../../db/program/mergedPlacements.queries.js";
import { listPeople } from "../../../db/program/people.queries.js";
import { clearPreceptors, listPlacementsOf } from "../../../db/program/program.queries.js";
import { stableIds } from "../../../utils/crypto.js";
import { logReferenceChanges } from "../../audit/trail.service.js";
import { inUse, loadCurriculum, pickPerStudent } from "../curriculum.service.js";
import { choiceCell, codeCell, emailCell, emailsCell, severalCell, textCell, yesNoCell } from "./cells.js";
import { dateReader } from "./dates.js";
import { openFinishedWarning } from "./finished.js";
import { matchPlacements, namedPlacements } from "./placementMatching.js";
import { warnOfPlacement, warnOfTwin } from "./placementWarnings.js";
import { describeChange, inTrailWords, notAStudent, readRows } from "./rows.js";

const keyOf = ({ studentEmail, siteName, startDate }) => `${studentEmail} ${startDate} ${nameKey(siteName)}`;

function formatOf({ context, sheet, dateOrder }) {
  const dates = sheet.flatMap(({ cells, problem }) => (problem ? [] : [cells.startDate, cells.endDate]));
  const dateCell = dateReader(dates, { order: dateOrder, now: context.clock.now() });
  return {
    readers: {
      studentEmail: emailCell,
      siteName: textCell(200),
      siteType: choiceCell(SITE_TYPES),
      startDate: dateCell,
      endDate: dateCell,
      preceptorEmails: emailsCell,
      tags: severalCell(codeCell),
      simulated: yesNoCell,
    },
    keyOf,
    keyName: "student, site and start date",
  };
}

function problemsOf({ studentEmail, startDate, endDate, preceptorEmails = [] }, byEmail) {
  const problems = preceptorEmails
    .filter((email) => !byEmail.has(email) || byEmail.get(email).role === "student")
    .map((email) => `${email} is not on this program's staff. Check the address, or import the staff first.`);
  if (studentEmail && byEmail.get(studentEmail)?.role !== "student") {
    problems.unshift(notAStudent(studentEmail));
  }
  if (endDate < startDate) {
    problems.push(`It ends on ${formatDate(endDate)}, before it starts on ${formatDate(startDate)}.`);
  }
  return problems;
}

/** A row's tags as their list spells them. A retired one may stay where it is, so that old files still import. */
function tagsOf({ line, tags }, stored, choices, faults) {
  const picked = tags.flatMap((code) => {
    const choice = choices.get(nameKey(code));
    if (choice && (!choice.retired || stored?.tags.includes(choice.code))) return choice;
    faults.add(line, `No list for placements has the code "${code}". Check it, or import the lists first.`);
    return [];
  });
  const distinct = [...new Set(picked)];
  for (const [list, ofList] of groupBy(distinct, ({ list }) => list)) {
    if (ofList[0].pick === "one" && ofList.length > 1) faults.add(line, `${list} takes one code. Keep one.`);
  }
  return distinct.map(({ code }) => code).sort();
}

/** Each student's tags: the latest, and those that their cohort's version still uses. */
async function placementChoices(trx, program, people) {
  const latest = await loadCurriculum(trx, program.id);
  const studentIds = people.filter(({ role }) => role === "student").map(({ id }) => id);
  return pickPerStudent(trx, program.id, studentIds, ({ lists }) => {
    const choices = [...latest.lists, ...inUse(lists)].filter(({ on }) => on === "placement");
    return new Map(choices.map((row) => [nameKey(row.code), row]));
  });
}

const wordsFor = ({ siteName, siteType, preceptorEmails, tags, simulated, ...dates }) => ({
  Site: `${siteName} (${siteType})`,
  Dates: describePlacementDates(dates),
  Preceptors: preceptorEmails.join(", ") || "none",
  Tags: tags.join("; ") || null,
  Simulated: simulated ? "yes" : null,
});

/** The program's placements in the shape of the file's rows. */
async function storedPlacements(trx, people) {
  const emails = new Map(people.map(({ id, email }) => [id, email]));
  return (await listPlacementsOf(trx, emails.keys())).map((placement) => ({
    ...placement,
    studentEmail: emails.get(placement.studentId),
    preceptorEmails: placement.preceptors.map(({ id }) => emails.get(id)).sort(),
  }));
}

/** A site has one spelling: the first that these give it. */
function siteSpeller(placements) {
  const spellings = new Map(placements.toReversed().map(({ siteName }) => [nameKey(siteName), siteName]));
  return (siteName) => spellings.get(nameKey(siteName));
}

async function savePlacements({ context, trx, user }, rows, byEmail) {
  const placements = rows.map(
    ({ id, studentEmail, siteName, siteType, startDate, endDate, tags, simulated }) => ({
      id,
      studentId: byEmail.get(studentEmail).id,
      siteName,
      siteType,
      startDate,
      endDate,
      tags: JSON.stringify(tags),
      simulated: Number(simulated),
    }),
  );
  const links = rows.flatMap(({ id, preceptorEmails }) =>
    preceptorEmails.map((email) => ({ placementId: id, preceptorId: byEmail.get(email).id })),
  );
  const told = rows.map(({ studentEmail, siteName, change }) => ({
    studentId: byEmail.get(studentEmail).id,
    detail: inTrailWords("Placement", [{ ...change, subject: siteName }]),
  }));
  await logReferenceChanges(context, trx, told, user);
  await insertRows(trx, "placements", placements, { replaceBy: ["id"] });
  await clearPreceptors(
    trx,
    rows.map(({ id }) => id),
  );
  await insertRows(trx, "placementPreceptors", links);
  await mirrorMerged(
    trx,
    rows.map(({ id }) => id),
  );
}

/**
 * Plans where students work, and who may sign for them there.
 * @param {import("../import.service.js").ImportJob} job
 * @returns {Promise<import("../import.service.js").Plan>}
 */
export async function planPlacements(job) {
  const { trx, program, faults, defaults, placementIds } = job;
  const read = readRows(job, formatOf(job));
  const people = await listPeople(trx, program.id);
  const byEmail = new Map(people.map((person) => [person.email, person]));
  for (const row of read) for (const problem of problemsOf(row, byEmail)) faults.add(row.line, problem);

  const placements = await storedPlacements(trx, people);
  const sound = read.filter(({ line }) => !faults.has(line));
  const listed = listedPlacements(placements);
  const matches = placementIds ? namedPlacements(job, sound, listed) : matchPlacements(sound, listed);
  const choices = await placementChoices(trx, program, people);
  // Editing a placement is the one way to respell its site.
  const spell = siteSpeller(placementIds?.some(Boolean) ? sound : [...listed, ...sound]);
  const rows = sound.map((row) => {
    const stored = matches.get(row);
    const offered = choices.get(byEmail.get(row.studentEmail).id);
    const tags = row.tags && { tags: tagsOf(row, stored, offered, faults) };
    // Spreading several objects into one takes many times the memory, which shows at 10,000 rows.
    return Object.assign({}, defaults, stored, row, tags, { siteName: spell(row.siteName), stored });
  });
  faults.assertNone();

  const idFor = stableIds(placements.map(({ id }) => id));
  const named = new Set(matches.values());
  const unnamed = groupBy(
    listed.filter((placement) => !named.has(placement)),
    ({ studentId }) => studentId,
  );
  const warnIfFinished = await openFinishedWarning(job);
  const changed = [];
  for (const row of rows) {
    const { line, stored, startDate, siteName } = row;
    const student = byEmail.get(row.studentEmail);
    const change = describeChange({ line, subject: student.name }, stored && wordsFor(stored), wordsFor(row));
    if (!change) continue;
    warnIfFinished(line, student);
    await warnOfPlacement(job, row, byEmail);
    if (!stored) warnOfTwin(job, row, unnamed.get(student.id) ?? []);
    row.id ??= idFor(`${student.id} ${startDate} ${nameKey(siteName)}`);
    changed.push(Object.assign(row, { change }));
  }
  return {
    changes: changed.map(({ change }) => change),
    counts: { unchanged: rows.length - changed.length },
    save: () => savePlacements(job, changed, byEmail),
  };
}
