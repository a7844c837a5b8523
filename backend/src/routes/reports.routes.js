import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import {
  dateSchema,
  FACULTY,
  MB,
  REPORTS,
  serverIdSchema,
  STAFF_STATUSES,
  textSchema,
} from "@practicum-logbook/domain";
import { Router } from "express";
import { z } from "zod";
import { allow } from "../middleware/auth.js";
import { largeCall } from "../middleware/largeCall.js";
import { notFound } from "../utils/refusal.js";
import { writeReport } from "../services/reports/report.service.js";
import { queryOf } from "./input.js";

// A report has no limit of its own. It is written a page at a time, and counts as this much while it is.
const REPORT_BYTES = 8 * MB;
// The next pages are written while the last are compressed.
const READ_AHEAD = { objectMode: false, highWaterMark: 2 * MB };

const FILTERS = {
  cohortId: serverIdSchema,
  studentId: serverIdSchema,
  placementId: serverIdSchema,
  siteName: textSchema("The site's name", 200),
  from: dateSchema,
  to: dateSchema,
  status: z.enum(STAFF_STATUSES),
};

// Strict, or a mistyped filter would hand over more than was meant.
function querySchemaOf({ filters, columns }) {
  const chosen = z.string().transform((list) => [...new Set(list.split(","))]);
  const shape = Object.fromEntries(filters.map((filter) => [filter, FILTERS[filter]]));
  return z
    .strictObject({ ...shape, columns: chosen.pipe(z.array(z.enum(Object.keys(columns)))) })
    .partial()
    .refine(({ from, to }) => !(to < from), { path: ["to"], error: "The last date is before the first." });
}

/**
 * Reports as CSV.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function reportRoutes(context) {
  return Router().get(
    "/staff/reports/:name",
    allow(context, FACULTY),
    largeCall(REPORT_BYTES, async (request, response) => {
      const { name } = request.params;
      if (!Object.hasOwn(REPORTS, name)) throw notFound("report");
      const query = queryOf(querySchemaOf(REPORTS[name]), request);
      const pages = Readable.from(writeReport(context, request.user, name, query), READ_AHEAD);
      try {
        // Iterating takes all the pages that wait as one piece, so that compression seldom waits for its turn.
        await pipeline(pages[Symbol.asyncIterator](), response.attachment(`${name}.csv`));
      } catch (error) {
        // Cancelling a download is no fault.
        if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
      }
    }),
  );
}
