/**
 * Appends to the phone's audit trail.
 * @param {import("../connection.js").Sql} tx
 * @param {{ id: string, recordType: string, recordId: string, action: string, actorId: string, at: string,
 *   deviceId: string }} event
 */
export function appendAuditEvent(tx, { id, recordType, recordId, action, actorId, at, deviceId }) {
  return tx.run(
    "INSERT INTO audit_events (id, recordType, recordId, action, actorId, at, deviceId) VALUES (?, ?, ?, ?, ?, ?, ?)",
    [id, recordType, recordId, action, actorId, at, deviceId],
  );
}
