import {
  COORDINATORS,
  DATE_ORDERS,
  IMPORT_LIMITS,
  oneOf,
  parseOrRefuse,
  RuleError,
  textSchema,
} from "@practicum-logbook/domain";
import express, { Router } from "express";
import { z } from "zod";
import { allow } from "../middleware/auth.js";
import { reply } from "../middleware/envelope.js";
import { largeCall } from "../middleware/largeCall.js";
import { replyOnce } from "../middleware/replyOnce.js";
import { openTables } from "../services/program/imports/files/sheet.js";
import { importSheet } from "../services/program/import.service.js";

const words = z.string().max(200);
const choicesSchema = z.strictObject({
  sheet: words.optional(),
  columns: z.record(words, words.nullable()).optional(),
  only: z.object({ heading: words, value: words }).nullish(),
  values: z.record(words, z.record(words, textSchema("A value", 200))).optional(),
});

function fromJson(text, { issues }) {
  try {
    return JSON.parse(text);
  } catch {
    issues.push({ code: "custom", input: text, message: "Send choices as JSON." });
    return z.NEVER;
  }
}

// Strict, or a mistyped `dryRun` would import for real.
const optionsSchema = z.strictObject({
  dryRun: z.stringbool().optional(),
  keepCohorts: z.stringbool().optional(),
  choices: z.string().transform(fromJson).pipe(choicesSchema).optional(),
  dateOrder: oneOf(DATE_ORDERS).optional(),
});

const optionsOf = ({ query }) => parseOrRefuse(optionsSchema, query);

function importTables(request, context) {
  return importSheet(context, request.user, request.params.kind, request.tables, optionsOf(request));
}

/**
 * Imports of spreadsheets. The body is the file, whatever type it claims to be.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function importRoutes(context) {
  // A dry run changes nothing, so it leaves its key for the import that follows.
  const preview = reply((request) => importTables(request, context));
  const apply = replyOnce(context, importTables);
  return Router().post(
    "/staff/imports/:kind",
    allow(context, COORDINATORS),
    largeCall(
      IMPORT_LIMITS.bytes,
      express.raw({ type: () => true, limit: IMPORT_LIMITS.bytes }),
      async (request, response) => {
        if (request.is("multipart"))
          throw new RuleError("invalid", "Send the file itself as the body, not a form.");
        const answer = optionsOf(request).dryRun ? preview : apply;
        // Before any transaction opens, since a workbook can take a second.
        request.tables = await openTables(request.body ?? Buffer.alloc(0));
        await answer(request, response);
      },
    ),
  );
}
