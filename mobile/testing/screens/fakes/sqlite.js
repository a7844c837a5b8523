// The part of expo-sqlite that the app uses, on real SQLite in memory.
import Database from "better-sqlite3";
import { File, Paths } from "expo-file-system";
import { hardware } from "../hardware.js";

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

  async function prepareAsync(sql) {
    const statement = database.prepare(sql);
    return {
      async executeAsync(params) {
        const rows = statement.reader ? statement.all(bind(params)) : (statement.run(bind(params)), []);
        return { getAllAsync: async () => rows.map((row) => ({ ...row })) };
      },
      finalizeAsync: async () => {},
    };
  }
  return {
    execAsync: async (sql) => void database.exec(sql),
    prepareAsync,
    closeAsync: async () => void (database = null),
  };
}

/** A scratch database, whose `localtime` is the faked phone's. */
export function openDatabaseSync(name) {
  const database = new Database(name);
  const zone = () => (hardware.movedToOffset === null ? "localtime" : `${hardware.movedToOffset} minutes`);
  return { getFirstSync: (sql, params) => database.prepare(sql.replace("localtime", zone())).get(params) };
}
