import { DAY, LIMITS, REPORTS, toStamp, writtenDate } from "@practicum-logbook/domain";
import { parse } from "csv-parse/sync";
import { beforeEach, expect, test } from "vitest";
import { verify } from "../../testing/curriculum.js";
import { aClass, useServer } from "../../testing/fixture.js";
import {
  decideOnline,
  entryOf,
  pull,
  push,
  shiftOf,
  signed,
  store,
  submitEntries,
} from "../../testing/work.js";

const server = useServer();
let student, classmate, preceptor, coordinator;

beforeEach(async () => {
  ({ student, classmate, preceptor, coordinator } = await aClass(server));
});

const download = (query) => coordinator.call(`GET /staff/reports/${query}`);
const rowsOf = async (query) => parse((await download(query)).bytes, { bom: true, columns: true });
const narrativesOf = async (query) =>
  (await rowsOf(`entries?${query}`)).map(({ Narrative }) => Narrative).sort();
const daysAgo = (days) => writtenDate(toStamp(Date.now() - days * DAY));

test("an entry's row says what was done and who signed it, at the time as it was written", async () => {
  const signedAt = `${daysAgo(2)}T23:45:00-08:00`;
  const [entry] = await store(student, entryOf(student, { occurredAt: `${daysAgo(2)}T23:30:00-08:00` }));
  await push(student, await signed(student, preceptor, entry, { comment: "Good.", signedAt }));
  await store(student, entryOf(student, { status: "draft" }));

  expect(await rowsOf("entries")).toMatchObject([
    {
      Student: student.user.name,
      Site: student.placements[0].siteName,
      Date: daysAgo(2),
      Time: "23:30",
      Skill: student.skills[0].title,
      Role: "Performed",
      Narrative: entry.narrative,
      Status: "Verified",
      "Signed by": preceptor.user.name,
      "Signed at": `${daysAgo(2)} 23:45`,
      "Signed where": "Student's phone",
      Comment: "Good.",
    },
  ]);
});

test("a sign-off dated in the future is kept as sent, and reported at the time of its check", async () => {
  const signedAt = toStamp(Date.now() + 1000 * DAY);
  const [entry] = await submitEntries(student, 1);
  await push(student, await signed(student, preceptor, entry, { signedAt }));

  const [signOff] = (await pull(student)).entries[0].signOffs;
  const [row] = await rowsOf("entries");

  expect(signOff).toMatchObject({ signedAt, checkedAt: expect.stringMatching(/Z$/) });
  expect([daysAgo(1), daysAgo(0), daysAgo(-1)]).toContain(writtenDate(row["Signed at"]));
});

test("a disowned sign-off is not reported as a signature", async () => {
  const [{ record }] = await decideOnline(preceptor, await submitEntries(student, 1));
  await preceptor.ask(`POST /staff/sign-offs/${record.signOffs[0].id}/disown`);
  expect(await rowsOf("entries")).toMatchObject([{ Status: "Submitted", "Signed by": "", Score: "" }]);
});

test("a disowned rejection does not bring back a shift whose hours have been claimed again", async () => {
  const [replaced, kept] = await store(student, shiftOf(student, 30, 22), shiftOf(student, 20, 12));
  const rejections = await decideOnline(preceptor, [replaced, kept], "reject", "Wrong times.");
  await decideOnline(preceptor, await store(student, shiftOf(student, 27, 20)));

  for (const { record } of rejections) {
    await preceptor.ask(`POST /staff/sign-offs/${record.signOffs[0].id}/disown`);
  }

  expect(await rowsOf("attendance")).toMatchObject([
    { Hours: "8", Status: "Rejected", "Signed by": "" },
    { Hours: "7", Status: "Verified" },
    { Hours: "8", Status: "Submitted" },
  ]);
  expect(await decideOnline(preceptor, [{ ...replaced, revision: 3 }])).toMatchObject([
    { result: "conflict", record: { signOffs: [{ disownedAt: expect.any(String) }] } },
  ]);
});

test("a disowned rejection brings back a shift whose time only an absence has claimed", async () => {
  const shifts = await store(student, shiftOf(student, 30, 22));
  const [{ record }] = await decideOnline(preceptor, shifts, "reject", "You were not here.");
  await store(student, shiftOf(student, 29, 22, { absenceReason: "Unwell" }));

  await preceptor.ask(`POST /staff/sign-offs/${record.signOffs[0].id}/disown`);

  expect(await rowsOf("attendance")).toMatchObject([{ Hours: "8", Status: "Submitted" }, { Hours: "0" }]);
});

test("a spreadsheet reads accents, quotes and line breaks, and runs no formula", async () => {
  const formulas = ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1"];
  const plain = 'Zoë said "ouch",\nthen; =rested';
  await store(student, ...[...formulas, plain].map((narrative) => entryOf(student, { narrative })));
  const { headers, bytes } = await download("entries?columns=narrative");

  expect(headers.get("Content-Type")).toBe("text/csv; charset=utf-8");
  expect(bytes.toString()).toMatch(/^\uFEFF"Narrative"\r\n/);
  expect(await narrativesOf("")).toEqual([...formulas.map((text) => `'${text}`), plain].sort());
});

