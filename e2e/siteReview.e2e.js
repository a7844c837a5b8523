import { MINUTE } from "@practicum-logbook/domain";
import { signIn } from "../backend/testing/server.js";
import { copyOf, entryOf, push, signed, store, submitEntries, upload } from "../backend/testing/work.js";
import { expect, test } from "./support/index.js";
import { PHONE_SIZE } from "./support/phone.js";
import { signInToSite, siteIn } from "./support/site.js";

const MARKUP = `<img src=x onerror="throw 1"> ${"unbroken".repeat(20)}`;

const onPhone = async (openPage, program, path) =>
  signInToSite(await openPage({ viewport: PHONE_SIZE }), program, program.preceptor, path);

const statusesOf = async (student) => {
  const { entries, shifts } = await student.pull();
  return [...entries, ...shifts].map(({ status }) => status).sort();
};

test("a preceptor on a phone rejects one item with a reason, and approves the rest at once", async ({
  openPage,
  program,
}) => {
  const student = await program.as(program.student);
  await student.saveEntries([{ narrative: MARKUP }, {}, { status: "draft" }]);
  await student.saveShifts([{}]);
  const site = await onPhone(openPage, program, "/site/review");
  await site.see(MARKUP);
  await site.see("Suggested score");
  await site.inspect("review");

  await site.press("Reject");
  await site.press("Reject");
  await site.see("Say why you are rejecting this");
  await site.inspect("reject");
  await site.fill("What should the student fix?", "Say which arm.");
  await site.press("Reject");
  await site.page.getByLabel("All 2").check();
  await site.press("Approve 2");
  await site.press("Approve");

  await site.see("Nothing is waiting");
  expect(await statusesOf(student)).toEqual(["draft", "rejected", "verified", "verified"]);
  expect((await student.pull()).messages).toMatchObject([{ body: "Say which arm." }]);
});

test("an entry that was corrected after it was read is not signed", async ({ openPage, program }) => {
  const student = await program.as(program.student);
  const [entry] = await student.saveEntries([{ narrative: "As first written." }]);
  const site = await onPhone(openPage, program);
  await site.press("Approve");
  await (await program.as(program.coordinator)).editEntry(entry, { narrative: "As corrected." });

  await site.press("Approve");

  await site.see(/1 item changed .* not recorded/);
  await site.see("As corrected.");
  expect(await statusesOf(student)).toEqual(["submitted"]);
});

test("feedback outlasts a lost connection and a lapsed session", async ({ openPage, program, server }) => {
  const student = await signIn(server, program.student.email);
  await submitEntries(student, 1);
  const site = await onPhone(openPage, program);
  await site.press("Feedback");
  await site.fill("Your feedback", "Add the flow rate.");

  await site.page.context().setOffline(true);
  await site.press("Send feedback");
  await site.page.getByRole("dialog").getByText("The server can't be reached.").waitFor();
  server.clock.advance(16 * MINUTE);
  await site.page.context().setOffline(false);
  await site.press("Send feedback");

  await site.see("Feedback sent.");
  expect((await student.ask("GET /sync/pull")).messages).toMatchObject([{ body: "Add the flow rate." }]);
});

test("a coordinator opens a photo, then corrects and scores the entry", async ({
  openPage,
  program,
  server,
}) => {
  const page = await openPage();
  const student = await signIn(server, program.student.email);
  const photoIds = await upload(student, await page.screenshot({ type: "jpeg" }));
  const [entry] = await store(student, entryOf(student, { photoIds }));
  const site = await signInToSite(page, program, program.coordinator, "/site/review");

  await site.press("Photo 1");
  await expect
    .poll(() =>
      page
        .getByRole("dialog")
        .getByRole("img")
        .evaluate((image) => image.naturalWidth),
    )
    .toBe(1280);
  await site.press("Close");
  await site.press("Correct");
  await site.fill("Date and time", "2001-01-01T09:00");
  await site.press("Save correction");
  await site.see("This date is outside the placement");
  await site.inspect("correct");
  await site.fill("Date and time", entry.occurredAt.slice(0, 16));
  await site.choose("Role", "Assisted");
  await site.field("Keep photo 1").uncheck();
  await site.press("Save correction");
  await site.control("Photo 1").waitFor({ state: "detached" });
  await site.press("Score");
  await site.fill("Score, from 0 to 100", "0");
  await site.press("Save score");
  await site.see("Score saved.");

  expect(await copyOf(student, entry)).toMatchObject({
    role: "assisted",
    score: 0,
    photoIds: [],
    occurredAt: entry.occurredAt,
  });
});

