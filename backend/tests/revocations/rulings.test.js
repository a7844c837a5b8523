import { beforeEach, expect, test } from "vitest";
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

test("coordinators are told of a ruling on work whose skill the backup lacks", async () => {
  await world.backUp();
  await importLines(coordinator, "skills", ["code,title,category,requiredCount", "NEW,New skill,Core,1"]);
  const { id: skillId } = (await pull(student)).reference.skills.find(({ code }) => code === "NEW");
  const [entry] = await store(student, entryOf(student, { skillId, narrative: NAMED }));
  await redact(entry);

  await world.restore();

  expect((await world.restoreMails())[0].text).toContain(
    `${student.name}'s entry of ${entry.occurredAt.slice(0, 10)} was redacted by ${coordinator.name}. The backup lacks`,
  );
});
