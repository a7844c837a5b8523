import { formatDate, writtenDate } from "../utils/time.js";

/** @typedef {{ id: string, siteName: string, startDate: string, endDate: string }} Placement */

/**
 * When a placement runs: "1 March 2027 to 31 March 2027".
 * @param {{ startDate: string, endDate: string }} placement
 * @returns {string}
 */
export function describePlacementDates({ startDate, endDate }) {
  return `${formatDate(startDate)} to ${formatDate(endDate)}`;
}

/**
 * A placement in a sentence: "Riverside Hospital (1 March 2027 to 31 March 2027)".
 * @param {Placement} placement
 * @returns {string}
 */
export function describePlacement(placement) {
  return `${placement.siteName} (${describePlacementDates(placement)})`;
}

/**
 * Says why a time can't be logged at a placement, if its written date is outside the placement's dates.
 * @param {string} stamp
 * @param {Placement} placement
 * @returns {string | null}
 */
export function placementDateProblem(stamp, placement) {
  const date = writtenDate(stamp);
  if (placement.startDate <= date && date <= placement.endDate) return null;
  return (
    `This date is outside your placement at ${describePlacement(placement)}. ` +
    "If the date and placement are right, keep the draft and ask your coordinator."
  );
}

/**
 * The placements to list. One that was merged into another is kept only for the signed records that name it.
 * @template {{ mergedInto?: string | null }} T
 * @param {T[]} placements
 * @returns {T[]}
 */
export const listedPlacements = (placements) => placements.filter(({ mergedInto }) => !mergedInto);

/**
 * The ids that a placement's records may name: its own, and those of any that were merged into it.
 * @param {{ id: string, mergedInto?: string | null }[]} placements
 * @param {string} id
 * @returns {string[]}
 */
export const idsOfPlacement = (placements, id) =>
  placements.filter((one) => one.id === id || one.mergedInto === id).map((one) => one.id);

/**
 * The id under which a record's placement is listed: its own, or that of the one that it was merged into.
 * @param {{ id: string, mergedInto?: string | null }[]} placements
 * @param {string | null} id
 * @returns {string | null}
 */
export const listedIdOf = (placements, id) => placements.find((one) => one.id === id)?.mergedInto ?? id;

/**
 * Where a student is placed on a day.
 * @param {Placement[]} placements
 * @param {string} today `YYYY-MM-DD`
 * @param {string | null} [lastUsedId]
 * @returns {{ runningPlacements: Placement[], currentPlacement: Placement | null,
 *   likelyPlacement: Placement | null }} the current one runs today: of several, the one used last, then the one
 *   that began last. The likely one is for a new form: the current one, else the last to end, else the next.
 */
export function placementsOn(placements, today, lastUsedId = null) {
  const byStart = listedPlacements(placements).sort((a, b) => a.startDate.localeCompare(b.startDate));
  const begun = byStart.filter(({ startDate }) => startDate <= today);
  const running = begun.filter(({ endDate }) => today <= endDate);
  const current =
    running.find(({ id }) => id === listedIdOf(placements, lastUsedId)) ?? running.at(-1) ?? null;
  const lastToEnd = begun.sort((a, b) => a.endDate.localeCompare(b.endDate)).at(-1);
  return {
    runningPlacements: running,
    currentPlacement: current,
    likelyPlacement: current ?? lastToEnd ?? byStart[0] ?? null,
  };
}

/**
 * The placement that a new record of some day belongs to: the usual one, unless just one other runs then.
 * @param {Placement[]} placements
 * @param {string} stamp
 * @param {string | null} usualId
 * @returns {string | null}
 */
export function placementIdAt(placements, stamp, usualId) {
  const { runningPlacements } = placementsOn(placements, writtenDate(stamp));
  return runningPlacements.length === 1 ? runningPlacements[0].id : usualId;
}

/**
 * What stops a time at a placement from being submitted, for entries and shifts alike.
 * @param {string} field the name of the record's time field
 * @param {string | null} stamp
 * @param {Placement | null | undefined} placement
 * @returns {Record<string, string>}
 */
export function placementProblems(field, stamp, placement) {
  if (!stamp) return { [field]: "Choose the date and time." };
  if (!placement) return { placementId: "Choose a placement." };
  const problem = placementDateProblem(stamp, placement);
  return problem ? { [field]: problem } : {};
}
