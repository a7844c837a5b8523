import {
  FACULTY,
  parseOrRefuse,
  recordTypeSchema,
  serverIdSchema,
  STAFF_STATUSES,
  stampSchema,
} from "@practicum-logbook/domain";
import { Router } from "express";
import { z } from "zod";
import { allow } from "../middleware/auth.js";
import { reply } from "../middleware/envelope.js";
import { checkAuditTrail } from "../services/audit/audit.service.js";
import { readVersion } from "../services/program/curriculum.service.js";
import { readProgram } from "../services/program/program.service.js";
import {
  readStudentEvaluations,
  readStudentEvents,
  readStudentRecords,
  readStudentRejections,
} from "../services/reports/student.service.js";
import { idOf, queryOf } from "./input.js";

const BAD_CURSOR = "Pass the last page's `next` as `after`.";

const numberSchema = (message) =>
  z
    .string()
    .regex(/^\d{1,9}$/, message)
    .transform(Number);
const auditSchema = z.object({ studentId: serverIdSchema.optional(), after: serverIdSchema.optional() });
const eventsSchema = z.object({
  after: numberSchema(BAD_CURSOR)
    .transform((seq) => ({ seq }))
    .optional(),
});

const signOffsSchema = z.object({
  after: z
    .string()
    .transform((cursor) => cursor.split("~"))
    .pipe(z.tuple([stampSchema, serverIdSchema], BAD_CURSOR))
    .optional(),
});

const recordsSchema = z.object({
  recordType: recordTypeSchema.default("entry"),
  status: z.enum(STAFF_STATUSES).optional(),
  after: z
    .string()
    .regex(/^-?\d{1,15}\.[\w-]{21}$/, BAD_CURSOR)
    .transform((cursor) => cursor.split("."))
    .transform(([startMs, id]) => ({ startMs: Number(startMs), id }))
    .optional(),
});

/**
 * What instructors and coordinators read: the program, one student's records, and the audit trail.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function classRoutes(context) {
  const router = Router();
  const get = (path, produce) => router.get(path, allow(context, FACULTY), reply(produce));

  get("/staff/program", ({ user }) => readProgram(context, user));
  get("/staff/skill-lists/:version", ({ user, params }) =>
    readVersion(context, user, parseOrRefuse(numberSchema("A version is a whole number."), params.version)),
  );
  get("/staff/students/:id/records", (request) => {
    const { after, ...filters } = queryOf(recordsSchema, request);
    return readStudentRecords(
      context,
      request.user,
      { ...filters, studentId: idOf("student", request) },
      after,
    );
  });
  const signOffsBy = (read) => (request) =>
    read(context, request.user, idOf("student", request), queryOf(signOffsSchema, request).after);
  get("/staff/students/:id/rejections", signOffsBy(readStudentRejections));
  get("/staff/students/:id/evaluations", signOffsBy(readStudentEvaluations));
  get("/staff/students/:id/events", (request) =>
    readStudentEvents(context, request.user, idOf("student", request), queryOf(eventsSchema, request).after),
  );
  get("/staff/audit/check", (request) =>
    checkAuditTrail(context, request.user, queryOf(auditSchema, request)),
  );
  return router;
}
