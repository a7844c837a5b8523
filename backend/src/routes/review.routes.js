import {
  answersSchema,
  CONTENT_FIELDS,
  dateSchema,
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
  textSchema,
  verdictSchema,
} from "@practicum-logbook/domain";
import { Router } from "express";
import { z } from "zod";
import { allow } from "../middleware/auth.js";
import { reply } from "../middleware/envelope.js";
import { replyOnce } from "../middleware/replyOnce.js";
import { correctEntry } from "../services/records/correction.service.js";
import { disownSignOff, listSignedInMyName } from "../services/signOff/ownSignOffs.service.js";
import { listForReview, listReviewChoices, signOffOnline } from "../services/records/review.service.js";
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
  skillId: optionalId,
  siteName: textSchema("The site's name", 200).optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  type: z.enum([...Object.keys(ENTRY_TYPES), "shift"]).optional(),
});
const ownSignOffsSchema = pageSchema(stampSchema, serverIdSchema);

const onlineSignOffSchema = verdictSchema.safeExtend({
  items: z
    .array(
      z.object({
        recordType: recordTypeSchema,
        recordId: serverIdSchema,
        revision: revisionSchema,
        answers: answersSchema,
      }),
    )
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
    .get(
      "/staff/review/choices",
      staff,
      reply(({ user }) => listReviewChoices(context, user)),
    )
    .post(
      "/staff/sign-offs",
      staff,
      replyOnce(context, (request, once) => {
        assertAtMost(request.body?.items, LIMITS.pushItems);
        return signOffOnline(once, request.user, bodyOf(onlineSignOffSchema, request));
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
      replyOnce(context, (request, once) =>
        correctEntry(once, request.user, idOf("entry", request), bodyOf(correctionSchema, request)),
      ),
    );
}
