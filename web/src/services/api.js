import { FORMAT_HEADER, RECORD_FORMAT } from "@practicum-logbook/domain";
import axios from "axios";
import { setSession, useSessionStore } from "@/store/session.store";
import { sendOnce } from "./idempotency";

const http = axios.create({ timeout: 60_000, headers: { [FORMAT_HEADER]: RECORD_FORMAT } });

const UNREACHABLE = {
  code: "unreachable",
  message: "The server can't be reached. Check your connection, then try again.",
};

/** A failed call. Its message is fit to show, and `details` is the whole of the server's `error`. */
class ApiError extends Error {
  constructor(status, details) {
    super(details.message);
    this.status = status;
    this.fields = details.fields;
    this.details = details;
  }
}

/**
 * Makes one call with a given token, whoever is signed in.
 * @param {import("axios").AxiosRequestConfig} request
 * @param {string} [token]
 * @returns {Promise<any>} the reply's body
 */
export async function send(request, token) {
  const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) };
  try {
    return (await http({ ...request, headers })).data;
  } catch (error) {
    if (!axios.isAxiosError(error)) throw error;
    const { status, data } = error.response ?? {};
    const isJsonFile = data instanceof Blob && data.type.startsWith("application/json");
    const body = isJsonFile ? JSON.parse(await data.text()) : data;
    throw body?.error?.code ? new ApiError(status, body.error) : new ApiError(null, UNREACHABLE);
  }
}

const currentSession = () => useSessionStore.getState().session;
let refreshing = null;

async function refresh({ refreshToken }) {
  const isStillCurrent = () => currentSession()?.refreshToken === refreshToken;
  try {
    const { data } = await send({ method: "post", url: "/auth/refresh", data: { refreshToken } });
    if (isStillCurrent()) setSession({ ...currentSession(), ...data });
  } catch (error) {
    if (error.status === 401 && isStillCurrent()) setSession(null);
    throw error;
  } finally {
    refreshing = null;
  }
}

async function sendSignedIn(request) {
  const session = currentSession();
  try {
    return await send(request, session?.sessionToken);
  } catch (error) {
    if (error.status !== 401 || !session) throw error;
    if (currentSession() === session) await (refreshing ??= refresh(session));
    return send(request, currentSession()?.sessionToken);
  }
}

/**
 * A reply's `data`. A guest Wi-Fi's login page is a 200 too, and is a failure here.
 * @param {any} reply
 * @returns {any}
 */
export function unwrapData(reply) {
  if (!reply?.success) throw new ApiError(null, UNREACHABLE);
  return reply.data;
}

/**
 * A reply that is a file. Any other, such as a Wi-Fi's login page, is a failure.
 * @param {Blob} file
 * @param {string} type how its media type starts
 * @returns {Blob}
 */
export function unwrapFile(file, type) {
  if (!file.type.startsWith(type)) throw new ApiError(null, UNREACHABLE);
  return file;
}

const dataOf = (request) => sendSignedIn(request).then(unwrapData);

/**
 * Calls the API as whoever is signed in, refreshing the session once if it has lapsed.
 * A change that failed is safe to ask for again.
 * @param {"get" | "post" | "put" | "patch" | "delete"} method
 * @param {string} url
 * @param {import("axios").AxiosRequestConfig} [options]
 * @returns {Promise<any>} the reply's `data`
 */
export function call(method, url, options) {
  const request = { method, url, ...options };
  return method === "get" ? dataOf(request) : sendOnce(request, dataOf);
}

/**
 * Fetches a photo, signature or report.
 * @param {string} url
 * @param {string} type how its media type starts
 * @param {object} [params]
 * @returns {Promise<Blob>}
 */
export async function fetchFile(url, type, params) {
  return unwrapFile(await sendSignedIn({ url, params, responseType: "blob", timeout: 0 }), type);
}
