import { MINUTE } from "@practicum-logbook/domain";
import { sync } from "../src/services/sync/sync.service.js";

/** Restores a world's server from a backup, and waits until anyone may ask for a new sign-in code. */
export async function restore({ server, clock }, backup, options) {
  await server.restore(backup, options);
  clock.advance(16 * MINUTE);
}

/** Syncs a device, signing in again if a restore has ended its session. */
export async function syncAgain({ program }, device) {
  const { problem } = await sync(device.phone, { now: true });
  if (problem?.kind === "signed_out")
    await sync(await device.signIn(program.students[0].email), { now: true });
}
