import { MINUTE } from "@practicum-logbook/domain";
import { newestSeq } from "../../db/sync/queue.js";
import { nextRetryAt, summariseUnsent } from "../../db/sync/unsent.js";
import { sync } from "./sync.service.js";

const AFTER_CHANGE_MS = 2000;
const REGULAR_MS = 15 * MINUTE;
// The system doesn't always say when the signal is back, so with work waiting the app looks for itself.
const AFTER_PROBLEM_MS = MINUTE;
const NEEDS_THE_STUDENT = ["signed_out", "outdated"];

// A retry may have fallen due while the run was busy with other things.
async function delayAfter({ db, host }, { problem }, startedAt) {
  const now = host.clock.now();
  const { retryAt, unsent } = await db.read(async (tx) => ({
    retryAt: await nextRetryAt(tx, startedAt),
    unsent: (await summariseUnsent(tx)).count,
  }));
  const lookAgain =
    problem && (problem.kind === "offline" ? unsent > 0 : !NEEDS_THE_STUDENT.includes(problem.kind));
  return Math.min(lookAgain ? AFTER_PROBLEM_MS : REGULAR_MS, retryAt ? Math.max(retryAt - now, 0) : Infinity);
}

/**
 * Syncs now, a moment after each change, when a retry is due, and every 15 minutes.
 * @param {import("../phone.js").Phone} phone
 * @param {(error: Error) => void} onError for a fault of the phone itself, such as full storage
 * @returns {{ trigger: (options?: { now?: boolean }) => Promise<void>, stop: () => void }}
 *   call `trigger` on return to the foreground, and with `now` on coming online
 */
export function startScheduler(phone, onError) {
  let stopped = false;
  let seenSeq = 0;
  let nextRun;
  let afterChange;

  async function trigger(options) {
    if (stopped) return;
    let delay = AFTER_PROBLEM_MS;
    try {
      seenSeq = await phone.db.read(newestSeq);
      const startedAt = phone.host.clock.now();
      const outcome = await sync(phone, options);
      if (!stopped) delay = await delayAfter(phone, outcome, startedAt);
      // Only now, so that a long download's last rows and its badge don't wait for it.
      if (!stopped) await phone.db.shortenLog();
    } catch (error) {
      onError(error);
    }
    clearTimeout(nextRun);
    if (!stopped) nextRun = setTimeout(trigger, delay);
  }

  async function syncIfChanged() {
    afterChange = null;
    if ((await phone.db.read(newestSeq)) > seenSeq) await trigger();
  }

  const unsubscribe = phone.db.subscribe((topic) => {
    if (topic === "logbook")
      afterChange ??= setTimeout(() => syncIfChanged().catch(onError), AFTER_CHANGE_MS);
  });
  trigger();

  return {
    trigger,
    stop() {
      stopped = true;
      unsubscribe();
      clearTimeout(nextRun);
      clearTimeout(afterChange);
    },
  };
}
