import { IMPORT_LIMITS } from "@practicum-logbook/domain";
import { beforeEach, describe, expect, test } from "vitest";
import { faultsOf } from "../../testing/curriculum.js";
import { aClass, addStaff, useServer } from "../../testing/fixture.js";
import { call, signIn } from "../../testing/server.js";
import { decideOnline, pull, submitEntries } from "../../testing/work.js";

const server = useServer();
let student, preceptor, coordinator, classmate;
let serial = 0;

beforeEach(async () => {
  ({ student, classmate, preceptor, coordinator } = await aClass(server));
});

const HEADERS = {
  skills: "code,title,category,requiredCount",
  staff: "name,email,role",
  students: "name,email,cohort",
  placements: "studentEmail,siteName,siteType,startDate,endDate,preceptorEmails",
};

const newAddress = () => `new${++serial}@example.org`;
const send = (kind, lines, query = "") =>
  coordinator.call(`POST /staff/imports/${kind}${query}`, [HEADERS[kind], ...lines].join("\n"));
const mailsTo = async (email) => (await call(server, `GET /demo/mail?to=${email}`)).data.mails;

/** What the student's phone learns of a step, if it was up to date before. */
async function referenceAfter(step, who = student) {
  const { cursor } = await pull(who);
  await step();
  return (await pull(who, cursor)).reference;
}

describe("people", () => {
  test("a new student is invited, and can sign in to their cohort", async () => {
    const email = newAddress();
    const { data } = await send("students", [`Zoë Example, ${email.toUpperCase()} ,Spring`]);

    expect(data).toMatchObject({ dryRun: false, added: 1, invited: 1 });
    expect((await mailsTo(email))[0].text).toContain("Hello Zoë Example");
    expect((await signIn(server, email)).profile).toMatchObject({
      name: "Zoë Example",
      cohortName: "Spring",
    });
  });

  test("a preceptor's invitation leads to setting a PIN, and is sent once", async () => {
    const email = newAddress();
    await send("staff", [`Pat Example,${email},Preceptor`]);
    const again = await send("staff", [`Pat Example,${email},preceptor`]);

    expect(again.data).toMatchObject({ added: 0, updated: 0, unchanged: 1, invited: 0 });
    expect((await mailsTo(email)).map(({ text }) => text)).toEqual([expect.stringContaining("/site/pin")]);
  });

  test("a dry run says what would change, and changes and sends nothing", async () => {
    const email = newAddress();
    const before = await coordinator.ask("GET /staff/program");
    const lines = [`New,${email},Spring`, `Renamed,${student.email},${student.profile.cohortName}`];
    const { data } = await send("students", lines, "?dryRun=true");

    expect(data.changes).toEqual([
      { line: 2, action: "add", subject: email, details: ["Name: New", "Cohort: Spring"] },
      {
        line: 3,
        action: "update",
        subject: student.email,
        details: [`Name: ${student.user.name} → Renamed`],
      },
    ]);
    expect(await coordinator.ask("GET /staff/program")).toEqual(before);
    expect(await mailsTo(email)).toEqual([]);
  });

  test("a bad import changes nothing and names each bad line", async () => {
    const [good, doubled] = [newAddress(), newAddress()];
    const stranger = (await aClass(server)).student;
    const reply = await send("students", [
      `Good,${good},A`,
      "No Address,nobody,A",
      `,${newAddress()},`,
      `One,${doubled},A`,
      `Two,${doubled},A`,
      `Staff,${preceptor.email},A`,
      `Elsewhere,${stranger.email},A`,
      `#N/A,${newAddress()},A`,
    ]);

    expect(reply.status).toBe(400);
    expect(faultsOf(reply)).toEqual({
      3: expect.stringContaining('email "nobody" is not'),
      4: "name is empty.",
      6: expect.stringContaining("Line 5 has the same address"),
      7: expect.stringContaining("has a staff login"),
      8: expect.stringContaining("another program"),
      9: expect.stringContaining("a formula's error"),
    });
    expect(reply.error.message).toContain("Line 4: name is empty.");
    expect((await call(server, "POST /auth/code", { body: { email: good } })).status).toBe(404);
  });

  test("a repeated row counts once, and a cohort's letter case doesn't split it", async () => {
    const [one, other] = [newAddress(), newAddress()];
    const { data } = await send("students", [`A,${one},Spring`, `A,${one},Spring`, `B,${other},SPRING`]);

    expect(data.added).toBe(2);
    expect((await signIn(server, other)).profile.cohortName).toBe("Spring");
  });

  test("a change reaches the phones that it concerns, and no others", async () => {
    const rename = (name) => () => send("students", [`${name},${student.email},Spring`]);
    expect((await referenceAfter(rename("Sam"))).profile).toMatchObject({
      name: "Sam",
      cohortName: "Spring",
    });
    expect(await referenceAfter(rename("Samuel"), classmate)).toBeNull();

    const { preceptors } = await referenceAfter(() =>
      send("staff", [`Dr Pat,${preceptor.email},instructor`]),
    );
    expect(preceptors).toContainEqual(
      expect.objectContaining({ name: "Dr Pat", role: "instructor", hasPin: true }),
    );
  });

  test("a coordinator can't demote themselves, nor make a student staff", async () => {
    const reply = await send("staff", [
      `Me,${coordinator.email},preceptor`,
      `Sam,${student.email},instructor`,
    ]);
    expect(faultsOf(reply)).toEqual({
      2: expect.stringContaining("your own role"),
      3: expect.stringContaining("student login"),
    });
  });

  test("the same file sent twice at once makes each login once", async () => {
    const line = `Twice,${newAddress()},New cohort`;
    const replies = await Promise.all([send("students", [line]), send("students", [line])]);
    expect(replies.map(({ data }) => data.added).sort()).toEqual([0, 1]);
  });
});

