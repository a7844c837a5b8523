import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

// These scripts run before anything is installed, so they import only Node's own modules.

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));

/**
 * Says what is happening, on stderr, which leaves stdout to `npm pack --json` and the like.
 * @param {string} text
 */
export function announce(text) {
  console.error(`\n▸ ${text}`);
}

/**
 * Runs a fixed command line to its end, and ends this process if it fails.
 * @param {string} commandLine run by the shell, which finds `npm` on Windows too
 * @param {import("node:child_process").SpawnSyncOptions} [options] `env` adds to this process's own
 */
export function run(commandLine, { env, ...options } = {}) {
  const { status, error } = spawnSync(commandLine, {
    cwd: ROOT,
    shell: true,
    stdio: ["inherit", process.stderr, process.stderr],
    env: { ...process.env, ...env },
    ...options,
  });
  if (status === 0) return;
  console.error(`\n"${commandLine}" failed. ${error?.message ?? "Its own message is above."}`);
  process.exit(status ?? 1);
}
