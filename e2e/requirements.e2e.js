import { importSheets, PARAMEDIC_SHEETS } from "../backend/testing/curriculum.js";
import { expect, screenshot, test } from "./support/index.js";
import { doubleText, textPastTheEdge } from "./support/largeText.js";
import { handOver, preceptorOf, signAs } from "./support/signing.js";
import { signInToSite } from "./support/site.js";

const curriculumAsking = (minimum) => ({
  skills: ["code,title,category,requiredCount", "IV,IV access,Core,1"],
  requirements: [
    "code,title,group,counts,minimum,skills",
    `LIVE,Live cannulas,Patients,entries,${minimum},IV`,
  ],
});

test("a student goes from an empty log to a transcript, which a new curriculum leaves as it is", async ({
  phone,
  openPage,
  program,
}) => {
  const coordinator = await program.as(program.coordinator);
  await importSheets(coordinator, curriculumAsking(1));
  await phone.signIn();
  await phone.see("0 of 2 requirements met");

  await phone.goOffline();
  await phone.openTab("Skills");
  await phone.tap(/^IV access/);
  await phone.tap("Log this skill");
  await phone.tap("Performed");
  await phone.tap(/^Submit/);
  await phone.see("IV · 1 awaiting sign-off");
  await phone.tap("Back");
  await phone.openTab("Log");
  await handOver(phone);
  await signAs(phone, await preceptorOf(program));
  await phone.tap("Done");
  await phone.goOnline();
  await phone.see("2 of 2 requirements met");

  const { user } = await program.as(program.student);
  const transcript = `/site/class/${user.id}/transcript`;
  const site = await signInToSite(await openPage(), program, program.coordinator, transcript);
  await site.press("Record as finished");
  await site.press("Attest and freeze");
  await site.see(`Attested by ${program.coordinator.name}`);
  const frozen = await site.page.getByRole("main").innerText();
  expect(frozen).toContain("Live cannulas");

  await importSheets(coordinator, curriculumAsking(5));

  await site.page.reload();
  await site.see("Attested by");
  expect(await site.page.getByRole("main").innerText()).toBe(frozen);
  await phone.sync();
  await phone.see("Finished · 2 of 2 requirements met");
  await phone.openTab("Skills");
  await phone.tap("Requirements");
  await phone.see("1/1");
  await phone.expectAccessible();
  await phone.screenshot("requirements-finished");
});

test("with no signal, a paramedic student sees what to look out for and what each patient counts towards", async ({
  phone,
  program,
}) => {
  const coordinator = await program.as(program.coordinator);
  const credits = ["studentEmail,code,amount,reason", `${program.student.email},AGE-PED,16,Paper logbook`];
  await importSheets(coordinator, { ...PARAMEDIC_SHEETS, credits });
  const student = await program.as(program.student);
  const toddler = {
    ...{ type: "patient_contact", skillId: null, patientAgeBand: "child", patientSex: "male" },
    tags: ["toddler", "trauma"],
  };
  const [, ...signed] = await student.saveEntries([toddler, toddler, toddler]);
  await coordinator.signOff(signed);
  await phone.signIn();
  await phone.goOffline();

  await phone.openTab("Skills");
  await phone.tap("Requirements");
  await phone.see("Look out for");
  await phone.see("1 awaiting sign-off · 16 as credit");
  await phone.expectAccessible();
  await phone.screenshot("requirements");

  await phone.tap(/^Pediatric patients.*18\/30/);
  await phone.see(/^Required: 30 patients, tagged Neonate, /);
  await expect.poll(() => phone.text("Verified").count()).toBe(2);
  await phone.expectAccessible();
  await phone.screenshot("requirement");

  await phone.tap(/Verified/);
  await phone.see("Counts towards");
  await phone.expectAccessible();
  await phone.screenshot("counts-towards");
});

test("requirements fit a narrow phone with their text doubled", async ({ openPhone, program }) => {
  await importSheets(await program.as(program.coordinator), {
    requirements: ["code,title,group,counts,minimum", "H,Practice hours,Practice,hours,2300"],
    credits: ["studentEmail,code,amount,reason", `${program.student.email},H,1164.5,Paper logbook`],
  });
  await (await program.as(program.student)).saveShifts([{}]);
  const phone = await openPhone({ viewport: { width: 320, height: 1000 } });
  await phone.signIn();
  await phone.openTab("Skills");

  for (const [control, lastToShow, name] of [
    ["Requirements", "Look out for", "requirements"],
    [/^Practice hours/, "Submitted", "requirement"],
  ]) {
    await phone.tap(control);
    await phone.see(lastToShow);
    await phone.page.evaluate(doubleText);
    await screenshot(phone.page, `large-text-${name}`);
    expect(await phone.page.evaluate(textPastTheEdge)).toEqual([]);
  }
});
