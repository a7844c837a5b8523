export default `
  ALTER TABLE queue ADD COLUMN lastCode TEXT;
  ALTER TABLE uploads ADD COLUMN lastCode TEXT;

  ALTER TABLE verdicts RENAME TO one_verdict_each;
  CREATE TABLE verdicts (recordId TEXT NOT NULL, preceptorId TEXT NOT NULL, verdict TEXT NOT NULL);
  CREATE UNIQUE INDEX verdicts_by_decision ON verdicts (recordId, preceptorId, verdict ->> 'decision');
  INSERT INTO verdicts SELECT recordId, preceptorId, verdict FROM one_verdict_each ORDER BY rowid;
  DROP TABLE one_verdict_each;
`;
