import { nameKey, SIMULATION_RULES } from "@practicum-logbook/domain";
import { insertRows, updateRows } from "../../../../db/bulk.js";
import { stableIds } from "../../../../utils/crypto.js";
import { numberCell, simulationCell, textCell, yesNoCell } from "../cells.js";
import { requireOwnCodes, spelledAlike } from "./groups.js";
import { withSkillCodes, withSkillDefaults } from "./skillCodes.js";

// Records name a skill by its id, so skills have a table besides their place in each version.
async function save({ trx, program }, { rows, changed, retired, version, createdAt }) {
  const changedLines = new Set(changed.map(({ line }) => line));
  const current = rows.map(({ line, retired: _retired, ...skill }, position) => ({
    ...skill,
    elective: Number(skill.elective),
    version: changedLines.has(line) ? version : skill.version,
    programId: program.id,
    position,
    retiredAt: null,
  }));
  await insertRows(trx, "skills", current, { replaceBy: ["id"] });
  await updateRows(
    trx,
    "skills",
    ["id"],
    retired.map(({ id }) => ({ id, version, retiredAt: createdAt })),
  );
}

/** @type {import("./plan.js").CurriculumSheet} */
export const SKILLS_SHEET = {
  name: "skills",
  readers: {
    code: textCell(40),
    title: textCell(500),
    category: textCell(120),
    requiredCount: numberCell({ most: 999 }),
    elective: yesNoCell,
    simulated: simulationCell,
  },
  prepare: withSkillCodes,
  settle(read, { skills, requirements }, { program, faults, warn }) {
    requireOwnCodes(read, requirements, "requirement", faults);
    const idFor = stableIds(skills.map(({ id }) => id));
    const rows = read.map((row) => ({
      ...row,
      id: row.id ?? idFor(`${program.id} skill ${nameKey(row.code)}`),
    }));
    return spelledAlike(withSkillDefaults(rows, warn), "category");
  },
  wordsFor: ({ title, category, requiredCount, elective, simulated }) => ({
    Title: title,
    Category: category,
    Required: requiredCount,
    Elective: elective ? "yes" : null,
    Counts: simulated === "no" ? null : `${SIMULATION_RULES[simulated]} work`,
  }),
  save,
};
