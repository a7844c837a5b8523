import { z } from "zod";
import { clientIdSchema, recordTypeSchema, revisionSchema, serverIdSchema, stampSchema } from "./fields.js";
import { entryContentSchema, mailSignOffSchema, shiftContentSchema, signOffSchema } from "./records.js";

const change = { id: clientIdSchema, at: stampSchema };
const status = z.enum(["draft", "submitted"], "A device may send only a draft or a submission.");

const recordChange = (recordType, contentSchema) =>
  z.object({
    ...change,
    recordType: z.literal(recordType),
    action: z.enum(["create", "edit", "submit"]),
    revision: revisionSchema,
    record: contentSchema.safeExtend({ status }),
  });

const action = z.enum(["create", "edit", "submit", "sign"]);

const writeSchema = z.discriminatedUnion("recordType", [
  recordChange("entry", entryContentSchema),
  recordChange("shift", shiftContentSchema),
  z.object({ ...change, recordType: z.literal("signOff"), action, record: signOffSchema }),
  z.object({
    ...change,
    recordType: z.literal("mailSignOff"),
    action: z.literal("sign"),
    record: mailSignOffSchema,
  }),
  z.object({
    ...change,
    recordType: z.literal("message"),
    action,
    record: z.object({ id: serverIdSchema, readAt: stampSchema }),
  }),
]);

const deletionSchema = z.object({
  ...change,
  recordType: recordTypeSchema,
  action: z.literal("delete"),
  revision: revisionSchema.optional(),
  record: z.object({ id: clientIdSchema }),
});

const withdrawalSchema = deletionSchema.extend({ action: z.literal("withdraw"), revision: revisionSchema });

/** What a phone hands back after a restore, beside entries and shifts: messages, and sign-offs that never counted. */
export const REMARK_TYPES = ["message", "signOff", "mailSignOff"];

// The seal vouches for the rest of the copy, which the server checks as it came.
const handBackSchema = z.object({
  ...change,
  recordType: z.enum([...recordTypeSchema.options, ...REMARK_TYPES]),
  action: z.literal("restore"),
  record: z.object({ id: clientIdSchema, seal: z.string() }),
});

const BY_ACTION = new Map([
  ["delete", deletionSchema],
  ["withdraw", withdrawalSchema],
  ["restore", handBackSchema],
]);

/**
 * The schema for one item of a push. Items are parsed one by one, so that a bad one fails alone.
 * @param {unknown} item
 * @returns {z.ZodType}
 */
export function pushItemSchemaFor(item) {
  return BY_ACTION.get(item?.action) ?? writeSchema;
}
