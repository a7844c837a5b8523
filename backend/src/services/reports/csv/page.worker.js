import { parentPort, workerData } from "node:worker_threads";
import { pageWriter } from "./page.js";

const write = pageWriter(workerData);

parentPort.on("message", (page) => parentPort.postMessage(write(page)));
parentPort.postMessage("ready");
