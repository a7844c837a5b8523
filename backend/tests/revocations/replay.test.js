import { MINUTE } from "@practicum-logbook/domain";
import { beforeEach, expect, test } from "vitest";
import { anAuthenticator } from "../../testing/authenticator.js";
import { ask, call, signIn } from "../../testing/client.js";
import { importLines } from "../../testing/curriculum.js";
import { aRestorableClass } from "../../testing/restore.js";
import {
  changeOf,
  copyOf,
  decideOnline,
  eventsOf,
  handBackOf,
  outcomes,
  pull,
  push,
  signed,
  submitEntries,
} from "../../testing/work.js";

const NEW_PIN = "739182";

let world, server, student, classmate, preceptor, otherPreceptor, coordinator;
beforeEach(async () => {
  world = await aRestorableClass();
  ({ server, student, classmate, preceptor, otherPreceptor, coordinator } = world);
});

const change = ({ id }, fields, by = coordinator) => by.ask(`PATCH /staff/people/${id}`, fields);
const add = (name, role) =>
  coordinator.ask("POST /staff/people", { name, role, email: `${name.toLowerCase()}@example.org` });
const personOf = async ({ id }, by = coordinator) =>
  (await by.ask("GET /staff/people")).people.find((one) => one.id === id);
const refreshStatus = async ({ refreshToken }) =>
  (await call(server, "POST /auth/refresh", { body: { refreshToken } })).status;
const finish = ({ id }) =>
  coordinator.ask(`POST /staff/students/${id}/completion`, { reason: "Transferred" });
const standingOf = ({ id }) => coordinator.ask(`GET /staff/students/${id}`);

function changePin() {
  server.clock.advance(MINUTE);
  return preceptor.ask("PUT /staff/pin", { pin: NEW_PIN });
}

test("a changed PIN stays changed, in the trail too, and no preceptor is mailed", async () => {
  const [first, second] = await submitEntries(student, 2);
  await world.backUp();
  await changePin();

  expect(await world.restore()).toContain("Made 1 change again");

  expect((await eventsOf(student)).at(-1)).toMatchObject({
    actorId: preceptor.id,
    detail: "PIN set (made again after a restore)",
  });
  expect(outcomes(await push(student, await signed(student, preceptor, first)))).toEqual(["wrong_pin"]);
  expect(outcomes(await push(student, await signed(student, preceptor, second, { pin: NEW_PIN })))).toEqual([
    "accepted",
  ]);
  expect(await world.restoreMails()).toMatchObject([
    { to: coordinator.email, text: expect.not.stringMatching(/PIN|login/) },
  ]);
  expect(await world.run("check-audit")).toContain("0 broken trails");
});

test("only the last PIN is kept, even if the clock has stepped back", async () => {
  const [entry] = await submitEntries(student, 1);
  await world.backUp();
  await changePin();
  server.clock.advance(-MINUTE);
  await preceptor.ask("PUT /staff/pin", { pin: "582047" });

  expect(await world.restore()).toContain("Made 1 change again");

  expect(outcomes(await push(student, await signed(student, preceptor, entry, { pin: "582047" })))).toEqual([
    "accepted",
  ]);
});

test.each([
  ["a new PIN", changePin],
  ["a login switched off", () => change(preceptor, { active: false })],
  ["a corrected address", () => change(preceptor, { email: "right@example.org" })],
])("sign-offs that counted before %s count when sent again, and no others", async (_name, revoke) => {
  const entries = await submitEntries(student, 3);
  const approval = await signed(student, preceptor, entries[0]);
  const rejection = await signed(student, preceptor, entries[1], { decision: "reject", comment: "Again" });
  const hidden = await signed(student, preceptor, entries[2], { decision: "reject", comment: "Again" });
  const { pinProof: _proof, ...fields } = hidden.record;
  const forged = await signed(student, preceptor, entries[2], { ...fields, decision: "approve" });
  await world.backUp();
  await push(student, approval, rejection, hidden);
  await revoke();
  await world.restore();

  await push(student, approval, rejection, forged);

  const statuses = new Map((await pull(student)).entries.map(({ id, status }) => [id, status]));
  expect(entries.map(({ id }) => statuses.get(id))).toEqual(["verified", "rejected", "submitted"]);
});

test("ended sessions and removed passkeys stay so, and other sessions go on", async () => {
  const { publicUrl } = server.context.settings;
  const passkey = anAuthenticator(publicUrl).create(await student.ask("POST /auth/passkey/register/options"));
  await student.ask("POST /auth/passkey/register", { passkey });
  const tablet = await signIn(server, student.email, "tablet");
  await world.backUp();
  await student.ask("DELETE /auth/passkeys");
  await tablet.ask("POST /auth/sign-out");
  for (const active of [false, true]) await change(classmate, { active });

  await world.restore();

  expect(await Promise.all([tablet, classmate, student].map(refreshStatus))).toEqual([401, 401, 200]);
  expect(
    (await ask(server, "POST /auth/passkey/options", { email: student.email })).allowCredentials,
  ).toEqual([]);
  expect(await personOf(classmate)).toMatchObject({ active: true });
});

