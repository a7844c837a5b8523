import { DAY, HOUR } from "@practicum-logbook/domain";
import { expect, test } from "vitest";
import { queueDailyMail } from "../../src/services/messaging/dailyMail.service.js";
import { sealedCopy } from "../../src/services/sync/restores/seals.js";
import { contentHashOf } from "../../src/utils/crypto.js";
import { mailsTo, signIn } from "../../testing/client.js";
import { importSheets } from "../../testing/curriculum.js";
import { aRewindableClass } from "../../testing/restore.js";
import {
  aPhoto,
  changeOf,
  copyOf,
  decideOnline,
  entryOf,
  eventsOf,
  handBackOf,
  outcomes,
  pull,
  push,
  store,
  submitEntries,
  upload,
  withdrawalOf,
} from "../../testing/work.js";

async function anApprovalLost() {
  const program = await aRewindableClass();
  const { student, preceptor, backUp } = program;
  const [entry] = await submitEntries(student, 1);
  const restore = await backUp();
  await decideOnline(preceptor, [entry]);
  const approved = await copyOf(student, entry);
  await restore();
  return { ...program, entry, approved };
}

const handBack = (student, ...copies) => push(student, ...copies.map(handBackOf));

test("an entry from a lab sheet, at no placement, comes back from the phone", async () => {
  const { student, coordinator, clock, backUp } = await aRewindableClass();
  const restore = await backUp();
  const students = [{ id: student.id, skillIds: [student.skills[0].id] }];
  await coordinator.ask("POST /staff/lab-sheets", {
    occurredAt: new Date(clock.now()).toISOString(),
    students,
  });
  const [copy] = (await pull(student)).entries;
  await restore();

  expect(outcomes(await handBack(student, copy))).toEqual(["accepted"]);
  expect(await copyOf(student, copy)).toMatchObject({ status: "verified", placementId: null });
});

test("a forged, foreign or out-of-date copy changes nothing", async () => {
  const { student, classmate, preceptor } = await aRewindableClass();
  const [entry] = await submitEntries(student, 1);
  const submitted = await copyOf(student, entry);
  await decideOnline(preceptor, [entry]);
  const verified = await copyOf(student, entry);
  const foreign = await copyOf(classmate, (await submitEntries(classmate, 1))[0]);
  const events = await eventsOf(student);
  const later = { ...verified, updatedAt: "2099-01-01T00:00:00.000Z" };
  const items = [later, { ...later, seal: "" }, { ...verified, extra: 1 }, foreign].map(handBackOf);

  for (const item of [...items, { ...handBackOf(verified), recordType: "shift" }])
    expect(outcomes(await push(student, item))).toEqual(["wrong_seal"]);
  for (const copy of [submitted, verified])
    expect(await handBack(student, copy)).toMatchObject([{ result: "conflict", record: verified }]);
  expect(await eventsOf(student)).toEqual(events);
});

test("an out-of-date copy brings back no higher score, even once the same words are submitted again", async () => {
  const { student, coordinator } = await aRewindableClass();
  const [entry] = await submitEntries(student, 1);
  await coordinator.ask(`PATCH /staff/entries/${entry.id}`, { revision: 1, score: 90 });
  const generous = await copyOf(student, entry);
  await coordinator.ask(`PATCH /staff/entries/${entry.id}`, { revision: 2, score: 40 });

  expect(await handBack(student, generous)).toMatchObject([{ result: "conflict", record: { score: 40 } }]);
  await push(student, withdrawalOf(entry, 3), changeOf(entry, 4));
  expect(await handBack(student, generous)).toMatchObject([
    { result: "conflict", record: { status: "submitted", score: null } },
  ]);
});

test("updatedAt rises though the clock steps back, and each accepted result has it, a repeat too", async () => {
  const { student, clock } = await aRewindableClass();
  const draft = entryOf(student, { status: "draft" });
  const [first] = await push(student, changeOf(draft));
  clock.advance(-HOUR);
  const edit = changeOf(draft, 1);
  const [second] = await push(student, edit);

  expect(second.updatedAt > first.updatedAt).toBe(true);
  expect(await push(student, edit)).toEqual([second]);
  expect(await copyOf(student, draft)).toMatchObject({ updatedAt: second.updatedAt });
});

test("a restored sign-off is in the next daily mail and can be disowned, and the audit trail holds", async () => {
  const { student, preceptor, coordinator, server, clock, backUp } = await aRewindableClass();
  const restore = await backUp();
  const [entry] = await submitEntries(student, 1);
  await decideOnline(preceptor, [entry]);
  const copy = await copyOf(student, entry);
  await restore();
  clock.advance(3 * DAY);
  await queueDailyMail(server.context);

  expect(await handBack(student, copy)).toMatchObject([{ result: "accepted", revision: copy.revision + 1 }]);
  clock.advance(DAY);
  await queueDailyMail(server.context);
  expect((await mailsTo(server, preceptor.email))[0].text).toContain("Signed in your name");
  await preceptor.ask(`POST /staff/sign-offs/${copy.signOffs[0].id}/disown`, {});
  expect(outcomes(await handBack(student, copy))).toEqual(["conflict"]);
  expect(await copyOf(student, entry)).toMatchObject({ status: "submitted" });
  expect(await coordinator.ask("GET /staff/audit/check")).toMatchObject({ broken: [] });
});

