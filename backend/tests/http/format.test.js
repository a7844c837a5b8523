import { RECORD_FORMAT } from "@practicum-logbook/domain";
import { expect, test } from "vitest";
import { call } from "../../testing/client.js";
import { aClass, useServer } from "../../testing/fixture.js";
import {
  changeOf,
  copyOf,
  deletionOf,
  entryOf,
  outcomes,
  push,
  shiftOf,
  signed,
  store,
  withdrawalOf,
} from "../../testing/work.js";

const server = useServer();
const inFormat = (format) => ({ "Logbook-Format": String(format) });
const pushIn = async (format, student, ...items) =>
  (await student.call("POST /sync/push", { items }, inFormat(format))).data.results;

test.each(["GET /health", "GET /sync/pull", "GET /nowhere"])(
  "the reply to %s names the format",
  async (route) => {
    expect((await call(server, route)).headers.get("Logbook-Format")).toBe(String(RECORD_FORMAT));
  },
);

test.each(["", "0", "-1", "2.0", "two", "1, 2", "1e3", "9".repeat(30)])(
  "the format %j is refused",
  async (format) => {
    const { status, error } = await call(server, "GET /health", { headers: inFormat(format) });
    expect([status, error.code]).toEqual([400, "invalid"]);
    expect(error.message).toContain("Logbook-Format");
  },
);

test("a pull stops at the page that holds a record newer than the caller, and a newer caller is served", async () => {
  const { student } = await aClass(server);
  await store(student, entryOf(student), shiftOf(student, 9, 1, { breakMinutes: 30 }));

  const { data } = await student.call("GET /sync/pull?limit=1", undefined, inFormat(1));
  const next = `GET /sync/pull?since=${data.cursor}`;
  const { status, error } = await student.call(next, undefined, inFormat(1));
  expect([status, error.code]).toEqual([426, "app_too_old"]);
  expect((await student.call(next, undefined, inFormat(RECORD_FORMAT + 1))).data.shifts).toHaveLength(1);
});

test("every kind of item about a newer record is refused without that record", async () => {
  const { student, classmate, preceptor } = await aClass(server);
  const [entry] = await store(student, entryOf(student, { attempts: 2 }));
  const edit = changeOf({ ...entry, attempts: undefined, status: "draft" }, 1);

  for (const item of [
    edit,
    deletionOf(entry, 1),
    withdrawalOf(entry, 1),
    await signed(student, preceptor, entry),
  ]) {
    expect(await pushIn(1, student, item)).toEqual([
      { id: item.id, result: "refused", error: { code: "app_too_old", message: expect.any(String) } },
    ]);
  }
  const { data } = await student.call(`DELETE /entries/${entry.id}`, undefined, inFormat(1));
  expect(data.error.code).toBe("app_too_old");
  expect(outcomes(await pushIn(1, classmate, edit))).toEqual(["not_found"]);
  expect(await copyOf(student, entry)).toMatchObject({ attempts: 2, revision: 1 });
});

test("a sign-off that was taken is answered as taken, without a record that has since become newer", async () => {
  const { student, preceptor } = await aClass(server);
  const [entry] = await store(student, entryOf(student));
  const rejection = await signed(student, preceptor, entry, { decision: "reject", comment: "Again." });
  await push(student, rejection, changeOf({ ...entry, attempts: 2 }));

  expect(await pushIn(1, student, rejection)).toEqual([
    { id: rejection.id, result: "accepted", revision: 2, updatedAt: expect.any(String) },
  ]);
});

test("an item that is newer than its caller says is invalid, and unset fields are not newer", async () => {
  const { student, preceptor } = await aClass(server);
  const [entry] = await store(student, entryOf(student));
  const results = await pushIn(
    1,
    student,
    changeOf(entryOf(student, { simulated: true })),
    changeOf(entryOf(student, { type: "evaluation", status: "draft" })),
    await signed(student, preceptor, entry, { answers: { overall: 3 } }),
    changeOf(entryOf(student, { simulated: false, tags: [], attempts: null })),
  );
  expect(outcomes(results)).toEqual(["invalid", "invalid", "invalid", "accepted"]);
});

test("a signer's answers leave a record readable by an older app", async () => {
  const { student, preceptor } = await aClass(server);
  const [entry] = await store(student, entryOf(student));
  await push(student, await signed(student, preceptor, entry, { answers: { overall: 3 } }));

  const { data } = await student.call("GET /sync/pull", undefined, inFormat(1));
  expect(data.entries).toMatchObject([{ status: "verified" }]);
});
