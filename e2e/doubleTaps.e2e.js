import { expect, test } from "./support/index.js";
import { signInToSite } from "./support/site.js";

/** Clicks at the middle of something, as the first or the second half of a double click. */
async function clickHalf(page, { x, y, width, height }, clickCount) {
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down({ clickCount });
  await page.mouse.up({ clickCount });
}

/** Taps a control, and taps the same spot again once `next` has appeared, as a person's slower finger does. */
async function doubleTap(phone, name, next) {
  const spot = await phone.control(name).boundingBox();
  await clickHalf(phone.page, spot, 1);
  await phone.control(next).waitFor();
  await clickHalf(phone.page, spot, 2);
}

test("the second tap of a double tap presses nothing on the next screen", async ({ phone, program }) => {
  const student = await program.as(program.student);
  await (await program.as(program.preceptor)).signOff(await student.saveEntries([{}]));
  await phone.signIn();
  await phone.tap(/^Oxygen therapy .*Verified/);

  await doubleTap(phone, "Log again", "Save draft");
  await phone.fill("Narrative", "The second patient");
  await doubleTap(phone, "Submit for sign-off", "New entry");

  await phone.sync();
  expect(await phone.control("Log").getAttribute("aria-selected")).toBe("true");
  await expect
    .poll(async () => (await student.pull()).entries.map(({ status }) => status).sort())
    .toEqual(["submitted", "verified"]);
});

test("on the site, a double click on Approve does not also confirm it", async ({ openPage, program }) => {
  const student = await program.as(program.student);
  await student.saveEntries([{}]);
  const site = await signInToSite(await openPage(), program, program.preceptor, "/site/review");
  await site.press("Approve");
  await site.see(/^Approve 1 item as/);

  await clickHalf(site.page, await site.control("Approve").boundingBox(), 2);

  await site.page.getByRole("dialog").getByRole("textbox").fill("Well kept.");
  await site.press("Approve");
  await site.see("Nothing is waiting");
  expect((await student.pull()).messages).toMatchObject([{ body: "Well kept." }]);
});
