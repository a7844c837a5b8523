/**
 * How large the next request may be, so that it takes about `aimMs` on the link that carried the last one.
 * @param {number} size what the last one was allowed
 * @param {number} elapsed how many milliseconds it took
 * @param {{ least: number, most: number, aimMs: number }} bounds
 * @returns {number}
 */
export function pacedSize(size, elapsed, { least, most, aimMs }) {
  return Math.min(Math.max(Math.round((size * aimMs) / Math.max(elapsed, 1)), least), most);
}
