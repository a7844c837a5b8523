import { once } from "node:events";
import { availableParallelism } from "node:os";
import { LIMITS } from "@practicum-logbook/domain";
import { beforeAll, describe, expect, test, vi } from "vitest";
import { isPostgres } from "../../src/db/database.js";
import { aClass, useServer } from "../../testing/fixture.js";
import { decideOnline, entryOf, store } from "../../testing/work.js";

const logger = { info() {}, error: vi.fn() };
const server = useServer({ logger });
let students, coordinator;

const narrative = '=Zoë said "ouch" – then\nrested. '.padEnd(LIMITS.narrativeLength, "x");
const exitOf = (thread) => new Promise((resolve) => thread.once("exit", resolve));
const linesOf = (csv) => csv.split("\r\n").slice(1, -1);

/** Asks for the entries report. Once it starts a thread, it is kept from reading on until that is ready. */
async function downloadWithThread(meanwhile) {
  const started = once(process, "worker");
  const cancelling = new AbortController();
  const download = Promise.allSettled([
    fetch(`${server.url}/staff/reports/entries`, {
      headers: { Authorization: `Bearer ${coordinator.sessionToken}` },
      signal: cancelling.signal,
    }).then((reply) => reply.text()),
  ]);
  const [thread] = await started;
  const [ready, ended] = [once(thread, "message"), exitOf(thread)];
  await server.context.db.transaction(async (trx) => {
    if (isPostgres(trx)) await trx.raw("lock table records");
    await ready;
    await meanwhile({ thread, trx, cancel: () => cancelling.abort() });
  });
  await ended;
  return (await download)[0];
}

describe.runIf(availableParallelism() > 1)("a report long enough for a thread", () => {
  // About 8 MB each, so that no student's own report is long.
  beforeAll(async () => {
    const program = await aClass(server);
    ({ students, coordinator } = program);
    for (const student of students) {
      for (let batch = 0; batch < 7; batch++) {
        const entries = Array.from({ length: 250 }, () => entryOf(student, { narrative }));
        await decideOnline(program.preceptor, (await store(student, ...entries)).slice(0, 10));
      }
    }
  }, 180_000);

  test("ends its thread when it is cancelled, which is no fault", async () => {
    const { reason } = await downloadWithThread(({ cancel }) => cancel());

    expect(reason.name).toBe("AbortError");
    expect((await coordinator.call("GET /staff/reports/attendance")).status).toBe(200);
    expect(logger.error).not.toHaveBeenCalled();
  });

  test("has the lines of its students' own reports, in order", async () => {
    const expected = [];
    for (const { user } of students) {
      const { bytes } = await coordinator.call(`GET /staff/reports/entries?studentId=${user.id}`);
      expected.push(...linesOf(bytes.toString()));
    }
    const wrotePage = vi.fn();

    const { value } = await downloadWithThread(({ thread }) => thread.on("message", wrotePage));

    expect(wrotePage).toHaveBeenCalled();
    expect(expected).toHaveLength(3500);
    expect(linesOf(value)).toEqual(expected);
  });

  test("breaks off, so as not to pass for whole, when its thread fails", async () => {
    const failed = vi.fn();

    const { reason } = await downloadWithThread(({ thread, trx }) => {
      thread.on("error", failed);
      return trx("records").update({ copy: JSON.stringify({ narrative }) });
    });

    expect(reason.message).toBe("terminated");
    const [[error]] = failed.mock.calls;
    await expect.poll(() => logger.error.mock.calls).toEqual([["GET /staff/reports/entries failed", error]]);
    expect((await coordinator.call("GET /staff/reports/audit")).status).toBe(200);
  });
});
