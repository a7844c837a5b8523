import { DAY } from "@practicum-logbook/domain";
import { beforeEach, expect, test } from "vitest";
import { utcStamp } from "../../src/utils/time.js";
import { importSheets, PARAMEDIC_SHEETS } from "../../testing/curriculum.js";
import { aClass, addStaff, useServer } from "../../testing/fixture.js";
import { decideOnline, pull } from "../../testing/work.js";

const server = useServer();
let student, classmate, coordinator, instructor, sheet;

beforeEach(async () => {
  ({ student, classmate, coordinator } = await aClass(server));
  instructor = await addStaff(server, student, "instructor");
  const placements = [
    "studentEmail,siteName,siteType,startDate,endDate",
    `${student.email},Skills Lab,lab,2020-01-01,2099-01-01`,
  ];
  await importSheets(coordinator, { ...PARAMEDIC_SHEETS, placements });
  const { skills } = (await pull(student)).reference;
  const [iv, io] = ["ALS-01", "ALS-05"].map((wanted) => skills.find(({ code }) => code === wanted).id);
  const students = [
    { id: student.id, skillIds: [iv, io, io] },
    { id: classmate.id, skillIds: [io] },
  ];
  sheet = { occurredAt: utcStamp(server.clock.now()), students };
});

test("each tick is one verified, simulated entry in the instructor's name, however often it is sent", async () => {
  for (let time = 0; time < 2; time += 1) {
    const { data } = await instructor.call("POST /staff/lab-sheets", sheet, { "Idempotency-Key": "lab" });
    expect(data).toEqual({ entries: 3, students: 2 });
  }
  const { entries, reference } = await pull(student);
  const placementId = reference.placements.find(({ siteType }) => siteType === "lab").id;
  const entry = {
    status: "verified",
    simulated: true,
    role: "performed",
    signOffs: [{ preceptorName: instructor.name }],
  };
  const { skills, requirements } = await coordinator.ask(`GET /staff/students/${student.id}`);

  expect(entries).toMatchObject([{ ...entry, placementId }, entry]);
  expect((await pull(classmate)).entries).toMatchObject([{ ...entry, placementId: null }]);
  expect(skills.filter(({ verifiedCount }) => verifiedCount).map(({ code }) => code)).toEqual(["ALS-05"]);
  expect(requirements.filter(({ value }) => value).map(({ code }) => code)).toEqual(["LAB-01", "LAB-05"]);
  expect((await coordinator.ask("GET /staff/audit/check")).broken).toEqual([]);
});

test("a lab that has been logged already is signed a second time only on purpose", async () => {
  await instructor.ask("POST /staff/lab-sheets", sheet);
  const { error } = await coordinator.call("POST /staff/lab-sheets", sheet);
  expect(error).toMatchObject({ code: "already_logged", message: expect.stringMatching(/^2 students/) });
  for (const { name } of [student, classmate]) expect(error.message).toContain(name);
  expect((await pull(classmate)).entries).toHaveLength(1);

  await coordinator.ask("POST /staff/lab-sheets", { ...sheet, again: true });
  expect((await pull(classmate)).entries).toHaveLength(2);
});

test("an entry at no placement can be overruled, or disowned and approved again", async () => {
  await instructor.ask("POST /staff/lab-sheets", sheet);
  const current = async () => (await pull(classmate)).entries[0];
  const countOf = async () =>
    (await coordinator.ask(`GET /staff/students/${classmate.id}`)).skills.find(
      ({ code }) => code === "ALS-05",
    ).verifiedCount;

  await instructor.ask(`POST /staff/sign-offs/${(await current()).signOffs[0].id}/disown`, {});
  expect([await countOf(), (await coordinator.ask("GET /staff/review")).entries.length]).toEqual([0, 1]);
  await decideOnline(coordinator, [await current()]);
  expect(await countOf()).toBe(1);
  const { id, revision } = await current();
  await coordinator.ask("POST /staff/overrulings", {
    recordType: "entry",
    recordId: id,
    revision,
    comment: "A wrong tick",
  });
  expect([await countOf(), (await current()).status]).toEqual([0, "rejected"]);
});

test("a future date, a stranger or another program's skill refuses the whole sheet", async () => {
  const stranger = (await aClass(server, 1)).student;
  const statusOf = async (change) =>
    (await instructor.call("POST /staff/lab-sheets", { ...sheet, ...change })).status;
  const adding = (mark) => ({ students: [...sheet.students, { ...sheet.students[0], ...mark }] });

  expect(await statusOf({ occurredAt: utcStamp(server.clock.now() + DAY) })).toBe(400);
  expect(await statusOf(adding({ id: stranger.id }))).toBe(404);
  expect(await statusOf(adding({ skillIds: [stranger.skills[0].id] }))).toBe(404);
  expect((await pull(student)).entries).toEqual([]);
});
