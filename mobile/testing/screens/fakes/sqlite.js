// The part of expo-sqlite that the app uses, on real SQLite in memory.
import Database from "better-sqlite3";
import { File, Paths } from "expo-file-system";

const databases = new Map();

/** A database lasts as long as its file, which stands empty where a phone would keep it. */
export async function openDatabaseAsync(name) {
  const file = new File(Paths.document, "SQLite", name);
  if (!file.exists) {
    file.create({ intermediates: true });
    databases.get(name)?.close();
    databases.set(name, new Database(":memory:"));
  }
  let database = databases.get(name);
  const bind = (params) =>
    params.map((value) => (typeof value === "boolean" ? Number(value) : (value ?? null)));

  async function getAllAsync(sql, params) {
    const statement = database.prepare(sql);
    if (statement.reader) return statement.all(bind(params)).map((row) => ({ ...row }));
    statement.run(bind(params));
    return [];
  }

  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, params) => database.prepare(sql).run(bind(params)),
    getAllAsync,
    closeAsync: async () => void (database = null),
  };
}
