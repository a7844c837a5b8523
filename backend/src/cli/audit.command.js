import { countOf } from "@practicum-logbook/domain";
import { listProgramIds } from "../db/installation.queries.js";
import { checkAuditTrail } from "../services/audit/audit.service.js";
import { withExistingLogbook } from "./installation.js";

async function* reportsOf(context) {
  for (const programId of await listProgramIds(context.db)) {
    let after;
    do {
      const report = await checkAuditTrail(context, { programId }, { after });
      yield report;
      after = report.next;
    } while (after);
  }
}

/** Checks every student's hash chain, names each broken one, and fails if there is any. */
export async function checkAudit() {
  const total = { students: 0, events: 0, broken: 0 };
  await withExistingLogbook(async (context) => {
    for await (const { students, events, broken } of reportsOf(context)) {
      for (const { studentName, seq, problem } of broken)
        console.log(`${studentName}: ${problem} at event ${seq}`);
      total.students += students;
      total.events += events;
      total.broken += broken.length;
    }
  });
  const checked = `${countOf(total.events, "event")} of ${countOf(total.students, "student")}`;
  console.log(`Checked ${checked}: ${countOf(total.broken, "broken trail")}.`);
  if (total.broken > 0) process.exitCode = 1;
}
