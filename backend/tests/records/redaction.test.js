import { randomBytes } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { confirmLink, openLink, signByMail } from "../../testing/byMail.js";
import { aClass, useServer } from "../../testing/fixture.js";
import { serverHolds } from "../../testing/search.js";
import {
  aPhoto,
  changeOf,
  copyOf,
  decideOnline,
  deletionOf,
  entryOf,
  handBackOf,
  outcomes,
  pull,
  push,
  signed,
  store,
  upload,
} from "../../testing/work.js";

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

test("a link that is out still works, and neither shows nor takes back what was removed", async () => {
  const comment = `${name} was at ease.`;
  const { items, token } = await signByMail(student, preceptor, [entry], { comment });
  await redact();

  expect((await openLink(server, token)).data.items).toMatchObject([
    { record: { narrative: CLEAN }, comment: "[removed] was at ease." },
  ]);
  await confirmLink(server, token, items, { comment });

  expect((await copyOf(student, entry)).status).toBe("verified");
  await expectNoTrace();
});

test.each(["a PIN", "a wrong PIN", "an address"])(
  "a comment that comes later with %s loses the name",
  async (how) => {
    const said = { comment: `Good with ${name}.`, answers: { NOTE: `Kind to ${name}.` } };
    await redact();

    if (how === "an address") await signByMail(student, preceptor, [entry], said);
    else
      await push(
        student,
        await signed(student, preceptor, entry, { ...said, ...(how !== "a PIN" && { pin: "000111" }) }),
      );

    expect(await serverHolds(server, "Good with [removed].")).toBe(true);
    await expectNoTrace();
  },
);

test("a comment that comes late, to an entry that was decided and then redacted, loses the name", async () => {
  const late = await signed(student, preceptor, entry, { comment: `Good with ${name}.` });
  await decideOnline(preceptor, [entry]);
  await redact();

  await push(student, late);

  expect(await rejections()).toMatchObject([{ failure: "too_late", comment: "Good with [removed]." }]);
  await expectNoTrace();
});

test("handing back a deleted entry's remains changes nothing until a restore", async () => {
  await reject();
  await push(student, changeOf({ ...entry, status: "draft" }, 2), deletionOf(entry, 2));
  await redact();
  const { reference, head } = await pull(student);
  expect(reference.remains).toMatchObject([{ id: entry.id, deleted: true, narrative: CLEAN }]);

  expect(outcomes(await push(student, handBackOf(reference.remains[0])))).toEqual(["conflict"]);

  expect((await pull(student)).head).toBe(head);
});

test("the same patient's other entries, their copies and any entry with the photo lose it too", async () => {
  const narrative = `Oxygen for Zelda ${name}.`;
  const contact = entryOf(student, { type: "patient_contact", skillId: null, narrative, status: "draft" });
  const sibling = entryOf(student, { contactId: contact.id, narrative });
  const quiet = entryOf(student, { contactId: contact.id });
  const copy = entryOf(student, { correctsId: entry.id, contactId: contact.id, narrative });
  const pictured = entryOf(student, { photoIds: entry.photoIds });
  const unrelated = entryOf(student, { narrative: "Zelda, our driver, watched." });
  await store(student, contact, sibling, quiet, copy, pictured, unrelated);
  await push(student, await signed(student, preceptor, sibling));
  await preceptor.ask("POST /staff/messages", {
    entryId: quiet.id,
    title: "Well done",
    body: `${name} was at ease.`,
  });

  await redact();

  const cut = { narrative: "Oxygen for [removed].", redactions: [{ byName: coordinator.name }] };
  expect(await copyOf(student, sibling)).toMatchObject({ ...cut, status: "verified" });
  expect((await copyOf(student, pictured)).photoIds).toEqual([keptPhotoId]);
  for (const untouched of [quiet, unrelated]) expect((await copyOf(student, untouched)).revision).toBe(1);
  await expectNoTrace();
});

test("a link to another student's entry does not carry a redaction there", async () => {
  const other = await aClass(server, 1);
  const [theirs] = await store(other.student, entryOf(other.student, { narrative: "With Zelda." }));
  await store(student, entryOf(student, { correctsId: entry.id, contactId: theirs.id }));

  await redact();

  expect(await copyOf(other.student, theirs)).toMatchObject({ revision: 1, narrative: "With Zelda." });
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
