import { anInstallation, startCommand } from "../backend/testing/cli.js";
import { expect, expectAccessible, screenshot, test } from "./support/index.js";
import { PHONE_SIZE, phoneIn } from "./support/phone.js";
import { drawSignature, signAs } from "./support/signing.js";
import { siteIn } from "./support/site.js";

const LAPTOP_SIZE = { width: 1366, height: 768 };

/** Runs the demo command, and opens its start page. `phone` is the app in the page's frame. */
async function openStartPage(openPage, viewport) {
  const { url } = await startCommand(await anInstallation(), "demo");
  const page = await openPage({ viewport });
  await page.goto(url);
  const frame = page.frame({ url: /\/app\// });
  return { page, frame, phone: phoneIn(Object.assign(frame, { mouse: page.mouse })) };
}

async function logAndHandOver(phone) {
  await phone.tap("New entry");
  await phone.tap("IV access");
  await phone.tap("Performed");
  await phone.tap("Submit for sign-off");
  await phone.tap(/^Sign off 1 item/);
  await phone.tap(/^Hand over/);
}

test("a newcomer does the main job by the start page's five steps", async ({ openPage }) => {
  const { page, frame, phone } = await openStartPage(openPage, LAPTOP_SIZE);
  const noSignal = page.getByRole("switch", { name: "No signal" });
  const textOf = (id) => page.locator(id).textContent();

  await page.getByRole("button", { name: "Sign in as a new student" }).click();
  await phone.see(/^Synced /);
  await noSignal.check();
  const calls = [];
  page.on("request", (request) => request.resourceType() === "xhr" && calls.push(request.url()));

  await logAndHandOver(phone);
  await signAs(phone, { name: await textOf("#preceptor-name"), pin: await textOf("#preceptor-pin") });
  await phone.tap("Done");
  await phone.see("Signed, awaiting verification");
  await screenshot(page, "start-page-no-signal");
  expect(calls).toEqual([]);

  await noSignal.uncheck();

  await phone.seeNo("Signed, awaiting verification");
  await phone.openTab("Skills");
  await frame.getByRole("button", { name: "IV access" }).getByText("1/25").waitFor();
});

test("the start page signs staff in to the site while the phone has no signal", async ({ openPage }) => {
  const { page, phone } = await openStartPage(openPage, LAPTOP_SIZE);
  await page.getByRole("button", { name: "Sign in as Sam Demo" }).click();
  await phone.see(/^Synced /);
  await screenshot(page, "start-page");
  await expectAccessible(page);
  await page.getByRole("switch", { name: "No signal" }).check();

  const opening = page.context().waitForEvent("page");
  await page.getByRole("button", { name: "Sign in as Cora Demo" }).click();

  await (await opening).getByText("Carmen Demo").filter({ visible: true }).first().waitFor();
  await page.getByRole("list", { name: "Mail" }).getByText("cora@example.org").first().waitFor();
});

test("at a phone's width the start page fits, and says why it can't sign a second student in", async ({
  openPage,
}) => {
  const { page, phone } = await openStartPage(openPage, PHONE_SIZE);
  await page.getByRole("button", { name: "Sign in as Sam Demo" }).click();
  await phone.see(/^Synced /);

  await page.getByRole("button", { name: "Sign in as Alex Demo" }).click();

  await page.getByText("To change student, sign out in Profile.").waitFor();
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(PHONE_SIZE.width);
  await screenshot(page, "start-page-narrow");
});

test("a guest signs by the start page's further steps, from the phone to the mail to Verified", async ({
  openPage,
}) => {
  const { page, phone } = await openStartPage(openPage, LAPTOP_SIZE);
  const openedBy = async (control) =>
    siteIn((await Promise.all([page.context().waitForEvent("page"), control.click()]))[0]);
  await page.getByRole("button", { name: "Sign in as a new student" }).click();
  await phone.see(/^Synced /);
  await page.getByText("Then try a signer who has no PIN").click();
  const email = await page.locator("#guest-email").textContent();

  await logAndHandOver(phone);
  await phone.tap("Someone else");
  await phone.fill("Your name", "Jo Demo");
  await phone.fill("Your work e-mail", email);
  await drawSignature(phone);
  await phone.tap(/ as Jo Demo$/);
  await phone.see(/^The coordinator has yet to approve/);
  await phone.tap("Done");

  const desk = await openedBy(page.getByRole("button", { name: "Sign in as Cora Demo" }));
  await desk.goTo("Guest signers");
  await desk.page.getByRole("checkbox", { name: email }).check();
  await desk.press("Approve 1");
  await desk.press("Approve");

  const mail = page
    .getByRole("list", { name: "Mail" })
    .getByRole("listitem")
    .filter({ hasText: "/site/confirm" });
  await mail.locator("summary").click();
  await expectAccessible(page);
  await screenshot(page, "start-page-guest");
  const link = await openedBy(mail.getByRole("link").first());
  await link.fill("Your full name", "Jo Demo");
  await link.press("Confirm 1 item");
  await link.see("1 decision recorded");

  await phone.openTab("Profile");
  await phone.tap("Sync now");
  await phone.openTab("Log");
  await phone.control(/IV access.*Verified/).waitFor();
});
