import { expect, test } from "vitest";
import { todayIn } from "./time.js";

test("today is the program's, whatever zone the server is in", () => {
  const moment = Date.parse("2027-03-01T10:30:00Z");
  const zones = ["Pacific/Pago_Pago", "Europe/London", "Pacific/Kiritimati"];

  expect(zones.map((zone) => todayIn(zone, moment))).toEqual(["2027-02-28", "2027-03-01", "2027-03-02"]);
});
