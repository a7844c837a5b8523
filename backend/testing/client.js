import { FORMAT_HEADER, RECORD_FORMAT } from "@practicum-logbook/domain";

/** @typedef {{ url: string }} Server */
/** @typedef {{ status: number, headers: Headers, bytes: Buffer, data?: any, error?: object }} Reply */

/**
 * Makes one HTTP call. A plain object goes as JSON.
 * @param {Server} server
 * @param {string} route such as "GET /health"
 * @param {{ body?: unknown, token?: string, headers?: object }} [request]
 * @returns {Promise<Reply>}
 */
export async function call({ url }, route, { body, token, headers } = {}) {
  const [method, path] = route.split(" ");
  const isJson = body?.constructor === Object;
  const response = await fetch(url + path, {
    method,
    body: isJson ? JSON.stringify(body) : body,
    redirect: "manual",
    headers: {
      [FORMAT_HEADER]: RECORD_FORMAT,
      ...(isJson && { "Content-Type": "application/json" }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const { data, error } = response.headers.get("Content-Type")?.includes("json") ? JSON.parse(bytes) : {};
  return { status: response.status, headers: response.headers, bytes, data, error };
}

function dataOf(route, { status, data, error }) {
  if (status !== 200) throw new Error(`${route} answered ${status}: ${error?.message}`);
  return data;
}

/**
 * Calls a route that needs no login, and gives the reply's data.
 * @param {Server} server
 * @param {string} route
 * @param {unknown} [body]
 * @returns {Promise<any>}
 * @throws {Error} if the call fails
 */
export const ask = async (server, route, body) => dataOf(route, await call(server, route, { body }));

/**
 * Makes a program for one test.
 * @param {Server} server
 * @param {number} [students]
 * @returns {Promise<{ coordinator: object, preceptors: object[], students: object[] }>}
 */
export const createProgram = (server, students = 1) => ask(server, "POST /demo/programs", { students });

/**
 * The mail that an address has been sent, newest first.
 * @param {Server} server
 * @param {string} email
 * @returns {Promise<{ subject: string, text: string, code: string | null }[]>}
 */
export async function mailsTo(server, email) {
  return (await ask(server, `GET /demo/mail?to=${encodeURIComponent(email)}`)).mails;
}

/**
 * Asks for a sign-in code and reads it from the inbox.
 * @param {Server} server
 * @param {string} email
 * @returns {Promise<string>}
 */
export async function mailedCode(server, email) {
  await ask(server, "POST /auth/code", { email });
  return (await mailsTo(server, email))[0].code;
}

/**
 * Signs in by code. The result has the fields of the sign-in reply, and two ways to call as that user:
 * `call(route, body)` gives the whole reply; `ask(route, body)` gives its data, refreshes an expired
 * session, and throws on failure.
 * @param {Server} server
 * @param {string} email
 * @param {string} [deviceId]
 * @returns {Promise<object>}
 */
export async function signIn(server, email, deviceId = "test-device") {
  return {
    ...(await ask(server, "POST /auth/verify", { email, deviceId, code: await mailedCode(server, email) })),
    server,
    call(route, body, headers) {
      return call(this.server, route, { body, headers, token: this.sessionToken });
    },
    async ask(route, body) {
      const reply = await this.call(route, body);
      if (reply.status !== 401) return dataOf(route, reply);
      Object.assign(this, await ask(this.server, "POST /auth/refresh", { refreshToken: this.refreshToken }));
      return dataOf(route, await this.call(route, body));
    },
  };
}

/**
 * Makes a program, and signs in its students, its first preceptor and its coordinator.
 * @param {Server} server
 * @param {number} [size] how many students
 * @returns {Promise<object>} `student` and `classmate` are the first two of `students`
 */
export async function aClass(server, size = 2) {
  const program = await createProgram(server, size);
  const people = [];
  for (const person of [program.coordinator, program.preceptors[0], ...program.students]) {
    people.push({ ...person, ...(await signIn(server, person.email)) });
  }
  const [coordinator, preceptor, ...students] = people;
  const [student, classmate] = students;
  return { students, student, classmate, preceptor, coordinator, otherPreceptor: program.preceptors[1] };
}
