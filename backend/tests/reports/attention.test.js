import { DAY } from "@practicum-logbook/domain";
import { expect, test } from "vitest";
import { importSheets, verify } from "../../testing/curriculum.js";
import { aClass, useServer } from "../../testing/fixture.js";
import { entryOf, pull, shiftOf, store } from "../../testing/work.js";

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
