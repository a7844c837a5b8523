import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { countOf } from "@practicum-logbook/domain";
import { listStudentsById } from "../db/auth/accounts.queries.js";
import { listProgramIds } from "../db/installation.queries.js";
import { checkStudents } from "../services/audit/audit.service.js";
import { withExistingLogbook } from "./installation.js";

async function checkInThread(students) {
  const [report] = await once(
    new Worker(new URL("audit.worker.js", import.meta.url), { workerData: students }),
    "message",
  );
  return report;
}

// Hashing keeps a processor busy, so a second thread halves the time. More would cost more memory than it is worth.
async function checkEveryone(context) {
  const students = [];
  for (const programId of await listProgramIds(context.db)) {
    students.push(...(await listStudentsById(context.db, programId, { limit: Number.MAX_SAFE_INTEGER })));
  }
  const [ours, theirs] = [0, 1].map((half) => students.filter((_, at) => at % 2 === half));
  return Promise.all([checkStudents(context, ours), checkInThread(theirs)]);
}

/** Checks every student's hash chain, names each broken one, and fails if there is any. */
export function checkAudit() {
  return withExistingLogbook(async (context) => {
    const [one, other] = await checkEveryone(context);
    const broken = [...one.broken, ...other.broken];
    for (const { studentName, seq, problem } of broken)
      console.log(`${studentName}: ${problem} at event ${seq}`);
    const checked = `${countOf(one.events + other.events, "event")} of ${countOf(one.students + other.students, "student")}`;
    console.log(`Checked ${checked}: ${countOf(broken.length, "broken trail")}.`);
    if (broken.length > 0) process.exitCode = 1;
  });
}
