import { COORDINATORS, emailSchema, STAFF, STUDENTS, textSchema } from "@practicum-logbook/domain";
import { Router } from "express";
import { z } from "zod";
import { allow } from "../middleware/auth.js";
import { reply } from "../middleware/envelope.js";
import { replyOnce } from "../middleware/replyOnce.js";
import { addPerson, changePerson } from "../services/program/byHand.service.js";
import { inviteAgain, readPeople } from "../services/program/people.service.js";
import { removeCohort, removePerson } from "../services/program/removal.service.js";
import { bodyOf, idOf } from "./input.js";

const personSchema = z.strictObject({
  name: textSchema("The name", 200).regex(/\S/, "Enter their name."),
  familyName: textSchema("The family name", 100).nullish(),
  email: emailSchema,
  role: z.enum([...STUDENTS, ...STAFF]),
  cohortName: textSchema("The cohort's name", 120).nullish(),
});
const changeSchema = personSchema.extend({ active: z.boolean() }).partial();

/**
 * The coordinator's people and cohorts.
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
    .post(
      "/staff/people",
      coordinators,
      replyOnce(context, (request, once) => addPerson(once, request.user, bodyOf(personSchema, request))),
    )
    .post(
      "/staff/people/:id/invitation",
      coordinators,
      replyOnce(context, (request, once) => inviteAgain(once, request.user, idOf("person", request))),
    )
    .delete(
      "/staff/people/:id",
      coordinators,
      replyOnce(context, (request, once) => removePerson(once, request.user, idOf("person", request))),
    )
    .delete(
      "/staff/cohorts/:id",
      coordinators,
      replyOnce(context, (request, once) => removeCohort(once, request.user, idOf("cohort", request))),
    )
    .patch(
      "/staff/people/:id",
      coordinators,
      reply((request) =>
        changePerson(context, request.user, idOf("person", request), bodyOf(changeSchema, request)),
      ),
    );
}
