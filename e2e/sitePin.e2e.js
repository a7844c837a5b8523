import { LIMITS } from "@practicum-logbook/domain";
import { push, signed, submitEntries } from "../backend/testing/work.js";
import { expect, test } from "./support/index.js";
import { signInToSite } from "./support/site.js";

async function savePin(site, pin) {
  await site.field("New PIN").pressSequentially(pin);
  await site.field("The same PIN again").pressSequentially(pin);
  await site.press("Save PIN");
}

test("eight digits are not taken for a six-digit PIN", async ({ openPage, program }) => {
  const site = await signInToSite(await openPage(), program, program.preceptor, "/site/pin");

  await savePin(site, "58392017");

  await site.see("A PIN is exactly 6 digits.");
  expect(await site.page.getByText("Your PIN is set.").count()).toBe(0);
});

test("a locked preceptor is not told that a new PIN lets them sign", async ({ openPage, program }) => {
  const student = await program.as(program.student);
  for (const entry of await submitEntries(student, LIMITS.pinFailuresPerDay)) {
    await push(student, await signed(student, program.preceptor, entry, { pin: "000000" }));
  }
  const site = await signInToSite(await openPage(), program, program.preceptor, "/site/pin");

  await savePin(site, "583920");

  await site.see("Your PIN is set.");
  await site.see("signing on phones in your name is paused until");
  await site.inspect("pin-locked");
  expect(await site.page.getByText("You can now sign").count()).toBe(0);
});
