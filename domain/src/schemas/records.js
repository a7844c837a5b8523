import { z } from "zod";
import { answersSchema } from "../answers.js";
import { forEachKind } from "../kinds/index.js";
import { LIMITS } from "../limits.js";
import { mapValues } from "../mapValues.js";
import { parsePinProof } from "../pinProof.js";
import { DECISIONS } from "../vocabulary.js";
import {
  clientIdSchema,
  hashSchema,
  oneOf,
  orNull,
  serverIdSchema,
  stampSchema,
  textSchema,
} from "./fields.js";

/**
 * A field's schema, given that of a value which is set.
 * @param {import("../kinds/index.js").Field} field
 * @param {z.ZodType} schema
 * @returns {z.ZodType} it fills in format 1's fields, and leaves an unset later one as it came
 */
export function orUnset({ format, unset }, schema) {
  if (format > 1) return schema.nullish();
  if (unset === undefined) return schema;
  return unset === null ? orNull(schema) : schema.default(unset);
}

/** What a student's device may write. These check shape and length only, so an incomplete draft passes. */
export const CONTENT_SCHEMAS = forEachKind(({ fields, rules }) =>
  rules.reduce(
    (schema, { holds, ...fault }) => schema.refine(holds, fault),
    z.object({ id: clientIdSchema, ...mapValues(fields, (field) => orUnset(field, field.schema)) }),
  ),
);

export const { entry: entryContentSchema, shift: shiftContentSchema } = CONTENT_SCHEMAS;

/** A preceptor's verdict, on the phone or online. Add fields with `safeExtend`, which keeps its rule. */
export const verdictSchema = z
  .object({
    decision: oneOf(DECISIONS),
    comment: textSchema("The comment", LIMITS.commentLength).default(""),
  })
  .refine(({ decision, comment }) => decision !== "reject" || comment.trim() !== "", {
    path: ["comment"],
    error: "Say why you are rejecting this, so that the student can fix it.",
  });

export const signOffSchema = verdictSchema
  .safeExtend({
    id: clientIdSchema,
    entryId: orNull(clientIdSchema),
    shiftId: orNull(clientIdSchema),
    preceptorId: serverIdSchema,
    answers: answersSchema,
    signedAt: stampSchema,
    signatureId: hashSchema,
    contentHash: hashSchema,
    pinProof: z.string().refine(parsePinProof, "The PIN proof is malformed."),
  })
  .refine(({ entryId, shiftId }) => !entryId !== !shiftId, "A sign-off names one entry or one shift.");