test("rows are filtered by cohort, student, placement, site, dates and status", async () => {
  const placementLine = `${student.email},North Clinic,clinic,${daysAgo(30)},${daysAgo(0)},`;
  await coordinator.ask(
    "POST /staff/imports/placements",
    `studentEmail,siteName,siteType,startDate,endDate,preceptorEmails\n${placementLine}`,
  );
  await coordinator.ask("POST /staff/imports/students", `name,email,cohort\nMoved,${classmate.email},Spring`);
  const clinic = (await pull(student)).reference.placements.find(
    ({ siteName }) => siteName === "North Clinic",
  );
  const on = (days, narrative, fields) =>
    entryOf(student, { narrative, occurredAt: `${daysAgo(days)}T00:10:00+11:00`, ...fields });
  const [old] = await store(
    student,
    on(9, "old"),
    on(5, "clinic", { placementId: clinic.id }),
    on(3, "recent"),
  );
  await store(classmate, entryOf(classmate, { narrative: "theirs" }));
  await decideOnline(preceptor, [old]);

  expect(await narrativesOf(`cohortId=${(await pull(classmate)).reference.profile.cohortId}`)).toEqual([
    "theirs",
  ]);
  expect(await narrativesOf(`studentId=${student.user.id}`)).toEqual(["clinic", "old", "recent"]);
  expect(await narrativesOf(`placementId=${clinic.id}`)).toEqual(["clinic"]);
  expect(await narrativesOf("siteName=North%20Clinic")).toEqual(["clinic"]);
  expect(await narrativesOf(`from=${daysAgo(5)}&to=${daysAgo(3)}`)).toEqual(["clinic", "recent"]);
  expect(await narrativesOf("status=verified&cohortId=")).toEqual(["old"]);
});

test("a report longer than a page has every row once", async () => {
  const entries = [...(await submitEntries(student, LIMITS.pushItems)), ...(await submitEntries(student, 3))];
  const ids = (await rowsOf("entries?columns=recordId")).map((row) => row["Record id"].replace(/^'/, ""));
  expect(ids.sort()).toEqual(entries.map(({ id }) => id).sort());
  expect((await rowsOf("audit")).filter(({ Action }) => Action === "submit")).toHaveLength(entries.length);
});

test("attendance has hours to the quarter, and none for an absence", async () => {
  const times = { start: `${daysAgo(9)}T07:10:00+11:00`, end: `${daysAgo(9)}T15:20:00+11:00` };
  await store(student, shiftOf(student, 0, 0, times), shiftOf(student, 9, 1, { absenceReason: "Ill" }));
  expect(await rowsOf("attendance?columns=hours,absenceReason")).toEqual([
    { Hours: "8.25", "Absence reason": "" },
    { Hours: "0", "Absence reason": "Ill" },
  ]);
});

test("progress has a row for each skill, and can be read as of an earlier date", async () => {
  const [{ code, requiredCount }] = student.skills;
  await decideOnline(preceptor, await submitEntries(student, requiredCount));
  const rows = await rowsOf(`progress?studentId=${student.user.id}`);

  expect(rows).toHaveLength(student.skills.length);
  expect(rows[0]).toMatchObject({ "Skill code": code, Verified: String(requiredCount), Complete: "Yes" });
  expect((await rowsOf(`progress?studentId=${student.user.id}&to=${daysAgo(3)}`))[0]).toMatchObject({
    Verified: "0",
    Complete: "No",
  });
});

test("the program's time zone sets the audit trail's days and the time of an online sign-off", async () => {
  await server.context
    .db("programs")
    .where({ id: student.profile.programId })
    .update({ timeZone: "Asia/Tokyo" });
  const [today, tomorrow] = [daysAgo(-1), daysAgo(-2)];
  server.clock.set(Date.parse(`${today}T20:00:00Z`));
  await decideOnline(preceptor, await store(student, entryOf(student, { narrative: "Private words" })));
  await coordinator.ask("GET /staff/me");

  expect(await rowsOf("entries")).toMatchObject([{ "Signed at": `${tomorrow} 05:00` }]);
  expect(await rowsOf(`audit?from=${today}&to=${today}`)).toEqual([]);
  expect(await rowsOf("audit?from=0001-01-01&to=9999-12-31")).toHaveLength(2);
  expect(await rowsOf("audit?from=9999-12-31")).toEqual([]);
  expect(await rowsOf(`audit?from=${tomorrow}&to=${tomorrow}`)).toMatchObject([
    {
      Action: "submit",
      By: student.user.name,
      Device: "test-device",
      Hash: expect.stringMatching(/^[0-9a-f]{64}$/),
    },
    { Action: "sign", By: preceptor.user.name },
  ]);
  expect((await download("audit")).bytes.toString()).not.toContain("Private words");
  server.clock.set(Date.now());
});

test.each(Object.keys(REPORTS))(
  "the %s report is only for the program's own instructors and coordinators",
  async (name) => {
    await store(student, shiftOf(student, 9, 1));
    await verify(student, preceptor, entryOf(student, { answers: { safe: true } }));
    const route = `GET /staff/reports/${name}?studentId=${student.user.id}`;

    expect((await preceptor.call(route)).status).toBe(403);
    expect(parse((await coordinator.call(route)).bytes, { bom: true }).length).toBeGreaterThan(1);
    expect(parse((await (await aClass(server)).coordinator.call(route)).bytes, { bom: true })).toHaveLength(
      1,
    );
  },
);

test.each([
  ["entries?status=draft", 400],
  ["entries?columns=student,pin", 400],
  ["entries?student=abc", 400],
  ["entries?from=2027-03-02&to=2027-03-01", 400],
  ["audit?status=verified", 400],
  ["constructor", 404],
])("%s is refused with %i", async (query, status) => {
  expect((await download(query)).status).toBe(status);
});
