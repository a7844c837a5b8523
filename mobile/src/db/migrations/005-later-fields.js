// In 1.0.0, a corrected copy's id began with the last 10 characters of its original's.
const originalOf = (copyId) => `(
  SELECT original.id FROM entries AS original
  WHERE substr(original.id, -10) = substr(${copyId}, 1, 10) AND original.id != ${copyId})`;

// `laterFields` is JSON: the fields from after format 1 that are set, or NULL. A field needs a generated column
// only if SQL goes by it. `earlierCorrectsId` is for a copy whose signed content can't gain a `correctsId`.
export default `
  ALTER TABLE shifts ADD COLUMN laterFields TEXT;
  ALTER TABLE entries ADD COLUMN laterFields TEXT;
  ALTER TABLE entries ADD COLUMN earlierCorrectsId TEXT;

  CREATE INDEX entries_by_ending ON entries (substr(id, -10));
  UPDATE entries SET earlierCorrectsId = ${originalOf("entries.id")} WHERE ${originalOf("entries.id")} IS NOT NULL;
  UPDATE scratch SET form = json_set(form, '$.correctsId', ${originalOf("recordId")})
    WHERE recordType = 'entry' AND base = 'null' AND ${originalOf("recordId")} IS NOT NULL;
  DROP INDEX entries_by_ending;

  ALTER TABLE entries ADD COLUMN originalId TEXT AS (coalesce(laterFields ->> 'correctsId', earlierCorrectsId));
  ALTER TABLE entries ADD COLUMN contactId TEXT AS (laterFields ->> 'contactId');
  ALTER TABLE entries ADD COLUMN tags TEXT AS (coalesce(laterFields ->> 'tags', '[]'));
  ALTER TABLE entries ADD COLUMN simulated INTEGER AS (coalesce(laterFields ->> 'simulated', 0));
  ALTER TABLE entries ADD COLUMN attempts INTEGER AS (coalesce(laterFields ->> 'attempts', 1));
  ALTER TABLE entries ADD COLUMN unsuccessful INTEGER AS (coalesce(laterFields ->> 'unsuccessful', 0));
  CREATE INDEX entries_by_original ON entries (originalId) WHERE originalId IS NOT NULL;
  CREATE INDEX entries_by_contact ON entries (contactId) WHERE contactId IS NOT NULL;
  CREATE INDEX entries_redrafted ON entries (status) WHERE status = 'draft' AND signOffs != '[]'
`;
