import {
  answerFacts,
  DECISIONS,
  isAlarming,
  sameCode,
  SIGN_OFF_FAILURES,
  skillOrKind,
  writtenDate,
  yesOrNo,
} from "@practicum-logbook/domain";
import { openEvaluations } from "./evaluations.js";

const PAGE_SIZE = 100;

const dateOf = ({ signed, signedAt }) => writtenDate(signed?.occurredAt ?? signed?.start ?? signedAt);

function isSelected(signOff, { placementIds, from, to }) {
  const date = dateOf(signOff);
  return (placementIds?.includes(signOff.signed?.placementId) ?? true) && !(date < from) && !(date > to);
}

function signOffCells(signOff) {
  const { signed, recordType, recordId, preceptorName, decision, failure, disownedAt } = signOff;
  return {
    site: signed?.siteName,
    date: dateOf(signOff),
    about: skillOrKind({ ...signed, recordType }),
    signedBy: preceptorName,
    decision: DECISIONS[decision],
    notCounted: disownedAt ? "Disowned" : SIGN_OFF_FAILURES[failure],
    recordId,
  };
}

function answerCells(signOff, forms = []) {
  const given = answerFacts(signOff, forms).map(({ name, label, words }) => {
    const question = forms.find(({ question: code }) => sameCode(code, name)) ?? {};
    const answer = signOff.answers[name];
    const level = typeof answer === "number" ? answer : undefined;
    return {
      form: question.title,
      code: name,
      question: label,
      answer: words,
      level,
      flagged: yesOrNo(isAlarming(question, answer)),
    };
  });
  const missing = signOff.unanswered.map(({ title, question, label }) => {
    return { form: title, code: question, question: label, answer: "Not answered" };
  });
  return [...given, ...missing];
}

/**
 * One student's rows of the evaluations report, newest first: one for each answer, and each required one that is missing.
 * @param {import("./rows.js").Source} source
 * @returns {AsyncIterable<object[]>}
 */
export async function* evaluationRows({ db, student, labels, selection }) {
  const readPage = await openEvaluations(db, student);
  let after;
  do {
    const { signOffs, next } = await readPage({ after, limit: PAGE_SIZE });
    yield signOffs
      .filter((signOff) => isSelected(signOff, selection))
      .flatMap((signOff) =>
        answerCells(signOff, labels.forms).map((cells) => ({ ...signOffCells(signOff), ...cells })),
      );
    after = next?.split("~");
  } while (after);
}
