import { DAY, toStamp, writtenDate } from "@practicum-logbook/domain";
import { expect, test } from "vitest";
import { aClass, addStaff, useServer } from "../../testing/fixture.js";
import { entryOf, shiftOf, store, submitEntries } from "../../testing/work.js";

const server = useServer();

test("the choices cover all that waits for the caller, and no draft", async () => {
  const { students, preceptor } = await aClass(server, 3);
  const [first, second, drafter] = students;
  await submitEntries(first, 101);
  await store(
    second,
    shiftOf(second, 9, 1),
    entryOf(second, { type: "journal", skillId: null, role: null, status: "draft" }),
  );
  await store(drafter, entryOf(drafter, { status: "draft", skillId: drafter.skills[1].id }));

  const choices = await preceptor.ask("GET /staff/review/choices");

  expect(choices.students.map(({ id }) => id).sort()).toEqual([first.id, second.id].sort());
  expect(choices.types).toEqual(["shift", "skill_demonstration"]);
  expect(choices.siteNames).toEqual([first.placements[0].siteName]);
  expect(choices.skills).toMatchObject([{ id: first.skills[0].id }]);
  const outsider = await addStaff(server, first, "preceptor");
  expect(await outsider.ask("GET /staff/review/choices")).toEqual({
    students: [],
    types: [],
    siteNames: [],
    skills: [],
  });
});

test("review filters by site, skill and dates", async () => {
  const { student, classmate, coordinator } = await aClass(server);
  await server.context.db("placements").where({ studentId: classmate.id }).update({ siteName: "Annex" });
  const skillId = student.skills[1].id;
  const occurredAt = toStamp(Date.now() - 3 * DAY);
  const day = writtenDate(occurredAt);
  const [earlier, skilled] = await store(
    student,
    entryOf(student, { occurredAt }),
    entryOf(student, { skillId }),
  );
  const [elsewhere] = await submitEntries(classmate, 1);
  const found = async (query) =>
    (await coordinator.ask(`GET /staff/review?${query}`)).entries.map(({ id }) => id);

  expect(await found("siteName=Annex")).toEqual([elsewhere.id]);
  expect(await found(`skillId=${skillId}`)).toEqual([skilled.id]);
  expect(await found(`from=${day}&to=${day}`)).toEqual([earlier.id]);
  expect(await found(`from=${writtenDate(toStamp(Date.now() - 2 * DAY))}`)).toEqual([
    skilled.id,
    elsewhere.id,
  ]);
  expect((await coordinator.call("GET /staff/review?to=2026-11-31")).status).toBe(400);
});
