import { formatCount, parseOrRefuse, serverIdSchema } from "@practicum-logbook/domain";
import { z } from "zod";
import { notFound, Refusal } from "../utils/refusal.js";

/**
 * Parses a request's JSON body.
 * @param {z.ZodType} schema
 * @param {import("express").Request} request
 * @returns {any}
 */
export const bodyOf = (schema, request) => parseOrRefuse(schema, request.body ?? {});

/**
 * Parses a request's query. A parameter with no value counts as left out.
 * @param {z.ZodType} schema
 * @param {import("express").Request} request
 * @returns {any}
 */
export function queryOf(schema, request) {
  return parseOrRefuse(
    schema,
    Object.fromEntries(Object.entries(request.query).filter(([, value]) => value)),
  );
}

/**
 * The `:id` in a request's path. What can't be an id is not found.
 * @param {string} thing such as "entry"
 * @param {import("express").Request} request
 * @returns {string}
 */
export function idOf(thing, { params: { id } }) {
  if (!serverIdSchema.safeParse(id).success) throw notFound(thing);
  return id;
}

/**
 * Turns down a list that is too long, before any of it is looked at.
 * @param {unknown} list
 * @param {number} most
 */
export function assertAtMost(list, most) {
  if (!Array.isArray(list) || list.length <= most) return;
  throw new Refusal("tooLarge", "too_large", `Send at most ${formatCount(most)} items at a time.`);
}

/**
 * A `limit` in a query.
 * @param {number} most
 * @param {number} [usual]
 * @returns {z.ZodType}
 */
export const limitSchema = (most, usual = most) => z.coerce.number().int().min(1).max(most).default(usual);

/** A query with `head`. Any text will do: one that the server doesn't know leads to a reset, not an error. */
export const headSchema = z.object({ head: z.string().optional() });
