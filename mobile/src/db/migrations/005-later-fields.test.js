import Database from "better-sqlite3";
import { expect, test } from "vitest";
import logbook from "./001-logbook.js";
import laterFields from "./005-later-fields.js";

const ORIGINAL = "aaaaaaaaaaa0123456789";
const COPY = "0123456789bbbbbbbbbbb";
const UNSAVED_COPY = "0123456789ccccccccccc";
const ITS_OWN_ENDING = "ddddddddddddddddddddd";

test("the links that ids held are recorded, and no saved content changes", () => {
  const db = new Database(":memory:").exec(logbook).exec(`
    INSERT INTO entries (id, status, revision, updatedAt, sortKey, type, photoIds, signOffs, history, narrative)
    SELECT value, 'submitted', 1, '', '', 'journal', '[]', '[]', '[]', ''
    FROM json_each('${JSON.stringify([ORIGINAL, COPY, ITS_OWN_ENDING])}');
    INSERT INTO scratch VALUES ('${UNSAVED_COPY}', 'entry', '', '{}', 'null')`);

  db.exec(laterFields);

  expect(db.prepare("SELECT id, originalId, laterFields FROM entries ORDER BY rowid").raw().all()).toEqual([
    [ORIGINAL, null, null],
    [COPY, ORIGINAL, null],
    [ITS_OWN_ENDING, null, null],
  ]);
  expect(JSON.parse(db.prepare("SELECT form FROM scratch").pluck().get())).toEqual({ correctsId: ORIGINAL });
});
