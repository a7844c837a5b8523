import { AxiosError } from "axios";
import { closePhone } from "../src/services/phone.js";
import { resumeSession, signIn } from "../src/services/session/session.service.js";
import { createNodeHost } from "./nodeHost.js";

/** Thrown by every step that the app tries after it has been killed. */
export class Killed extends Error {}

const noConnection = () => Promise.reject(new AxiosError("Network Error", "ERR_NETWORK"));

/** Ways for the network to treat a request. Each takes axios's request and a function that really sends it. */
export const NETWORKS = {
  good: (_request, send) => send(),
  offline: noConnection,
  losingReplies: (_request, send) => send().then(noConnection),
  cutting: (isCut) => (request, send) => (isCut(request) ? noConnection() : send()),
  answering: (status, data) => async () => ({ status, data, headers: {} }),
};

/**
 * A phone whose network, clock and life the test controls.
 * @param {{ folder: string, serverUrl: string, clock: object, codeFor: (email: string) => Promise<string> }} options
 * @returns {object} `phone` is the open logbook; `requests` lists each call as "METHOD /path"
 */
export function createDevice({ folder, serverUrl, clock, codeFor }) {
  const host = createNodeHost({
    folder,
    serverUrl,
    writesAtOnce: true,
    clock: { now: () => clock.now() + device.clockError },
  });
  const { http, sqlite } = host;
  let stepsLeft = Infinity;

  function step() {
    stepsLeft -= 1;
    if (stepsLeft < 0) throw new Killed();
  }

  host.http = {
    async request(request) {
      step();
      device.requests.push(`${request.method} ${request.url}`);
      const response = await device.network(request, () => http.request(request));
      step();
      return response;
    },
  };
  host.sqlite = {
    ...sqlite,
    async open(name) {
      const driver = await sqlite.open(name);
      const counted = (method) => async (sql, params) => {
        step();
        return driver[method](sql, params);
      };
      return { ...driver, exec: counted("exec"), run: counted("run"), all: counted("all") };
    },
  };

  const device = {
    folder,
    host,
    phone: null,
    network: NETWORKS.good,
    clockError: 0,
    requests: [],
    async signIn(email) {
      device.phone = await signIn(host, { email, code: await codeFor(email) }, device.phone);
      return device.phone;
    },
    /** Each SQL statement, request and reply is a step. */
    killAfter(steps) {
      stepsLeft = steps;
    },
    /** Closing the connection drops an open transaction, as the death of the process would. */
    async stop() {
      if (device.phone) await closePhone(device.phone);
      device.phone = null;
      stepsLeft = Infinity;
    },
    async restart() {
      await device.stop();
      device.phone = await resumeSession(host);
      return device.phone;
    },
  };
  return device;
}
