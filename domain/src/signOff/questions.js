import { coversSkill } from "../curriculum/rules.js";
import { sameCode } from "../records/names.js";

/** @typedef {object} Question a row of a program's forms */
/** @typedef {Record<string, number | boolean | string> | null | undefined} Answers */

const IS_ASKED = {
  shift: (_question, { recordType }) => recordType === "shift",
  skill: (question, _record, skill) => Boolean(skill) && coversSkill(question, skill),
  interview: ({ form }, { type, formCode }) => type === "evaluation" && sameCode(form, formCode ?? ""),
};

/**
 * The questions that a record's signer is asked, in the program's order.
 * @param {{ recordType: string, type?: string, formCode?: string | null }} record
 * @param {object} known
 * @param {Question[]} [known.forms] those of the student's curriculum
 * @param {{ code: string, category: string } | null} [known.skill] the record's
 * @returns {Question[]}
 */
export function questionsFor(record, { forms = [], skill }) {
  return forms.filter((question) => !question.retired && IS_ASKED[question.on]?.(question, record, skill));
}

/**
 * The answer to one question.
 * @param {Question} question
 * @param {Answers} answers
 * @returns {number | boolean | string | undefined} `undefined` if there is none, or it is blank
 */
export function answerTo({ question }, answers) {
  const [, answer] = Object.entries(answers ?? {}).find(([code]) => sameCode(code, question)) ?? [];
  return answer?.trim?.() === "" ? undefined : answer;
}

/**
 * The required questions that a verdict leaves open. Only an approval needs answers.
 * @param {Question[]} questions those that the record is asked
 * @param {{ decision: string | null, answers?: Answers }} verdict
 * @returns {Question[]}
 */
export function unansweredQuestions(questions, { decision, answers }) {
  if (decision !== "approve") return [];
  return questions.filter((question) => question.required && answerTo(question, answers) === undefined);
}

/**
 * What to send of a form's answers: those to a record's own questions, without blanks.
 * @param {Question[]} questions those that the record is asked
 * @param {Answers} answers
 * @returns {Record<string, number | boolean | string>}
 */
export function answersTo(questions, answers) {
  const given = questions.map((question) => [question.question, answerTo(question, answers)]);
  return Object.fromEntries(given.filter(([, answer]) => answer !== undefined));
}

/**
 * Tells whether an answer flags the student to faculty: a level below the question's `alertBelow`, or a no.
 * @param {Question} question
 * @param {number | boolean | string | undefined} answer
 * @returns {boolean}
 */
export function isAlarming({ alertBelow }, answer) {
  return Boolean(alertBelow) && (answer === false || (typeof answer === "number" && answer < alertBelow));
}
