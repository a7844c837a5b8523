import { DAY, formatDate } from "@practicum-logbook/domain";
import { expect, test } from "vitest";
import { up as findCountedTwice } from "../../src/db/migrations/027-counted-twice.js";
import { importSheets, verify } from "../../testing/curriculum.js";
import { aClass, useServer } from "../../testing/fixture.js";
import { copyOf, entryOf, pull, shiftOf, store } from "../../testing/work.js";

const server = useServer();

async function reasonsOf(coordinator, { id }) {
  const { students } = await coordinator.ask("GET /staff/attention");
  return students.find((student) => student.id === id)?.reasons.map(({ code }) => code) ?? [];
}

/** A student half way through their placement, who is asked for some hours and has done 8. */
async function halfWay(minimum) {
  const people = await aClass(server);
  const { student, preceptor, coordinator } = people;
  await importSheets(coordinator, {
    skills: ["code,title,category,requiredCount,elective", "IV,IV access,Core,1,yes"],
    requirements: ["code,title,counts,minimum", `H,Hours,hours,${minimum}`],
  });
  await verify(student, preceptor, shiftOf(student, 9, 1));
  return people;
}

test.each([
  [15, []],
  [17, ["pace"]],
])("8 of %i hours, half way through, gives the reasons %j", async (minimum, reasons) => {
  const { student, coordinator } = await halfWay(minimum);
  expect(await reasonsOf(coordinator, student)).toEqual(reasons);
});

test("hours that will fall short are not hidden by other work that is ahead", async () => {
  const { student, preceptor, coordinator } = await halfWay(100);
  const requirements = ["code,title,counts,minimum", "H,Hours,hours,100", "E,Entries,entries,1"];
  await importSheets(coordinator, { requirements });
  const skillId = (await pull(student)).reference.skills.find(({ code }) => code === "IV").id;
  await verify(student, preceptor, entryOf(student, { skillId }));

  const { students } = await coordinator.ask("GET /staff/attention");
  expect(students.find(({ id }) => id === student.id).reasons).toEqual([
    { code: "pace", message: 'At this pace will have about 16 of 100 hours for "Hours".' },
  ]);
});

test("silence and waiting work are named as the days pass, and a draft changes nothing", async () => {
  const { student, coordinator } = await halfWay(8);
  await store(student, entryOf(student));
  const after = async (days) => {
    server.clock.advance(days * DAY);
    return reasonsOf(coordinator, student);
  };

  expect(await after(6)).toEqual([]);
  expect(await after(1.1)).toEqual(["no_sync", "waiting"]);
  await after(7);
  await store(student, entryOf(student, { status: "draft" }));
  expect(await after(0)).toEqual(["no_work", "waiting"]);
});

test("faculty can message one student, and a preceptor can't", async () => {
  const { student, classmate, preceptor, coordinator } = await aClass(server);
  const message = { title: "Are you well?", body: "Please sync.", studentId: student.id };

  expect((await preceptor.call("POST /staff/messages", message)).status).toBe(403);
  expect((await (await aClass(server)).coordinator.call("POST /staff/messages", message)).status).toBe(404);
  await coordinator.ask("POST /staff/messages", message);
  expect((await pull(student)).messages).toMatchObject([{ kind: "feedback", title: "Are you well?" }]);
  expect((await pull(classmate)).messages).toEqual([]);
});

test("what release 1.0.0 counted twice is named until one of each pair is overruled", async () => {
  const { student, preceptor, coordinator } = await aClass(server);
  const [original, corrected] = [entryOf(student), entryOf(student)];
  const [shift, overlapping] = [shiftOf(student, 9, 5), shiftOf(student, 4, 1)];
  const touching = { ...shiftOf(student, 40, 36), start: shiftOf(student, 12, 9).start, end: shift.start };
  await verify(student, preceptor, original, corrected, touching, shift, overlapping);
  // Today's server refuses both, so they are put in as that release left them.
  const { db } = server.context;
  await db("records").where({ id: corrected.id }).update({ earlierCorrectsId: original.id });
  const copy = JSON.stringify({
    ...(await copyOf(student, overlapping)),
    seal: undefined,
    start: shift.start,
  });
  await db("records")
    .where({ id: overlapping.id })
    .update({ copy, startMs: Date.parse(shift.start) });
  await db.schema.dropTable("countedTwice");
  await findCountedTwice(db);
  async function named() {
    const { students } = await coordinator.ask("GET /staff/attention");
    const { reasons = [] } = students.find(({ id }) => id === student.id) ?? {};
    return reasons
      .filter(({ code }) => code === "counted_twice")
      .map(({ message }) => message)
      .sort();
  }

  expect(await db("countedTwice").where({ studentId: student.id })).toHaveLength(2);
  expect(await named()).toEqual([
    `An entry and its corrected copy, of ${formatDate(original.occurredAt)}, are both verified, so the work counts twice. Overrule one.`,
    `Two verified shifts of ${formatDate(shift.start)} overlap, so some hours count twice. Overrule one.`,
  ]);

  for (const [recordType, record] of Object.entries({ entry: original, shift })) {
    const { id: recordId, revision } = await copyOf(student, record);
    await coordinator.ask("POST /staff/overrulings", { recordType, recordId, revision, comment: "Twice." });
  }
  expect(await named()).toEqual([]);
});
