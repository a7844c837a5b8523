import { DAY } from "@practicum-logbook/domain";
import { describe, expect, test } from "vitest";
import { queueDailyMail } from "../../src/services/messaging/dailyMail.service.js";
import { mailsTo, signIn } from "../../testing/client.js";
import { aClass, useServer } from "../../testing/fixture.js";
import {
  aPhoto,
  changeOf,
  copyOf,
  decideOnline,
  deletionOf,
  entryOf,
  failuresOf,
  outcomes,
  push,
  signEach,
  signed,
  sitWith,
  store,
  submitEntries,
  upload,
  withdrawalOf,
} from "../../testing/work.js";

const server = useServer();
const REJECTION = { decision: "reject", comment: "Unsafe." };
const WRONG = { pin: "000001" };

const rejectionsOf = async (faculty, { id }) =>
  (await faculty.ask(`GET /staff/students/${id}/rejections`)).signOffs;
const statusOfFile = async (user, id) => (await user.call(`GET /files/${id}`)).status;

describe("what was signed", () => {
  async function rejectedThenRewritten() {
    const people = await aClass(server);
    const { student, preceptor } = people;
    const [photoId, laterPhotoId] = await upload(student, aPhoto(), aPhoto());
    const [entry] = await store(student, entryOf(student, { narrative: "As it was.", photoIds: [photoId] }));
    const rejection = await signed(student, preceptor, entry, REJECTION);
    const later = { narrative: "Private.", skillId: student.skills[1].id, photoIds: [laterPhotoId] };
    await push(student, rejection, changeOf({ ...entry, ...later, status: "draft" }));
    return { ...people, entry, photoId, laterPhotoId, signatureId: rejection.record.signatureId };
  }

  test("stays with its signer and with faculty, photo and signature included, once it is deleted", async () => {
    const { student, preceptor, coordinator, entry, photoId, signatureId } = await rejectedThenRewritten();
    expect(outcomes(await push(student, deletionOf(entry, 3)))).toEqual(["accepted"]);

    const shown = { narrative: "As it was.", skillTitle: student.skills[0].title, photoIds: [photoId] };
    const { signOffs } = await preceptor.ask("GET /staff/sign-offs");
    expect(signOffs).toMatchObject([{ signed: shown, record: null }]);
    expect(await rejectionsOf(coordinator, student)).toMatchObject([
      { ...REJECTION, preceptorName: preceptor.name, signed: shown },
    ]);
    for (const staff of [preceptor, coordinator]) {
      for (const id of [photoId, signatureId]) expect(await statusOfFile(staff, id)).toBe(200);
    }
    expect((await coordinator.ask("GET /staff/audit/check")).broken).toEqual([]);
  });

  test("opens nothing of the later draft, and nothing to other preceptors or programs", async () => {
    const { coordinator, otherPreceptor, photoId, laterPhotoId } = await rejectedThenRewritten();
    const strangers = [await signIn(server, otherPreceptor.email), (await aClass(server, 1)).coordinator];

    expect(await statusOfFile(coordinator, laterPhotoId)).toBe(404);
    for (const staff of strangers) expect(await statusOfFile(staff, photoId)).toBe(404);
  });

  test("is what the daily mail names", async () => {
    const { student, preceptor, entry } = await rejectedThenRewritten();
    await push(student, changeOf({ ...entry, skillId: student.skills[1].id }, 3));
    await queueDailyMail(server.context);
    server.context.clock.advance(DAY);
    await queueDailyMail(server.context);

    const { text } = (await mailsTo(server, preceptor.email)).find(({ subject }) => /signed/.test(subject));
    expect(text).toContain(student.skills[0].title);
    expect(text).not.toContain(student.skills[1].title);
  });

  test("is listed for each rejection, a page at a time, and approvals are left out", async () => {
    const { student, preceptor, coordinator } = await aClass(server);
    const [approved, ...rejected] = await submitEntries(student, 52);
    await decideOnline(preceptor, [approved]);
    await decideOnline(preceptor, rejected, "reject", "Again.");

    const route = `GET /staff/students/${student.id}/rejections`;
    const first = await coordinator.ask(route);
    const second = await coordinator.ask(`${route}?after=${first.next}`);
    const ids = [...first.signOffs, ...second.signOffs].map(({ signed }) => signed.id);
    expect(ids.sort()).toEqual(rejected.map(({ id }) => id).sort());
    expect(second.next).toBeNull();
  });
});

describe("a sign-off that arrives after its record has moved on", () => {
  async function signedThenWithdrawn(count, fields) {
    const people = await aClass(server);
    const { student, preceptor } = people;
    const entries = await submitEntries(student, count);
    const signOffs = await signEach(await sitWith(student, preceptor), entries, { ...REJECTION, ...fields });
    await push(student, withdrawalOf(entries[0], 1));
    return { ...people, entry: entries[0], signOffs };
  }

  test("decides nothing, is filed once with what was signed, and leaves its sitting good", async () => {
    const { student, coordinator, entry, signOffs } = await signedThenWithdrawn(2);

    expect(outcomes(await push(student, signOffs[0]))).toEqual(["conflict"]);
    expect(outcomes(await push(student, ...signOffs))).toEqual(["conflict", "accepted"]);
    expect(await copyOf(student, entry)).toMatchObject({ status: "draft", signOffs: [] });
    const filed = (await rejectionsOf(coordinator, student)).filter(({ failure }) => failure);
    expect(filed).toMatchObject([{ ...REJECTION, failure: "too_late", signed: { id: entry.id } }]);
    expect((await coordinator.ask("GET /staff/audit/check")).broken).toEqual([]);
  });

  test.each([
    ["rewritten", (entry) => changeOf({ ...entry, status: "draft", narrative: "Private." }, 2)],
    ["deleted", (entry) => deletionOf(entry, 2)],
  ])("is filed without content if the record was %s", async (_what, moveOn) => {
    const { student, coordinator, entry, signOffs } = await signedThenWithdrawn(1);
    await push(student, moveOn(entry));

    expect(outcomes(await push(student, ...signOffs))).toEqual(["conflict"]);
    expect(await rejectionsOf(coordinator, student)).toMatchObject([{ failure: "too_late", signed: null }]);
  });

  test("counts a wrong PIN once, however often it is sent, and answers as for a right one", async () => {
    const { student, preceptor, coordinator, entry, signOffs } = await signedThenWithdrawn(1, WRONG);

    const answer = { id: signOffs[0].id, result: "conflict", record: await copyOf(student, entry) };
    for (const items of [signOffs, signOffs]) expect(await push(student, ...items)).toEqual([answer]);
    expect(await failuresOf(preceptor)).toBe(1);
    expect(await rejectionsOf(coordinator, student)).toMatchObject([{ failure: "wrong_pin" }]);
  });

  test("is not checked while the PIN is locked", async () => {
    const { student, preceptor, coordinator, entry, signOffs } = await signedThenWithdrawn(1);
    for (let guess = 0; guess < 5; guess += 1)
      await push(student, await signed(student, preceptor, entry, WRONG));

    expect(outcomes(await push(student, ...signOffs))).toEqual(["conflict"]);
    expect(await failuresOf(preceptor)).toBe(5);
    const filed = (await rejectionsOf(coordinator, student)).find(({ id }) => id === signOffs[0].id);
    expect(filed.failure).toBe("unchecked");
  });
});
