import { beforeEach, expect, test } from "vitest";
import { aClass, addStaff, useServer } from "../../testing/fixture.js";
import { changeOf, entryOf, outcomes, pull, push, shiftOf, signed, store } from "../../testing/work.js";

const server = useServer();
let student, preceptor, coordinator;

beforeEach(async () => {
  ({ student, preceptor, coordinator } = await aClass(server));
});

const remove = ({ id }, caller = coordinator) => caller.call(`DELETE /staff/placements/${id}`);
const placementsOf = async () => (await pull(student)).reference.placements;

async function importPlacement(siteName) {
  await coordinator.ask(
    "POST /staff/imports/placements",
    "studentEmail,siteName,siteType,startDate,endDate,preceptorEmails\n" +
      `${student.email},${siteName},clinic,2001-01-01,2099-01-01,${preceptor.email}`,
  );
  return (await placementsOf()).find((placement) => placement.siteName === siteName);
}

test("a placement imported by mistake is removed, and the phone and the audit trail hear of it", async () => {
  const mistake = await importPlacement("Wrong Clinic");
  await store(student, entryOf(student));
  const { cursor } = await pull(student);

  expect((await remove(mistake)).status).toBe(200);

  expect((await pull(student, cursor)).reference.placements).toEqual(student.placements);
  const { events } = await coordinator.ask(`GET /staff/students/${student.user.id}/events`);
  expect(events[0]).toMatchObject({
    actorName: coordinator.user.name,
    detail: "Placement: Wrong Clinic (1 January 2001 to 1 January 2099) removed",
  });
  expect((await remove(mistake)).status).toBe(404);
});

test.each([
  ["an entry", () => entryOf(student)],
  ["a draft", () => entryOf(student, { status: "draft" })],
  ["a shift", () => shiftOf(student, 9, 1)],
])("a placement with %s stays, and nothing is logged", async (_name, aRecord) => {
  await store(student, aRecord());
  const { cursor } = await pull(student);

  expect(await remove(student.placements[0])).toMatchObject({
    status: 409,
    error: { code: "placement_in_use" },
  });

  expect(await placementsOf()).toEqual(student.placements);
  expect((await pull(student, cursor)).cursor).toBe(cursor);
});

test("work signed with no signal at a removed placement is verified once that is imported again", async () => {
  const placement = await importPlacement("North Clinic");
  const entry = entryOf(student, { placementId: placement.id });
  const unsent = [changeOf(entry), await signed(student, preceptor, entry)];
  await remove(placement);
  expect(outcomes(await push(student, ...unsent))).toEqual(["unknown_placement", "waiting"]);

  await importPlacement("north clinic");

  expect(await push(student, ...unsent)).toMatchObject([
    { result: "accepted" },
    { record: { status: "verified" } },
  ]);
});

test("a removal and a push at the same moment never leave a record without its placement", async () => {
  const placement = await importPlacement("North Clinic");

  const [{ status }, [{ result }]] = await Promise.all([
    remove(placement),
    push(student, changeOf(entryOf(student, { placementId: placement.id }))),
  ]);

  expect(result).toBe(status === 200 ? "refused" : "accepted");
});

test("an instructor can't remove a placement", async () => {
  expect((await remove(student.placements[0], await addStaff(server, student, "instructor"))).status).toBe(
    403,
  );
});
