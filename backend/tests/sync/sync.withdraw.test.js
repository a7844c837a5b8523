import { expect, test } from "vitest";
import { aClass, useServer } from "../../testing/fixture.js";
import {
  changeOf,
  copyOf,
  decideOnline,
  entryOf,
  outcomes,
  push,
  store,
  submitEntries,
  withdrawalOf,
} from "../../testing/work.js";

const server = useServer();

test("a withdrawal makes a private draft of a submission, once, and the trail says so", async () => {
  const { student, coordinator } = await aClass(server);
  const [entry] = await submitEntries(student, 1);
  await coordinator.ask(`PATCH /staff/entries/${entry.id}`, { revision: 1, score: 80 });
  const withdrawal = withdrawalOf(entry, 2);

  for (const items of [[withdrawal], [withdrawal]]) {
    expect(await push(student, ...items)).toMatchObject([{ result: "accepted", revision: 3 }]);
  }
  expect(await copyOf(student, entry)).toMatchObject({ ...entry, status: "draft", score: null });
  expect((await coordinator.ask("GET /staff/review")).entries).toEqual([]);
  const { events } = await coordinator.ask(`GET /staff/students/${student.id}/events`);
  expect(events[0]).toMatchObject({ action: "withdraw", recordId: entry.id });
  expect((await coordinator.ask("GET /staff/audit/check")).broken).toEqual([]);
});

test("only a submission can be withdrawn, and a plain edit of one is still refused", async () => {
  const { student, preceptor } = await aClass(server);
  const [verified, rejected, waiting] = await submitEntries(student, 3);
  const [draft] = await store(student, entryOf(student, { status: "draft" }));
  await decideOnline(preceptor, [verified]);
  await decideOnline(preceptor, [rejected], "reject", "Again.");

  const results = await push(
    student,
    ...[withdrawalOf(verified, 2), withdrawalOf(rejected, 2), withdrawalOf(draft, 1)],
    changeOf({ ...waiting, status: "draft" }, 1),
  );
  expect(outcomes(results)).toEqual(["locked", "locked", "locked", "locked"]);
});

test("a withdrawal needs the current revision of the caller's own record", async () => {
  const { student, classmate } = await aClass(server);
  const [entry] = await submitEntries(student, 1);

  const theirs = await push(classmate, withdrawalOf(entry, 1), withdrawalOf(entryOf(classmate), 1));
  expect(outcomes(theirs)).toEqual(["not_found", "not_found"]);
  expect(theirs[0].error).toEqual(theirs[1].error);
  expect(outcomes(await push(student, withdrawalOf(entry, 0)))).toEqual(["conflict"]);
  expect(outcomes(await push(student, { ...withdrawalOf(entry), revision: undefined }))).toEqual(["invalid"]);
});
