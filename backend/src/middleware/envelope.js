import { RuleError } from "@practicum-logbook/domain";
import { notFound, Refusal } from "../utils/refusal.js";

const STATUS_OF_KIND = {
  invalid: 400,
  unauthenticated: 401,
  forbidden: 403,
  missing: 404,
  conflict: 409,
  tooLarge: 413,
  tooOld: 426,
  tooOften: 429,
  unavailable: 503,
};

/**
 * A route handler that answers with what a function returns, in the success envelope.
 * @param {(request: import("express").Request) => unknown} produce
 * @returns {import("express").RequestHandler}
 */
export function reply(produce) {
  return async (request, response) => {
    response.json({ success: true, data: (await produce(request)) ?? {} });
  };
}

/**
 * Like `reply`, for data that is JSON text already, in pieces.
 * @param {(request: import("express").Request) => Promise<string[]>} produce
 * @returns {import("express").RequestHandler}
 */
export function replyWithJson(produce) {
  return async (request, response) => {
    const pieces = ['{"success":true,"data":', ...(await produce(request)), "}"];
    // Each piece is encoded alone. In one joined string, a single character outside Latin-1 would make all of it
    // three times as slow to encode.
    response.type("json").send(Buffer.concat(pieces.map((piece) => Buffer.from(piece))));
  };
}

/**
 * Like `reply`, for a photo or signature. It is sent as it is, and can run nothing.
 * @param {(request: import("express").Request) => Promise<{ mimeType: string, bytes: Buffer }>} produce
 * @returns {import("express").RequestHandler}
 */
export function replyWithFile(produce) {
  return async (request, response) => {
    const { mimeType, bytes } = await produce(request);
    response.set("Content-Security-Policy", "default-src 'none'; sandbox").type(mimeType).send(bytes);
  };
}

/** Answers a request that no route took. */
export function unknownRoute() {
  throw notFound("address");
}

// Express and its body parsers mark the client's faults with a 4xx status. Their messages can quote the body.
function asRuleError(error) {
  if (error instanceof RuleError) return error;
  if (!(error.status >= 400 && error.status < 500)) return null;
  if (error.status === 404) return notFound("address");
  if (error.status === 413) {
    return new Refusal("tooLarge", "too_large", `The request is over its limit of ${error.limit / 1024} KB.`);
  }
  const isBadJson = error.type === "entity.parse.failed";
  return new RuleError("invalid", isBadJson ? "The body is not valid JSON." : "The request can't be read.");
}

/**
 * Turns every error into the failure envelope.
 * @param {import("../context.js").Context} context
 * @returns {import("express").ErrorRequestHandler}
 */
export function answerErrors({ logger }) {
  return (error, request, response, _next) => {
    const refusal = asRuleError(error);
    if (!refusal) logger.error(`${request.method} ${request.path} failed`, error);
    if (response.headersSent) return response.destroy();
    const fail = (status, body) => response.status(status).type("json").json({ success: false, error: body });
    if (!refusal)
      return fail(500, { code: "server_error", message: "The server had a fault. Try again soon." });

    const { kind = "invalid", code, message, fields, details } = refusal;
    if (details?.retryAfter) response.set("Retry-After", String(details.retryAfter));
    const hasFields = Object.keys(fields).length > 0;
    return fail(STATUS_OF_KIND[kind], { code, message, ...(hasFields && { fields }), ...details });
  };
}
