import {
  COORDINATORS,
  FACULTY,
  LIMITS,
  oneOf,
  serverIdSchema,
  STAFF,
  STUDENT_STATES,
  textSchema,
} from "@practicum-logbook/domain";
import { Router } from "express";
import { z } from "zod";
import { allow } from "../middleware/auth.js";
import { reply } from "../middleware/envelope.js";
import { replyOnce } from "../middleware/replyOnce.js";
import { keepCohort } from "../services/program/cohort.service.js";
import { readAccreditation } from "../services/reports/accreditation.service.js";
import { readAttention } from "../services/reports/attention.service.js";
import { readOwnStudent, readOwnStudents } from "../services/reports/ownStudents.service.js";
import { readClassProgress } from "../services/reports/progress.service.js";
import { completeStudent, readStudent, reopenStudent } from "../services/reports/transcript.service.js";
import { bodyOf, idOf, queryOf } from "./input.js";

const cohortFilterSchema = z.object({ cohortId: serverIdSchema.optional() });
const progressSchema = cohortFilterSchema.extend({ state: oneOf(STUDENT_STATES).default("current") });
const completionSchema = z.object({ reason: textSchema("The reason", LIMITS.commentLength).nullish() });
const versionSchema = z.object({ skillListVersion: z.int32().min(1).nullable() });

/**
 * How students stand against the curriculum, which version applies to them, and their finishing.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function standingRoutes(context) {
  const faculty = allow(context, FACULTY);
  const coordinator = allow(context, COORDINATORS);
  const reading = (read, schema) => reply((request) => read(context, request.user, queryOf(schema, request)));
  return Router()
    .get("/staff/progress", faculty, reading(readClassProgress, progressSchema))
    .get(
      "/staff/my-students",
      allow(context, STAFF),
      reply(({ user }) => readOwnStudents(context, user)),
    )
    .get(
      "/staff/my-students/:id",
      allow(context, STAFF),
      reply((request) => readOwnStudent(context, request.user, idOf("student", request))),
    )
    .get("/staff/attention", faculty, reading(readAttention, cohortFilterSchema))
    .get("/staff/accreditation", faculty, reading(readAccreditation, cohortFilterSchema))
    .get(
      "/staff/students/:id",
      faculty,
      reply((request) => readStudent(context, request.user, idOf("student", request))),
    )
    .post(
      "/staff/students/:id/completion",
      coordinator,
      replyOnce(context, (request, once) => {
        const { reason } = bodyOf(completionSchema, request);
        return completeStudent(once, request.user, idOf("student", request), reason?.trim());
      }),
    )
    .delete(
      "/staff/students/:id/completion",
      coordinator,
      reply((request) => reopenStudent(context, request.user, idOf("student", request))),
    )
    .patch(
      "/staff/cohorts/:id",
      coordinator,
      reply((request) => {
        const { skillListVersion } = bodyOf(versionSchema, request);
        return keepCohort(context, request.user, idOf("cohort", request), skillListVersion);
      }),
    );
}
