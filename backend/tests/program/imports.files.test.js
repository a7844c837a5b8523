import { IMPORT_LIMITS } from "@practicum-logbook/domain";
import { beforeEach, describe, expect, test } from "vitest";
import { faultsOf } from "../../testing/curriculum.js";
import { aClass, useServer } from "../../testing/fixture.js";
import { pull } from "../../testing/work.js";
import { sampleFile, withSheetXml, workbookOf } from "../../testing/workbook.js";

const server = useServer();
let student, coordinator;

beforeEach(async () => {
  ({ student, coordinator } = await aClass(server, 1));
});

const send = (kind, file, choices) =>
  coordinator.call(
    `POST /staff/imports/${kind}?${new URLSearchParams(choices && { choices: JSON.stringify(choices) })}`,
    file,
  );
const skillsInUse = async () => (await pull(student)).reference.skills.filter(({ retired }) => !retired);
const warningsOf = ({ data }) => data.warnings.map(({ message }) => message);

describe("a skill list", () => {
  test("with its own headings is read as the coordinator chooses, and the same way next time", async () => {
    const file = sampleFile("skills-own-columns");
    const { error } = await send("skills", file);
    expect(error).toMatchObject({
      code: "unreadable_file",
      source: { values: { track: ["Advanced", "Basic"] } },
    });

    const columns = { title: "procedure_name", requiredCount: "min_times" };
    await send("skills", file, { columns, only: { heading: "track", value: "advanced" } });
    expect(await skillsInUse()).toMatchObject([
      { title: "Pulse check", category: "Assessment", requiredCount: 3 },
      { title: "IV line", category: "Circulation", requiredCount: 25 },
    ]);
    expect((await send("skills", file)).data).toMatchObject({ changes: [], source: { rows: 3, kept: 2 } });
  });

  test("of titles alone gets codes and counts, says so, and changes nothing the second time", async () => {
    const first = await send("skills", sampleFile("skills-titles-only"));

    expect(warningsOf(first)).toEqual([
      expect.stringMatching(/code made/),
      expect.stringMatching(/3 new skills are needed once/),
    ]);
    expect((await skillsInUse()).map(({ code, requiredCount }) => [code, requiredCount])).toEqual([
      ["EYE-01", 1],
      ["EYE-02", 1],
      ["EAR-01", 1],
    ]);
    expect((await send("skills", sampleFile("skills-titles-only"))).data.changes).toEqual([]);
  });

  test("whose codes a spreadsheet rewrote has the same skills, and its total is none", async () => {
    await send("skills", sampleFile("skills-before-excel"));
    const before = await skillsInUse();

    expect((await send("skills", sampleFile("skills-after-excel"))).data).toMatchObject({
      changes: [],
      unchanged: 3,
    });
    expect(await skillsInUse()).toEqual(before);
  });

  test("keeps 1.1 and 1.10 apart by their titles, and gives neither's progress to a new skill", async () => {
    const list = (...rows) =>
      ["code,title,category,requiredCount", ...rows.map((row) => `${row},Core,1`)].join("\n");
    await send("skills", list("1.1,Oxygen", "1.10,Suction", "2.10,Splint"));

    expect((await send("skills", list("1.1,Oxygen", "1.1,Suction", "2.1,Sutures"))).data).toMatchObject({
      unchanged: 2,
      changes: [
        { action: "retire", subject: "2.10" },
        { action: "add", subject: "2.1" },
      ],
    });
  });
});

describe("a roster", () => {
  test("from a learning system needs no choosing, and sorts by family name", async () => {
    await send("students", sampleFile("roster"));
    await send("students", "Name,Surname,Email\nZed,Abel,zed.demo@example.org");
    const { people } = await coordinator.ask("GET /staff/people");

    expect(people.filter(({ familyName }) => familyName)).toMatchObject([
      { name: "Zed Abel", cohortName: expect.stringMatching(/^Intake 20\d\d$/) },
      { name: "Ana Demo", cohortName: "Spring 2027" },
      { name: "Pat O’Demo", email: "pat.o'demo@example.org", cohortName: "Spring 2027" },
    ]);
  });

  test("that still has a corrected address warns of a second login", async () => {
    await coordinator.ask(`PATCH /staff/people/${student.id}`, { email: `new.${student.email}` });
    expect(warningsOf(await send("students", `name,email\nAny Name,${student.email}`))[0]).toContain(
      `looks like ${student.user.name}, whose address was corrected to new.${student.email}`,
    );
  });

  test("names every bad line, even after a quote that is never closed", async () => {
    const reply = await send("students", 'name,email\n"A,a@example.org\nB,nobody\n"C,c@example.org\nD,');
    expect(Object.keys(faultsOf(reply))).toEqual(["2", "3", "4", "5"]);
  });
});

describe("a workbook", () => {
  const SKILLS = [["Our skills"], [], ["Code", "Title", "Category", "Required"], [7, "Suction", "Airway", 2]];

  test("is read from the sheet that fits, with its numbers and dates", async () => {
    const placements = [
      ["Student email", "Site", "Site type", "Start", "End"],
      [student.email, "North Clinic", "Clinic", new Date("2027-03-04"), new Date("2027-04-03")],
    ];
    const file = await workbookOf({ Notes: [["Read me"]], Rotations: placements, List: SKILLS });
    await send("placements", file);

    expect((await send("skills", file)).data.changes.at(-1)).toMatchObject({ line: 4, subject: "7" });
    expect((await pull(student)).reference.placements.at(-1)).toMatchObject({
      startDate: "2027-03-04",
      endDate: "2027-04-03",
    });
  });

  test("with two sheets that fit asks which", async () => {
    const file = await workbookOf({ 2026: SKILLS, 2027: [...SKILLS, [8, "Oxygen", "Airway", 1]] });

    expect((await send("skills", file)).error.source.sheets).toEqual(["2026", "2027"]);
    expect((await send("skills", file, { sheet: "2027" })).data.added).toBe(2);
  });

  test("with a formula's error names it, and doesn't take it for an empty cell", async () => {
    const file = withSheetXml(
      await workbookOf({
        List: [
          ["Title", "Elective"],
          ["Suction", 12345],
        ],
      }),
      (xml) => xml.replace(/<c r="B2".*?<\/c>/, '<c r="B2" t="e"><v>#N/A</v></c>'),
    );
    expect(faultsOf(await send("skills", file))).toEqual({ 2: expect.stringContaining("a formula's error") });
  });

  test.each([
    ["swells past the limit", (xml) => xml + " ".repeat(IMPORT_LIMITS.unpackedBytes), /too large/],
    [
      "names a cell in the farthest corner",
      (xml) =>
        xml.replace("</sheetData>", '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>'),
      /too large/,
    ],
    ["is damaged", (xml) => xml.replace('r="A3"', 'r="A1"'), /can't be read as an Excel workbook/],
  ])("that %s is refused, and the server goes on", async (_, change, words) => {
    const file = await workbookOf({ List: SKILLS });

    expect((await send("skills", withSheetXml(file, change))).error).toMatchObject({
      code: "unreadable_file",
      message: expect.stringMatching(words),
    });
    expect((await send("skills", file)).data.added).toBe(1);
  });
});
