// A logbook has no versions until its next pull. Till then a restore treats its records as unsealed work.
export default `
  CREATE TABLE server_versions (
    recordId TEXT PRIMARY KEY, recordType TEXT NOT NULL, updatedAt TEXT NOT NULL, sealed TEXT
  );

  ALTER TABLE unconfirmed ADD COLUMN copy TEXT;
  ALTER TABLE unconfirmed ADD COLUMN offered INTEGER NOT NULL DEFAULT 0
`;
