import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { onTestFinished } from "vitest";
import { environmentFor, removeData } from "./server.js";

// The package check points this at the installed command.
const CLI = process.env.TEST_COMMAND ?? fileURLToPath(new URL("../src/cli/index.js", import.meta.url));

/** The settings of an empty installation, which is removed when the test ends. */
export async function anInstallation(environment) {
  const settings = await environmentFor({ environment });
  onTestFinished(() => removeData(settings.DATA_DIR));
  return settings;
}

function launch(environment, words) {
  const env = { PATH: process.env.PATH, ...environment };
  const child = spawn(process.execPath, [CLI, ...words], { cwd: environment.DATA_DIR, env });
  const printed = { stdout: "", stderr: "" };
  for (const name of Object.keys(printed)) child[name].on("data", (text) => (printed[name] += text));
  return { child, printed, ended: once(child, "close").then(([status]) => ({ status, ...printed })) };
}

/**
 * Runs a command to its end, in the installation's folder and with no other settings.
 * @returns {Promise<{ status: number, stdout: string, stderr: string }>}
 */
export const runCommand = (environment, ...words) => launch(environment, words).ended;

/**
 * Starts `serve` or `demo`, until the test ends or `stop` is called. `stop` gives what `runCommand` does.
 * @returns {Promise<{ url: string, stop: () => Promise<object> }>}
 */
export async function startCommand(environment, ...words) {
  const { child, printed, ended } = launch(environment, words);
  const stop = () => child.kill("SIGTERM") && ended;
  onTestFinished(stop);
  const hasEnded = await Promise.race([once(child.stdout, "data").then(() => false), ended]);
  if (hasEnded) throw new Error(`The server did not start: ${printed.stderr}`);
  return { url: /http:\/\/[\d.:]+/.exec(printed.stdout)[0], stop };
}
