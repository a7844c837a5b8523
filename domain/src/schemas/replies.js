import { z } from "zod";
import { curriculumShape, placementRuleShape, skillRuleShape } from "../curriculum/schemas.js";
import { KINDS } from "../kinds/index.js";
import { mapValues } from "../utils/mapValues.js";
import { hashSchema, orNull, revisionSchema, scoreSchema, serverIdSchema } from "./fields.js";
import { orUnset } from "./records.js";

// What a client accepts from the server. Content was checked on its way in, so only its shape is here.
// A later server may bring new values, and refusing one would fail every pull from then on.

const text = z.string();
const optionalText = orNull(text);

export const failureSchema = z.object({
  success: z.literal(false),
  error: z.object({ code: text, message: text }),
});

const signOffSchema = z.object({
  id: text,
  preceptorId: text,
  preceptorName: text,
  decision: text,
  comment: text,
  answers: z.record(text, z.union([z.number(), z.boolean(), text])).nullish(),
  signedAt: text,
  checkedAt: text.optional(),
  signatureId: orNull(hashSchema),
  channel: text,
  verified: z.boolean(),
  disownedAt: optionalText,
  // The approval that this rejection overrules.
  overrules: text.nullish(),
});

const serverFields = {
  id: text,
  status: text,
  revision: revisionSchema,
  updatedAt: text,
  signOffs: z.array(signOffSchema),
  // Set while a request to sign by e-mail is open.
  awaiting: z.object({ name: text, email: text, state: text }).nullish(),
  // `signOffId` marks the change that a sign-off's decision caused.
  history: z.array(z.object({ status: text, at: text, actorName: text, signOffId: text.nullish() })),
};

function anyValueLike(unset) {
  if (Array.isArray(unset)) return z.array(text);
  return { boolean: z.boolean(), number: z.number() }[typeof unset] ?? text;
}

// Parsing drops and reorders fields, and a seal is good only for the copy as it came. That is kept as `sealed`.
// Not a spread, whose result V8 reads three times as slowly once a key is added to it.
const keepSealed = (copy) => (copy?.seal ? Object.assign({}, copy, { sealed: copy }) : copy);

const copySchemaOf = ({ fields }, more) =>
  z.preprocess(
    keepSealed,
    z.object({
      ...more,
      sealed: z.unknown().optional(),
      ...serverFields,
      ...mapValues(fields, (field) => orUnset(field, field.received ?? anyValueLike(field.unset))),
    }),
  );

export const entryCopySchema = copySchemaOf(KINDS.entry, {
  score: orNull(scoreSchema),
  redactions: z.array(z.object({ id: text, at: text })).nullish(),
});
const shiftCopySchema = copySchemaOf(KINDS.shift);

const messageSchema = z.object({
  id: text,
  kind: text,
  title: text,
  body: text,
  entryId: optionalText,
  shiftId: optionalText,
  // Set when the message carries a sign-off's comment.
  signOffId: optionalText,
  // Set when it is about several records.
  recordIds: z.array(text).nullish(),
  redactionId: text.nullish(),
  authorName: optionalText,
  sentAt: text,
  readAt: optionalText,
  sealed: z.unknown().optional(),
});