test("a preceptor follows the mail's link, disowns a sign-off and changes their PIN", async ({
  openPage,
  program,
  server,
}) => {
  const student = await signIn(server, program.student.email);
  const [entry, other] = await submitEntries(student, 2);
  await push(
    student,
    await signed(student, program.preceptor, entry),
    await signed(student, program.preceptor, other, { pin: "000000" }),
  );
  const site = await onPhone(openPage, program, "/site/signed");
  await site.see("Wrong PIN: not counted");
  await site.page.getByRole("img", { name: "Signature" }).locator("path[d]").first().waitFor();
  await site.inspect("signed");

  await site.press("I did not sign this");
  await site.press("Disown");
  await site.press("Change my PIN");
  expect((await copyOf(student, entry)).status).toBe("submitted");

  await site.fill("New PIN", "123456");
  await site.press("Save PIN");
  await site.see("too easy to guess");
  await site.fill("New PIN", "583920");
  await site.fill("The same PIN again", "583921");
  await site.press("Save PIN");
  await site.see("The two PINs differ.");
  await site.inspect("pin");
  await site.fill("The same PIN again", "583920");
  await site.press("Save PIN");
  await site.see("Your PIN is set.");
  expect(
    await push(student, await signed(student, { ...program.preceptor, pin: "583920" }, entry)),
  ).toMatchObject([{ result: "accepted" }]);
});

test("a preceptor gets only a preceptor's pages, and leaves no session behind", async ({
  openPage,
  program,
}) => {
  const site = await onPhone(openPage, program, "/site/people");
  await site.see("There is nothing here for your login");
  expect(await site.page.evaluate(() => localStorage.length)).toBe(0);

  await site.press("Menu");
  expect(await site.page.getByRole("dialog").getByRole("link").allInnerTexts()).toEqual([
    "Review",
    "My students",
    "Signed in my name",
    "Sign-off PIN",
  ]);
  await site.inspect("menu");
  await site.press("Sign out");
  await site.field("E-mail address").waitFor();
  await site.page.reload();
  await site.field("E-mail address").waitFor();
  await site.inspect("sign-in");
});

test("a student is sent to the app, and a stranger is told that they have no login", async ({
  openPage,
  program,
}) => {
  const site = await signInToSite(await openPage(), program, program.student);
  await site.see("This site is for staff.");

  await site.press("Get a new code, or change the address");
  await site.fill("E-mail address", "nobody@example.org");
  await site.press("Send me a code");
  await site.see("Your program has not created this login");
});

test("a code still works after the page was closed to read it", async ({ openPage, program }) => {
  const { email } = program.preceptor;
  const code = await program.codeMailedBy({ email }, () => program.ask("POST /auth/code", { email }));
  const site = siteIn(await openPage());
  await site.page.goto(`${program.url}/site/pin`);

  await site.fill("E-mail address", email);
  await site.press("I already have a code");
  await site.fill("Code", code);
  await site.page.getByLabel("Keep me signed in").check();
  await site.press("Sign in");

  await site.see("Change your PIN");
  const secondTab = siteIn(await site.page.context().newPage());
  await secondTab.page.goto(`${program.url}/site/review`);
  await secondTab.press("Sign out");
  await site.field("E-mail address").waitFor();
});
