import { DAY, stampAt, toStamp, writtenDate } from "@practicum-logbook/domain";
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

async function typeShift(phone, date) {
  await phone.openTab("Attendance");
  await phone.tap("Add shift or absence");
  await phone.fill("Date", date);
  await phone.fill("Start", "07:00");
  await phone.fill("End", "15:00");
  await phone.tap("Submit for sign-off");
  await phone.see("Submitted");
}

test("a shift typed in late goes to the placement of its date", async ({ phone, program }) => {
  const student = await withEndedPlacement({ phone, program });
  await typeShift(phone, daysAgo(905));

  const { id } = student.placements.find(({ siteName }) => siteName === "Old Clinic");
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

test("of a shift typed in on two phones, the list says which was not accepted", async ({
  phone,
  program,
}) => {
  await phone.signIn();
  await phone.goOffline();
  const [start, end] = ["07:00", "15:00"].map((time) => stampAt(daysAgo(3), time));
  await (await program.as(program.student)).saveShifts([{ start, end }]);
  await typeShift(phone, daysAgo(3));

  await phone.goOnline();

  await phone.see("Not accepted");
  await expect.poll(() => phone.text("Submitted").count()).toBe(2);
  expect(await phone.text("Not accepted").count()).toBe(1);
});
