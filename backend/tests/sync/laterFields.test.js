import { contentOf, LATER_FIELDS } from "@practicum-logbook/domain";
import { parse } from "csv-parse/sync";
import { beforeEach, expect, test } from "vitest";
import { laterValues } from "../../../domain/testing/index.js";
import { importSheets } from "../../testing/curriculum.js";
import { aClass, useServer } from "../../testing/fixture.js";
import { changeOf, copyOf, entryOf, outcomes, push, shiftOf, signed, store } from "../../testing/work.js";

const server = useServer();

let student, preceptor, coordinator, entry, shift;
beforeEach(async () => {
  ({ student, preceptor, coordinator } = await aClass(server));
  await importSheets(coordinator, {
    lists: [
      "list,code,label,on,pick",
      "Case,trauma,Injury,patient,many",
      "Case,toddler,Small child,patient,many",
    ],
  });
  entry = entryOf(student, laterValues("entry"));
  shift = shiftOf(student, 9, 1, laterValues("shift"));
});

const report = async (name) =>
  parse((await coordinator.call(`GET /staff/reports/${name}`)).bytes, { bom: true, columns: true });
const patch = (body) => coordinator.call(`PATCH /staff/entries/${entry.id}`, { revision: 1, ...body });

test("every later field is stored, signed with its answers, and reported", async () => {
  await store(student, entry, shift);
  const answers = { trust: 3, safe: true };
  const results = await push(
    student,
    await signed(student, preceptor, entry, { answers }),
    await signed(student, preceptor, shift),
  );

  expect(outcomes(results)).toEqual(["accepted", "accepted"]);
  expect(await copyOf(student, entry)).toMatchObject({
    ...contentOf("entry", entry),
    signOffs: [{ answers }],
  });
  expect(await report("entries")).toMatchObject([
    {
      Form: "midpoint",
      Simulated: "Yes",
      Attempts: "3",
      Unsuccessful: "Yes",
      Tags: "Injury, Small child",
      "Part of": entry.contactId,
      Corrects: entry.correctsId,
      Answers: "trust: Level 3; safe: Yes",
    },
  ]);
  expect(await report("attendance")).toMatchObject([{ Breaks: "60", Hours: "7" }]);
});

test("answers that were changed after signing fail the PIN proof", async () => {
  await store(student, entry);
  const item = await signed(student, preceptor, entry, { answers: { trust: 1 } });
  item.record.answers.trust = 5;

  expect(outcomes(await push(student, item))).toEqual(["wrong_pin"]);
});

test("an online sign-off takes answers for each item", async () => {
  await store(student, entry, shift);
  const items = [
    { recordType: "entry", recordId: entry.id, revision: 1, answers: { note: "Calm." } },
    { recordType: "shift", recordId: shift.id, revision: 1, answers: {} },
  ];
  const decide = (some) => preceptor.call("POST /staff/sign-offs", { items: some, decision: "approve" });

  expect((await decide([{ ...items[0], answers: { note: [] } }])).status).toBe(400);
  await decide(items);
  expect((await copyOf(student, entry)).signOffs[0].answers).toEqual({ note: "Calm." });
  expect((await copyOf(student, shift)).signOffs[0]).not.toHaveProperty("answers");
  expect((await preceptor.ask("GET /staff/sign-offs")).signOffs.map(({ answers }) => answers)).toContainEqual(
    { note: "Calm." },
  );
});

test("a field that an edit unsets or leaves out is gone from the copy", async () => {
  await store(student, { ...entry, status: "draft" });
  await push(
    student,
    changeOf(entryOf(student, { id: entry.id, tags: [], attempts: 1, simulated: null }), 1),
  );

  const copy = await copyOf(student, entry);
  expect(copy.revision).toBe(2);
  expect(LATER_FIELDS.entry.filter((name) => name in copy)).toEqual([]);
});

test("a field that is out of range is refused in words", async () => {
  const results = await push(
    student,
    changeOf({ ...entry, attempts: 10 }),
    changeOf({ ...shift, breakMinutes: 480 }),
  );

  expect(results.map(({ error }) => error)).toEqual([
    { code: "invalid", message: "Attempts are a whole number from 1 to 9." },
    { code: "invalid", message: "The breaks must be shorter than the shift." },
  ]);
});

test("a correction keeps the fields that it does not name, and can't move a link", async () => {
  await store(student, entry);

  expect((await patch({ correctsId: null })).status).toBe(400);
  await patch({ attempts: 2 });
  expect(await copyOf(student, entry)).toMatchObject({ ...laterValues("entry"), attempts: 2 });
});

test("a correction can't raise an entry's format", async () => {
  [entry] = await store(student, entryOf(student));

  expect((await patch({ simulated: true })).status).toBe(400);
  expect((await patch({ type: "evaluation" })).status).toBe(400);
});
