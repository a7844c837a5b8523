const SIGNALS = ["SIGINT", "SIGTERM"];

/**
 * Resolves when the process is asked to stop. Call it before starting up, so that a signal during start-up
 * is a clean stop too. Later signals are ignored, since npm passes on a Ctrl+C that we have heard already.
 * @returns {Promise<void>}
 */
export function stopRequested() {
  return new Promise((resolve) => SIGNALS.forEach((signal) => process.on(signal, resolve)));
}
