import { z } from "zod";
import { orNull } from "../schemas/fields.js";

// A curriculum as reference data has it. A server of format 1 sends none of it, so each part has a default.

const text = z.string();
const texts = z.array(text).default([]);
const rowsOf = (shape) => z.array(z.object(shape)).default([]);

/** The columns that a skill gained with curricula. */
export const skillRuleShape = { elective: z.boolean().default(false), simulated: text.default("no") };

/** The columns that a placement gained with curricula. */
export const placementRuleShape = {
  tags: texts,
  simulated: z.boolean().default(false),
  mergedInto: orNull(text),
};

export const curriculumShape = {
  lists: rowsOf({
    list: text,
    code: text,
    label: text,
    on: text,
    pick: text,
    ageBand: orNull(text),
    retired: z.boolean(),
  }),
  forms: rowsOf({
    form: text,
    title: text,
    on: text,
    skills: texts,
    categories: texts,
    question: text,
    label: text,
    kind: text,
    options: texts,
    required: z.boolean(),
    alertBelow: orNull(z.int()),
    retired: z.boolean(),
  }),
  requirements: rowsOf({
    code: text,
    title: text,
    group: orNull(text),
    counts: text,
    minimum: z.number().positive(),
    skills: texts,
    categories: texts,
    ageBands: texts,
    siteTypes: texts,
    forms: texts,
    // A record needs one code from each of these.
    tags: z.array(z.array(text)).default([]),
    roles: texts,
    answer: orNull(z.object({ question: text, level: z.int() })),
    simulated: orNull(text),
    maxSimulated: orNull(z.number()),
    retired: z.boolean(),
  }),
  // Set once the student has finished. Their standing is then this one, whatever the records say.
  completion: orNull(
    z.object({
      completedAt: text,
      attestedBy: text,
      noLongerVerified: z.int().default(0),
      standing: z.record(text, z.unknown()),
    }),
  ),
  credits: rowsOf({ code: text, amount: z.number(), reason: text }),
};
