import { describe, expect, test } from "vitest";
import { aClass, useServer } from "../../testing/fixture.js";
import {
  changeOf,
  deletionOf,
  entryOf,
  eventsOf,
  outcomes,
  pull,
  push,
  shiftOf,
  store,
} from "../../testing/work.js";

const server = useServer();

describe("deleting", () => {
  test("a deleted draft's text leaves the server, and the trail keeps the fact", async () => {
    const { student } = await aClass(server);
    const [draft] = await store(
      student,
      entryOf(student, { status: "draft", narrative: "Second thoughts." }),
    );
    const { cursor } = await pull(student);

    expect(await student.ask(`DELETE /entries/${draft.id}?revision=1`)).toMatchObject({ result: "accepted" });

    expect(await pull(student, cursor)).toMatchObject({
      deleted: [{ recordType: "entry", recordId: draft.id }],
    });
    expect(await server.context.db("records").where({ id: draft.id })).toEqual([]);
    const events = await eventsOf(student);
    expect(events.map(({ action }) => action)).toEqual(["create", "delete"]);
    expect(JSON.stringify(events)).not.toContain("Second thoughts");
    expect(await student.ask(`DELETE /entries/${draft.id}`)).toMatchObject({ result: "accepted" });
    expect(await push(student, changeOf(draft, 1))).toMatchObject([{ result: "conflict", record: null }]);
  });

  test("a stale delete is a conflict, and only a draft can be deleted", async () => {
    const { student } = await aClass(server);
    const [shift] = await store(student, shiftOf(student, 9, 1));

    expect(await student.ask(`DELETE /shifts/${shift.id}?revision=0`)).toMatchObject({ result: "conflict" });
    expect(await student.ask(`DELETE /shifts/${shift.id}`)).toMatchObject({
      error: { code: "locked" },
      record: { status: "submitted" },
    });
    expect(await student.call(`DELETE /entries/${shift.id}`)).toMatchObject({ status: 404 });
  });

  test("a draft that is made and deleted in one request leaves nothing", async () => {
    const { student } = await aClass(server);
    const draft = entryOf(student, { status: "draft" });

    expect(outcomes(await push(student, changeOf(draft), deletionOf(draft, 0)))).toEqual([
      "accepted",
      "accepted",
    ]);
    expect((await pull(student)).entries).toEqual([]);
  });
});
