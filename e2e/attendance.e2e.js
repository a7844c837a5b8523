import { DAY, HOUR, stampAt, toStamp, writtenDate } from "@practicum-logbook/domain";
import { expect, test } from "./support/index.js";

const daysAgo = (days) => writtenDate(toStamp(Date.now() - days * DAY));

async function openAttendance(phone) {
  await phone.signIn();
  await phone.openTab("Attendance");
}

async function withOpenShift({ phone, program }, hoursAgo) {
  const start = toStamp(Date.now() - hoursAgo * HOUR);
  await (await program.as(program.student)).saveShifts([{ start, end: null, status: "draft" }]);
  await openAttendance(phone);
}

async function typeShift(phone, from, to, date = daysAgo(3)) {
  await phone.tap("Add shift or absence");
  await phone.fill("Date", date);
  await phone.fill("Start", from);
  if (to) await phone.fill("End", to);
}

async function saveShift(phone, button = "Save draft") {
  await phone.tap(button);
  await phone.see("Shifts");
}

const shiftRow = (phone, times) => phone.control(new RegExp(times));

test("check 8: a shift that overlaps another is rejected", async ({ phone }) => {
  await openAttendance(phone);
  await typeShift(phone, "08:00", "16:00");
  await saveShift(phone);

  await typeShift(phone, "15:00", "18:00");
  await phone.tap("Save draft");

  await phone.see(/^This overlaps your shift on .*, 08:00 to 16:00\.$/);
  expect(await phone.field("End").inputValue()).toBe("18:00");
  await phone.expectAccessible();
  await phone.screenshot("shift-overlap");

  await phone.fill("Start", "16:00");
  await phone.seeNo(/^This overlaps/);
  await saveShift(phone);
  await shiftRow(phone, "16:00 to 18:00").waitFor();
  expect(await shiftRow(phone, "15:00 to 18:00").count()).toBe(0);
});

test("check 9: a shift from 07:10 to 15:20 shows 8.25 h", async ({ phone }) => {
  await openAttendance(phone);
  await phone.see(/^No shifts yet/);
  await phone.screenshot("attendance-empty");
  await phone.goOffline();

  await typeShift(phone, "07:10", "15:20");
  await saveShift(phone, "Submit for sign-off");

  await shiftRow(phone, "07:10 to 15:20").getByText("8.25 h").waitFor();
  await expect.poll(() => phone.text("8.25 h").count(), "the row and the placement's total").toBe(2);
  await phone.tap(shiftRow(phone, "07:10 to 15:20"));
  await phone.see("Shift, 8.25 h");
  await phone.control("Sign off now").waitFor();
  await phone.expectAccessible();
  await phone.screenshot("shift");
});

test("a shift starts in one tap and ends in one, with no signal", async ({ phone, program }) => {
  await phone.page.clock.install({ time: Date.now() - 4 * HOUR });
  await openAttendance(phone);
  await phone.goOffline();

  await phone.tap("Start shift");
  await phone.see("On shift");
  await phone.screenshot("attendance-on-shift");
  await phone.page.clock.fastForward(3 * HOUR);
  await phone.tap("End shift");

  await phone.see("Not on shift");
  await shiftRow(phone, "Draft").getByText("3 h").waitFor();
  await phone.sync();
  expect((await (await program.as(program.student)).pull()).shifts).toMatchObject([{ status: "draft" }]);
});

test("a typed shift needs its end, and one over 16 hours asks first", async ({ phone }) => {
  await openAttendance(phone);
  await typeShift(phone, "14:00");
  await phone.tap("Save draft");
  await phone.see("Choose the end time.");

  await phone.fill("End", "06:01");
  await phone.see("16 h, ending the next day");
  await phone.tap("Save draft");

  await phone.see("Over 16 hours?");
  await phone.expectAccessible();
  await phone.screenshot("shift-long");
  await saveShift(phone, "Yes, that is right");
  await shiftRow(phone, "14:00 to 06:01").waitFor();
});

