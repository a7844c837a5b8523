import { countOf, formatCount, formatWhen, toStamp, writtenTime } from "@practicum-logbook/domain";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

const state = (tone, icon, title, message) => ({ tone, icon, title, message });

function downloading({ received, restoring }) {
  const title = restoring ? "Checking your logbook against the server" : "Downloading your logbook";
  const soFar = received > 0 ? `${countOf(received, "record")} so far. ` : "";
  return state(
    "primary",
    "cloud-download-outline",
    title,
    `${soFar}If the signal drops, it carries on later.`,
  );
}

/**
 * "Your program did not accept 2 items".
 * @param {number} count
 * @returns {string}
 */
export const describeRefusals = (count) => `Your program did not accept ${countOf(count, "item")}`;

/**
 * Says how syncing stands, most pressing thing first.
 * @param {object} status from `useSyncReport`
 * @returns {{ tone: string, icon: string, title: string, message: string }}
 */
export function summariseSync(status) {
  const { expired, running, problem, downloaded, restoring, received, pendingCount, conflictCount } = status;
  const safe = pendingCount > 0 ? "Your work is safe on this phone" : "You can keep logging";
  if (expired) return state("warning", "log-in-outline", "Sign in again to sync", `${safe} until then.`);
  if (received > 0) return downloading(status);
  // Before `running`, or each try that finds no signal would flash "Syncing".
  if (problem?.kind === "offline") {
    const next = downloaded ? "Syncing starts" : "The download carries on";
    return state(
      "neutral",
      "cloud-offline-outline",
      "No connection",
      `${safe}. ${next} when the signal is back.`,
    );
  }
  if (problem?.kind === "outdated") {
    const message =
      "Your logbook has something that this version can't read. You can keep logging, and nothing is lost.";
    return state("warning", "arrow-up-circle-outline", "Update the app", message);
  }
  if (running && (!downloaded || restoring)) return downloading(status);
  if (running) return state("primary", "sync-outline", "Syncing", "You can keep working meanwhile.");
  if (problem) return state("warning", "warning-outline", "The last sync did not finish", problem.message);
  if (conflictCount > 0) {
    const title = `${countOf(conflictCount, "item needs", "items need")} your choice`;
    return state("danger", "git-compare-outline", title, "Both copies are kept until you choose.");
  }
  if (status.refusedCount > 0) {
    return state(
      "danger",
      "alert-circle-outline",
      describeRefusals(status.refusedCount),
      `${safe}. The list of what is waiting says why.`,
    );
  }
  if (!downloaded || restoring) return downloading(status);
  if (pendingCount > 0) {
    return state("primary", "cloud-upload-outline", `${countOf(pendingCount, "item")} to send`, `${safe}.`);
  }
  return state("success", "cloud-done-outline", "Up to date", "Your program has all of your saved work.");
}

/**
 * "Last synced today, 07:02".
 * @param {string | null} lastSyncAt
 * @param {number} now
 * @returns {string}
 */
export function describeLastSync(lastSyncAt, now) {
  if (!lastSyncAt) return "Not synced yet";
  return `Last synced ${formatWhen(lastSyncAt, now).replace(/^(Today|Yesterday)/, (day) => day.toLowerCase())}`;
}

/**
 * "Tried 3 times. Next try at 09:44."
 * @param {{ attempts: number, retryAt: number | null }} waiting
 * @param {number} now
 * @returns {string}
 */
export function describeAttempts({ attempts, retryAt }, now) {
  const tried = attempts === 1 ? "Tried once." : `Tried ${formatCount(attempts)} times.`;
  return `${tried} Next try ${retryAt > now ? `at ${writtenTime(toStamp(retryAt))}` : "with the next sync"}.`;
}

/**
 * "This phone's clock is 3 days slow".
 * @param {number} clockError how far ahead it is, in milliseconds
 * @returns {string}
 */
export function describeClockError(clockError) {
  return `This phone's clock is ${formatDistanceStrict(clockError, 0)} ${clockError > 0 ? "fast" : "slow"}`;
}
