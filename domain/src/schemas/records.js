import { z } from "zod";
import { answersOf, answersSchema } from "../signOff/answers.js";
import { forEachKind } from "../kinds/index.js";
import { LIMITS } from "../limits.js";
import { mapValues } from "../utils/mapValues.js";
import { parsePinProof } from "../signOff/pinProof.js";
import { DECISIONS } from "../vocabulary.js";
import {
  clientIdSchema,
  emailSchema,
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

const commentSchema = textSchema("The comment", LIMITS.commentLength);
const explainsRejection = ({ decision, comment }) => decision !== "reject" || comment.trim() !== "";
const UNEXPLAINED = {
  path: ["comment"],
  error: "Say why you are rejecting this, so that the student can fix it.",
};
const namesOneRecord = ({ entryId, shiftId }) => !entryId !== !shiftId;
const NOT_ONE_RECORD = "A sign-off names one entry or one shift.";

/** A preceptor's verdict, on the phone or online. Add fields with `safeExtend`, which keeps its rule. */
export const verdictSchema = z
  .object({ decision: oneOf(DECISIONS), comment: commentSchema.default("") })
  .refine(explainsRejection, UNEXPLAINED);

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
  .refine(namesOneRecord, NOT_ONE_RECORD);

/** The name that someone types to sign with no PIN. It is one line, since it goes into mail. */
export const signerNameSchema = textSchema("The name", 200)
  .overwrite((name) => name.replace(/\s+/g, " ").trim())
  .refine((name) => /\p{L}/u.test(name), "Enter the signer's full name.");

/** Who signs with no PIN. */
export const mailSignerSchema = z.object({ name: signerNameSchema, email: emailSchema });

/** A sign-off that its signer has yet to confirm from a mailed link. With no decision, it only asks for one. */
export const mailSignOffSchema = mailSignerSchema
  .extend({
    id: clientIdSchema,
    sittingId: clientIdSchema,
    entryId: orNull(clientIdSchema),
    shiftId: orNull(clientIdSchema),
    contentHash: hashSchema,
    signedAt: stampSchema,
    decision: orNull(oneOf(DECISIONS)),
    comment: commentSchema.nullish().transform((comment) => comment ?? ""),
    answers: answersSchema,
    signatureId: orNull(hashSchema),
  })
  .refine(namesOneRecord, NOT_ONE_RECORD)
  .refine(explainsRejection, UNEXPLAINED)
  .refine(
    (item) => (item.decision ? item.signatureId : !item.signatureId && !item.comment && !answersOf(item)),
    "A decision needs a signature, and a request with no decision has no signature, comment or answers.",
  );
