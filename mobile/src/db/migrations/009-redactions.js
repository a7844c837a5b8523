// `replaced` is the narrative and photos that a queued change was made on, so that a redaction can be told from
// the student's own edit. `erased` is set once the file holds no trace of what a redaction removed.
export default `
  ALTER TABLE queue ADD COLUMN replaced TEXT;
  CREATE TABLE redactions (id TEXT PRIMARY KEY, erased INTEGER NOT NULL DEFAULT 0);

  ALTER TABLE messages ADD COLUMN recordIds TEXT
`;
