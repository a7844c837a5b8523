import { expect, test } from "./support/index.js";
import {
  AWAITING,
  drawSignature,
  HAND_BACK,
  handOver,
  PIN_FIELD,
  preceptorOf,
  signAs,
  statusesOn,
  toSignStep,
  withSubmitted,
} from "./support/signing.js";

const card = (phone, { title }) => phone.page.getByRole("group", { name: title, exact: true });
const line = (phone, skill) => card(phone, skill).getByRole("checkbox");

test("ten items with one rejection take one PIN, one signature and five taps", async ({ phone, program }) => {
  const { student, skills, preceptor } = await withSubmitted({ phone, program }, 10);
  await handOver(phone);
  expect(await phone.control(/Attendance/).count(), "the preceptor sees no tabs").toBe(0);
  phone.taps = 0;

  await phone.tap(line(phone, skills[6]));
  await phone.tap("Needs more detail.");
  await phone.screenshot("sitting-rejection");
  await phone.tap("Approve 9, reject 1");
  await phone.tap(preceptor.name);
  await phone.fill(PIN_FIELD, preceptor.pin);
  await drawSignature(phone);
  await phone.tap(`Sign as ${preceptor.name}`);

  await phone.see("PIN verified");
  expect(phone.taps).toBe(5);
  const { entries, messages } = await student.pull();
  expect(entries.filter(({ status }) => status === "verified")).toHaveLength(9);
  expect(entries.find(({ status }) => status === "rejected").skillId).toBe(skills[6].id);
  expect(messages.map(({ body }) => body)).toEqual(["Needs more detail."]);
  await phone.screenshot("hand-back");
});

test("each fault is told beside its field, and the other input stays", async ({ phone, program }) => {
  const { skills, preceptor } = await withSubmitted({ phone, program }, 6);
  await handOver(phone);
  const reason = card(phone, skills[0]).getByText(/^Say why you are rejecting/);
  await phone.tap(line(phone, skills[0]));
  await line(phone, skills[5]).scrollIntoViewIfNeeded();

  await phone.tap("Approve 5, reject 1");

  await phone.expectInSight(/^Say why you are rejecting/);
  await phone.expectAccessible();
  await phone.screenshot("sitting-errors-top");
  await phone.fill("Why are you rejecting this?", "Say which side.");
  await reason.waitFor({ state: "detached" });
  await phone.tap("Approve 5, reject 1");
  await phone.fill(PIN_FIELD, preceptor.pin.slice(0, 4));
  await drawSignature(phone, [{ x: 300, y: 120 }]);
  await phone.tap("Sign");
  for (const problem of [
    "Choose your name.",
    "Enter all 6 digits of your PIN.",
    "Draw your signature in the box.",
  ]) {
    await phone.see(problem);
  }
  expect(await phone.field(PIN_FIELD).inputValue()).toBe(preceptor.pin.slice(0, 4));
  await phone.screenshot("sitting-errors");
  await signAs(phone, preceptor);
  await phone.see("Approved 5, rejected 1");
});

test("on a small phone, a missing reason is shown under a long item", async ({ openPhone, program }) => {
  const phone = await openPhone({ viewport: { width: 320, height: 640 } });
  await withSubmitted({ phone, program }, 1, () => ({ narrative: "A careful account of it. ".repeat(30) }));
  await handOver(phone);
  await phone.tap("Reject");

  await phone.tap("Reject 1");

  await phone.expectInSight(/^Say why you are rejecting/);
});

test("with a signal, a wrong PIN is retyped without redoing the rest", async ({ phone, program }) => {
  const { student, skills, preceptor } = await withSubmitted({ phone, program }, 2);
  await handOver(phone);
  await phone.tap(line(phone, skills[1]));
  await phone.tap("I did not see this.");

  await signAs(phone, { ...preceptor, pin: preceptor.wrongPin });

  await phone.see(/^That PIN was not accepted/);
  expect(await phone.field(PIN_FIELD).inputValue()).toBe("");
  await phone.screenshot("sitting-wrong-pin");
  await phone.fill(PIN_FIELD, preceptor.pin);
  await phone.tap(`Sign as ${preceptor.name}`);
  await phone.see("PIN verified");
  expect(await statusesOn(student)).toEqual(["rejected", "verified"]);
  await phone.tap("Done");
  await phone.see("Fix 1 rejected entry");
  expect(await phone.text(/^Not signed/).count()).toBe(0);
});

test("with no signal, a sitting asks for the PIN twice and catches a slip", async ({ phone, program }) => {
  const { student, preceptor } = await withSubmitted({ phone, program }, 2);
  await phone.goOffline();
  await handOver(phone);
  await toSignStep(phone);

  await phone.fill(PIN_FIELD, preceptor.wrongPin);
  await phone.field("Your PIN again").waitFor();
  await phone.screenshot("sitting-twice");
  await phone.page.keyboard.type(preceptor.pin);

  await phone.see("The two PINs were different. Type your PIN again.");
  await signAs(phone, preceptor, { twice: true });
  await phone.see(HAND_BACK);
  await phone.goOnline();
  await expect.poll(() => statusesOn(student)).toEqual(["verified", "verified"]);
});

