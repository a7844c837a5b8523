import { expect, test } from "./support/index.js";

const skillRow = (phone, title) => phone.page.getByRole("button", { name: title }).filter({ visible: true });

test("a skill counts what was performed and verified, and opens its entries", async ({ phone, program }) => {
  const student = await program.as(program.student);
  const [first, second] = student.skills;
  const full = Array.from({ length: first.requiredCount + 2 }, () => ({}));
  const signed = await student.saveEntries([
    ...full,
    { skillId: second.id },
    { skillId: second.id, role: "observed" },
  ]);
  await (await program.as(program.preceptor)).signOff(signed);
  await student.saveEntries([{ skillId: second.id }]);
  await phone.signIn();

  await phone.openTab("Skills");

  await skillRow(phone, first.title).getByText(`${full.length}/${first.requiredCount}`).waitFor();
  await skillRow(phone, second.title).getByText(`1/${second.requiredCount}`).waitFor();
  await phone.see(`${second.code} · 1 awaiting sign-off`);
  await phone.expectAccessible();
  await phone.screenshot("skills");

  await phone.tap(skillRow(phone, second.title));
  await phone.see(/^Skill · Observed/);
  expect(await phone.text(/^Skill · /).count()).toBe(3);
  await phone.expectAccessible();
  await phone.screenshot("skill");
  await phone.tap("Log this skill");
  await phone.page.getByRole("checkbox", { name: second.title, checked: true }).waitFor();
});

test("a new list of 500 skills is searched, shown a screenful at a time, and retires the old", async ({
  phone,
  program,
}) => {
  const student = await program.as(program.student);
  const [old] = student.skills;
  await student.saveEntries([{ skillId: old.id }]);
  const title =
    "Assessment of Ménière's disease and other causes of vertigo, with a full cranial nerve examination";
  const rows = Array.from({ length: 499 }, (_, at) => `N-${at},New skill ${at},General,3`);
  const csv = ["code,title,category,requiredCount", ...rows, `NE-1,"${title}",Neurology,12`].join("\n");
  await phone.signIn();
  await (await program.as(program.coordinator)).ask("POST /staff/imports/skills", Buffer.from(csv));
  await phone.sync();
  await phone.openTab("Skills");
  await phone.see("0 of 500 skills complete");
  await phone.see("New skill 0");
  expect(await phone.text(/^New skill/).count()).toBeLessThan(250);

  await phone.fill("Search skills", "MENIERE");
  await phone.see(title);
  await phone.screenshot("skills-search");
  await phone.fill("Search skills", "no such skill");
  await phone.see(/^No skill matches/);
  await phone.fill("Search skills", old.code);

  await skillRow(phone, old.title).getByText("retired").waitFor();
  await phone.tap(skillRow(phone, old.title));
  await phone.see(/^Your program no longer asks for this skill/);
  expect(await phone.control("Log this skill").count()).toBe(0);
  await phone.screenshot("skill-retired");
});
