import { gunzipSync } from "node:zlib";
import { expect, test } from "vitest";
import { gzipBody } from "./gzipBody.web.js";

test("what a browser sends is gzip that the server's zlib reads back whole", () => {
  const text = JSON.stringify({ narrative: "Zoë's first cannula 👍 ".repeat(500) });

  expect(gunzipSync(gzipBody(text)).toString()).toBe(text);
  expect(gzipBody(text).byteLength).toBeLessThan(text.length / 10);
});
