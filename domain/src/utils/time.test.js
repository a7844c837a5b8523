import fc from "fast-check";
import { expect, test } from "vitest";
import { forAll } from "../../testing/properties.js";
import { formatDate, formatDay, formatWhen, readerStamp, stampAt, stampSchema, toStamp } from "../index.js";

const NOW = Date.parse(stampAt("2027-03-03", "00:05"));

test.each([
  ["2027-03-03T23:30:00-08:00", "Today, 23:30"],
  ["2027-03-02T00:10:00+11:00", "Yesterday, 00:10"],
  ["2027-03-01T11:20:00+05:45", "Monday 1 March, 11:20"],
  ["2026-12-31T23:59:00-10:00", "Thu 31 Dec 2026, 23:59"],
])("%s is shown as written, wherever the phone is: %s", (stamp, words) => {
  expect(formatWhen(stamp, NOW)).toBe(words);
});

test("a bare date doesn't slip a day west of Greenwich", () => {
  expect([formatDate("2027-03-01"), formatDay("2027-03-01", NOW)]).toEqual([
    "1 March 2027",
    "Monday 1 March",
  ]);
});

test("a stamp keeps its moment, in a form that the server accepts", () => {
  forAll(fc.integer({ min: 1.5e9, max: 2.5e9 }), (seconds) => {
    expect(Date.parse(stampSchema.parse(toStamp(seconds * 1000)))).toBe(seconds * 1000);
  });
});

test("the server's times move to the reader's clock, and a person's stay as written", () => {
  expect(readerStamp(new Date(NOW).toISOString())).toBe(stampAt("2027-03-03", "00:05"));
  expect(readerStamp("2027-03-01T11:20:00+05:45")).toBe("2027-03-01T11:20:00+05:45");
});
