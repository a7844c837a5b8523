import crypto, { createHash } from "node:crypto";
import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { syncBuiltinESMExports } from "node:module";
import { DAY } from "@practicum-logbook/domain";
import { testCrypto } from "@practicum-logbook/domain/testing";
import { onTestFinished } from "vitest";
import { nodeCrypto } from "../../backend/src/utils/crypto.js";

// Time and chance from a seed, so that a story goes the same way on every run. Ids decide the order of records
// that were logged in the same second, and the clock decides which those are.

const FIRST_DAY = Date.parse("2027-01-01T00:00:00Z");
const REQUEST_ARRIVED = "http.server.request.start";
// The longest that a request takes, in milliseconds: from a whole story in a second or two, to a second for each step.
const PACES = [10, 100, 2000];

const systemBytes = crypto.randomBytes;

// Each size has a series of its own, so drawing a nonce doesn't move the ids.
function seededBytes(seed) {
  const draws = new Map();
  return (size) => {
    draws.set(size, (draws.get(size) ?? 0) + 1);
    return createHash("shake128", { outputLength: size })
      .update(`${seed}/${size}/${draws.get(size)}`)
      .digest();
  };
}

function drawFrom(randomBytes) {
  for (const source of [crypto, nodeCrypto, testCrypto]) source.randomBytes = randomBytes;
  syncBuiltinESMExports();
}

/**
 * Takes the random bytes of the phones and the server from a seed, until the test ends.
 * @param {number} seed
 */
export function seedRandomBytes(seed) {
  drawFrom(seededBytes(seed));
  onTestFinished(() => drawFrom(systemBytes));
}

/**
 * Makes a clock for one test, which runs only while this process serves a request, and can be moved.
 * @param {number} seed
 * @returns {{ now: () => number, advance: (ms: number) => void }}
 */
export function seededClock(seed) {
  const bytes = seededBytes(`clock ${seed}`);
  const below = (limit) => bytes(6).readUIntBE(0, 6) % limit;
  const pace = PACES[below(PACES.length)];
  let time = FIRST_DAY + below(365 * DAY);
  const advance = (ms) => void (time += ms);
  const travel = () => advance(1 + below(pace));
  subscribe(REQUEST_ARRIVED, travel);
  onTestFinished(() => unsubscribe(REQUEST_ARRIVED, travel));
  return { now: () => time, advance };
}
