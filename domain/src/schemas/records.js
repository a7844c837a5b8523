import { z } from "zod";
import { LIMITS } from "../limits.js";
import { parsePinProof } from "../pinProof.js";
import { AGE_BANDS, DECISIONS, ENTRY_ROLES, ENTRY_TYPES, SEXES } from "../vocabulary.js";
import {
  clientIdSchema,
  hashSchema,
  oneOf,
  orNull,
  serverIdSchema,
  stampSchema,
  textSchema,
} from "./fields.js";

// What a student's device may write. These check shape and length only, so an incomplete draft passes.

export const entryContentSchema = z.object({
  id: clientIdSchema,
  placementId: orNull(serverIdSchema),
  type: oneOf(ENTRY_TYPES),
  skillId: orNull(serverIdSchema),
  occurredAt: orNull(stampSchema),
  role: orNull(oneOf(ENTRY_ROLES)),
  patientAgeBand: orNull(oneOf(AGE_BANDS)),
  patientSex: orNull(oneOf(SEXES)),
  narrative: textSchema("The narrative", LIMITS.narrativeLength).default(""),
  photoIds: z
    .array(hashSchema)
    .max(LIMITS.photosPerEntry, `An entry takes at most ${LIMITS.photosPerEntry} photos.`)
    .default([]),
});

export const shiftContentSchema = z
  .object({
    id: clientIdSchema,
    placementId: orNull(serverIdSchema),
    start: stampSchema,
    end: orNull(stampSchema),
    absenceReason: orNull(textSchema("The reason", LIMITS.absenceReasonLength)),
  })
  .refine(({ start, end }) => !end || !(Date.parse(end) < Date.parse(start)), {
    path: ["end"],
    error: "The end must be after the start.",
  });

export const CONTENT_SCHEMAS = { entry: entryContentSchema, shift: shiftContentSchema };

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
    signedAt: stampSchema,
    signatureId: hashSchema,
    contentHash: hashSchema,
    pinProof: z.string().refine(parsePinProof, "The PIN proof is malformed."),
  })
  .refine(({ entryId, shiftId }) => !entryId !== !shiftId, "A sign-off names one entry or one shift.");
