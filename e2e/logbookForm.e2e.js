import { DAY, HOUR, toStamp } from "@practicum-logbook/domain";
import { chooseTime, onServer, OTHER_SKILL, row, SKILL, startDemonstration } from "./support/entries.js";
import { expect, test } from "./support/index.js";

test("check 3: an entry dated two hours ahead is not submitted", async ({ phone }) => {
  await phone.signIn();
  await startDemonstration(phone);
  await phone.fill("Narrative", "Not yet.");
  await chooseTime(phone, Date.now() + 2 * HOUR);

  await phone.tap("Submit for sign-off");

  await phone.see("The date and time can't be more than 1 hour in the future.");
  expect(await phone.field("Narrative").inputValue()).toBe("Not yet.");
  await phone.expectAccessible();
  await phone.tap("Back");
  await phone.see("No entries yet. Tap + to record your first skill.");
});

test("the student's three quick jobs keep to their taps", async ({ phone, program }) => {
  const student = await program.as(program.student);
  const [skillId, otherId] = [SKILL, OTHER_SKILL].map(
    (name) => student.skills.find(({ title }) => title === name).id,
  );
  const patient = { occurredAt: toStamp(Date.now() - 3 * HOUR), patientAgeBand: "child", patientSex: "male" };
  await student.saveEntries([
    { skillId, role: "assisted", ...patient },
    { skillId: otherId, occurredAt: toStamp(Date.now() - DAY) },
  ]);
  await phone.signIn();

  async function tapsFor(waiting, ...names) {
    phone.taps = 0;
    for (const name of names) await phone.tap(name);
    await phone.see(`Sign off ${waiting} items`);
    return phone.taps;
  }

  expect(await tapsFor(3, "New entry", OTHER_SKILL, "Observed", "Submit for sign-off")).toBe(4);
  await phone.tap(row(SKILL));
  expect(await tapsFor(4, "Log again", "Submit for sign-off")).toBe(2);
  await phone.tap(row(SKILL));
  expect(
    await tapsFor(5, "Another skill, same patient", OTHER_SKILL, "Performed", "Submit for sign-off"),
  ).toBe(4);

  const entries = await onServer(program, 5);
  expect(entries).toContainEqual(
    expect.objectContaining({ skillId: otherId, role: "observed", status: "submitted" }),
  );
  expect(entries).toContainEqual(
    expect.objectContaining({ skillId, role: "assisted", patientAgeBand: null }),
  );
  expect(entries).toContainEqual(
    expect.objectContaining({ skillId: otherId, role: "performed", ...patient }),
  );
});

test("a reload in mid-sentence keeps the text, and so does starting again at the Log", async ({ phone }) => {
  const sentence = "The family asked me whether he would";
  await phone.signIn();
  await phone.tap("New entry");
  await phone.tap("Journal");
  await phone.tap("How it felt");
  await phone.field("Your reflection").pressSequentially(sentence, { delay: 20 });
  await phone.see("Autosaved on this phone");
  await phone.expectAccessible();
  await phone.screenshot("journal");

  await phone.page.reload();
  expect(await phone.field("Your reflection").inputValue()).toBe(sentence);

  await phone.open();
  await phone.tap(`Unfinished: ${sentence}`);
  expect(await phone.field("Your reflection").inputValue()).toBe(sentence);
});

test("a double tap opens one form, and makes one entry", async ({ phone, program }) => {
  await phone.signIn();
  await phone.control("New entry").evaluate((button) => [1, 2].forEach(() => button.click()));
  await phone.tap("Back");
  await startDemonstration(phone);

  await phone.control("Submit for sign-off").dblclick();

  await phone.see("Sign off 1 item");
  await phone.control(/^Sync status: nothing waiting/).waitFor();
  await onServer(program, 1);
});

test("over-long text and a date outside the placement are explained, and the text stays", async ({
  phone,
}) => {
  const text = "Monitored throughout. ".repeat(190);
  await phone.signIn();
  await startDemonstration(phone);

  await phone.fill("Narrative", text);
  await chooseTime(phone, Date.now() - 500 * DAY);
  await phone.tap("Submit for sign-off");

  await phone.see("The narrative is longer than 4,000 characters. Shorten it to go on.");
  await phone.see("4,180 / 4,000");
  await phone.see(/outside your placement.*ask your coordinator/);
  expect(await phone.field("Narrative").inputValue()).toBe(text);
  await phone.expectAccessible();
  await phone.screenshot("entry-errors");

  await phone.fill("Narrative", text.slice(0, 4000));
  await phone.tap("Save draft");
  await phone.tap(row(SKILL));
  await phone.expectAccessible();
  await phone.screenshot("entry-long");
});

test("on a small phone, an error low on the form is scrolled clear of the footer", async ({ openPhone }) => {
  const phone = await openPhone({ viewport: { width: 320, height: 440 } });
  await phone.signIn();
  await startDemonstration(phone);

  await chooseTime(phone, Date.now() - 500 * DAY);
  await phone.expectInSight(/outside your placement/);

  await phone.control("Journal").scrollIntoViewIfNeeded();
  await phone.tap("Submit for sign-off");
  await phone.expectInSight(/outside your placement/);
  await phone.screenshot("entry-low-error");
});
