import { create } from "zustand";

/**
 * How syncing is going. `received` counts the records of a long download so far. `problem` is the last run's
 * `{ kind, message }`: kind `offline` is normal, and `signed_out` means that the student must sign in again.
 * What is waiting lives in SQLite: see `getSyncStatus`.
 */
export const useSyncStore = create(() => ({ running: false, received: 0, problem: null }));
