import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { expect, test } from "vitest";
import { DAY, HOUR, stampAt, startOfMinute, toStamp, writtenDate } from "./time.js";

test("a typed time is the engine's on every day of a year, those on which clocks change included", () => {
  for (let day = 0; day < 365; day += 1) {
    const date = writtenDate(new Date(Date.UTC(2027, 0, 1) + day * DAY).toISOString());
    for (const time of ["00:00", "00:30", "01:30", "02:00", "02:30", "03:00", "23:30"]) {
      const local = parseISO(`${date}T${time}`);
      expect([stampAt(date, time), toStamp(local)]).toEqual([formatISO(local), formatISO(local)]);
    }
  }
});

test("a minute starts within itself in every hour of a year, the repeated one included", () => {
  const hours = Array.from({ length: 365 * 24 }, (_, hour) => Date.UTC(2027, 0, 1) + hour * HOUR);

  expect(hours.filter((hour) => startOfMinute(hour + 59_999) !== hour)).toEqual([]);
});
