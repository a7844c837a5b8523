import fc from "fast-check";
import { afterEach, describe, expect, test, vi } from "vitest";
import { forAll } from "../../testing/properties.js";
import {
  HOUR,
  isForgottenShift,
  isLongShift,
  MINUTE,
  overlapProblems,
  shiftHours,
  shiftProblems,
  shiftSpan,
  shiftTitle,
  toStamp,
} from "../index.js";

const MARCH = { id: "p", siteName: "Riverside Hospital", startDate: "2027-03-01", endDate: "2027-03-31" };
const LATER = Date.parse("2027-06-01T00:00:00Z");

const aShift = (from, to, fields) => ({ id: from + to, ...shiftSpan("2027-03-02", from, to), ...fields });
const openFrom = (from) => aShift(from, from, { end: null });
const timeOf = (time) => Date.parse(openFrom(time).start);

afterEach(() => vi.unstubAllEnvs());

describe("hours", () => {
  test.each([
    ["07:10", "15:20", 8.25],
    ["08:00", "08:07", 0],
    ["08:00", "08:08", 0.25],
    ["19:00", "07:00", 12],
  ])("%s to %s is %d", (from, to, hours) => expect(shiftHours(aShift(from, to))).toBe(hours));

  test.each([
    ["2026-10-24", "back", 13],
    ["2027-03-27", "forward", 11],
  ])("a London night from %s, when the clocks go %s, is %d", (date, _way, hours) => {
    vi.stubEnv("TZ", "Europe/London");

    expect(shiftHours(shiftSpan(date, "19:00", "07:00"))).toBe(hours);
  });

  test("half of a quarter rounds up", () => {
    expect(shiftHours({ start: "2027-03-02T08:00:00Z", end: "2027-03-02T08:07:30Z" })).toBe(0.25);
  });

  test("are always whole quarters, within seven and a half minutes of the real time", () => {
    forAll(fc.nat(48 * 3600), (seconds) => {
      const hours = shiftHours({ start: toStamp(LATER), end: toStamp(LATER + seconds * 1000) });

      expect(Number.isInteger(hours * 4)).toBe(true);
      expect(Math.abs(hours * HOUR - seconds * 1000)).toBeLessThanOrEqual(7.5 * MINUTE);
    });
  });

  test.each([
    ["Shift, 8.25 h", aShift("07:10", "15:20"), 8.25],
    ["Absence", aShift("07:10", "15:20", { absenceReason: "Unwell" }), 0],
    ["Shift in progress", openFrom("07:10"), 0],
  ])("are counted for '%s'", (title, shift, hours) => {
    expect([shiftTitle(shift), shiftHours(shift)]).toEqual([title, hours]);
  });
});

describe("overlaps", () => {
  const day = aShift("08:00", "16:00");

  test("15:00 to 18:00 overlaps 08:00 to 16:00, and the message names that shift", () => {
    expect(overlapProblems(aShift("15:00", "18:00"), [day], LATER)).toEqual({
      start: "This overlaps your shift on 2 March 2027, 08:00 to 16:00.",
    });
  });

  test("shifts that only touch are allowed", () => {
    expect(overlapProblems(aShift("16:00", "18:00"), [day], LATER)).toEqual({});
    expect(overlapProblems(openFrom("16:00"), [day], timeOf("16:00"))).toEqual({});
  });

  test("a shift being edited doesn't overlap itself", () => {
    expect(overlapProblems({ ...aShift("09:00", "17:00"), id: day.id }, [day], LATER)).toEqual({});
  });

  test("an absence overlaps only another absence", () => {
    const absence = aShift("00:00", "00:00", { absenceReason: "Exam" });

    expect(overlapProblems(day, [absence], LATER)).toEqual({});
    expect(overlapProblems(absence, [day], LATER)).toEqual({});
    expect(overlapProblems({ ...day, absenceReason: "Unwell" }, [absence], LATER)).toEqual({
      start: "This overlaps your absence on 2 March 2027, whole day.",
    });
  });

  test("an open shift runs until now", () => {
    const open = [openFrom("08:00")];

    expect(overlapProblems(aShift("10:00", "11:00"), open, timeOf("10:30"))).toHaveProperty("start");
    expect(overlapProblems(aShift("10:00", "11:00"), open, timeOf("09:30"))).toEqual({});
  });

  test("two shifts overlap exactly when they share an hour", () => {
    const span = fc.tuple(fc.nat(12), fc.integer({ min: 1, max: 12 }));
    const hoursOf = ([from, length]) => Array.from({ length }, (_, at) => from + at);
    const shiftOf = (id, [from, length]) => ({
      id,
      start: toStamp(LATER + from * HOUR),
      end: toStamp(LATER + (from + length) * HOUR),
    });

    forAll(span, span, (one, other) => {
      const shared = hoursOf(one).some((hour) => hoursOf(other).includes(hour));

      expect("start" in overlapProblems(shiftOf("a", one), [shiftOf("b", other)], LATER)).toBe(shared);
    });
  });
});

test("16 hours is saved, and 16 hours 1 minute asks first", () => {
  expect(isLongShift(aShift("06:00", "22:00"))).toBe(false);
  expect(isLongShift(aShift("06:00", "22:01"))).toBe(true);
});

test("only a shift left open for over 24 hours is forgotten", () => {
  const dayLater = timeOf("08:00") + 24 * HOUR;

  expect(isForgottenShift(openFrom("08:00"), dayLater)).toBe(false);
  expect(isForgottenShift(openFrom("08:00"), dayLater + MINUTE)).toBe(true);
  expect(isForgottenShift(aShift("08:00", "16:00"), LATER)).toBe(false);
});

describe("submitting", () => {
  test.each([
    ["an open shift", openFrom("08:00"), LATER, "end"],
    ["a shift of no length", shiftSpan("2027-03-02", "08:00", "08:00", 0), LATER, "end"],
    ["hours not yet worked", aShift("08:00", "16:00"), timeOf("14:59"), "end"],
    ["a shift outside the placement", shiftSpan("2027-04-01", "08:00", "16:00"), LATER, "start"],
  ])("%s is refused", (_case, shift, now, field) => {
    expect(Object.keys(shiftProblems(shift, MARCH, now))).toEqual([field]);
  });

  test.each([
    ["a night that begins on the placement's last day", shiftSpan("2027-03-31", "19:00", "07:00"), LATER],
    ["an absence known in advance", aShift("08:00", "16:00", { absenceReason: "Exam" }), timeOf("01:00")],
  ])("%s is allowed", (_case, shift, now) => {
    expect(shiftProblems(shift, MARCH, now)).toEqual({});
  });
});
