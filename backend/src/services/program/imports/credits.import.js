import { nameKey } from "@practicum-logbook/domain";
import { insertRows } from "../../../db/bulk.js";
import { clearCredits, listCredits } from "../../../db/program/curriculum.queries.js";
import { listPeople } from "../../../db/program/people.queries.js";
import { logReferenceChanges } from "../../audit/trail.service.js";
import { inUse, loadCurriculum, pickPerStudent } from "../curriculum.service.js";
import { emailCell, numberCell, textCell } from "./cells.js";
import { openFinishedWarning } from "./finished.js";
import { describeChange, inTrailWords, notAStudent, readRows } from "./rows.js";

const FORMAT = {
  readers: {
    studentEmail: emailCell,
    code: textCell(40),
    amount: numberCell({ least: 0, most: 99_999, step: 0.25 }),
    reason: textCell(500),
  },
  keyOf: ({ studentEmail, code }) => `${studentEmail} ${nameKey(code)}`,
  keyName: "student and code",
};

const keyOf = ({ studentId, code }) => `${studentId} ${nameKey(code)}`;
const wordsFor = ({ amount, reason }) => ({ Amount: amount, Reason: reason });

function problemsOf({ studentEmail, code, amount, reason }, student, target) {
  return [
    !student && notAStudent(studentEmail),
    !target && `No skill or requirement has the code ${code}. Check it, or import the curriculum first.`,
    target && target.counts !== "hours" && amount % 1 !== 0 && "Only hours take a part of a whole.",
    amount > 0 && !reason && "reason is empty. Say where the work was done, for an accreditor to read.",
  ].filter(Boolean);
}

function changeOf({ line, subject, ...credit }, stored) {
  if (credit.amount > 0)
    return describeChange({ line, subject }, stored && wordsFor(stored), wordsFor(credit));
  return stored && { line, subject, action: "retire", details: [`A credit of ${stored.amount} is removed.`] };
}

async function warnOfIdleCredit(job, rows, students) {
  const { trx, program, warn } = job;
  const warnIfFinished = await openFinishedWarning(job);
  const asked = await pickPerStudent(
    trx,
    program.id,
    [...new Set(rows.map(({ studentId }) => studentId))],
    ({ skills, requirements }) =>
      new Set(inUse([...skills, ...requirements]).map(({ code }) => nameKey(code))),
  );
  for (const { line, studentEmail, code, amount } of rows) {
    const student = students.get(studentEmail);
    warnIfFinished(line, student);
    if (amount > 0 && !asked.get(student.id).has(nameKey(code))) {
      warn(line, `${code} is not in the curriculum that ${student.name} is held to, so this meets nothing.`);
    }
  }
}

async function saveCredits({ context, trx, user }, stored, changed) {
  const studentIds = new Set(changed.map(({ studentId }) => studentId));
  const credits = new Map(stored);
  for (const { studentId, code, amount, reason } of changed) {
    credits.set(keyOf({ studentId, code }), { studentId, code, amount, reason });
  }
  const told = changed.map(({ studentId, change }) => ({
    studentId,
    detail: inTrailWords("Credit", [change]),
  }));
  await logReferenceChanges(context, trx, told, user);
  await clearCredits(trx, studentIds);
  await insertRows(
    trx,
    "credits",
    [...credits.values()].filter(({ studentId, amount }) => studentIds.has(studentId) && amount > 0),
  );
}

/**
 * Plans students' credit for work on paper or elsewhere. An amount of 0 removes it.
 * @param {import("../import.service.js").ImportJob} job
 * @returns {Promise<import("../import.service.js").Plan>}
 */
export async function planCredits(job) {
  const { trx, program, faults } = job;
  const people = await listPeople(trx, program.id, { role: "student" });
  const students = new Map(people.map((student) => [student.email, student]));
  const { skills, requirements } = await loadCurriculum(trx, program.id);
  // A retired code still counts for a cohort that is kept on an older version. One in use comes last, and wins.
  const byUse = [...skills, ...requirements].sort((one, other) => other.retired - one.retired);
  const targets = new Map(byUse.map((target) => [nameKey(target.code), target]));

  const rows = readRows(job, FORMAT).flatMap((row) => {
    if (faults.has(row.line)) return [];
    const [student, target] = [students.get(row.studentEmail), targets.get(nameKey(row.code))];
    for (const problem of problemsOf(row, student, target)) faults.add(row.line, problem);
    if (faults.has(row.line)) return [];
    return { ...row, studentId: student.id, code: target.code, subject: `${student.name}: ${target.title}` };
  });
  faults.assertNone();

  const credits = await listCredits(trx, new Set(rows.map(({ studentId }) => studentId)));
  const stored = new Map(credits.map((credit) => [keyOf(credit), credit]));
  const changed = rows
    .map((row) => ({ ...row, change: changeOf(row, stored.get(keyOf(row))) }))
    .filter(({ change }) => change);
  await warnOfIdleCredit(job, changed, students);
  return {
    changes: changed.map(({ change }) => change),
    counts: { unchanged: rows.length - changed.length },
    save: () => saveCredits(job, stored, changed),
  };
}
