import { assertNoProblems, RuleError } from "@practicum-logbook/domain";
import { writeTransaction } from "../../db/database.js";
import { deleteBounce } from "../../db/messaging/mailBounces.queries.js";
import {
  findPeopleByEmail,
  listPeople,
  listPinHolders,
  revokeAccess,
  updateLogin,
} from "../../db/program/people.queries.js";
import { deletePin } from "../../db/signOff/pins.queries.js";
import { findProgram } from "../../db/program/program.queries.js";
import { listStudentsOfPreceptors } from "../../db/sync/reference.queries.js";
import { describeChange, inTrailWords } from "./imports/rows.js";
import { invitationMail, movedLoginMail } from "./invitations.js";
import { logReferenceChange } from "../audit/trail.service.js";
import { readBounces } from "../messaging/bounces.js";
import { queueMail } from "../messaging/outbox.service.js";
import { keepProvedSignOffs } from "../revocations/provedSignOffs.js";
import { keepRevocation } from "../revocations/revocations.service.js";
import { notFound } from "../../utils/refusal.js";
import { utcStamp } from "../../utils/time.js";

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {import("../auth/session.service.js").User} User */

/**
 * A person as the staff API shows them.
 * @param {import("../../db/program/people.queries.js").Person} person
 * @returns {object}
 */
export function showPerson({ programId: _programId, formerEmail: _formerEmail, disabledAt, ...person }) {
  return { ...person, active: !disabledAt };
}

/**
 * One of the students of the caller's program.
 * @param {import("../../db/database.js").Database} db
 * @param {User} user
 * @param {string} id
 * @returns {Promise<import("../../db/program/people.queries.js").Person>}
 */
export async function findStudent(db, { programId }, id) {
  const [student] = await listPeople(db, programId, { id, role: "student" });
  if (!student) throw notFound("student");
  return student;
}

/**
 * Everyone in the caller's program, by name.
 * @param {Context} context
 * @param {User} user
 * @returns {Promise<{ people: object[] }>}
 */
export async function readPeople({ db }, { programId }) {
  const pinHolders = new Set(await listPinHolders(db, programId));
  const people = await listPeople(db, programId);
  const bounces = await readBounces(db, programId);
  return {
    people: people.map((person) => ({
      ...showPerson(person),
      hasPin: pinHolders.has(person.id),
      bounce: bounces.get(person.email) ?? null,
    })),
  };
}

/**
 * Mails someone their invitation again, and forgets any bounce until that one has been tried.
 * @param {Context} context
 * @param {User} user
 * @param {string} id
 */
export function inviteAgain(context, { programId }, id) {
  return writeTransaction(context.db, async (trx) => {
    const [person] = await listPeople(trx, programId, { id });
    if (!person) throw notFound("person");
    if (person.disabledAt) throw new RuleError("switched_off", `Switch ${person.name} on first.`);
    await deleteBounce(trx, person.email);
    await queueMail(context, trx, [invitationMail(context, await findProgram(trx, programId), person)]);
  });
}

const loginWords = ({ email, disabledAt }) => ({ Address: email, Switched: disabledAt ? "off" : "on" });

/**
 * Stores a changed login, and signs out whoever had it. A mistyped address may have reached a stranger, so a
 * correction also removes the PIN.
 * @param {Context} context
 * @param {import("../../db/database.js").Database} trx
 * @param {import("../../db/program/people.queries.js").Person} person
 * @param {{ email: string, disabledAt: string | null }} login
 * @param {import("../audit/trail.service.js").Actor} actor
 */
export async function saveLogin(context, trx, person, login, actor) {
  const { id } = person;
  const isMoved = login.email !== person.email;
  if (isMoved && (await findPeopleByEmail(trx, [login.email], person)).size > 0) {
    assertNoProblems("address_taken", { email: "Someone else already has a login with that address." });
  }
  const studentIds = person.role === "student" ? [id] : await listStudentsOfPreceptors(trx, [id]);
  const change = describeChange({ subject: person.name }, loginWords(person), loginWords(login));
  if (change) await logReferenceChange(context, trx, studentIds, actor, inTrailWords("Login", [change]));
  await updateLogin(trx, id, login);
  await revokeAccess(trx, id);
  if (isMoved) await deletePin(trx, id);
}

/**
 * Corrects a person's address, or switches their login off or on.
 * @param {Context} context
 * @param {User} user
 * @param {string} id
 * @param {{ email?: string, active?: boolean }} change
 * @returns {Promise<object>} the person
 */
export function changeLogin(context, user, id, change) {
  return writeTransaction(context.db, async (trx) => {
    const program = await findProgram(trx, user.programId, { lock: true });
    const [person] = await listPeople(trx, program.id, { id });
    if (!person) throw notFound("person");
    const { email = person.email, active = !person.disabledAt } = change;
    const isMoved = email !== person.email;
    if (!isMoved && active === !person.disabledAt) return showPerson(person);
    if (id === user.id) {
      throw new RuleError(
        "own_login",
        "A slip would lock you out, so ask another coordinator to change your login.",
      );
    }

    const login = { email, disabledAt: active ? null : (person.disabledAt ?? utcStamp(context.clock.now())) };
    await saveLogin(context, trx, person, login, user);
    await keepProvedSignOffs(context, trx, person);
    await keepRevocation(context, trx, "login", person, login, user);
    if (isMoved) {
      const welcome = active ? [invitationMail(context, program, { ...person, email })] : [];
      await queueMail(context, trx, [movedLoginMail(program, person, user), ...welcome]);
    }
    return showPerson({ ...person, ...login });
  });
}
