import { foldText } from "@practicum-logbook/domain";
import Database from "better-sqlite3";
import { expect, test } from "vitest";
import logbook from "./001-logbook.js";
import plainMarks from "./002-plain-marks.js";

test("text that an earlier release folded ends up as it would be folded today", () => {
  const text = "didn’t ‘a’ ‚b ʼc 5′ “d” „e 6″ f‐g‑h‒i–j—k −1… 👍";
  const db = new Database(":memory:").exec(logbook);
  db.prepare("INSERT INTO skills VALUES ('s', 0, '', '', '', 1, 1, 0, ?)").run(text);
  db.prepare(
    `INSERT INTO entries (id, status, revision, updatedAt, sortKey, type, photoIds, signOffs, history,
       foldedNarrative, narrative) VALUES ('e', 'draft', 0, '', '', 'journal', '[]', '[]', '[]', ?, ?)`,
  ).run(text, text);

  db.exec(plainMarks);

  expect(db.prepare("SELECT searchText, foldedNarrative, narrative FROM skills, entries").get()).toEqual({
    searchText: foldText(text),
    foldedNarrative: foldText(text),
    narrative: text,
  });
});
