import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { expect, test } from "vitest";

const KEYS = 30_000;

// A deadlock stops timers too, so the keys are made in a process that this one can end.
test("making keys never hangs, however often garbage is collected", async () => {
  const script = `
    import { newKeyPair, publicHexOf } from ${JSON.stringify(new URL("crypto.js", import.meta.url))};
    console.log(new Set(Array.from({ length: ${KEYS} }, () => publicHexOf(newKeyPair("x25519")))).size + "");
  `;
  const flags = ["--max-semi-space-size=1", "--input-type=module", "--eval", script];

  const { stdout } = await promisify(execFile)(process.execPath, flags, { timeout: 50_000 });

  expect(Number(stdout)).toBe(KEYS);
});
