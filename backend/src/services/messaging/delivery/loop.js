/**
 * @typedef {object} Loop
 * @property {() => Promise<void>} wake asks for a run now; resolves when a run that began after the call ends
 * @property {() => Promise<void>} stop resolves when the step in progress has ended
 */

/**
 * Does a background job at once, at intervals, and whenever woken. Runs never overlap, and a run repeats
 * its step for as long as the step says that there may be more to do.
 * @param {import("../../../context.js").Context} context
 * @param {(context: import("../../../context.js").Context) => Promise<boolean | void>} step
 * @param {number} every milliseconds
 * @returns {Loop}
 */
export function startLoop(context, step, every) {
  const onError = (error) => context.logger.error("Background work failed", error);
  let stopped = false;
  let latestRun = Promise.resolve();
  let isRunWaiting = false;

  async function run() {
    isRunWaiting = false;
    let mayBeMore = true;
    while (mayBeMore && !stopped) mayBeMore = await step(context);
  }

  function wake() {
    if (!isRunWaiting) latestRun = latestRun.then(run).catch(onError);
    isRunWaiting = true;
    return latestRun;
  }

  const timer = setInterval(wake, every);
  wake();

  return {
    wake,
    stop() {
      stopped = true;
      clearInterval(timer);
      return latestRun;
    },
  };
}
