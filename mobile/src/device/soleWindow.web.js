const LOCK = "practicum-logbook";
// After a reload, the page before this one takes a moment to let go.
const PATIENCE = 500;

let held;

/**
 * Resolves once no other tab has the app open, since only one can open the database.
 * @param {() => void} onWaiting called if another tab has it
 * @returns {Promise<void>}
 */
export function becomeSoleWindow(onWaiting) {
  held ??= new Promise((resolve, reject) => {
    const holdUntilClosed = () => new Promise(() => resolve());
    navigator.locks.request(LOCK, holdUntilClosed).catch(reject);
  });
  const timer = setTimeout(onWaiting, PATIENCE);
  return held.finally(() => clearTimeout(timer));
}
