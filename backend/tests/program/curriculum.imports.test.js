import { beforeEach, describe, expect, test } from "vitest";
import { faultsOf, importLines, importSheets, PARAMEDIC_SHEETS } from "../../testing/curriculum.js";
import { aClass, useServer } from "../../testing/fixture.js";
import { pull } from "../../testing/work.js";

const server = useServer();
let student, classmate, coordinator;

beforeEach(async () => {
  ({ student, classmate, coordinator } = await aClass(server));
  await importSheets(coordinator, PARAMEDIC_SHEETS);
});

const send = (kind, lines, query) => importLines(coordinator, kind, lines, query);
const reference = async (who = student) => (await pull(who)).reference;
const rowOf = async (sheet, code) => (await reference())[sheet].find((row) => row.code === code);
const without = (kind, start) => PARAMEDIC_SHEETS[kind].filter((line) => !line.startsWith(start));

describe("a whole curriculum", () => {
  test("reaches the student, each sheet making a version", async () => {
    const { skillListVersion, lists, forms, requirements } = await reference();

    expect([skillListVersion, lists.length, forms.length, requirements.length]).toEqual([5, 23, 8, 54]);
    expect(await rowOf("skills", "SIM-01")).toMatchObject({ simulated: "only", elective: false });
    expect(lists[2]).toMatchObject({ list: "Age", code: "toddler", on: "patient", ageBand: "child" });
    expect(forms[3]).toMatchObject({ question: "safe", kind: "yesno", required: true, alertBelow: 1 });
    expect(await rowOf("requirements", "LEADS")).toMatchObject({
      minimum: 20,
      tags: [["team-lead"], ["capstone"]],
      roles: ["performed"],
    });
  });

  test("imported again, changes nothing", async () => {
    for (const [kind, lines] of Object.entries(PARAMEDIC_SHEETS)) {
      expect((await send(kind, lines)).data).toMatchObject({ changes: [], skillListVersion: 5 });
    }
  });

  test("a column that is left out changes nothing in an old row, and is the default in a new one", async () => {
    const lines = PARAMEDIC_SHEETS.skills.map((line) => line.replace(/,\w+$/, ""));
    const { data } = await send("skills", [...lines, "NEW,New skill,Scenarios,1"]);

    expect(data).toMatchObject({ added: 1, updated: 0 });
    expect((await rowOf("skills", "SIM-01")).simulated).toBe("only");
    expect((await rowOf("skills", "NEW")).simulated).toBe("no");
  });

  test("what is left out is retired, and stays in its old version", async () => {
    await send("requirements", PARAMEDIC_SHEETS.requirements.slice(0, 1));
    await send("lists", without("lists", "Team"));

    expect((await rowOf("lists", "team-lead")).retired).toBe(true);
    expect((await coordinator.ask("GET /staff/skill-lists/5")).requirements).toHaveLength(54);
    expect((await coordinator.ask("GET /staff/skill-lists/7")).requirements).toEqual([]);
  });

  test.each([
    ["skills", "ALS-01", /LAB-01, on line 36 .*No skill "ALS-01"/],
    ["lists", "Team", /LEADS, on line 53 .*No list code "team-lead"/],
    ["forms", "review", /REVIEWS, on line 55 .*No form "review"/],
  ])("%s that would leave a requirement naming a retired code are refused", async (kind, start, words) => {
    const { error } = await send(kind, without(kind, start));

    expect(error).toMatchObject({ code: "bad_rows", message: expect.stringMatching(words) });
    expect((await reference()).skillListVersion).toBe(5);
  });

  test("a code in another letter case is the same code", async () => {
    const shout = (line) => line.replace(/,(trauma|cardiac),/, (code) => code.toUpperCase());
    expect((await send("lists", PARAMEDIC_SHEETS.lists.map(shout))).data.changes).toEqual([]);

    await send(
      "skills",
      PARAMEDIC_SHEETS.skills.map((line) => line.replace("ALS-01", "als-01")),
    );
    expect((await rowOf("requirements", "LAB-01")).skills).toEqual(["als-01"]);
  });
});

