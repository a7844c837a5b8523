export default `
  CREATE TABLE sealed_remarks (id TEXT PRIMARY KEY, itemType TEXT NOT NULL, owed INTEGER NOT NULL, sealed TEXT NOT NULL);
  CREATE INDEX sealed_remarks_owed ON sealed_remarks (owed) WHERE owed
`;
