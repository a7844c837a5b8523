import { formatDay, stampAt, toStamp } from "@practicum-logbook/domain";
import { openEntryForm } from "@/services/logbook/entry.service";
import { hardware, launchSignedIn, newProgram, openLogbook, see, setAppState } from "../../testing/screens";

test("stamps, typed times and today follow the phone into a zone that JavaScript knows nothing of", () => {
  const now = Date.parse("2027-03-01T20:00:00Z");
  const readings = () => [toStamp(now), stampAt("2027-03-02", "07:10"), formatDay("2027-03-01", now)];

  hardware.movedToOffset = 345;
  expect(readings()).toEqual(["2027-03-02T01:45:00+05:45", "2027-03-02T07:10:00+05:45", "Yesterday"]);
  hardware.movedToOffset = -210;
  expect(readings()).toEqual(["2027-03-01T16:30:00-03:30", "2027-03-02T07:10:00-03:30", "Today"]);
});

test("the open app takes up a new zone with no restart", async () => {
  const program = await newProgram();
  // A zone where the day has one to two hours left.
  hardware.movedToOffset = (((34 - new Date().getUTCHours()) % 24) - 12) * 60;
  const occurredAt = toStamp(Date.now());
  await (await program.as(program.student)).saveEntries([{ occurredAt }]);
  await launchSignedIn(program);
  await see(/^Today/);

  await setAppState("background");
  hardware.movedToOffset += 2 * 60;
  await setAppState("active");

  await see(/^Yesterday/);
  expect((await openEntryForm(openLogbook())).values.occurredAt).toMatch(/T0[01]:/);
});
