import { FORMAT_HEADER, readFormat, RECORD_FORMAT, RuleError } from "@practicum-logbook/domain";

/**
 * Names the server's record format in every reply, and puts the caller's in `request.format`.
 * @type {import("express").RequestHandler}
 */
export function exchangeFormats(request, response, next) {
  response.set(FORMAT_HEADER, String(RECORD_FORMAT));
  request.format = readFormat(request.get(FORMAT_HEADER));
  if (request.format === null) {
    throw new RuleError(
      "invalid",
      `The ${FORMAT_HEADER} header must be one whole number, such as ${RECORD_FORMAT}.`,
    );
  }
  next();
}
