import { finished } from "node:stream/promises";
import { LIMITS, MB } from "@practicum-logbook/domain";
import { tooOften } from "../utils/refusal.js";

// A small body can still be much work.
const LEAST_BYTES = MB;
const WAIT_MS = 1000;

function bodyBytes(request, mostBytes) {
  const declared = !request.get("Content-Encoding") && request.get("Content-Length");
  return declared ? Math.min(Math.max(Number(declared), LEAST_BYTES), mostBytes) : mostBytes;
}

/**
 * The steps of a route with a large body or reply, held to what one account may have in flight in this
 * process. A call counts as `mostBytes`, unless a step reads a body of known size. It goes after `allow`.
 * @param {number} mostBytes the most that the route reads or sends
 * @param {...import("express").RequestHandler} steps any that read the body, and last the one that answers
 * @returns {import("express").RequestHandler[]}
 */
export function largeCall(mostBytes, ...steps) {
  const readers = steps.slice(0, -1);

  function takeRoom(request, response, next) {
    const { bytesInFlight } = request.app.locals;
    const { id } = request.user;
    const bytes = readers.length > 0 ? bodyBytes(request, mostBytes) : mostBytes;
    const add = (change) => bytesInFlight.set(id, (bytesInFlight.get(id) ?? 0) + change);
    if (bytesInFlight.get(id) + bytes > LIMITS.bytesInFlight) {
      const message = "Your account has too many large calls under way. Let them finish first.";
      throw tooOften("too_many_requests", message, WAIT_MS);
    }
    add(bytes);
    // Hanging up doesn't stop work that has begun, so the room is kept until both have ended.
    Promise.allSettled([finished(response)])
      .then(() => Promise.allSettled([request.answering]))
      .then(() => add(-bytes));
    next();
  }

  function answer(request, response, next) {
    if (!response.closed) request.answering = steps.at(-1)(request, response, next);
    return request.answering;
  }

  return [takeRoom, ...readers, answer];
}
