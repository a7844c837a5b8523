import { MINUTE } from "@practicum-logbook/domain";
import { expect, test } from "vitest";
import { call } from "../../testing/client.js";
import { aRewindableClass } from "../../testing/restore.js";
import {
  changeOf,
  eventsOf,
  handBackOf,
  outcomes,
  pull,
  push,
  signed,
  submitEntries,
} from "../../testing/work.js";

const itemOf = (message) => ({ ...handBackOf(message), recordType: "message" });
const handBack = async (student, ...messages) => outcomes(await push(student, ...messages.map(itemOf)));
const messagesOf = async (student) => (await pull(student)).messages;

test("a broadcast comes back as one, to each student who hands it back, and rings no phone", async () => {
  const { students, student, coordinator, server, clock, backUp } = await aRewindableClass();
  const pushToken = "ExponentPushToken[restored]";
  await student.ask("POST /devices", { pushToken, platform: "ios" });
  const restore = await backUp();
  const { cohortId } = student.profile;
  await coordinator.ask("POST /staff/messages", { title: "Lab moved", body: "To B12.", cohortId });
  const held = await Promise.all(students.map(messagesOf));
  const listed = await coordinator.ask("GET /staff/messages");
  await restore();

  const handed = await Promise.all(students.map((one, at) => handBack(one, ...held[at], ...held[at])));

  expect(handed).toEqual(students.map(() => ["accepted", "conflict"]));
  expect(await Promise.all(students.map(messagesOf))).toEqual(held);
  expect(await coordinator.ask("GET /staff/messages")).toEqual(listed);
  await coordinator.ask("POST /staff/messages", { title: "New", body: "After the restore." });
  clock.advance(MINUTE);
  expect((await call(server, `GET /demo/pushes?to=${pushToken}`)).data.pushes).toMatchObject([
    { body: "New" },
  ]);
  expect(await coordinator.ask("GET /staff/audit/check")).toMatchObject({ broken: [] });
});

test("a forged, foreign or out-of-date message changes nothing", async () => {
  const { student, classmate, coordinator, backUp } = await aRewindableClass();
  const [entry] = await submitEntries(student, 1);
  const entryId = entry.id;
  const send = (fields) => coordinator.ask("POST /staff/messages", { title: "Note", ...fields });
  await send({ entryId, body: entry.narrative });
  const [unredacted] = await messagesOf(student);
  const cut = { entryId, revision: 1, narrative: "Gone.", photoIds: [], reason: "Private." };
  await coordinator.ask("POST /staff/redactions", cut);
  const restore = await backUp();
  for (const { id } of [student, classmate]) await send({ studentId: id, body: "See me." });
  const [lost, foreign] = [(await messagesOf(student)).at(-1), (await messagesOf(classmate)).at(-1)];
  await restore();
  const before = [await eventsOf(student), await messagesOf(student)];

  const forged = [
    { ...lost, body: "You passed." },
    { ...lost, seal: "" },
    { ...foreign, studentId: student.id },
  ];
  for (const message of [...forged, foreign])
    expect(await handBack(student, message)).toEqual(["wrong_seal"]);
  const asEntry = changeOf(lost, 0, { action: "restore", recordType: "entry" });
  expect(outcomes(await push(student, asEntry))).toEqual(["wrong_seal"]);
  expect(await handBack(student, unredacted)).toEqual(["conflict"]);

  expect([await eventsOf(student), await messagesOf(student)]).toEqual(before);
  expect(before[1][0].body).toContain("[removed]");
});

test("a sign-off that is sent again after its comment has come back makes no second message", async () => {
  const { student, preceptor, backUp } = await aRewindableClass();
  const [entry] = await submitEntries(student, 1);
  const approval = await signed(student, preceptor, entry, { comment: "Good." });
  const restore = await backUp();
  await push(student, approval);
  const held = await messagesOf(student);
  await restore();

  expect(await handBack(student, ...held)).toEqual(["accepted"]);
  expect(outcomes(await push(student, approval))).toEqual(["accepted"]);

  expect(await messagesOf(student)).toEqual(held);
});
