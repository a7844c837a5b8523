import { REPORTS } from "@practicum-logbook/domain";
import { expect, test } from "./support/index.js";
import { signInToSite } from "./support/site.js";

const NO_SUCH_DATE = "Enter a date that exists";

const atReports = async (openPage, program, query = "") =>
  signInToSite(await openPage(), program, program.coordinator, `/site/reports${query}`);

// Typed as a person would, in the browser's own order of day and month.
async function typeDate(site, label, { day = "", month, year }) {
  const field = site.field(label);
  await field.fill("2026-01-02");
  await field.focus();
  await site.page.keyboard.type("03");
  const isDayFirst = (await field.inputValue()) === "2026-01-03";
  await field.fill("");
  await field.blur();
  await field.click({ position: { x: 18, y: 20 } });
  await site.page.keyboard.type((isDayFirst ? day + month : month + day) + year);
  await field.blur();
}

test.for([
  ["31 November", "To", { day: "31", month: "11", year: "2026" }],
  ["a date with no year", "To", { day: "30", month: "11", year: "" }],
  ["a two-digit year", "From", { day: "30", month: "11", year: "26" }],
])("%s is an error, not a report of every row", async ([, label, date], { openPage, program }) => {
  await (await program.as(program.student)).saveEntries([{}]);
  const site = await atReports(openPage, program);

  await typeDate(site, label, date);

  await site.see(NO_SUCH_DATE);
  expect(await site.control("Download CSV").isDisabled()).toBe(true);
  await site.inspect("reports-bad-date");
  await site.fill("From", "2020-11-01");
  await site.fill("To", "2020-11-30");
  expect(await site.download("Download CSV")).toHaveLength(1);
});

test("a bookmark with a date that doesn't exist says so", async ({ openPage, program }) => {
  const site = await atReports(openPage, program, "?to=2026-11-31");

  await site.see(NO_SUCH_DATE);
  expect(await site.control("Download CSV").isDisabled()).toBe(true);
});

test("a Wi-Fi's login page is not saved as a report", async ({ openPage, program }) => {
  const site = await atReports(openPage, program);
  const downloads = [];
  site.page.on("download", (download) => downloads.push(download));
  await site.page.route("**/staff/reports/**", (route) =>
    route.fulfill({ contentType: "text/html", body: "<h1>Guest Wi-Fi</h1>" }),
  );

  await site.press("Download CSV");

  await site.see("The server can't be reached.");
  expect(downloads).toEqual([]);
});

test("each report keeps its own columns", async ({ openPage, program }) => {
  const site = await atReports(openPage, program, "?report=attendance");
  await site.press("Choose none");
  await site.field("Hours").check();

  await site.press("Entries");
  expect(await site.download("Download CSV")).toEqual([Object.values(REPORTS.entries.columns)]);
  await site.press("Attendance");
  expect(await site.download("Download CSV")).toEqual([["Hours"]]);
});
