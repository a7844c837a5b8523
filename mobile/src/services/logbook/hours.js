import { createCounter, idsOfPlacement, listedPlacements } from "@practicum-logbook/domain";
import { gatherWork } from "../../db/program/work.js";

const count = createCounter({ skills: [], requirements: [] });

/**
 * The hours at each placement: those that are verified, and those that wait to be.
 * @param {import("../../db/connection.js").Sql} tx
 * @param {object[]} placements
 * @param {object[]} [drafts] more groups of shifts to count as waiting
 * @returns {Promise<{ placement: object, verifiedHours: number, awaitingHours: number }[]>}
 */
export async function hoursAt(tx, placements, drafts = []) {
  const verified = await gatherWork(tx, "verified", ["shift"]);
  const waiting = [...(await gatherWork(tx, "waiting", ["shift"])), ...drafts];
  return listedPlacements(placements).map((placement) => {
    const ids = idsOfPlacement(placements, placement.id);
    const own = (groups) => groups.filter(({ placementId }) => ids.includes(placementId));
    const logbook = { placements, credits: [], verified: own(verified), waiting: own(waiting) };
    const { hours, awaitingHours } = count(logbook);
    return { placement, verifiedHours: hours, awaitingHours };
  });
}
