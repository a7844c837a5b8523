import { DAY, toStamp, writtenDate } from "@practicum-logbook/domain";
import { expect, test } from "./support/index.js";

const daysAgo = (days) => writtenDate(toStamp(Date.now() - days * DAY));
const AT_THE_CLINIC = /^Placement.*Old Clinic/;

async function withEndedPlacement({ phone, program }) {
  const coordinator = await program.as(program.coordinator);
  const row = [program.student.email, "Old Clinic", "clinic", daysAgo(910), daysAgo(900), ""];
  await coordinator.ask(
    "POST /staff/imports/placements",
    `studentEmail,siteName,siteType,startDate,endDate,preceptorEmails\n${row}`,
  );
  await phone.signIn();
  return program.as(program.student);
}

test("a shift typed in late goes to the placement of its date", async ({ phone, program }) => {
  const student = await withEndedPlacement({ phone, program });
  await phone.openTab("Attendance");
  await phone.tap("Add shift or absence");
  await phone.fill("Date", daysAgo(905));
  await phone.fill("Start", "07:00");
  await phone.fill("End", "15:00");
  await phone.tap("Submit for sign-off");

  const { id } = student.placements.find(({ siteName }) => siteName === "Old Clinic");
  await phone.see("Submitted");
  await phone.sync();
  await expect.poll(async () => (await student.pull()).shifts).toMatchObject([{ placementId: id }]);
});

test("an entry's placement follows its date, until the student chooses one", async ({ phone, program }) => {
  await withEndedPlacement({ phone, program });
  async function chooseDate(days) {
    await phone.tap(/^When/);
    await phone.fill("Date", daysAgo(days));
    await phone.tap("Done");
  }
  await phone.tap("New entry");

  await chooseDate(905);
  await phone.control(AT_THE_CLINIC).waitFor();
  await chooseDate(1);
  await phone.control(AT_THE_CLINIC).waitFor({ state: "detached" });

  await phone.tap(/^Placement/);
  await phone.tap(/^Old Clinic/);
  await chooseDate(2);
  await phone.see(/outside your placement at Old Clinic/);
});
