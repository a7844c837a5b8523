import { parentPort, workerData } from "node:worker_threads";
import { checkStudents } from "../services/audit/audit.service.js";
import { withExistingLogbook } from "./installation.js";

await withExistingLogbook(async (context) =>
  parentPort.postMessage(await checkStudents(context, workerData)),
);
