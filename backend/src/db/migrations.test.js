import path from "node:path";
import knex from "knex";
import { expect, onTestFinished, test } from "vitest";
import { environmentFor, removeData } from "../../testing/server.js";
import { openDatabase } from "./database.js";

const directory = path.join(import.meta.dirname, "migrations");

// SQLite's upgrade is tested on the released databases in fixtures/.
test.skipIf(!process.env.TEST_DATABASE_URL)(
  "PostgreSQL keeps the logins that it had before an address could be in several programs",
  async () => {
    const { DATA_DIR, DATABASE_URL } = await environmentFor({});
    onTestFinished(() => removeData(DATA_DIR));
    const programs = ["one", "two"].map((id) => ({
      id,
      name: id,
      disciplineName: "Nursing",
      timeZone: "UTC",
    }));
    const login = (role, programId) => ({
      id: `${role} ${programId}`,
      programId,
      role,
      name: role,
      email: `${role}@example.org`,
    });
    const earlier = knex({ client: "pg", connection: DATABASE_URL });
    while ((await earlier.migrate.list({ directory }))[1][0].file < "015")
      await earlier.migrate.up({ directory });
    await earlier("programs").insert(programs);
    await earlier("users").insert([login("student", "one"), login("preceptor", "one")]);
    await earlier("signInAttempts").insert({ userId: "student one", kind: "wrongTry", expiresAt: 1 });
    await earlier.destroy();

    const db = await openDatabase({ databaseUrl: DATABASE_URL });
    onTestFinished(() => db.destroy());

    expect(await db("signInAttempts").pluck("email")).toEqual(["student@example.org"]);
    await db("users").insert(login("preceptor", "two"));
    await expect(db("users").insert(login("student", "two"))).rejects.toThrow(/users_student_email/);
    expect(await db("users").orderBy("id").pluck("openedAt")).toEqual([1, 0, 1]);
  },
);
