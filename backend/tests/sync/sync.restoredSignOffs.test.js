import { DAY } from "@practicum-logbook/domain";
import { expect, test } from "vitest";
import { queueDailyMail } from "../../src/services/messaging/dailyMail.service.js";
import { tendMailRequests } from "../../src/services/signOff/byMail/upkeep.service.js";
import { signByMail } from "../../testing/byMail.js";
import { mailsTo } from "../../testing/client.js";
import { aRewindableClass } from "../../testing/restore.js";
import {
  eventsOf,
  failuresOf,
  handBackOf,
  outcomes,
  pull,
  push,
  signed,
  submitEntries,
  withdrawalOf,
} from "../../testing/work.js";

const itemOf = ({ recordType, record }) => ({ ...handBackOf(record), recordType });
const handBack = async (student, ...copies) => outcomes(await push(student, ...copies.map(itemOf)));

// One by mail that a take-back ended, and two that came after it: with the right PIN, and with a wrong one.
async function threeLost() {
  const program = await aRewindableClass();
  const { student, preceptor } = program;
  const [entry] = await submitEntries(student, 1);
  const restore = await program.backUp();
  const rejection = { decision: "reject", comment: "Not yet." };
  await signByMail(student, preceptor, [entry], rejection);
  await push(student, withdrawalOf(entry, 2));
  for (const pin of [undefined, "000000"])
    await push(student, await signed(student, preceptor, entry, { ...rejection, pin }));
  const page = await pull(student);
  await restore();
  return { ...program, page, held: page.uncounted };
}

test("they come back with no mail and no count against the PIN, and never say whether it was right", async () => {
  const { student, preceptor, coordinator, server, clock, page, held } = await threeLost();
  clock.advance(2 * DAY);
  await queueDailyMail(server.context);
  const mails = await mailsTo(server, preceptor.email);

  expect(await handBack(student, ...held)).toEqual(["accepted", "accepted", "accepted"]);
  expect(await failuresOf(preceptor)).toBe(0);
  await push(student, withdrawalOf(page.entries[0], 1));
  clock.advance(5 * DAY);
  await queueDailyMail(server.context);
  await tendMailRequests(server.context);

  const { signOffs } = await coordinator.ask(`GET /staff/students/${student.id}/rejections`);
  expect(signOffs.map(({ failure }) => failure).sort()).toEqual(["too_late", "withdrawn", "wrong_pin"]);
  expect(await mailsTo(server, preceptor.email)).toEqual(mails);
  expect(JSON.stringify(page)).not.toMatch(/too_late|wrong_pin/);
  expect(held[0].record.failure).toHaveLength(held[1].record.failure.length);
  expect(await coordinator.ask("GET /staff/audit/check")).toMatchObject({ broken: [] });
});

test("a forged, foreign or repeated one changes nothing", async () => {
  const { student, classmate, held } = await threeLost();
  const logs = async () => [await eventsOf(student), await eventsOf(classmate)];
  const before = await logs();
  const changed = (copy, fields) => ({ ...copy, record: { ...copy.record, ...fields } });

  for (const copy of held) {
    const forged = [{ failure: null }, { ending: null }, { decision: "approve" }].map((one) =>
      changed(copy, one),
    );
    const refusals = await handBack(student, ...forged, { ...copy, recordType: "message" });
    expect(new Set([...refusals, ...(await handBack(classmate, copy))])).toEqual(new Set(["wrong_seal"]));
  }
  expect(await logs()).toEqual(before);

  await handBack(student, ...held);
  const after = await logs();
  expect(await handBack(student, ...held)).toEqual(["conflict", "conflict", "conflict"]);
  expect(await logs()).toEqual(after);
});
