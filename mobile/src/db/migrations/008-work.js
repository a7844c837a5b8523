const restamp = (subject) =>
  `BEGIN UPDATE stamps SET stamp = hex(randomblob(8)) WHERE subject IN (${subject}); END`;

const onVerified = (table) => `
  CREATE TRIGGER ${table}_verified_insert AFTER INSERT ON ${table}
    WHEN new.status = 'verified' ${restamp("'verified'")};
  CREATE TRIGGER ${table}_verified_update AFTER UPDATE ON ${table}
    WHEN 'verified' IN (old.status, new.status) ${restamp("'verified'")};
  CREATE TRIGGER ${table}_verified_delete AFTER DELETE ON ${table}
    WHEN old.status = 'verified' ${restamp("'verified'")}`;

const onReference = (event) => `
  CREATE TRIGGER reference_${event} AFTER ${event} ON meta
    WHEN new.key = 'reference' ${restamp("'reference', 'verified'")};
  CREATE TRIGGER skills_${event} AFTER ${event} ON skills ${restamp("'verified'")}`;

// `work` is JSON: what the domain's `workOf` gives. Patching an empty object leaves out what is unset.
// A stamp changes whenever its subject does. It is random, so one that was rolled back never comes again.
export default `
  ALTER TABLE skills ADD COLUMN elective INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE skills ADD COLUMN simulated TEXT NOT NULL DEFAULT 'no';
  UPDATE meta SET value = json_set(
    json_insert(value, '$.lists', json_array(), '$.forms', json_array(), '$.requirements', json_array(),
      '$.credits', json_array()),
    '$.placements', (
      SELECT json_group_array(json_insert(placement.value, '$.tags', json_array(), '$.simulated', json('false')))
      FROM json_each(meta.value, '$.placements') AS placement))
  WHERE key = 'reference';

  ALTER TABLE entries ADD COLUMN work TEXT;
  ALTER TABLE shifts ADD COLUMN work TEXT;
  UPDATE entries SET work =
    json_patch('{}', json_object('kind', type, 'skillId', skillId, 'role', role, 'ageBand', patientAgeBand));
  UPDATE shifts SET work =
    json_object('kind', 'shift', 'hours', iif(hours = round(hours), CAST(hours AS INTEGER), hours));
  CREATE INDEX entries_by_work ON entries (status, placementId, work);
  DROP INDEX shifts_by_status;
  CREATE INDEX shifts_by_work ON shifts (status, placementId, work);

  CREATE TABLE stamps (subject TEXT PRIMARY KEY, stamp TEXT NOT NULL);
  INSERT INTO stamps VALUES ('reference', ''), ('verified', '');
  ${[...["entries", "shifts"].map(onVerified), ...["insert", "update"].map(onReference)].join(";")}
`;
