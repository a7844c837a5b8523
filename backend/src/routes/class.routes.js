import { parseOrRefuse, recordTypeSchema, serverIdSchema, STAFF_STATUSES } from "@practicum-logbook/domain";
import { Router } from "express";
import { z } from "zod";
import { allow, FACULTY } from "../middleware/auth.js";
import { reply } from "../middleware/envelope.js";
import { readProgram, readSkillList } from "../services/program.service.js";
import { readClassProgress } from "../services/progress.service.js";
import { readStudent, readStudentEvents, readStudentRecords } from "../services/student.service.js";

const BAD_CURSOR = "Pass the last page's `next` as `after`.";

const numberSchema = (message) =>
  z
    .string()
    .regex(/^\d{1,9}$/, message)
    .transform(Number);
const progressSchema = z.object({ cohortId: serverIdSchema.optional() });
const eventsSchema = z.object({
  after: numberSchema(BAD_CURSOR)
    .transform((seq) => ({ seq }))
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
 * What instructors and coordinators read: the program, the class, and one student's record.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function classRoutes(context) {
  const router = Router();
  const get = (path, produce) => router.get(path, allow(context, FACULTY), reply(produce));
  const studentIn = (params) => parseOrRefuse(serverIdSchema, params.id);

  get("/staff/program", ({ user }) => readProgram(context, user));
  get("/staff/skill-lists/:version", ({ user, params }) =>
    readSkillList(context, user, parseOrRefuse(numberSchema("A version is a whole number."), params.version)),
  );
  get("/staff/progress", ({ user, query }) =>
    readClassProgress(context, user, parseOrRefuse(progressSchema, query)),
  );
  get("/staff/students/:id", ({ user, params }) => readStudent(context, user, studentIn(params)));
  get("/staff/students/:id/records", ({ user, params, query }) => {
    const { after, ...filters } = parseOrRefuse(recordsSchema, query);
    return readStudentRecords(context, user, { ...filters, studentId: studentIn(params) }, after);
  });
  get("/staff/students/:id/events", ({ user, params, query }) =>
    readStudentEvents(context, user, studentIn(params), parseOrRefuse(eventsSchema, query).after),
  );
  return router;
}
