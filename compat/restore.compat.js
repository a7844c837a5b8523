import { MINUTE } from "@practicum-logbook/domain";
import { expect, test } from "vitest";
import { signIn } from "../backend/testing/client.js";
import { getSyncStatus } from "../mobile/src/services/sync/status.service.js";
import { sync } from "../mobile/src/services/sync/sync.service.js";
import { signedInStudent } from "../mobile/testing/world.js";
import { phoneWith, released } from "./release.js";

// The released app keeps no seals, and nor does its logbook until today's app has pulled into it.

async function restoredUnderOldApp() {
  const world = await signedInStudent();
  const { server, program } = world;
  const oldDevice = await phoneWith(released.createDevice, world);
  const old = oldDevice.phone;
  await released.sync(old);
  const before = await released.submitEntry(old);
  await released.sync(old);
  const backup = await server.backUp();
  const [since, draft] = [await released.submitEntry(old), await released.logEntry(old)];
  await released.signOff(old, [before.id, since.id], program.preceptor);
  await released.sync(old);
  const unsent = await released.submitEntry(old);
  await server.restore(backup);
  const expected = {
    [before.id]: "verified",
    [since.id]: "verified",
    [draft.id]: "draft",
    [unsent.id]: "submitted",
  };
  const statuses = async () =>
    Object.fromEntries((await program.serverEntries()).map(({ id, status }) => [id, status]));
  return { oldDevice, expected, statuses };
}

test("the released app sends back its work and approvals as before", async () => {
  const { oldDevice, expected, statuses } = await restoredUnderOldApp();

  expect(await released.sync(oldDevice.phone)).toEqual({ problem: null });
  expect(await statuses()).toEqual(expected);
  expect(await released.pendingCount(oldDevice.phone)).toBe(0);
});

test("a logbook that is updated before it hears of the restore loses none of them", async () => {
  const { oldDevice, expected, statuses } = await restoredUnderOldApp();
  const { phone } = await oldDevice.update();

  expect(await sync(phone)).toEqual({ problem: null });
  expect(await statuses()).toEqual(expected);
  expect(await getSyncStatus(phone)).toMatchObject({ pendingCount: 0, conflictCount: 0 });
});

test("the released app can't bring back an approval that was disowned, and keeps one whose PIN has changed", async () => {
  const world = await signedInStudent();
  const { server, program } = world;
  const { phone: old } = await phoneWith(released.createDevice, world);
  await released.sync(old);
  const backup = await server.backUp();
  const [forged, honest] = [await released.submitEntry(old), await released.submitEntry(old)];
  for (const { id } of [forged, honest]) await released.signOff(old, [id], program.preceptor);
  await released.sync(old);
  await program.disown((await program.serverCopy(forged.id)).signOffs[0].id);
  world.clock.advance(MINUTE);
  await (await signIn(server, program.preceptor.email)).ask("PUT /staff/pin", { pin: "739182" });
  await server.restore(backup);

  expect(await released.sync(old)).toEqual({ problem: null });

  expect(await program.serverCopy(forged.id)).toMatchObject({ status: "submitted" });
  expect(await program.serverCopy(honest.id)).toMatchObject({ status: "verified" });
  expect(await released.pendingCount(old)).toBe(0);
});
