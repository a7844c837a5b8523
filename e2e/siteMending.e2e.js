import { DAY, toStamp, writtenDate } from "@practicum-logbook/domain";
import { signIn } from "../backend/testing/server.js";
import { pull } from "../backend/testing/work.js";
import { expect, test } from "./support/index.js";
import { handOver, signAs, statusesOn, withSubmitted } from "./support/signing.js";
import { signInToSite } from "./support/site.js";

const inOffice = async (openPage, program, path) =>
  signInToSite(await openPage(), program, program.coordinator, path);

test("a namesake is added, told apart, and deleted with the cohort that was made for them", async ({
  openPage,
  program,
}) => {
  const { name, email } = program.student;
  const site = await inOffice(openPage, program, "/site/people?group=students");
  await site.press("Add a person");
  await site.fill("Full name", name);
  await site.fill("E-mail address", `other.${email}`);
  await site.fill("Cohort", "Mistake");
  await site.inspect("add-person");
  await site.press("Add and invite");
  await site.see(`Mistake · other.${email}`);
  await site.inspect("people-actions");

  await site.goTo("Class");
  await site.see(`${name} (other.${email})`);
  await site.page.goto(`${program.url}/site/people?group=students&search=other.`);
  await site.press(`Delete ${name}`);
  await site.press("Delete");
  await site.press("Delete Mistake");
  await expect.poll(() => site.page.getByText("Mistake").count()).toBe(0);
});

test("a twin placement is added and merged, and the audit trail says so in words", async ({
  openPage,
  program,
}) => {
  const site = await inOffice(openPage, program, `/site/class/${program.student.id}?tab=placements`);
  await site.press("Add a placement");
  await site.fill("Site", "Riverside");
  await site.fill("From", "2020-03-01");
  await site.fill("To", "2020-03-31");
  await site.field(program.preceptor.name).check();
  await site.inspect("add-placement");
  await site.press("Save");
  await site.press("Merge Riverside, from 1 March 2020");
  await site.press("Merge");
  await site.see("Placements merged.");

  await expect.poll(() => site.control(/^Edit /).count()).toBe(1);
  await site.page.goto(`${program.url}/site/audit?studentId=${program.student.id}`);
  await site.see(/Riverside \(1 March 2020 to 31 March 2020\) merged into Riverside Hospital/);
  await site.see(/Dates: .* → 1 March 2020 to/);
});

test("a placement is moved and renamed while a phone holds signed work there", async ({
  openPage,
  phone,
  program,
}) => {
  const { student, preceptor } = await withSubmitted({ phone, program }, 2);
  await phone.goOffline();
  await handOver(phone);
  await signAs(phone, preceptor, { twice: true });
  await phone.tap("Done");
  const startDate = writtenDate(toStamp(Date.now() - 3 * DAY));

  const site = await inOffice(openPage, program, `/site/class/${program.student.id}?tab=placements`);
  await site.press(/^Edit Riverside/);
  await site.fill("Site", "Riverside General Hospital");
  await site.fill("From", startDate);
  await site.press("Save");
  await site.press("Save anyway");
  await site.control(/^Edit Riverside General/).waitFor();
  expect(await statusesOn(student)).toEqual(["submitted", "submitted"]);
  await phone.goOnline();

  await expect.poll(() => statusesOn(student), { timeout: 30_000 }).toEqual(["verified", "verified"]);
  const { entries, reference } = await student.pull();
  expect(reference.placements).toMatchObject([{ id: entries[0].placementId, startDate }]);
  await phone.see("Riverside General Hospital");
  await phone.seeNo(/^Sign off \d/);
  await phone.see("Verified");
});

test("an instructor signs a lab once", async ({ openPage, phone, program, server }) => {
  const [first, second] = await Promise.all(program.students.map(({ email }) => signIn(server, email)));
  const skills = first.skills.slice(0, 2).map(({ code, title }) => `${code} ${title}`);
  const site = await inOffice(openPage, program, "/site/lab");
  await site.choose("Cohort", "Year 2");
  for (const skill of skills) {
    await site.field(skill).check();
    await site.field(`Everyone: ${skill}`).check();
  }
  await site.field(`${second.user.name}: ${skills[1]}`).uncheck();
  await site.inspect("lab-sheet");
  await site.press("Sign for 2 students");
  await site.press(`Sign as ${program.coordinator.name}`);
  await site.see("3 entries verified.");

  const verified = { status: "verified", simulated: true };
  expect((await pull(first)).entries).toMatchObject([verified, verified]);
  expect((await pull(second)).entries).toMatchObject([verified]);

  await phone.signIn();
  await phone.tap(phone.page.getByRole("button", { name: first.skills[0].title }).filter({ visible: true }));
  await phone.see(`Approved by ${program.coordinator.name}`);
  await phone.screenshot("lab-entry");

  await site.see(/A lab won't add to the count/);
  await site.field(`Everyone: ${skills[0]}`).check();
  await site.press("Sign for 2 students");
  await site.press(`Sign as ${program.coordinator.name}`);
  await site.see(/2 students have a simulated entry/);
  await site.press(`Sign anyway as ${program.coordinator.name}`);
  await site.see("2 entries verified.");
});
