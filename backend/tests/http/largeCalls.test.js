import { once } from "node:events";
import http from "node:http";
import { gzipSync } from "node:zlib";
import { LIMITS, MB } from "@practicum-logbook/domain";
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { aClass } from "../../testing/fixture.js";
import { removeData, spawnTestServer } from "../../testing/server.js";
import { aPhoto, changeOf, entryOf, formOf, outcomes, push, submitEntries } from "../../testing/work.js";

// The server's heap is capped, so a call that is too costly kills it. The tests' timeout caps the time.
const HEAP_MB = 160;
const JSON_TYPE = { "Content-Type": "application/json" };

let server;
beforeAll(async () => {
  server = await spawnTestServer({ execArgv: [`--max-old-space-size=${HEAP_MB}`] });
});
afterAll(async () => {
  await server.kill();
  await removeData(server.dataDir);
});

const nested = (depth) => "[".repeat(depth) + "]".repeat(depth);
const listOf = (count, value) => `[${`${value},`.repeat(count - 1)}${value}]`;
const pushOf = (item) => `{"items":[${item}]}`;

describe.each([
  ["plain", (text) => [text, JSON_TYPE]],
  ["gzipped", (text) => [gzipSync(text), { ...JSON_TYPE, "Content-Encoding": "gzip" }]],
])("a %s push", (_, encode) => {
  test.each([
    ["of nested lists", () => nested(5_000_000), /16 levels/],
    ["of millions of empty lists", () => listOf(3_000_000, "[]"), /200,000 values/],
    ["of millions of empty objects", () => listOf(3_000_000, "{}"), /200,000 values/],
    ["of millions of numbers", () => listOf(2_500_000, "0.1"), /200,000 values/],
    ["that hides its nesting behind a backslash", () => `["\\\\",${nested(4_000_000)}]`, /16 levels/],
    ["of more than 10 MB", () => `"${"a".repeat(LIMITS.pushBytes)}"`, /limit of 10240 KB/],
  ])("%s is refused", async (_, item, message) => {
    const { student } = await aClass(server, 1);

    const { status, error } = await student.call("POST /sync/push", ...encode(pushOf(item())));

    expect({ status, ...error }).toEqual({
      status: 413,
      code: "too_large",
      message: expect.stringMatching(message),
    });
  });

  test("of the most items, with brackets and quotes for text, is taken", async () => {
    const { student } = await aClass(server, 1);
    const narrative = '[{,"\\'.repeat(LIMITS.narrativeLength / 5);
    const items = Array.from({ length: LIMITS.pushItems }, () => changeOf(entryOf(student, { narrative })));

    const { data } = await student.call("POST /sync/push", ...encode(JSON.stringify({ items })));

    expect(outcomes(data.results)).toEqual(Array(LIMITS.pushItems).fill("accepted"));
  });
});

test("nesting is taken up to its limit and no further, in a small body too", async () => {
  const { student } = await aClass(server, 1);
  const send = (depth) =>
    student.call("POST /files/missing", `{"ids":[],"x":${nested(depth - 1)}}`, JSON_TYPE);

  expect((await send(LIMITS.jsonDepth)).status).toBe(200);
  expect((await send(LIMITS.jsonDepth + 1)).status).toBe(413);
});

test("another encoding can't hide nesting from the count", async () => {
  const { student } = await aClass(server, 1);
  // In UTF-16, one byte of this letter is that of a quote.
  const body = Buffer.from(pushOf(`["Ģ",${nested(2_000_000)}]`), "utf16le");

  const reply = await student.call("POST /sync/push", body, {
    "Content-Type": "application/json; charset=utf-16le",
  });

  expect(reply).toMatchObject({ status: 400, error: { message: "Send JSON as UTF-8." } });
});

test("an item with as many wrong values as a body may hold fails alone", async () => {
  const { student } = await aClass(server, 1);
  const photoIds = Array(LIMITS.jsonValues - 100).fill(0);

  const results = await push(student, changeOf(entryOf(student, { photoIds })), changeOf(entryOf(student)));

  expect(outcomes(results)).toEqual(["invalid", "accepted"]);
});

describe("one account's calls in flight", () => {
  // Sends the headers of a push and none of its body.
  function stalledPush({ sessionToken }, headers) {
    const request = http.request(`${server.url}/sync/push`, {
      method: "POST",
      headers: { ...JSON_TYPE, Authorization: `Bearer ${sessionToken}`, Expect: "100-continue", ...headers },
    });
    const hangUp = () => {
      request.once("error", (error) => expect(error.code).toBe("ECONNRESET")).destroy();
    };
    onTestFinished(hangUp);
    return { hangUp, answered: once(request, "response") };
  }

  test.each([
    ["declare their size", { "Content-Length": LIMITS.pushBytes }],
    ["come in chunks", { "Transfer-Encoding": "chunked" }],
    ["may inflate", { "Content-Length": 100, "Content-Encoding": "gzip" }],
  ])("are limited when they %s, until they end, and hold back no classmate", async (_, headers) => {
    const { student, classmate } = await aClass(server);
    const photo = aPhoto(LIMITS.photoBytes);
    const oneTooMany = Math.floor(LIMITS.bytesInFlight / LIMITS.pushBytes) + 1;
    const pushes = Array.from({ length: oneTooMany }, () => stalledPush(student, headers));
    // The others hold their room once one is turned away.
    const [turnedAway] = await Promise.any(pushes.map(({ answered }) => answered));
    expect(turnedAway.resume().statusCode).toBe(429);
    const upload = () => student.call("POST /files", formOf(photo));

    const refused = await upload();

    expect(refused.status).toBe(429);
    expect(refused.error.code).toBe("too_many_requests");
    expect(refused.headers.get("Retry-After")).toBe("1");
    expect((await classmate.call("POST /files", formOf(photo))).status).toBe(200);
    await submitEntries(student, 1);
    for (const { hangUp } of pushes) hangUp();
    await vi.waitUntil(async () => (await upload()).status === 200, 20_000);
  });

  test("of twenty 24 MB uploads at once, some are stored and the rest are told to wait", async () => {
    const { student } = await aClass(server, 1);
    const form = formOf(...Array.from({ length: 6 }, () => aPhoto(4 * MB)));

    const replies = await Promise.all(Array.from({ length: 20 }, () => student.call("POST /files", form)));

    expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200, 429]));
    expect((await student.call("POST /files", form)).status).toBe(200);
  });
});
