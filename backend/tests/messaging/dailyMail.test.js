import { DAY, HOUR, MINUTE } from "@practicum-logbook/domain";
import { beforeEach, expect, test } from "vitest";
import { aClass, useServer } from "../../testing/fixture.js";
import { call } from "../../testing/server.js";
import { decideOnline, entryOf, push, shiftOf, signed, store, submitEntries } from "../../testing/work.js";
import { queueDailyMail } from "../../src/services/messaging/dailyMail.service.js";
import { nextMidnight } from "../../src/utils/time.js";

const server = useServer();

async function dailyMailOf({ email }) {
  const { mails } = (await call(server, `GET /demo/mail?to=${email}`)).data;
  return mails.filter(({ code }) => !code);
}

function runAfter(milliseconds) {
  server.clock.advance(milliseconds);
  return queueDailyMail(server.context);
}

// Each test begins at noon, UTC, which is the test programs' zone. Mail goes at 18:00.
beforeEach(() => server.clock.set(nextMidnight(server.clock.now(), "UTC") + 12 * HOUR));
const UNTIL_EVENING = 6 * HOUR + 2 * MINUTE;

test("a preceptor hears what was signed, what failed and what waits, with no patient text", async () => {
  const { student, preceptor } = await aClass(server);
  const journal = entryOf(student, {
    type: "journal",
    skillId: null,
    narrative: "Mrs Okafor was frightened.",
  });
  const [skill, , mistyped, shift] = await store(
    student,
    entryOf(student),
    journal,
    entryOf(student),
    shiftOf(student, 9, 1),
  );
  await push(student, await signed(student, preceptor, skill), await signed(student, preceptor, journal));
  await push(student, await signed(student, preceptor, mistyped, { pin: "000111" }));
  await decideOnline(preceptor, [shift], "reject", "You left with Mrs Okafor at noon.");

  await runAfter(UNTIL_EVENING);

  const [{ subject, text }, ...others] = await dailyMailOf(preceptor);
  expect(others).toEqual([]);
  expect(subject).toBe("Your sign-offs: 3 signed, 1 failed, 1 waiting");
  expect(text).toMatch(/Demo Student 1: Oxygen therapy, .*\. Approved on their phone\./);
  expect(text).toMatch(/Demo Student 1: Journal, .*\. Approved on their phone\./);
  expect(text).toMatch(/Demo Student 1: Shift, .*\. Rejected online\./);
  expect(text).toMatch(/failed the PIN check\n- Demo Student 1: Oxygen therapy/);
  for (const page of ["signed", "review"])
    expect(text).toContain(`${server.context.settings.publicUrl}/site/${page}`);
  expect(text).not.toMatch(/Okafor|forearm/);
});

test("there is no mail before the hour, and none with nothing to say", async () => {
  const { student, preceptor, otherPreceptor, coordinator } = await aClass(server);
  await decideOnline(preceptor, await submitEntries(student, 1));

  await runAfter(5 * HOUR);
  expect(await dailyMailOf(preceptor)).toEqual([]);
  await runAfter(2 * HOUR);
  await runAfter(DAY);

  expect(await dailyMailOf(preceptor)).toHaveLength(1);
  expect([await dailyMailOf(otherPreceptor), await dailyMailOf(coordinator)]).toEqual([[], []]);
});

test("the hour is the program's own", async () => {
  const { student, preceptor } = await aClass(server);
  await server.context
    .db("programs")
    .where({ id: student.profile.programId })
    .update({ timeZone: "Asia/Dubai" });
  await submitEntries(student, 1);

  await runAfter(HOUR + 58 * MINUTE);
  expect(await dailyMailOf(preceptor)).toEqual([]);
  await runAfter(4 * MINUTE);
  expect(await dailyMailOf(preceptor)).toHaveLength(1);
});

test("it is sent once a day even when two runs race", async () => {
  const { student, preceptor } = await aClass(server);
  await submitEntries(student, 2);

  for (const [wait, mails] of [
    [UNTIL_EVENING, 1],
    [HOUR, 1],
    [DAY, 2],
  ]) {
    server.clock.advance(wait);
    await Promise.all([queueDailyMail(server.context), queueDailyMail(server.context)]);
    expect(await dailyMailOf(preceptor)).toHaveLength(mails);
  }
});

test("a server that was down for days leaves out no sign-off", async () => {
  const { student, preceptor } = await aClass(server);
  await runAfter(0);
  await decideOnline(preceptor, await submitEntries(student, 2));

  await runAfter(4 * DAY);

  expect(await dailyMailOf(preceptor)).toMatchObject([{ subject: "Your sign-offs: 2 signed" }]);
});
