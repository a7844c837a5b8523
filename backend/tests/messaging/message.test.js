import { expect, test } from "vitest";
import { aClass, addStaff, useServer } from "../../testing/fixture.js";
import { entryOf, pull, push, shiftOf, store, submitEntries } from "../../testing/work.js";
import { newServerId } from "../../src/utils/crypto.js";
import { utcStamp } from "../../src/utils/time.js";

const server = useServer();

const NOTE = { title: "Room change", body: "We meet in B12." };
const send = (staff, fields) => staff.call("POST /staff/messages", { ...NOTE, ...fields });
const countsOf = (...students) => Promise.all(students.map(async (one) => (await pull(one)).messages.length));

test("a broadcast reaches its own program's students and nobody else", async () => {
  const { student, classmate, coordinator } = await aClass(server);
  const outsider = (await aClass(server)).student;

  const { data } = await send(coordinator);

  expect(data.recipients).toBe(2);
  expect((await pull(student)).messages).toMatchObject([
    { id: data.id, kind: "broadcast", ...NOTE, authorName: coordinator.name, readAt: null },
  ]);
  expect(await countsOf(classmate, outsider)).toEqual([1, 0]);
});

test("a broadcast can go to one cohort, but not to another program's", async () => {
  const { student, classmate, coordinator } = await aClass(server);
  await server.context.db("users").where({ id: classmate.id }).update({ cohortId: null });

  await send(coordinator, { cohortId: student.profile.cohortId });

  expect(await countsOf(student, classmate)).toEqual([1, 0]);
  expect(
    (await send((await aClass(server)).coordinator, { cohortId: student.profile.cohortId })).status,
  ).toBe(404);
});

test("a student who has finished gets only broadcasts to their cohort, until they are reopened", async () => {
  const { student, classmate, coordinator } = await aClass(server);
  await coordinator.ask(`POST /staff/students/${student.id}/completion`, { reason: "Transferred." });

  expect((await send(coordinator)).data.recipients).toBe(1);
  await send(coordinator, { cohortId: student.profile.cohortId });
  expect(await countsOf(student, classmate)).toEqual([1, 2]);

  await coordinator.ask(`DELETE /staff/students/${student.id}/completion`);
  expect((await send(coordinator)).data.recipients).toBe(2);
});

test.each([
  ["is over", { endDate: "2020-01-01" }],
  ["has yet to start", { startDate: "2098-09-01", endDate: "2098-12-01" }],
])("a broadcast to a site type leaves out students whose placement there %s", async (_, dates) => {
  const { student, classmate, coordinator } = await aClass(server);
  await server.context.db("placements").where({ studentId: classmate.id }).update(dates);

  expect((await send(coordinator, { siteType: "pharmacy" })).data.recipients).toBe(0);
  await send(coordinator, { siteType: "hospital" });

  expect(await countsOf(student, classmate)).toEqual([1, 0]);
});

test("the list of broadcasts keeps whom each was for", async () => {
  const { student, coordinator } = await aClass(server);
  const { cohortId, cohortName } = student.profile;
  await send(coordinator);
  server.clock.advance(1000);
  await send(coordinator, { cohortId, siteType: "hospital" });

  expect((await coordinator.ask("GET /staff/messages")).messages.map(({ audience }) => audience)).toEqual([
    { cohortName, siteType: "hospital" },
    { cohortName: null, siteType: null },
  ]);
});

test("instructors may broadcast; preceptors and students may not", async () => {
  const { student, preceptor } = await aClass(server);
  const senders = [await addStaff(server, student, "instructor"), preceptor, student];

  const replies = await Promise.all(senders.map((sender) => send(sender)));

  expect(replies.map(({ status }) => status)).toEqual([200, 403, 403]);
});

test("feedback on an entry or a shift goes to its student alone, linked to it", async () => {
  const { student, classmate, preceptor } = await aClass(server);
  const [entry, shift] = await store(student, entryOf(student), shiftOf(student, 10, 2));

  await send(preceptor, { entryId: entry.id });
  await send(preceptor, { shiftId: shift.id });

  expect((await pull(student)).messages).toMatchObject([
    { kind: "feedback", entryId: entry.id, shiftId: null },
    { kind: "feedback", entryId: null, shiftId: shift.id },
  ]);
  expect(await countsOf(classmate)).toEqual([0]);
});

test("nobody can give feedback on a draft, or on an entry that they can't see", async () => {
  const { student, coordinator } = await aClass(server);
  const [draft] = await store(student, entryOf(student, { status: "draft" }));
  const [entry] = await submitEntries(student, 1);

  expect((await send(coordinator, { entryId: draft.id })).status).toBe(404);
  expect((await send(await addStaff(server, student, "preceptor"), { entryId: entry.id })).status).toBe(404);
  expect(await countsOf(student)).toEqual([0]);
});

test.each([
  [{ title: "  " }, "The title is empty."],
  [{ body: "x".repeat(4001) }, "The message is longer than 4,000 characters"],
  [{ siteType: "moon" }, "siteType"],
  [{ entryId: "e".repeat(21), siteType: "lab" }, "Choose one."],
])("a bad message is refused with its reason (%#)", async (fields, reason) => {
  const { coordinator } = await aClass(server);

  expect(await send(coordinator, fields)).toMatchObject({
    status: 400,
    error: { message: expect.stringContaining(reason) },
  });
});

test("the list of broadcasts says how many students have read each", async () => {
  const { student, coordinator, preceptor } = await aClass(server);
  const { id } = (await send(coordinator)).data;
  server.clock.advance(1000);
  await send(coordinator, { title: "Later" });
  await send(coordinator, { entryId: (await submitEntries(student, 1))[0].id });
  const at = utcStamp(server.clock.now());
  await push(student, {
    id: newServerId(),
    recordType: "message",
    action: "edit",
    at,
    record: { id, readAt: at },
  });

  expect((await coordinator.ask("GET /staff/messages")).messages).toMatchObject([
    { title: "Later", recipients: 2, read: 0 },
    { id, ...NOTE, authorName: coordinator.name, recipients: 2, read: 1 },
  ]);
  expect((await preceptor.call("GET /staff/messages")).status).toBe(403);
});
