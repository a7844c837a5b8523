import { expect, test } from "./support/index.js";
import { preceptorOf, signAs } from "./support/signing.js";

// A browser with no printer would close its dialog, and the page with it, at once.
const keepPrinted = ({ page }) =>
  page.evaluate(() => {
    window.printed = [];
    const keep = ({ target }) => target.srcdoc && window.printed.push(target.srcdoc);
    document.addEventListener("load", keep, true);
  });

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
  await keepPrinted(phone);

  await phone.tap("Print");

  const printed = await phone.page.waitForFunction(() => window.printed[0]);
  const paper = await phone.page.context().newPage();
  await paper.setContent(await printed.jsonValue());
  expect(await paper.locator("article .text").textContent()).toBe(narrative);
  expect(await paper.locator("article .status").textContent()).toMatch(/^NOT VERIFIED/);
  expect(await paper.locator("article path").evaluate((drawing) => drawing.getBBox().width)).toBeGreaterThan(
    400,
  );
});

test("a long logbook is printed part by part", async ({ phone, program }) => {
  const student = await program.as(program.student);
  // Escaped, this is long enough for two parts.
  const narrative = "<<<< ".repeat(700);
  for (let batch = 0; batch < 5; batch += 1) await student.saveEntries(Array(50).fill({ narrative }));
  await phone.signIn();
  await phone.see("Sign off over 200 items");
  await phone.openTab("Profile");
  await keepPrinted(phone);

  await phone.tap("Print");
  await phone.see(/it comes in 2 parts/);
  await phone.control("Print part 1").scrollIntoViewIfNeeded();
  await phone.expectAccessible();
  await phone.screenshot("pdf-parts");
  await phone.tap("Print part 1");
  await phone.tap("Print part 2");

  const kickers = () =>
    phone.page.evaluate(() => window.printed.map((html) => html.match(/Part \d of \d/)[0]));
  await expect.poll(kickers).toEqual(["Part 1 of 2", "Part 2 of 2"]);
});
