import { afterAll, beforeAll } from "vitest";
import { newServerId } from "../src/utils/crypto.js";
import { movableClock, removeData, signIn, startTestServer } from "./server.js";

export { aClass } from "./client.js";

/**
 * One server for a test file, with a clock that the tests can move. Its fields appear once tests start.
 * @param {Parameters<typeof startTestServer>[0]} [options]
 */
export function useServer(options) {
  const server = { clock: movableClock() };
  beforeAll(async () => {
    Object.assign(server, await startTestServer({ clock: server.clock, ...options }));
  });
  afterAll(async () => {
    await server.close();
    await removeData(server.dataDir);
  });
  return server;
}

/** Adds a member of staff to a student's program, on no placement, and signs them in. */
export async function addStaff(server, student, role) {
  const id = newServerId();
  const person = { id, name: `Another ${role}`, email: `${id.toLowerCase()}x@example.org`, role };
  await server.context.db("users").insert({ ...person, programId: student.profile.programId });
  return { ...person, ...(await signIn(server, person.email)) };
}
