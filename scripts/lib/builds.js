import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join, relative } from "node:path";
import { announce, ROOT, run } from "./commands.js";

const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

const BUILDS = [
  {
    name: "the phone app's web preview (about a minute)",
    folder: "mobile",
    commandLine: "npx --no -- expo export --platform web",
    env: EXPO_ENV,
  },
  { name: "the staff site", folder: "web", commandLine: "npx --no -- vite build" },
];

const NOT_SOURCE = /^(node_modules|dist|testing|android|ios|\..*)$|\.test\.jsx?$/;

function* sourceFiles(folder) {
  for (const item of readdirSync(folder, { withFileTypes: true })) {
    if (NOT_SOURCE.test(item.name)) continue;
    if (item.isDirectory()) yield* sourceFiles(join(folder, item.name));
    else yield join(folder, item.name);
  }
}

/**
 * A hash that changes when anything that goes into a workspace's build does.
 * @param {string} root
 * @param {string} folder
 * @returns {string}
 */
export function sourceHash(root, folder) {
  const files = [folder, "domain"].flatMap((name) => [...sourceFiles(join(root, name))]).sort();
  const hash = createHash("sha256");
  for (const file of [...files, join(root, "package-lock.json")]) {
    hash.update(relative(root, file)).update(readFileSync(file));
  }
  return hash.digest("hex");
}

/** Builds the web preview and the staff site, each only if it is missing or older than its sources. */
export function ensureBuilt() {
  for (const { name, folder, commandLine, env } of BUILDS) {
    const marker = join(ROOT, folder, "dist", ".source-hash");
    const hash = sourceHash(ROOT, folder);
    if (existsSync(marker) && readFileSync(marker, "utf8") === hash) continue;
    announce(`Building ${name}.`);
    run(commandLine, { cwd: join(ROOT, folder), env });
    writeFileSync(marker, hash);
  }
}
