import { setImmediate as letOthersRun } from "node:timers/promises";
import { idsOfPlacement, nameKey, REPORTS } from "@practicum-logbook/domain";
import Papa from "papaparse";
import { listPeople } from "../../db/program/people.queries.js";
import { findProgram, listPlacementsOf } from "../../db/program/program.queries.js";
import { findLabels, listSkills } from "../../db/program/curriculum.queries.js";
import { wallClockIn } from "../../utils/time.js";
import { CELLS_OF, ROWS_OF } from "./rows.js";
import { openCounters } from "./standings.js";

// Text is always quoted, so that no spreadsheet splits it at a semicolon, tab or line break,
// and is marked as text wherever it would be run as a formula.
const CSV = { quotes: (cell) => typeof cell === "string", escapeFormulae: /^[=+\-@\t\r＝＋－＠]/ };
const csvOf = (rows) => `${Papa.unparse(rows, CSV)}\r\n`;

const byId = (things) => new Map(things.map((thing) => [thing.id, thing]));

async function* sourcesOf(db, programId, { cohortId, studentId, placementId, siteName, ...limits }) {
  const program = await findProgram(db, programId);
  const labels = await findLabels(db, programId);
  const skills = byId(await listSkills(db, programId));
  const count = openCounters(db, programId);
  const wallClock = wallClockIn(program.timeZone);
  for (const student of await listPeople(db, programId, { role: "student", cohortId, id: studentId })) {
    const placements = await listPlacementsOf(db, [student.id]);
    const selection = { ...limits, studentId: student.id };
    if (placementId || siteName) {
      selection.placementIds = placements
        .filter(
          (placement) =>
            (!placementId || idsOfPlacement(placements, placementId).includes(placement.id)) &&
            nameKey(placement.siteName) === nameKey(siteName ?? placement.siteName),
        )
        .map(({ id }) => id);
      if (selection.placementIds.length === 0) continue;
    }
    yield { db, program, labels, count, wallClock, skills, student, placements: byId(placements), selection };
  }
}

/**
 * Writes a report as CSV, a piece at a time, so that its size doesn't show in the server's memory.
 * @param {import("../../context.js").Context} context
 * @param {import("../auth/session.service.js").User} user
 * @param {keyof REPORTS} name
 * @param {{ columns?: string[] } & Record<string, string>} query the report's filters; all columns unless some are chosen
 * @returns {AsyncIterable<string>}
 */
export async function* writeReport(
  { db },
  user,
  name,
  { columns = Object.keys(REPORTS[name].columns), ...filters },
) {
  // Without the byte-order mark, Excel garbles accents.
  yield `\uFEFF${csvOf([columns.map((column) => REPORTS[name].columns[column])])}`;
  const cells = columns.map((column) => CELLS_OF[name]?.[column] ?? ((row) => row[column]));
  for await (const source of sourcesOf(db, user.programId, filters)) {
    const { name: student, email, cohortName: cohort } = source.student;
    const whose = { student, email, cohort };
    const shared = columns.map((column) => whose[column]);
    for await (const rows of ROWS_OF[name](source)) {
      if (rows.length > 0)
        yield csvOf(rows.map((row) => cells.map((cellOf, at) => shared[at] ?? cellOf(row))));
      // SQLite answers without leaving the event loop, so other requests would wait for the whole report.
      await letOthersRun();
    }
  }
}
