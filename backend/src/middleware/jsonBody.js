import { formatCount, LIMITS } from "@practicum-logbook/domain";
import express from "express";
import { Refusal } from "../utils/refusal.js";

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\,[]{}');

const tooDeep = () =>
  new Refusal("tooLarge", "too_large", `JSON may be nested at most ${LIMITS.jsonDepth} levels deep.`);
const tooMany = () =>
  new Refusal("tooLarge", "too_large", `A body may hold at most ${formatCount(LIMITS.jsonValues)} values.`);

function endOfString(bytes, start) {
  let at = start + 1;
  while (at < bytes.length && bytes[at] !== QUOTE) at += bytes[at] === BACKSLASH ? 2 : 1;
  return at;
}

// Parsing can take sixty times a body's size in memory, so its brackets and commas are counted first.
function assertModest(_request, _response, bytes, charset) {
  if (charset !== "utf-8") throw new Refusal("invalid", "invalid", "Send JSON as UTF-8.");
  let depth = 0;
  let values = 0;
  for (let at = 0; at < bytes.length; at += 1) {
    const byte = bytes[at];
    if (byte === QUOTE) at = endOfString(bytes, at);
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth -= 1;
    else if (byte === COMMA) values += 1;
    else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      depth += 1;
      values += 1;
    }
    if (depth > LIMITS.jsonDepth) throw tooDeep();
    if (values > LIMITS.jsonValues) throw tooMany();
  }
}

/**
 * Reads a JSON body into `request.body`. A compressed one is held to the limits as it is once inflated.
 * @param {number} [mostBytes]
 * @returns {import("express").RequestHandler}
 */
export const jsonBody = (mostBytes = LIMITS.jsonBytes) =>
  express.json({ limit: mostBytes, verify: assertModest });
