import fc from "fast-check";
import { z } from "zod";

/** @typedef {{ path: (string | number)[], types: Set<string> | null }} Field `types` is `null` if it takes anything */

const SEED = 20270302;
const ANY_KEY = "key";

// The usual troublemakers, then seeded values of any shape.
const VALUES = JSON.parse(
  JSON.stringify([
    ...[null, true, 300_000_000, 0.5, "\u0000", [], [[{}]], {}, { length: 30_000_000 }, { toString: 1 }],
    ...fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed: SEED, numRuns: 4 }),
  ]),
);

function typeOf(value) {
  if (value === null) return "null";
  return Array.isArray(value) ? "array" : typeof value;
}

// A list that has its length checked first takes what the second half of its pipe does.
function lookPastChecks({ zodSchema, jsonSchema }) {
  if (zodSchema.in instanceof z.ZodCustom) Object.assign(jsonSchema, describe(zodSchema.out));
}

const describe = (schema) =>
  z.toJSONSchema(schema, { io: "input", unrepresentable: "any", override: lookPastChecks });

const branchesOf = (node) => (node.anyOf ?? node.oneOf)?.flatMap(branchesOf) ?? [node];

function childrenOf({ type, properties = {}, items = {}, additionalProperties }) {
  if (type === "array") return [[0, items]];
  return [...Object.entries(properties), ...(additionalProperties ? [[ANY_KEY, additionalProperties]] : [])];
}

function fieldsUnder(branches, path) {
  const children = branches.flatMap(childrenOf);
  return [...new Set(children.map(([key]) => key))].flatMap((key) => {
    const own = children.filter(([other]) => other === key).flatMap(([, node]) => branchesOf(node));
    const types = own.flatMap(({ type }) => (type === "integer" ? "number" : type));
    const field = { path: [...path, key], types: types.includes(undefined) ? null : new Set(types) };
    return [field, ...fieldsUnder(own, field.path)];
  });
}

/**
 * Every field of a schema, at any depth.
 * @param {z.ZodType} schema
 * @returns {Field[]}
 */
export const fieldsOf = (schema) => fieldsUnder(branchesOf(describe(schema)), []);

/**
 * JSON values of the types that a field doesn't take; or of all types, if it takes anything.
 * @param {Field} field
 * @returns {unknown[]}
 */
export const wrongValuesFor = ({ types }) => VALUES.filter((value) => !types?.has(typeOf(value)));

/**
 * A copy of some JSON with one value put in.
 * @param {any} whole
 * @param {Field["path"]} path
 * @param {unknown} value
 * @returns {any}
 */
export function withValue(whole, [key, ...rest], value) {
  if (key === undefined) return value;
  const inner = withValue(whole?.[key], rest, value);
  return key === 0 ? [inner] : { ...whole, [key]: inner };
}
