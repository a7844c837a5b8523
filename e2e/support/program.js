// The other side of a screen test: a new program, driven over the public API. The Jest tests use it too.
import { randomBytes } from "node:crypto";
import { DAY, HOUR, LIMITS, contentOf, toStamp } from "@practicum-logbook/domain";
import axios from "axios";

const newId = () => randomBytes(16).toString("base64url").slice(0, 21);

/**
 * A function that calls the API and gives the reply's `data`, or throws the server's refusal.
 * @param {string} url
 * @param {string} [token]
 * @returns {(method: string, path: string, body?: unknown) => Promise<any>}
 */
function apiAt(url, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const http = axios.create({ baseURL: url, headers, adapter: "http", proxy: false, validateStatus: null });
  return async (method, path, body) => {
    const { status, data } = await http.request({ method, url: path, data: body });
    if (status !== 200) throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(data)}`);
    return data.data ?? data;
  };
}

function assertAccepted(results) {
  const failed = results.find(({ result }) => result !== "accepted");
  if (failed) throw new Error(`The server did not accept a record: ${JSON.stringify(failed)}`);
}

/** A student on a second phone of theirs. */
function studentActions(call, { placements, skills }) {
  const placementId = placements[0].id;

  async function push(recordType, records) {
    const items = records.map(({ status, revision = 0, ...record }) => ({
      id: newId(),
      recordType,
      action: status === "submitted" ? "submit" : revision ? "edit" : "create",
      at: toStamp(Date.now()),
      revision,
      record: { ...contentOf(recordType, record), status },
    }));
    const stored = [];
    for (let from = 0; from < items.length; from += LIMITS.pushItems) {
      const { results } = await call("POST", "/sync/push", {
        items: items.slice(from, from + LIMITS.pushItems),
      });
      assertAccepted(results);
      stored.push(...results.map(({ revision }, at) => ({ ...records[from + at], recordType, revision })));
    }
    return stored;
  }

  const anEntry = (fields) => ({
    id: newId(),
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
    id: newId(),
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
    pull: () => call("GET", "/sync/pull?since="),
  };
}

/** A member of staff on the website. Each `record` is one that a student's actions gave. */
function staffActions(call) {
  return {
    async signOff(records, decision = "approve", comment = "") {
      const items = records.map(({ recordType, id, revision, start }) => ({
        recordType: recordType ?? (start ? "shift" : "entry"),
        recordId: id,
        revision,
      }));
      assertAccepted((await call("POST", "/staff/sign-offs", { items, decision, comment })).results);
    },
    editEntry: ({ id, revision }, fields) => call("PATCH", `/staff/entries/${id}`, { revision, ...fields }),
    sendMessage: (message) => call("POST", "/staff/messages", message),
  };
}

/**
 * Makes a program with a coordinator, two preceptors with PINs and two students.
 * @param {string} url the demo server's
 */
export async function createProgram(url) {
  const api = apiAt(url);
  const people = await api("POST", "/demo/programs", { students: 2 });
  const mailsTo = async ({ email }) => (await api("GET", `/demo/mail?to=${encodeURIComponent(email)}`)).mails;
  const codesOf = async (person) => (await mailsTo(person)).map(({ code }) => code).filter(Boolean);

  /** Runs a step that has a sign-in code mailed, and gives that code. */
  async function codeMailedBy(person, step) {
    const before = (await codesOf(person)).length;
    await step();
    for (let tries = 0; tries < 300; tries += 1) {
      const codes = await codesOf(person);
      if (codes.length > before) return codes[0];
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
    throw new Error(`No code was mailed to ${person.email}.`);
  }

  async function signIn({ email }) {
    const code = await codeMailedBy({ email }, () => api("POST", "/auth/code", { email }));
    const reply = await api("POST", "/auth/verify", { email, code, deviceId: newId() });
    const call = apiAt(url, reply.sessionToken);
    return {
      ...reply,
      call,
      ...(reply.user.role === "student" ? studentActions(call, reply) : staffActions(call)),
    };
  }

  const sessions = new Map();
  return {
    ...people,
    student: people.students[0],
    preceptor: people.preceptors[0],
    url,
    api,
    mailsTo,
    codeMailedBy,
    /** What Expo's push service has been given for a push token, newest first. */
    pushesTo: async (token) => (await api("GET", `/demo/pushes?to=${encodeURIComponent(token)}`)).pushes,
    /** Acts as one of the people: their sign-in reply (`user`, `skills`, …), `call`, and their actions. */
    as(person) {
      if (!sessions.has(person.email)) sessions.set(person.email, signIn(person));
      return sessions.get(person.email);
    },
  };
}
