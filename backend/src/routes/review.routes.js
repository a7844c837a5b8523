import {
  CONTENT_FIELDS,
  ENTRY_TYPES,
  entryContentSchema,
  FACULTY,
  LIMITS,
  recordTypeSchema,
  revisionSchema,
  scoreSchema,
  serverIdSchema,
  STAFF,
  stampSchema,
  verdictSchema,
} from "@practicum-logbook/domain";
import { Router } from "express";
import { z } from "zod";
import { allow } from "../middleware/auth.js";
import { reply } from "../middleware/envelope.js";
import { correctEntry } from "../services/records/correction.service.js";
import { disownSignOff, listSignedInMyName } from "../services/signOff/ownSignOffs.service.js";
import { listForReview, signOffOnline } from "../services/records/review.service.js";
import { assertAtMost, bodyOf, idOf, limitSchema, queryOf } from "./input.js";

const optionalId = serverIdSchema.optional();

const pageSchema = (...parts) =>
  z.object({
    limit: limitSchema(500, 100),
    after: z
      .string()
      .transform((text) => text.split("~"))
      .pipe(z.tuple(parts))
      .optional(),
  });

const reviewSchema = pageSchema(stampSchema, z.coerce.number().pipe(revisionSchema), serverIdSchema).extend({
  studentId: optionalId,
  placementId: optionalId,
  cohortId: optionalId,
  type: z.enum([...Object.keys(ENTRY_TYPES), "shift"]).optional(),
});
const ownSignOffsSchema = pageSchema(stampSchema, serverIdSchema);

const onlineSignOffSchema = verdictSchema.safeExtend({
  items: z
    .array(z.object({ recordType: recordTypeSchema, recordId: serverIdSchema, revision: revisionSchema }))
    .min(1, "Choose at least one item."),
});

// Without their defaults, so that a field that is left out stays as it is.
const correctableFields = CONTENT_FIELDS.entry.map((field) => {
  const schema = entryContentSchema.shape[field];
  return [field, (schema instanceof z.ZodDefault ? schema.unwrap() : schema).optional()];
});
const correctionSchema = z
  .object({
    ...Object.fromEntries(correctableFields),
    revision: revisionSchema,
    score: scoreSchema.nullish(),
  })
  .refine((body) => Object.keys(body).length > 1, "Send a score, or the fields to correct.");

/**
 * What staff do with students' work: review, decide, disown and correct.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function reviewRoutes(context) {
  const staff = allow(context, STAFF);
  return Router()
    .get(
      "/staff/review",
      staff,
      reply((request) => listForReview(context, request.user, queryOf(reviewSchema, request))),
    )
    .post(
      "/staff/sign-offs",
      staff,
      reply((request) => {
        assertAtMost(request.body?.items, LIMITS.pushItems);
        return signOffOnline(context, request.user, bodyOf(onlineSignOffSchema, request));
      }),
    )
    .get(
      "/staff/sign-offs",
      staff,
      reply((request) => listSignedInMyName(context, request.user, queryOf(ownSignOffsSchema, request))),
    )
    .post(
      "/staff/sign-offs/:id/disown",
      staff,
      reply((request) => disownSignOff(context, request.user, idOf("sign-off", request))),
    )
    .patch(
      "/staff/entries/:id",
      allow(context, FACULTY),
      reply((request) =>
        correctEntry(context, request.user, idOf("entry", request), bodyOf(correctionSchema, request)),
      ),
    );
}
