import { DAY } from "@practicum-logbook/domain";

/** @typedef {{ error: number, at: number }} ClockCheck how far ahead the device was, at which time of the server's */

/**
 * @typedef {object} Clock the time by the program's server, as near as the phone knows it
 * @property {() => number} now
 * @property {() => number} error how far ahead the device's own clock is, in milliseconds
 * @property {() => ClockCheck} lastCheck
 * @property {(call: () => Promise<any>) => Promise<any>} checkDuring makes a call, and learns from its `serverTime`
 */

// As long as a session lasts with no signal.
const LONGEST_BETWEEN_SYNCS = 30 * DAY;

/**
 * The device's clock, less its error. It dates what people do. Waits, such as those before a retry or a new
 * token, are measured on the device's own clock, which a correction never moves.
 * @param {{ now: () => number }} device
 * @param {ClockCheck} [check] the last one that was stored
 * @returns {Clock}
 */
export function correctedClock(device, check = { error: 0, at: 0 }) {
  const couldBeNow = (moment) => check.at <= moment && moment <= check.at + LONGEST_BETWEEN_SYNCS;

  function error() {
    const reading = device.now();
    const wasPutRight = couldBeNow(reading) && !couldBeNow(reading - check.error);
    if (wasPutRight) check = { ...check, error: 0 };
    return check.error;
  }

  return {
    now: () => device.now() - error(),
    error,
    lastCheck: () => check,
    async checkDuring(call) {
      const askedAt = device.now();
      const reply = await call();
      const at = Date.parse(reply.serverTime);
      // The server read its clock at some moment of the call, so the error moves no further than that proves.
      if (at) check = { at, error: Math.min(Math.max(check.error, askedAt - at), device.now() - at) };
      return reply;
    },
  };
}
