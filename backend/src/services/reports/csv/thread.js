import { on } from "node:events";
import { availableParallelism } from "node:os";
import { Worker } from "node:worker_threads";

const SCRIPT = new URL("page.worker.js", import.meta.url);
const resourceLimits = { maxYoungGenerationSizeMb: 12 };
// Enough that it has work while the server reads a page and writes it itself.
const PAGES_AT_ONCE = 4;

// All reports share one, since it takes about 40 MB.
let spareThreads = availableParallelism() > 1 ? 1 : 0;

/**
 * @typedef {object} Thread
 * @property {() => boolean} hasRoom for a page, which it has not while it starts. Throws if it could not start.
 * @property {(page: import("./page.js").Page) => void} send
 * @property {() => Promise<Uint8Array>} receive the next of the pages that it was sent, as CSV
 * @property {() => Promise<unknown>} stop
 */

/**
 * Starts a thread that writes a report's pages.
 * @param {import("./page.js").Layout} layout
 * @returns {Thread | null} `null` if there is none to spare
 */
export function startThread(layout) {
  if (spareThreads === 0) return null;
  const worker = new Worker(SCRIPT, { workerData: layout, resourceLimits });
  spareThreads -= 1;
  worker.once("exit", () => (spareThreads += 1));

  const messages = on(worker, "message");
  const receive = async () => (await messages.next()).value[0];
  let room = 0;
  let failure;
  receive().then(
    () => {
      room = PAGES_AT_ONCE;
      worker.on("message", () => (room += 1));
    },
    (error) => (failure = error),
  );
  return {
    hasRoom() {
      if (failure) throw failure;
      return room > 0;
    },
    send(page) {
      room -= 1;
      worker.postMessage(page);
    },
    receive,
    stop: () => worker.terminate(),
  };
}
