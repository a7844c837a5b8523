import { gzipSync } from "node:zlib";
import { LIMITS } from "@practicum-logbook/domain";
import { expect, test } from "vitest";
import { call } from "../testing/client.js";
import { aClass, useServer } from "../testing/fixture.js";
import { changeOf, entryOf, pull } from "../testing/work.js";

const server = useServer();

function pushGzipped(student, padding, spoil = (bytes) => bytes) {
  const text = JSON.stringify({ items: [changeOf(entryOf(student))] }) + " ".repeat(padding);
  const headers = { "Content-Type": "application/json", "Content-Encoding": "gzip" };
  return call(server, "POST /sync/push", {
    body: spoil(gzipSync(text)),
    token: student.sessionToken,
    headers,
  });
}

test("a gzipped push is taken, and one that swells past the limit or is cut short changes nothing", async () => {
  const { student } = await aClass(server);
  const { head } = await pull(student);

  expect(await pushGzipped(student, LIMITS.pushBytes)).toMatchObject({
    status: 413,
    error: { code: "too_large" },
  });
  expect(await pushGzipped(student, 0, (bytes) => bytes.subarray(0, -4))).toMatchObject({ status: 400 });
  expect(await pull(student)).toMatchObject({ head, entries: [] });

  expect((await pushGzipped(student, 0)).data.results).toMatchObject([{ result: "accepted" }]);
});
