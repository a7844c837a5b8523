import { RuleError } from "@practicum-logbook/domain";
import { writeTransaction } from "../../db/database.js";
import { listCohorts, listPeople } from "../../db/program/people.queries.js";
import { findProgram } from "../../db/program/program.queries.js";
import { listStudentsOfPreceptors } from "../../db/sync/reference.queries.js";
import { deleteCohort, deletePerson } from "../../db/program/removal.queries.js";
import { notFound, Refusal } from "../../utils/refusal.js";
import { logReferenceChange } from "../audit/trail.service.js";
import { keepRevocation } from "../revocations/revocations.service.js";

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {import("../auth/session.service.js").User} User */

const inUse = (message) => new Refusal("conflict", "in_use", message);

/**
 * Deletes a person, and tells their students' phones.
 * @param {Context} context
 * @param {import("../../db/database.js").Database} trx
 * @param {import("../../db/program/people.queries.js").Person} person
 * @param {object} _change
 * @param {import("../audit/trail.service.js").Actor} actor
 * @throws {Refusal} if they have records
 */
export async function saveRemoval(context, trx, { id, name, role }, _change, actor) {
  // This locks a student, so that no push can slip in while they are being deleted.
  const studentIds = role === "student" ? [id] : await listStudentsOfPreceptors(trx, [id]);
  await logReferenceChange(context, trx, studentIds, actor, `Preceptor: ${name} deleted`);
  if (!(await deletePerson(trx, id)))
    throw inUse(`${name} has records, so the login stays. Switch it off instead.`);
}

/**
 * Deletes a person who was added by mistake.
 * @param {Context} context
 * @param {User} user
 * @param {string} id
 * @throws {Refusal} if they have logged, signed, sent or changed anything
 */
export async function removePerson(context, user, id) {
  if (id === user.id)
    throw new RuleError("own_login", "You can't delete your own login. Ask another coordinator.");
  await writeTransaction(context.db, async (trx) => {
    await findProgram(trx, user.programId, { lock: true });
    const [person] = await listPeople(trx, user.programId, { id });
    if (!person) throw notFound("person");
    await saveRemoval(context, trx, person, {}, user);
    await keepRevocation(context, trx, "removal", person, {}, user);
  });
}

/**
 * Deletes a cohort that has no students.
 * @param {Context} context
 * @param {User} user
 * @param {string} id
 */
export async function removeCohort({ db }, { programId }, id) {
  await writeTransaction(db, async (trx) => {
    await findProgram(trx, programId, { lock: true });
    const cohort = (await listCohorts(trx, programId)).find((one) => one.id === id);
    if (!cohort) throw notFound("cohort");
    if (!(await deleteCohort(trx, id)))
      throw inUse(`${cohort.name} has students. Move them to another cohort first.`);
  });
}
