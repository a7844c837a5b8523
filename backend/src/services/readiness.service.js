import fs from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE } from "@practicum-logbook/domain";
import { writeTransaction } from "../db/database.js";
import { rewriteInstallation } from "../db/installation.queries.js";
import { isStuck, MAIL_LINES } from "../db/messaging/mailLines.queries.js";
import { Refusal } from "../utils/refusal.js";
import { copyRevocations } from "./revocations/revocations.service.js";

/** @typedef {import("../context.js").Context} Context */
/** @typedef {Record<"database" | "disk" | "mail" | "revocations", "ok" | "failing" | "unknown">} Checks */

const PATIENCE = 5000;
const MAIL_PATIENCE = 5 * MINUTE;
// Anyone may ask, and a check writes, so callers share an answer for this long.
const ANSWER_LIFE = 1000;

async function checkDatabase({ db, settings }) {
  // SQLite goes on working with a file that has been deleted.
  if (!settings.databaseUrl) await fs.access(settings.databaseFile);
  await writeTransaction(db, rewriteInstallation);
}

async function checkDisk({ settings }) {
  const { bavail, bsize } = await fs.statfs(settings.dataDir);
  if (bavail * bsize < settings.minFreeDiskBytes) throw new Error("Less is free than MIN_FREE_DISK_MB.");
}

async function checkMail({ db, clock }) {
  const now = clock.now();
  for (const line of MAIL_LINES) {
    if (await isStuck(db, line, now - MAIL_PATIENCE, now))
      throw new Error("The mail server is not taking it.");
  }
}

async function timeOut() {
  await sleep(PATIENCE, null, { ref: false });
  throw new Error("There was no answer in time.");
}

async function runChecks(context) {
  async function outcomeOf(name, check) {
    try {
      await Promise.race([check(context), timeOut()]);
      return "ok";
    } catch (error) {
      context.logger.error(`Not ready: ${name}. ${error.message || error.code}`);
      return "failing";
    }
  }
  const database = await outcomeOf("database", checkDatabase);
  return {
    database,
    // PostgreSQL's disk can't be seen from here.
    disk: context.settings.databaseUrl ? "unknown" : await outcomeOf("disk", checkDisk),
    mail: database === "ok" ? await outcomeOf("mail", checkMail) : "unknown",
    revocations: database === "ok" ? await outcomeOf("revocations", copyRevocations) : "unknown",
  };
}

/**
 * Makes the check that an operator's monitor calls. The reason for a failure goes only to the log.
 * @param {Context} context
 * @returns {() => Promise<{ checks: Checks }>} which throws a `Refusal` with the same checks if one fails
 */
export function readinessCheck(context) {
  let latest = { askedAt: -Infinity };
  return async () => {
    const now = context.clock.now();
    if (Math.abs(now - latest.askedAt) >= ANSWER_LIFE) latest = { askedAt: now, checks: runChecks(context) };
    const checks = await latest.checks;
    const failing = Object.keys(checks).filter((name) => checks[name] === "failing");
    if (failing.length === 0) return { checks };
    throw new Refusal("unavailable", "not_ready", `Failing: ${failing.join(", ")}.`, { checks });
  };
}
