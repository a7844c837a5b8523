import { nameKey } from "@practicum-logbook/domain";
import { inUse } from "../../curriculum.service.js";

// A row names rows of other sheets in any letter case. It is stored with their own spelling, so that
// whatever reads it can compare exactly.

/** @typedef {{ fault: string, cure: string }} Problem */

const NAMED = {
  skills: { sheet: "skills", column: "code", noun: "skill" },
  categories: { sheet: "skills", column: "category", noun: "category" },
  forms: { sheet: "forms", column: "form", noun: "form" },
  tags: { sheet: "lists", column: "code", noun: "list code" },
  question: { sheet: "forms", column: "question", noun: "question" },
};

// The occasion of the forms whose answers each kind of record carries.
const ASKED_WITH = { entries: "skill", evaluations: "interview", placements: "interview" };

const indexes = new WeakMap();

function indexOf(curriculum, kind) {
  const { sheet, column } = NAMED[kind];
  const rows = curriculum[sheet];
  if (!indexes.has(rows)) indexes.set(rows, {});
  return (indexes.get(rows)[kind] ??= new Map(inUse(rows).map((row) => [nameKey(row[column]), row])));
}

/**
 * Makes a finder of the rows that names refer to.
 * @param {import("../../curriculum.service.js").Curriculum} curriculum
 * @returns {{ problems: Problem[], find: Function, spell: (kind: string, names: string[]) => string[] }}
 */
export function openReferences(curriculum) {
  const problems = [];
  function find(kind, name) {
    const { sheet, noun } = NAMED[kind];
    const row = indexOf(curriculum, kind).get(nameKey(name));
    if (row) return row;
    problems.push({
      fault: `No ${noun} "${name}" is in use.`,
      cure: `Check its spelling, or import ${sheet} that have it first.`,
    });
    return null;
  }
  const spell = (kind, names) => [
    ...new Set(names.map((name) => find(kind, name)?.[NAMED[kind].column] ?? name)),
  ];
  return { problems, find, spell };
}

function answerProblem({ level }, { question, kind, options, on }, counts) {
  const levels = kind === "yesno" ? 1 : options.length;
  if (kind === "text") return { fault: `${question} takes text.`, cure: "Name a scale, or a yes or no." };
  if (level > levels)
    return { fault: `${question} has no level ${level}.`, cure: `Ask for at most ${levels}.` };
  if (on === ASKED_WITH[counts]) return null;
  return {
    fault: `${question} is never asked with ${counts}.`,
    cure: `Name a question of a form that is on ${ASKED_WITH[counts]}.`,
  };
}

function filterProblems({ counts, forms, tags, answer }, { find }) {
  const isPlacementTag = (code) => find("tags", code).on === "placement";
  return [
    ...forms
      .filter((code) => find("forms", code).on !== "interview")
      .map((code) => ({ fault: `The form ${code} is not an interview.`, cure: "Name a form that is." })),
    ...tags
      .filter((codes) => counts === "hours" && !codes.some(isPlacementTag))
      .map((codes) => ({
        fault: `No shift can be tagged ${codes.join("|")}.`,
        cure: "Hours take only codes that are on placements.",
      })),
    ...[answer && answerProblem(answer, find("question", answer.question), counts)].filter(Boolean),
  ];
}

/**
 * Checks that all that a requirement names is in use and can apply to what it counts.
 * @param {object} requirement
 * @param {import("../../curriculum.service.js").Curriculum} curriculum
 * @returns {{ resolved: object, problems: Problem[] }}
 */
export function resolveReferences(requirement, curriculum) {
  const references = openReferences(curriculum);
  const { spell, problems } = references;
  const { skills, categories, forms, tags, answer } = requirement;
  const resolved = {
    ...requirement,
    skills: spell("skills", skills),
    categories: spell("categories", categories),
    forms: spell("forms", forms),
    tags: tags.map((codes) => spell("tags", codes)),
    answer: answer && { ...answer, question: spell("question", [answer.question])[0] },
  };
  return { resolved, problems: problems.length > 0 ? problems : filterProblems(resolved, references) };
}

/**
 * Files problems against a row's line.
 * @param {import("../rows.js").Faults} faults
 * @param {{ line: number }} row
 * @param {Problem[]} problems
 */
export function reportProblems(faults, { line }, problems) {
  for (const { fault, cure } of problems) faults.add(line, `${fault} ${cure}`);
}
