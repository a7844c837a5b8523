import {
  COORDINATORS,
  dateSchema,
  oneOf,
  serverIdSchema,
  SITE_TYPES,
  textSchema,
} from "@practicum-logbook/domain";
import { Router } from "express";
import { z } from "zod";
import { allow } from "../middleware/auth.js";
import { reply } from "../middleware/envelope.js";
import { replyOnce } from "../middleware/replyOnce.js";
import { addSitePreceptor, mergePlacement, savePlacement } from "../services/program/byHand.service.js";
import { removePlacement } from "../services/program/placement.service.js";
import { bodyOf, idOf, queryOf } from "./input.js";

const siteNameSchema = textSchema("The site's name", 200).regex(/\S/, "Enter the site's name.");
const detailsSchema = z.strictObject({
  siteName: siteNameSchema,
  siteType: oneOf(SITE_TYPES),
  startDate: dateSchema,
  endDate: dateSchema,
  preceptorIds: z.array(serverIdSchema).max(100).optional(),
  tags: z.array(textSchema("A tag", 40)).max(20).optional(),
  simulated: z.boolean().optional(),
});
const newSchema = detailsSchema.extend({ studentId: serverIdSchema });
const changeSchema = detailsSchema.partial();
const optionsSchema = z.strictObject({ dryRun: z.stringbool().optional() });
const mergeSchema = z.object({ intoId: serverIdSchema });
const sitePreceptorSchema = z.object({ siteName: siteNameSchema, preceptorId: serverIdSchema });

/**
 * Adding, mending and removing placements with no file.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function placementRoutes(context) {
  const coordinator = allow(context, COORDINATORS);
  const placementOf = (request) => idOf("placement", request);
  const once = (change) => replyOnce(context, (request, within) => change(within, request.user, request));
  return Router()
    .post(
      "/staff/placements",
      coordinator,
      once((within, user, request) => savePlacement(within, user, bodyOf(newSchema, request), {})),
    )
    .patch(
      "/staff/placements/:id",
      coordinator,
      reply((request) => {
        const given = { ...bodyOf(changeSchema, request), id: placementOf(request) };
        return savePlacement(context, request.user, given, queryOf(optionsSchema, request));
      }),
    )
    .post(
      "/staff/placements/:id/merge",
      coordinator,
      once((within, user, request) =>
        mergePlacement(within, user, placementOf(request), bodyOf(mergeSchema, request).intoId),
      ),
    )
    .delete(
      "/staff/placements/:id",
      coordinator,
      once((within, user, request) => removePlacement(within, user, placementOf(request))),
    )
    .post(
      "/staff/site-preceptors",
      coordinator,
      once((within, user, request) => addSitePreceptor(within, user, bodyOf(sitePreceptorSchema, request))),
    );
}
