import { awaitingOf, syncStateOf } from "../sql.js";

const waitsIn = (table) =>
  `${table}.status = 'submitted' AND ${awaitingOf(table)} IS NULL
   AND (SELECT ${syncStateOf(`${table}.id`)}) NOT IN ('conflict', 'refused')`;

/**
 * Counts what waits to be signed in person. Counting stops past a limit, so a backlog never slows the Log.
 * @param {import("../connection.js").Sql} tx
 * @param {number} limit
 * @returns {Promise<{ patients: number, others: number, isOver: boolean }>} `others` are the shifts, and the
 *   entries that belong to no patient. Both counts are short if there are over `limit` records.
 */
export async function countSignable(tx, limit) {
  const { records, ...counts } = await tx.get(
    `SELECT count(*) AS records, count(DISTINCT patientId) AS patients, count(*) - count(patientId) AS others FROM (
       SELECT iif(entry.type = 'patient_contact', entry.id, contact.id) AS patientId FROM entries AS entry
       LEFT JOIN entries AS contact ON contact.id = entry.contactId AND contact.type = 'patient_contact'
       WHERE ${waitsIn("entry")}
       UNION ALL SELECT NULL FROM shifts WHERE ${waitsIn("shifts")}
       LIMIT ?)`,
    [limit + 1],
  );
  return { ...counts, isOver: records > limit };
}