describe("skills", () => {
  test("a new list keeps the ids of its skills, retires the rest, and leaves the old version readable", async () => {
    const [kept, dropped] = student.skills;
    await decideOnline(preceptor, await submitEntries(student, 1));
    const lines = ["N-1,New skill,Airway,2.0", `${kept.code.toLowerCase()},Renamed,airway,1`];
    const { skills, skillListVersion } = await referenceAfter(() => send("skills", lines));

    expect(skillListVersion).toBe(2);
    expect(skills.filter(({ retired }) => !retired)).toMatchObject([
      { code: "N-1", requiredCount: 2, version: 2 },
      { id: kept.id, title: "Renamed", category: "Airway" },
    ]);
    expect(skills).toContainEqual({ ...dropped, version: 2, retired: true });
    expect((await coordinator.ask(`GET /staff/students/${student.user.id}`)).percent).toBe(50);
    expect((await coordinator.ask("GET /staff/skill-lists/1")).skills[0].title).toBe(kept.title);
    expect((await coordinator.ask("GET /staff/program")).skillLists).toEqual(
      [2, 1].map((version) => ({ version, createdAt: expect.stringMatching(/^\d{4}-.*Z$/) })),
    );
  });

  test("the same list makes no version; a new order or a skill brought back does", async () => {
    const [a, b] = ["A,First,One,1", "B,Second,One,1"];
    const versions = [];
    for (const lines of [[a, b], [a, b], [b, a], [b], [a, b]])
      versions.push((await send("skills", lines)).data.skillListVersion);

    expect(versions).toEqual([2, 2, 3, 4, 5]);
    const { skills } = (await pull(student)).reference;
    expect(skills.filter(({ retired }) => !retired).map(({ code }) => code)).toEqual(["A", "B"]);
  });

  test.each(["12", "12.0", '"12,00"', "1.20E+01", "１２"])(
    "a required count of %s is twelve",
    async (count) => {
      expect((await send("skills", [`A,First,One,${count}`])).data.changes.at(-1).details).toContain(
        "Required: 12",
      );
    },
  );

  test.each(["0", "2.5", "-1", "five", "1000"])("a required count of %s is refused", async (count) => {
    expect(faultsOf(await send("skills", [`A,First,One,${count}`]))[2]).toContain("not a whole number");
  });
});

