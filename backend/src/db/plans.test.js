import { expect, test } from "vitest";
import { aClass, useServer } from "../../testing/fixture.js";
import {
  aPhoto,
  changeOf,
  decideOnline,
  entryOf,
  pull,
  push,
  shiftOf,
  signed,
  store,
  upload,
} from "../../testing/work.js";

const server = useServer();

async function queriesDuring(work) {
  const queries = [];
  const note = (query) => queries.push(query);
  server.context.db.on("query", note);
  await work();
  server.context.db.off("query", note);
  return queries.filter(({ sql }) => !/outbox|wal_checkpoint/i.test(sql));
}

test("a push of 500 changes takes no more statements than a push of one, and an idle pull takes one", async () => {
  const { student } = await aClass(server);
  await pull(student);
  const pushing = (length) => () => store(student, ...Array.from({ length }, () => entryOf(student)));

  expect(await queriesDuring(pushing(500))).toHaveLength((await queriesDuring(pushing(1))).length);
  const { cursor } = await pull(student);
  expect(await queriesDuring(() => pull(student, cursor))).toHaveLength(1);
});

// SQLite plans without statistics, so what it picks here is what it picks for a full database.
test.skipIf(process.env.TEST_DATABASE_URL)(
  "sync and review never walk a whole logbook or program",
  async () => {
    const { student, preceptor } = await aClass(server);
    const queries = await queriesDuring(async () => {
      const photoIds = await upload(student, aPhoto());
      const [entry, shift, draft] = await store(
        student,
        entryOf(student, { photoIds }),
        shiftOf(student, 9, 1),
        entryOf(student, { status: "draft", photoIds }),
      );
      const approval = await signed(student, preceptor, entry, { comment: "Good." });
      await push(student, approval, changeOf({ ...draft, photoIds: [] }, 1));
      await pull(student, "&limit=1");
      for (const route of [
        "/staff/review",
        "/staff/review/choices",
        `/staff/review?studentId=${student.id}`,
        "/staff/sign-offs",
        `/files/${photoIds[0]}`,
      ]) {
        await preceptor.ask(`GET ${route}`);
      }
      await decideOnline(preceptor, [shift]);
      await preceptor.ask(`POST /staff/sign-offs/${approval.id}/disown`);
    });

    const steps = [];
    for (const { sql, bindings } of queries.filter(({ sql }) => /^(select|update|delete)/.test(sql))) {
      const plan = await server.context.db.raw(`explain query plan ${sql}`, bindings);
      steps.push(...plan.map(({ detail }) => `${detail} in ${sql}`));
    }
    const walk =
      /^SCAN (?!json_each|write_lock)|^SEARCH (records|wanted|events|signOffs|deletions) [^(]*\((studentId|programId)=\?( AND status=\?)?\)/;
    expect(steps.length).toBeGreaterThan(50);
    expect(
      steps.filter(
        (step) =>
          walk.test(step) &&
          !/sign_offs_not_approvals|signed_contents_redacted|records_(waiting|copies)/.test(step),
      ),
    ).toEqual([]);
    expect(steps.filter((step) => /^SEARCH handed [^(]*\((?!recordId=)/.test(step))).toEqual([]);
  },
);
