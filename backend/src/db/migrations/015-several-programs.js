export { down } from "../forwardOnly.js";

/**
 * Lets one address be staff in several programs, with a login in each. A student's address stays unique.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema
    .alterTable("users", (table) => {
      table.dropUnique(["email"]);
      table.unique(["email", "programId"]);
      // In milliseconds, so that signing in opens the program that was used last.
      table.bigInteger("openedAt").notNullable().defaultTo(0);
    })
    // The address that a mailed code proved. Only such a session can open another program.
    .alterTable("sessions", (table) => table.text("provedEmail").index())
    // Counted by address, or each new login for one would bring fresh guesses at its code.
    .alterTable("signInAttempts", (table) => table.text("email").index());
  await db.raw("create unique index users_student_email on users (email) where role = 'student'");
  await db("users").update({ openedAt: 1 });
  const emailOfUser = db("users").where("users.id", db.ref("signInAttempts.userId")).select("email");
  await db("signInAttempts").update({ email: emailOfUser });
}