describe("placements", () => {
  const atClinic = (reference) => reference.placements.filter(({ siteName }) => siteName === "North Clinic");
  const line = (dates, preceptors = preceptor.email) =>
    `${student.email},North Clinic,Clinic,${dates},${preceptors}`;

  test("importing again updates the placement and its preceptors, and deletes no other", async () => {
    const instructor = await addStaff(server, student, "instructor");
    const both = `"Pat <${preceptor.email}>; Ivo, Dr <${instructor.email}>"`;
    const [first] = atClinic(
      await referenceAfter(() => send("placements", [line("1 Mar 2027,31/03/2027", both)])),
    );
    const reference = await referenceAfter(() =>
      send("placements", [line("2027-03-01,2027-04-30", instructor.email)]),
    );

    expect(first).toMatchObject({ siteType: "clinic", startDate: "2027-03-01", endDate: "2027-03-31" });
    expect(first.preceptorIds).toHaveLength(2);
    expect(atClinic(reference)).toEqual([{ ...first, endDate: "2027-04-30", preceptorIds: [instructor.id] }]);
    expect(reference.placements).toHaveLength(2);
  });

  test("a site retyped with other case or punctuation is the same placement", async () => {
    const at = (site) => send("placements", [`${student.email},${site},lab,2027-03-01,2027-03-31,`]);
    await at("St Mary's - East");
    expect((await at("ST MARY’S – EAST")).data).toMatchObject({ added: 0, unchanged: 1 });
  });

  test("dates that read two ways are refused until the coordinator says which", async () => {
    const lines = [line("01/03/2027,04/06/2027")];
    const { error } = await send("placements", lines);
    expect(error).toMatchObject({
      ambiguousDates: true,
      message: expect.stringContaining("1 March 2027 or 3 January 2027"),
    });

    const reference = await referenceAfter(() => send("placements", lines, "?dateOrder=dmy"));
    expect(atClinic(reference)).toMatchObject([{ startDate: "2027-03-01", endDate: "2027-06-04" }]);
  });

  test("unknown people, an unknown site type and backward dates are each named", async () => {
    const outsider = (await aClass(server)).preceptor;
    const reply = await send("placements", [
      "nobody@example.org,North Clinic,castle,2027-03-01,2027-03-31,",
      line("2027-03-02,2027-03-01"),
      line("2027-03-03,2027-03-31", `${outsider.email} ${classmate.email}`),
    ]);
    expect(faultsOf(reply)).toEqual({
      2: expect.stringMatching(/siteType "castle" is not one of: hospital.*not a student here/),
      3: expect.stringContaining("before it starts"),
      4: expect.stringMatching(/not on this program's staff.*not on this program's staff/),
    });
  });
});

test("only a coordinator imports", async () => {
  const instructor = await addStaff(server, student, "instructor");
  for (const who of [student, preceptor, instructor]) {
    expect((await who.call("POST /staff/imports/skills", `${HEADERS.skills}\nA,B,C,1`)).status).toBe(403);
  }
});

test("an oversized file, no file, an unknown kind and a mistyped option are each refused", async () => {
  expect((await send("skills", ["x".repeat(IMPORT_LIMITS.bytes)])).status).toBe(413);
  expect((await coordinator.call("POST /staff/imports/skills")).error.message).toMatch(/No header row/);
  expect((await coordinator.call("POST /staff/imports/constructor", "a")).status).toBe(404);
  expect((await send("skills", ["A,B,C,1"], "?dryrun=true")).status).toBe(400);
});
