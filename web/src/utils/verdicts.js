import { answersSchema, answersTo, RuleError, unansweredQuestions } from "@practicum-logbook/domain";

/**
 * What is wrong with the answers in a verdict on a record.
 * @param {{ asked: object[] }} record
 * @param {{ decision: string | null, answers: object }} verdict
 * @returns {Record<string, string>} by question code
 */
export function answerProblems({ asked }, verdict) {
  const issues = answersSchema.safeParse(answersTo(asked, verdict.answers)).error?.issues ?? [];
  return Object.fromEntries([
    ...unansweredQuestions(asked, verdict).map(({ question }) => [question, "Answer this to approve."]),
    ...issues.map(({ path, message }) => [path[0], message]),
  ]);
}

/**
 * Tells whether no part of a form has a problem.
 * @param {Record<string, string>[]} problems of each part
 * @returns {boolean}
 */
export const isAnswered = (problems) => problems.every((ofPart) => Object.keys(ofPart).length === 0);

/**
 * Stops a form from being sent while any of its parts has a problem.
 * @param {Record<string, string>[]} problems of each part
 * @throws {RuleError}
 */
export function assertAnswered(problems) {
  if (isAnswered(problems)) return;
  throw new RuleError("unanswered", "Nothing was sent yet. Fill in what is marked in red.");
}
