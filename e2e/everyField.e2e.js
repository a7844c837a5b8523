import { factsOf } from "@practicum-logbook/domain";
import { factsMissingFrom } from "@practicum-logbook/domain/testing";
import { saveEveryField } from "./support/everyField.js";
import { expect, test } from "./support/index.js";
import { PHONE_SIZE } from "./support/phone.js";
import { signInToSite } from "./support/site.js";

const openReview = async (openPage, program) =>
  signInToSite(await openPage({ viewport: PHONE_SIZE }), program, program.preceptor, "/site/review");

test("Review shows every field of an entry and a shift", async ({ openPage, program }) => {
  await saveEveryField(program);
  const { entries, shifts } = await (await program.as(program.preceptor)).ask("GET /staff/review");
  const site = await openReview(openPage, program);
  await site.see("Injury, Small child");
  await site.inspect("review-every-field");

  const text = (await site.page.locator("main").innerText()).replace(/\s+/g, " ");
  expect(factsMissingFrom(text, factsOf(entries[0], Date.now()))).toEqual([]);
  // An absence has no hours to show.
  expect(factsMissingFrom(text, factsOf(shifts[0], Date.now()))).toEqual(["hours"]);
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
