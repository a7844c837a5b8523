import { MINUTE } from "@practicum-logbook/domain";
import { sync } from "../src/services/sync/sync.service.js";
import { NETWORKS } from "./device.js";
import { KINDS } from "./storyRecords.js";

/** The one that the dice pick, if there are any. */
export const oneOf = (list, pick) => list[pick % list.length];

/** One of a phone's records that has one of some statuses, and no conflict. */
export async function pickOnPhone({ phone }, { kind, pick }, ...statuses) {
  const records = await KINDS[kind].onPhone(phone);
  return oneOf(
    records.filter(({ status, syncState }) => statuses.includes(status) && syncState !== "conflict"),
    pick,
  );
}

/** One of the server's records that has one of some statuses. */
export async function pickOnServer({ program }, { kind, pick }, ...statuses) {
  return oneOf(
    (await KINDS[kind].onServer(program)).filter(({ status }) => statuses.includes(status)),
    pick,
  );
}

/** Syncs once, and signs in again if the session has ended. */
export async function syncThrough(world, device, network = NETWORKS.good) {
  device.network = network;
  const { problem } = await sync(device.phone, { now: true });
  device.network = NETWORKS.good;
  if (problem?.kind !== "signed_out") return;
  world.clock.advance(16 * MINUTE);
  await device.signIn(world.program.students[0].email);
}
