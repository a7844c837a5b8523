export default `
  CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE skills (
    id TEXT PRIMARY KEY, position INTEGER NOT NULL, code TEXT NOT NULL, title TEXT NOT NULL,
    category TEXT NOT NULL, requiredCount INTEGER NOT NULL, version INTEGER NOT NULL,
    retired INTEGER NOT NULL, searchText TEXT NOT NULL
  );

  CREATE TABLE entries (
    id TEXT PRIMARY KEY, status TEXT NOT NULL, revision INTEGER NOT NULL, updatedAt TEXT NOT NULL,
    sortKey TEXT NOT NULL, placementId TEXT, type TEXT NOT NULL, skillId TEXT, occurredAt TEXT, role TEXT,
    patientAgeBand TEXT, patientSex TEXT, score INTEGER, photoIds TEXT NOT NULL,
    foldedNarrative TEXT, narrative TEXT NOT NULL, signOffs TEXT NOT NULL, history TEXT NOT NULL
  );
  CREATE INDEX entries_by_time ON entries (sortKey);
  CREATE INDEX entries_by_status ON entries (status, sortKey);
  CREATE INDEX entries_by_type ON entries (type, sortKey);
  CREATE INDEX entries_by_skill ON entries (skillId, status, role);
  CREATE INDEX entries_with_photos ON entries (photoIds) WHERE photoIds != '[]';

  CREATE TABLE shifts (
    id TEXT PRIMARY KEY, status TEXT NOT NULL, revision INTEGER NOT NULL, updatedAt TEXT NOT NULL,
    placementId TEXT, start TEXT NOT NULL, "end" TEXT, absenceReason TEXT,
    startAt INTEGER NOT NULL, endAt INTEGER, hours REAL NOT NULL, signOffs TEXT NOT NULL, history TEXT NOT NULL
  );
  CREATE INDEX shifts_by_start ON shifts (startAt);
  CREATE INDEX shifts_by_end ON shifts (endAt);
  CREATE INDEX shifts_by_status ON shifts (status, placementId, hours);

  CREATE TABLE messages (
    id TEXT PRIMARY KEY, kind TEXT NOT NULL, title TEXT NOT NULL, body TEXT NOT NULL,
    entryId TEXT, shiftId TEXT, signOffId TEXT, sentAt TEXT NOT NULL, readAt TEXT
  );
  CREATE INDEX messages_by_time ON messages (sentAt);
  CREATE INDEX messages_by_record ON messages (coalesce(entryId, shiftId));
  CREATE INDEX messages_unread ON messages (id) WHERE readAt IS NULL;

  CREATE TABLE sign_offs (id TEXT PRIMARY KEY, recordId TEXT NOT NULL, signOff TEXT NOT NULL);
  CREATE INDEX sign_offs_by_record ON sign_offs (recordId);

  CREATE TABLE signatures (id TEXT PRIMARY KEY, uploaded INTEGER NOT NULL, path TEXT NOT NULL);

  CREATE TABLE audit_events (
    id TEXT NOT NULL, recordType TEXT NOT NULL, recordId TEXT NOT NULL, action TEXT NOT NULL,
    actorId TEXT NOT NULL, at TEXT NOT NULL, deviceId TEXT NOT NULL
  );

  CREATE TABLE queue (
    seq INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL, itemType TEXT NOT NULL,
    recordType TEXT NOT NULL, recordId TEXT NOT NULL, action TEXT NOT NULL, at TEXT NOT NULL,
    revision INTEGER NOT NULL, attempts INTEGER NOT NULL DEFAULT 0, lastError TEXT, failedAt INTEGER,
    retryAt INTEGER, refused INTEGER NOT NULL DEFAULT 0, batchLimit INTEGER, snapshot TEXT NOT NULL
  );
  CREATE INDEX queue_by_record ON queue (recordId);

  CREATE TABLE uploads (
    recordId TEXT NOT NULL, photoId TEXT NOT NULL, mayBeSent INTEGER NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0, lastError TEXT, failedAt INTEGER, retryAt INTEGER,
    PRIMARY KEY (recordId, photoId)
  );

  CREATE TABLE server_copies (
    recordId TEXT PRIMARY KEY, recordType TEXT NOT NULL, inConflict INTEGER NOT NULL, copy TEXT NOT NULL
  );

  CREATE TABLE unconfirmed (recordId TEXT PRIMARY KEY, recordType TEXT NOT NULL);

  CREATE TABLE scratch (
    recordId TEXT PRIMARY KEY, recordType TEXT NOT NULL, savedAt TEXT NOT NULL,
    form TEXT NOT NULL, base TEXT NOT NULL
  );

  CREATE TABLE notices (
    recordId TEXT PRIMARY KEY, recordType TEXT NOT NULL, kind TEXT NOT NULL, message TEXT NOT NULL
  )
`;
