import {
  entryContentSchema,
  FACULTY,
  LIMITS,
  recordTypeSchema,
  revisionSchema,
  serverIdSchema,
  textSchema,
} from "@practicum-logbook/domain";
import { Router } from "express";
import { z } from "zod";
import { allow } from "../middleware/auth.js";
import { replyOnce } from "../middleware/replyOnce.js";
import { overrule } from "../services/records/overruling.service.js";
import { redactEntry } from "../services/records/redaction.service.js";
import { eraseTraces } from "../services/records/traces.js";
import { bodyOf } from "./input.js";

const reasonSchema = textSchema("The reason", LIMITS.commentLength).refine(
  (text) => text.trim(),
  "Say why. The student is shown your reason.",
);

const overrulingSchema = z.object({
  recordType: recordTypeSchema,
  recordId: serverIdSchema,
  revision: revisionSchema,
  comment: reasonSchema,
});

// Without their defaults, so that leaving one out can't remove it all.
const { narrative, photoIds } = entryContentSchema.shape;
const redactionSchema = z.object({
  entryId: serverIdSchema,
  revision: revisionSchema.nullish(),
  signOffId: serverIdSchema.nullish(),
  narrative: narrative.unwrap(),
  photoIds: photoIds.unwrap(),
  reason: reasonSchema,
});

/**
 * How faculty put a record right after it was signed.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function rulingRoutes(context) {
  const faculty = allow(context, FACULTY);
  return Router()
    .post(
      "/staff/overrulings",
      faculty,
      replyOnce(context, (request, once) => overrule(once, request.user, bodyOf(overrulingSchema, request))),
    )
    .post(
      "/staff/redactions",
      faculty,
      replyOnce(
        context,
        (request, once) => redactEntry(once, request.user, bodyOf(redactionSchema, request)),
        () => eraseTraces(context),
      ),
    );
}
