import { goalAmount, goalLabel, goalsOf, groupBy, successRate } from "@practicum-logbook/domain";
import { Badge, Card, Table } from "@/components/ui";

function notesOf(goal) {
  const { credit, elective, skill } = goal;
  const missedSome = skill && skill.attemptCount > skill.verifiedCount - skill.credit;
  return [
    elective && "Elective",
    credit > 0 && `${goalAmount(goal, credit)} of it is credit`,
    missedSome && `${successRate(skill)}% of ${skill.attemptCount} attempts succeeded`,
  ].filter(Boolean);
}

function GoalRow({ goal }) {
  const { code, title, value, minimum, skill } = goal;
  return (
    <tr className="break-inside-avoid">
      <td>
        <span className="text-muted">{code}</span> {title}
        <span className="block text-xs text-muted">{notesOf(goal).join(" · ")}</span>
      </td>
      <td className="w-28 text-right">
        {skill?.retired && <Badge>Retired</Badge>}
        {!skill?.retired && value >= minimum && <Badge tone="success">{skill ? "Complete" : "Met"}</Badge>}
      </td>
      <td className="w-28 text-right font-bold whitespace-nowrap tabular-nums">{goalLabel(goal)}</td>
    </tr>
  );
}

function GoalTables({ goals, noun }) {
  const head = (
    <>
      <th>{noun}</th>
      <th className="text-right">State</th>
      <th className="text-right">Verified</th>
    </>
  );
  return Array.from(
    groupBy(goals, ({ group }) => group ?? "Requirements"),
    ([group, alike]) => (
      <Card key={group} flush title={group}>
        <Table label={`${group}: ${noun.toLowerCase()}s`} head={head}>
          {alike.map((goal) => (
            <GoalRow key={goal.code} goal={goal} />
          ))}
        </Table>
      </Card>
    ),
  );
}

/** A student's count for each skill. */
export function StudentSkills({ student: { skills } }) {
  return <GoalTables noun="Skill" goals={goalsOf({ skills, requirements: [] }, { withRetired: true })} />;
}

/** A student's count for each requirement. */
export function StudentRequirements({ student: { requirements } }) {
  return <GoalTables noun="Requirement" goals={goalsOf({ skills: [], requirements })} />;
}
