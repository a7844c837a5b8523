import { z } from "zod";
import { describePatient } from "../entries/entry.js";
import { LIMITS } from "../limits.js";
import {
  clientIdSchema,
  curriculumCodeSchema,
  hashSchema,
  listSchema,
  oneOf,
  serverIdSchema,
  stampSchema,
  textSchema,
} from "../schemas/fields.js";
import { countOf } from "../utils/text.js";
import { AGE_BANDS, ENTRY_ROLES, ENTRY_TYPES, SEXES } from "../vocabulary.js";
import { alone, placementId, yesOrNo } from "./common.js";

const CLINICAL = ["skill_demonstration", "patient_contact"];
const MOST_TAGS = 20;
const MOST_ATTEMPTS = 9;

const choice = (label, vocabulary) => ({
  label,
  schema: oneOf(vocabulary),
  words: (value) => vocabulary[value] ?? value,
  phrase: alone,
});

const flag = (label) => ({ label, schema: z.boolean(), unset: false, words: yesOrNo, phrase: () => label });

// The words are the same whatever the link names, so they reveal nothing of another student's record.
const link = (label, words, phrase) => ({
  label,
  schema: clientIdSchema,
  unset: null,
  isLink: true,
  words: () => words,
  phrase: () => phrase,
});

/** @type {import("./index.js").Kind} */
export const entryKind = {
  fields: {
    type: {
      format: 1,
      ...choice("Type", ENTRY_TYPES),
      valueFormats: { evaluation: 2 },
      isPreset: true,
    },
    formCode: {
      format: 2,
      schema: curriculumCodeSchema,
      unset: null,
      types: ["evaluation"],
      label: "Form",
      words: (code, { formTitle }) => formTitle ?? code,
    },
    skillId: {
      format: 1,
      schema: serverIdSchema,
      unset: null,
      types: CLINICAL,
      label: "Skill",
      words: (_id, { skillCode, skillTitle, skillRetired }) =>
        skillCode ? `${skillCode} · ${skillTitle}${skillRetired ? " (retired)" : ""}` : "No longer listed",
      // Under a title that is the skill's already, its code is enough. A contact is headed by its patient instead.
      phrase: (words, { type, title, skillCode, skillTitle }) =>
        title === skillTitle && type !== "patient_contact" ? skillCode : words,
    },
    role: { format: 1, ...choice("Role", ENTRY_ROLES), unset: null, types: CLINICAL },
    simulated: { format: 2, ...flag("Simulated") },
    attempts: {
      format: 2,
      schema: z.int(`Attempts are a whole number from 1 to ${MOST_ATTEMPTS}.`).min(1).max(MOST_ATTEMPTS),
      unset: 1,
      types: CLINICAL,
      label: "Attempts",
      phrase: (count) => `${count} attempts`,
    },
    unsuccessful: { format: 2, ...flag("Unsuccessful"), types: CLINICAL },
    occurredAt: {
      format: 1,
      schema: stampSchema,
      unset: null,
      isPreset: true,
      label: "When",
      words: (stamp, _entry, { when }) => when(stamp),
      phrase: alone,
    },
    placementId,
    patientAgeBand: { format: 1, ...choice("Patient's age", AGE_BANDS), unset: null, types: CLINICAL },
    patientSex: { format: 1, ...choice("Patient's sex", SEXES), unset: null, types: CLINICAL },
    tags: {
      format: 2,
      schema: listSchema(curriculumCodeSchema, MOST_TAGS, `An entry takes at most ${MOST_TAGS} tags.`),
      unset: [],
      label: "Tags",
      words: (codes, { tagLabels }) => (tagLabels ?? codes).join(", "),
      phrase: alone,
    },
    contactId: {
      format: 2,
      ...link("Part of", "A patient contact", "Part of a patient contact"),
      types: CLINICAL,
    },
    correctsId: { format: 2, ...link("Corrects", "An earlier entry", "A corrected copy") },
    narrative: {
      format: 1,
      schema: textSchema("The narrative", LIMITS.narrativeLength),
      unset: "",
      label: "Narrative",
      shape: "prose",
    },
    photoIds: {
      format: 1,
      schema: listSchema(
        hashSchema,
        LIMITS.photosPerEntry,
        `An entry takes at most ${LIMITS.photosPerEntry} photos.`,
      ),
      // A photo's id becomes a file's name on the phone.
      received: z.array(hashSchema),
      unset: [],
      label: "Photos",
      words: (ids) => countOf(ids.length, "photo"),
      shape: "photos",
    },
  },
  together: {
    patient: {
      fields: ["patientAgeBand", "patientSex"],
      label: "Patient",
      words: (_ageBand, entry) => describePatient(entry),
    },
  },
  hashedFirst: [
    "placementId",
    "type",
    "skillId",
    "occurredAt",
    "role",
    "patientAgeBand",
    "patientSex",
    "narrative",
    "photoIds",
  ],
  rules: [],
};
