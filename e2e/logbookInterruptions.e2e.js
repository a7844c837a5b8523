import { DAY } from "@practicum-logbook/domain";
import { expect, test } from "./support/index.js";

const DRAFT = /^Oxygen therapy .*Draft/;
const SMALL = { width: 320, height: 640 };

async function signInWith(phone, program, entry) {
  const student = await program.as(program.student);
  await student.saveEntries([entry]);
  await phone.signIn();
  return student;
}

test("a draft that became a journal, across a reload, keeps no skill, role or patient", async ({
  phone,
  program,
}) => {
  const student = await signInWith(phone, program, {
    status: "draft",
    patientAgeBand: "child",
    patientSex: "male",
    narrative: "On reflection.",
  });
  await phone.tap(DRAFT);
  await phone.tap("Edit");
  await phone.tap("Journal");
  await phone.see("Autosaved on this phone");
  await phone.page.reload();

  await phone.tap("Submit for sign-off");

  await expect
    .poll(async () => (await student.pull()).entries)
    .toMatchObject([{ type: "journal", skillId: null, role: null, patientAgeBand: null, patientSex: null }]);
});

test("an entry edited after a journey stays in the time zone where it was written", async ({
  openPhone,
  program,
}) => {
  const phone = await openPhone({ timezoneId: "Asia/Tokyo" });
  const student = await signInWith(phone, program, {
    status: "draft",
    occurredAt: "2026-03-02T09:40:00-08:00",
  });
  await phone.tap(DRAFT);
  await phone.tap("Edit");

  await phone.tap(/^When: .*09:40$/);
  await phone.fill("Time", "23:30");
  await phone.fill("Date", "2026-03-03");
  await phone.tap("Done");
  await phone.tap("Save draft");

  await expect
    .poll(async () => (await student.pull()).entries[0].occurredAt)
    .toBe("2026-03-03T23:30:00-08:00");
});

test("left open past midnight, the form, the entry and the Log stop calling it today", async ({ phone }) => {
  await phone.page.clock.install();
  await phone.signIn();
  await phone.goOffline();
  await phone.tap("New entry");
  await phone.tap("Performed");
  await phone.tap("Save draft");
  await phone.tap(/^Skill demonstration .*Draft/);
  await phone.tap("Edit");
  await phone.control(/^When: Today/).waitFor();

  await phone.page.clock.fastForward(DAY);

  await phone.control(/^When: Yesterday/).waitFor();
  await phone.tap("Back");
  await phone.see("History");
  expect(await phone.text(/^Yesterday, /).count()).toBe(2);
  await phone.tap("Back");
  await phone.see("Yesterday");
});

test("long feedback does not hide what stopped a submission", async ({ openPhone, program }) => {
  const student = await program.as(program.student);
  const comment = "Say much more about what you did. ".repeat(20);
  await (await program.as(program.preceptor)).signOff(await student.saveEntries([{}]), "reject", comment);
  const phone = await openPhone({ viewport: SMALL });
  await phone.signIn();
  await phone.tap(/^Oxygen therapy .*Rejected/);
  await phone.tap("Edit");
  await phone.tap("Patient contact");

  await phone.tap("Submit with 1 skill");

  await phone.expectInSight("Choose an age band.");
});

test("on a small phone, a save refused for its text says why without scrolling", async ({ openPhone }) => {
  const phone = await openPhone({ viewport: SMALL });
  await phone.signIn();
  await phone.tap("New entry");
  await phone.tap("Journal");

  await phone.tap("Submit for sign-off");
  await phone.expectInSight(/^Write something/);
  await phone.control("Journal").scrollIntoViewIfNeeded();
  await phone.tap("Submit for sign-off");
  await phone.expectInSight(/^Write something/);

  await phone.fill("Your reflection", "A long day. ".repeat(400));
  await phone.tap("Save draft");
  await phone.expectInSight(/longer than 4,000/);

  await phone.fill("Your reflection", "A long day.");
  await phone.seeNo(/longer than 4,000/);
});

test("with no placement or skills, the form says what to do, asks for no skill, and saves a draft", async ({
  phone,
  program,
  server,
}) => {
  const { placements, skills } = await program.as(program.student);
  const { db } = server.context;
  await db("placementPreceptors").where({ placementId: placements[0].id }).delete();
  await db("placements").where({ id: placements[0].id }).delete();
  await db("skills")
    .whereIn(
      "id",
      skills.map(({ id }) => id),
    )
    .delete();
  await phone.signIn();

  await phone.tap("New entry");
  await phone.tap("Patient contact");

  await phone.see(/^You have no placement yet/);
  await phone.expectAccessible();
  await phone.screenshot("entry-no-placement");
  expect(await phone.control(/^Skill/).count()).toBe(0);
  await phone.tap("Performed");
  await phone.tap("Save draft");
  await phone.control(/^Patient contact .*Draft/).waitFor();
});

test("more drafts than fit on the screen can be submitted at once", async ({ phone, program }) => {
  const drafts = Array.from({ length: 25 }, () => ({ status: "draft" }));
  await (await program.as(program.student)).saveEntries(drafts);
  await phone.signIn();
  await phone.tap("Draft");
  await phone.tap("Submit several drafts");

  await phone.expectInSight("Submit 25 drafts");
  await phone.tap("Submit 25 drafts");

  await phone.tap("All");
  await phone.see("Sign off 25 items");
});

test("every unfinished form can be reached from the Log", async ({ phone }) => {
  await phone.signIn();
  for (const text of ["One", "Two", "Three", "Four"]) {
    await phone.tap("New entry");
    await phone.tap("Journal");
    await phone.fill("Your reflection", text);
    await phone.see("Autosaved on this phone");
    await phone.tap("Back");
  }

  await phone.tap("Show 1 more unfinished");

  await phone.see("Unfinished: One");
});

test("the browser's Forward, after a submission, shows the entry in place of its form", async ({ phone }) => {
  await phone.signIn();
  await phone.tap("New entry");
  await phone.tap("Journal");
  await phone.fill("Your reflection", "A quiet night.");
  await phone.page.waitForURL(/id=/);
  await phone.tap("Submit for sign-off");
  await phone.page.waitForURL(/student$/);

  await phone.page.goForward();

  await phone.control("Sign off now").waitFor();
  await phone.tap("Back");
  await phone.see("Sign off 1 item");
});
