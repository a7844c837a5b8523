import {
  AGE_BANDS,
  COUNTABLES,
  countOf,
  coversSkill,
  describeRequirement,
  ENTRY_ROLES,
  IMPORT_LIMITS,
  SITE_TYPES,
} from "@practicum-logbook/domain";
import { inUse } from "../../curriculum.service.js";
import { choiceCell, codeCell, numberCell, severalCell, simulationCell, textCell } from "../cells.js";
import { unreadable } from "../files/table.js";
import { requireOwnCodes, spelledAlike } from "./groups.js";
import { reportProblems, resolveReferences } from "./references.js";

const LARGEST_MINIMUM = 99_999;
const FILTERS = [...new Set(Object.values(COUNTABLES).flatMap(({ filters }) => filters))];

function answerCell(text) {
  const [, question, level] = /^([^>≥]+)(?:>=|≥) ?([1-9]\d?)$/.exec(text) ?? [];
  return question
    ? { value: { question: question.trim(), level: Number(level) } }
    : { problem: "is not a question's code and its lowest level, such as trust>=3." };
}

const isSet = (value) => value !== null && value.length !== 0;

function shapeFaults(row) {
  const { counts, simulated, maxSimulated } = row;
  const { filters } = COUNTABLES[counts];
  const faults = FILTERS.filter((name) => isSet(row[name]) && !filters.includes(name)).map(
    (name) => `${name} can't apply to a count of ${counts}, which takes ${filters.join(", ")}. Empty it.`,
  );
  if (maxSimulated !== null && ["no", "only"].includes(simulated)) {
    faults.push(`maxSimulated can't go with a simulated of ${simulated}. Empty one of the two.`);
  }
  return faults;
}

// Every student's work is tried against each of them, on the phone too.
function withinLimit({ sheet }) {
  if (sheet.length <= IMPORT_LIMITS.requirements) return sheet;
  throw unreadable(
    `A curriculum takes at most ${IMPORT_LIMITS.requirements} requirements. A count of one skill belongs in the skills' own file.`,
  );
}

function warnIfOutOfReach(requirement, skills, warn) {
  const { line, counts, minimum } = requirement;
  const needed = { skills: minimum, entries: 1 }[counts];
  const covered = needed && skills.filter((skill) => coversSkill(requirement, skill)).length;
  if (covered < needed) {
    warn(
      line,
      `No work can meet this, since it covers ${countOf(covered, "skill")}. Check skills and categories.`,
    );
  }
}

/** @type {import("./plan.js").CurriculumSheet} */
export const REQUIREMENTS_SHEET = {
  name: "requirements",
  readers: {
    code: textCell(40),
    title: textCell(500),
    group: textCell(120),
    counts: choiceCell(COUNTABLES),
    minimum: numberCell({ most: LARGEST_MINIMUM }),
    skills: severalCell(textCell(40)),
    categories: severalCell(textCell(120)),
    ageBands: severalCell(choiceCell(AGE_BANDS)),
    siteTypes: severalCell(choiceCell(SITE_TYPES)),
    forms: severalCell(codeCell),
    tags: severalCell(severalCell(codeCell, "|")),
    roles: severalCell(choiceCell(ENTRY_ROLES)),
    answer: answerCell,
    simulated: simulationCell,
    maxSimulated: numberCell({ least: 0, most: LARGEST_MINIMUM }),
  },
  prepare: withinLimit,
  settle(rows, curriculum, { faults, warn }) {
    const skills = inUse(curriculum.skills);
    requireOwnCodes(rows, curriculum.skills, "skill", faults);
    return spelledAlike(rows, "group").map((row) => {
      const misshapen = shapeFaults(row);
      for (const fault of misshapen) faults.add(row.line, fault);
      if (misshapen.length > 0) return row;
      const { resolved, problems } = resolveReferences(row, curriculum);
      reportProblems(faults, row, problems);
      warnIfOutOfReach(resolved, skills, warn);
      return resolved;
    });
  },
  wordsFor: (requirement, curriculum) => ({
    Title: requirement.title,
    Group: requirement.group,
    Needs: describeRequirement(requirement, curriculum),
  }),
};
