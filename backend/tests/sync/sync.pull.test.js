import fs from "node:fs";
import path from "node:path";
import { HOUR, MINUTE, pullReplySchema } from "@practicum-logbook/domain";
import { describe, expect, test } from "vitest";
import { aClass, useServer } from "../../testing/fixture.js";
import { removeData, startTestServer } from "../../testing/server.js";
import {
  aPhoto,
  changeOf,
  decideOnline,
  entryOf,
  formOf,
  pull,
  push,
  shiftOf,
  signed,
  store,
  submitEntries,
} from "../../testing/work.js";
import { newServerId } from "../../src/utils/crypto.js";

const server = useServer();

async function pullAll(student, query = "") {
  const pages = [];
  do pages.push(await pull(student, `${pages.at(-1)?.cursor ?? ""}${query}`));
  while (pages.at(-1).more);
  return pages;
}

function readMark(id, readAt) {
  return { id: newServerId(), recordType: "message", action: "edit", at: readAt, record: { id, readAt } };
}

describe("pulling", () => {
  test("the first pull brings the student's own work and reference data, and the next only what changed", async () => {
    const { student, classmate, preceptor } = await aClass(server);
    const [entry] = await store(student, entryOf(student), entryOf(student), shiftOf(student, 9, 1));
    await submitEntries(classmate, 1);

    const first = pullReplySchema.parse(await pull(student));
    expect([first.entries.length, first.shifts.length]).toEqual([2, 1]);
    expect(first.reference).toMatchObject({ profile: { id: student.id }, skills: student.skills });
    const idle = { entries: [], reference: null, cursor: first.cursor, more: false, skillListVersion: 1 };
    expect(pullReplySchema.parse(await pull(student, first.cursor))).toMatchObject(idle);

    await decideOnline(preceptor, [entry], "approve", "Tidy work.");
    expect(pullReplySchema.parse(await pull(student, first.cursor))).toMatchObject({
      entries: [{ id: entry.id, status: "verified" }],
      shifts: [],
      messages: [{ kind: "feedback", body: "Tidy work.", entryId: entry.id, readAt: null }],
      reference: null,
    });
  });

  test.each([1, 2, 3, 7, 8])("pages of %i bring every record, message and deletion once", async (limit) => {
    const { student, preceptor } = await aClass(server);
    const entries = await submitEntries(student, 4);
    const [draft] = await store(student, entryOf(student, { status: "draft" }));
    for (const entry of entries.slice(0, 2)) await decideOnline(preceptor, [entry], "reject", "Again.");
    await student.ask(`DELETE /entries/${draft.id}`);

    const pages = await pullAll(student, `&limit=${limit}`);

    const counts = ["entries", "messages", "deleted"].map(
      (list) => pages.flatMap((page) => page[list]).length,
    );
    expect(counts).toEqual([4, 2, 1]);
    expect(pages).toHaveLength(Math.ceil(7 / limit));
    expect(pages.at(-1).cursor).toBe(pages[0].head);
  });

  test("long narratives make shorter pages", async () => {
    const { student } = await aClass(server);
    const long = () => Array.from({ length: 350 }, () => entryOf(student, { narrative: "x".repeat(4000) }));
    await store(student, ...long());
    await store(student, ...long());

    const pages = await pullAll(student);

    expect(pages).toHaveLength(2);
    expect(JSON.stringify(pages[0]).length).toBeLessThan(2.2 * 1024 * 1024);
    expect(new Set(pages.flatMap(({ entries }) => entries.map(({ id }) => id))).size).toBe(700);
  });

  test("a message that is read on one phone is read on the other, and nobody else can mark it", async () => {
    const { student, classmate, preceptor } = await aClass(server);
    await decideOnline(preceptor, await submitEntries(student, 1), "approve", "Good.");
    const { cursor, messages } = await pull(student);
    const [first, second] = ["2027-03-02T07:10:00+11:00", "2027-03-03T07:10:00+11:00"];

    expect(await push(classmate, readMark(messages[0].id, first))).toMatchObject([
      { error: { code: "not_found" } },
    ]);
    await push(student, readMark(messages[0].id, first), readMark(messages[0].id, second));

    expect((await pull(student, cursor)).messages).toMatchObject([{ readAt: first }]);
  });

  test("a phone that is up to date need not pull what it pushes, unless the server adds to it", async () => {
    const { student, preceptor, coordinator } = await aClass(server);
    const [toSign, scored] = await submitEntries(student, 2);
    await coordinator.ask(`PATCH /staff/entries/${scored.id}`, { revision: 1, score: 40 });
    await decideOnline(preceptor, [{ ...scored, revision: 2 }], "reject", "Say more.");
    const signOff = await signed(student, preceptor, toSign);
    const latest = async () => (await pull(student)).cursor;
    const cursorAfter = async (since, item = changeOf(entryOf(student))) =>
      (await student.ask(`POST /sync/push?since=${since}`, { items: [item] })).cursor;
    const before = await latest();

    expect(await cursorAfter(before)).toBe(await latest());

    expect(await cursorAfter(before)).toBeUndefined();
    expect(await cursorAfter("")).toBeUndefined();
    expect(await cursorAfter(await latest(), signOff)).toBeUndefined();
    expect(await cursorAfter(await latest(), changeOf(scored, 3))).toBeUndefined();
  });

  test("an idle pull notes the time of sync only now and then", async () => {
    const { student } = await aClass(server);
    const { cursor } = await pull(student);
    const lastSyncAfter = async (wait) => {
      server.clock.advance(wait);
      await pull(student, cursor);
      return (await server.context.db("users").where({ id: student.id }).first()).lastSyncAt;
    };
    const first = await lastSyncAfter(0);

    expect(await lastSyncAfter(MINUTE)).toBe(first);
    expect(Date.parse(await lastSyncAfter(HOUR))).toBeGreaterThan(Date.parse(first) + HOUR);
  });
});

