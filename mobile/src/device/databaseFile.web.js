import { MINUTE } from "@practicum-logbook/domain";

// In the browser this takes any file of the database's pool, and doesn't mind one that is missing.
export { deleteDatabaseAsync as removeDatabaseFile } from "expo-sqlite";

// A browser has no shared memory for SQLite, which then keeps a write-ahead log only in this mode.
export const LOCKING_MODE = "EXCLUSIVE";

// A private Chromium window forgets all of a site's files once none has been looked up for ten minutes,
// even those that are open.
setInterval(async () => (await navigator.storage.getDirectory()).keys().next(), MINUTE);
