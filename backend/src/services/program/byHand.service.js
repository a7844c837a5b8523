import { assertNoProblems, describePlacement, listedPlacements, nameKey } from "@practicum-logbook/domain";
import { writeTransaction } from "../../db/database.js";
import { listPeople } from "../../db/program/people.queries.js";
import { markMerged, mirrorMerged } from "../../db/program/mergedPlacements.queries.js";
import { findPlacement, listPlacementsOf } from "../../db/program/program.queries.js";
import { notFound } from "../../utils/refusal.js";
import { logReferenceChange } from "../audit/trail.service.js";
import { importRows } from "./import.service.js";
import { holdsFamilyName } from "./imports/people.import.js";
import { changeLogin, showPerson } from "./people.service.js";

// A change that is made by hand is an import of a row or two, so it has the same rules, warnings and trail.

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {import("../auth/session.service.js").User} User */

const inOneTransaction = (context, work) => writeTransaction(context.db, (db) => work({ ...context, db }));

async function findPerson(db, { programId }, which) {
  const [person] = await listPeople(db, programId, which);
  if (!person) throw notFound("person");
  return person;
}

function importPerson(context, user, { name, familyName, email, role, cohortName }) {
  if (familyName?.trim() && !holdsFamilyName(name, familyName)) {
    assertNoProblems("invalid", { familyName: "Enter a part of the full name, or leave this empty." });
  }
  const cells = { name, lastName: familyName ?? "", email };
  return role === "student"
    ? importRows(context, user, "students", [{ ...cells, cohort: cohortName ?? "" }])
    : importRows(context, user, "staff", [{ ...cells, role }]);
}

/**
 * Adds one person, and invites them.
 * @param {Context} context
 * @param {User} user
 * @param {{ name: string, familyName?: string, email: string, role: string, cohortName?: string }} person
 * @returns {Promise<object>} the person
 */
export function addPerson(context, user, person) {
  return inOneTransaction(context, async (within) => {
    const find = async () =>
      (await listPeople(within.db, user.programId)).find(({ email }) => email === person.email);
    const known = await find();
    if (known) assertNoProblems("address_taken", { email: `${known.name} has that address already.` });
    await importPerson(within, user, person);
    return showPerson(await find());
  });
}

/**
 * Changes a person's details or their login.
 * @param {Context} context
 * @param {User} user
 * @param {string} id
 * @param {object} change any of `name`, `familyName`, `role`, `cohortName`, `email` and `active`
 * @returns {Promise<object>} the person
 */
export function changePerson(context, user, id, { email, active, ...details }) {
  return inOneTransaction(context, async (within) => {
    if (Object.keys(details).length > 0) {
      const person = await findPerson(within.db, user, { id });
      await importPerson(within, user, { ...person, ...(details.name && { familyName: null }), ...details });
    }
    return changeLogin(within, user, id, { email, active });
  });
}

async function placementCells(db, user, placements) {
  const emails = new Map((await listPeople(db, user.programId)).map(({ id, email }) => [id, email]));
  const emailOf = (id) => {
    if (!emails.has(id)) throw notFound("person");
    return emails.get(id);
  };
  return placements.map(
    ({ studentId, siteName, siteType, startDate, endDate, preceptorIds, tags, simulated }) => ({
      studentEmail: emailOf(studentId),
      siteName,
      siteType,
      startDate,
      endDate,
      preceptorEmails: preceptorIds.map(emailOf).join(" "),
      tags: tags.join(";"),
      simulated: String(simulated),
    }),
  );
}

const editable = ({ preceptors, ...placement }) => ({
  ...placement,
  preceptorIds: preceptors.map(({ id }) => id),
});

async function importPlacements(context, user, placements, options) {
  const cells = await placementCells(context.db, user, placements);
  const placementIds = placements.map(({ id }) => id);
  const { changes, warnings } = await importRows(context, user, "placements", cells, {
    ...options,
    placementIds,
  });
  return { changed: changes.length, warnings: warnings.map(({ message }) => message) };
}

async function findEditable(db, { programId }, id) {
  const found = await findPlacement(db, programId, id);
  if (!found) throw notFound("placement");
  return editable((await listPlacementsOf(db, [found.studentId])).find((placement) => placement.id === id));
}

/**
 * Adds a placement, or with an `id` changes one. Its work stays with it, signatures included.
 * @param {Context} context
 * @param {User} user
 * @param {object} given
 * @param {{ dryRun?: boolean }} options
 * @returns {Promise<{ changed: number, warnings: string[] }>}
 */
export function savePlacement(context, user, given, options) {
  return inOneTransaction(context, async (within) => {
    const before = given.id
      ? await findEditable(within.db, user, given.id)
      : { preceptorIds: [], tags: [], simulated: false };
    return importPlacements(within, user, [{ ...before, ...given }], options);
  });
}

/**
 * Lists a preceptor on every placement at a site.
 * @param {Context} context
 * @param {User} user
 * @param {{ siteName: string, preceptorId: string }} wanted
 * @returns {Promise<{ changed: number, warnings: string[] }>}
 */
export function addSitePreceptor(context, user, { siteName, preceptorId }) {
  return inOneTransaction(context, async (within) => {
    const students = await listPeople(within.db, user.programId, { role: "student" });
    const placements = listedPlacements(
      await listPlacementsOf(
        within.db,
        students.map(({ id }) => id),
      ),
    )
      .filter((placement) => nameKey(placement.siteName) === nameKey(siteName))
      .map(editable);
    if (placements.length === 0) throw notFound("site");
    for (const placement of placements) placement.preceptorIds.push(preceptorId);
    return importPlacements(within, user, placements);
  });
}

/**
 * Makes two placements of one student into one, which has the dates and the preceptors of both.
 * @param {Context} context
 * @param {User} user
 * @param {string} id the twin, whose signed records go on naming it
 * @param {string} intoId the one that stays
 * @returns {Promise<{ changed: number, warnings: string[] }>}
 */
export function mergePlacement(context, user, id, intoId) {
  return inOneTransaction(context, async (within) => {
    const [twin, kept] = [
      await findEditable(within.db, user, id),
      await findEditable(within.db, user, intoId),
    ];
    if (twin.studentId !== kept.studentId || id === intoId) {
      assertNoProblems("invalid", { intoId: "Choose another placement of the same student." });
    }
    if (twin.simulated !== kept.simulated) {
      assertNoProblems("invalid", {
        intoId:
          "Only one of the two is simulated, so merging would change what its work counts for. If they are the same placement, edit that first.",
      });
    }
    const whole = {
      ...kept,
      startDate: [twin.startDate, kept.startDate].sort()[0],
      endDate: [twin.endDate, kept.endDate].sort()[1],
      preceptorIds: [...kept.preceptorIds, ...twin.preceptorIds],
    };
    const detail = `Placement: ${describePlacement(twin)} merged into ${describePlacement(kept)}`;
    await logReferenceChange(within, within.db, [kept.studentId], user, detail);
    await markMerged(within.db, id, intoId);
    const outcome = await importPlacements(within, user, [whole]);
    await mirrorMerged(within.db, [intoId]);
    return outcome;
  });
}
