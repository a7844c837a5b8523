const AIM_MS = 5000;

/**
 * How large the next request may be, so that it takes about 5 seconds on the link that carried the last one.
 * @param {number} size what the last one was allowed
 * @param {number} elapsed how many milliseconds it took
 * @param {{ least: number, most: number }} bounds
 * @returns {number}
 */
export function pacedSize(size, elapsed, { least, most }) {
  return Math.min(Math.max(Math.round((size * AIM_MS) / Math.max(elapsed, 1)), least), most);
}