test("ending a shift after 17 hours asks first", async ({ phone, program }) => {
  await withOpenShift({ phone, program }, 17);

  await phone.tap("End shift");
  await phone.tap("Yes, that is right");

  await shiftRow(phone, "Draft").getByText("17 h").waitFor();
});

test("a shift left open for over 24 hours asks for its end", async ({ phone, program }) => {
  await withOpenShift({ phone, program }, 30);
  await phone.see("When did this shift end?");
  await phone.expectAccessible();
  await phone.screenshot("attendance-forgotten");

  await phone.tap("Enter the end time");
  await phone.fill("Start", "08:00");
  await phone.fill("End", "14:30");
  await saveShift(phone);

  await phone.see("Not on shift");
  await shiftRow(phone, "08:00 to 14:30").getByText("6.5 h").waitFor();
});

test("left open, the app notices when a shift passes 24 hours", async ({ phone, program }) => {
  await phone.page.clock.install();
  await withOpenShift({ phone, program }, 23);
  await phone.see("On shift");
  await phone.goOffline();

  await phone.page.clock.fastForward(2 * HOUR);

  await phone.see("When did this shift end?");
  await phone.openTab("Log");
  await phone.see("Enter when your last shift ended");
});

test("an absence and a rejected shift add no hours, and the rejection can be answered", async ({
  phone,
  program,
}) => {
  const [verified, rejected] = await (await program.as(program.student)).saveShifts([{}, {}, {}]);
  const preceptor = await program.as(program.preceptor);
  await preceptor.signOff([verified]);
  await preceptor.signOff([rejected], "reject", "You left at 14:30.");
  await openAttendance(phone);

  await typeShift(phone, "08:00", "16:00", daysAgo(6));
  await phone.fill("Absence reason", "Unwell; the ward was told.");
  await saveShift(phone, "Submit for sign-off");

  await shiftRow(phone, "Absence").waitFor();
  await phone.see("16 h");
  await phone.see("8 h verified");
  await phone.expectAccessible();
  await phone.screenshot("attendance");
  await phone.tap(shiftRow(phone, "Rejected"));
  await phone.tap("Edit");
  await phone.see("Edit shift");
  await phone.see("You left at 14:30.");
});

test("a shift that passes 24 hours while the app is away asks for its end on return", async ({
  phone,
  program,
  server,
}) => {
  // Noon, so that the day doesn't turn and redraw the screen by itself.
  const noon = Date.parse(stampAt(daysAgo(1), "12:00"));
  server.clock.set(noon);
  await phone.page.clock.setFixedTime(noon);
  const start = toStamp(noon - 23 * HOUR);
  await (await program.as(program.student)).saveShifts([{ start, end: null, status: "draft" }]);
  await openAttendance(phone);
  await phone.see("On shift");

  server.clock.advance(2 * HOUR);
  await phone.page.clock.setFixedTime(noon + 2 * HOUR);
  await phone.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

  await phone.see("When did this shift end?");
});

test("a shift edited in another time zone stays in the zone where it was worked", async ({
  openPhone,
  program,
}) => {
  const inSydney = (time) => `${daysAgo(5)}T${time}:00+11:00`;
  const student = await program.as(program.student);
  await student.saveShifts([{ start: inSydney("08:00"), end: inSydney("16:00"), status: "draft" }]);
  const phone = await openPhone({ timezoneId: "America/Vancouver" });
  await openAttendance(phone);

  await phone.tap(shiftRow(phone, "08:00 to 16:00"));
  await phone.tap("Edit");
  await phone.fill("End", "17:00");
  await phone.tap("Save draft");

  await expect
    .poll(async () => (await student.pull()).shifts.map(({ start, end }) => [start, end]))
    .toEqual([[inSydney("08:00"), inSydney("17:00")]]);
});

test("a night shift over the end of summer time counts its extra hour", async ({ openPhone }) => {
  const phone = await openPhone({ timezoneId: "Europe/London" });
  await openAttendance(phone);

  await typeShift(phone, "19:00", "07:00", "2026-10-24");
  await saveShift(phone);

  await shiftRow(phone, "19:00 to 07:00").getByText("13 h").waitFor();
});
