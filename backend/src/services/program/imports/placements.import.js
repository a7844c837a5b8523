import {
  describePlacementDates,
  formatDate,
  groupBy,
  nameKey,
  newId,
  SITE_TYPES,
} from "@practicum-logbook/domain";
import { insertRows } from "../../../db/bulk.js";
import { listPeople } from "../../../db/people.queries.js";
import { clearPreceptors, listPlacementsOf } from "../../../db/program.queries.js";
import { nodeCrypto } from "../../../utils/crypto.js";
import { logReferenceChange } from "../../audit/trail.service.js";
import { loadCurriculum } from "../curriculum.service.js";
import { choiceCell, codeCell, emailCell, emailsCell, severalCell, textCell, yesNoCell } from "./cells.js";
import { dateReader } from "./dates.js";
import { describeChange, notAStudent, readRows } from "./rows.js";

const keyOf = ({ studentEmail, siteName, startDate }) => `${studentEmail} ${startDate} ${nameKey(siteName)}`;

// A removed placement gets its old id back when it is imported again, so work that waits on a phone fits it.
function idFor(student, { siteName, startDate }) {
  const digest = nodeCrypto.sha256(`${student.id} ${startDate} ${nameKey(siteName)}`);
  return newId({ randomBytes: (count) => digest.subarray(0, count) });
}

function formatOf(sheet, dateOrder) {
  const dates = sheet.flatMap(({ cells, problem }) => (problem ? [] : [cells.startDate, cells.endDate]));
  const dateCell = dateReader(dates, dateOrder);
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

async function placementChoices(trx, program) {
  const { lists } = await loadCurriculum(trx, program.id);
  return new Map(lists.filter(({ on }) => on === "placement").map((row) => [nameKey(row.code), row]));
}

const wordsFor = ({ siteName, siteType, preceptorEmails, tags, simulated, ...dates }) => ({
  Site: `${siteName} (${siteType})`,
  Dates: describePlacementDates(dates),
  Preceptors: preceptorEmails.join(", ") || "none",
  Tags: tags.join("; ") || null,
  Simulated: simulated ? "yes" : null,
});

/** The program's placements in the shape of the file's rows, by their key. */
async function storedPlacements(trx, people) {
  const emails = new Map(people.map(({ id, email }) => [id, email]));
  const rows = (await listPlacementsOf(trx, emails.keys())).map((placement) => ({
    ...placement,
    studentEmail: emails.get(placement.studentId),
    preceptorEmails: placement.preceptors.map(({ id }) => emails.get(id)).sort(),
  }));
  return new Map(rows.map((row) => [keyOf(row), row]));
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
  await logReferenceChange(
    context,
    trx,
    placements.map(({ studentId }) => studentId),
    user,
    "placements",
  );
  await insertRows(trx, "placements", placements, { replaceBy: ["id"] });
  await clearPreceptors(
    trx,
    rows.map(({ id }) => id),
  );
  await insertRows(trx, "placementPreceptors", links);
}

/**
 * Plans where students work, and who may sign for them there.
 * @param {import("../import.service.js").ImportJob} job
 * @returns {Promise<import("../import.service.js").Plan>}
 */
export async function planPlacements(job) {
  const { trx, program, sheet, faults, dateOrder } = job;
  const read = readRows(job, formatOf(sheet, dateOrder));
  const people = await listPeople(trx, program.id);
  const byEmail = new Map(people.map((person) => [person.email, person]));
  const storedByKey = await storedPlacements(trx, people);
  const choices = await placementChoices(trx, program);
  const rows = read.map((row) => {
    const stored = faults.has(row.line) ? undefined : storedByKey.get(keyOf(row));
    for (const problem of problemsOf(row, byEmail)) faults.add(row.line, problem);
    const tags = row.tags && { tags: tagsOf(row, stored, choices, faults) };
    return { ...job.defaults, ...stored, ...row, ...tags, stored };
  });
  faults.assertNone();

  const changed = rows.flatMap(({ stored, ...row }) => {
    const student = byEmail.get(row.studentEmail);
    const about = { line: row.line, subject: student.name };
    const change = describeChange(about, stored && wordsFor(stored), wordsFor(row));
    return change ? [{ ...row, id: stored?.id ?? idFor(student, row), change }] : [];
  });
  return {
    changes: changed.map(({ change }) => change),
    counts: { unchanged: rows.length - changed.length },
    save: () => savePlacements(job, changed, byEmail),
  };
}
