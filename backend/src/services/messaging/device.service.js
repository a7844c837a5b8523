import { writeTransaction } from "../../db/database.js";
import { saveDevice } from "../../db/messaging/devices.queries.js";

const MOST_DEVICES = 10;

/**
 * Sends a user's notifications to this device from now on, and nobody else's.
 * @param {import("../../context.js").Context} context
 * @param {{ id: string, deviceId: string }} user
 * @param {{ pushToken: string, platform: string }} registration
 */
export async function registerDevice({ db, clock }, user, registration) {
  const device = { userId: user.id, deviceId: user.deviceId, ...registration, registeredAt: clock.now() };
  await writeTransaction(db, (trx) => saveDevice(trx, device, MOST_DEVICES));
}
