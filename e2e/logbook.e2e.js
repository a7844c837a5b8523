import { HOUR, toStamp } from "@practicum-logbook/domain";
import { onServer, OTHER_SKILL, row, SKILL, startDemonstration } from "./support/entries.js";
import { expect, test } from "./support/index.js";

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

test("a patient contact's row says what it is once", async ({ phone, program }) => {
  const contact = { type: "patient_contact", skillId: null, role: null, status: "draft" };
  await (await program.as(program.student)).saveEntries([contact]);

  await phone.signIn();

  await phone.control(/^Patient contact Draft \d\d:\d\d$/).waitFor();
});
