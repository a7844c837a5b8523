// In the browser this takes any file of the database's pool, and doesn't mind one that is missing.
export { deleteDatabaseAsync as removeDatabaseFile } from "expo-sqlite";

// A browser has no shared memory for SQLite, which then keeps a write-ahead log only in this mode.
export const LOCKING_MODE = "EXCLUSIVE";
