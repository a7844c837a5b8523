import { questionsFor, unansweredQuestions } from "@practicum-logbook/domain";
import { findStudentVersions } from "../../db/program/curriculum.queries.js";
import { findRequiredSince, listEvaluations } from "../../db/reports/evaluations.queries.js";
import { loadCurriculum } from "../program/curriculum.service.js";
import { askerOf } from "../program/questions.js";
import { readSignOffPage } from "../signOff/signOffPages.js";

function whereRequired({ forms: all, skills }) {
  const forms = all.filter(({ required }) => required);
  const isAsked = (recordType, skill) => questionsFor({ recordType }, { forms, skill }).length > 0;
  return {
    onShift: isAsked("shift"),
    skillIds: skills.filter((skill) => isAsked("entry", skill)).map(({ id }) => id),
  };
}

/**
 * Prepares to read a student's evaluations: the sign-offs that have answers, confirmed or not, and the
 * approvals that lack required ones. Each has those questions as `unanswered`.
 * @param {import("../../db/database.js").Database} db
 * @param {{ id: string, programId: string }} student
 * @returns {Promise<(page: import("../../db/signOff/signOffs.queries.js").Page) => ReturnType<typeof readSignOffPage>>}
 */
export async function openEvaluations(db, { id, programId }) {
  const curriculum = await loadCurriculum(db, programId, (await findStudentVersions(db, [id])).get(id));
  const requiredSince = await findRequiredSince(db, programId);
  const [ask, required] = [askerOf(curriculum), whereRequired(curriculum)];

  function unansweredIn(signOff) {
    const { recordType, signed, failure, disownedAt, checkedAt } = signOff;
    if (!signed || failure || disownedAt) return [];
    return unansweredQuestions(ask({ recordType, copy: signed }), signOff).filter(
      ({ question }) => requiredSince.get(question) <= checkedAt,
    );
  }

  const isEvaluation = ({ answers, unanswered }) => Object.keys(answers).length + unanswered.length > 0;

  // Approvals from before a question was required are read and dropped, so a page can come back empty.
  return async ({ after, limit }) => {
    for (;;) {
      const list = (wanted) => listEvaluations(db, id, wanted, required);
      const { signOffs: read, next } = await readSignOffPage(db, list, { after, limit });
      const signOffs = read
        .map((signOff) => ({ ...signOff, unanswered: unansweredIn(signOff) }))
        .filter(isEvaluation);
      if (signOffs.length > 0 || !next) return { signOffs, next };
      after = next.split("~");
    }
  };
}
