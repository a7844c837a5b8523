import { expect, test } from "./support/index.js";
import { preceptorOf, signAs } from "./support/signing.js";

test("the printed logbook shows a signature, and the student's markup as text", async ({
  phone,
  program,
}) => {
  const narrative = 'Saturation <92% & falling. <b>Not bold</b><img src="x">';
  await (await program.as(program.student)).saveEntries([{ narrative }]);
  await phone.signIn();
  await phone.goOffline();
  await phone.tap("Sign off 1 item");
  await phone.tap("Hand over 1 item");
  await signAs(phone, await preceptorOf(program));
  await phone.tap("Done");
  await phone.openTab("Profile");
  // A browser with no printer would close its dialog, and the page with it, at once.
  await phone.page.evaluate(() => {
    const keep = ({ target }) => (window.printed ??= target.srcdoc);
    document.addEventListener("load", keep, true);
  });

  await phone.tap("Print");

  const printed = await phone.page.waitForFunction(() => window.printed);
  const paper = await phone.page.context().newPage();
  await paper.setContent(await printed.jsonValue());
  expect(await paper.locator("article .text").textContent()).toBe(narrative);
  expect(await paper.locator("article .status").textContent()).toMatch(/^NOT VERIFIED/);
  expect(await paper.locator("article use").evaluate((drawing) => drawing.getBBox().width)).toBeGreaterThan(
    400,
  );
});
