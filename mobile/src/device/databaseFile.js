import { File, Paths } from "expo-file-system";
import { removeIfThere } from "./files";

// The background task may still hold a connection of its own as the app opens.
export const LOCKING_MODE = "NORMAL";

/**
 * Removes one file from expo-sqlite's folder, if it is there.
 * @param {string} name
 */
export async function removeDatabaseFile(name) {
  removeIfThere(new File(Paths.document, "SQLite", name));
}
