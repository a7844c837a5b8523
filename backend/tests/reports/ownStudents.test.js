import { expect, test } from "vitest";
import { aClass, addStaff, useServer } from "../../testing/fixture.js";
import { decideOnline, submitEntries } from "../../testing/work.js";

const server = useServer();

test("a preceptor sees the same counts as faculty for their own student, and nothing else of them", async () => {
  const { student, preceptor, coordinator } = await aClass(server);
  await decideOnline(preceptor, await submitEntries(student, 2));
  const { completed, total, percent, skills, requirements } = await coordinator.ask(
    `GET /staff/students/${student.id}`,
  );
  const { siteName, startDate, endDate } = student.placements[0];

  const seen = await preceptor.ask(`GET /staff/my-students/${student.id}`);

  expect(seen).toEqual({
    ...{ id: student.id, name: student.name, completed, total, percent, skills, requirements },
    placements: [{ studentId: student.id, siteName, startDate, endDate }],
  });
  expect(seen.skills[0].verifiedCount).toBe(2);
});

test("the list has the current students on their placements, and a guest has none", async () => {
  const { student, classmate, preceptor, coordinator } = await aClass(server);
  const guest = await addStaff(server, student, "preceptor");
  await coordinator.ask(`PATCH /staff/people/${classmate.id}`, { active: false });

  expect((await preceptor.ask("GET /staff/my-students")).students).toMatchObject([{ id: student.id }]);
  expect((await guest.ask("GET /staff/my-students")).students).toEqual([]);
  expect((await guest.call(`GET /staff/my-students/${student.id}`)).status).toBe(404);
});
