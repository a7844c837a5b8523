import { aPhoto, changeOf, formOf } from "./work.js";

/** Those who have no business with a student's work. */
export const OUTSIDERS = [
  "nobody",
  "another student",
  "a preceptor of another placement",
  "staff of another program",
];

/** The routes that need no login. */
export const OPEN = [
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
export const TABLE = [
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
