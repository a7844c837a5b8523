import { expect, test } from "./support/index.js";
import { PHONE_SIZE } from "./support/phone.js";
import { signInToSite } from "./support/site.js";

test("a submission is taken back with no signal, and leaves the preceptor's list once it syncs", async ({
  phone,
  program,
}) => {
  const student = await program.as(program.student);
  const [entry] = await student.saveEntries([{ narrative: "Sent by a slip of the thumb." }]);
  await phone.signIn();
  await phone.open(`/student/entry/${entry.id}`);
  await phone.see("Sent by a slip of the thumb.");
  await phone.goOffline();
  await phone.screenshot("take-back");
  await phone.tap("Take back");
  await phone.see("Take this back?");
  await phone.expectAccessible();
  await phone.tap("Take back");
  await phone.see("Submit for sign-off");

  await phone.goOnline();
  await expect.poll(async () => (await student.pull()).entries).toMatchObject([{ status: "draft" }]);
});

test("deleting a rejected entry warns that its rejection stays, and faculty still read it", async ({
  phone,
  openPage,
  program,
}) => {
  const student = await program.as(program.student);
  const [entry] = await student.saveEntries([{ narrative: "No tourniquet was used." }]);
  await (await program.as(program.preceptor)).signOff([entry], "reject", "Unsafe technique.");
  await student.saveEntries([{ ...entry, revision: 2, status: "draft", narrative: "All went well." }]);
  await phone.signIn();
  await phone.open(`/student/entry/${entry.id}`);
  await phone.tap("Delete");
  await phone.see(/Its rejection stays in your record/);
  await phone.screenshot("delete-rejected");
  await phone.tap("Delete");
  await expect.poll(async () => (await student.pull()).entries).toEqual([]);

  const path = `/site/class/${student.user.id}?tab=rejections`;
  const site = await signInToSite(
    await openPage({ viewport: PHONE_SIZE }),
    program,
    program.coordinator,
    path,
  );
  await site.see("Unsafe technique.");
  await site.press("Show what was signed");
  await site.see("No tourniquet was used.");
  await site.inspect("rejections");
});
