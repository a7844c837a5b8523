import path from "node:path";
import { backUpDatabase, restoreDatabase } from "../db/backup.js";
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
 * Restores a backup, and checks that it opens with this server's secrets.
 * @param {string} file
 */
export async function restore(file) {
  const settings = loadExistingSettings();
  await restoreDatabase(settings, file);
  await withContext(settings, async () => console.log("Restored. Phones will send back their newer work."));
}
