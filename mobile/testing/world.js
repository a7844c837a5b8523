import { readdirSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { DAY } from "@practicum-logbook/domain";
import { onTestFinished } from "vitest";
import { createProgram, mailedCode, signIn } from "../../backend/testing/client.js";
import { movableClock, newDataDir, removeData } from "../../backend/testing/server.js";
import { copyOf, decideOnline, pull } from "../../backend/testing/work.js";
import { typeOfSample } from "../../domain/testing/index.js";
import { sync } from "../src/services/sync/sync.service.js";
import { createDevice } from "./device.js";
import { startFaultyServer } from "./server.js";

export { aPhoto } from "../../backend/testing/work.js";

// Acts through the API as one person, signing in again when a restore or a month has ended their session.
function actingAs(server, clock, { email }) {
  let session;
  let era;
  return async (work) => {
    const current = `${server.restores}/${Math.floor(clock.now() / (20 * DAY))}`;
    if (era !== current) session = await signIn(server, email);
    era = current;
    return work(session);
  };
}

/**
 * A server, a program and its first student's phone, signed in and synced.
 * @param {{ students?: number, clock?: object, ownProcess?: boolean, realCommands?: boolean }} [options]
 * @returns {Promise<object>} `program` does what staff do online, and reads what the server holds
 */
export async function createWorld({ students = 1, clock = movableClock(), ...how } = {}) {
  const folder = newDataDir();
  const server = await startFaultyServer({ dataDir: join(folder, "server"), clock, ...how });
  const people = await createProgram(server, students);
  const [student] = people.students;
  const asStudent = actingAs(server, clock, student);
  const asPreceptor = actingAs(server, clock, people.preceptors[0]);
  const asCoordinator = actingAs(server, clock, people.coordinator);
  const codeFor = (email) => mailedCode(server, email);
  const devices = [];

  const program = {
    ...people,
    preceptor: people.preceptors[0],
    asStudent,
    asPreceptor,
    asCoordinator,
    async addPhone({ synced = true } = {}) {
      const device = createDevice({
        folder: join(folder, `phone-${devices.length}`),
        serverUrl: server.url,
        clock,
        codeFor,
      });
      devices.push(device);
      await device.signIn(student.email);
      if (synced) await sync(device.phone);
      return device;
    },
    serverEntries: () => asStudent(async (session) => (await pull(session)).entries),
    serverShifts: () => asStudent(async (session) => (await pull(session)).shifts),
    serverCopy: (id) => asStudent((session) => copyOf(session, { id })),
    auditActions: server.auditActions,
    async decide(id, decision) {
      const copy = await program.serverCopy(id);
      await asPreceptor((session) => decideOnline(session, [copy], decision, "Decided online."));
    },
    async correct(id, fields) {
      const { revision } = await program.serverCopy(id);
      await asCoordinator((session) => session.ask(`PATCH /staff/entries/${id}`, { revision, ...fields }));
    },
    async redact(entryId, told) {
      const revision = (await program.serverCopy(entryId))?.revision;
      const body = { entryId, revision, ...told, reason: "It names a patient." };
      await asCoordinator((session) => session.ask("POST /staff/redactions", body));
    },
    async overrule(recordId) {
      const copy = await program.serverCopy(recordId);
      const body = {
        recordType: typeOfSample(copy),
        recordId,
        revision: copy.revision,
        comment: "Logged twice.",
      };
      await asCoordinator((session) => session.ask("POST /staff/overrulings", body));
    },
    approveGuests: () =>
      asCoordinator(async (session) => {
        const emails = (await session.ask("GET /staff/guests")).guests.map(({ email }) => email);
        if (emails.length > 0) await session.ask("POST /staff/guests/decisions", { emails, approve: true });
      }),
    addPreceptor: ({ name, email }) =>
      asCoordinator((session) =>
        session.ask("POST /staff/imports/staff", `name,email,role\n${name},${email},preceptor`),
      ),
    disown: (signOffId) =>
      asPreceptor((session) => session.ask(`POST /staff/sign-offs/${signOffId}/disown`, {})),
    broadcast: (title) =>
      asCoordinator((session) => session.ask("POST /staff/messages", { title, body: "Read me." })),
  };

  async function close() {
    for (const device of devices) await device.stop();
    await server.stop();
    await removeData(server.dataDir);
    rmSync(folder, { recursive: true });
  }

  const device = await program.addPhone();
  return { server, program, clock, device, phone: device.phone, close };
}

/**
 * A world that lasts for one test.
 * @param {Parameters<typeof createWorld>[0]} [options]
 * @returns {ReturnType<typeof createWorld>}
 */
export async function signedInStudent(options) {
  const world = await createWorld(options);
  onTestFinished(world.close);
  return world;
}

/**
 * The bytes of every file under a folder.
 * @param {string} folder
 * @returns {Buffer[]}
 */
export function filesUnder(folder) {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name)));
}
