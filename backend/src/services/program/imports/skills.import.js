import { insertRows, updateRows } from "../../../db/bulk.js";
import { listPeople } from "../../../db/people.queries.js";
import { insertSkillList } from "../../../db/program.queries.js";
import { listSkills } from "../../../db/reference.queries.js";
import { newServerId } from "../../../utils/crypto.js";
import { logReferenceChange } from "../../audit/trail.service.js";
import { utcStamp } from "../../../utils/time.js";
import { countCell, nameKey, textCell } from "./cells.js";
import { describeChange, readRows } from "./rows.js";

const keyOf = ({ code }) => nameKey(code);

const FORMAT = {
  readers: { code: textCell(40), title: textCell(500), category: textCell(120), requiredCount: countCell },
  keyOf,
  keyName: "code",
};

const wordsFor = ({ code, title, category, requiredCount, retired }, isStored) => ({
  Title: title,
  Category: category,
  Required: requiredCount,
  ...(isStored && { Code: code, State: retired ? "retired" : "in use" }),
});

/** "Airway" and "airway " are one category, spelled as it first appears. */
function unifyCategories(rows) {
  const spellings = new Map(rows.toReversed().map(({ category }) => [nameKey(category), category]));
  return rows.map((row) => ({ ...row, category: spellings.get(nameKey(row.category)) }));
}

async function saveList({ context, trx, user, program }, version, listed, leftOut) {
  const programId = program.id;
  const createdAt = utcStamp(context.clock.now());
  const studentIds = (await listPeople(trx, programId, { role: "student" })).map(({ id }) => id);
  await logReferenceChange(context, trx, studentIds, user, `skill list version ${version}`);

  const skills = listed.map(({ row: { line: _line, ...skill }, stored }) => ({
    id: stored?.id ?? newServerId(),
    ...skill,
  }));
  const current = skills.map((skill, position) => ({
    ...skill,
    programId,
    version: listed[position].change ? version : listed[position].stored.version,
    position,
    retiredAt: null,
  }));
  const retired = leftOut.map(({ id }) => ({ id, version, retiredAt: createdAt }));
  await insertRows(trx, "skills", current, { replaceBy: ["id"] });
  await updateRows(trx, "skills", ["id"], retired);
  await insertSkillList(trx, { programId, version, createdAt, createdBy: user.id, skills });
}

/**
 * Plans a new version of the skill list. A file that changes nothing makes none.
 * @param {import("../import.service.js").ImportJob} job
 * @returns {Promise<import("../import.service.js").Plan>}
 */
export async function planSkills(job) {
  const { trx, program, sheet, faults } = job;
  const rows = readRows(sheet, FORMAT, faults);
  faults.assertNone();

  const skills = await listSkills(trx, program.id);
  const storedByKey = new Map(skills.map((skill) => [keyOf(skill), skill]));
  const listed = unifyCategories(rows).map((row) => {
    const stored = storedByKey.get(keyOf(row));
    const about = { line: row.line, subject: row.code };
    return {
      row,
      stored,
      change: describeChange(about, stored && wordsFor(stored, true), wordsFor(row, stored)),
    };
  });
  const inUse = skills.filter(({ retired }) => !retired);
  const listedKeys = new Set(rows.map(keyOf));
  const leftOut = inUse.filter((skill) => !listedKeys.has(keyOf(skill)));

  const changes = [
    ...leftOut.map(({ code, title }) => ({ line: null, action: "retire", subject: code, details: [title] })),
    ...listed.flatMap(({ change }) => change ?? []),
  ];
  if (changes.length === 0 && listed.some(({ stored }, position) => stored !== inUse[position])) {
    changes.push({ line: null, action: "update", subject: "The order of the list", details: [] });
  }
  const version = program.skillListVersion + Math.min(changes.length, 1);
  return {
    changes,
    counts: { unchanged: listed.filter(({ change }) => !change).length, skillListVersion: version },
    save: () => saveList(job, version, listed, leftOut),
  };
}
