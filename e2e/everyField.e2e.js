import { factsOf } from "@practicum-logbook/domain";
import { factsMissingFrom } from "@practicum-logbook/domain/testing";
import { aGuest, settleGuest, signByMail, tokensOf } from "../backend/testing/byMail.js";
import { saveEveryField, saveEveryFieldUnderPatient } from "./support/everyField.js";
import { expect, test } from "./support/index.js";
import { PHONE_SIZE } from "./support/phone.js";
import { signInToSite } from "./support/site.js";

const openReview = async (openPage, program) =>
  signInToSite(await openPage({ viewport: PHONE_SIZE }), program, program.preceptor, "/site/review");

const missingFrom = async (locator, record) =>
  factsMissingFrom((await locator.innerText()).replace(/\s+/g, " "), factsOf(record, Date.now()));

test("Review shows every field of an entry and a shift", async ({ openPage, program }) => {
  await saveEveryField(program);
  const { entries, shifts } = await (await program.as(program.preceptor)).ask("GET /staff/review");
  const site = await openReview(openPage, program);
  await site.see("Injury, Small child");
  await site.inspect("review-every-field");

  expect(await missingFrom(site.page.locator("main"), entries[0])).toEqual([]);
  // An absence has no hours to show.
  expect(await missingFrom(site.page.locator("main"), shifts[0])).toEqual(["hours"]);
});

test("under its patient, a skill shows every field on the phone, in a sitting and in Review", async ({
  phone,
  openPage,
  program,
}) => {
  const [contact, { id }] = await saveEveryFieldUnderPatient(program);
  const { entries } = await (await program.as(program.preceptor)).ask("GET /staff/review");
  const skill = entries.find((entry) => entry.id === id);
  async function expectAllIn(line) {
    // The card says these by its shape, and the patient's heading gives the placement.
    const saidByTheCard = ["type", "skillId", "placementId", "contactId"];
    expect(saidByTheCard).toEqual(expect.arrayContaining(await missingFrom(line, skill)));
    expect(await line.innerText()).toContain(skill.skillTitle);
  }
  await phone.signIn();

  await phone.open(`/student/patient/${contact.id}`);
  await expectAllIn(phone.control(/3 attempts/));
  await phone.tap("Sign off now");
  await expectAllIn(phone.page.getByRole("group", { name: skill.skillTitle }));
  const site = await openReview(openPage, program);
  await expectAllIn(site.page.getByRole("listitem").filter({ hasText: skill.narrative }).last());
});

test("a link's page shows every field of an entry and a shift", async ({ openPage, program }) => {
  const saved = await saveEveryField(program);
  const { entries, shifts } = await (await program.as(program.preceptor)).ask("GET /staff/review");
  const guest = aGuest();
  await signByMail(await program.as(program.student), guest, saved);
  await settleGuest(await program.as(program.coordinator), guest);
  await expect.poll(() => tokensOf(program, guest)).toHaveLength(1);

  const page = await openPage({ viewport: PHONE_SIZE });
  await page.goto(`${program.url}/site/confirm#${(await tokensOf(program, guest))[0]}`);
  await page.getByText(entries[0].narrative).waitFor();

  expect(await missingFrom(page.locator("body"), entries[0])).toEqual([]);
  expect(await missingFrom(page.locator("body"), shifts[0])).toEqual(["hours"]);
});

test("approving an entry and its corrected copy together counts the copy alone, and says why", async ({
  openPage,
  program,
}) => {
  const student = await program.as(program.student);
  const [original] = await student.saveEntries([{ narrative: "As first written." }]);
  const [copy] = await student.saveEntries([{ narrative: "As corrected.", correctsId: original.id }]);
  const site = await openReview(openPage, program);
  await site.see("Only one of them can be approved.");

  await site.page.getByLabel("All 2").check();
  await site.press("Approve 2");
  await site.press("Approve");

  await site.see("1 entry was not approved, because another copy");
  await site.see("so this one can't be approved");
  await site.inspect("review-corrected-copy");
  const verified = (await student.pull()).entries.filter(({ status }) => status === "verified");
  expect(verified.map(({ id }) => id)).toEqual([copy.id]);
});

test("the phone shows a sign-off's answers by their questions", async ({ phone, program }) => {
  const question = "How far would you trust this student to do this with nobody else in the room?";
  const form = [
    "form,title,on,question,label,kind,options",
    `f,Skill,skill,trust,${question},scale,Watch;Help;Lead`,
  ];
  await (await program.as(program.coordinator)).ask("POST /staff/imports/forms", form.join("\n"));
  const [{ id }] = await saveEveryField(program);
  const items = [{ recordType: "entry", recordId: id, revision: 1, answers: { trust: 2 } }];
  await (await program.as(program.preceptor)).ask("POST /staff/sign-offs", { items, decision: "approve" });
  await phone.signIn();

  await phone.open(`/student/entry/${id}`);

  await phone.see(question);
  await phone.see("Help (2 of 3)");
  await phone.screenshot("entry-every-field");
});
