import { EventEmitter } from "node:events";
import { RuleError } from "@practicum-logbook/domain";
import { createLogger } from "./config/logger.js";
import { openSecrets } from "./config/secrets.js";
import { openDatabase } from "./db/database.js";
import { pairWithSecrets } from "./db/installation.queries.js";

/**
 * @typedef {object} Context what every service is given
 * @property {import("./db/database.js").Database} db
 * @property {{ now: () => number }} clock the source of all server time
 * @property {import("./config/secrets.js").Secrets} secrets
 * @property {import("./config/settings.js").Settings} settings
 * @property {import("./config/logger.js").Logger} logger
 * @property {EventEmitter} outbox emits "queued" when mail or notifications have been committed
 */

/**
 * What a database keeps to know its own secrets by.
 * @param {Context["secrets"]} secrets
 * @returns {string}
 */
export const fingerprintOf = (secrets) => secrets.keyedHash("fingerprint");

/**
 * The refusal of a database that was made with other secrets.
 * @param {import("./config/settings.js").Settings} settings
 * @returns {RuleError}
 */
export const wrongSecrets = ({ secretsFile }) =>
  new RuleError(
    "wrong_secrets",
    `This database was set up with other secrets than those in ${secretsFile}. ` +
      "Put the original file there, or point SECRETS_FILE at it.",
  );

/**
 * Opens the secrets and the database. Close it with `context.db.destroy()`.
 * @param {import("./config/settings.js").Settings} settings
 * @param {Partial<Pick<Context, "clock" | "logger">>} [options]
 * @returns {Promise<Context>}
 * @throws {RuleError} if the database was made with other secrets, whose PINs and logs these can't read
 */
export async function openContext(settings, { clock = Date, logger = createLogger(settings.logLevel) } = {}) {
  const secrets = openSecrets(settings.secretsFile);
  const db = await openDatabase(settings);
  const fingerprint = fingerprintOf(secrets);
  if ((await pairWithSecrets(db, fingerprint)) !== fingerprint) {
    await db.destroy();
    throw wrongSecrets(settings);
  }
  return { db, clock, secrets, settings: { ...settings }, logger, outbox: new EventEmitter() };
}
