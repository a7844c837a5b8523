import { DAY, readSignaturePath, writtenDate } from "@practicum-logbook/domain";
import { afterAll, beforeAll, expect, test } from "vitest";
import { call, environmentFor, movableClock, removeData, signIn } from "../../testing/server.js";
import { entryOf, pull, push, signed, store } from "../../testing/work.js";
import { readSettings } from "../config/settings.js";
import { utcStamp } from "../utils/time.js";
import { startDemo } from "./index.js";
import { BUSY_STUDENT, COORDINATOR, NEW_STUDENT, PRECEPTOR } from "./people.js";

const clock = movableClock();
let settings, server;

const distinct = (records, field) => [...new Set(records.map((record) => record[field]))].sort();

beforeAll(async () => {
  settings = readSettings(await environmentFor({}));
  server = await startDemo(settings, { clock, seed: true });
});

afterAll(async () => {
  await server.close();
  await removeData(settings.dataDir);
});

test("every listed account can sign in, and the first has an empty log", async () => {
  const { accounts } = (await call(server, "GET /demo/accounts")).data;

  const people = await Promise.all(accounts.map(({ email }) => signIn(server, email)));

  expect(people.map(({ user }) => user.role)).toEqual(accounts.map(({ role }) => role));
  expect(await pull(people[0])).toMatchObject({ entries: [], shifts: [] });
});

test("the busy student has work of every type and status, with real signatures", async () => {
  const student = await signIn(server, BUSY_STUDENT.email);

  const { entries, shifts, messages } = await pull(student);

  expect(distinct(entries, "status")).toEqual(["draft", "rejected", "submitted", "verified"]);
  expect(distinct(entries, "type")).toEqual([
    "evaluation",
    "journal",
    "patient_contact",
    "skill_demonstration",
  ]);
  expect(distinct(shifts, "status")).toEqual(["submitted", "verified"]);
  expect(distinct(messages, "kind")).toEqual(["broadcast", "feedback"]);
  const { signOffs } = entries.find((entry) => entry.signOffs.length === 2);
  expect(signOffs.map(({ decision }) => decision)).toEqual(["reject", "approve"]);
  const { bytes } = await student.call(`GET /files/${signOffs[1].signatureId}`);
  expect(readSignaturePath(bytes.toString())).toMatch(/^M/);
});

test("the busy student is part of the way through the paramedic curriculum, with credit", async () => {
  const coordinator = await signIn(server, COORDINATOR.email);
  const { user } = await signIn(server, BUSY_STUDENT.email);

  const { total, percent, requirements, skills } = await coordinator.ask(`GET /staff/students/${user.id}`);

  expect(total).toBe(107);
  expect(percent).toBeGreaterThan(25);
  expect(percent).toBeLessThan(75);
  const begun = requirements.filter(({ value, credit }) => value > credit);
  expect(distinct(begun, "counts")).toEqual(["entries", "hours", "patients"]);
  expect(requirements.find(({ code }) => code === "FIELD-HOURS").credit).toBe(48);
  expect(skills[0].attemptCount).toBeGreaterThan(skills[0].verifiedCount);
});

test("the class's audit trails are whole", async () => {
  const coordinator = await signIn(server, COORDINATOR.email);

  expect(await coordinator.ask("GET /staff/audit/check")).toMatchObject({ students: 8, broken: [] });
});

test("reopened a year later, it keeps its data, and the main job still works", async () => {
  const before = await pull(await signIn(server, BUSY_STUDENT.email));
  await server.close();
  clock.advance(365 * DAY);
  server = await startDemo(settings, { clock, seed: true });

  const busyStudent = await signIn(server, BUSY_STUDENT.email);
  expect((await pull(busyStudent)).entries).toEqual(before.entries);
  const { placements } = (await pull(busyStudent, before.cursor)).reference;
  const today = writtenDate(utcStamp(clock.now()));
  expect(
    distinct(
      placements.filter(({ endDate }) => endDate > today),
      "siteType",
    ),
  ).toEqual(["ambulance", "hospital", "lab"]);

  const student = await signIn(server, NEW_STUDENT.email);
  const preceptor = { ...PRECEPTOR, ...student.preceptors.find(({ name }) => name === PRECEPTOR.name) };
  const [entry] = await store(student, entryOf(student));
  expect(await push(student, await signed(student, preceptor, entry))).toMatchObject([
    { record: { status: "verified" } },
  ]);
});
