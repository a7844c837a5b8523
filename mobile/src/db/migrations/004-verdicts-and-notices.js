export default `
  CREATE TABLE verdicts (
    recordId TEXT NOT NULL, preceptorId TEXT NOT NULL, verdict TEXT NOT NULL, PRIMARY KEY (recordId, preceptorId)
  );
  INSERT OR REPLACE INTO verdicts (recordId, preceptorId, verdict)
  SELECT recordId, signOff ->> 'preceptorId', json_remove(signOff, '$.pinProof') FROM sign_offs
  WHERE id IN (SELECT id FROM queue) ORDER BY rowid;

  ALTER TABLE notices ADD COLUMN code TEXT;
  ALTER TABLE notices ADD COLUMN stage TEXT;
  UPDATE notices SET stage = coalesce(
    (SELECT status || ' ' || json_array_length(history) FROM entries WHERE id = recordId),
    (SELECT status || ' ' || json_array_length(history) FROM shifts WHERE id = recordId), 'gone');
  DELETE FROM notices WHERE kind = 'pin_failed' AND stage NOT LIKE 'submitted %';
  UPDATE notices SET code = CASE
    WHEN instr(message, 'changed their PIN') THEN 'pin_changed'
    WHEN instr(message, 'did not make') THEN 'sitting_disowned'
    ELSE 'wrong_pin' END
  WHERE kind = 'pin_failed'
`;
