import { beforeEach, describe, expect, test } from "vitest";
import { sha256Hex } from "../../src/utils/crypto.js";
import { aClass, useServer } from "../../testing/fixture.js";
import { createProgram, signIn } from "../../testing/server.js";
import {
  changeOf,
  decideOnline,
  deletionOf,
  entryOf,
  push,
  shiftOf,
  signed,
  store,
  submitEntries,
  withdrawalOf,
} from "../../testing/work.js";

const server = useServer();

let student, preceptor, coordinator, db, lastSeq, verified, waiting;
const events = () => db("events").where({ studentId: student.id });
const rowOf = ({ id }) => db("records").where({ id });
const moveHead = (head) => db("users").where({ id: student.id }).update(head);
const broken = async () => (await coordinator.ask("GET /staff/audit/check")).broken;

beforeEach(async () => {
  ({ student, preceptor, coordinator } = await aClass(server));
  db = server.context.db;
  let rejected;
  [verified, rejected, waiting] = await submitEntries(student, 3);
  await push(student, await signed(student, preceptor, verified));
  await decideOnline(preceptor, [rejected], "reject", "Say more.");
  lastSeq = (await events()).length;
});

test("an untouched trail is whole", async () => {
  expect(await coordinator.ask("GET /staff/audit/check")).toEqual({
    students: 2,
    events: 7,
    broken: [],
    next: null,
  });
});

test("a change to any part of an event is found", async () => {
  const { studentId, seq, ...original } = await events().where({ seq: 2 }).first();
  for (const column of Object.keys(original)) {
    await events()
      .where({ seq })
      .update({ ...original, [column]: column === "revision" ? 9 : "changed" });
    expect(await broken(), column).toEqual([
      { studentId, studentName: student.name, seq, problem: "altered" },
    ]);
  }
});

test("a removed event is found", async () => {
  await events().where({ seq: 3 }).delete();
  expect(await broken()).toMatchObject([{ seq: 3, problem: "removed" }]);
});

test("a trail that is cut short is found, even with its end moved to match", async () => {
  await events().where({ seq: lastSeq }).delete();
  expect(await broken()).toMatchObject([{ seq: lastSeq, problem: "truncated" }]);

  const { seq, hash } = await events().orderBy("seq", "desc").first();
  await moveHead({ logSeq: seq, logHash: hash });
  expect(await broken()).toMatchObject([{ seq: lastSeq, problem: "truncated" }]);
});

test("a trail that is wiped is given away by the records", async () => {
  await events().delete();
  await moveHead({ logSeq: 0, logHash: "", logSeal: null });
  expect(await broken()).toMatchObject([{ seq: 1, problem: "truncated" }]);
});

describe("a record that is edited in the database is found", () => {
  test.each([
    ["text", { narrative: "Rewritten." }],
    ["status", { status: "verified" }],
    ["score", { score: 100 }],
    ["sign-offs", { signOffs: [{ decision: "approve" }] }],
  ])("by its %s", async (_name, fields) => {
    const { copy, seq } = await rowOf(waiting).first();
    await rowOf(waiting).update({ copy: JSON.stringify({ ...JSON.parse(copy), ...fields }) });
    expect(await broken()).toMatchObject([{ seq, problem: "mismatched" }]);
  });

  test.each([{ status: "verified" }, { work: "{}" }, { skillId: "another" }, { copy: "{" }])(
    "by a column such as %j",
    async (columns) => {
      await rowOf(waiting).update(columns);
      expect(await broken()).toMatchObject([{ problem: "mismatched" }]);
    },
  );

  test("when it is put back as it was before a disowning", async () => {
    const earlier = await rowOf(verified).first();
    await preceptor.ask(`POST /staff/sign-offs/${JSON.parse(earlier.copy).signOffs[0].id}/disown`);
    await rowOf(verified).update(earlier);
    expect(await broken()).toMatchObject([{ seq: lastSeq + 1, problem: "mismatched" }]);
  });

  async function rewrite() {
    const copy = JSON.stringify({ ...JSON.parse((await rowOf(waiting).first()).copy), score: 100 });
    await rowOf(waiting).update({ copy });
    return copy;
  }

  test.each([
    ["approved", () => decideOnline(preceptor, [waiting])],
    [
      "signed with a wrong PIN",
      async () => push(student, await signed(student, preceptor, waiting, { pin: "909091" })),
    ],
    ["taken back and deleted", () => push(student, withdrawalOf(waiting, 1), deletionOf(waiting, 1))],
  ])("even after it is %s", async (_name, change) => {
    await rewrite();
    await change();

    const { seq } = await events()
      .where({ recordId: waiting.id })
      .where("seq", ">", lastSeq)
      .orderBy("seq")
      .first();
    expect(await broken()).toMatchObject([{ seq, problem: "mismatched" }]);
  });

  test("even if its event was made to match until it was approved", async () => {
    const { seq, copyHash } = await events().where({ recordId: waiting.id }).first();
    await events()
      .where({ seq })
      .update({ copyHash: sha256Hex(await rewrite()) });
    await decideOnline(preceptor, [waiting]);
    await events().where({ seq }).update({ copyHash });

    expect(await broken()).toMatchObject([{ problem: "mismatched" }]);
  });

  test("when it is removed, and then sent afresh", async () => {
    await rowOf(verified).delete();
    await store(student, verified);
    expect(await broken()).toMatchObject([{ problem: "mismatched" }]);
  });

  test("when it is removed", async () => {
    const { seq } = await rowOf(waiting).first();
    await rowOf(waiting).delete();
    expect(await broken()).toMatchObject([{ seq, problem: "mismatched" }]);
  });

  test.each([-1, 1])("when it is added with no event, at place %i", async (seq) => {
    const row = await rowOf(verified).first();
    const id = entryOf(student).id;
    await db("records").insert({ ...row, id, seq, copy: row.copy.replace(row.id, id) });
    expect(await broken()).toMatchObject([{ problem: "mismatched" }]);
  });
});

test("records that go on changing, even during the check, break no trail", async () => {
  await store(student, shiftOf(student, 9, 1));
  await push(student, await signed(student, preceptor, waiting, { pin: "909091" }));
  await coordinator.ask(`PATCH /staff/entries/${verified.id}`, { revision: 2, score: 87 });

  for (let round = 0; round < 5; round++) {
    const draft = () => entryOf(student, { status: "draft" });
    const [edited, deleted] = await store(student, draft(), draft());
    const changes = [
      changeOf({ ...edited, narrative: "Edited." }, 1),
      deletionOf(deleted, 1),
      changeOf(draft()),
    ];
    const [found] = await Promise.all([broken(), push(student, ...changes)]);
    expect(found).toEqual([]);
  }
  expect(await broken()).toEqual([]);
});

test("a large program is checked a page at a time", async () => {
  const checker = await signIn(server, (await createProgram(server, 60)).coordinator.email);

  const first = await checker.ask("GET /staff/audit/check");

  expect(await checker.ask(`GET /staff/audit/check?after=${first.next}`)).toMatchObject({
    students: 10,
    next: null,
  });
});
