import { openDatabaseAsync } from "expo-sqlite";
import { removeDatabaseFile } from "./databaseFile";

/** Opens and removes SQLite databases by name. */
export const sqlite = {
  async open(name) {
    const database = await openDatabaseAsync(name, { useNewConnection: true });
    return {
      exec: (sql) => database.execAsync(sql),
      run: (sql, params = []) => database.runAsync(sql, params),
      all: (sql, params = []) => database.getAllAsync(sql, params),
      close: () => database.closeAsync(),
    };
  },

  async remove(name) {
    // The side files hold records too, and expo-sqlite would leave them behind.
    for (const ending of ["", "-wal", "-shm", "-journal"]) await removeDatabaseFile(name + ending);
  },
};
