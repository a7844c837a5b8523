import { beforeEach, describe, expect, test } from "vitest";
import { importLines, importSheets, reportRows, verify } from "../../testing/curriculum.js";
import { aClass, addStaff, useServer } from "../../testing/fixture.js";
import { signIn } from "../../testing/server.js";
import { changeOf, decideOnline, entryOf, eventsOf, pull, push, shiftOf } from "../../testing/work.js";

const server = useServer();
let student, classmate, preceptor, coordinator, cohortId;

const skillsNeeding = (count) => ["code,title,category,requiredCount", `IV,IV access,Core,${count}`];
const requirements = ["code,title,counts,minimum", "H,Practice hours,hours,10"];

// The student has finished version 3: one IV, and 8 hours with a credit of 2. Their classmate has done nothing.
beforeEach(async () => {
  ({ student, classmate, preceptor, coordinator } = await aClass(server));
  cohortId = student.profile.cohortId;
  const credits = ["studentEmail,code,amount,reason", `${student.email},H,2,Paper log`];
  await importSheets(coordinator, { skills: skillsNeeding(1), requirements, credits });
  const skillId = (await pull(student)).reference.skills.find(({ code }) => code === "IV").id;
  await verify(student, preceptor, entryOf(student, { skillId, attempts: 2 }), shiftOf(student, 9, 1));
});

const standingOf = ({ id }) => coordinator.ask(`GET /staff/students/${id}`);
const complete = ({ id }, body = {}, staff = coordinator) =>
  staff.call(`POST /staff/students/${id}/completion`, body);
const gridOf = async (query = "") =>
  (await coordinator.ask(`GET /staff/progress?${query}`)).students.map(({ id }) => id);

test("a student's record has their requirements, credit, hours by placement and signers", async () => {
  expect(await standingOf(student)).toMatchObject({
    percent: 100,
    total: 2,
    requirements: [
      { code: "H", title: "Practice hours", group: null, value: 10, minimum: 10, met: true, credit: 2 },
    ],
    credits: [{ code: "H", amount: 2, reason: "Paper log" }],
    placements: [{ hours: 8 }],
    signers: [{ name: preceptor.name, approved: 2 }],
    completion: null,
  });
});

describe("versions", () => {
  test("a preview says who would lose something, and their cohort can be kept where it is", async () => {
    const { data } = await importLines(coordinator, "skills", skillsNeeding(2), "?dryRun=true");
    expect(data.losing).toEqual({ students: 1, cohorts: [{ id: cohortId, name: "Year 2", students: 1 }] });

    await importLines(coordinator, "skills", skillsNeeding(2), "?keepCohorts=true");
    const { reference, cursor } = await pull(student);
    expect(await standingOf(student)).toMatchObject({ percent: 100, skillListVersion: 3 });
    expect(reference.skills.find(({ code }) => code === "IV").requiredCount).toBe(1);
    expect([reference.skillListVersion, (await pull(student, cursor)).skillListVersion]).toEqual([3, 3]);
  });

  test("a kept cohort follows the latest again, and its phones hear of it", async () => {
    const keep = (skillListVersion) =>
      coordinator.call(`PATCH /staff/cohorts/${cohortId}`, { skillListVersion });
    await keep(3);
    const { data } = await importLines(coordinator, "skills", [...skillsNeeding(2), "NEW,New,Later,1"]);
    const { cursor, reference } = await pull(student);
    expect(data.losing.students).toBe(0);
    expect(reference.skills.find(({ code }) => code === "NEW").retired).toBe(true);

    expect((await keep(99)).status).toBe(404);
    await keep(null);
    expect((await pull(student, cursor)).reference.skillListVersion).toBe(4);
    expect((await standingOf(student)).percent).toBe(33);
  });
});