describe("a mark that the server doesn't know", () => {
  test.each(["nonsense", `1.${"0".repeat(64)}`, `999999999.${"0".repeat(64)}`, "9999999999999.", "%00"])(
    "%s changes nothing and gets a reset",
    async (mark) => {
      const { student } = await aClass(server);
      const [draft] = await store(student, entryOf(student, { status: "draft" }));
      const { cursor } = await pull(student);

      const replies = [
        await student.ask(`POST /sync/push?head=${mark}`, { items: [changeOf(entryOf(student))] }),
        await student.ask(`DELETE /entries/${draft.id}?head=${mark}`),
        await student.ask(`POST /files?head=${mark}`, formOf(aPhoto())),
      ];

      expect(replies).toEqual(Array(3).fill({ reset: true, head: cursor }));
      const everything = { reset: true, cursor, entries: [{ id: draft.id }], reference: expect.any(Object) };
      expect(await pull(student, mark)).toMatchObject(everything);
      expect(await pull(student, `${cursor}&head=${mark}`)).toMatchObject(everything);
    },
  );

  test.skipIf(process.env.TEST_DATABASE_URL)(
    "a restore is noticed, even once the log is as long again",
    async () => {
      const before = await startTestServer();
      const { student } = await aClass(before);
      await submitEntries(student, 1);
      const { head: backedUp } = await pull(student);
      const backup = path.join(before.dataDir, "backup");
      await before.context.db.raw("vacuum into ?", [backup]);
      await submitEntries(student, 1);
      const { head: lost } = await pull(student);
      await before.close();
      fs.renameSync(backup, before.context.settings.databaseFile);

      student.server = await startTestServer({ dataDir: before.dataDir });
      await submitEntries(student, 2);

      expect(await pull(student, lost)).toMatchObject({ reset: true });
      expect(await pull(student, backedUp)).toMatchObject({ reset: false });
      await student.server.close();
      await removeData(before.dataDir);
    },
  );
});
