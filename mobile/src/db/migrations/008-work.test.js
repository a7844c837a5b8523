import { workOf } from "@practicum-logbook/domain";
import Database from "better-sqlite3";
import { expect, test } from "vitest";
import logbook from "./001-logbook.js";
import work from "./008-work.js";

test("stored records get the text that today's code would write, and placements count as live", () => {
  const db = new Database(":memory:").exec(logbook).exec(`
    INSERT INTO entries (id, status, revision, updatedAt, sortKey, photoIds, signOffs, history, narrative,
      type, skillId, role, patientAgeBand)
    VALUES ('a', 'verified', 1, '', '', '[]', '[]', '[]', '', 'journal', NULL, NULL, NULL),
      ('b', 'verified', 1, '', '', '[]', '[]', '[]', '', 'patient_contact', 'iv', 'performed', 'child');
    INSERT INTO shifts (id, status, revision, updatedAt, start, startAt, signOffs, history, hours)
    VALUES ('c', 'verified', 1, '', '', 0, '[]', '[]', 8), ('d', 'verified', 1, '', '', 0, '[]', '[]', 8.25);
    INSERT INTO meta VALUES ('reference', '{"profile":{"name":"Zoë"},"placements":[{"id":"p"},{"id":"q"}]}')`);

  db.exec(work);

  const shiftUntil = (time) => workOf("shift", { start: "2026-03-01T07:00Z", end: `2026-03-01T${time}Z` });
  const expected = [
    workOf("entry", { type: "journal" }),
    workOf("entry", { type: "patient_contact", skillId: "iv", role: "performed", patientAgeBand: "child" }),
    ...["15:00", "15:15"].map(shiftUntil),
  ];
  const stored = db.prepare("SELECT work, id FROM entries UNION SELECT work, id FROM shifts ORDER BY id");
  expect(stored.pluck().all()).toEqual(expected.map((one) => JSON.stringify(one)));
  expect(JSON.parse(db.prepare("SELECT value FROM meta").pluck().get())).toEqual({
    profile: { name: "Zoë" },
    placements: ["p", "q"].map((id) => ({ id, tags: [], simulated: false })),
    ...{ lists: [], forms: [], requirements: [], credits: [] },
  });
});
