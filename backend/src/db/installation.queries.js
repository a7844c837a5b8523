/**
 * Notes which secrets this database goes with, unless that is known already.
 * @param {import("./database.js").Database} db
 * @param {string} secretsFingerprint
 * @returns {Promise<string>} the fingerprint that the database holds
 */
export async function pairWithSecrets(db, secretsFingerprint) {
  await db("installation").insert({ id: 1, secretsFingerprint }).onConflict("id").ignore();
  return (await db("installation").first()).secretsFingerprint;
}

/**
 * The ids of all the programs on this server.
 * @param {import("./database.js").Database} db
 * @returns {Promise<string[]>}
 */
export function listProgramIds(db) {
  return db("programs").pluck("id");
}

/** Marks the programs that the demo made. Anyone can sign in to those, so they never mix with real ones. */
export const DEMO_PROGRAM_PREFIX = "demo-";

/**
 * Says whose data a database holds.
 * @param {import("./database.js").Database} db
 * @returns {Promise<"demo" | "real" | "none">}
 */
export async function findDataKind(db) {
  const programIds = await listProgramIds(db);
  if (programIds.length === 0) return "none";
  return programIds.some((id) => id.startsWith(DEMO_PROGRAM_PREFIX)) ? "demo" : "real";
}

/**
 * Writes a row back as it is, which fails if the database can't be written to.
 * @param {import("./database.js").Database} db
 */
export async function rewriteInstallation(db) {
  await db("installation").update({ secretsFingerprint: db.ref("secretsFingerprint") });
}
