import fc from "fast-check";
import { expect, test } from "vitest";
import { forAll } from "../../testing/properties.js";
import {
  describeShiftTimes,
  isLongShift,
  shiftHours,
  shiftSpan,
  spanOfTyped,
  stampAt,
  typedTimesOf,
  writtenDate,
} from "../index.js";

const TODAY = "2027-03-02";
const YESTERDAY = "2027-03-01";

function typedAt(time, typed, absent = false) {
  const now = Date.parse(stampAt(TODAY, time));
  return spanOfTyped({ date: null, days: null, wholeDay: false, ...typed }, { absent, now });
}

test.each([
  ["08:15", 1, 24.25, "08:00 to 08:15 on 2 March 2027"],
  ["08:00", null, 24, "08:00 to 08:00"],
])("08:00 to %s the next day asks first, and counts in full", (to, days, hours, written) => {
  const shift = typedAt("09:00", { from: "08:00", to, days });

  expect([shiftHours(shift), isLongShift(shift), describeShiftTimes(shift)]).toEqual([hours, true, written]);
});

test.each([
  ["07:30", "19:00", "07:00", YESTERDAY],
  ["20:00", "19:00", "07:00", YESTERDAY],
  ["00:30", "15:00", "23:00", YESTERDAY],
  ["23:45", "16:00", "00:15", TODAY],
  ["14:00", "08:00", "16:00", TODAY],
])("at %s, with no date chosen, %s to %s began on %s", (time, from, to, date) => {
  expect(writtenDate(typedAt(time, { from, to }).start)).toBe(date);
});

test("a chosen date, or an absence, may be tonight", () => {
  const night = { from: "19:00", to: "07:00" };
  const tonight = shiftSpan(TODAY, "19:00", "07:00");

  expect(typedAt("07:30", { ...night, date: TODAY })).toEqual(tonight);
  expect(typedAt("07:30", night, true)).toEqual(tonight);
});

test("a whole day's absence runs from midnight to midnight, and asks no question about its length", () => {
  const absence = {
    ...typedAt("07:30", { from: "07:30", to: null, wholeDay: true }),
    absenceReason: "Unwell",
  };

  expect(absence).toMatchObject({ start: stampAt(TODAY, "00:00"), end: stampAt("2027-03-03", "00:00") });
  expect([describeShiftTimes(absence), isLongShift(absence)]).toEqual(["Whole day", false]);
  expect(typedTimesOf(absence).wholeDay).toBe(true);
});

test("a shift that is opened in its form keeps its times", () => {
  const time = fc.nat(23).map((hour) => `${String(hour).padStart(2, "0")}:00`);

  forAll(time, time, fc.nat(3), fc.constantFrom(null, "Unwell"), (from, to, days, absenceReason) => {
    const span = shiftSpan(TODAY, from, to, days);

    expect(typedAt("12:00", typedTimesOf({ ...span, absenceReason }))).toEqual(span);
  });
});
