import { beforeEach, expect, test } from "vitest";
import { confirmLink, signByMail } from "../../testing/byMail.js";
import { aClass, useServer } from "../../testing/fixture.js";
import {
  changeOf,
  copyOf,
  decideOnline,
  outcomes,
  pull,
  push,
  shiftOf,
  signed,
  store,
  submitEntries,
} from "../../testing/work.js";

const server = useServer();

let student, preceptor, coordinator, entry;
beforeEach(async () => {
  ({ student, preceptor, coordinator } = await aClass(server, 1));
  [entry] = await submitEntries(student, 1);
  await push(student, await signed(student, preceptor, entry));
});

const overrule = (fields, headers) =>
  coordinator.call(
    "POST /staff/overrulings",
    { recordType: "entry", recordId: entry.id, revision: 2, comment: "Logged twice.", ...fields },
    headers,
  );

test("an overruled entry is rejected and stops counting, and its student is told once", async () => {
  const once = { "Idempotency-Key": "overrule" };
  const { data } = await overrule({}, once);

  expect((await overrule({}, once)).data).toEqual(data);
  const [approval] = data.signOffs;
  expect(await pull(student)).toMatchObject({
    entries: [
      {
        status: "rejected",
        score: null,
        signOffs: [approval, { decision: "reject", overrules: approval.id }],
      },
    ],
    messages: [
      { title: `Overruled by ${coordinator.name}: ${student.skills[0].title}`, body: "Logged twice." },
    ],
  });
  expect((await coordinator.ask(`GET /staff/students/${student.id}`)).skills[0].verifiedCount).toBe(0);
  expect(
    (await coordinator.ask(`GET /staff/students/${student.id}/events`)).events.map(({ action }) => action),
  ).toContain("overrule");
  expect((await coordinator.ask("GET /staff/audit/check")).broken).toEqual([]);
});

test("it needs a reason, the revision that was read, and a verified record", async () => {
  expect((await overrule({ comment: " " })).error.fields).toHaveProperty("comment");
  expect((await overrule({ revision: 1 })).status).toBe(409);
  expect((await overrule({ recordType: "shift" })).status).toBe(404);
  await overrule();
  expect((await overrule({ revision: 3 })).error.code).toBe("locked");
});

test("only faculty can approve it again, online or by PIN", async () => {
  await overrule();
  await push(student, changeOf(entry, 3));
  const waiting = await copyOf(student, entry);

  expect(outcomes(await decideOnline(preceptor, [waiting]))).toEqual(["faculty_only"]);
  expect(outcomes(await push(student, await signed(student, preceptor, entry)))).toEqual(["faculty_only"]);
  expect(outcomes(await decideOnline(coordinator, [waiting]))).toEqual(["accepted"]);
});

test("nor can a preceptor approve it from a link, though they can reject it there", async () => {
  await overrule();
  await push(student, changeOf(entry, 3));
  const { items, token } = await signByMail(student, preceptor, [entry]);
  const answer = async (verdict) => outcomes((await confirmLink(server, token, items, verdict)).data.results);

  expect(await answer()).toEqual(["faculty_only"]);
  expect(await answer({ decision: "reject", comment: "It is a duplicate." })).toEqual(["accepted"]);
});

test("an overruled shift gives up its hours", async () => {
  const [shift] = await store(student, shiftOf(student, 9, 1));
  await decideOnline(preceptor, [shift]);
  await overrule({ recordType: "shift", recordId: shift.id });

  expect(outcomes(await push(student, changeOf(shiftOf(student, 9, 2))))).toEqual(["accepted"]);
});
