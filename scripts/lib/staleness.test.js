import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { afterEach, beforeEach, expect, test } from "vitest";
import { sourceHash } from "./builds.js";
import { isInstalled } from "./install.js";

let root;

function write(file, contents) {
  fs.mkdirSync(path.dirname(path.join(root, file)), { recursive: true });
  fs.writeFileSync(path.join(root, file), JSON.stringify(contents));
}

beforeEach(() => {
  root = fs.mkdtempSync(path.join(os.tmpdir(), "logbook-test-"));
});
afterEach(() => fs.rmSync(root, { recursive: true }));

test.each([
  ["web/src/main.jsx", true],
  ["web/src/new.jsx", true],
  ["domain/src/rule.js", true],
  ["package-lock.json", true],
  ["web/src/main.test.js", false],
  ["web/dist/index.html", false],
  ["mobile/index.js", false],
])("a change to %s makes the site's build stale: %s", (file, isStale) => {
  for (const source of ["web/src/main.jsx", "domain/src/rule.js", "package-lock.json"]) write(source, "old");
  const before = sourceHash(root, "web");

  write(file, "new");

  expect(sourceHash(root, "web") !== before).toBe(isStale);
});

test("an install is needed until every locked package is there, optional ones aside", () => {
  const express = (version) => ({ "node_modules/express": { version } });
  write("package-lock.json", {
    packages: { "": {}, ...express("5.3.0"), "node_modules/fsevents": { version: "2.0.0", optional: true } },
  });
  expect(isInstalled(root)).toBe(false);

  write("node_modules/.package-lock.json", { packages: express("5.2.0") });
  expect(isInstalled(root)).toBe(false);

  write("node_modules/.package-lock.json", { packages: express("5.3.0") });
  expect(isInstalled(root)).toBe(true);
});
