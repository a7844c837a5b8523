import { countOf, groupBy, nameKey, RuleError, STAFF_ROLES } from "@practicum-logbook/domain";
import { insertRows } from "../../../db/bulk.js";
import { findPeopleByEmail, listCohorts, listPeople } from "../../../db/program/people.queries.js";
import { findProgram } from "../../../db/program/program.queries.js";
import { listStudentsOfPreceptors } from "../../../db/sync/reference.queries.js";
import { stableIds } from "../../../utils/crypto.js";
import { invitationMail } from "../invitations.js";
import { logReferenceChange, logReferenceChanges } from "../../audit/trail.service.js";
import { queueMail } from "../../messaging/outbox.service.js";
import { keepRevocation } from "../../revocations/revocations.service.js";
import { choiceCell, emailCell, textCell } from "./cells.js";
import { describeChange, inTrailWords, readRows } from "./rows.js";

/** @typedef {import("../import.service.js").ImportJob} ImportJob */
/** @typedef {import("../import.service.js").Plan} Plan */

const formatWith = (readers) => ({
  readers: { name: textCell(200), lastName: textCell(100), email: emailCell, ...readers },
  keyOf: ({ email }) => email,
  keyName: "address",
});

const wordsFor = ({ name, familyName, role, cohortName }) => ({
  Name: name,
  "Family name": familyName,
  ...(role === "student" ? { Cohort: cohortName } : { Role: role }),
});

/**
 * Tells whether a name is a whole one, with the family name in it.
 * @param {string} name
 * @param {string} familyName
 * @returns {boolean}
 */
export function holdsFamilyName(name, familyName) {
  const [whole, family] = [name, familyName].map(nameKey);
  return whole !== family && [` ${family} `, ` ${family}, `].some((part) => ` ${whole} `.includes(part));
}

// With a column of family names, the other may hold the whole name or only what comes before it.
function namesOf({ name, lastName }, stored) {
  if (!lastName) return { name, familyName: name === stored?.name ? stored.familyName : null };
  return { name: holdsFamilyName(name, lastName) ? name : `${name} ${lastName}`, familyName: lastName };
}

/** Warns of a new address that is probably someone who is here already, under a corrected one. */
function warnOfLookalikes({ warn }, rows, people) {
  const listed = new Set(rows.map(({ email }) => email));
  const unlisted = groupBy(
    people.filter(({ email }) => !listed.has(email)),
    ({ name }) => nameKey(name),
  );
  const byFormerEmail = new Map(people.map((person) => [person.formerEmail, person]));
  for (const { line, name, email } of rows.filter(({ stored }) => !stored)) {
    const known = byFormerEmail.get(email) ?? unlisted.get(nameKey(name))?.[0];
    if (!known) continue;
    const how = known.formerEmail === email ? "whose address was corrected to" : "who has the address";
    warn(
      line,
      `This looks like ${known.name}, ${how} ${known.email}. Importing it makes a second, empty login.`,
    );
  }
}

function clashWith(stored, { email, role }, user) {
  if (stored.programId !== user.programId)
    return `${email} has a login in another program, and a student's address can't be shared. Use another.`;
  if ((stored.role === "student") !== (role === "student")) {
    return `${email} has a ${stored.role === "student" ? "student" : "staff"} login. One address can't be both student and staff.`;
  }
  // This also keeps every program with at least one coordinator.
  if (stored.id === user.id && role && role !== user.role)
    return "You can't change your own role. Ask another coordinator.";
  return null;
}

/** Pairs each row with the person who has its address, and refuses the file if any line is bad. */
async function matchPeople(job, rows) {
  const { trx, user, program, faults } = job;
  const byEmail = await findPeopleByEmail(
    trx,
    rows.flatMap(({ email }) => email ?? []),
    { programId: program.id, role: rows[0]?.role },
  );
  const matched = rows.map((row) => Object.assign(row, { stored: byEmail.get(row.email) }));
  for (const row of matched) {
    const clash = row.stored && clashWith(row.stored, row, user);
    if (clash) faults.add(row.line, clash);
  }
  faults.assertNone();

  const people = await listPeople(trx, program.id);
  const idFor = stableIds(people.map(({ id }) => id));
  for (const row of matched) {
    Object.assign(row, namesOf(row, row.stored), {
      id: row.stored?.id ?? idFor(`${program.id} person ${row.email}`),
    });
  }
  warnOfLookalikes(job, matched, people);
  return matched;
}

