import { afterAll, beforeAll } from "vitest";
import { newServerId } from "../src/services/crypto.js";
import { createProgram, movableClock, removeData, signIn, startTestServer } from "./server.js";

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

/** Makes a program, and signs in its two students, its first preceptor and its coordinator. */
export async function aClass(server) {
  const program = await createProgram(server, 2);
  const people = [...program.students, program.preceptors[0], program.coordinator];
  const [student, classmate, preceptor, coordinator] = await Promise.all(
    people.map(async (person) => ({ ...person, ...(await signIn(server, person.email)) })),
  );
  return { student, classmate, preceptor, coordinator, otherPreceptor: program.preceptors[1] };
}

/** Adds a member of staff to a student's program, on no placement, and signs them in. */
export async function addStaff(server, student, role) {
  const id = newServerId();
  const person = { id, name: `Another ${role}`, email: `${id.toLowerCase()}x@example.org`, role };
  await server.context.db("users").insert({ ...person, programId: student.profile.programId });
  return { ...person, ...(await signIn(server, person.email)) };
}
