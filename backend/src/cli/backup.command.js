import path from "node:path";
import { countOf } from "@practicum-logbook/domain";
import { openSecrets } from "../config/secrets.js";
import { fingerprintOf, wrongSecrets } from "../context.js";
import { backUpDatabase, backupMatches, restoreDatabase } from "../db/backup.js";
import { finishRestore } from "../services/revocations/replay.service.js";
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

const FAULTS = {
  missing: "is missing",
  damaged: "is damaged or can't be opened",
  old: "is a copy, and may lack the latest changes",
  partial: "does not cover all the time since the backup",
};

function describeReplay({ revocationsFile }, { file, updatedAt, made, left }) {
  const lines = [
    "Restored. Phones will send back their newer work, and coordinators will be mailed what to do again.",
  ];
  if (file === "whole" || made > 0)
    lines.push(`Made ${countOf(made, "change", "changes")} again from ${revocationsFile}.`);
  if (left.length > 0)
    lines.push(`That mail names ${countOf(left.length, "change", "changes")} that could not be made again.`);
  if (file === "whole") {
    lines.push(
      `That file was last written at ${utcStamp(updatedAt)}. If the server ran for over a minute after that, as when a disk is rolled back, restore again with --old-revocations.`,
    );
  } else {
    lines.push(
      `${revocationsFile} ${FAULTS[file]}, so PINs, passkeys, sessions and logins that were ended since the backup may work again.`,
      "Everyone with a PIN will be mailed to check it. If you have a better copy of that file, restore again with it.",
    );
  }
  if (file === "damaged") lines.push("If you have none, move that file away, or the server won't start.");
  return lines.join("\n");
}

/**
 * Restores a backup. The secrets are checked first, since a restored database would block the next try.
 * @param {string} file
 * @param {{ oldRevocations?: boolean }} options
 */
export async function restore(file, { oldRevocations }) {
  const settings = loadExistingSettings();
  const fingerprint = fingerprintOf(openSecrets(settings.secretsFile));
  if (!(await backupMatches(settings, file, fingerprint))) throw wrongSecrets(settings);
  await restoreDatabase(settings, file);
  const replay = await withContext(settings, (context) => finishRestore(context, { isOld: oldRevocations }));
  console.log(describeReplay(settings, replay));
}
