import { expect, test } from "./support/index.js";
import { preceptorOf, signAs } from "./support/signing.js";
import { signInToSite } from "./support/site.js";

test("a coordinator removes a placement, and a phone keeps its unsent, signed work until it is back", async ({
  openPage,
  phone,
  program,
}) => {
  const student = await program.as(program.student);
  const [{ siteName, startDate, endDate }] = student.placements;
  const coordinator = await program.as(program.coordinator);
  const importClinic = () =>
    coordinator.ask(
      "POST /staff/imports/placements",
      "studentEmail,siteName,siteType,startDate,endDate,preceptorEmails\n" +
        `${program.student.email},North Clinic,clinic,${startDate},${endDate},${program.preceptor.email}`,
    );
  await importClinic();
  await student.saveEntries([{ status: "draft" }]);

  await phone.signIn();
  await phone.goOffline();
  await phone.tap("New entry");
  await phone.tap(/^Placement: /);
  await phone.tap(/^North Clinic/);
  await phone.tap(/^Skill: /);
  await phone.tap(/^Oxygen therapy/);
  await phone.tap("Performed");
  await phone.tap("Submit for sign-off");
  await phone.tap(/^Sign off 1 item/);
  await phone.tap(/^Hand over/);
  await signAs(phone, await preceptorOf(program));
  await phone.tap("Done");

  const path = `/site/class/${student.user.id}?tab=placements`;
  const site = await signInToSite(await openPage(), program, program.coordinator, path);
  await site.press(new RegExp(`^Remove ${siteName}`));
  await site.press("Remove");
  await site.see("This placement stays, since the student has work there.");
  await site.inspect("placement-in-use");
  await site.press("Cancel");
  await site.press(/^Remove North Clinic/);
  await site.press("Remove");
  await site.see("Placement removed.");
  await expect.poll(() => site.control(/^Remove North Clinic/).count()).toBe(0);
  await site.inspect("placements");

  await phone.sync();
  await phone.tap(/^Oxygen therapy .*Signed, awaiting verification/);
  await phone.see("Submission and sign-off not synced");
  await phone.screenshot("placement-removed");

  await importClinic();
  await phone.open("/student/sync");
  await phone.tap("Sync now");
  await expect
    .poll(async () => (await student.pull()).entries.map(({ status }) => status))
    .toContain("verified");
});

test("the phone says why work at a removed placement can't be signed", async ({ phone, program }) => {
  const [{ id }] = (await program.as(program.student)).placements;
  await phone.signIn();
  await phone.goOffline();
  await phone.tap("New entry");
  await phone.tap("Journal");
  await phone.fill("Your reflection", "A quiet day.");
  await phone.tap("Submit for sign-off");
  await phone.control(/^Sign off 1 item/).waitFor();
  await (await program.as(program.coordinator)).ask(`DELETE /staff/placements/${id}`);
  await phone.sync();

  await phone.control(/^Sign off 1 item/).waitFor({ state: "detached" });
  await phone.tap(/A quiet day/);

  await phone.see(/does not list that placement/);
});
