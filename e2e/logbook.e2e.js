import { DAY, HOUR, MINUTE, toStamp, writtenDate, writtenTime } from "@practicum-logbook/domain";
import { expect, test } from "./support/index.js";

const SKILL = "Oxygen therapy";
const OTHER_SKILL = "IV cannulation";
const row = (title) => new RegExp(`^${title} .*(Draft|Submitted|Verified|Rejected)`);

async function startDemonstration(phone) {
  await phone.tap("New entry");
  await phone.tap(/^Skill: /);
  await phone.fill("Search skills", "OXYGEN");
  await phone.tap(new RegExp(`^${SKILL}`));
  await phone.tap("Performed");
}

async function chooseTime(phone, moment) {
  await phone.tap(/^When: /);
  await phone.fill("Date", writtenDate(toStamp(moment)));
  await phone.fill("Time", writtenTime(toStamp(moment)));
  await phone.tap("Done");
}

async function onServer(program, count) {
  const student = await program.as(program.student);
  await expect.poll(async () => (await student.pull()).entries.length).toBe(count);
  return (await student.pull()).entries;
}

test("check 2: a first demonstration, saved offline as a draft, is listed, counted and audited", async ({
  phone,
  program,
}) => {
  await phone.signIn();
  await phone.see("No entries yet. Tap + to record your first skill.");
  await phone.expectAccessible();
  await phone.screenshot("log-empty");
  await phone.goOffline();

  await startDemonstration(phone);
  await phone.tap("Save draft");

  await phone.control(new RegExp(`^${SKILL} .*Draft`)).waitFor();
  await expect
    .poll(() =>
      phone
        .control(/^Sync status: 1 waiting/)
        .getByText("1", { exact: true })
        .count(),
    )
    .toBe(1);

  await phone.goOnline();
  const [draft] = await onServer(program, 1);
  const audit = await (await program.as(program.coordinator)).call("GET /staff/reports/audit");
  expect(
    audit.bytes
      .toString()
      .split("\n")
      .filter((line) => line.includes(draft.id)),
  ).toEqual([expect.stringContaining("create")]);
});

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

