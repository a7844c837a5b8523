import { expect, test } from "./support/index.js";
import { createProgram } from "./support/program.js";
import { signInToSite } from "./support/site.js";

test("a preceptor reads their student's progress, then moves to a program where they teach", async ({
  openPage,
  program,
}) => {
  const { preceptor, student } = program;
  await program.as(preceptor);
  const other = await createProgram(program.url);
  const coordinator = await other.as(other.coordinator);
  await coordinator.ask(
    "POST /staff/imports/staff",
    `name,email,role\n${preceptor.name},${preceptor.email},instructor`,
  );
  const entries = await (await program.as(student)).saveEntries([{}]);
  await (await program.as(program.coordinator)).signOff(entries);
  const site = await signInToSite(await openPage(), program, preceptor, "/site/my-students");
  const otherId = (await other.as(other.student)).profile.programId;

  await site.see(student.name);
  await site.inspect("my-students");
  await site.press(`See progress of ${student.name}`);
  await site.see(/^1\/\d+$/);
  await site.inspect("my-student");

  await site.field("Program").selectOption(otherId);
  await site.page.getByRole("heading", { name: "Class" }).waitFor();
  await site.see("Instructor");
  expect(await site.field("Program").inputValue()).toBe(otherId);
});
