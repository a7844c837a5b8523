import { DAY } from "@practicum-logbook/domain";
import { beforeEach, describe, expect, test } from "vitest";
import { aClass, addStaff, useServer } from "../../testing/fixture.js";
import {
  changeOf,
  copyOf,
  decideOnline,
  entryOf,
  pull,
  push,
  shiftOf,
  signed,
  store,
  submitEntries,
} from "../../testing/work.js";
import { utcStamp } from "../../src/utils/time.js";

const server = useServer();
const idsOf = (records) => records.map(({ id }) => id);

let student, classmate, preceptor, coordinator, entry;
beforeEach(async () => {
  ({ student, classmate, preceptor, coordinator } = await aClass(server));
  [entry] = await submitEntries(student, 1);
});

const patch = (body, { id } = entry) => coordinator.call(`PATCH /staff/entries/${id}`, body);
const ownSignOffs = async () => (await preceptor.ask("GET /staff/sign-offs")).signOffs;
const disown = ({ id }) => preceptor.call(`POST /staff/sign-offs/${id}/disown`);

async function rejectAndRedraft() {
  await decideOnline(preceptor, [entry], "reject", "Say more.");
  await push(student, changeOf({ ...entry, status: "draft", narrative: "Private thoughts." }, 2));
}

describe("the review list", () => {
  test("shows what waits with its names, suggested score and feedback so far", async () => {
    await rejectAndRedraft();
    await push(student, changeOf(entry, 3));

    expect((await preceptor.ask("GET /staff/review")).entries).toMatchObject([
      {
        id: entry.id,
        studentName: student.name,
        siteName: student.placements[0].siteName,
        skillTitle: student.skills[0].title,
        suggestedScore: 90,
        feedback: [{ body: "Say more.", authorName: preceptor.name }],
      },
    ]);
  });

  test("pages from the oldest, and filters", async () => {
    const later = [
      ...(await submitEntries(student, 3)),
      ...(await store(classmate, entryOf(classmate, { type: "journal" }))),
    ];
    const [shift] = await store(student, shiftOf(student, 9, 1), entryOf(student, { status: "draft" }));
    const list = async (query) => {
      const { entries, shifts, next } = await coordinator.ask(`GET /staff/review?${query}`);
      return [...idsOf([...entries, ...shifts]), ...(next ? await list(`limit=2&after=${next}`) : [])];
    };

    expect(await list("limit=2")).toEqual(idsOf([entry, ...later, shift]));
    expect(await list("type=shift")).toEqual([shift.id]);
    expect(await list(`cohortId=${student.profile.cohortId}&type=journal`)).toEqual([later[3].id]);
    expect(await list(`studentId=${classmate.id}`)).toEqual([later[3].id]);
    expect(await list(`placementId=${classmate.placements[0].id}`)).toEqual([later[3].id]);
    expect((await coordinator.call("GET /staff/review?after=x")).status).toBe(400);
  });
});

describe("deciding online", () => {
  test("decides many at once, and reports those that changed since they were read", async () => {
    const [shift, stale] = await store(classmate, shiftOf(classmate, 9, 1), entryOf(classmate));
    await patch({ revision: 1, role: "observed" }, stale);

    const results = await decideOnline(preceptor, [entry, shift, stale, { ...entry, revision: 2 }]);

    expect(results).toMatchObject([
      { id: entry.id, result: "accepted", record: { status: "verified", score: 100 } },
      { id: shift.id, result: "accepted", record: { status: "verified" } },
      { id: stale.id, result: "conflict", record: { role: "observed" } },
      { id: entry.id, result: "conflict" },
    ]);
    expect((await pull(student)).messages).toEqual([]);
  });

  test("of two decisions at the same moment, one counts", async () => {
    const results = await Promise.all([
      decideOnline(preceptor, [entry]),
      decideOnline(coordinator, [entry], "reject", "No."),
    ]);

    expect(results.map(([{ result }]) => result).sort()).toEqual(["accepted", "conflict"]);
    expect((await copyOf(student, entry)).signOffs).toHaveLength(1);
  });

  test("a rejection needs a comment", async () => {
    await expect(decideOnline(preceptor, [entry], "reject", " ")).rejects.toThrow(/400: Say why/);
  });

  test("an entry that is a draft again is out of every staff member's sight", async () => {
    await rejectAndRedraft();

    const replies = [
      await coordinator.ask("GET /staff/review"),
      await decideOnline(coordinator, [entry]),
      await ownSignOffs(),
      (await disown((await ownSignOffs())[0])).data,
    ];

    expect(replies[1]).toEqual([{ id: entry.id, result: "refused", error: expect.any(Object) }]);
    expect(JSON.stringify(replies)).not.toContain("Private thoughts");
    expect((await patch({ revision: 4, score: 1 })).status).toBe(404);
    expect(await copyOf(student, entry)).toMatchObject({ status: "draft" });
  });
});

