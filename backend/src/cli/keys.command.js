import { addPinKey } from "../config/secretsFile.js";
import { openSecrets } from "../config/secrets.js";
import { rotatePinKey } from "../services/signOff/pin.service.js";
import { loadExistingSettings, withExistingLogbook } from "./installation.js";

/** Prints the public halves of all the PIN keys, as JSON. */
export function printKeys() {
  const keys = openSecrets(loadExistingSettings().secretsFile).pinKeys();
  console.log(JSON.stringify(keys.map(({ id, publicKey }) => ({ id, publicKey }))));
}

/** Makes a PIN key that phones aren't given yet. */
export function addKey() {
  const { secretsFile } = loadExistingSettings();
  const id = addPinKey(secretsFile);
  console.log(
    [
      `Added the PIN key ${id}. Next:`,
      `  1. Copy ${secretsFile} to its safe place, and to any other server.`,
      '  2. Release the app with the output of "practicum-logbook pin-keys".',
      `  3. Once students have that release, run "practicum-logbook use-pin-key ${id}".`,
    ].join("\n"),
  );
}

/**
 * Has phones sign with a key from their next sync on.
 * @param {string} id
 */
export async function useKey(id) {
  await withExistingLogbook((context) => rotatePinKey(context, id));
  console.log(`Phones will now sign with ${id}. Sign-offs made with the other keys are still checked.`);
}
