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
