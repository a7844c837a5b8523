import path from "node:path";
import { openSecrets } from "../config/secrets.js";
import { fingerprintOf, wrongSecrets } from "../context.js";
import { backUpDatabase, backupMatches, restoreDatabase } from "../db/backup.js";
import { announceRestore } from "../services/messaging/restoreMail.service.js";
import { utcStamp } from "../utils/time.js";
import { loadExistingSettings, loadSettings, withContext } from "./installation.js";

/**
 * Writes a backup, and prints its path.
 * @param {string} [file] by default, a name with the time in it, in this folder
 */
export async function backup(file) {
  const settings = loadSettings();
  const time = utcStamp(Date.now()).replace(/[-:]|\.\d+/g, "");
  const target = path.resolve(file ?? `logbook-${time}.${settings.databaseUrl ? "dump" : "sqlite"}`);
  await backUpDatabase(settings, target);
  console.log(target);
}

/**
 * Restores a backup. The secrets are checked first, since a restored database would block the next try.
 * @param {string} file
 */
export async function restore(file) {
  const settings = loadExistingSettings();
  const fingerprint = fingerprintOf(openSecrets(settings.secretsFile));
  if (!(await backupMatches(settings, file, fingerprint))) throw wrongSecrets(settings);
  await restoreDatabase(settings, file);
  await withContext(settings, announceRestore);
  console.log("Restored. Phones will send back their newer work, and staff will be mailed what to do again.");
}
