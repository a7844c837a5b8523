import { DAY, HOUR, MINUTE } from "@practicum-logbook/domain";
import { beforeEach, describe, expect, test } from "vitest";
import { aClass, useServer } from "../../testing/fixture.js";
import { signIn } from "../../testing/server.js";
import {
  failuresOf,
  outcomes,
  pull,
  push,
  signEach,
  signed,
  signOffItem,
  sitWith,
  submitEntries,
} from "../../testing/work.js";
import { nextMidnight, utcStamp } from "../../src/utils/time.js";

const server = useServer();
const WRONG = { pin: "909091" };

let student, classmate, preceptor, coordinator, entry;
beforeEach(async () => {
  // Just after midnight, so that no test straddles two days by chance.
  server.clock.set(nextMidnight(server.clock.now(), "UTC") + MINUTE);
  ({ student, classmate, preceptor, coordinator } = await aClass(server));
  [entry] = await submitEntries(student, 1);
});

async function guess(times, fields) {
  const results = [];
  for (let at = 0; at < times; at++) {
    results.push(...(await push(student, await signed(student, preceptor, entry, { ...WRONG, ...fields }))));
  }
  return outcomes(results);
}

describe("the limit on guesses", () => {
  test("one slip over ten items is one failure, and a sitting is one guess", async () => {
    const sign = await sitWith(student, preceptor);
    const items = await signEach(sign, await submitEntries(student, 10), WRONG);

    const results = [
      ...(await push(student, ...items.slice(0, 6))),
      ...(await push(student, ...items.slice(6))),
    ];

    expect(outcomes(results)).toEqual(Array(10).fill("wrong_pin"));
    expect(outcomes(await push(student, signOffItem(await sign(entry))))).toEqual(["wrong_pin"]);
    expect(await failuresOf(preceptor)).toBe(1);
  });

  test("five failures lock the PIN on every phone, and a right sign-off is checked the next day", async () => {
    const { cursor } = await pull(classmate);
    const right = await signed(student, preceptor, entry);
    const lockedUntil = utcStamp(nextMidnight(server.clock.now(), "UTC"));

    expect(await guess(6)).toEqual([...Array(5).fill("wrong_pin"), "pin_locked"]);

    expect(outcomes(await push(student, right))).toEqual(["pin_locked"]);
    const { preceptors } = (await pull(classmate, cursor)).reference;
    expect(preceptors.map((listed) => listed.lockedUntil)).toEqual([lockedUntil, null]);
    expect(await preceptor.ask("GET /staff/me")).toMatchObject({ hasPin: true, lockedUntil });
    server.clock.advance(DAY);
    expect(outcomes(await push(student, right))).toEqual(["accepted"]);
  });

  test("the day is the server's in the program's time zone, whatever the guesses are dated", async () => {
    await server.context
      .db("programs")
      .where({ id: student.profile.programId })
      .update({ timeZone: "Asia/Tokyo" });
    const daysAgo = (days) => ({ signedAt: utcStamp(server.clock.now() - days * DAY) });
    for (let days = 1; days <= 5; days++) await guess(1, daysAgo(days));

    server.clock.advance(14 * HOUR);
    expect([...(await guess(1, daysAgo(9))), ...(await guess(1, daysAgo(-1)))]).toEqual([
      "pin_locked",
      "pin_locked",
    ]);
    server.clock.advance(HOUR);
    expect(await guess(6)).toEqual([...Array(5).fill("wrong_pin"), "pin_locked"]);
  });

  test("many guesses in one request get five checks", async () => {
    const entries = await submitEntries(student, 20);
    const items = await Promise.all(entries.map((one) => signed(student, preceptor, one, WRONG)));

    const results = await push(student, ...items, await signed(student, preceptor, entry));

    expect(outcomes(results)).toEqual([...Array(5).fill("wrong_pin"), ...Array(16).fill("pin_locked")]);
  });

  test("a changed PIN ends the old one at once, and locks nobody out", async () => {
    const entries = await submitEntries(student, 7);
    const earlier = await Promise.all(entries.map((one) => signed(student, preceptor, one)));
    server.clock.advance(MINUTE);
    await preceptor.ask("PUT /staff/pin", { pin: "730518" });

    expect(outcomes(await push(student, ...earlier))).toEqual(Array(7).fill("pin_changed"));
    expect(await failuresOf(preceptor)).toBe(0);
    expect(await guess(1, { pin: preceptor.pin })).toEqual(["wrong_pin"]);
    expect(await guess(1, { pin: "730518" })).toEqual(["accepted"]);
  });

  test("nor does the PIN that follows a corrected address", async () => {
    const entries = await submitEntries(student, 7);
    const earlier = await Promise.all(entries.map((one) => signed(student, preceptor, one)));
    server.clock.advance(MINUTE);
    const email = `moved.${preceptor.email}`;
    await coordinator.ask(`PATCH /staff/people/${preceptor.id}`, { email });
    expect(outcomes(await push(student, ...earlier))).toEqual(Array(7).fill("no_pin"));
    expect((await pull(student)).reference.preceptors[0]).toMatchObject({ id: preceptor.id, hasPin: false });
    const moved = await signIn(server, email);
    expect(await moved.ask("GET /staff/me")).toMatchObject({ hasPin: false });

    await moved.ask("PUT /staff/pin", { pin: "730518" });

    expect(outcomes(await push(student, ...earlier))).toEqual(Array(7).fill("pin_changed"));
    expect(await guess(1, { pin: "730518" })).toEqual(["accepted"]);
  });

  test("choosing the same PIN again voids nothing", async () => {
    const item = await signed(student, preceptor, entry);
    server.clock.advance(MINUTE);
    await preceptor.ask("PUT /staff/pin", { pin: preceptor.pin });

    expect(outcomes(await push(student, item))).toEqual(["accepted"]);
  });
});
