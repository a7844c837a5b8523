import { beforeAll, expect, test } from "vitest";
import { aGuest, mailItems, signByMail } from "../../testing/byMail.js";
import { aClass, addStaff, useServer } from "../../testing/fixture.js";
import { call, signIn } from "../../testing/server.js";
import {
  aPhoto,
  changeOf,
  entryOf,
  formOf,
  pull,
  push,
  shiftOf,
  signed,
  store,
  upload,
} from "../../testing/work.js";
import { routesOf } from "../../testing/routes.js";

// Every route is aimed at one student's work by four outsiders. Each must get the status in its row, learn
// nothing of that work, and change none of it.

const server = useServer();
const SECRET = "Only the owner and their own staff may read this.";
const OUTSIDERS = [
  "nobody",
  "another student",
  "a preceptor of another placement",
  "staff of another program",
];

const OPEN = [
  "GET /",
  "GET /{*link}",
  "GET /health",
  "GET /ready",
  "GET /.well-known/apple-app-site-association",
  "GET /.well-known/assetlinks.json",
  "POST /auth/code",
  "POST /auth/passkey/options",
  "POST /auth/verify",
  "POST /auth/refresh",
];

const ANY_LOGIN = [401, 200, 200, 200];
const BY_LINK = [404, 404, 404, 404];
const STUDENT = [401, 200, 403, 403];
const OWNER = [401, 404, 403, 403];
const STAFF = [401, 403, 200, 200];
const FACULTY = [401, 403, 403, 200];
const THEIR_STAFF = [401, 403, 404, 404];
const THEIR_FACULTY = [401, 403, 403, 404];

