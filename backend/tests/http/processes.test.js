import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { aClass } from "../../testing/fixture.js";
import {
  call,
  createProgram,
  newDataDir,
  removeData,
  signIn,
  spawnTestServer,
} from "../../testing/server.js";
import { changeOf, decideOnline, entryOf, pull, push, signed, submitEntries } from "../../testing/work.js";

// Two server processes on one database, started at the same moment on an empty folder.

const dataDir = newDataDir();
let servers;
beforeAll(async () => {
  servers = await Promise.all([spawnTestServer({ dataDir }), spawnTestServer({ dataDir })]);
});
afterAll(async () => {
  await Promise.all(servers.map((server) => server.kill()));
  await removeData(dataDir);
});

const via = (turn, user) => ({ ...user, server: servers[turn % 2] });
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, at) => make(at)));
const count = (results, wanted) => results.filter(({ result }) => result === wanted).length;

async function largeClass(size) {
  const { students, preceptors, coordinator } = await createProgram(servers[0], size);
  const enter = async (person, at) => ({ ...person, ...(await signIn(servers[at % 2], person.email)) });
  return {
    students: await Promise.all(students.map(enter)),
    preceptors: await Promise.all(preceptors.map(enter)),
    coordinator: await enter(coordinator, 0),
  };
}

test("a push that reaches both at once is stored once", async () => {
  const { student, coordinator } = await aClass(servers[0]);
  const items = Array.from({ length: 20 }, () => changeOf(entryOf(student)));

  const replies = await times(6, (turn) => push(via(turn, student), ...items));

  expect(count(replies.flat(), "accepted")).toBe(120);
  expect(await coordinator.ask("GET /staff/audit/check")).toMatchObject({ events: 20, broken: [] });
});

test("a broadcast that reaches both at once under one key is sent once", async () => {
  const { student, coordinator } = await aClass(servers[0]);
  const message = { title: "Hello", body: "All." };

  const replies = await times(8, (turn) =>
    via(turn, coordinator).call("POST /staff/messages", message, { "Idempotency-Key": "hello" }),
  );

  const { messages } = await pull(student);
  expect(messages).toHaveLength(1);
  expect(replies.map(({ data }) => data)).toEqual(Array(8).fill({ id: messages[0].id, recipients: 2 }));
});

test("a phone that pulls while both take writes misses nothing", async () => {
  const { student, preceptor } = await aClass(servers[0]);
  let writing = true;
  const writes = times(30, async (turn) => {
    await decideOnline(via(turn + 1, preceptor), await submitEntries(via(turn, student), 2));
  }).finally(() => (writing = false));

  const statuses = new Map();
  for (let turn = 0, cursor = "", done = false; !done; turn++) {
    const wasWriting = writing;
    const page = await pull(via(turn, student), `${cursor}&limit=7`);
    expect(page.reset).toBe(false);
    for (const { id, status } of page.entries) statuses.set(id, status);
    [cursor, done] = [page.cursor, !wasWriting && !page.more];
  }

  await writes;
  expect([...statuses.values()]).toEqual(Array(60).fill("verified"));
});

test("a class that guesses two PINs through both at once gets five checks on each", async () => {
  const { students, preceptors } = await largeClass(12);
  const guesses = await times(students.length, async (at) => {
    const entries = await submitEntries(students[at], 2);
    return times(2, (nth) =>
      signed(students[at], preceptors[(at + nth) % 2], entries[nth], { pin: "909091" }),
    );
  });

  const results = (await times(students.length, (at) => push(students[at], ...guesses[at]))).flat();

  expect([count(results, "pin_failed"), count(results, "refused")]).toEqual([10, 14]);
  for (const preceptor of preceptors)
    expect((await preceptor.ask("GET /staff/sign-offs")).signOffs).toHaveLength(5);
});

test("sign-offs, decisions, broadcasts and PIN changes that cross each other all finish", async () => {
  const { students, preceptors, coordinator } = await largeClass(8);
  const entries = await times(students.length, (at) => submitEntries(students[at], 2));
  const items = await times(students.length, (at) =>
    signed(students[at], preceptors[at % 2], entries[at][0]),
  );

  await Promise.all([
    times(students.length, (at) => push(students[at], items[at])),
    decideOnline(preceptors[0], entries.flat()),
    decideOnline(preceptors[1], entries.flat().reverse()),
    times(4, (turn) => via(turn, coordinator).ask("POST /staff/messages", { title: "Hello", body: "All." })),
    times(2, (at) => preceptors[at].ask("PUT /staff/pin", { pin: "730518" })),
  ]);

  const { entries: copies, messages } = await pull(students[3]);
  expect([...copies.map(({ signOffs }) => signOffs.length), messages.length]).toEqual([1, 1, 4]);
  expect((await coordinator.ask("GET /staff/audit/check")).broken).toEqual([]);
});

test("a sign-out through one ends the session on the other", async () => {
  const { student } = await aClass(servers[0]);
  await via(1, student).ask("POST /auth/sign-out");
  expect((await student.call("GET /sync/pull")).status).toBe(401);
});

test("every accepted change is there after a process is killed mid-push", async () => {
  const doomed = await spawnTestServer({ dataDir });
  onTestFinished(() => doomed.kill());
  const { student, coordinator } = await aClass(doomed);
  const batches = Array.from({ length: 8 }, () =>
    Array.from({ length: 100 }, () => changeOf(entryOf(student))),
  );
  const pushes = batches.map((items) => push(student, ...items));

  await Promise.race(pushes);
  const [settled] = await Promise.all([Promise.allSettled(pushes), doomed.kill("SIGKILL")]);

  const stored = (await pull(via(0, student))).entries.length;
  expect(stored % 100).toBe(0);
  expect(stored).toBeGreaterThanOrEqual(settled.flatMap(({ value = [] }) => value).length);
  for (const items of batches) await push(via(1, student), ...items);
  expect(await via(0, coordinator).ask("GET /staff/audit/check")).toMatchObject({ events: 800, broken: [] });
});

test("the limit on sign-in calls from one address is shared", async () => {
  const options = { dataDir: newDataDir(), environment: { SIGN_IN_CALLS_PER_ADDRESS: 5 } };
  const strict = await times(2, () => spawnTestServer(options));
  onTestFinished(async () => {
    await Promise.all(strict.map((server) => server.kill()));
    await removeData(options.dataDir);
  });

  const replies = await times(8, (turn) =>
    call(strict[turn % 2], "POST /auth/code", { body: { email: "a@example.org" } }),
  );

  const refused = replies.filter(({ status }) => status === 429);
  expect(refused.map(({ headers }) => headers.get("Retry-After") > 0)).toEqual([true, true, true]);
});
