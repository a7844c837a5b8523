import { DAY, HOUR, shiftSpan, stampAt, toStamp, writtenDate } from "@practicum-logbook/domain";
import { expect, test } from "./support/index.js";

const dateIn = (days) => writtenDate(toStamp(Date.now() + days * DAY));
const shiftRow = (phone, words) => phone.control(new RegExp(words));
const shiftsOf = async (program) => (await (await program.as(program.student)).pull()).shifts;
const hoursAgo = (hours) => toStamp(Date.now() - hours * HOUR);

async function openAttendance(phone) {
  await phone.signIn();
  await phone.openTab("Attendance");
}

async function openForm(phone) {
  await openAttendance(phone);
  await phone.tap("Add shift or absence");
}

test("a shift from 08:00 to 08:15 the next day is 24.25 h, after the question", async ({ phone }) => {
  await openForm(phone);
  await phone.fill("Date", dateIn(-3));
  await phone.fill("Start", "08:00");
  await phone.fill("End", "08:00");
  await phone.see("24 h, ending the next day");

  await phone.fill("End", "08:15");
  await phone.fill("End date", dateIn(-2));
  await phone.see("24.25 h, ending the next day");
  await phone.screenshot("shift-form");
  await phone.tap("Submit for sign-off");
  await phone.tap("Yes, that is right");

  await shiftRow(phone, "08:00 to 08:15").getByText("24.25 h").waitFor();
});

test("a break longer than its shift is told beside its field, and a right one comes off the hours", async ({
  phone,
  program,
}) => {
  await openForm(phone);
  await phone.fill("Date", dateIn(-3));
  await phone.fill("Start", "07:00");
  await phone.fill("End", "19:30");
  await phone.fill("Breaks, in minutes", "1.5");
  await phone.see("Breaks are a whole number of minutes, 0 or more.");
  await phone.fill("Breaks, in minutes", "800");
  await phone.tap("Submit for sign-off");
  await phone.expectInSight("The breaks must be shorter than the shift.");
  await phone.expectAccessible();
  await phone.screenshot("shift-break");

  await phone.fill("Breaks, in minutes", "60");
  await phone.see("11.5 h");
  await phone.tap("Submit for sign-off");

  await shiftRow(phone, "07:00 to 19:30").getByText("11.5 h").waitFor();
  await expect.poll(() => shiftsOf(program)).toMatchObject([{ breakMinutes: 60, status: "submitted" }]);
});

test("in the morning, 19:00 to 07:00 is last night, even on a phone that is years out", async ({
  phone,
  program,
  server,
}) => {
  server.clock.set(Date.parse(stampAt(dateIn(0), "07:30")));
  await phone.page.clock.install({ time: Date.now() + 1000 * DAY });
  await openForm(phone);

  await phone.fill("Start", "19:00");
  await phone.fill("End", "07:00");
  await phone.tap("Submit for sign-off");

  await shiftRow(phone, "^Yesterday.*19:00 to 07:00").waitFor();
  await expect.poll(() => shiftsOf(program)).toMatchObject([shiftSpan(dateIn(-1), "19:00", "07:00")]);
});

test("an absence can be a whole day, and doesn't stop a shift from starting", async ({ phone }) => {
  await openForm(phone);
  await phone.tap(/Absent for the whole day/);
  await phone.tap("Submit for sign-off");
  await phone.see("Say why you are absent.");
  await phone.expectAccessible();
  await phone.screenshot("shift-whole-day");

  await phone.fill("Absence reason", "Exam");
  await phone.tap("Submit for sign-off");
  await shiftRow(phone, "^Today.*Absence · Whole day").waitFor();
  await phone.tap("Start shift");

  await phone.see("On shift");
});

test("of two shifts started on two phones, one is deleted and the other ends", async ({ phone, program }) => {
  const running = [4, 3].map((hours) => ({ start: hoursAgo(hours), end: null, status: "draft" }));
  await (await program.as(program.student)).saveShifts(running);
  await openAttendance(phone);
  await phone.see("Two shifts are running");
  await phone.expectAccessible();
  await phone.screenshot("attendance-two-running");

  await phone.tap("Open the other shift");
  await phone.tap("Delete");
  await phone.see("Delete this draft?");
  await phone.tap("Delete");
  await phone.seeNo("Two shifts are running");
  await phone.tap("End shift");

  await shiftRow(phone, "Draft").getByText("4 h").waitFor();
});

test("word of a shift in the way goes once that shift is over", async ({ phone, program }) => {
  const planned = { start: hoursAgo(1), end: hoursAgo(-7), status: "draft" };
  await (await program.as(program.student)).saveShifts([planned]);
  await phone.page.clock.install();
  await openAttendance(phone);
  await phone.see("Another shift covers this time");
  await phone.goOffline();

  await phone.page.clock.fastForward(DAY);

  await phone.seeNo("Another shift covers this time");
  await phone.tap("Start shift");
  await phone.see("On shift");
});

test("with two placements running, Start shift offers both", async ({ phone, program }) => {
  const coordinator = await program.as(program.coordinator);
  const rows = ["North Clinic", "South Clinic"].map(
    (site, at) => `${program.student.email},${site},clinic,${dateIn(at - 3)},${dateIn(3)},`,
  );
  const heading = "studentEmail,siteName,siteType,startDate,endDate,preceptorEmails";
  await coordinator.ask("POST /staff/imports/placements", [heading, ...rows].join("\n"));
  await openAttendance(phone);
  await phone.control("Start at: South Clinic").waitFor();
  await phone.screenshot("attendance-choice");

  await phone.tap("Start at: South Clinic");
  await phone.tap(/^North Clinic/);
  await phone.tap("Start shift");

  await phone.see(/^Today, .* · North Clinic$/);
});
