import { gzipSync } from "node:zlib";
import { LIMITS, packItems, receiptText } from "@practicum-logbook/domain";
import { expect, test } from "vitest";
import { sha256Hex } from "../../src/utils/crypto.js";
import { call } from "../../testing/client.js";
import { aClass, useServer } from "../../testing/fixture.js";
import { changeOf, entryOf, pull } from "../../testing/work.js";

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

const changesOf = (student, length) => Array.from({ length }, () => changeOf(entryOf(student)));

test("a packed push takes 1,000 items, of which a bad one fails alone, and is answered with a receipt", async () => {
  const { student } = await aClass(server);
  const items = changesOf(student, LIMITS.packedItems);
  items[1].record.type = "unheard of";

  const { results, receipt } = await student.ask("POST /sync/push", { packed: packItems(items) });

  expect(receipt).toBe(sha256Hex(receiptText(items)));
  expect(results.slice(0, 3).map(({ result }) => result)).toEqual(["accepted", "refused", "accepted"]);
  expect((await pull(student)).entries).toHaveLength(LIMITS.packedItems - 1);
});

test("a packed push that is too long or malformed changes nothing", async () => {
  const { student } = await aClass(server);
  const statusOf = async (packed) => (await student.call("POST /sync/push", { packed })).status;
  const { changes, records } = packItems(changesOf(student, 2));

  expect(await statusOf(packItems(changesOf(student, LIMITS.packedItems + 1)))).toBe(413);
  for (const spoilt of [{ columns: {} }, { columns: null }, { layouts: ["id"] }, { rows: ["length", 0] }])
    expect(await statusOf({ changes, records: { ...records, ...spoilt } })).toBe(400);
  expect(await statusOf("text")).toBe(400);
  expect((await pull(student)).entries).toEqual([]);
});