test("check 12: a score of 87 is shown as 87", async ({ phone, program }) => {
  const student = await program.as(program.student);
  const coordinator = await program.as(program.coordinator);
  await coordinator.signOff(
    await student.saveEntries([{}]),
    "approve",
    "Say the target range aloud next time.",
  );
  await coordinator.editEntry((await student.pull()).entries[0], { score: 87 });
  await phone.signIn();

  await phone.tap(row(SKILL));

  await phone.see("87");
  await phone.see("Say the target range aloud next time.");
  expect(await phone.control(/^(Edit|Delete|Sign off now)$/).count()).toBe(0);
  await phone.expectAccessible();
  await phone.screenshot("entry-verified");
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

test("the Log, the form and their sheets are accessible", async ({ phone, program }) => {
  const student = await program.as(program.student);
  const [rejected, verified] = await student.saveEntries(
    [
      { narrative: "Gave oxygen." },
      { type: "patient_contact", role: "assisted", patientAgeBand: "adult", patientSex: "male" },
      {
        type: "journal",
        narrative: "First cardiac arrest call.",
        skillId: null,
        role: null,
        status: "draft",
      },
      { skillId: student.skills[6].id, status: "draft" },
      { skillId: student.skills[7].id },
    ].map((entry, index) => ({ ...entry, occurredAt: toStamp(Date.now() - index * 9 * HOUR) })),
  );
  const preceptor = await program.as(program.preceptor);
  await preceptor.signOff([rejected], "reject", "Add the flow rate.");
  await preceptor.signOff([verified]);
  await phone.signIn();

  for (const [screen, ...taps] of [
    ["log"],
    ["log-types", /^Type: /],
    ["log-drafts", "Close", "Draft", "Submit several drafts"],
    ["entry-draft", "Close", row(OTHER_SKILL)],
    ["entry-delete", "Delete"],
    ["entry-submitted", "Cancel", "Back", "Submitted", row("12-lead ECG")],
    ["entry-rejected", "Back", "Rejected", row(SKILL)],
    ["entry-form", "Edit"],
    ["entry-skills", /^Skill: /],
    ["entry-when", "Close", /^When: /],
    ["entry-age", "Done", /^Age band: /],
    ["entry-contact", "Close", "Patient contact"],
  ]) {
    for (const name of taps) await phone.tap(name);
    await phone.expectAccessible();
    await phone.screenshot(screen);
  }
});

test("a conflict stands out on its entry, in the Log and on the badge", async ({ phone, program }) => {
  const student = await program.as(program.student);
  const [draft] = await student.saveEntries([{ status: "draft" }]);
  await phone.signIn();
  await phone.goOffline();
  await phone.tap(row(SKILL));
  await phone.tap("Edit");
  await phone.fill("Narrative", "Written on this phone.");
  await phone.tap("Save draft");
  await phone.see("History");
  await student.saveEntries([{ ...draft, narrative: "Written on the other." }]);
  await phone.goOnline();
  await phone.see("Conflict");
  await phone.expectAccessible();
  await phone.screenshot("entry-conflict");
  await phone.tap("Back");

  await phone.see("Settle 1 conflict");
  await phone.control("Sync status: 1 waiting, needs attention").waitFor();
  await phone.expectAccessible();
  await phone.screenshot("log-conflict");
});

test("a long log scrolls to its end and back, holding only some rows at a time", async ({
  phone,
  program,
}) => {
  const count = 330;
  const journals = Array.from({ length: count }, (_, index) => ({
    type: "journal",
    skillId: null,
    role: null,
    narrative: `Note ${index + 1}`,
    occurredAt: toStamp(Date.now() - index * 300 * MINUTE),
  }));
  await (await program.as(program.student)).saveEntries(journals);
  await phone.signIn();
  await phone.text("Note 1").hover();

  // Every row must pass through the screen, which it would not if the list jumped.
  async function notesSeenOnTheWayTo(lastNumber, step) {
    const seen = new Set();
    async function scrollOn() {
      const notes = await phone.page.getByText(/^Note \d+$/).evaluateAll((titles) =>
        titles.map((title) => ({
          number: Number(title.textContent.slice(5)),
          top: title.getBoundingClientRect().top,
        })),
      );
      expect(notes.length).toBeLessThan(100);
      const inSight = notes.filter(({ top }) => top > 0 && top < 844);
      for (const { number } of inSight) seen.add(number);
      if (inSight.length > 5) await phone.page.mouse.wheel(0, step);
      return seen.has(lastNumber);
    }
    await expect.poll(scrollOn, { timeout: 50_000, interval: 100 }).toBe(true);
    return seen.size;
  }

  expect(await notesSeenOnTheWayTo(count, 300)).toBe(count);
  expect(await notesSeenOnTheWayTo(1, -300)).toBe(count);
});

async function withNotes(phone, program, count) {
  const journals = Array.from({ length: count }, (_, index) => ({
    type: "journal",
    narrative: `Note ${index + 1}`,
    occurredAt: toStamp(Date.now() - index * MINUTE),
  }));
  await (await program.as(program.student)).saveEntries(journals);
  await phone.signIn();
  await phone.see("Note 1");
}

test("a new entry is in sight, however far the log was scrolled and however old its date", async ({
  phone,
  program,
}) => {
  await withNotes(phone, program, 60);
  await phone.text("Note 1").hover();
  await phone.page.mouse.wheel(0, 1500);
  await phone.see("Note 20");

  await phone.tap("New entry");
  await phone.tap("Journal");
  await phone.fill("Your reflection", "Written late");
  await chooseTime(phone, Date.now() - 3 * DAY);
  await phone.tap("Save draft");

  await phone.expectInSight(/^Just saved/);
  await phone.expectInSight("Written late");
  await phone.expectAccessible();
  await phone.screenshot("log-just-saved");
});

test("a very tall window reads on past the first page", async ({ openPhone, program }) => {
  const phone = await openPhone({ viewport: { width: 390, height: 4200 } });

  await withNotes(phone, program, 45);

  await phone.see("Note 45");
});

test("rows under a tall header are drawn when they are scrolled to", async ({ openPhone, program }) => {
  const phone = await openPhone({ viewport: { width: 320, height: 360 } });
  await withNotes(phone, program, 40);
  for (let form = 1; form <= 12; form += 1) {
    await phone.tap("New entry");
    await phone.tap("Journal");
    await phone.fill("Your reflection", `Thought ${form}`);
    await phone.see("Autosaved on this phone");
    await phone.tap("Back");
  }
  await phone.tap("Show 9 more unfinished");

  const notesInSight = (titles) =>
    titles.filter((title) => {
      const { top } = title.getBoundingClientRect();
      return top > 80 && top < 300;
    }).length;
  await phone.page.mouse.wheel(0, 2500);

  await expect.poll(() => phone.text(/^Note [12]\d$/).evaluateAll(notesInSight)).toBeGreaterThan(1);
});

test("a patient contact's row says what it is once", async ({ phone, program }) => {
  const contact = { type: "patient_contact", skillId: null, role: null, status: "draft" };
  await (await program.as(program.student)).saveEntries([contact]);

  await phone.signIn();

  await phone.control(/^Patient contact Draft \d\d:\d\d$/).waitFor();
});