describe("a cohort that is kept back", () => {
  const warningsOf = async (kind, lines) =>
    (await importLines(coordinator, kind, lines, "?dryRun=true")).data.warnings.map(({ message }) => message);

  beforeEach(async () => {
    await importSheets(coordinator, {
      lists: ["list,code,label,on,pick", "Stage,final,Final,placement,one"],
    });
    await coordinator.ask(`PATCH /staff/cohorts/${cohortId}`, { skillListVersion: 4 });
    await importSheets(coordinator, {
      lists: ["list,code,label,on,pick"],
      requirements: [...requirements, "LATER,Journals,journals,1"],
    });
  });

  test("can still be given a tag that only its version has", async () => {
    await coordinator.ask(`PATCH /staff/placements/${student.placements[0].id}`, { tags: ["final"] });
    expect((await standingOf(student)).placements[0].tags).toEqual(["final"]);
  });

  test("is warned of credit for what it is not asked, and of a move to another version", async () => {
    const credits = ["studentEmail,code,amount,reason", `${student.email},LATER,1,Paper`];
    const moved = ["name,email,cohort", `${student.user.name},${student.email},Year 1`];

    expect(await warningsOf("credits", credits)).toEqual([expect.stringContaining("meets nothing")]);
    expect(await warningsOf("students", moved)).toEqual([expect.stringContaining("version 6")]);
  });
});

