import { HOUR, toStamp } from "@practicum-logbook/domain";
import { beforeEach, expect, test } from "vitest";
import { importSheets, verify } from "../../testing/curriculum.js";
import { aClass, useServer } from "../../testing/fixture.js";
import { signIn } from "../../testing/server.js";
import {
  decideOnline,
  entryOf,
  pull,
  push,
  shiftOf,
  signed,
  store,
  submitEntries,
} from "../../testing/work.js";

const server = useServer();
let student, classmate, preceptor, coordinator;

beforeEach(async () => {
  ({ student, classmate, preceptor, coordinator } = await aClass(server));
});

const about = (path = "") => coordinator.ask(`GET /staff/students/${student.user.id}${path}`);

async function everyPage(path, list) {
  const pages = [await about(path)];
  while (pages.at(-1).next) pages.push(await about(`${path}?after=${pages.at(-1).next}`));
  return pages.flatMap((page) => page[list]);
}

test("the grid counts only verified, performed entries and verified hours", async () => {
  const list = "code,title,category,requiredCount\nA,One,Airway,2\nB,Two,Airway,1\nC,Three,Trauma,2";
  await coordinator.ask("POST /staff/imports/skills", list);
  const ids = Object.fromEntries((await pull(student)).reference.skills.map(({ code, id }) => [code, id]));
  const entry = (code, fields) => entryOf(student, { skillId: ids[code], ...fields });
  const verified = [
    entry("A"),
    entry("A"),
    entry("A"),
    entry("B", { role: "assisted" }),
    entry("C"),
    entryOf(student),
  ];
  const shifts = [shiftOf(student, 30, 22), shiftOf(student, 60, 52, { absenceReason: "Ill" })];
  await decideOnline(preceptor, await store(student, ...verified, ...shifts));
  await decideOnline(preceptor, await store(student, entry("B")), "reject", "Again");
  await store(student, entry("C"), entry("C", { status: "draft" }), shiftOf(student, 9, 1));

  const { categories, students } = await coordinator.ask("GET /staff/progress");

  expect(categories).toEqual([
    { name: "Airway", total: 2 },
    { name: "Trauma", total: 1 },
  ]);
  expect(students.find(({ id }) => id === student.user.id)).toMatchObject({
    percent: 33,
    hours: 8,
    waiting: 2,
    lastSyncAt: expect.any(String),
    categories: [
      { completed: 1, total: 2, verified: 3 },
      { completed: 0, total: 1, verified: 1 },
    ],
  });
  expect(students.find(({ id }) => id === classmate.user.id)).toMatchObject({
    percent: 0,
    hours: 0,
    waiting: 0,
    lastSyncAt: null,
  });
});

test("a grid that was just read follows new work, a credit and a changed skill list", async () => {
  const needing = (count) => ["code,title,category,requiredCount", `A,One,Airway,${count}`];
  await importSheets(coordinator, { skills: needing(2) });
  const skillId = (await pull(student)).reference.skills.find(({ code }) => code === "A").id;
  const cell = async () => {
    const { students } = await coordinator.ask("GET /staff/progress");
    return students.find(({ id }) => id === student.user.id).categories[0];
  };
  expect(await cell()).toMatchObject({ verified: 0, completed: 0 });

  await verify(student, preceptor, entryOf(student, { skillId }));
  expect(await cell()).toMatchObject({ verified: 1, completed: 0 });

  const credits = ["studentEmail,code,amount,reason", `${student.email},A,1,Paper log`];
  await importSheets(coordinator, { credits });
  expect(await cell()).toMatchObject({ verified: 1, completed: 1 });

  await importSheets(coordinator, { skills: needing(3) });
  expect(await cell()).toMatchObject({ verified: 1, completed: 0 });
});

test("a grid that was just read drops disowned work, and keeps a classmate's", async () => {
  const [{ record }] = await decideOnline(preceptor, await store(student, shiftOf(student, 9, 1)));
  await decideOnline(preceptor, await store(classmate, shiftOf(classmate, 5, 1)));
  const hours = async () => (await coordinator.ask("GET /staff/progress")).students.map((row) => row.hours);
  expect(await hours()).toEqual([8, 4]);

  await preceptor.ask(`POST /staff/sign-offs/${record.signOffs[0].id}/disown`);

  expect(await hours()).toEqual([0, 4]);
});

