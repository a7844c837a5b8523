import Database from "better-sqlite3";
import { expect, test } from "vitest";
import { allNotices } from "../sync/notices.js";
import { verdictsOn } from "../signOff/verdicts.js";
import logbook from "./001-logbook.js";
import verdictsAndNotices from "./004-verdicts-and-notices.js";

test("a queued rejection's words are kept, and so is each notice that is still true", async () => {
  const db = new Database(":memory:").exec(logbook).exec(`
    INSERT INTO entries (id, status, revision, updatedAt, sortKey, type, photoIds, signOffs, history, narrative)
    SELECT value, value, 1, '', '', 'journal', '[]', '[]', '[{}]', '' FROM json_each('["submitted", "verified"]');
    INSERT INTO notices SELECT id, 'entry', 'pin_failed', 'Your preceptor has changed their PIN' FROM entries;
    INSERT INTO sign_offs VALUES ('s', 'e', '{"preceptorId": "p", "comment": "Unsafe.", "pinProof": "v1"}');
    INSERT INTO queue (id, itemType, recordType, recordId, action, at, revision, snapshot)
    VALUES ('s', 'signOff', 'entry', 'e', 'sign', '', 0, '{}')`);
  const tx = { all: async (sql, params = []) => db.prepare(sql).all(params) };

  db.exec(verdictsAndNotices);

  expect(await allNotices(tx)).toMatchObject([{ recordId: "submitted", code: "pin_changed" }]);
  expect(await verdictsOn(tx, ["e"])).toEqual([{ recordId: "e", preceptorId: "p", comment: "Unsafe." }]);
});
