import { beforeEach, expect, test } from "vitest";
import { aClass, useServer } from "../../testing/fixture.js";
import { createProgram, signIn } from "../../testing/server.js";
import { decideOnline, push, signed, submitEntries } from "../../testing/work.js";

const server = useServer();

let student, coordinator, db, lastSeq;
const events = () => db("events").where({ studentId: student.id });
const moveHead = (head) => db("users").where({ id: student.id }).update(head);
const broken = async () => (await coordinator.ask("GET /staff/audit/check")).broken;

beforeEach(async () => {
  const { preceptor, ...people } = await aClass(server);
  ({ student, coordinator } = people);
  db = server.context.db;
  const [one, other] = await submitEntries(student, 3);
  await push(student, await signed(student, preceptor, one));
  await decideOnline(preceptor, [other], "reject", "Say more.");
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

test("a large program is checked a page at a time", async () => {
  const checker = await signIn(server, (await createProgram(server, 60)).coordinator.email);

  const first = await checker.ask("GET /staff/audit/check");

  expect(await checker.ask(`GET /staff/audit/check?after=${first.next}`)).toMatchObject({
    students: 10,
    next: null,
  });
});