test("the grid can show one cohort", async () => {
  await coordinator.ask("POST /staff/imports/students", `name,email,cohort\nMoved,${student.email},Spring`);
  const { cohortId } = (await signIn(server, student.email)).profile;
  expect((await coordinator.ask(`GET /staff/progress?cohortId=${cohortId}`)).students).toMatchObject([
    { name: "Moved" },
  ]);
});

test("a student's record has signatures, history and feedback, and never a draft", async () => {
  const [entry] = await submitEntries(student, 1);
  await store(student, entryOf(student, { status: "draft" }));
  const item = await signed(student, preceptor, entry);
  await push(student, item);
  await preceptor.ask("POST /staff/messages", { title: "Well done", body: "Neat work.", entryId: entry.id });

  expect((await about("/records")).records).toMatchObject([
    {
      id: entry.id,
      skillTitle: student.skills[0].title,
      signOffs: [{ signatureId: item.record.signatureId }],
      history: [{ status: "submitted" }, { status: "verified" }],
      feedback: [{ body: "Neat work." }],
    },
  ]);
  expect((await about("/records?status=rejected")).records).toEqual([]);
  expect((await coordinator.call(`GET /staff/students/${student.user.id}/records?status=draft`)).status).toBe(
    400,
  );
});

test("paging gives each record and event once, latest first, even where times are equal", async () => {
  const now = Date.now();
  const entries = Array.from({ length: 120 }, (_, at) =>
    entryOf(student, { occurredAt: toStamp(now - (at % 3) * HOUR) }),
  );
  await store(student, ...entries);

  const records = await everyPage("/records", "records");
  const times = records.map(({ occurredAt }) => Date.parse(occurredAt));
  expect(records.map(({ id }) => id).sort()).toEqual(entries.map(({ id }) => id).sort());
  expect(times).toEqual(times.toSorted((a, b) => b - a));

  const events = await everyPage("/events", "events");
  expect(events.map(({ seq }) => seq)).toEqual(events.map((_, at) => events.length - at));
  expect(events[0]).toMatchObject({
    action: "submit",
    actorName: student.user.name,
    deviceId: "test-device",
  });
});

test("a preceptor or student sees none of this, and another program's coordinator finds no such student", async () => {
  const stranger = (await aClass(server)).coordinator;
  const ofStudent = ["", "/records", "/events"].map(
    (part) => `GET /staff/students/${student.user.id}${part}`,
  );
  for (const route of [
    ...ofStudent,
    "GET /staff/progress",
    "GET /staff/program",
    "GET /staff/skill-lists/1",
  ]) {
    expect([(await preceptor.call(route)).status, (await student.call(route)).status]).toEqual([403, 403]);
  }
  for (const route of ofStudent) expect((await stranger.call(route)).status).toBe(404);
});

test("a program has a use for lab sheets while any cohort's curriculum counts simulated skills", async () => {
  const skills = (simulated) => [
    "code,title,category,requiredCount,simulated",
    `IV,IV access,Core,1,${simulated}`,
  ];
  const requirements = ["code,title,counts,minimum,simulated"];
  async function countsLabWorkWith(sheets) {
    await importSheets(coordinator, sheets);
    return (await coordinator.ask("GET /staff/program")).countsLabWork;
  }

  expect(await countsLabWorkWith({ skills: skills("no") })).toBe(false);
  expect(await countsLabWorkWith({ requirements: [...requirements, "L,Lab,entries,2,only"] })).toBe(true);
  expect(await countsLabWorkWith({ requirements })).toBe(false);
  expect(await countsLabWorkWith({ skills: skills("yes") })).toBe(true);

  const [{ version }] = (await coordinator.ask("GET /staff/program")).skillLists;
  await coordinator.ask(`PATCH /staff/cohorts/${student.profile.cohortId}`, { skillListVersion: version });
  expect(await countsLabWorkWith({ skills: skills("no") })).toBe(true);
});
