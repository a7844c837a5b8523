import { beforeEach, describe, expect, test } from "vitest";
import { aClass, useServer } from "../../testing/fixture.js";
import {
  changeOf,
  copyOf,
  decideOnline,
  entryOf,
  outcomes,
  pull,
  push,
  signed,
  store,
} from "../../testing/work.js";

const server = useServer();

let student, classmate, preceptor, coordinator, original, copy;
beforeEach(async () => {
  ({ student, classmate, preceptor, coordinator } = await aClass(server));
  original = entryOf(student);
  copy = entryOf(student, { correctsId: original.id });
});

const review = async () => (await preceptor.ask("GET /staff/review")).entries;

test("approving an entry and all its copies verifies only the first", async () => {
  const others = [entryOf(student, { correctsId: copy.id }), entryOf(student, { correctsId: original.id })];
  await store(student, original, copy, ...others);

  expect(outcomes(await decideOnline(preceptor, [...others, copy, original]))).toEqual([
    "accepted",
    "corrected",
    "corrected",
    "corrected",
  ]);
  expect(outcomes(await decideOnline(preceptor, [original]))).toEqual(["corrected"]);
  expect(outcomes(await decideOnline(preceptor, [original], "reject", "Replaced."))).toEqual(["accepted"]);
});

test("a phone's approval is refused too, even of a copy that came in the same push", async () => {
  await store(student, original);
  await decideOnline(preceptor, [original]);

  expect(outcomes(await push(student, changeOf(copy), await signed(student, preceptor, copy)))).toEqual([
    "accepted",
    "corrected",
  ]);
});

test("one push that brings and approves both counts one", async () => {
  const signOffs = [await signed(student, preceptor, copy), await signed(student, preceptor, original)];

  expect(outcomes(await push(student, changeOf(original), changeOf(copy), ...signOffs)).slice(2)).toEqual([
    "accepted",
    "corrected",
  ]);
});

test("once the verified one is disowned, another can be approved", async () => {
  await store(student, original, copy);
  const [{ record }] = await decideOnline(preceptor, [original]);
  await preceptor.ask(`POST /staff/sign-offs/${record.signOffs[0].id}/disown`);

  expect(outcomes(await decideOnline(preceptor, [copy]))).toEqual(["accepted"]);
});

test("review gives each entry its other copies, but never a draft", async () => {
  await store(student, original, copy, entryOf(student, { correctsId: original.id, status: "draft" }));

  expect(await review()).toMatchObject([
    { id: original.id, copies: [{ id: copy.id }] },
    { id: copy.id, copies: [{ id: original.id, narrative: original.narrative }] },
  ]);
});

test("a link to a classmate's entry, to nothing or to itself is ignored and reveals nothing", async () => {
  const [theirs] = await store(classmate, entryOf(classmate));
  await server.context.db("records").where({ id: theirs.id }).update({ status: "verified" });
  const entries = [theirs.id, theirs.id, "N".repeat(21)].map((id) =>
    entryOf(student, { correctsId: id, contactId: id }),
  );
  await store(student, ...entries, { ...original, correctsId: original.id });

  expect((await review()).map(({ copies }) => copies)).toEqual([[], [], [], []]);
  expect(new Set(outcomes(await decideOnline(preceptor, [...entries, original])))).toEqual(
    new Set(["accepted"]),
  );
});

test("copies that name each other are one group", async () => {
  await store(student, { ...original, correctsId: copy.id }, copy);

  expect(outcomes(await decideOnline(preceptor, [copy, original]))).toEqual(["accepted", "corrected"]);
});

describe("a copy that app 1.0.0 linked by its id", () => {
  beforeEach(() => {
    copy = entryOf(student, { id: original.id.slice(-10) + copy.id.slice(10) });
  });

  test.each([
    ["in its original's push", () => store(student, original, copy)],
    ["later", () => store(student, original).then(() => store(student, copy))],
  ])("can't be approved beside its original, if it came %s", async (_when, send) => {
    await send();

    expect(outcomes(await decideOnline(preceptor, [copy, original]))).toEqual(["accepted", "corrected"]);
    const { reference } = await pull(student);
    expect(reference.earlierCopies).toEqual([{ id: copy.id, originalId: original.id }]);
  });

  test("can't be approved in the push that brings it, if its original is verified", async () => {
    await store(student, original);
    await decideOnline(preceptor, [original]);

    const results = await push(student, changeOf(copy), await signed(student, preceptor, copy));
    expect(outcomes(results)).toEqual(["accepted", "corrected"]);
  });

  test("loses what was redacted from its original", async () => {
    const narrative = "Cannulated Zelda at home.";
    await store(student, { ...original, narrative });
    const kept = { narrative: "Cannulated at home.", photoIds: [] };
    await coordinator.ask("POST /staff/redactions", {
      entryId: original.id,
      revision: 1,
      reason: "A name.",
      ...kept,
    });
    await store(student, { ...copy, narrative });

    expect((await copyOf(student, copy)).narrative).toBe("Cannulated [removed] at home.");
  });

  test("is no copy of a classmate's entry", async () => {
    await store(classmate, entryOf(classmate, { id: original.id }));
    await store(student, copy);

    expect((await pull(student)).reference.earlierCopies).toEqual([]);
  });
});
