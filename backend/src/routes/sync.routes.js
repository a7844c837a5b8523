import {
  clientIdSchema,
  hashSchema,
  LIMITS,
  packedItemsSchema,
  receiptText,
  unpackItems,
  revisionSchema,
  stampSchema,
  STUDENTS,
} from "@practicum-logbook/domain";
import { Router } from "express";
import { z } from "zod";
import { allow } from "../middleware/auth.js";
import { reply, replyWithJson } from "../middleware/envelope.js";
import { jsonBody } from "../middleware/jsonBody.js";
import { largeCall } from "../middleware/largeCall.js";
import { pullChanges } from "../services/sync/pull.service.js";
import { deleteDraft, pushChanges } from "../services/sync/push.service.js";
import { compareContents } from "../services/sync/restores/compare.service.js";
import { sha256Hex } from "../utils/crypto.js";
import { assertAtMost, bodyOf, headSchema, limitSchema, queryOf } from "./input.js";

const pushSchema = z.object({ items: z.array(z.unknown()) });
const packedSchema = z.object({ packed: packedItemsSchema });
const marksSchema = headSchema.extend({ since: z.string().optional() });
const pullSchema = marksSchema.extend({
  limit: limitSchema(LIMITS.pullRecords),
  ahead: z.coerce.number().int().min(0).max(LIMITS.pullPagesAhead).default(0),
});
const compareSchema = z.object({
  records: z.array(z.object({ id: clientIdSchema, contentHash: hashSchema })),
});
const deleteSchema = headSchema.extend({
  changeId: clientIdSchema.optional(),
  revision: z.coerce.number().pipe(revisionSchema).optional(),
  at: stampSchema.optional(),
});

function itemsOf(request) {
  assertAtMost(request.body?.items, LIMITS.pushItems);
  return bodyOf(pushSchema, request).items;
}

function packedItemsOf(request) {
  assertAtMost(request.body.packed.changes?.rows, LIMITS.packedItems);
  return unpackItems(bodyOf(packedSchema, request).packed);
}

// The ids, which don't compress, would be nearly all of a long reply.
function withReceipt({ results, ...answer }) {
  if (!results) return answer;
  return {
    ...answer,
    results: results.map((result) => ({ ...result, id: undefined })),
    receipt: sha256Hex(receiptText(results)),
  };
}

/**
 * A student's push, pull and delete, and the comparison that follows a restore.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function syncRoutes(context) {
  const student = allow(context, STUDENTS);
  const deleting = (recordType) =>
    reply((request) =>
      deleteDraft(context, request.user, {
        ...queryOf(deleteSchema, request),
        recordType,
        format: request.format,
        id: request.params.id,
      }),
    );
  return Router()
    .post(
      "/sync/push",
      student,
      largeCall(
        LIMITS.pushBytes,
        jsonBody(LIMITS.pushBytes),
        reply(async (request) => {
          const send = (items) =>
            pushChanges(context, request.user, items, {
              ...queryOf(marksSchema, request),
              format: request.format,
            });
          const answer = request.body?.packed
            ? withReceipt(await send(packedItemsOf(request)))
            : await send(itemsOf(request));
          return answer.reset ? answer : { ...answer, takesPacked: true };
        }),
      ),
    )
    .get(
      "/sync/pull",
      student,
      largeCall(
        LIMITS.pullBytes,
        replyWithJson((request) =>
          pullChanges(context, request.user, { ...queryOf(pullSchema, request), format: request.format }),
        ),
      ),
    )
    .post(
      "/sync/compare",
      student,
      jsonBody(LIMITS.jsonBytes),
      reply((request) => {
        assertAtMost(request.body?.records, LIMITS.pushItems);
        return compareContents(context, request.user, bodyOf(compareSchema, request).records);
      }),
    )
    .delete("/entries/:id", student, deleting("entry"))
    .delete("/shifts/:id", student, deleting("shift"));
}
