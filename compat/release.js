import { rmSync } from "node:fs";
import { join } from "node:path";
import { inject, onTestFinished } from "vitest";
import { mailedCode } from "../backend/testing/client.js";
import { newDataDir } from "../backend/testing/server.js";
import { createDevice } from "../mobile/testing/device.js";

const MODULES = [
  "mobile/testing/device.js",
  "mobile/testing/server.js",
  "mobile/testing/student.js",
  "mobile/src/services/detail.service.js",
  "mobile/src/services/message.service.js",
  "mobile/src/services/photo.service.js",
  "mobile/src/services/record.service.js",
  "mobile/src/services/reference.service.js",
  "mobile/src/services/sync/sync.service.js",
];

/** The released phone's services and test helpers, and its server's `startFaultyServer`. */
export const released = Object.assign(
  {},
  ...(await Promise.all(MODULES.map((path) => import(join(inject("release"), path))))),
);

/**
 * A phone that lasts for one test, signed in.
 * @param {typeof createDevice} create today's `createDevice`, or the released one
 * @param {{ server: object, clock: object, program: object }} world
 * @returns {Promise<object>} the device. Its `update()` gives the same phone with today's app installed.
 */
export async function phoneWith(create, { server, clock, program }) {
  const folder = newDataDir();
  const options = { folder, serverUrl: server.url, clock, codeFor: (email) => mailedCode(server, email) };
  const first = create(options);
  let current = first;
  onTestFinished(async () => {
    await current.stop();
    rmSync(folder, { recursive: true });
  });
  await first.signIn(program.students[0].email);
  first.update = async () => {
    await first.stop();
    current = createDevice(options);
    for (const [key, value] of first.host.keychain) current.host.keychain.set(key, value);
    await current.restart();
    return current;
  };
  return first;
}
