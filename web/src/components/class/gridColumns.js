import { countOf, formatAmount, groupBy, overallProgress } from "@practicum-logbook/domain";

/**
 * @typedef {object} GridColumn
 * @property {string} heading
 * @property {(student: object) => { figure: string, note?: string, fraction: number, isStarted: boolean } | null} cellOf
 *   `null` if nothing of it is asked of that student
 */

const UNGROUPED = "Requirements";

/**
 * The places of a class's requirements in each of its groups.
 * @param {{ group: string | null }[]} requirements
 * @returns {Map<string, number[]>}
 */
export const requirementGroups = (requirements) =>
  groupBy([...requirements.keys()], (at) => requirements[at].group ?? UNGROUPED);

const categoryColumn = ({ name }, at) => ({
  heading: name,
  cellOf({ categories }) {
    const { completed, total, percent, verified } = categories[at];
    const note = countOf(verified, "entry", "entries");
    return total === 0
      ? null
      : {
          figure: `${completed}/${total}`,
          note,
          fraction: percent / 100,
          isStarted: verified + completed > 0,
        };
  },
});

const groupColumn = ([heading, places]) => ({
  heading,
  cellOf({ requirements }) {
    const asked = places.flatMap((at) => requirements[at] ?? []);
    const { completed, total, percent } = overallProgress([], asked);
    const isStarted = asked.some(({ value }) => value > 0);
    return total === 0
      ? null
      : { figure: `${completed}/${total}`, note: "met", fraction: percent / 100, isStarted };
  },
});

const requirementColumn = ({ title }, at) => ({
  heading: title,
  cellOf({ requirements }) {
    if (!requirements[at]) return null;
    const { value, minimum } = requirements[at];
    return {
      figure: `${formatAmount(value)}/${formatAmount(minimum)}`,
      fraction: value / minimum,
      isStarted: value > 0,
    };
  },
});

/**
 * The grid's columns: one group's requirements, or else every category and group.
 * @param {{ categories: object[], requirements: object[] }} progress
 * @param {string} group
 * @returns {GridColumn[]}
 */
export function gridColumns({ categories, requirements }, group) {
  const groups = requirementGroups(requirements);
  if (groups.has(group)) return groups.get(group).map((at) => requirementColumn(requirements[at], at));
  // A category of electives alone is asked of nobody.
  const mandatory = categories.map(categoryColumn).filter((_, at) => categories[at].total > 0);
  return [...mandatory, ...Array.from(groups, groupColumn)];
}
