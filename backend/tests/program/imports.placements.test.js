import { DAY, writtenDate } from "@practicum-logbook/domain";
import { beforeEach, expect, test } from "vitest";
import { importLines } from "../../testing/curriculum.js";
import { aClass, useServer } from "../../testing/fixture.js";
import { eventsOf, pull, submitEntries } from "../../testing/work.js";
import { sampleFile } from "../../testing/workbook.js";

const server = useServer();
const HEADER = "studentEmail,siteName,siteType,startDate,endDate,preceptorEmails";
let student, preceptor, otherPreceptor, coordinator;

beforeEach(async () => {
  ({ student, preceptor, otherPreceptor, coordinator } = await aClass(server, 1));
});

const place = (...spans) =>
  importLines(coordinator, "placements", [
    HEADER,
    ...spans.map((span) => `${student.email},North Clinic,clinic,${span},`),
  ]);
const atClinic = async () =>
  (await pull(student)).reference.placements.filter(({ siteType }) => siteType === "clinic");

test("a file as a spreadsheet saved it gives one site and the right dates, once its unknown type is explained", async () => {
  const send = (kind, file, query = "") =>
    coordinator.call(`POST /staff/imports/${kind}${query}`, sampleFile(file));
  server.clock.set(Date.UTC(2027, 0, 6));
  await coordinator.ask("POST /staff/imports/students", sampleFile("roster"));
  const { error } = await send("placements", "placements");
  expect(error.unknownValues).toMatchObject([{ column: "siteType", value: "Community Pharmacy" }]);

  const values = { siteType: { "Community Pharmacy": "pharmacy" } };
  const { data } = await send(
    "placements",
    "placements",
    `?choices=${encodeURIComponent(JSON.stringify({ values }))}`,
  );
  const inMarch = ["Site: City Hospital (hospital)", "Dates: 1 March 2027 to 31 March 2027"];
  expect(data.changes.map(({ details }) => details.slice(0, 2))).toEqual([
    inMarch,
    inMarch,
    ["Site: High Street (pharmacy)", "Dates: 5 April 2027 to 30 April 2027"],
  ]);
  expect((await send("placements", "placements")).data.unchanged).toBe(3);
  server.clock.set(Date.now());
});

test("a new start date moves the one placement that it overlaps, and the trail says from what to what", async () => {
  await place("2027-03-01,2027-03-31", "2027-06-01,2027-06-30");
  const ids = (await atClinic()).map(({ id }) => id);
  await place("2027-03-08,2027-04-07");

  expect(await atClinic()).toMatchObject([{ id: ids[0], startDate: "2027-03-08" }, { id: ids[1] }]);
  expect((await eventsOf(student)).at(-1).detail).toBe(
    "Placement: North Clinic changed (Dates: 1 March 2027 to 31 March 2027 → 8 March 2027 to 7 April 2027)",
  );
});

test.each([
  ["overlaps two", ["2027-03-15,2027-06-15"], 3],
  ["overlaps one that another row names", ["2027-03-01,2027-03-31", "2027-03-20,2027-04-20"], 3],
  ["overlaps one that another row overlaps too", ["2027-02-20,2027-03-05", "2027-03-20,2027-04-20"], 4],
])("a row that %s is a placement of its own", async (_, spans, count) => {
  await place("2027-03-01,2027-03-31", "2027-06-01,2027-06-30");
  await place(...spans);
  expect(await atClinic()).toHaveLength(count);
});

test.each([
  ["a corrected site on the same dates", "Northern Clinic,clinic,2027-03-01,2027-03-31", 1],
  ["dates that overlap two", "North Clinic,clinic,2027-03-15,2027-06-15", 1],
  ["another site at the same time", "South Clinic,clinic,2027-03-08,2027-03-31", 0],
])("a row with %s is warned of only if it may be a twin", async (_, row, count) => {
  await place("2027-03-01,2027-03-31", "2027-06-01,2027-06-30");
  const { data } = await importLines(coordinator, "placements", [HEADER, `${student.email},${row},`]);
  expect(data.warnings.filter(({ message }) => message.includes("beside North Clinic"))).toHaveLength(count);
});

test("a placement on the start date that another has moved from doesn't overwrite it", async () => {
  for (const span of ["2027-03-01,2027-03-31", "2027-03-20,2027-03-31", "2027-03-01,2027-03-10"])
    await place(span);
  expect((await atClinic()).map(({ startDate }) => startDate)).toEqual(["2027-03-01", "2027-03-20"]);
});

test("a preview warns of work outside new dates, a switched-off preceptor and signatures that would be refused", async () => {
  await submitEntries(student, 2);
  await coordinator.ask(`PATCH /staff/people/${otherPreceptor.id}`, { active: false });
  const [{ siteName, startDate }] = student.placements;
  const lastWeek = writtenDate(new Date(server.clock.now() - 7 * DAY).toISOString());
  const row = `${student.email},${siteName},hospital,${startDate},${lastWeek},${otherPreceptor.email}`;

  expect((await importLines(coordinator, "placements", [HEADER, row], "?dryRun=true")).data.warnings).toEqual(
    [
      `${otherPreceptor.name} is switched off`,
      "2 records lie outside the new dates",
      `Any signature by ${preceptor.name}`,
    ].map((words) => ({ line: 2, message: expect.stringContaining(words) })),
  );
});
