import fs from "node:fs";
import path from "node:path";
import { afterAll, expect, test } from "vitest";
import { useServer } from "../../testing/fixture.js";
import { call, newDataDir } from "../../testing/server.js";

// Under a dot folder, as a package is when npx installs it.
const folder = newDataDir();
const build = path.join(folder, ".npm/dist");
fs.mkdirSync(path.join(build, "assets"), { recursive: true });
fs.writeFileSync(path.join(build, "index.html"), "<p>The page</p>");
fs.writeFileSync(path.join(build, "assets/main-1a2b.js"), "// The code");
afterAll(() => fs.rmSync(folder, { recursive: true }));

const server = useServer({ environment: { APP_DIR: build, SITE_DIR: build } });

test.each(["/app/", "/app/student/entry/abc", "/site/review"])(
  "%s gets the page, never from a cache",
  async (link) => {
    const { bytes, headers } = await call(server, `GET ${link}`);

    expect(bytes.toString()).toBe("<p>The page</p>");
    expect(headers.get("Cache-Control")).toBe("no-cache");
  },
);

test("a file with a hash in its name is kept, and a missing one is a 404", async () => {
  const { headers } = await call(server, "GET /site/assets/main-1a2b.js");

  expect(headers.get("Cache-Control")).toContain("immutable");
  expect(await call(server, "GET /site/assets/gone.js")).toMatchObject({
    status: 404,
    error: { code: "not_found" },
  });
});

test("only the preview may run WebAssembly, and only our own pages may frame either", async () => {
  const policyOf = async (link) => (await call(server, `GET ${link}`)).headers.get("Content-Security-Policy");

  expect(await policyOf("/app/")).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(await policyOf("/site/")).toContain("script-src 'self';");
  for (const link of ["/app/", "/site/"]) expect(await policyOf(link)).toContain("frame-ancestors 'self'");
});
