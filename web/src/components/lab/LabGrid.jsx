import { Card, Checkbox, Table } from "@/components/ui";

/**
 * The key of one student's tick for one skill.
 * @param {string} studentId
 * @param {string} skillId
 * @returns {string}
 */
export const tickOf = (studentId, skillId) => `${studentId} ${skillId}`;

/** Students against a lab's skills, to tick who did each. Both are maps from id to words. */
export function LabGrid({ students, skills, ticks, onChange }) {
  const box = (keys, label) => (
    <Checkbox
      aria-label={label}
      className="justify-center"
      checked={keys.every((key) => ticks.includes(key))}
      onChange={(isOn) => onChange([...ticks.filter((key) => !keys.includes(key)), ...(isOn ? keys : [])])}
    />
  );
  const row = (key, name, studentIds) => (
    <tr key={key}>
      <th scope="row" className={key ? "font-normal" : "font-semibold"}>
        {name}
      </th>
      {Object.entries(skills).map(([skillId, title]) => (
        <td key={skillId} className="py-0!">
          {box(
            studentIds.map((studentId) => tickOf(studentId, skillId)),
            `${name}: ${title}`,
          )}
        </td>
      ))}
    </tr>
  );
  const head = (
    <>
      <th>Student</th>
      {Object.entries(skills).map(([id, title]) => (
        <th key={id} className="text-center">
          {title}
        </th>
      ))}
    </>
  );
  return (
    <Card flush>
      <Table label="Who did each skill" head={head} className="max-h-[70dvh]">
        {row("", "Everyone", Object.keys(students))}
        {Object.entries(students).map(([id, name]) => row(id, name, [id]))}
      </Table>
    </Card>
  );
}
