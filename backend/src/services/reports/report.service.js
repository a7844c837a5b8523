import { setImmediate as letOthersRun } from "node:timers/promises";
import { idsOfPlacement, nameKey, REPORTS } from "@practicum-logbook/domain";
import { listPeople } from "../../db/program/people.queries.js";
import { findProgram, listPlacementsOf } from "../../db/program/program.queries.js";
import { findLabels, listSkills } from "../../db/program/curriculum.queries.js";
import { csvOf } from "./csv/page.js";
import { writePages } from "./csv/pages.js";
import { ROWS_OF } from "./rows.js";
import { openCounters } from "./standings.js";

const byId = (things) => new Map(things.map((thing) => [thing.id, thing]));

async function* sourcesOf(db, program, labels, { cohortId, studentId, placementId, siteName, ...limits }) {
  const count = openCounters(db, program.id);
  for (const student of await listPeople(db, program.id, { role: "student", cohortId, id: studentId })) {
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
    yield { db, program, labels, count, student, placements: byId(placements), selection };
  }
}

async function* pagesOf(name, sources) {
  for await (const source of sources) {
    const { student, placements } = source;
    for await (const rows of ROWS_OF[name](source)) {
      if (rows.length > 0) yield { student, placements, rows };
      // SQLite answers without leaving the event loop, so other requests would wait for the whole report.
      await letOthersRun();
    }
  }
}

/**
 * Writes a report as CSV, a piece at a time, so that its size doesn't show in the server's memory.
 * @param {import("../../context.js").Context} context
 * @param {import("../auth/session.service.js").User} user
 * @param {keyof REPORTS} name
 * @param {{ columns?: string[] } & Record<string, string>} query the report's filters; all columns unless some are chosen
 * @returns {AsyncIterable<string | Uint8Array>}
 */
export async function* writeReport(
  { db },
  user,
  name,
  { columns = Object.keys(REPORTS[name].columns), ...filters },
) {
  // Without the byte-order mark, Excel garbles accents.
  yield `\uFEFF${csvOf([columns.map((column) => REPORTS[name].columns[column])])}`;
  const program = await findProgram(db, user.programId);
  const labels = await findLabels(db, program.id);
  const skills = byId(await listSkills(db, program.id));
  const layout = { name, columns, timeZone: program.timeZone, labels, skills };
  yield* writePages(layout, pagesOf(name, sourcesOf(db, program, labels, filters)));
}