/** Each row is a route, the statuses for `OUTSIDERS`, and how to aim it. */
const TABLE = [
  ["POST /auth/sign-out", ANY_LOGIN],
  ["POST /auth/passkey/register/options", ANY_LOGIN],
  ["POST /auth/passkey/register", [401, 400, 400, 400]],
  ["GET /auth/programs", STAFF],
  [
    "POST /auth/switch",
    [401, 403, 200, 404],
    ({ owner }) => ({ body: { programId: owner.profile.programId } }),
  ],
  ["DELETE /auth/passkeys", ANY_LOGIN],
  ["POST /devices", ANY_LOGIN, () => ({ body: { pushToken: "ExponentPushToken[a]", platform: "ios" } })],
  [
    "POST /sync/compare",
    STUDENT,
    ({ entry }) => ({ body: { records: [{ id: entry.id, contentHash: "0".repeat(64) }] } }),
  ],
  [
    "POST /sync/push",
    STUDENT,
    ({ draft, entry, unsent, request }) => ({
      body: { items: [request, changeOf(draft, 1), changeOf(entry), unsent] },
    }),
  ],
  ["GET /sync/pull", STUDENT, ({ cursor }) => ({ query: `since=${cursor}` })],
  ["DELETE /entries/:id", OWNER, ({ draft }) => ({ id: draft.id })],
  ["DELETE /shifts/:id", OWNER, ({ shift }) => ({ id: shift.id })],
  ["POST /files", STUDENT, () => ({ body: formOf(aPhoto()) })],
  ["POST /files/missing", STUDENT, ({ entry }) => ({ body: { ids: entry.photoIds } })],
  ["POST /files/signatures", STUDENT, ({ entry }) => ({ body: { ids: entry.photoIds } })],
  ["GET /files/:id/pieces", STUDENT, ({ entry }) => ({ id: entry.photoIds[0] })],
  [
    "POST /files/:id/pieces",
    STUDENT,
    ({ entry }) => ({ id: entry.photoIds[0], query: "offset=0&size=9000", body: formOf(aPhoto()) }),
  ],
  ["GET /files/:id", [401, 404, 404, 404], ({ entry }) => ({ id: entry.photoIds[0] })],
  ...["", "/read", "/file", "/deny"].map((path) => [
    `POST /confirmations${path}`,
    BY_LINK,
    ({ entry, request: { record } }) => ({
      body: { token: record.sittingId, name: "A Stranger", id: entry.photoIds[0], items: [record] },
    }),
  ]),
  ["GET /staff/guests", FACULTY],
  [
    "POST /staff/guests/decisions",
    THEIR_FACULTY,
    ({ guest }) => ({ body: { emails: [guest.email], approve: true } }),
  ],
  ["GET /staff/me", STAFF],
  ["PUT /staff/pin", STAFF, () => ({ body: { pin: "730518" } })],
  ["GET /staff/review", STAFF, ({ owner }) => ({ query: `studentId=${owner.id}` })],
  ["GET /staff/review/choices", STAFF],
  ["GET /staff/sign-offs", STAFF],
  [
    "POST /staff/sign-offs",
    STAFF,
    ({ entry }) => ({
      body: { items: [{ recordType: "entry", recordId: entry.id, revision: 1 }], decision: "approve" },
    }),
  ],
  ["POST /staff/sign-offs/:id/disown", THEIR_STAFF, ({ approval }) => ({ id: approval.id })],
  [
    "PATCH /staff/entries/:id",
    THEIR_FACULTY,
    ({ entry }) => ({ id: entry.id, body: { revision: 1, score: 1 } }),
  ],
  [
    "POST /staff/messages",
    THEIR_STAFF,
    ({ entry }) => ({ body: { title: "Hi", body: "Hi", entryId: entry.id } }),
  ],
  [
    "POST /staff/overrulings",
    THEIR_FACULTY,
    ({ approval }) => ({
      body: { recordType: "entry", recordId: approval.record.entryId, revision: 2, comment: "No." },
    }),
  ],
  [
    "POST /staff/redactions",
    THEIR_FACULTY,
    ({ approval }) => ({
      body: { entryId: approval.record.entryId, revision: 2, narrative: "", photoIds: [], reason: "No." },
    }),
  ],
  ["GET /staff/my-students", STAFF],
  ["GET /staff/my-students/:id", THEIR_STAFF, ({ owner }) => ({ id: owner.id })],
  ["GET /staff/messages", FACULTY],
  ["GET /staff/audit/check", THEIR_FACULTY, ({ owner }) => ({ query: `studentId=${owner.id}` })],
  ["GET /staff/program", FACULTY],
  ["GET /staff/skill-lists/:version", FACULTY, () => ({ id: 1 })],
  ["GET /staff/progress", FACULTY, ({ owner }) => ({ query: `cohortId=${owner.profile.cohortId}` })],
  ["GET /staff/attention", FACULTY, ({ owner }) => ({ query: `cohortId=${owner.profile.cohortId}` })],
  ["GET /staff/accreditation", FACULTY, ({ owner }) => ({ query: `cohortId=${owner.profile.cohortId}` })],
  ["GET /staff/students/:id", THEIR_FACULTY, ({ owner }) => ({ id: owner.id })],
  [
    "POST /staff/students/:id/completion",
    THEIR_FACULTY,
    ({ owner }) => ({ id: owner.id, body: { reason: "Done." } }),
  ],
  ["DELETE /staff/students/:id/completion", THEIR_FACULTY, ({ owner }) => ({ id: owner.id })],
  [
    "PATCH /staff/cohorts/:id",
    THEIR_FACULTY,
    ({ owner }) => ({ id: owner.profile.cohortId, body: { skillListVersion: 1 } }),
  ],
  ["GET /staff/students/:id/records", THEIR_FACULTY, ({ owner }) => ({ id: owner.id })],
  ["GET /staff/students/:id/rejections", THEIR_FACULTY, ({ owner }) => ({ id: owner.id })],
  ["GET /staff/students/:id/evaluations", THEIR_FACULTY, ({ owner }) => ({ id: owner.id })],
  ["GET /staff/students/:id/events", THEIR_FACULTY, ({ owner }) => ({ id: owner.id })],
  ...["entries", "progress", "requirements", "attendance", "evaluations", "audit"].map((id) => [
    "GET /staff/reports/:name",
    FACULTY,
    ({ owner }) => ({ id, query: `studentId=${owner.id}` }),
  ]),
  ["GET /staff/people", FACULTY],
  ["PATCH /staff/people/:id", THEIR_FACULTY, ({ owner }) => ({ id: owner.id, body: { active: false } })],
  [
    "POST /staff/people",
    [401, 403, 403, 400],
    ({ owner }) => ({ body: { name: "Taken", email: owner.email, role: "student" } }),
  ],
  ["POST /staff/people/:id/invitation", THEIR_FACULTY, ({ owner }) => ({ id: owner.id })],
  ["DELETE /staff/people/:id", THEIR_FACULTY, ({ owner }) => ({ id: owner.id })],
  ["DELETE /staff/cohorts/:id", THEIR_FACULTY, ({ owner }) => ({ id: owner.profile.cohortId })],
  [
    "POST /staff/placements",
    THEIR_FACULTY,
    ({ owner }) => ({
      body: {
        studentId: owner.id,
        siteName: "A",
        siteType: "lab",
        startDate: "2027-01-01",
        endDate: "2027-01-02",
      },
    }),
  ],
  [
    "PATCH /staff/placements/:id",
    THEIR_FACULTY,
    ({ owner }) => ({ id: owner.placements[0].id, body: { siteName: "A" } }),
  ],
  [
    "POST /staff/placements/:id/merge",
    THEIR_FACULTY,
    ({ owner }) => ({ id: owner.placements[0].id, body: { intoId: "other" } }),
  ],
  [
    "POST /staff/site-preceptors",
    THEIR_FACULTY,
    ({ owner }) => ({
      body: { siteName: owner.placements[0].siteName, preceptorId: owner.preceptors[0].id },
    }),
  ],
  [
    "POST /staff/lab-sheets",
    THEIR_FACULTY,
    ({ owner, entry }) => ({
      body: { occurredAt: entry.occurredAt, students: [{ id: owner.id, skillIds: [entry.skillId] }] },
    }),
  ],
  ["DELETE /staff/placements/:id", THEIR_FACULTY, ({ owner }) => ({ id: owner.placements[0].id })],
  [
    "POST /staff/imports/:kind",
    [401, 403, 403, 400],
    ({ owner }) => ({ id: "students", body: `name,email,cohort\nTaken Over,${owner.email},Year 1` }),
  ],
];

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

test("no route answers nonsense with a 500", async () => {
  const { student, coordinator } = await aClass(server);
  const fields = [
    "id",
    "email",
    "code",
    "deviceId",
    "items",
    "ids",
    "pin",
    "title",
    "entryId",
    "revision",
    "passkey",
  ];
  const parameters = ["after", "since", "head", "limit", "studentId", "cohortId", "type", "from", "revision"];
  const routes = [...OPEN, ...TABLE.map(([route]) => route)].filter((route) => !/sign-out|link}/.test(route));
  for (const route of routes) {
    const caller = route.includes("/staff/") ? coordinator : student;
    for (const junk of ["\u0000", 1e30, [{}], null]) {
      const value = encodeURIComponent(junk);
      const body = route.startsWith("GET")
        ? undefined
        : Object.fromEntries(fields.map((name) => [name, junk]));
      for (const query of [
        "",
        parameters.map((name) => `${name}=${value}`).join("&"),
        "after=1&after=2&head=1&head=2",
      ]) {
        const { status } = await caller.call(`${route.replace(/:\w+/, value)}?${query}`, body);
        expect(status, `${route} with ${value}`).toBeLessThan(500);
      }
    }
  }
});
