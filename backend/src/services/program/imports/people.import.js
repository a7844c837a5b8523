import { nameKey, STAFF_ROLES } from "@practicum-logbook/domain";
import { insertRows } from "../../../db/bulk.js";
import { findPeopleByEmail, listCohorts } from "../../../db/people.queries.js";
import { listStudentsOfPreceptors } from "../../../db/reference.queries.js";
import { newServerId } from "../../../utils/crypto.js";
import { invitationMail } from "../invitations.js";
import { logReferenceChange } from "../../audit/trail.service.js";
import { queueMail } from "../../messaging/outbox.service.js";
import { choiceCell, emailCell, textCell } from "./cells.js";
import { describeChange, readRows } from "./rows.js";

/** @typedef {import("../import.service.js").ImportJob} ImportJob */
/** @typedef {import("../import.service.js").Plan} Plan */

const formatWith = (readers) => ({
  readers: { name: textCell(200), email: emailCell, ...readers },
  keyOf: ({ email }) => email,
  keyName: "address",
});

const wordsFor = ({ name, role, cohortName }) =>
  role === "student" ? { Name: name, Cohort: cohortName } : { Name: name, Role: role };

function clashWith(stored, { email, role }, user) {
  if (stored.programId !== user.programId)
    return `${email} has a login in another program. Use another address.`;
  if ((stored.role === "student") !== (role === "student")) {
    return `${email} has a ${stored.role === "student" ? "student" : "staff"} login. One address can't be both student and staff.`;
  }
  // This also keeps every program with at least one coordinator.
  if (stored.id === user.id && role && role !== user.role)
    return "You can't change your own role. Ask another coordinator.";
  return null;
}

/** Pairs each row with the person who has its address, and refuses the file if any line is bad. */
async function matchPeople({ trx, user, faults }, rows) {
  const byEmail = await findPeopleByEmail(
    trx,
    rows.flatMap(({ email }) => email ?? []),
  );
  const matched = rows.map((row) => ({ ...row, stored: byEmail.get(row.email) }));
  for (const row of matched) {
    const clash = row.stored && clashWith(row.stored, row, user);
    if (clash) faults.add(row.line, clash);
  }
  faults.assertNone();
  return matched;
}

async function savePeople({ context, trx, user, program }, rows, newCohorts) {
  const known = rows.flatMap(({ stored }) => stored ?? []);
  const idsOf = (isStudent) =>
    known.filter(({ role }) => (role === "student") === isStudent).map(({ id }) => id);
  await logReferenceChange(context, trx, idsOf(true), user, "profile");
  await logReferenceChange(
    context,
    trx,
    await listStudentsOfPreceptors(trx, idsOf(false)),
    user,
    "preceptors",
  );

  const users = rows.map(({ stored, name, email, role, cohortId = null }) => ({
    id: stored?.id ?? newServerId(),
    programId: program.id,
    cohortId,
    role,
    name,
    email,
  }));
  await insertRows(trx, "cohorts", newCohorts);
  await insertRows(trx, "users", users, { replaceBy: ["id"] });
  const newcomers = rows.filter(({ stored }) => !stored);
  await queueMail(
    context,
    trx,
    newcomers.map((person) => invitationMail(context, program, person)),
  );
}

function planFor(job, rows, newCohorts = []) {
  const changed = rows.flatMap((row) => {
    const { line, email, stored } = row;
    const change = describeChange({ line, subject: email }, stored && wordsFor(stored), wordsFor(row));
    return change ? [{ ...row, change }] : [];
  });
  return {
    changes: changed.map(({ change }) => change),
    counts: {
      unchanged: rows.length - changed.length,
      invited: changed.filter(({ stored }) => !stored).length,
    },
    save: () => savePeople(job, changed, newCohorts),
  };
}

/**
 * Plans the logins of preceptors, instructors and coordinators.
 * @param {ImportJob} job
 * @returns {Promise<Plan>}
 */
export async function planStaff(job) {
  const rows = readRows(job, formatWith({ role: choiceCell(STAFF_ROLES) }));
  return planFor(job, await matchPeople(job, rows));
}

/**
 * Plans students' logins, and the cohorts that they name.
 * @param {ImportJob} job
 * @returns {Promise<Plan>}
 */
export async function planStudents(job) {
  const { trx, program } = job;
  const rows = readRows(job, formatWith({ cohort: textCell(120) }));
  const students = await matchPeople(
    job,
    rows.map((row) => ({ ...row, role: "student" })),
  );

  const cohorts = new Map(
    (await listCohorts(trx, program.id)).map((cohort) => [nameKey(cohort.name), cohort]),
  );
  const newCohorts = [];
  for (const student of students) {
    const key = nameKey(student.cohort);
    if (!cohorts.has(key)) {
      newCohorts.push({ id: newServerId(), programId: program.id, name: student.cohort });
      cohorts.set(key, newCohorts.at(-1));
    }
    Object.assign(student, { cohortId: cohorts.get(key).id, cohortName: cohorts.get(key).name });
  }
  return planFor(job, students, newCohorts);
}
