import {
  creditReason,
  completionWarning,
  describeCompletion,
  describeProgress,
  goalAmount,
  goalLabel,
  goalsOf,
  groupBy,
  successRate,
} from "@practicum-logbook/domain";
import { markup } from "./markup.js";

/** A table's cell for a number. */
export const figure = (value) => markup`<td class="figure">${value}</td>`;

function notesOn(goal) {
  const { code, elective, credit, skill } = goal;
  const rate = skill ? successRate(skill) : null;
  const notes = [
    code,
    elective && "elective",
    skill?.retired && "retired",
    credit > 0 && `includes ${goalAmount(goal, credit)} of credit`,
    rate !== null && rate < 100 && `${rate}% of ${skill.attemptCount} attempts succeeded`,
  ];
  return notes.filter(Boolean).join(" · ");
}

function goalsMarkup({ heading, column, done, goals, here }) {
  if (goals.length === 0) return null;
  const row = (goal) => {
    const complete = goal.value >= goal.minimum;
    return markup`<tr><td>${goal.title} <span class="muted">${notesOn(goal)}</span></td>
      ${here && figure(goalAmount(goal, here.get(goal.code) ?? 0))}
      <td class="figure ${complete && "complete"}">${complete && `${done} · `}${goalLabel(goal)}</td></tr>`;
  };
  const groups = [...groupBy(goals, ({ group }) => group)].map(
    ([group, alike]) =>
      markup`<tr class="category"><th colspan="3">${group ?? "General"}</th></tr>${alike.map(row)}`,
  );
  return markup`<h2>${heading}</h2>
    <table><thead><tr><th>${column}</th>${here && markup`<th class="figure">At this placement</th>`}
      <th class="figure">Verified / required</th></tr></thead><tbody>${groups}</tbody></table>`;
}

function creditMarkup(goals, credits) {
  const rows = goals
    .filter(({ credit }) => credit > 0)
    .map(
      (goal) =>
        markup`<tr><td>${goal.title}</td><td>${creditReason(goal, credits)}</td>${figure(goalAmount(goal, goal.credit))}</tr>`,
    );
  if (rows.length === 0) return null;
  return markup`<h2>Credit</h2><p>The program gave this for work that is not in this logbook.</p>
    <table><thead><tr><th>For</th><th>Reason</th><th class="figure">Credit</th></tr></thead><tbody>${rows}</tbody></table>`;
}

/**
 * Overall progress, and whether the student has finished.
 * @param {object} standing
 * @returns {import("./markup.js").Markup}
 */
export function progressMarkup(standing) {
  return markup`<p>${describeProgress(standing)} (${standing.percent}%), over all placements.</p>
    ${standing.finished && markup`<p><b>${describeCompletion(standing.finished)} ${completionWarning(standing.finished)}</b></p>`}`;
}

/**
 * Requirements, skills and credit.
 * @param {{ standing: object, standingHere: object | null, credits: object[] }} logbook `standingHere` is that of
 *   the one placement being printed
 * @returns {import("./markup.js").Markup}
 */
export function standingMarkup({ standing, standingHere, credits }) {
  const [goals, goalsHere] = [standing, standingHere].map(
    (one) => one && goalsOf(one, { withRetired: true }),
  );
  const part = (kind) => ({
    goals: goals.filter((goal) => goal[kind]),
    here:
      goalsHere && new Map(goalsHere.filter((goal) => goal[kind]).map(({ code, value }) => [code, value])),
  });
  return markup`${goalsMarkup({ heading: "Requirements", column: "Requirement", done: "Met", ...part("requirement") })}
    ${goalsMarkup({ heading: "Progress by skill", column: "Skill", done: "Complete", ...part("skill") })}
    ${creditMarkup(goals, credits)}`;
}
