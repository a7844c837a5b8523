import { openDatabaseAsync } from "expo-sqlite";
import { LOCKING_MODE, removeDatabaseFile } from "./databaseFile";

// Preparing and finalizing are each a round trip, so a statement is kept. The app's SQL is a fixed set.
function keptStatements(database) {
  const kept = new Map();
  return {
    async use(sql, work) {
      if (!kept.has(sql)) kept.set(sql, await database.prepareAsync(sql));
      const statement = kept.get(sql);
      try {
        return await work(statement);
      } catch (error) {
        // A statement that failed would report it again when it is next reset, as finalizing it does.
        kept.delete(sql);
        await Promise.allSettled([statement.finalizeAsync()]);
        throw error;
      }
    },
    finalize: () => Promise.all([...kept.values()].map((statement) => statement.finalizeAsync())),
  };
}

/** Opens and removes SQLite databases by name. */
export const sqlite = {
  async open(name) {
    const database = await openDatabaseAsync(name, { useNewConnection: true });
    await database.execAsync(`PRAGMA locking_mode = ${LOCKING_MODE}`);
    const statements = keptStatements(database);
    return {
      exec: (sql) => database.execAsync(sql),
      run: (sql, params) => statements.use(sql, (statement) => statement.executeAsync(params)),
      all: (sql, params) =>
        statements.use(sql, async (statement) => (await statement.executeAsync(params)).getAllAsync()),
      async close() {
        await statements.finalize();
        await database.closeAsync();
      },
    };
  },
  async remove(name) {
    // The side files hold records too, and expo-sqlite would leave them behind.
    for (const ending of ["", "-wal", "-shm", "-journal"]) await removeDatabaseFile(name + ending);
  },
};
