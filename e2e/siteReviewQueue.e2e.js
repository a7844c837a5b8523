import { DAY, toStamp, writtenDate } from "@practicum-logbook/domain";
import { signIn } from "../backend/testing/server.js";
import { expect, test } from "./support/index.js";
import { signInToSite } from "./support/site.js";

const atReview = async (openPage, program) =>
  signInToSite(await openPage(), program, program.preceptor, "/site/review");

test("students of one name are told apart on their cards", async ({ openPage, program, server }) => {
  const coordinator = await signIn(server, program.coordinator.email);
  for (const student of program.students) {
    await coordinator.ask(`PATCH /staff/people/${student.id}`, { name: "Sam Demo" });
    await (await program.as(student)).saveEntries([{}]);
  }
  const site = await signInToSite(await openPage(), program, program.coordinator, "/site/review");

  for (const { email } of program.students)
    await site.page.getByRole("checkbox", { name: `Sam Demo (${email})` }).waitFor();
  await site.inspect("review-namesakes");
});

test("feedback being typed stays when someone else decides the item", async ({ openPage, program }) => {
  const student = await program.as(program.student);
  const entries = await student.saveEntries([{}]);
  const site = await atReview(openPage, program);
  await site.press("Feedback");
  await site.fill("Your feedback", "Add the flow rate.");

  await (await program.as(program.coordinator)).signOff(entries);
  await site.page.evaluate(() => window.dispatchEvent(new Event("visibilitychange")));
  await site.see("Nothing is waiting");

  await site.press("Send feedback");
  await site.see("Feedback sent.");
  expect((await student.pull()).messages).toMatchObject([{ body: "Add the flow rate." }]);
});

test("the comment of a decision that came too late can be sent as feedback", async ({
  openPage,
  program,
}) => {
  const student = await program.as(program.student);
  const entries = await student.saveEntries([{}]);
  const site = await atReview(openPage, program);
  await site.press("Reject");
  await site.fill("What should the student fix?", "Say which arm.");
  await (await program.as(program.coordinator)).signOff(entries);

  await site.press("Reject");
  await site.see("not recorded");
  await site.inspect("review-too-late");
  await site.press("Send my comment as feedback");
  await site.press("Send feedback");

  await site.see("Feedback sent.");
  expect((await student.pull()).messages).toMatchObject([{ body: "Say which arm." }]);
});

test("the filters reach past the loaded page, and All takes only what they show", async ({
  openPage,
  program,
}) => {
  const [busy, student] = await Promise.all(program.students.map(program.as));
  const skill = student.skills[1];
  const occurredAt = toStamp(Date.now() - 3 * DAY);
  await busy.saveEntries(Array(101).fill({}));
  const [wanted] = await student.saveEntries([{ skillId: skill.id, occurredAt }, { skillId: skill.id }, {}]);
  const site = await atReview(openPage, program);
  await site.field("All 100").check();

  await site.choose("Student", student.user.name);
  await site.choose("Placement", student.placements[0].siteName);
  await site.field("All 3").waitFor();
  await site.choose("Skill", `${skill.code} ${skill.title}`);
  await site.field("All 2").waitFor();
  await site.fill("To", writtenDate(occurredAt));
  await site.field("All 1").check();
  await site.inspect("review-filters");
  await site.press("Approve 1");
  await site.press("Approve");

  await site.see("Nothing like that is waiting");
  const { entries } = await student.pull();
  expect(entries.filter(({ status }) => status === "verified")).toMatchObject([{ id: wanted.id }]);
  await site.press("Show everything");
  await site.field("All 100").waitFor();
});
