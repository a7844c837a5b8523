import { importSheets, PARAMEDIC_SHEETS, verify } from "../backend/testing/curriculum.js";
import { signIn } from "../backend/testing/server.js";
import { entryOf, shiftOf } from "../backend/testing/work.js";
import { expect, screenshot, test } from "./support/index.js";
import { signInToSite } from "./support/site.js";

/** The paramedic curriculum, and a student who has a patient, a shift, some credit, and a vital signs check. */
async function partWayThrough(server, program) {
  const coordinator = await signIn(server, program.coordinator.email);
  const credits = ["studentEmail,code,amount,reason", `${program.student.email},FIELD-HOURS,120.5,Transfer`];
  await importSheets(coordinator, { ...PARAMEDIC_SHEETS, credits });
  const student = await signIn(server, program.student.email);
  await verify(
    student,
    coordinator,
    entryOf(student, { skillId: student.skills.find(({ code }) => code === "BLS-21").id, attempts: 2 }),
    entryOf(student, { type: "patient_contact", skillId: null, tags: ["neonate"] }),
    shiftOf(student, 9, 1),
  );
  return student;
}

test("faculty follow a class by requirement, message who is behind, and print it for an accreditor", async ({
  openPage,
  program,
  server,
}) => {
  const student = await partWayThrough(server, program);
  const site = await signInToSite(await openPage(), program, program.coordinator);
  await site.see("Patient ages");
  await site.control("Lab sheet").waitFor();
  await site.inspect("class-overview");
  await site.press("Field");
  await site.see("120.5/360");

  await site.goTo("Needs attention");
  await site.see(/At this pace/);
  await site.inspect("attention");
  await site.press(`Message ${student.user.name}`);
  await site.fill("Your message", "Come and see me.");
  await site.press("Send");
  await site.see("Message sent.");

  await site.goTo("Reports");
  await site.press("Table for an accreditor");
  await site.page.getByRole("row", { name: /BLS-21.*1 of 2.*50%/ }).waitFor();
  await site.inspect("accreditation");
  expect(await site.download("Download CSV")).toHaveLength(1 + 2 * 107);
});

test("a cohort is kept from a change that would cost it, and a finished student's transcript stays", async ({
  openPage,
  program,
  server,
}) => {
  const { user } = await partWayThrough(server, program);
  const site = await signInToSite(await openPage(), program, program.coordinator, "/site/imports");
  await site.chooseFile(
    PARAMEDIC_SHEETS.skills.join("\n").replace("signs,Basic skills,1", "signs,Basic skills,5"),
  );
  await site.see("1 student would lose something");
  await site.inspect("import-losses");
  await site.press("Import for the others only");
  await expect.poll(() => site.field("Year 2").inputValue()).toBe("5");

  const transcript = `${program.url}/site/class/${user.id}/transcript`;
  await site.page.goto(transcript);
  await site.press("Record as finished");
  await site.press("Attest and freeze");
  await site.see("106 of 107 skills and requirements are unmet");
  await site.fill("Why may they finish with something unmet?", "Finished at another college.");
  await site.press("Attest and freeze");
  await site.see(`Attested by ${program.coordinator.name}`);
  await site.inspect("transcript");
  const frozen = await site.page.getByRole("main").innerText();

  await site.goTo("Imports");
  await site.choose("Year 2", "Follow the latest");
  await site.see("Year 2 follows the latest version.");
  await site.page.goto(transcript);
  await site.see("Attested by");
  expect(await site.page.getByRole("main").innerText()).toBe(frozen);
  await site.page.emulateMedia({ media: "print" });
  expect(await site.page.getByRole("button").count()).toBe(0);
  await screenshot(site.page, "site-transcript-print");

  await site.page.emulateMedia({ media: "screen" });
  await site.page.goto(`${program.url}/site/class/${user.id}?tab=shift`);
  await site.page.getByText("Shift, 8 h").click();
  await site.press("Overrule");
  await site.see("has finished, so their transcript counts it until a coordinator reopens that.");
  await site.fill("Reason", "Absent that day.");
  await site.press("Overrule");
  await site.see("Overruled.");
  await site.page.goto(transcript);
  await site.page.emulateMedia({ media: "print" });
  await site.see(/1 verified record has been overruled or disowned/);
});
