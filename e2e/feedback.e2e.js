import { expect, test } from "./support/index.js";

test("one comment on two items opens each of them, and a redaction reaches the phone", async ({
  phone,
  program,
}) => {
  const student = await program.as(program.student);
  const [, { id: skillId, title }] = student.skills;
  const entries = await student.saveEntries([{}, { skillId, narrative: "Saw Zelda Quillfeather." }]);
  await (await program.as(program.preceptor)).signOff(entries, "approve", "Calm and tidy.");
  await phone.signIn();
  await phone.openTab("Messages");
  await phone.see("Calm and tidy.");
  const redaction = { entryId: entries[1].id, revision: 2, narrative: "Saw a patient.", photoIds: [] };
  await (
    await program.as(program.coordinator)
  ).ask("POST /staff/redactions", { ...redaction, reason: "A name." });

  await phone.sync();

  await phone.see("A name.");
  await phone.tap(phone.text("Calm and tidy."));
  const row = phone.control(new RegExp(`^${title}.*Verified`));
  await row.waitFor();
  await phone.expectAccessible();
  await phone.screenshot("message-on-two");
  await phone.tap(row);
  await phone.see("Saw a patient.");
  expect(await phone.page.getByText("Quillfeather").count()).toBe(0);
});
