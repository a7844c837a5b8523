import fs from "node:fs";
import { RuleError } from "@practicum-logbook/domain";
import dotenv from "dotenv";
import { readSettings } from "../config/settings.js";
import { openContext } from "../context.js";
import { assertLogbookExists } from "../db/backup.js";
import { findDataKind } from "../db/installation.queries.js";

/** @typedef {import("../config/settings.js").Settings} Settings */

/**
 * A real server's settings: options first, then the environment, then the .env file in this folder.
 * @param {Record<string, string>} [overrides]
 * @returns {Settings}
 */
export function loadSettings(overrides) {
  dotenv.config({ quiet: true });
  return readSettings({ ...process.env, ...overrides });
}

/**
 * What a real server's address must be, if it is not that.
 * @param {string} [publicUrl]
 * @returns {string | null}
 */
export function publicUrlNeeded(publicUrl = "") {
  if (/^https:\/\/[^/?#]+$/.test(publicUrl)) return null;
  return "PUBLIC_URL, the server's HTTPS address with no path, such as https://logbook.example.org";
}

/**
 * The settings of a server that has been set up, for commands that must not make new secrets by mistake.
 * @returns {Settings}
 * @throws {RuleError} if there is no secrets file
 */
export function loadExistingSettings() {
  const settings = loadSettings();
  if (fs.existsSync(settings.secretsFile)) return settings;
  throw new RuleError(
    "no_secrets",
    `${settings.secretsFile} does not exist. Check DATA_DIR and SECRETS_FILE, or put back your copy of the file.`,
  );
}

/**
 * Opens the database for some work, and closes it afterwards.
 * @template T
 * @param {Settings} settings
 * @param {(context: import("../context.js").Context) => Promise<T>} work
 * @returns {Promise<T>}
 */
export async function withContext(settings, work) {
  const context = await openContext(settings);
  try {
    return await work(context);
  } finally {
    await context.db.destroy();
  }
}

/**
 * Opens the logbook of a server that has been set up, for commands that would report success on an empty one.
 * @param {(context: import("../context.js").Context) => Promise<void>} work
 * @throws {RuleError} if there are no secrets, or no logbook
 */
export async function withExistingLogbook(work) {
  const settings = loadExistingSettings();
  await assertLogbookExists(settings);
  await withContext(settings, work);
}

/**
 * Keeps real people out of a database whose accounts and PINs are public.
 * @param {import("../context.js").Context} context
 * @throws {RuleError} if the demo has used this database
 */
export async function assertNoDemoData({ db }) {
  if ((await findDataKind(db)) !== "demo") return;
  throw new RuleError(
    "demo_data",
    "This database holds the demo's accounts. Use another DATA_DIR or DATABASE_URL.",
  );
}
