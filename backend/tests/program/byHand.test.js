import { beforeEach, describe, expect, test } from "vitest";
import { aGuest, confirmLink, settleGuest, signByMail, tokensOf } from "../../testing/byMail.js";
import { importLines, reportRows, verify } from "../../testing/curriculum.js";
import { aClass, addStaff, useServer } from "../../testing/fixture.js";
import { signIn } from "../../testing/server.js";
import {
  changeOf,
  entryOf,
  eventsOf,
  outcomes,
  pull,
  push,
  shiftOf,
  signed,
  submitEntries,
} from "../../testing/work.js";

const server = useServer();
let student, classmate, preceptor, otherPreceptor, coordinator;

beforeEach(async () => {
  ({ student, classmate, preceptor, otherPreceptor, coordinator } = await aClass(server));
});

const placementsOf = async ({ id }) => (await coordinator.ask(`GET /staff/students/${id}`)).placements;
const lastDetail = async (who) => (await eventsOf(who)).at(-1).detail;

describe("people", () => {
  test("one is added, invited and edited, and the trail says from what to what", async () => {
    const email = `added.${student.email}`;
    const added = await coordinator.ask("POST /staff/people", {
      name: "Ana Demo",
      email,
      role: "student",
      cohortName: "A",
    });
    await coordinator.ask(`PATCH /staff/people/${added.id}`, { name: "Anna Demo", cohortName: "B" });

    expect((await signIn(server, email)).profile).toMatchObject({ name: "Anna Demo", cohortName: "B" });
    expect(await lastDetail({ server, id: added.id })).toContain("Name: Ana Demo → Anna Demo; Cohort: A → B");
    expect(
      (await coordinator.call("POST /staff/people", { name: "Twin", email, role: "preceptor" })).error.code,
    ).toBe("address_taken");
  });

  test("a family name that is no longer part of the name is asked about, and never added to it", async () => {
    const rename = (name) =>
      coordinator.call(`PATCH /staff/people/${student.id}`, { name, familyName: "de Demo" });

    expect((await rename("Ana De Demo")).data.name).toBe("Ana De Demo");
    expect((await rename("Ana Example")).error.fields).toHaveProperty("familyName");
  });

  test("a corrected address and a switched login are in the trail in words", async () => {
    await coordinator.ask(`PATCH /staff/people/${student.id}`, {
      email: `new.${student.email}`,
      active: false,
    });
    expect(await lastDetail(student)).toBe(
      `Login: ${student.name} changed (Address: ${student.email} → new.${student.email}; Switched: on → off)`,
    );
  });

  test("an edit keeps the import's rules, and a refused one changes nothing", async () => {
    const patch = ({ id }, body) => coordinator.call(`PATCH /staff/people/${id}`, body);

    expect((await patch(coordinator, { role: "preceptor" })).error.message).toBe(
      "You can't change your own role. Ask another coordinator.",
    );
    expect((await patch(student, { role: "coordinator" })).status).toBe(400);
    expect((await patch(student, { name: "Renamed", email: classmate.email })).error.code).toBe(
      "address_taken",
    );
    expect((await pull(student)).reference.profile.name).toBe(student.name);
  });

  test("one with no records is deleted, and one with any stays", async () => {
    const [entry] = await submitEntries(student, 1);
    await push(student, await signed(student, preceptor, entry));
    const remove = async ({ id }) => (await coordinator.call(`DELETE /staff/people/${id}`)).status;

    expect([await remove(student), await remove(preceptor), await remove(coordinator)]).toEqual([
      409, 409, 400,
    ]);
    expect([await remove(classmate), await remove(otherPreceptor)]).toEqual([200, 200]);
    expect((await pull(student)).reference.preceptors.map(({ id }) => id)).toEqual([preceptor.id]);
    expect((await coordinator.ask("GET /staff/audit/check")).broken).toEqual([]);
  });

  test("a cohort is deleted only once it is empty", async () => {
    const remove = async () =>
      (await coordinator.call(`DELETE /staff/cohorts/${student.profile.cohortId}`)).status;
    expect(await remove()).toBe(409);
    for (const { id } of [student, classmate])
      await coordinator.ask(`PATCH /staff/people/${id}`, { cohortName: "Other" });
    expect(await remove()).toBe(200);
  });
});

