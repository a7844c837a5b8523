import { aGuest, signByMail, tokensOf } from "../backend/testing/byMail.js";
import { aClass } from "../backend/testing/client.js";
import { importSheets, PARAMEDIC_SHEETS } from "../backend/testing/curriculum.js";
import { copyOf, decideOnline, entryOf, shiftOf, store, upload } from "../backend/testing/work.js";
import { expect, screenshot, test } from "./support/index.js";
import { PHONE_SIZE } from "./support/phone.js";
import { signInToSite, siteIn } from "./support/site.js";

const RATED = { assessment: 4, decisions: 4, communication: 5 };

async function aRatedClass(server) {
  const people = await aClass(server, 1);
  await importSheets(people.coordinator, { forms: PARAMEDIC_SHEETS.forms });
  return people;
}

const answer = ({ page }, question, name) =>
  page.getByRole("radiogroup", { name: question }).getByRole("radio", { name }).check();

async function openOnPhone(openPage, server, token) {
  const site = siteIn(await openPage({ viewport: PHONE_SIZE }));
  await site.page.goto(`${server.url}/site/confirm#${token}`);
  return site;
}

test("a coordinator approves a guest, who confirms at phone size", async ({ server, program, openPage }) => {
  const { student, coordinator } = await aRatedClass(server);
  const guest = aGuest();
  const desk = await signInToSite(await openPage(), program, coordinator, "/site/review");
  await desk.see("Nothing is waiting");
  expect(await desk.page.getByRole("link", { name: "Guest signers" }).count()).toBe(0);
  const photoIds = await upload(student, await desk.page.screenshot({ type: "jpeg" }));
  const [shift, entry] = await store(student, shiftOf(student, 9, 1), entryOf(student, { photoIds }));
  await signByMail(student, guest, [shift, entry], { answers: RATED });

  await desk.page.reload();
  await desk.goTo("Guest signers");
  await desk.page.getByRole("checkbox", { name: guest.email }).check();
  await desk.inspect("guests");
  await desk.press("Approve 1");
  await desk.press("Approve");
  await desk.see("Nobody is waiting");

  const site = await openOnPhone(openPage, server, (await tokensOf(server, guest))[0]);
  await site.see(`Confirm ${student.name}'s work`);
  await site.inspect("confirm");
  await site.press("Confirm 2 items");
  await site.see("Answer this to approve.");
  await site.see("Type your full name.");
  await screenshot(site.page, "site-confirm-unanswered");
  expect((await copyOf(student, shift)).status).toBe("submitted");

  await answer(site, "Safe throughout the shift?", "No");
  await site.page.getByRole("img", { name: "Photo 1" }).waitFor();
  await site.fill("Your full name", guest.name);
  await site.inspect("confirm-end");
  await site.press("Confirm 2 items");
  await site.see("2 decisions recorded");
  await site.inspect("confirmed");
  expect(await copyOf(student, shift)).toMatchObject({
    status: "verified",
    signOffs: [{ preceptorName: guest.name, answers: { ...RATED, safe: false } }],
  });
  await site.page.reload();
  await site.see("This link does not work any more");

  await desk.goTo("Needs attention");
  await desk.see("Was rated low. Safe throughout the shift?: No.");
  await desk.press(student.name);
  await desk.press("Evaluations");
  await desk.see("Needed little prompting (4 of 5)");
  await desk.inspect("evaluations");
  await desk.page.goto(`${server.url}/site/audit?studentId=${student.id}`);
  await desk.see(`To ${guest.email}. Approved on the phone`);
});

test("a link shows a patient as one card, whose skills are decided one by one", async ({
  server,
  openPage,
}) => {
  const { student, preceptor } = await aClass(server, 1);
  const contact = entryOf(student, { type: "patient_contact", skillId: null, narrative: "Short of breath." });
  const skill = entryOf(student, { contactId: contact.id });
  const { token } = await signByMail(
    student,
    preceptor,
    await store(student, skill, shiftOf(student, 9, 1), contact),
  );
  const site = await openOnPhone(openPage, server, token);
  const card = site.page.locator("section", { hasText: "Short of breath." });

  await card.getByRole("heading", { level: 3, name: student.skills[0].title }).waitFor();
  await card.getByRole("radio", { name: "Reject" }).last().check();
  await site.fill("What should the student fix?", "That was me.");
  await site.inspect("confirm-patient");
  await site.fill("Your full name", preceptor.name);
  await site.press("Confirm 3 items");

  await site.see("3 decisions recorded");
  expect((await copyOf(student, contact)).status).toBe("verified");
  expect((await copyOf(student, skill)).status).toBe("rejected");
});

test("pressing a link's buttons does nothing until a name is typed", async ({ server, openPage }) => {
  const { student, preceptor } = await aClass(server, 1);
  const [entry] = await store(student, entryOf(student));
  const { token } = await signByMail(student, preceptor, [entry], { decision: null });
  const site = await openOnPhone(openPage, server, token);

  await site.control("Confirm 1 item").waitFor();
  await screenshot(site.page, "site-confirm-one");
  for (const button of ["Confirm 1 item", "This was not me", "Report it"]) await site.press(button);
  await site.page.getByRole("dialog").getByText("Type your full name.").waitFor();
  expect(await copyOf(student, entry)).toMatchObject({ status: "submitted", awaiting: { state: "mailed" } });

  await site.fill("Your full name", preceptor.name);
  await site.press("Report it");
  await site.see("Nothing was verified");
  expect(await copyOf(student, entry)).toMatchObject({ status: "submitted", awaiting: null });
});

test("Review asks a shift's questions, and keeps what was given while one is missing", async ({
  server,
  program,
  openPage,
}) => {
  const { student, preceptor } = await aRatedClass(server);
  const [shift] = await store(student, shiftOf(student, 9, 1));
  await signByMail(student, preceptor, [shift], { answers: RATED });
  const site = await signInToSite(await openPage(), program, preceptor);

  await site.press("Approve");
  await site.fill("One thing to work on (optional)", "Handovers.");
  await site.press("Approve");
  await site.see("Answer this to approve.");
  await site.inspect("review-questions");
  await answer(site, "Safe throughout the shift?", "Yes");
  await site.press("Approve");

  await site.see("Approved 1 item.");
  expect((await copyOf(student, shift)).signOffs[0].answers).toEqual({
    ...RATED,
    safe: true,
    "work-on": "Handovers.",
  });
});

test("a corrected copy shows its original's rejection, and is approved only by choice", async ({
  server,
  program,
  openPage,
}) => {
  const { student, preceptor } = await aClass(server, 1);
  const original = entryOf(student);
  const [, copy] = await store(
    student,
    original,
    entryOf(student, { correctsId: original.id }),
    entryOf(student),
  );
  await decideOnline(preceptor, [original], "reject", "Not safe yet.");
  const { token } = await signByMail(student, preceptor, [copy], { decision: null });

  const site = await openOnPhone(openPage, server, token);
  await site.see("Not safe yet.");
  expect(await site.page.getByRole("radio", { checked: true }).count()).toBe(0);

  const desk = await signInToSite(await openPage(), program, preceptor, "/site/review");
  await desk.see("Not safe yet.");
  await desk.page.getByRole("checkbox", { name: /^All/ }).check();
  await desk.control("Approve 1").waitFor();
  await desk.inspect("review-corrected-copy");
});