describe("finishing", () => {
  test("an import says when it changes what a finished student's transcript has frozen", async () => {
    await complete(student);
    const sheets = {
      credits: ["studentEmail,code,amount,reason", `${student.email},H,3,Paper log`],
      placements: [
        "studentEmail,siteName,siteType,startDate,endDate",
        `${student.email},North Clinic,clinic,2020-01-01,2020-02-01`,
      ],
    };
    for (const [kind, lines] of Object.entries(sheets)) {
      const { warnings } = (await importLines(coordinator, kind, lines)).data;
      expect(warnings).toEqual([{ line: 2, message: expect.stringContaining("has finished") }]);
    }
  });

  test("freezes the standing, with its version and the head of the audit trail, until it is reopened", async () => {
    await complete(student);
    const { seq, hash } = (await eventsOf(student)).at(-1);
    const frozen = await standingOf(student);
    const rows = await reportRows(coordinator, `requirements?studentId=${student.id}`);
    await importSheets(coordinator, { skills: skillsNeeding(5) });
    await verify(student, preceptor, shiftOf(student, 30, 22));

    expect(frozen.completion).toMatchObject({
      attestedBy: coordinator.name,
      skillListVersion: 3,
      head: { seq, hash },
    });
    expect(await standingOf(student)).toEqual(frozen);
    expect(await reportRows(coordinator, `requirements?studentId=${student.id}`)).toEqual(rows);
    expect((await signIn(server, student.email)).completion.standing).toMatchObject({
      percent: 100,
      hours: 8,
    });

    await coordinator.ask(`DELETE /staff/students/${student.id}/completion`);
    expect(await standingOf(student)).toMatchObject({ completion: null, percent: 50, hours: 16 });
    expect((await coordinator.ask("GET /staff/audit/check")).broken).toEqual([]);
  });

  test("says how much of what it counted has been overruled or disowned, until that is approved again", async () => {
    await complete(student);
    const {
      cursor,
      entries: [entry],
      shifts: [shift],
    } = await pull(student);
    const overruling = {
      recordType: "entry",
      recordId: entry.id,
      revision: entry.revision,
      comment: "Twice.",
    };

    await coordinator.ask("POST /staff/overrulings", overruling);
    await preceptor.ask(`POST /staff/sign-offs/${shift.signOffs[0].id}/disown`);
    await verify(student, preceptor, shiftOf(student, 30, 22));

    const news = await pull(student, cursor);
    expect(await standingOf(student)).toMatchObject({ percent: 100, completion: { noLongerVerified: 2 } });
    expect(news.reference.completion.noLongerVerified).toBe(2);

    await decideOnline(preceptor, [news.shifts.find(({ id }) => id === shift.id)]);
    expect((await pull(student, news.cursor)).reference.completion.noLongerVerified).toBe(1);
  });

  const overrule = (recordType, { id, revision }) =>
    coordinator.ask("POST /staff/overrulings", { recordType, recordId: id, revision, comment: "Wrong." });
  const reported = async (name, column) =>
    (await reportRows(coordinator, `${name}?studentId=${student.id}&columns=${column},noLongerVerified`)).map(
      Object.values,
    );

  test("reports, the grid and an accreditor's table leave out what is overruled later, and add nothing", async () => {
    await complete(student);
    await overrule("entry", (await pull(student)).entries[0]);
    await verify(student, preceptor, shiftOf(student, 30, 22));
    const credits = ["studentEmail,code,amount,reason", `${student.email},H,5,Paper log`];
    await importSheets(coordinator, { skills: skillsNeeding(4), credits });

    expect(await reported("requirements", "code,minimum,value,met")).toEqual([
      ["H", "10", "10", "Yes", "1"],
      ["IV", "1", "0", "No", "1"],
    ]);
    expect(await reported("progress", "verified,overallPercent")).toEqual([["0", "50", "1"]]);
    expect((await coordinator.ask("GET /staff/progress?state=finished")).students).toMatchObject([
      { percent: 50, hours: 8 },
    ]);
    const { rows, recounted } = await coordinator.ask("GET /staff/accreditation");
    expect(rows.find(({ code, minimum }) => code === "IV" && minimum === 1)).toMatchObject({
      met: 0,
      short: [{ id: student.id }],
    });
    expect(recounted).toEqual([{ id: student.id, name: student.name, noLongerVerified: 1 }]);
  });

  test("a shift that is overruled, shortened and approved again is reported at its new length", async () => {
    await complete(student);
    await overrule("shift", (await pull(student)).shifts[0]);
    const [{ id, revision }] = (await pull(student)).shifts;
    await push(student, changeOf(shiftOf(student, 4, 1, { id }), revision));
    await decideOnline(coordinator, (await pull(student)).shifts);

    expect((await reported("requirements", "code,value"))[0]).toEqual(["H", "5", "1"]);
    expect(await standingOf(student)).toMatchObject({ hours: 8, completion: { noLongerVerified: 1 } });
  });

  test("needs a reason only if something is unmet, a coordinator, and not to have happened", async () => {
    expect((await complete(classmate, { reason: " " })).error.code).toBe("reason_needed");
    expect((await complete(student, {}, await addStaff(server, student, "instructor"))).status).toBe(403);
    expect((await complete(classmate, { reason: "Transferred in." })).data.reason).toBe("Transferred in.");
    expect((await complete(classmate, { reason: "Again." })).status).toBe(409);
  });

  test("finished and withdrawn students leave the grid, and can still be found", async () => {
    await complete(student);
    await coordinator.ask(`PATCH /staff/people/${classmate.id}`, { active: false });

    expect([await gridOf(), await gridOf("state=finished"), await gridOf("state=withdrawn")]).toEqual([
      [],
      [student.id],
      [classmate.id],
    ]);
  });
});

test("an accreditor's table and file give shortfalls and success rates", async () => {
  const { rows, students } = await coordinator.ask(`GET /staff/accreditation?cohortId=${cohortId}`);
  const file = await reportRows(coordinator, `requirements?cohortId=${cohortId}`);

  expect(students).toBe(2);
  expect(rows).toMatchObject([
    { code: "H", lowest: 0, mean: 5, short: [{ id: classmate.id, shortfall: 10 }], successRate: null },
    { code: "IV", short: [{ id: classmate.id, shortfall: 1 }], successRate: 50 },
  ]);
  expect(file.map((row) => [row.Code, row.Done, row["Short by"], row["Success percent"]])).toEqual([
    ["H", "10", "0", ""],
    ["IV", "1", "0", "50"],
    ["H", "0", "10", ""],
    ["IV", "0", "1", ""],
  ]);
});
