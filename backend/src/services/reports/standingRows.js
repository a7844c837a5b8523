import { goalsOf, skillProgress, skillsOnRecord, successRate, yesOrNo } from "@practicum-logbook/domain";
import { todayIn } from "../../utils/time.js";
import { finishedStanding, readLogbooks } from "./standings.js";

/** @typedef {import("./rows.js").Source} Source */

// A report that is limited to some dates or placements counts that work alone: no credit, and nothing frozen.
async function* standingIn({ db, count, student, selection: { placementIds, from, to } }) {
  const isLimited = Boolean(placementIds || from || to);
  for await (const { version, logbook, completion } of readLogbooks(db, [student], {
    placementIds,
    from,
    to,
  })) {
    if (isLimited) yield { standing: await count(version, { ...logbook, credits: [] }) };
    else if (completion)
      yield { standing: await finishedStanding(db, count, student.id, completion), completion };
    else yield { standing: await count(version, logbook) };
  }
}

/**
 * A row for each of a student's skills.
 * @param {Source} source
 * @returns {AsyncIterable<object[]>}
 */
export async function* progressRows(source) {
  for await (const { standing } of standingIn(source)) {
    yield skillsOnRecord(standing.skills).map((skill) => ({
      category: skill.category,
      skillCode: skill.code,
      skill: skill.title,
      required: skill.requiredCount,
      verified: skill.verifiedCount,
      complete: yesOrNo(skillProgress(skill).complete),
      retired: yesOrNo(skill.retired),
      overallPercent: standing.percent,
      skillListVersion: standing.skillListVersion,
      credit: skill.credit,
      noLongerVerified: standing.noLongerVerified,
    }));
  }
}

/**
 * A row for each requirement and skill that a student is held to. Withdrawn students have none.
 * @param {Source} source
 * @returns {AsyncIterable<object[]>}
 */
export async function* requirementRows(source) {
  const { student, program } = source;
  for await (const { standing, completion } of standingIn(source)) {
    if (student.disabledAt && !completion) continue;
    const finished = completion && todayIn(program.timeZone, Date.parse(completion.attestation.completedAt));
    yield goalsOf(standing).map(({ skill, elective, ...goal }) => ({
      kind: skill ? (elective ? "Elective skill" : "Skill") : "Requirement",
      met: yesOrNo(goal.value >= goal.minimum),
      attempts: skill?.attemptCount,
      successRate: skill && successRate(skill),
      finished,
      skillListVersion: standing.skillListVersion,
      noLongerVerified: standing.noLongerVerified,
      // Last, since keys that follow a spread cost V8 a new shape for each row.
      ...goal,
    }));
  }
}
