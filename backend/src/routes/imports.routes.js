import {
  COORDINATORS,
  DATE_ORDERS,
  IMPORT_LIMITS,
  oneOf,
  parseOrRefuse,
  RuleError,
} from "@practicum-logbook/domain";
import express, { Router } from "express";
import { z } from "zod";
import { allow } from "../middleware/auth.js";
import { reply } from "../middleware/envelope.js";
import { largeCall } from "../middleware/largeCall.js";
import { replyOnce } from "../middleware/replyOnce.js";
import { importSheet } from "../services/program/import.service.js";

// Strict, or a mistyped `dryRun` would import for real.
const optionsSchema = z.strictObject({
  dryRun: z.stringbool().optional(),
  keepCohorts: z.stringbool().optional(),
  dateOrder: oneOf(DATE_ORDERS).optional(),
});

const optionsOf = ({ query }) => parseOrRefuse(optionsSchema, query);

function importBody(request, context) {
  if (request.is("multipart"))
    throw new RuleError("invalid", "Send the CSV file itself as the body, not a form.");
  const { user, params, body = Buffer.alloc(0) } = request;
  return importSheet(context, user, params.kind, body, optionsOf(request));
}

/**
 * Imports of spreadsheets. The body is the file, whatever type it claims to be.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function importRoutes(context) {
  // A dry run changes nothing, so it leaves its key for the import that follows.
  const preview = reply((request) => importBody(request, context));
  const apply = replyOnce(context, importBody);
  return Router().post(
    "/staff/imports/:kind",
    allow(context, COORDINATORS),
    largeCall(
      IMPORT_LIMITS.bytes,
      express.raw({ type: () => true, limit: IMPORT_LIMITS.bytes }),
      (request, response) => (optionsOf(request).dryRun ? preview : apply)(request, response),
    ),
  );
}
