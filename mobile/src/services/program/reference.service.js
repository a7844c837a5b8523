import { placementsOn, toStamp, writtenDate } from "@practicum-logbook/domain";
import { readMeta, writeMeta } from "../../db/meta.js";
import { replaceSkills } from "../../db/program/skills.js";
import { takeRemains } from "../sync/remains.js";

/** @typedef {import("../../db/connection.js").Sql} Sql */

const dateOf = (moment) => writtenDate(toStamp(moment));

/**
 * Stores all that the program assigns to the student.
 * @param {Sql} tx
 * @param {object} reference
 */
export async function storeReference(tx, { skills, remains = [], ...reference }) {
  await replaceSkills(tx, skills);
  await takeRemains(tx, remains);
  await writeMeta(tx, { reference });
}

/**
 * Reads the profile, placements and preceptors, and works out the placement that the student is at.
 * @param {Sql} tx
 * @param {number} now
 * @returns {Promise<{ profile: object, placements: object[], preceptors: object[], pinKey: object,
 *   runningPlacements: object[], currentPlacement: object | null, likelyPlacement: object | null }>}
 */
export async function readReference(tx, now) {
  const { reference, lastPlacementId } = await readMeta(tx);
  return { ...reference, ...placementsOn(reference.placements, dateOf(now), lastPlacementId) };
}

/**
 * Remembers where the student is, if a new record is of today. Catching up on another day says nothing of that.
 * @param {Sql} tx
 * @param {{ placementId: string | null, occurredAt?: string | null, start?: string }} record
 * @param {number} now
 */
export async function notePlacementUsed(tx, { placementId, occurredAt, start }, now) {
  const stamp = occurredAt ?? start;
  if (placementId && stamp && writtenDate(stamp) === dateOf(now)) {
    await writeMeta(tx, { lastPlacementId: placementId });
  }
}

/**
 * The profile, placements, preceptors and current placement.
 * @param {import("../phone.js").Phone} phone
 * @returns {ReturnType<typeof readReference>}
 */
export function getReference({ db, clock }) {
  return db.read((tx) => readReference(tx, clock.now()));
}

/**
 * Finds one of the student's placements.
 * @param {Sql} tx
 * @param {string | null} id
 * @returns {Promise<object | null>}
 */
export async function findPlacement(tx, id) {
  const { reference } = await readMeta(tx);
  return reference.placements.find((placement) => placement.id === id) ?? null;
}