describe("requirements", () => {
  const HEADER = "code,title,counts,minimum,skills,tags,roles,answer,simulated,maxSimulated,ageBands";

  test("the preview gives each as a sentence", async () => {
    const lines = [
      'H,Practice,hours,"2,300",,FIELD|capstone,,,,600,',
      "P,Small ones,Patients,2,,toddler|infant;team-lead,,,,,Older adult",
      "L,IVs,entries,1,als-01;ALS-05,,,,only,,",
      "E,On track,evaluations,2,,,,on-track>=1,,,",
    ];
    const { changes } = (await send("requirements", [HEADER, ...lines], "?dryRun=true")).data;

    expect(changes.filter(({ line }) => line).map(({ details }) => details.at(-1))).toEqual([
      "Needs: 2,300 hours, tagged Field or Capstone, at most 600 of them simulated.",
      "Needs: 2 patients, with a patient's age of 65 and over, tagged Toddler or Infant and also Team lead, where the student assisted or performed, live only.",
      "Needs: 1 successful skill entry, for IV access or IO access, where the student performed, simulated only.",
      'Needs: 2 evaluations, with a yes to "On track to finish this placement?", live only.',
    ]);
  });

  test("each bad line is named with its cure, and nothing changes", async () => {
    const reply = await send("requirements", [
      HEADER,
      "A,Zero,hours,0,,,,,,,",
      "B,Unknown,entries,1,ALS-99,,,,,,",
      "C,Can't apply,hours,1,,,performed,,,,",
      "D,Both,hours,1,,,,,no,5,",
      "E,Never on a shift,hours,1,,trauma,,,,,",
      "F,Text,evaluations,1,,,,plan>=1,,,",
      "G,Other form,entries,1,,,,assessment>=3,,,",
      "ALS-01,Taken,hours,1,,,,,,,",
      'H,Unclear,hours,"1,000",,,,,,,',
    ]);

    expect(faultsOf(reply)).toEqual({
      2: 'minimum "0" is not a whole number from 1 to 99,999.',
      3: 'No skill "ALS-99" is in use. Check its spelling, or import skills that have it first.',
      4: expect.stringMatching(/^roles can't apply to a count of hours.*Empty it\.$/),
      5: expect.stringContaining("maxSimulated can't go with"),
      6: expect.stringContaining("No shift can be tagged trauma"),
      7: expect.stringContaining("plan takes text"),
      8: expect.stringContaining("assessment is never asked with entries"),
      9: expect.stringContaining("A skill has the code ALS-01"),
      10: expect.stringContaining("could be 1 or 1000"),
    });
    expect((await reference()).skillListVersion).toBe(5);
  });
});

test("a requirement that moves to a code with the same label has changed, and says which it means", async () => {
  const others = ["Illness,other-illness,Other,patient,one", "Injury,other-injury,Other,patient,one"];
  const tagged = (code) => ["code,title,counts,minimum,tags", `R,Others,patients,1,${code}`];
  await importSheets(coordinator, {
    requirements: ["code,title,counts,minimum"],
    lists: ["list,code,label,on,pick", ...others],
  });
  await send("requirements", tagged("other-illness"));
  const { data } = await send("requirements", tagged("other-injury"));

  expect(data.changes[0].details[0]).toMatch(/Other \(other-illness\).* → .*Other \(other-injury\)/);
  expect((await rowOf("requirements", "R")).tags).toEqual([["other-injury"]]);
});

test("a requirement that no work can meet is warned of, and too many are refused", async () => {
  const header = "code,title,counts,minimum,skills,categories";
  const rows = ["A,A,skills,2,ALS-01,", "B,B,entries,1,ALS-01,Basic skills", "C,C,skills,1,ALS-01,"];
  const many = Array.from({ length: 501 }, (_, at) => `R${at},R,hours,1,,`);

  expect((await send("requirements", [header, ...rows])).data.warnings).toMatchObject([
    { line: 2, message: expect.stringContaining("covers 1 skill") },
    { line: 3, message: expect.stringContaining("covers 0 skills") },
  ]);
  expect((await send("requirements", [header, ...many])).error.message).toMatch(/at most 500 requirements/);
});

test("bad lists and forms name their lines", async () => {
  const lists = ["Age,baby,Baby,skill,one,", "Site,a|b,A,placement,one,", "Size,big,Big,patient,many,adult"];
  const forms = ["f,F,shift,q1,Q,scale,One,yes,", "f,G,shift,q2,Q,yesno,,yes,2", "f,F,shift,SAFE,Q,text,,,"];

  expect(faultsOf(await send("lists", [...PARAMEDIC_SHEETS.lists, ...lists]))).toEqual({
    25: expect.stringContaining("on differs from line 2"),
    26: expect.stringContaining("which a code can't"),
    27: expect.stringContaining("A patient has one age"),
  });
  expect(faultsOf(await send("forms", [...PARAMEDIC_SHEETS.forms, ...forms]))).toEqual({
    10: expect.stringContaining("2 to 10 levels"),
    11: expect.stringMatching(/flag every answer.*title differs from line 10/),
    12: expect.stringContaining("Line 5 has the same question"),
  });
});

test("a placement takes tags and simulation, and keeps them when a file has no such columns", async () => {
  const header = "studentEmail,siteName,siteType,startDate,endDate,preceptorEmails";
  const row = `${student.email},Skills Lab,lab,2027-01-01,2027-02-01,`;
  const lab = async () => (await reference()).placements.find(({ siteType }) => siteType === "lab");
  await send("placements", [`${header},tags,simulated`, `${row},Clinical,Yes`]);

  expect((await send("placements", [header, row])).data.changes).toEqual([]);
  expect(await lab()).toMatchObject({ tags: ["clinical"], simulated: true });
  expect(faultsOf(await send("placements", [`${header},tags`, `${row},trauma;field;capstone`]))[2]).toMatch(
    /has the code "trauma".*Phase takes one code/,
  );
});

describe("credit", () => {
  const credit = (...rows) =>
    send("credits", ["studentEmail,code,amount,reason", ...rows.map((row) => `${student.email},${row}`)]);

  test("matches by student and code, and 0 removes it", async () => {
    await credit("als-01,3,Paper", 'FIELD-HOURS,"100,5",Transfer');
    await credit("ALS-01,0,", "FIELD,2,Paper");

    expect((await reference()).credits).toEqual([
      { code: "FIELD", amount: 2, reason: "Paper" },
      { code: "FIELD-HOURS", amount: 100.5, reason: "Transfer" },
    ]);
    expect((await reference(classmate)).credits).toEqual([]);
  });

  test("needs a known code, a reason, and a whole number unless it is hours", async () => {
    expect(faultsOf(await credit("NONE,1,Paper", "ALS-01,1,", "FIELD,1.5,Paper"))).toEqual({
      2: expect.stringContaining("No skill or requirement has the code NONE"),
      3: expect.stringContaining("reason is empty"),
      4: "Only hours take a part of a whole.",
    });
  });
});
