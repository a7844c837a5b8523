import { findCompletions } from "../../db/program/completions.queries.js";
import { listCredits } from "../../db/program/curriculum.queries.js";
import { listMailSigners } from "../../db/signOff/mailRequests.queries.js";
import { findPinFailures } from "../../db/signOff/pins.queries.js";
import { findProfile, listPlacements, listPreceptorAssignments } from "../../db/sync/reference.queries.js";
import { loadCurriculum } from "../program/curriculum.service.js";
import { lockedUntil } from "../signOff/pinLock.js";
import { unconfirmedRejections } from "../signOff/unconfirmed.js";
import { listEarlierCopies } from "../../db/records/correctedCopies.queries.js";
import { countNoLongerVerified } from "../reports/attested.js";
import { listRemains } from "./restores/remains.js";

/** @typedef {import("../../context.js").Context} Context */

const programOf = ({ programId, programName, disciplineName }) => ({
  id: programId,
  name: programName,
  disciplineName,
});

function preceptorsOf(assignments, now) {
  const preceptors = new Map();
  for (const { id, name, email, role, placementId, ...pin } of assignments) {
    if (!preceptors.has(id)) {
      const state = { hasPin: pin.failures !== null, lockedUntil: lockedUntil(pin, now) };
      preceptors.set(id, { id, name, email, role, placementIds: [], ...state });
    }
    preceptors.get(id).placementIds.push(placementId);
  }
  return [...preceptors.values()];
}

async function completionOf(db, studentId) {
  const completion = (await findCompletions(db, [studentId])).get(studentId);
  if (!completion) return null;
  const { completedAt, attestedBy } = completion.attestation;
  const {
    placements: _placements,
    credits: _credits,
    signers: _signers,
    ...standing
  } = completion.transcript;
  return {
    completedAt,
    attestedBy,
    standing,
    noLongerVerified: await countNoLongerVerified(db, studentId, completion.attestation),
  };
}

/**
 * Everything that the program assigns to a student.
 * @param {Context} context
 * @param {import("../../db/database.js").Database} db
 * @param {string} studentId
 * @returns {Promise<object>}
 */
export async function loadReference({ clock, secrets }, db, studentId) {
  const row = await findProfile(db, studentId);
  const { programName, disciplineName, skillListVersion, ...profile } = row;
  const preceptors = preceptorsOf(await listPreceptorAssignments(db, studentId), clock.now());
  const placements = (await listPlacements(db, studentId)).map((placement) => ({
    ...placement,
    preceptorIds: preceptors
      .filter(({ placementIds }) => placementIds.includes(placement.id))
      .map(({ id }) => id),
  }));
  const { id, publicKey } = secrets.pinKeys().find(({ current }) => current);
  return {
    profile: { ...profile, program: programOf(row) },
    placements,
    preceptors,
    mailSigners: await listMailSigners(db, studentId),
    ...(await loadCurriculum(db, profile.programId, skillListVersion)),
    credits: (await listCredits(db, [studentId])).map(({ code, amount, reason }) => ({
      code,
      amount,
      reason,
    })),
    completion: await completionOf(db, studentId),
    earlierCopies: await listEarlierCopies(db, studentId),
    unconfirmedRejections: await unconfirmedRejections(db, studentId),
    remains: await listRemains(secrets, db, profile),
    pinKey: { id, publicKey },
  };
}

/**
 * Who a member of staff is, and the state of their PIN.
 * @param {Context} context
 * @param {import("../auth/session.service.js").User} user
 * @returns {Promise<object>}
 */
export async function describeStaff({ db, clock }, { id, name, email, role, timeZone }) {
  const program = { ...programOf(await findProfile(db, id)), timeZone };
  const pin = await findPinFailures(db, id);
  return {
    id,
    name,
    email,
    role,
    program,
    hasPin: Boolean(pin),
    lockedUntil: lockedUntil(pin ?? {}, clock.now()),
  };
}