test("a signal that goes in the middle of a sitting also brings the second PIN", async ({
  phone,
  program,
}) => {
  const { preceptor } = await withSubmitted({ phone, program }, 2);
  await handOver(phone);
  await toSignStep(phone);
  await phone.tap(preceptor.name);
  await phone.fill(PIN_FIELD, preceptor.pin);
  await drawSignature(phone);
  await phone.field("Your PIN again").waitFor({ state: "detached" });

  await phone.goOffline();
  await phone.tap(/^Sign as/);

  await phone.see("Type your PIN once more.");
  await phone.fill("Your PIN again", preceptor.pin);
  await phone.tap(/^Sign as/);
  await phone.see(AWAITING);
});

test("five wrong PINs lock that preceptor, and another can still sign", async ({ phone, program }) => {
  const { preceptor } = await withSubmitted({ phone, program }, 1);
  await handOver(phone);
  await phone.tap(preceptor.name);
  await drawSignature(phone);

  for (let tries = 0; tries < 5; tries += 1) {
    await phone.fill(PIN_FIELD, preceptor.wrongPin);
    await phone.tap(/^Approve 1/);
    await phone.see(tries < 4 ? /^That PIN was not accepted/ : /is locked until/);
  }

  await phone.control(/^Approve 1/).waitFor();
  await phone.see(`${preceptor.name} (locked)`);
  await phone.see(new RegExp(`We will mail a link to ${preceptor.email}`));
  await phone.expectAccessible();
  await phone.screenshot("sitting-locked");
  const colleague = await preceptorOf(program, 1);
  await phone.tap(colleague.name);
  await phone.page.getByRole("img", { name: "Signature pad, empty" }).waitFor();
  await signAs(phone, colleague);
  await phone.see("PIN verified");
});

test("the preceptor sees shifts and long text in full, and no journal unless it is ticked", async ({
  phone,
  program,
}) => {
  const student = await program.as(program.student);
  const narrative = `${"Talked the patient through each step. ".repeat(105)}The end.`;
  await student.saveShifts([{}]);
  await student.saveEntries([{ type: "journal", skillId: null, role: null, narrative: "A hard night." }]);
  const { preceptor } = await withSubmitted({ phone, program }, 1, () => ({
    narrative,
    patientAgeBand: "older_adult",
  }));

  await phone.tap(/^Sign off 3 items/);
  await phone.see("2 of 3 ticked");
  await phone.expectAccessible();
  await phone.screenshot("sitting-picker");
  await phone.tap("Hand over 2 items");

  await phone.see("Shift, 8 h");
  expect(await phone.text("A hard night.").count()).toBe(0);
  await phone.expectAccessible();
  await phone.screenshot("sitting");
  await phone.see(narrative);
  await signAs(phone, preceptor);
  await phone.see("PIN verified");
  expect((await student.pull()).shifts[0].status).toBe("verified");
});

test("closing a sitting that has begun asks first, and leaves no PIN behind", async ({ phone, program }) => {
  const { preceptor } = await withSubmitted({ phone, program }, 1);
  await handOver(phone);
  await phone.fill(PIN_FIELD, preceptor.pin);
  await drawSignature(phone);

  await phone.tap("Close");
  await phone.tap("Keep signing");
  await phone.page.getByRole("img", { name: "Signature pad, signed" }).waitFor();
  await phone.tap("Close");
  await phone.tap("Leave");

  await handOver(phone);
  expect(await phone.field(PIN_FIELD).inputValue()).toBe("");
});

test("a finger on the pad draws, and doesn't scroll the page", async ({ openPhone, program }) => {
  const phone = await openPhone({ hasTouch: true });
  await withSubmitted({ phone, program }, 1, () => ({ narrative: "A careful account of it. ".repeat(60) }));
  await handOver(phone);
  const pad = phone.page.getByRole("img", { name: /^Signature pad/ });
  await pad.scrollIntoViewIfNeeded();
  const before = await pad.boundingBox();
  const screen = await phone.page.context().newCDPSession(phone.page);
  const touch = (type, ...touchPoints) => screen.send("Input.dispatchTouchEvent", { type, touchPoints });

  await touch("touchStart", { x: before.x + 100, y: before.y + 10 });
  for (let down = 20; down < 120; down += 10)
    await touch("touchMove", { x: before.x + 100, y: before.y + down });
  await touch("touchEnd");

  await phone.page.getByRole("img", { name: "Signature pad, signed" }).waitFor();
  expect(await pad.boundingBox()).toEqual(before);
});
