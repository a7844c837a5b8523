import { signIn } from "../backend/testing/server.js";
import { push, signed, submitEntries } from "../backend/testing/work.js";
import { expect, test } from "./support/index.js";
import { signInToSite } from "./support/site.js";

const inOffice = async (openPage, program, path) =>
  signInToSite(await openPage(), program, program.coordinator, path);

test("a row of the grid opens the student's record, with its signature and history", async ({
  openPage,
  program,
  server,
}) => {
  const student = await signIn(server, program.student.email);
  const [entry] = await submitEntries(student, 2);
  await push(student, await signed(student, program.preceptor, entry, { comment: "Steady hands." }));
  const site = await inOffice(openPage, program);
  await site.see("2 students");
  await site.inspect("class");

  await site.fill("Find a student", student.user.email);
  await site.see(/^1 student$/);
  await site.page.getByRole("cell", { name: "1 entry" }).click();
  await site.press(/Verified$/);

  await site.see("Steady hands.");
  await site.page.getByRole("img", { name: "Signature" }).locator("path[d]").waitFor();
  await site.inspect("student");
  await site.press("Skills");
  await site.see(`1/${student.skills[0].requiredCount}`);
  await site.inspect("student-skills");
  await site.press("Placements");
  await site.see(student.placements[0].siteName);
  await site.page.goBack();
  expect(await site.field("Find a student").inputValue()).toBe(student.user.email);
});

test("a report has the chosen rows and columns", async ({ openPage, program }) => {
  const [student, classmate] = await Promise.all(program.students.map(program.as));
  const [approved] = await student.saveEntries([{ narrative: "Approved one" }, { narrative: "Waiting one" }]);
  await (await program.as(program.preceptor)).signOff([approved, ...(await classmate.saveEntries([{}]))]);
  const site = await inOffice(openPage, program, "/site/reports");

  await site.page.getByRole("combobox", { name: "Student" }).selectOption({ label: student.user.name });
  await site.page.getByRole("combobox", { name: "Status" }).selectOption({ label: "Verified" });
  await site.press("Choose none");
  await site.field("Narrative").check();
  await site.inspect("reports");

  expect(await site.download("Download CSV")).toEqual([["Narrative"], ["Approved one"]]);
});

test("the chain check passes, then names an event that was altered in the database", async ({
  openPage,
  program,
  server,
}) => {
  const student = await program.as(program.student);
  await student.saveEntries([{}, {}]);
  const site = await inOffice(openPage, program, "/site/audit");
  await site.press("Check the chain");
  await site.see(/Intact: \d+ events of 2 students/);

  await server.context
    .db("events")
    .where({ studentId: student.user.id, seq: 1 })
    .update({ action: "delete" });
  await site.choose("Student", student.user.name);
  await site.see("Submitted an entry");
  await site.press("Check the chain");

  await site.see(`${student.user.name}: event 1 was altered.`);
  await site.inspect("audit");
});

test("a broadcast reaches the students, and an empty one is not sent", async ({ openPage, program }) => {
  const site = await inOffice(openPage, program, "/site/broadcast");
  await site.fill("Title", "Room change");
  await site.press("Send");
  await site.see("The message is empty.");
  await site.fill("Message", "Friday's lab is in room 4.");
  await site.press("Send");
  await site.press("Send broadcast");

  await site.see("Sent to 2 students.");
  await site.see("Read by 0 of 2");
  await site.inspect("broadcast");
  expect((await (await program.as(program.student)).pull()).messages).toMatchObject([
    { title: "Room change" },
  ]);
});

test("an import names its bad lines, asks about unclear dates, and changes nothing until confirmed", async ({
  openPage,
  program,
}) => {
  const site = await inOffice(openPage, program, "/site/imports?kind=placements");
  const [header] = await site.download("Template");
  const fileFor = (email) =>
    `${header}\n${email},North Clinic,clinic,01/03/2031,04/06/2031,${program.preceptor.email}`;

  await site.chooseFile(fileFor("nobody@example.org"));
  await site.see("nobody@example.org is not a student here.");
  await site.inspect("import-faults");
  await site.chooseFile(fileFor(program.student.email));
  await site.see(/or 2031-04-06, or say which part comes first.$/);
  await site.choose("How are the dates in this file written?", "Day first (31/03/2027)");
  await site.see("1 March 2031 to 4 June 2031");
  await site.inspect("import-preview");
  await site.control("Placements (2)").waitFor();
  await site.press("Import");

  await site.see("Imported: 1 new.");
  await site.control("Placements (3)").waitFor();
});

test("a coordinator finds who has no PIN, corrects their address and switches a login off", async ({
  openPage,
  program,
}) => {
  const [typo, right] = ["typo", "right"].map((word) => `${word}.${program.coordinator.email}`);
  await (
    await program.as(program.coordinator)
  ).ask("POST /staff/imports/staff", `name,email,role\nNell New,${typo},preceptor`);
  const site = await inOffice(openPage, program, "/site/people");
  await site.see("Nell New");
  await site.inspect("people");

  await site.press("No PIN (1)");
  await site.press("Correct address of Nell New");
  await site.fill("E-mail address", program.student.email);
  await site.press("Save address");
  await site.see("Someone else already has a login with that address.");
  await site.fill("E-mail address", right);
  await site.press("Save address");
  await site.see("Address saved.");
  const theirs = await signInToSite(await openPage(), program, { email: right });
  await theirs.see("You need a PIN to sign on a student's phone.");

  await site.press("Switch off Nell New");
  await site.press("Switch off");
  await site.control("Switched off (1)").waitFor();
  await theirs.page.reload();
  await theirs.field("E-mail address").waitFor();
});
