import { z } from "zod";
import { yesOrNo } from "../kinds/common.js";
import { LIMITS } from "../limits.js";
import { sameCode } from "../records/names.js";
import { curriculumCodeSchema, textSchema } from "../schemas/fields.js";

// A sign-off's `answers`: the signer's evaluation, by question code.

/** The record format that brought answers. */
export const ANSWERS_FORMAT = 2;

const MOST_ANSWERS = 200;
const HIGHEST_LEVEL = 100;

const answerSchema = z.union(
  [z.int().min(1).max(HIGHEST_LEVEL), z.boolean(), textSchema("An answer", LIMITS.commentLength)],
  `An answer is a level from 1 to ${HIGHEST_LEVEL}, true, false or text.`,
);

/** Checks only their shape, so that a form which changed meanwhile never costs a signature. */
export const answersSchema = z
  .custom(
    (answers) => typeof answers !== "object" || Object.keys(answers).length <= MOST_ANSWERS,
    `A sign-off takes at most ${MOST_ANSWERS} answers.`,
  )
  // zod would drop this key unasked, and the PIN proof would then fail.
  .refine((answers) => !Object.hasOwn(answers, "__proto__"), "That is not a question's code.")
  .pipe(z.record(curriculumCodeSchema, answerSchema))
  .nullish();

/**
 * A sign-off's answers as they are stored and sent.
 * @param {{ answers?: object | null }} signOff
 * @returns {Record<string, number | boolean | string> | undefined} `undefined` if there are none
 */
export function answersOf({ answers }) {
  return answers && Object.keys(answers).length > 0 ? answers : undefined;
}

function answerInWords(answer, levels) {
  if (typeof answer === "boolean") return yesOrNo(answer);
  if (typeof answer === "string") return answer;
  const level = levels?.[answer - 1];
  return level ? `${level} (${answer} of ${levels.length})` : `Level ${answer}`;
}

/**
 * A sign-off's answers in words, in the order of their questions. An unknown question is shown by its code.
 * @param {{ answers?: object | null }} signOff
 * @param {{ question: string, label: string, options: string[] }[]} [questions] rows of the program's forms
 * @returns {{ name: string, label: string, words: string }[]}
 */
export function answerFacts(signOff, questions = []) {
  const placeOf = (code) => questions.findIndex(({ question }) => sameCode(question, code));
  return Object.entries(answersOf(signOff) ?? {})
    .map(([name, answer]) => ({ name, answer, place: placeOf(name) }))
    .sort((one, other) => one.place - other.place)
    .map(({ name, answer, place }) => ({
      name,
      label: questions[place]?.label ?? name,
      words: answerInWords(answer, questions[place]?.options),
    }));
}
