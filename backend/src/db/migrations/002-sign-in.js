export { down } from "../forwardOnly.js";

/**
 * Codes, passkeys, sessions, PINs and the limits on guessing them. Times here are in milliseconds.
 * @param {import("knex").Knex} db
 */
export async function up(db) {
  await db.schema
    .createTable("signInCodes", (table) => {
      table.text("userId").primary().references("users.id");
      table.text("codeHash").notNullable();
      table.integer("wrongTries").notNullable();
      table.bigInteger("expiresAt").notNullable();
    })
    .createTable("signInAttempts", (table) => {
      table.text("userId").notNullable().references("users.id").index();
      table.text("kind").notNullable();
      table.bigInteger("expiresAt").notNullable();
    })
    .createTable("rateLimits", (table) => {
      table.text("key").primary();
      table.integer("hits").notNullable();
      table.bigInteger("expiresAt").notNullable().index();
    })
    .createTable("passkeys", (table) => {
      table.text("id").primary();
      table.text("userId").notNullable().references("users.id").index();
      table.text("publicKey").notNullable();
      table.bigInteger("counter").notNullable();
      table.text("transports").notNullable();
      table.bigInteger("createdAt").notNullable();
    })
    .createTable("passkeyChallenges", (table) => {
      table.text("challenge").primary();
      table.text("userId").notNullable().references("users.id");
      table.text("purpose").notNullable();
      table.bigInteger("expiresAt").notNullable().index();
    })
    .createTable("sessions", (table) => {
      table.text("id").primary();
      table.text("userId").notNullable().references("users.id").index();
      table.text("deviceId").notNullable();
      table.bigInteger("expiresAt").notNullable();
    })
    .createTable("refreshTokens", (table) => {
      table.text("hash").primary();
      table.text("sessionId").notNullable().references("sessions.id").onDelete("cascade").index();
      table.text("parentHash");
      table.bigInteger("expiresAt").notNullable();
    })
    .createTable("pins", (table) => {
      table.text("preceptorId").primary().references("users.id");
      // Null once the PIN is ended without a successor.
      table.text("verifier");
      table.bigInteger("replacedAt");
      // Failed checks in the program's day that ends at `failuresExpireAt`.
      table.integer("failures").notNullable().defaultTo(0);
      table.bigInteger("failuresExpireAt").notNullable().defaultTo(0);
    });
}