async function savePeople({ context, trx, user, program }, rows, newCohorts) {
  const known = rows.filter(({ stored }) => stored);
  const [students, staff] = [true, false].map((wanted) =>
    known.filter(({ role }) => (role === "student") === wanted),
  );
  const told = students.map(({ id, change }) => ({
    studentId: id,
    detail: inTrailWords("Profile", [change]),
  }));
  await logReferenceChanges(context, trx, told, user);
  for (const { id, change } of staff) {
    const studentIds = await listStudentsOfPreceptors(trx, [id]);
    await logReferenceChange(context, trx, studentIds, user, inTrailWords("Preceptor", [change]));
  }

  const users = rows.map(({ id, name, familyName, email, role, cohortId = null }) => ({
    id,
    programId: program.id,
    cohortId,
    role,
    name,
    familyName,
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
    return change ? Object.assign(row, { change }) : [];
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

// A new coordinator is kept too, since they may be the one who switches the others off.
async function keepRoles({ context, trx, user, program }, rows) {
  for (const { id, name, familyName, email, role, stored } of rows) {
    if (stored ? stored.role === role : role !== "coordinator") continue;
    const person = { id, programId: program.id, name, familyName, email, role };
    await keepRevocation(context, trx, "role", person, person, user);
  }
}

/**
 * Gives a member of staff a role, as an import of their row would.
 * @param {import("../../../context.js").Context} context
 * @param {import("../../../db/database.js").Database} trx
 * @param {import("../../../db/program/people.queries.js").Person | undefined} stored
 * @param {object} person who is added if none is stored
 * @param {import("../../audit/trail.service.js").Actor} actor
 */
export async function saveRole(context, trx, stored, person, actor) {
  if (!stored && (await findPeopleByEmail(trx, [person.email], person)).size > 0)
    throw new RuleError("address_taken", `Someone else has the address ${person.email}.`);
  const job = { context, trx, user: actor, program: await findProgram(trx, person.programId) };
  await planFor(job, [{ ...(stored ?? person), role: person.role, stored }]).save();
}

/**
 * Plans the logins of preceptors, instructors and coordinators.
 * @param {ImportJob} job
 * @returns {Promise<Plan>}
 */
export async function planStaff(job) {
  const rows = readRows(job, formatWith({ role: choiceCell(STAFF_ROLES) }));
  const staff = await matchPeople(job, rows);
  const plan = planFor(job, staff);
  return { ...plan, save: () => plan.save().then(() => keepRoles(job, staff)) };
}

function warnOfVersion({ program, warn }, { line, name, cohortName, stored }, cohorts) {
  const [from, to] = [stored.cohortName, cohortName].map(
    (cohort) => cohorts.get(nameKey(cohort)).skillListVersion ?? program.skillListVersion,
  );
  if (from !== to)
    warn(line, `In ${cohortName}, ${name} will be held to version ${to} of the curriculum, and not ${from}.`);
}

/**
 * Plans students' logins, and the cohorts that they name.
 * @param {ImportJob} job
 * @returns {Promise<Plan>}
 */
export async function planStudents(job) {
  const { context, trx, program, warn } = job;
  const rows = readRows(job, formatWith({ cohort: textCell(120) }));
  const students = await matchPeople(
    job,
    rows.map((row) => Object.assign(row, { role: "student" })),
  );

  const cohorts = new Map(
    (await listCohorts(trx, program.id)).map((cohort) => [nameKey(cohort.name), cohort]),
  );
  const usual = `Intake ${new Date(context.clock.now()).getFullYear()}`;
  const unplaced = students.filter(({ cohort, stored }) => !cohort && !stored).length;
  if (unplaced > 0)
    warn(
      null,
      `${countOf(unplaced, "new student has", "new students have")} no cohort, and will be in ${usual}.`,
    );
  const idFor = stableIds([...cohorts.values()].map(({ id }) => id));
  const newCohorts = [];
  for (const student of students) {
    student.cohort ??= student.stored?.cohortName ?? usual;
    const key = nameKey(student.cohort);
    if (!cohorts.has(key)) {
      newCohorts.push({
        id: idFor(`${program.id} cohort ${key}`),
        programId: program.id,
        name: student.cohort,
      });
      cohorts.set(key, newCohorts.at(-1));
    }
    Object.assign(student, { cohortId: cohorts.get(key).id, cohortName: cohorts.get(key).name });
    if (student.stored?.cohortName) warnOfVersion(job, student, cohorts);
  }
  return planFor(job, students, newCohorts);
}