describe("placements", () => {
  const addTwin = async (fields) => {
    const { siteName, siteType, endDate } = student.placements[0];
    const twin = { studentId: student.id, siteName, siteType, startDate: "2020-01-01", endDate, ...fields };
    await coordinator.ask("POST /staff/placements", twin);
    return (await placementsOf(student))[0];
  };

  test("one that is edited keeps its id, and a dry run only warns", async () => {
    const [{ id }] = student.placements;
    const { warnings } = await coordinator.ask(`PATCH /staff/placements/${id}?dryRun=true`, {
      preceptorIds: [],
    });
    await coordinator.ask(`PATCH /staff/placements/${id}`, { siteName: "Riverside General" });

    expect(warnings).toHaveLength(2);
    expect(await placementsOf(student)).toMatchObject([
      { id, siteName: "Riverside General", preceptors: { length: 2 } },
    ]);
    expect(
      (await coordinator.call(`PATCH /staff/placements/${id}`, { endDate: "2001-01-01" })).error.message,
    ).toMatch(/^It ends on/);
  });

  test("a preceptor joins every placement at a site", async () => {
    const newcomer = await addStaff(server, student, "preceptor");
    const body = { siteName: "riverside hospital", preceptorId: newcomer.id };

    expect((await coordinator.ask("POST /staff/site-preceptors", body)).changed).toBe(2);
    expect((await pull(classmate)).reference.placements[0].preceptorIds).toContain(newcomer.id);
  });

  test("twins merge into one, and work that was signed for either still verifies and counts there", async () => {
    const [kept] = student.placements;
    const twin = await addTwin({ preceptorIds: [preceptor.id] });
    await verify(
      student,
      coordinator,
      shiftOf(student, 9, 1),
      shiftOf(student, 30, 26, { placementId: twin.id }),
    );
    const unsent = entryOf(student, { placementId: twin.id });
    const items = [changeOf(unsent), await signed(student, preceptor, unsent)];

    await coordinator.ask(`POST /staff/placements/${twin.id}/merge`, { intoId: kept.id });
    await coordinator.ask(`PATCH /staff/placements/${kept.id}`, { siteName: "Riverside General" });

    expect(outcomes(await push(student, ...items))).toEqual(["accepted", "accepted"]);
    expect(await placementsOf(student)).toMatchObject([{ id: kept.id, startDate: "2020-01-01", hours: 12 }]);
    expect(await reportRows(coordinator, `entries?placementId=${kept.id}`)).toMatchObject([
      { Site: "Riverside General", Status: "Verified" },
    ]);
    expect((await coordinator.call(`DELETE /staff/placements/${twin.id}`)).status).toBe(404);
    expect((await coordinator.ask("GET /staff/audit/check")).broken).toEqual([]);
  });

  test("a new one takes its site's spelling", async () => {
    const { siteName } = student.placements[0];
    expect(await addTwin({ siteName: siteName.toLowerCase() })).toMatchObject({ siteName });
  });

  test("simulated hours don't become live ones by a merge, nor by an edit without a warning", async () => {
    const twin = await addTwin({ simulated: true });
    await verify(student, coordinator, shiftOf(student, 9, 1, { placementId: twin.id }));
    const intoId = student.placements[0].id;
    const { error } = await coordinator.call(`POST /staff/placements/${twin.id}/merge`, { intoId });
    const edit = await coordinator.ask(`PATCH /staff/placements/${twin.id}?dryRun=true`, {
      simulated: false,
    });

    expect(error.fields.intoId).toMatch(/Only one of the two is simulated/);
    expect(edit.warnings).toEqual([expect.stringContaining("counted again")]);
  });

  test.each(["before", "after"])("a guest who confirms %s a merge may sign at both twins", async (when) => {
    const [kept] = student.placements;
    const twin = await addTwin();
    const merge = () => coordinator.ask(`POST /staff/placements/${twin.id}/merge`, { intoId: kept.id });
    const guest = aGuest();
    const { items } = await signByMail(student, guest, await submitEntries(student, 1));
    await settleGuest(coordinator, guest);
    if (when === "after") await merge();
    await confirmLink(server, (await tokensOf(server, guest))[0], items);
    if (when === "before") await merge();

    const { placements } = (await pull(student)).reference;
    const signers = await server.context.db("placementGuests").whereIn("placementId", [kept.id, twin.id]);
    expect([placements.length, signers.length]).toEqual([2, 2]);
  });

  test("a merged twin is not matched by an import, and two students' placements don't merge", async () => {
    const [kept] = student.placements;
    const twin = await addTwin();
    const merge = (intoId) => coordinator.call(`POST /staff/placements/${twin.id}/merge`, { intoId });
    expect((await merge(classmate.placements[0].id)).status).toBe(400);
    await merge(kept.id);

    const row = `${student.email},${kept.siteName},hospital,2020-01-01,2099-01-01`;
    await importLines(coordinator, "placements", ["studentEmail,siteName,siteType,startDate,endDate", row]);
    expect(await placementsOf(student)).toMatchObject([{ id: kept.id, endDate: "2099-01-01" }]);
  });
});
