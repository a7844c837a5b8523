import { expect, test } from "./support/index.js";
import { PHONE_SIZE } from "./support/phone.js";
import { HAND_BACK, handOver, PIN_FIELD, signAs, withSubmitted } from "./support/signing.js";
import { signInToSite } from "./support/site.js";

const UNSAFE = "Not safe yet. Repeat it with me.";

test("a rejection under a wrong PIN is shown on the phone and in Review, and is confirmed there", async ({
  phone,
  program,
  openPage,
}) => {
  const { student, preceptor } = await withSubmitted({ phone, program }, 1);
  const unconfirmed = `Rejected by ${preceptor.name} (unconfirmed)`;
  await phone.goOffline();
  await handOver(phone);
  await phone.tap("Reject");
  await phone.tap(UNSAFE);
  await signAs(phone, { ...preceptor, pin: preceptor.wrongPin });
  await phone.see(HAND_BACK);
  await phone.goOnline();
  await phone.see(/^That PIN was not accepted/);
  await phone.screenshot("sitting-not-signed");

  await phone.tap("Sign again");
  await phone.see(unconfirmed);
  await phone.see(`Reject 1 as ${preceptor.name}`);
  await phone.expectAccessible();
  await phone.screenshot("sitting-again");

  const site = await signInToSite(await openPage({ viewport: PHONE_SIZE }), program, program.preceptor);
  await site.see(unconfirmed);
  expect(await site.field("All 0 not rejected before").isDisabled()).toBe(true);
  await site.inspect("review-unconfirmed");
  await site.press("Approve");
  await site.see("1 item was rejected before.");
  await site.inspect("approve-rejected-before");
  await site.press("Cancel");
  await site.press("Reject");
  await site.press("Reject");
  await site.see("Nothing is waiting");
  expect((await student.pull()).entries).toMatchObject([
    { status: "rejected", signOffs: [{ comment: UNSAFE }] },
  ]);
});

test("a tap on the PIN's boxes reaches its input, and no pixel depends on what that holds", async ({
  phone,
  program,
}) => {
  await withSubmitted({ phone, program }, 1);
  await handOver(phone);
  const field = phone.field(PIN_FIELD);
  await field.click();
  await phone.page.keyboard.type("123");
  // Where digits would be, clear of the boxes' corners, which a repaint may shade differently.
  const { x, y, width, height } = await field.boundingBox();
  const picture = () => phone.page.screenshot({ clip: { x, y: y + 12, width, height: height - 24 } });
  const before = await picture();

  await field.evaluate((input) => Object.assign(input, { type: "text", value: "888" }));

  expect((await picture()).equals(before)).toBe(true);
  await phone.screenshot("sitting-pin");
});
