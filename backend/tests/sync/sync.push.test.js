import { DAY, HOUR, pushReplySchema } from "@practicum-logbook/domain";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { aClass, useServer } from "../../testing/fixture.js";
import {
  changeOf,
  copyOf,
  decideOnline,
  deletionOf,
  entryOf,
  eventsOf,
  outcomes,
  pull,
  push,
  shiftOf,
  store,
} from "../../testing/work.js";
import { newServerId } from "../../src/utils/crypto.js";
import { utcStamp } from "../../src/utils/time.js";

const server = useServer();

describe("pushing", () => {
  test("a draft, its edit and its submission in one request follow on from each other", async () => {
    const { student } = await aClass(server);
    const draft = entryOf(student, { status: "draft", narrative: "" });
    const final = { ...draft, status: "submitted", narrative: 'Site "clean", 37.2 °C \\ 👍 ?' };
    const items = [changeOf(draft), changeOf({ ...draft, narrative: "x" }), changeOf(final)];

    const reply = await student.ask("POST /sync/push", { items });

    expect(pushReplySchema.parse(reply).results.map(({ revision }) => revision)).toEqual([1, 2, 3]);
    expect(await copyOf(student, draft)).toMatchObject({
      ...final,
      revision: 3,
      history: [{ status: "draft", at: items[0].at, actorName: student.name }, { status: "submitted" }],
    });
    expect(await eventsOf(student)).toMatchObject(
      ["create", "edit", "submit"].map((action) => ({
        action,
        actorId: student.id,
        deviceId: "test-device",
      })),
    );
  });

  test("a change that is sent again, even twice in one request, is stored once", async () => {
    const { student } = await aClass(server);
    const draft = entryOf(student, { status: "draft" });
    const [create, edit] = [changeOf(draft), changeOf({ ...draft, narrative: "More." })];
    await push(student, create);

    const results = await push(student, create, edit, edit);

    expect(results).toMatchObject([1, 2, 2].map((revision) => ({ result: "accepted", revision })));
    expect(await eventsOf(student)).toHaveLength(2);
  });

  test("a stale change is a conflict, and holds back only its own record", async () => {
    const { student } = await aClass(server);
    const [draft] = await store(student, entryOf(student, { status: "draft" }));
    await push(student, changeOf({ ...draft, narrative: "From the other phone." }, 1));

    const results = await push(
      student,
      changeOf(draft, 1),
      changeOf(draft, 2),
      changeOf(entryOf(student), 7),
    );

    expect(outcomes(results)).toEqual(["conflict", "waiting", "accepted"]);
    expect(results[0].record).toMatchObject({ narrative: "From the other phone.", revision: 2 });
  });

  test("a submitted entry is locked until it is rejected, and keeps its rounds when resubmitted", async () => {
    const { student, preceptor } = await aClass(server);
    const [entry] = await store(student, entryOf(student));
    const [early] = await push(student, changeOf({ ...entry, narrative: "Sneaked in." }, 1));
    expect(early).toMatchObject({ error: { code: "locked" }, record: { narrative: entry.narrative } });

    await decideOnline(preceptor, [entry], "reject", "Say more.");
    await push(student, changeOf({ ...entry, narrative: "Said more." }, 2));

    const { history, signOffs } = await copyOf(student, entry);
    expect(history.map(({ status }) => status)).toEqual(["submitted", "rejected", "submitted"]);
    expect(signOffs).toMatchObject([{ decision: "reject", comment: "Say more.", channel: "online" }]);
  });

  test("a phone can't verify or score its own work", async () => {
    const { student } = await aClass(server);
    const boastful = entryOf(student, {
      score: 100,
      revision: 9,
      signOffs: [{ verified: true }],
      studentId: "x",
    });

    const results = await push(
      student,
      changeOf(entryOf(student, { status: "verified" })),
      changeOf(boastful),
    );

    expect(outcomes(results)).toEqual(["invalid", "accepted"]);
    const { entries } = await pull(student);
    expect(entries).toMatchObject([{ score: null, revision: 1, signOffs: [], studentId: student.id }]);
  });

  test("a submission must pass the rules by the server's clock, and a draft need not", async () => {
    const { student } = await aClass(server);
    const faults = [
      { occurredAt: utcStamp(server.clock.now() + 2 * HOUR) },
      { occurredAt: utcStamp(server.clock.now() - 500 * DAY) },
      { skillId: null },
    ];
    const pushAs = (status) =>
      push(student, ...faults.map((fault) => changeOf(entryOf(student, { ...fault, status }))));

    expect(outcomes(await pushAs("submitted"))).toEqual(Array(3).fill("not_submittable"));
    expect(outcomes(await pushAs("draft"))).toEqual(Array(3).fill("accepted"));
  });

  test("another student's record or placement, or another program's skill, is refused with no copy", async () => {
    const { student, classmate } = await aClass(server);
    const stranger = (await aClass(server)).student;
    const [theirs, gone] = await store(
      classmate,
      ...[1, 2].map(() => entryOf(classmate, { status: "draft" })),
    );
    await push(classmate, deletionOf(gone, 1));

    const results = await push(
      student,
      changeOf(entryOf(student, { id: theirs.id }), 1),
      changeOf(entryOf(student, { id: gone.id })),
      changeOf(entryOf(student, { status: "draft", placementId: theirs.placementId })),
      changeOf(entryOf(student, { status: "draft", skillId: stranger.skills[0].id })),
    );

    expect(outcomes(results)).toEqual(["not_found", "not_found", "unknown_placement", "unknown_skill"]);
    expect(results.some((result) => "record" in result)).toBe(false);
    expect(await copyOf(classmate, theirs)).toMatchObject({ revision: 1 });
  });

  test("of two students who send one id at once, one gets it and the other changes nothing", async () => {
    const { student, classmate } = await aClass(server);
    for (let round = 0; round < 10; round++) {
      const id = newServerId();
      const results = await Promise.all(
        [student, classmate].map((who) => push(who, changeOf(entryOf(who, { id })))),
      );
      expect(outcomes(results.flat()).sort()).toEqual(["accepted", "not_found"]);
    }
  });

  test("a shift may touch a submitted one but not overlap it, until that one is rejected", async () => {
    const { student, preceptor } = await aClass(server);
    const [first] = await store(student, shiftOf(student, 20, 12));
    const overlapping = changeOf(shiftOf(student, 22, 19));

    const results = await push(
      student,
      overlapping,
      changeOf(shiftOf(student, 12, 8)),
      changeOf(shiftOf(student, 9, 7)),
      changeOf(shiftOf(student, 9, 7, { status: "draft" })),
    );
    expect(outcomes(results)).toEqual(["overlap", "accepted", "overlap", "accepted"]);

    await decideOnline(preceptor, [first], "reject", "Wrong day.");
    expect(outcomes(await push(student, overlapping))).toEqual(["accepted"]);
  });

  test("a malformed item fails alone, and its record's later items wait", async () => {
    const { student } = await aClass(server);
    const entry = entryOf(student);
    const results = await push(
      student,
      null,
      changeOf({ ...entry, narrative: "x".repeat(4001) }),
      changeOf(entry),
      changeOf(entryOf(student, { narrative: "a\u0000b" })),
      changeOf(entryOf(student, { photoIds: Array(100_000).fill(1) })),
      changeOf(entryOf(student, { narrative: "👍".repeat(4000) })),
    );
    expect(outcomes(results)).toEqual(["invalid", "invalid", "waiting", "invalid", "invalid", "accepted"]);
  });

  test("whatever an item holds, the request gets a result for it", async () => {
    const { student } = await aClass(server);
    const valid = () => changeOf(entryOf(student));
    const junk = fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      fc.string({ unit: "binary" }),
      fc.constant("\u0000"),
    );
    const spoiled = fc.oneof(
      junk,
      fc
        .tuple(fc.constantFrom(...Object.keys(valid())), junk)
        .map(([key, value]) => ({ ...valid(), [key]: value })),
      fc
        .tuple(
          fc.constantFrom("entry", "shift", "signOff", "message"),
          fc.constantFrom(...Object.keys(valid().record)),
          junk,
        )
        .map(([recordType, key, value]) => ({
          ...valid(),
          recordType,
          record: { ...valid().record, [key]: value },
        })),
    );
    const answersAll = fc.asyncProperty(fc.array(spoiled, { minLength: 20 }), async (items) => {
      expect(await push(student, ...items)).toHaveLength(items.length);
    });
    await fc.assert(answersAll, { seed: 4, numRuns: 25 });
  });

  test("an oversized or unreadable request gets a 4xx that says why, and changes nothing", async () => {
    const { student } = await aClass(server);
    const send = (body, headers) =>
      student.call("POST /sync/push", body, { "Content-Type": "application/json", ...headers });
    const item = changeOf(entryOf(student));

    const replies = [
      await send({ items: Array(501).fill(item) }),
      await send({ items: [item], padding: "x".repeat(10 * 1024 * 1024) }),
      await send('{"items": [{"narrative": "private'),
      await send({ items: "none" }),
      await send("not gzip", { "Content-Encoding": "gzip" }),
      await send("{}", { "Content-Type": "application/json; charset=klingon" }),
      await student.call("DELETE /entries/%E0%A4%A"),
    ];

    expect(replies.map(({ status }) => status)).toEqual([413, 413, 400, 400, 400, 400, 400]);
    for (const { error } of replies) expect(error.message).toMatch(/^(?!.*private).+\.$/);
    expect(await eventsOf(student)).toEqual([]);
  });
});