export const referenceSchema = z.object({
  profile: z.object({
    id: serverIdSchema,
    name: text,
    email: text,
    programId: text,
    cohortId: optionalText,
    cohortName: optionalText,
    program: z.object({ id: text, name: text, disciplineName: text }),
  }),
  placements: z.array(
    z.object({
      id: text,
      siteName: text,
      siteType: text,
      startDate: text,
      endDate: text,
      preceptorIds: z.array(text),
      ...placementRuleShape,
    }),
  ),
  preceptors: z.array(
    z.object({
      id: text,
      name: text,
      email: optionalText,
      role: text,
      placementIds: z.array(text),
      hasPin: z.boolean(),
      lockedUntil: optionalText,
    }),
  ),
  // Those who signed for this student with no PIN, latest first.
  mailSigners: z.array(z.object({ name: text, email: text })).default([]),
  skills: z.array(
    z.object({
      id: text,
      code: text,
      title: text,
      category: text,
      requiredCount: z.int().min(1),
      version: z.int(),
      retired: z.boolean(),
      ...skillRuleShape,
    }),
  ),
  ...curriculumShape,
  skillListVersion: z.int(),
  earlierCopies: z.array(z.object({ id: text, originalId: text })).default([]),
  // Rejections that never counted, as under a wrong PIN. One by e-mail has `signerEmail` and no `preceptorId`.
  unconfirmedRejections: z
    .array(
      signOffSchema
        .pick({
          id: true,
          preceptorName: true,
          decision: true,
          comment: true,
          answers: true,
          signedAt: true,
          signatureId: true,
        })
        .extend({
          recordId: text,
          contentHash: text,
          preceptorId: text.optional(),
          signerEmail: text.optional(),
        }),
    )
    .default([]),
  // Sealed copies of deleted entries that were redacted. They are kept as they came.
  remains: z.array(z.record(text, z.unknown())).default([]),
  pinKey: z.object({ id: text, publicKey: hashSchema }),
});

export const tokensSchema = z.object({ sessionToken: text, refreshToken: text });

/** A student's reply also holds the fields of `referenceSchema`. */
export const signInReplySchema = tokensSchema
  .extend({ user: z.object({ id: serverIdSchema, name: text, email: text, role: text }) })
  .loose();

const resultSchema = z.object({
  id: text,
  result: z.enum(["accepted", "conflict", "pin_failed", "refused"]),
  revision: revisionSchema.nullish(),
  updatedAt: text.nullish(),
  record: z.union([entryCopySchema, shiftCopySchema]).nullish(),
  // Always with `refused`; with `pin_failed` it says why the sign-off was discarded.
  error: z.object({ code: text, message: text }).nullish(),
});

const orReset = (shape) =>
  z.union([z.object({ reset: z.literal(true) }), z.object({ ...shape, head: text })]);

// `cursor` and `serverTime` come when a pull would bring the caller nothing but what it has just pushed.
const pushFields = {
  takesPacked: z.boolean().optional(),
  cursor: text.nullish(),
  serverTime: text.nullish(),
};
export const pushReplySchema = orReset({ ...pushFields, results: z.array(resultSchema) });
export const packedReplySchema = orReset({
  ...pushFields,
  results: z.array(resultSchema.omit({ id: true })),
  receipt: hashSchema,
});
export const deleteReplySchema = orReset(resultSchema.shape);
export const uploadReplySchema = orReset({ files: z.array(z.object({ id: hashSchema })) });
// `head` comes with a photo's last piece.
export const pieceReplySchema = z.object({
  received: z.int().min(0),
  head: text.optional(),
  reset: z.boolean().optional(),
});
export const signaturesReplySchema = z.object({
  signatures: z.array(z.object({ id: hashSchema, svg: text })),
});
const correctionSchema = z.object({ at: text, fields: z.array(text), before: text, writtenAt: text });
export const compareReplySchema = z.object({
  records: z.array(
    z.object({
      id: text,
      held: z.boolean(),
      writtenAt: optionalText,
      corrections: z.array(correctionSchema).default([]),
    }),
  ),
});
export const missingFilesReplySchema = z.object({ missing: z.array(hashSchema) });

export const pullReplySchema = z.object({
  cursor: text,
  head: text,
  more: z.boolean(),
  ahead: z.array(text).optional(),
  reset: z.boolean(),
  serverTime: text,
  skillListVersion: z.int(),
  entries: z.array(entryCopySchema),
  shifts: z.array(shiftCopySchema),
  messages: z.array(z.preprocess(keepSealed, messageSchema)),
  deleted: z.array(z.object({ recordType: text, recordId: text })),
  reference: referenceSchema.nullable(),
  // With `reference`: sealed copies of the sign-offs that will never count. They are kept as they came.
  uncounted: z.array(z.object({ recordType: text, record: z.record(text, z.unknown()) })).optional(),
});
