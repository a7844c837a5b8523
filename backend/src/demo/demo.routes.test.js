import { expect, test } from "vitest";
import { aClass, useServer } from "../../testing/fixture.js";
import { call, createProgram } from "../../testing/server.js";
import { changeOf, entryOf, pull } from "../../testing/work.js";

const server = useServer();

const fail = (path, fault, times) => call(server, "POST /demo/faults", { body: { path, fault, times } });
const statusOf = async (route) => (await call(server, route)).status;

test("a test's program has the skill list, two preceptors with PINs, and a current placement", async () => {
  const { student, preceptor, otherPreceptor } = await aClass(server);

  expect(student.skills).toHaveLength(36);
  expect(student.preceptors).toMatchObject([{ hasPin: true }, { hasPin: true }]);
  const [{ startDate, endDate, preceptorIds }] = student.placements;
  expect(preceptorIds.toSorted()).toEqual([preceptor.id, otherPreceptor.id].sort());
  expect((Date.parse(endDate) - Date.parse(startDate)) / 86_400_000).toBe(800);
});

test("a program takes up to 1,000 students", async () => {
  expect((await createProgram(server, 1000)).students).toHaveLength(1000);
  expect((await call(server, "POST /demo/programs", { body: { students: 1001 } })).status).toBe(400);
});

test("a code is in the inbox, newest first, as soon as asking for it has answered", async () => {
  const [{ email }] = (await createProgram(server)).students;
  for (const count of [1, 2]) {
    await call(server, "POST /auth/code", { body: { email } });
    expect((await call(server, `GET /demo/mail?to=${email.toUpperCase()}`)).data.mails).toHaveLength(count);
  }

  const [{ code }] = (await call(server, `GET /demo/mail?to=${email}`)).data.mails;
  expect((await call(server, "POST /auth/verify", { body: { email, code, deviceId: "phone" } })).status).toBe(
    200,
  );
});

test.each([404, "401", "500", "503"])(
  "the fault %s fails as many calls as asked, and no others",
  async (fault) => {
    await fail("/health", fault, 2);

    expect(await statusOf("GET /healthy")).toBe(404);
    expect(await call(server, "GET /health")).toMatchObject({
      status: Number(fault),
      error: { code: expect.any(String) },
    });
    expect([await statusOf("GET /health"), await statusOf("GET /health")]).toEqual([Number(fault), 200]);
  },
);

test("a fault on every path can still be cleared", async () => {
  await fail("/", "503", 100);
  expect(await statusOf("GET /health")).toBe(503);

  await fail("/", undefined, 0);
  expect(await statusOf("GET /health")).toBe(200);
});

test("a lost reply does the work, then drops the connection", async () => {
  const { student } = await aClass(server);
  await fail("/sync", "lost_reply", 1);

  await expect(student.call("POST /sync/push", { items: [changeOf(entryOf(student))] })).rejects.toThrow();

  expect((await pull(student)).entries).toHaveLength(1);
});

test("a timeout never answers", async () => {
  await fail("/health", "timeout", 1);

  await expect(fetch(`${server.url}/health`, { signal: AbortSignal.timeout(500) })).rejects.toThrow(
    /timeout/,
  );
});

test("an unknown fault is refused", async () => {
  expect((await fail("/health", "gremlins", 1)).status).toBe(400);
  expect((await fail("/health", undefined, 1)).status).toBe(400);
});
