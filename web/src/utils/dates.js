import { dateSchema } from "@practicum-logbook/domain";

// A year typed as "26" is the year 26 to a browser.
const EARLIEST = "1900-01-01";

function dateProblem(date) {
  if (!date || (dateSchema.safeParse(date).success && date >= EARLIEST)) return undefined;
  return "Enter a date that exists, with its whole year, or clear this.";
}

/**
 * What is wrong with each end of a range of dates. Either may be blank.
 * @param {{ from: string, to: string }} range
 * @returns {{ from?: string, to?: string }}
 */
export function rangeProblems({ from, to }) {
  const isBackwards = to && !dateProblem(from) && to < from;
  return {
    from: dateProblem(from),
    to: dateProblem(to) ?? (isBackwards ? "The last date is before the first." : undefined),
  };
}

/**
 * Tells whether a range of dates can be used.
 * @param {{ from: string, to: string }} range
 * @returns {boolean}
 */
export const isSoundRange = (range) => !Object.values(rangeProblems(range)).some(Boolean);
