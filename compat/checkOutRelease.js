import { execFileSync } from "node:child_process";
import { mkdirSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** The commit that was released as 1.0.0. */
const RELEASE = "8d955fa";
const ROOT = join(import.meta.dirname, "..");
const PATHS = ["package.json", "domain", "backend", "mobile/package.json", "mobile/src", "mobile/testing"];

/**
 * Takes the release out of git into a temporary folder. It has its own `domain/`, and today's libraries.
 * @param {import("vitest/node").TestProject} project
 * @returns {() => void} removes it
 */
export default function checkOutRelease(project) {
  const folder = mkdtempSync(join(tmpdir(), "logbook-release-"));
  const release = join(folder, "release");
  const scope = join(release, "node_modules", "@practicum-logbook");
  const archive = join(folder, "release.tar");
  mkdirSync(scope, { recursive: true });
  execFileSync("git", ["archive", "--output", archive, RELEASE, ...PATHS], { cwd: ROOT });
  execFileSync("tar", ["-xf", archive, "-C", release]);
  symlinkSync(join(release, "domain"), join(scope, "domain"));
  symlinkSync(join(ROOT, "node_modules"), join(folder, "node_modules"));
  project.provide("release", release);
  return () => rmSync(folder, { recursive: true });
}
