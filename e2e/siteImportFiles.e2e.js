import { sampleFile, workbookOf } from "../backend/testing/workbook.js";
import { expect, test } from "./support/index.js";
import { signInToSite } from "./support/site.js";

const atImports = async (openPage, program) =>
  signInToSite(await openPage(), program, program.coordinator, "/site/imports");

async function confirm(site, summary) {
  await site.press("Import");
  await site.see(`Imported: ${summary}`);
}

test("a skill list with its own columns is explained once", async ({ openPage, program }) => {
  const site = await atImports(openPage, program);
  await site.chooseFile(sampleFile("skills-own-columns"));
  await site.see("has no column for title");
  await site.choose("Rows to keep", "track is Advanced");
  await site.see("track is Advanced.");
  await site.choose("Column for requiredCount", "min_times");
  await site.choose("Column for title", "procedure_name");
  await site.see("Required: 25");
  await site.inspect("import-columns");
  await confirm(site, "2 new");

  await site.chooseFile(sampleFile("skills-own-columns"));
  await site.see("already matches this file");
  await site.see("Keeping 2 of 3 rows where track is Advanced.");
});

test("a list of titles, and one that a spreadsheet has rewritten, change nothing the second time", async ({
  openPage,
  program,
}) => {
  const site = await atImports(openPage, program);
  for (const [first, second] of [
    ["skills-titles-only", "skills-titles-only"],
    ["skills-before-excel", "skills-after-excel"],
  ]) {
    await site.chooseFile(sampleFile(first));
    await confirm(site, "3 new");
    await site.chooseFile(sampleFile(second));
    await site.see("already matches this file");
  }
});

test("a roster imports as it is, and its placements after one question", async ({
  openPage,
  program,
  server,
}) => {
  server.clock.set(Date.UTC(2027, 0, 6));
  const site = await atImports(openPage, program);
  await site.press(/^Students/);
  await site.chooseFile(sampleFile("roster"));
  await site.see("Name: Pat O’Demo");
  await confirm(site, "2 new");

  await site.press("Next: placements");
  await site.chooseFile(sampleFile("placements"));
  await site.choose('What siteType is "Community Pharmacy"?', "pharmacy");
  await site.see("High Street (pharmacy)");
  expect(
    await site.page.getByText("City Hospital (hospital) · Dates: 1 March 2027 to 31 March 2027").count(),
  ).toBe(2);
  await confirm(site, "3 new");
});

test("a workbook's sheet is chosen", async ({ openPage, program }) => {
  const site = await atImports(openPage, program);
  await site.chooseFile(await workbookOf({ Old: [["Skill"], ["Suction"]], New: [["Skill"], ["Oxygen"]] }));
  await site.choose("Sheet", "New");
  await site.see("Title: Oxygen");
  await confirm(site, "1 new");
});
