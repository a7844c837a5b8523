import { expect, test } from "./support/index.js";
import {
  AWAITING,
  HAND_BACK,
  handOver,
  preceptorOf,
  signAs,
  statusesOn,
  withSubmitted,
} from "./support/signing.js";

const row = (phone, { title }) => phone.page.getByRole("button", { name: title }).filter({ visible: true });

async function signOneOffline(phone, skill, preceptor) {
  await phone.goOffline();
  await phone.tap(row(phone, skill));
  await phone.tap("Sign off now");
  await signAs(phone, preceptor);
  await phone.see(HAND_BACK);
  await phone.tap("Done");
}

test("check 4: a preceptor's approval with no signal makes the entry signed_pending", async ({
  phone,
  program,
}) => {
  const { student, skills, preceptor } = await withSubmitted({ phone, program }, 1);

  await signOneOffline(phone, skills[0], preceptor);

  await phone.see(AWAITING);
  await phone.see(`Approved by ${preceptor.name}`);
  expect(await phone.control("Sign off now").count()).toBe(0);
  expect(await statusesOn(student)).toEqual(["submitted"]);
});

test("check 5: a right PIN is verified at sync, and the skill's count rises by 1", async ({
  phone,
  program,
}) => {
  const { skills, preceptor } = await withSubmitted({ phone, program }, 1);
  const [skill] = skills;
  await signOneOffline(phone, skill, preceptor);
  await phone.tap("Back");
  await phone.openTab("Skills");
  await row(phone, skill).getByText(`0/${skill.requiredCount}`).waitFor();

  await phone.goOnline();

  await row(phone, skill).getByText(`1/${skill.requiredCount}`).waitFor();
  await phone.tap(row(phone, skill));
  await phone.see("Verified");
});

test("check 6: a wrong PIN returns the entry to submitted, with a notice", async ({ phone, program }) => {
  const { student, skills, preceptor } = await withSubmitted({ phone, program }, 1);
  await signOneOffline(phone, skills[0], { ...preceptor, pin: preceptor.wrongPin });
  await phone.see(AWAITING);

  await phone.goOnline();

  await phone.see(`Not signed: ${skills[0].title}`);
  await phone.seeNo(AWAITING);
  expect(await statusesOn(student)).toEqual(["submitted"]);

  await phone.tap("Sign again");
  await signAs(phone, preceptor);
  await phone.see("PIN verified");
  expect(await statusesOn(student)).toEqual(["verified"]);
});

test("the main job: log a skill with no signal, have it signed, sync, and see it count", async ({
  phone,
  program,
}) => {
  const student = await program.as(program.student);
  const skill = student.skills[2];
  await phone.signIn();
  await phone.goOffline();

  await phone.tap("New entry");
  await phone.tap(/^Skill: /);
  await phone.tap(phone.page.getByRole("radio", { name: skill.title }));
  await phone.tap("Performed");
  await phone.fill("Narrative", "Explained each step, and checked again after five minutes.");
  await phone.tap("Submit for sign-off");
  await handOver(phone);
  await signAs(phone, await preceptorOf(program));
  await phone.see(AWAITING);
  await phone.expectAccessible();
  await phone.screenshot("hand-back-offline");
  await phone.tap("Done");
  await row(phone, skill).getByText(AWAITING).waitFor();
  expect(await statusesOn(student)).toEqual([]);

  await phone.goOnline();

  await row(phone, skill).getByText("Verified").waitFor();
  await phone.openTab("Skills");
  await row(phone, skill).getByText(`1/${skill.requiredCount}`).waitFor();
  expect(await statusesOn(student)).toEqual(["verified"]);
});
