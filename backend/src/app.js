import { constants } from "node:zlib";
import compression from "compression";
import express from "express";
import helmet from "helmet";
import morgan from "morgan";
import { accountLimit } from "./middleware/accountLimit.js";
import { answerErrors, unknownRoute } from "./middleware/envelope.js";
import { exchangeFormats } from "./middleware/format.js";
import { jsonBody } from "./middleware/jsonBody.js";
import { BULK_ROUTES, ROUTES } from "./routes/index.js";

// The query is left out: it can hold an address or a search.
const requestLine = (tokens, request, response) =>
  [
    request.method,
    request.originalUrl.split("?", 1)[0],
    tokens.status(request, response) ?? "dropped",
    `${tokens["total-time"](request, response, 0) ?? "-"} ms`,
  ].join(" ");

/**
 * Makes the Express app.
 * @param {import("./context.js").Context} context
 * @param {{ before?: import("express").RequestHandler[] }} [options] handlers to run ahead of the API
 * @returns {import("express").Express}
 */
export function createApp(context, { before = [] } = {}) {
  const { settings, logger } = context;
  const app = express();
  app.set("trust proxy", settings.trustedProxies);
  // No API reply may be cached, so hashing it for an ETag would be wasted.
  app.set("etag", false);
  app.locals.accountLimit = accountLimit(context);
  app.locals.bytesInFlight = new Map();
  app.use(
    morgan(requestLine, { stream: { write: (line) => logger.info(line.trimEnd()) } }),
    helmet(),
    // The lowest levels save most of the bytes in a fraction of the time.
    compression({
      level: constants.Z_BEST_SPEED,
      chunkSize: 256 * 1024,
      brotli: { chunkSize: 256 * 1024, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    }),
    exchangeFormats,
    ...before,
    ...BULK_ROUTES.map((routes) => routes(context)),
    jsonBody(),
    ...ROUTES.map((routes) => routes(context)),
    unknownRoute,
    answerErrors(context),
  );
  return app;
}
