// The other side of a screen test: a new program, driven over the public API. The Jest tests use it too.
import { contentOf, DAY, HOUR, LIMITS, newId, toStamp } from "@practicum-logbook/domain";
import { testCrypto, typeOfSample } from "@practicum-logbook/domain/testing";
import { ask, call, createProgram as createPeople, mailsTo, signIn } from "../../backend/testing/client.js";

function assertAccepted(results) {
  const failed = results.find(({ result }) => result !== "accepted");
  if (failed) throw new Error(`The server did not accept a record: ${JSON.stringify(failed)}`);
}

/** A student on a second phone of theirs. */
function studentActions(student) {
  const { placements, skills } = student;
  const placementId = placements[0].id;

  async function push(recordType, records) {
    const items = records.map(({ status, revision = 0, ...record }) => ({
      id: newId(testCrypto),
      recordType,
      action: status === "submitted" ? "submit" : revision ? "edit" : "create",
      at: toStamp(Date.now()),
      revision,
      record: { ...contentOf(recordType, record), status },
    }));
    const stored = [];
    for (let from = 0; from < items.length; from += LIMITS.pushItems) {
      const { results } = await student.ask("POST /sync/push", {
        items: items.slice(from, from + LIMITS.pushItems),
      });
      assertAccepted(results);
      stored.push(...results.map(({ revision }, at) => ({ ...records[from + at], recordType, revision })));
    }
    return stored;
  }

  const anEntry = (fields) => ({
    id: newId(testCrypto),
    placementId,
    type: "skill_demonstration",
    skillId: skills[0].id,
    occurredAt: toStamp(Date.now() - HOUR),
    role: "performed",
    patientAgeBand: null,
    patientSex: null,
    narrative: "",
    photoIds: [],
    status: "submitted",
    ...fields,
  });

  const aShift = (fields, index) => ({
    id: newId(testCrypto),
    placementId,
    start: toStamp(Date.now() - (index + 1) * DAY),
    end: toStamp(Date.now() - (index + 1) * DAY + 8 * HOUR),
    absenceReason: null,
    status: "submitted",
    ...fields,
  });

  return {
    /** Stores submitted demonstrations of the first skill, but for the fields given. Pass one back to edit it. */
    saveEntries: (entries) => push("entry", entries.map(anEntry)),
    /** Stores submitted 8-hour shifts on the last few days, but for the fields given. */
    saveShifts: (shifts) => push("shift", shifts.map(aShift)),
    /** The first page of all that the server holds for this student: `entries`, `shifts`, `messages`. */
    pull: () => student.ask("GET /sync/pull?since="),
  };
}

/** A member of staff on the website. Each `record` is one that a student's actions gave. */
function staffActions(staff) {
  return {
    async signOff(records, decision = "approve", comment = "") {
      const items = records.map((record) => ({
        recordType: typeOfSample(record),
        recordId: record.id,
        revision: record.revision,
      }));
      assertAccepted((await staff.ask("POST /staff/sign-offs", { items, decision, comment })).results);
    },
    editEntry: ({ id, revision }, fields) => staff.ask(`PATCH /staff/entries/${id}`, { revision, ...fields }),
    sendMessage: (message) => staff.ask("POST /staff/messages", message),
  };
}

/**
 * Runs a step that has a sign-in code mailed.
 * @param {{ url: string }} server
 * @param {{ email: string }} person
 * @param {() => Promise<unknown>} step
 * @returns {Promise<string>} the code
 */
export async function codeMailedBy(server, { email }, step) {
  const codes = async () => (await mailsTo(server, email)).map(({ code }) => code).filter(Boolean);
  const before = (await codes()).length;
  await step();
  for (let tries = 0; tries < 300; tries += 1) {
    const now = await codes();
    if (now.length > before) return now[0];
    await new Promise((resolve) => setTimeout(resolve, 50));
  }
  throw new Error(`No code was mailed to ${email}.`);
}

/**
 * Makes a program with a coordinator, two preceptors with PINs and two students.
 * @param {string} url the demo server's
 */
export async function createProgram(url) {
  const server = { url };
  const people = await createPeople(server, 2);

  async function actAs({ email }) {
    const session = await signIn(server, email);
    return Object.assign(session, (session.user.role === "student" ? studentActions : staffActions)(session));
  }

  const sessions = new Map();
  return {
    ...people,
    student: people.students[0],
    preceptor: people.preceptors[0],
    url,
    /** Calls a route that needs no login. */
    ask: (route, body) => ask(server, route, body),
    mailsTo: ({ email }) => mailsTo(server, email),
    codeMailedBy: (person, step) => codeMailedBy(server, person, step),
    /** Has a stranger make ten wrong guesses at a person's code. */
    async guessTooOften({ email }) {
      for (let guesses = 0; guesses < 10; guesses += 1) {
        if (guesses % 5 === 0) await ask(server, "POST /auth/code", { email });
        const [{ code }] = await mailsTo(server, email);
        const body = { email, deviceId: "stranger", code: code === "000000" ? "000001" : "000000" };
        await call(server, "POST /auth/verify", { body });
      }
    },
    /** What Expo's push service has been given for a push token, newest first. */
    pushesTo: async (token) => (await ask(server, `GET /demo/pushes?to=${encodeURIComponent(token)}`)).pushes,
    /** Acts as one of the people: all that `signIn` gives (`user`, `skills`, `ask`, …), and their actions. */
    as(person) {
      if (!sessions.has(person.email)) sessions.set(person.email, actAs(person));
      return sessions.get(person.email);
    },
  };
}