describe("scores and corrections", () => {
  test("days with no signal cost no points, and a journal gets no automatic score", async () => {
    const lastMonth = { occurredAt: utcStamp(server.clock.now() - 30 * DAY) };
    const [prompt, late, journal] = [
      entryOf(student, lastMonth),
      entryOf(student, lastMonth),
      entryOf(student, { type: "journal" }),
    ];
    await push(
      student,
      changeOf(prompt),
      changeOf(late, 0, { at: utcStamp(server.clock.now()) }),
      changeOf(journal),
    );

    const results = await decideOnline(coordinator, [prompt, late, journal]);

    expect(results.map(({ record }) => record.score)).toEqual([100, 85, null]);
  });

  test("an instructor's score replaces the automatic one until it is taken back", async () => {
    await patch({ revision: 1, score: 0 });
    const [{ record }] = await decideOnline(preceptor, [{ ...entry, revision: 2 }]);
    expect(record.score).toBe(0);

    expect((await patch({ revision: 3, score: 87 })).data).toMatchObject({ score: 87, status: "verified" });
    expect((await patch({ revision: 4, score: null })).data.score).toBe(100);
  });

  test("a correction changes only the fields that it names", async () => {
    await patch({ revision: 1, patientSex: null });
    expect(await copyOf(student, entry)).toMatchObject({ ...entry, patientSex: null, revision: 2 });
  });

  test("a faulty correction is explained to the instructor, not as if to the student", async () => {
    const occurredAt = "2001-01-01T09:00:00Z";

    const { error } = await patch({ revision: 1, occurredAt, role: null });
    const journal = await patch({ revision: 1, type: "journal", narrative: " " });

    expect(error.fields).toEqual({
      role: "Choose the student's role.",
      occurredAt: expect.stringMatching(/^This date is outside the placement at .*must be changed first\.$/),
    });
    expect(journal.error.fields).toEqual({ narrative: "A journal can't be left empty." });
  });

  test("a stale, rule-breaking or late correction changes nothing", async () => {
    const bodies = [
      {},
      { score: 101 },
      { skillId: null },
      { photoIds: ["a".repeat(64)] },
      { placementId: classmate.placements[0].id },
    ];
    for (const body of bodies) expect((await patch({ revision: 1, ...body })).status).toBe(400);
    await decideOnline(preceptor, [entry]);

    expect((await patch({ revision: 1, score: 5 })).status).toBe(409);
    expect((await patch({ revision: 2, narrative: "Rewritten." })).error.code).toBe("locked");
    expect(await copyOf(student, entry)).toMatchObject({ narrative: entry.narrative, revision: 2 });
  });
});

describe("signed in my name", () => {
  test("lists failures too, newest first, a page at a time", async () => {
    await push(student, await signed(student, preceptor, entry, { pin: "909091" }));
    server.clock.advance(1000);
    await push(student, await signed(student, preceptor, entry));

    const first = await preceptor.ask("GET /staff/sign-offs?limit=1");
    const second = await preceptor.ask(`GET /staff/sign-offs?limit=1&after=${first.next}`);

    const record = { narrative: entry.narrative, skillTitle: student.skills[0].title };
    expect(first.signOffs).toMatchObject([{ failure: null, studentName: student.name, record }]);
    expect(second).toMatchObject({ signOffs: [{ failure: "wrong_pin" }], next: null });
    expect((await disown(second.signOffs[0])).status).toBe(409);
  });

  test("disowning returns the entry to the review list without its score, once", async () => {
    const item = await signed(student, preceptor, entry);
    await push(student, item);
    expect((await coordinator.call(`POST /staff/sign-offs/${item.id}/disown`)).status).toBe(404);

    const { disownedAt } = (await disown(item)).data;

    expect((await disown(item)).data).toEqual({ disownedAt });
    expect((await preceptor.ask("GET /staff/review")).entries).toMatchObject([
      { status: "submitted", score: null, revision: 3, signOffs: [{ disownedAt }] },
    ]);
  });

  test("disowning an old rejection leaves a later approval standing, and gives its points back", async () => {
    await rejectAndRedraft();
    const [rejection] = await ownSignOffs();
    await push(student, changeOf(entry, 3));
    await decideOnline(coordinator, [{ ...entry, revision: 4 }]);

    await disown(rejection);

    expect(await copyOf(student, entry)).toMatchObject({ status: "verified", score: 100 });
  });

  test("of two rejected shifts at the same time, only the first to be disowned waits again", async () => {
    const rejections = [];
    for (const shift of [shiftOf(student, 9, 1), shiftOf(student, 8, 2)]) {
      rejections.push(...(await decideOnline(preceptor, await store(student, shift), "reject", "No.")));
    }

    for (const { record } of rejections) await disown(record.signOffs[0]);

    expect(idsOf((await preceptor.ask("GET /staff/review")).shifts)).toEqual([rejections[0].id]);
  });

  test("a shift whose approval is disowned waits again", async () => {
    const [{ id, record }] = await decideOnline(preceptor, await store(student, shiftOf(student, 9, 1)));

    await disown(record.signOffs[0]);

    expect(idsOf((await preceptor.ask("GET /staff/review")).shifts)).toEqual([id]);
  });

  test("a rejection can be disowned after its draft was deleted", async () => {
    await rejectAndRedraft();
    await student.ask(`DELETE /entries/${entry.id}`);

    await disown((await ownSignOffs())[0]);

    expect(await ownSignOffs()).toMatchObject([{ disownedAt: expect.any(String), record: null }]);
  });
});

describe("setting a PIN", () => {
  test.each(["123456", "000000", "12345", 730518])("%j is refused", async (pin) => {
    expect((await preceptor.call("PUT /staff/pin", { pin })).error.fields).toHaveProperty("pin");
  });

  test("a first PIN reaches the students' phones, and counts whatever their clocks say", async () => {
    const instructor = { ...(await addStaff(server, student, "instructor")), pin: "730518" };
    await server.context
      .db("placementPreceptors")
      .insert({ placementId: entry.placementId, preceptorId: instructor.id });
    expect(await instructor.ask("GET /staff/me")).toMatchObject({ hasPin: false, lockedUntil: null });
    const { cursor } = await pull(student);

    await instructor.ask("PUT /staff/pin", { pin: instructor.pin });

    expect((await pull(student, cursor)).reference.preceptors[0]).toMatchObject({
      id: instructor.id,
      hasPin: true,
    });
    const item = await signed(student, instructor, entry, { signedAt: utcStamp(server.clock.now() - DAY) });
    expect(await push(student, item)).toMatchObject([{ result: "accepted" }]);
  });
});
