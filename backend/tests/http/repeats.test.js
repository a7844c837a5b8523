import { DAY } from "@practicum-logbook/domain";
import { expect, test } from "vitest";
import { ask } from "../../testing/client.js";
import { aClass, addStaff, useServer } from "../../testing/fixture.js";
import { signIn } from "../../testing/server.js";
import { copyOf, pull, submitEntries } from "../../testing/work.js";

const server = useServer();

const KEY = { "Idempotency-Key": "8e03978e-40d5-43e8-bc93-6894a57f9324" };
const NOTE = { title: "Room change", body: "We meet in B12." };
const send = (staff, fields, key = KEY) => staff.call("POST /staff/messages", { ...NOTE, ...fields }, key);

test("an approval whose reply was lost is reported as done when it is sent again", async () => {
  const { student, preceptor } = await aClass(server);
  const [entry] = await submitEntries(student, 1);
  const items = [{ recordType: "entry", recordId: entry.id, revision: 1 }];
  const approve = () =>
    preceptor.call("POST /staff/sign-offs", { items, decision: "approve", comment: "Neat work." }, KEY);
  await ask(server, "POST /demo/faults", { path: "/staff/sign-offs", fault: "lost_reply", times: 1 });
  await expect(approve()).rejects.toThrow();

  expect((await approve()).data.results).toMatchObject([{ result: "accepted" }]);

  expect((await copyOf(student, entry)).signOffs).toHaveLength(1);
  expect((await pull(student)).messages).toHaveLength(1);
  expect(JSON.stringify(await server.context.db("keptReplies"))).not.toContain("Neat work.");
});

test("a repeated score is not taken for a stale one", async () => {
  const { student, coordinator } = await aClass(server);
  const [{ id }] = await submitEntries(student, 1);
  const score = () => coordinator.call(`PATCH /staff/entries/${id}`, { revision: 1, score: 87 }, KEY);

  const first = await score();

  expect(await score()).toMatchObject({ status: 200, data: first.data });
});

test("a repeated import reports what the first one did, and a dry run doesn't use the key", async () => {
  const { coordinator } = await aClass(server);
  const file = `Name,Email,Role\nDemo Newcomer,new.${coordinator.email},preceptor`;
  const upload = async (query = "") =>
    (await coordinator.call(`POST /staff/imports/staff${query}`, file, KEY)).data;

  expect(await upload("?dryRun=true")).toMatchObject({ dryRun: true, added: 1 });
  expect(await upload()).toMatchObject({ dryRun: false, added: 1 });
  expect(await upload()).toMatchObject({ dryRun: false, added: 1 });
  expect(await upload("?dryRun=true")).toMatchObject({ added: 0, unchanged: 1 });
});

test("a key is one person's, and a request with none is always new", async () => {
  const { student, coordinator } = await aClass(server);
  const first = await send(coordinator);

  expect((await send(coordinator)).data).toEqual(first.data);
  await send(await addStaff(server, student, "instructor"));
  await send(coordinator, {}, {});
  await send(coordinator, {}, {});

  expect((await pull(student)).messages).toHaveLength(4);
});

test("a request that is refused leaves its key unused", async () => {
  const { coordinator } = await aClass(server);

  expect((await send(coordinator, { cohortId: "nobody" })).status).toBe(404);

  expect((await send(coordinator)).data.recipients).toBe(2);
});

test.each(["", "k".repeat(256)])("a key of the wrong length is refused (%#)", async (key) => {
  const { student, coordinator } = await aClass(server);

  expect((await send(coordinator, {}, { "Idempotency-Key": key })).status).toBe(400);
  expect((await pull(student)).messages).toEqual([]);
});

test("a reply is kept for seven days", async () => {
  const { coordinator } = await aClass(server);
  const { id } = (await send(coordinator)).data;
  const idAfter = async (wait) => {
    server.clock.advance(wait);
    return (await send(await signIn(server, coordinator.email))).data.id;
  };

  expect(await idAfter(6 * DAY)).toBe(id);
  expect(await idAfter(DAY)).not.toBe(id);
});