test("logins stay switched off, corrected, demoted and deleted", async () => {
  const [demoted, deleted] = [await add("Kim", "coordinator"), await add("Sam", "instructor")];
  await world.backUp();
  await change(student, { active: false });
  await change(otherPreceptor, { email: "right@example.org" });
  await change(demoted, { role: "preceptor" });
  await coordinator.call(`DELETE /staff/people/${deleted.id}`, undefined, { "Idempotency-Key": "once" });

  await world.restore();

  expect(await personOf(student)).toMatchObject({ active: false });
  expect(await personOf(otherPreceptor)).toMatchObject({ email: "right@example.org", hasPin: false });
  expect(await personOf(demoted)).toMatchObject({ role: "preceptor" });
  expect(await personOf(deleted)).toBeUndefined();
});

test("a coordinator who took over after the backup still has the program", async () => {
  await world.backUp();
  const { email } = await add("Kim", "coordinator");
  await change(coordinator, { active: false }, await signIn(server, email));

  await world.restore();

  expect(await personOf(coordinator, await signIn(server, email))).toMatchObject({ active: false });
  expect(await world.restoreMails()).toMatchObject([{ to: email }]);
});

test("a change that was refused, or that the backup has, is not made", async () => {
  for (const active of [false, true]) await change(student, { active });
  const signedInSince = await signIn(server, student.email);
  await world.backUp();
  const refused = await coordinator.call(`PATCH /staff/people/${preceptor.id}`, {
    role: "coordinator",
    email: student.email,
  });
  expect(refused.error.code).toBe("address_taken");

  expect(await world.restore()).toContain("Made 0 changes again");

  expect(await refreshStatus(signedInSince)).toBe(200);
  expect(await personOf(preceptor)).toMatchObject({ role: "preceptor" });
});

test("a change outlasts a second restore, and is made only where it is lacking", async () => {
  await world.backUp();
  await change(student, { active: false });
  await world.restore();
  await world.backUp("tuesday");

  expect(await world.restore({ name: "tuesday" })).toContain("Made 0 changes again");
  expect(await world.restore()).toContain("Made 1 change again");
  expect(await personOf(student)).toMatchObject({ active: false });
});

test("a student stays finished with the counts that were attested, or reopened", async () => {
  await finish(classmate);
  const [early] = await submitEntries(student, 1);
  const resent = await signed(student, preceptor, early);
  await world.backUp();
  const [late] = await submitEntries(student, 1);
  const [, { record }] = await push(student, resent, await signed(student, preceptor, late));
  await finish(student);
  await coordinator.ask(`DELETE /staff/students/${classmate.id}/completion`);
  const { completion, lastSyncAt: _lastSyncAt, ...counts } = await standingOf(student);
  const attested = { ...counts, completion: { ...completion, head: expect.anything() } };

  await world.restore();

  expect(await standingOf(student)).toMatchObject({ ...attested, waiting: 1 });
  expect(outcomes(await push(student, handBackOf(record), resent))).toEqual(["accepted", "accepted"]);
  expect(await standingOf(student)).toMatchObject(attested);
  expect(await standingOf(classmate)).toMatchObject({ completion: null });
});

test("after a restore, a transcript warns of work that was rewritten since, and of no other", async () => {
  async function approveAgain(entry, fields) {
    const { id: recordId, revision } = await copyOf(student, entry);
    await coordinator.ask("POST /staff/overrulings", {
      recordType: "entry",
      recordId,
      revision,
      comment: "No",
    });
    await push(student, changeOf({ ...entry, ...fields }, revision + 1));
    await decideOnline(coordinator, [await copyOf(student, entry)]);
  }
  await world.backUp();
  const [before, since, unchanged] = await submitEntries(student, 3);
  await decideOnline(preceptor, [before, since, unchanged]);
  await approveAgain(before, { narrative: "Rewritten before finishing" });
  await finish(student);
  await approveAgain(since, { narrative: "Rewritten after finishing" });
  const { entries } = await pull(student);

  await world.restore();
  await push(student, ...entries.map(handBackOf));
  await approveAgain(unchanged);

  expect((await pull(student)).entries.map(({ status }) => status)).toEqual(Array(3).fill("verified"));
  expect((await standingOf(student)).completion.noLongerVerified).toBe(1);
});

test("coordinators are told each change that needs something which the backup lacks", async () => {
  await world.backUp();
  await change(await add("Sam", "instructor"), { active: false });
  await importLines(coordinator, "skills", ["code,title,category,requiredCount", "IV,IV access,Core,1"]);
  await finish(student);

  expect(await world.restore()).toContain("2 changes that could not be made again");

  const [{ text }] = await world.restoreMails();
  expect(text).toContain(
    "Sam was switched off, with the address sam@example.org. They were added after the backup.",
  );
  expect(text).toContain(`${student.name} was recorded as finished. The backup lacks that version`);
});
