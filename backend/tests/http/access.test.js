import { beforeAll, expect, test } from "vitest";
import { OPEN, OUTSIDERS, TABLE } from "../../testing/access.js";
import { aGuest, mailItems, signByMail } from "../../testing/byMail.js";
import { aClass, addStaff, useServer } from "../../testing/fixture.js";
import { call, signIn } from "../../testing/server.js";
import { aPhoto, entryOf, pull, push, shiftOf, signed, store, upload } from "../../testing/work.js";
import { routesOf } from "../../testing/routes.js";

// Every route is aimed at one student's work by four outsiders. Each must get the status in its row, learn
// nothing of that work, and change none of it.

const server = useServer();
const SECRET = "Only the owner and their own staff may read this.";

let target, outsiders, instructor;
beforeAll(async () => {
  const { student: owner, classmate, preceptor } = await aClass(server);
  const photoIds = await upload(owner, aPhoto());
  const [entry, draft, verified, shift] = await store(
    owner,
    entryOf(owner, { narrative: SECRET, photoIds }),
    entryOf(owner, { narrative: SECRET, status: "draft" }),
    entryOf(owner, { narrative: SECRET }),
    shiftOf(owner, 9, 1, { absenceReason: SECRET, status: "draft" }),
  );
  const approval = await signed(owner, preceptor, verified, { comment: SECRET });
  await push(owner, approval);
  const unsent = await signed(owner, preceptor, entry);
  const guest = aGuest();
  await signByMail(owner, guest, await store(owner, entryOf(owner)), { comment: SECRET });
  const [request] = await mailItems(owner, preceptor, [entry]);

  const elsewhere = await addStaff(server, owner, "preceptor");
  await server.context
    .db("placementPreceptors")
    .insert({ placementId: classmate.placements[0].id, preceptorId: elsewhere.id });
  outsiders = [null, classmate, elsewhere, (await aClass(server)).coordinator];
  instructor = await addStaff(server, owner, "instructor");
  target = {
    owner,
    entry,
    draft,
    shift,
    approval,
    unsent,
    guest,
    request,
    cursor: (await pull(owner)).cursor,
  };
});

function aimed(route, aim = () => ({})) {
  const { id, query = "", body } = aim(target);
  return [`${route.replace(/:\w+/, id)}?${query}`, body];
}

test("the table has every route", () => {
  const listed = [...OPEN, ...TABLE.map(([route]) => route)];
  expect(new Set(routesOf(server))).toEqual(new Set(listed));
});

test.each(TABLE.map(([route, statuses, aim]) => ({ route, statuses, aim })))(
  "$route keeps outsiders out",
  async ({ route, statuses, aim }) => {
    const { owner, cursor } = target;
    for (const [at, outsider] of outsiders.entries()) {
      const [address, body] = aimed(route, aim);
      const caller =
        outsider && route === "POST /auth/sign-out" ? await signIn(server, outsider.email) : outsider;

      const { status, bytes } = await call(server, address, { body, token: caller?.sessionToken });

      expect(status, OUTSIDERS[at]).toBe(statuses[at]);
      for (const secret of [SECRET, owner.id, owner.placements[0].id])
        expect(String(bytes)).not.toContain(secret);
    }
    expect((await pull(owner, cursor)).head).toBe(cursor);
  },
);

test.each([
  "GET /staff/guests",
  "POST /staff/guests/decisions",
  "GET /staff/people",
  "PATCH /staff/people/:id",
  "POST /staff/people/:id/invitation",
  "POST /staff/imports/:kind",
])("%s is for coordinators, not instructors", async (route) => {
  const [, , aim] = TABLE.find(([listed]) => listed === route);
  expect((await instructor.call(...aimed(route, aim))).status).toBe(403);
});
