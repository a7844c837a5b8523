import { randomBytes } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { aClass, useServer } from "../testing/fixture.js";
import { serverHolds } from "../testing/search.js";
import {
  aPhoto,
  changeOf,
  copyOf,
  decideOnline,
  deletionOf,
  entryOf,
  outcomes,
  pull,
  push,
  signed,
  store,
  upload,
} from "../testing/work.js";

const server = useServer();
const CLEAN = "Cannulated the patient at home.";

let student, preceptor, coordinator, entry, name, photo, keptPhotoId;
beforeEach(async () => {
  ({ student, preceptor, coordinator } = await aClass(server, 1));
  name = `Quill${randomBytes(6).toString("hex")}`;
  photo = aPhoto();
  const photoIds = await upload(student, photo, aPhoto());
  keptPhotoId = photoIds[1];
  [entry] = await store(
    student,
    entryOf(student, { narrative: `Cannulated Zelda ${name} at home.`, photoIds }),
  );
});

async function redact(fields, headers) {
  const revision = (await copyOf(student, entry))?.revision;
  const body = {
    entryId: entry.id,
    revision,
    narrative: CLEAN,
    photoIds: [keptPhotoId],
    reason: `Named ${name}.`,
  };
  return coordinator.call("POST /staff/redactions", { ...body, ...fields }, headers);
}

const traces = async () => [await serverHolds(server, name), await serverHolds(server, photo)];

async function expectNoTrace() {
  expect(await traces()).toEqual([false, false]);
  expect((await coordinator.ask("GET /staff/audit/check")).broken).toEqual([]);
}

const reject = () => decideOnline(preceptor, [entry], "reject", `Never write ${name} here.`);
const rejections = async () =>
  (await coordinator.ask(`GET /staff/students/${student.id}/rejections`)).signOffs;

test("a verified entry stays verified, and nothing holds what was removed", async () => {
  const items = [
    { recordType: "entry", recordId: entry.id, revision: 1, answers: { NOTE: `Kind to ${name}.` } },
  ];
  await preceptor.call(
    "POST /staff/sign-offs",
    { items, decision: "approve", comment: `${name} was at ease.` },
    { "Idempotency-Key": "sign" },
  );
  const { cursor } = await pull(student);
  expect(await traces()).toEqual([true, true]);

  const { data } = await redact({}, { "Idempotency-Key": "redact" });

  expect((await redact({}, { "Idempotency-Key": "redact" })).data).toEqual(data);
  expect(await pull(student, cursor)).toMatchObject({
    entries: [
      {
        status: "verified",
        narrative: CLEAN,
        photoIds: [keptPhotoId],
        redactions: [{ byName: coordinator.name }],
      },
    ],
    messages: [{ body: "[removed] was at ease." }, { body: "Named [removed].", entryId: entry.id }],
  });
  expect((await preceptor.ask("GET /staff/sign-offs")).signOffs).toMatchObject([
    { signed: { narrative: CLEAN } },
  ]);
  expect((await preceptor.call(`GET /files/${keptPhotoId}`)).status).toBe(200);
  await expectNoTrace();
});

test("a signature made before two redactions still counts, but not one made before a correction", async () => {
  const [other] = await store(student, entryOf(student, { narrative: "First words." }));
  const signOffs = [await signed(student, preceptor, entry), await signed(student, preceptor, other)];
  await redact();
  await redact({ narrative: "Cannulated the patient.", reason: "And the place." });
  await coordinator.ask(`PATCH /staff/entries/${other.id}`, { revision: 1, narrative: "Other words." });
  await redact({ entryId: other.id, revision: 2, narrative: "Other.", photoIds: [], reason: "Private." });

  expect(outcomes(await push(student, ...signOffs))).toEqual(["accepted", "conflict"]);
  await expectNoTrace();
});

test("what was signed is redacted after its entry has been deleted", async () => {
  await reject();
  await push(student, changeOf({ ...entry, status: "draft" }, 2), deletionOf(entry, 3));

  expect((await redact()).status).toBe(200);
  expect(await rejections()).toMatchObject([{ signed: { narrative: CLEAN, photoIds: [keptPhotoId] } }]);
  await expectNoTrace();
});

test("a draft loses the same words, keeps its own, and stays private", async () => {
  await reject();
  await push(
    student,
    changeOf({ ...entry, narrative: `${entry.narrative} My own Thoughts.`, status: "draft" }, 2),
  );

  const { bytes } = await redact({ revision: undefined });

  expect(String(bytes)).not.toContain("Thoughts");
  expect(await copyOf(student, entry)).toMatchObject({
    status: "draft",
    narrative: "Cannulated [removed] at home. My own Thoughts.",
  });
  await expectNoTrace();
});

test.each([true, false])(
  "a name goes from an earlier version alone, named by its sign-off: %s",
  async (isNamed) => {
    await reject();
    const narrative = "Cannulated a man, and flushed the line.";
    await push(student, changeOf({ ...entry, narrative, photoIds: [keptPhotoId] }, 2));

    await redact(isNamed ? { signOffId: (await rejections())[0].id } : { narrative });

    expect((await copyOf(student, entry)).narrative).toBe(narrative);
    await expectNoTrace();
  },
);

test("it needs a reason, the revision that was read and something to remove, and opens no draft or photo", async () => {
  const [otherPhotoId] = await upload(student, aPhoto());
  const [draft] = await store(student, entryOf(student, { status: "draft" }));

  expect((await redact({ reason: "" })).error.fields).toHaveProperty("reason");
  expect((await redact({ photoIds: undefined })).error.fields).toHaveProperty("photoIds");
  expect((await redact({ revision: 7 })).status).toBe(409);
  expect((await redact({ narrative: entry.narrative, photoIds: entry.photoIds })).error.code).toBe(
    "unchanged",
  );
  expect((await redact({ photoIds: [otherPhotoId] })).error.code).toBe("invalid");
  expect((await redact({ entryId: draft.id })).status).toBe(404);
  expect((await copyOf(student, entry)).revision).toBe(1);
});
