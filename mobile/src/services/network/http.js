import { failureSchema, FORMAT_HEADER, readFormat, RECORD_FORMAT } from "@practicum-logbook/domain";
import { startStallTimer } from "./stallTimer.js";

const TIMEOUT_MS = 30_000;
// axios gives the names of a reply's headers in lower case.
const FORMAT_KEY = FORMAT_HEADER.toLowerCase();

const MESSAGES = {
  offline: "Can't reach your program's server. Check your connection and try again.",
  cut: "The connection to your program's server was cut off part-way.",
  timeout: "Your program's server took too long to answer.",
  stranger:
    "Something other than your program's server answered. If this Wi-Fi has a login page, sign in there.",
  unreadable:
    "Your program's server sent an answer that this app can't read. Update the app, and tell your coordinator if it goes on.",
  unavailable: "Your program's server is not available right now.",
  signed_out: "Sign in again to sync. Your logbook is safe on this phone.",
};

/** A call that brought no usable answer. Its message is fit to show. */
export class ApiError extends Error {
  /**
   * @param {"offline" | "cut" | "timeout" | "stranger" | "unavailable" | "signed_out" | "refused" | "outdated"
   *   | "unreadable"} kind only the last three are known to come from our server
   * @param {{ status?: number, code?: string, message?: string, retryAfter?: number }} [details]
   */
  constructor(kind, { status, code = kind, message = MESSAGES[kind], retryAfter = 0 } = {}) {
    super(message);
    Object.assign(this, { name: "ApiError", kind, status, code, retryAfter });
  }
}

/**
 * Tells whether our server has no such call, as one of an older release may not.
 * @param {Error} error from a call that names nothing that could be missing
 * @returns {boolean}
 */
export const isUnknownRoute = ({ kind, status }) => kind === "refused" && status === 404;

function readJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    // Not ours: the caller reports it as a stranger's answer.
    return null;
  }
}

// Hospital Wi-Fi may answer anything, a 401 or 404 included. Only our own envelope is believed.
function failureOf({ status, headers }, body) {
  const failure = failureSchema.safeParse(body);
  if (!failure.success) {
    const isOurs = FORMAT_KEY in headers || (body?.success === true && body.data instanceof Object);
    return new ApiError(status >= 500 ? "unavailable" : isOurs ? "unreadable" : "stranger", { status });
  }
  const { error } = failure.data;
  const retryAfter = (Number(headers["retry-after"]) || 0) * 1000;
  return new ApiError(error.code === "app_too_old" ? "outdated" : "refused", {
    status,
    retryAfter,
    ...error,
  });
}

const GZIPPED_JSON = { "Content-Type": "application/json", "Content-Encoding": "gzip" };

async function send(host, { token, signals = [], timeout = TIMEOUT_MS, compress, ...request }) {
  // Our own timer: axios's limits the whole call, however well it is going.
  const controller = new AbortController();
  const abort = () => controller.abort();
  const isCalledOff = () => signals.some(({ aborted }) => aborted);
  const timer = startStallTimer(timeout, abort);
  for (const signal of signals) signal.addEventListener("abort", abort);
  if (isCalledOff()) abort();
  try {
    return await host.http.request({
      ...request,
      ...timer.listeners,
      ...(compress && { transformRequest: (data) => host.gzipBody(JSON.stringify(data)) }),
      baseURL: host.serverUrl,
      headers: {
        [FORMAT_HEADER]: String(RECORD_FORMAT),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(compress && GZIPPED_JSON),
      },
      signal: controller.signal,
      validateStatus: null,
    });
  } catch (error) {
    if (!error.isAxiosError) throw error;
    throw new ApiError(controller.signal.aborted && !isCalledOff() ? "timeout" : "offline");
  } finally {
    timer.stop();
    for (const signal of signals) signal.removeEventListener("abort", abort);
  }
}

/**
 * Makes one call to the server.
 * @param {import("../phone.js").Host} host
 * @param {object} request axios's `method`, `url`, `params` and `data`, with `token`
 * @param {AbortSignal[]} [request.signals] any of them calls it off
 * @param {number} [request.timeout] how many milliseconds it may go without progress
 * @param {boolean} [request.compress] sends `data` as gzipped JSON
 * @param {import("zod").ZodType} [request.reply] the shape of the reply's data; left out to fetch a file's bytes
 * @param {boolean} [request.withFormat] adds `serverFormat` to the data
 * @returns {Promise<any>}
 * @throws {ApiError}
 */
export async function callServer(host, { reply, withFormat, ...request }) {
  const response = await send(host, { ...request, responseType: reply ? "text" : "arraybuffer" });
  if (!reply && response.status === 200) return new Uint8Array(response.data);
  const body = readJson(reply ? response.data : new TextDecoder().decode(response.data));
  if (response.status !== 200 || body?.success !== true) throw failureOf(response, body);
  const parsed = reply.safeParse(body.data);
  if (!parsed.success) throw failureOf(response, body);
  if (!withFormat) return parsed.data;
  return { ...parsed.data, serverFormat: readFormat(response.headers[FORMAT_KEY]) ?? 1 };
}
