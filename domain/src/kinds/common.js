import { serverIdSchema } from "../schemas/fields.js";

/** The `phrase` of words that need no label. */
export const alone = (words) => words;

/** The `words` of a field that is true or false. */
export const yesOrNo = (isSo) => (isSo ? "Yes" : "No");

/** @type {import("./index.js").Field} */
export const placementId = {
  format: 1,
  schema: serverIdSchema,
  unset: null,
  isPreset: true,
  label: "Placement",
  words: (_id, { siteName }) => siteName ?? "No longer listed",
  phrase: alone,
};