test("when both sides have a decision, both are kept and the later stands", async () => {
  const { student, preceptor, entry, approved } = await anApprovalLost();
  await decideOnline(preceptor, [entry], "reject", "No.");

  const [{ record }] = await handBack(student, approved);

  expect(record).toMatchObject({ status: "rejected", score: null, revision: 3 });
  expect(record.signOffs.map(({ decision }) => decision)).toEqual(["approve", "reject"]);
  expect(outcomes(await handBack(student, approved))).toEqual(["conflict"]);
});

test("an approval whose corrected copy was verified meanwhile is flagged, and does not count", async () => {
  const { student, preceptor, coordinator, entry, approved } = await anApprovalLost();
  await decideOnline(preceptor, await store(student, entryOf(student, { correctsId: entry.id })));

  await handBack(student, approved);
  await handBack(student, approved);

  expect(await copyOf(student, entry)).toMatchObject({ status: "submitted", signOffs: [], score: null });
  const { signOffs } = await coordinator.ask(`GET /staff/students/${student.id}/rejections`);
  expect(signOffs).toMatchObject([{ failure: "counts_twice", signed: { id: entry.id } }]);
  const { students } = await coordinator.ask("GET /staff/attention");
  expect(students.find(({ id }) => id === student.id).reasons).toContainEqual(
    expect.objectContaining({ code: "counts_twice" }),
  );
});

test("text that another phone wrote since, and that a restored approval replaces, becomes a draft", async () => {
  const { student, entry, approved } = await anApprovalLost();
  await push(student, withdrawalOf(entry, 1), changeOf({ ...entry, narrative: "New.", status: "draft" }));

  await handBack(student, approved);

  expect((await pull(student)).entries).toMatchObject([
    { status: "draft", narrative: "New.", correctsId: entry.id },
    { id: entry.id, status: "verified", narrative: entry.narrative },
  ]);
});

test("a copy waits for its signer to be added again, who gets the id that they had", async () => {
  const { student, coordinator, server, backUp } = await aRewindableClass();
  const sheets = { staff: ["name,email,role", "New Tutor,new.tutor@example.org,instructor"] };
  const restore = await backUp();
  await importSheets(coordinator, sheets);
  const [entry] = await submitEntries(student, 1);
  await decideOnline(await signIn(server, "new.tutor@example.org"), [entry]);
  const copy = await copyOf(student, entry);
  await restore();

  expect(await handBack(student, copy)).toMatchObject([
    { error: { message: expect.stringContaining("New Tutor") } },
  ]);
  await importSheets(coordinator, sheets);
  expect(await handBack(student, copy)).toMatchObject([{ record: { status: "verified" } }]);
});

test("a copy waits for its placement to be imported again", async () => {
  const { student, preceptor, coordinator, backUp } = await aRewindableClass();
  const row = `${student.email},New Wing,hospital,2020-01-01,2020-02-01,${preceptor.email}`;
  const sheets = { placements: ["studentEmail,siteName,siteType,startDate,endDate,preceptorEmails", row] };
  const restore = await backUp();
  await importSheets(coordinator, sheets);
  const { id } = (await pull(student)).reference.placements.find(({ siteName }) => siteName === "New Wing");
  const [draft] = await store(student, entryOf(student, { placementId: id, status: "draft" }));
  const copy = await copyOf(student, draft);
  await restore();

  expect(outcomes(await handBack(student, copy))).toEqual(["unknown_placement"]);
  await importSheets(coordinator, sheets);
  expect(outcomes(await handBack(student, copy))).toEqual(["accepted"]);
});

test("a redaction comes back, and a copy that missed it never undoes it", async () => {
  const { student, preceptor, server, backUp } = await aRewindableClass();
  const photoIds = await upload(student, aPhoto());
  const [entry] = await store(student, entryOf(student, { narrative: "Saw Jo Doe today.", photoIds }));
  await decideOnline(preceptor, [entry], "reject", "Names.");
  const { seal: _seal, ...rejected } = await copyOf(student, entry);
  const restore = await backUp();
  await push(student, changeOf(entry, 2));
  await decideOnline(preceptor, [{ ...entry, revision: 3 }]);
  const verified = await copyOf(student, entry);
  await restore();
  const updatedAt = new Date(Date.parse(rejected.updatedAt) + 1).toISOString();
  const clean = { narrative: "Saw a patient today.", photoIds: [] };
  const [before, after] = [rejected, { ...rejected, ...clean }].map((copy) => contentHashOf("entry", copy));
  const redacted = { ...clean, redactions: [{ id: "r", at: updatedAt, before, after }] };

  await handBack(
    student,
    sealedCopy(server.context.secrets, "entry", { ...rejected, ...redacted, updatedAt }),
  );
  await handBack(student, verified);

  expect(await copyOf(student, entry)).toMatchObject({ ...redacted, status: "verified" });
  expect((await server.context.db("signedContents").pluck("content")).join()).not.toMatch(/Jo|Doe/);
  expect((await student.call(`GET /files/${photoIds[0]}`)).status).toBe(404);
});
