import { COORDINATORS, emailSchema } from "@practicum-logbook/domain";
import { Router } from "express";
import { z } from "zod";
import { allow } from "../middleware/auth.js";
import { reply } from "../middleware/envelope.js";
import { changeLogin, readPeople } from "../services/program/people.service.js";
import { bodyOf, idOf } from "./input.js";

const changeSchema = z.strictObject({ email: emailSchema.optional(), active: z.boolean().optional() });

/**
 * The coordinator's list of logins.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function peopleRoutes(context) {
  const coordinators = allow(context, COORDINATORS);
  return Router()
    .get(
      "/staff/people",
      coordinators,
      reply(({ user }) => readPeople(context, user)),
    )
    .patch(
      "/staff/people/:id",
      coordinators,
      reply((request) =>
        changeLogin(context, request.user, idOf("person", request), bodyOf(changeSchema, request)),
      ),
    );
}
