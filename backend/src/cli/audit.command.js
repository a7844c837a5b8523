import { once } from "node:events";
import { availableParallelism } from "node:os";
import { Worker } from "node:worker_threads";
import { countOf } from "@practicum-logbook/domain";
import { listStudentsById } from "../db/auth/accounts.queries.js";
import { listProgramIds } from "../db/installation.queries.js";
import { checkStudents } from "../services/audit/audit.service.js";
import { withExistingLogbook } from "./installation.js";
import { keepHeapSmall } from "./lifecycle.js";

// Checking keeps a processor busy. More threads than these would cost more memory than they are worth.
const THREADS = Math.min(3, availableParallelism());
const resourceLimits = { maxYoungGenerationSizeMb: 12 };

async function checkInThread(students) {
  const [report] = await once(
    new Worker(new URL("audit.worker.js", import.meta.url), { workerData: students, resourceLimits }),
    "message",
  );
  return report;
}

async function checkEveryone(context) {
  const students = [];
  for (const programId of await listProgramIds(context.db)) {
    students.push(...(await listStudentsById(context.db, programId, { limit: Number.MAX_SAFE_INTEGER })));
  }
  const [ours, ...theirs] = Array.from({ length: THREADS }, (_, thread) =>
    students.filter((_student, at) => at % THREADS === thread),
  );
  return Promise.all([
    checkStudents(context, ours),
    ...theirs.filter(({ length }) => length > 0).map(checkInThread),
  ]);
}

/** Checks every student's hash chain, names each broken one, and fails if there is any. */
export function checkAudit() {
  keepHeapSmall();
  return withExistingLogbook(async (context) => {
    const reports = await checkEveryone(context);
    const broken = reports.flatMap((report) => report.broken);
    const total = (name) => reports.reduce((sum, report) => sum + report[name], 0);
    for (const { studentName, seq, problem } of broken)
      console.log(`${studentName}: ${problem} at event ${seq}`);
    const checked = `${countOf(total("events"), "event")} of ${countOf(total("students"), "student")}`;
    console.log(`Checked ${checked}: ${countOf(broken.length, "broken trail")}.`);
    if (broken.length > 0) process.exitCode = 1;
  });
}
