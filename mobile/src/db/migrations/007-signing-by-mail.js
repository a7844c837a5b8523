export default `
  ALTER TABLE entries ADD COLUMN awaiting TEXT;
  ALTER TABLE shifts ADD COLUMN awaiting TEXT;

  CREATE TABLE mail_sign_offs (recordId TEXT PRIMARY KEY, owed INTEGER NOT NULL, signOff TEXT NOT NULL);
  CREATE INDEX mail_sign_offs_owed ON mail_sign_offs (owed) WHERE owed;

  CREATE TABLE rejected_outlines (signOffId TEXT PRIMARY KEY, outline TEXT NOT NULL)
`;
