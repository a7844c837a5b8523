import { beforeEach, expect, test } from "vitest";
import { openRevocationsFile } from "../../src/db/revocations/revocationsFile.js";
import { importLines } from "../../testing/curriculum.js";
import { aRestorableClass } from "../../testing/restore.js";
import { serverHolds } from "../../testing/search.js";
import {
  aPhoto,
  changeOf,
  copyOf,
  decideOnline,
  deletionOf,
  entryOf,
  eventsOf,
  handBackOf,
  outcomes,
  pull,
  push,
  signed,
  store,
  submitEntries,
  upload,
} from "../../testing/work.js";

const NAME = "Quillfeather";
const NAMED = `Cannulated Zelda ${NAME} at home.`;
const CLEAN = "Cannulated [removed] at home.";

let world, server, student, preceptor, coordinator;
beforeEach(async () => {
  world = await aRestorableClass();
  ({ server, student, preceptor, coordinator } = world);
});

async function overrule(entry) {
  const { id: recordId, revision } = await copyOf(student, entry);
  await coordinator.ask("POST /staff/overrulings", {
    recordType: "entry",
    recordId,
    revision,
    comment: "No",
  });
}

async function redact(entry) {
  const revision = (await copyOf(student, entry))?.revision;
  const redaction = { entryId: entry.id, revision, narrative: CLEAN, photoIds: [], reason: "A name." };
  await coordinator.ask("POST /staff/redactions", redaction);
}

test("a disowning and an overruling that no phone pulled outlast a restore, and the copies from before them", async () => {
  const [forged] = await submitEntries(student, 1);
  const forgery = await signed(student, preceptor, forged);
  await push(student, forgery);
  await world.backUp();
  const [mistaken] = await submitEntries(student, 1);
  await decideOnline(preceptor, [mistaken]);
  const { entries: verified } = await pull(student);
  await preceptor.ask(`POST /staff/sign-offs/${forgery.id}/disown`);
  await overrule(mistaken);

  expect(await world.restore()).toContain("Made 2 changes again");

  expect((await eventsOf(student)).filter(({ action }) => action === "restore")).toMatchObject([
    { actorId: preceptor.id, detail: "(made again after a restore)" },
    { actorId: coordinator.id },
  ]);
  expect(outcomes(await push(student, ...verified.map(handBackOf)))).toEqual(["conflict", "conflict"]);
  expect((await pull(student)).entries).toMatchObject([{ status: "submitted" }, { status: "rejected" }]);
  expect((await coordinator.ask("GET /staff/audit/check")).broken).toEqual([]);
});

test("so does a redaction, with its patient's other entries, and no earlier ruling keeps the name", async () => {
  const photo = aPhoto();
  const entry = entryOf(student, { narrative: NAMED, photoIds: await upload(student, photo) });
  const [, related] = await store(
    student,
    entry,
    entryOf(student, { narrative: NAMED, photoIds: entry.photoIds }),
  );
  await decideOnline(preceptor, [entry], "approve", `${NAME} was at ease.`);
  await overrule(entry);
  await world.backUp();
  await redact(entry);
  const traces = () => Promise.all([NAME, photo].map((needle) => serverHolds(server, needle)));
  expect(await traces()).toEqual([false, false]);

  expect(await world.restore()).toContain("That file was last written at");

  expect(await traces()).toEqual([false, false]);
  for (const one of [entry, related])
    expect(await copyOf(student, one)).toMatchObject({
      narrative: CLEAN,
      redactions: [{ reason: "A name." }],
    });
});

test("so does the redaction of an entry that was deleted", async () => {
  const [entry] = await store(student, entryOf(student, { narrative: NAMED }));
  await decideOnline(preceptor, [entry], "reject", "No names.");
  await push(student, changeOf({ ...entry, status: "draft" }, 2), deletionOf(entry, 3));
  await world.backUp();
  await redact(entry);

  await world.restore();

  expect(await serverHolds(server, NAME)).toBe(false);
  expect(await copyOf(student, entry)).toBeUndefined();
});

test("a ruling on work whose skill the backup lacks waits for it, and then comes before the phone's earlier copy", async () => {
  const importSkill = () =>
    importLines(coordinator, "skills", ["code,title,category,requiredCount", "NEW,New skill,Core,1"]);
  await world.backUp();
  await importSkill();
  const { id: skillId } = (await pull(student)).reference.skills.find(({ code }) => code === "NEW");
  const [named, forged] = await store(
    student,
    entryOf(student, { skillId, narrative: NAMED }),
    entryOf(student, { skillId }),
  );
  const forgery = await signed(student, preceptor, forged);
  await push(student, forgery);
  const { entries: earlier } = await pull(student);
  const handBack = async () => outcomes(await push(student, ...earlier.map(handBackOf)));
  await redact(named);
  await preceptor.ask(`POST /staff/sign-offs/${forgery.id}/disown`);

  await world.restore();

  const [{ text }] = await world.restoreMails();
  expect(text).toContain(
    `next sends work:\n\n- ${student.name}'s entry of ${named.occurredAt.slice(0, 10)} was redacted by ${coordinator.name}. The backup lacks`,
  );
  expect(text).not.toContain("make these changes again");
  expect(await handBack()).toEqual(["unknown_skill", "unknown_skill"]);
  await importSkill();
  expect(await handBack()).toEqual(["conflict", "conflict"]);
  expect((await pull(student)).entries).toMatchObject([{ narrative: CLEAN }, { status: "submitted" }]);
  expect(await serverHolds(server, NAME)).toBe(false);
  expect(await server.context.db("waitingRulings")).toEqual([]);
  expect((await coordinator.ask("GET /staff/audit/check")).broken).toEqual([]);
});

async function keptRevocations() {
  const { db, secrets } = server.context;
  const file = await openRevocationsFile(world.file);
  const kept = await Promise.all(
    [db, file].map((one) => one("revocations").whereNot({ sealed: "" }).pluck("sealed")),
  );
  await file.destroy();
  return kept
    .flat()
    .map((sealed) => secrets.unseal(sealed))
    .join();
}

test.each([
  [
    "was signed",
    async (entry, narrative) => {
      await store(student, entry);
      await decideOnline(preceptor, [entry], "reject", "No names.");
      await push(student, changeOf({ ...entry, narrative, status: "draft" }, 2));
      await redact(entry);
    },
  ],
  [
    "was never signed",
    async (entry, narrative) => {
      const photoIds = await upload(student, aPhoto());
      const samePatient = entryOf(student, { narrative: NAMED, photoIds });
      await store(student, samePatient, { ...entry, narrative, photoIds, status: "draft" });
      await redact(samePatient);
    },
  ],
])(
  "deleting a redacted draft that %s removes its text from the revocations, but not its redaction",
  async (_kind, redactDraft) => {
    const entry = entryOf(student, { narrative: NAMED });
    await world.backUp();
    await redactDraft(entry, `${NAMED} Privatewords`);
    expect(await keptRevocations()).toContain("Privatewords");

    await push(student, deletionOf(entry, (await copyOf(student, entry)).revision));

    expect(await keptRevocations()).not.toContain("Privatewords");
    await world.restore();
    expect(await copyOf(student, entry)).toMatchObject({
      status: "draft",
      redactions: [{ reason: "A name." }],
    });
    expect(await serverHolds(server, "Privatewords")).toBe(false);
  },
);
