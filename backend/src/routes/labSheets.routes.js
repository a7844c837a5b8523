import { FACULTY, LIMITS, serverIdSchema, stampSchema, textSchema } from "@practicum-logbook/domain";
import { Router } from "express";
import { z } from "zod";
import { allow } from "../middleware/auth.js";
import { replyOnce } from "../middleware/replyOnce.js";
import { signLabSheet } from "../services/signOff/labSheet.service.js";
import { bodyOf } from "./input.js";

const MOST_TICKS = 2000;

const sheetSchema = z.object({
  occurredAt: stampSchema,
  narrative: textSchema("The note", LIMITS.narrativeLength).default(""),
  again: z.boolean().default(false),
  students: z
    .array(z.object({ id: serverIdSchema, skillIds: z.array(serverIdSchema).min(1) }))
    .min(1, "Tick at least one student.")
    .refine(
      (students) => students.flatMap(({ skillIds }) => skillIds).length <= MOST_TICKS,
      "A lab sheet takes at most 2,000 ticks. Sign it in parts.",
    ),
});

/**
 * An instructor's one signature for a whole lab.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function labSheetRoutes(context) {
  return Router().post(
    "/staff/lab-sheets",
    allow(context, FACULTY),
    replyOnce(context, (request, once) => signLabSheet(once, request.user, bodyOf(sheetSchema, request))),
  );
}
