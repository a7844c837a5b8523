import { countOf, formatHours } from "@practicum-logbook/domain";
import { useState } from "react";
import { Link, useNavigate } from "react-router";
import { Badge, Button, Card, Table, TONES } from "@/components/ui";
import { when } from "@/utils/format";

// Drawing hundreds of rows makes the search box lag.
const FIRST_ROWS = 100;

const STAGES = [
  { words: "Not started", tone: "neutral", holds: ({ isStarted }) => !isStarted },
  { words: "Under half", tone: "warning", holds: ({ fraction }) => fraction < 0.5 },
  { words: "Half or more", tone: "info", holds: ({ fraction }) => fraction < 1 },
  { words: "Complete", tone: "success", holds: () => true },
];

/** Students against some of `gridColumns`. */
export function ClassGrid({ columns, students }) {
  const [showsAll, setShowsAll] = useState(false);
  const head = (
    <>
      <th className="sticky left-0 align-bottom">Student</th>
      <th className="align-bottom">Overall</th>
      {columns.map(({ heading }, at) => (
        <th key={at} className="w-24 px-1! text-center align-bottom">
          {heading}
        </th>
      ))}
      <th className="text-right align-bottom">Verified hours</th>
      <th className="text-center align-bottom">Waiting</th>
      <th className="align-bottom">Last sync</th>
    </>
  );
  return (
    <Card flush>
      <Table label="Progress by student" head={head} className="max-h-[75dvh]">
        {(showsAll ? students : students.slice(0, FIRST_ROWS)).map((student) => (
          <StudentRow key={student.id} student={student} columns={columns} />
        ))}
      </Table>
      <div className="flex flex-wrap items-center gap-2 border-t border-line px-4 py-3 sm:px-5">
        <span className="mr-auto text-sm text-muted">{countOf(students.length, "student")}</span>
        {!showsAll && students.length > FIRST_ROWS && (
          <Button variant="secondary" onClick={() => setShowsAll(true)}>
            Show {students.length - FIRST_ROWS} more
          </Button>
        )}
        {STAGES.map(({ words, tone }) => (
          <Badge key={words} tone={tone}>
            {words}
          </Badge>
        ))}
      </div>
    </Card>
  );
}

function StudentRow({ student, columns }) {
  const { id, name, cohortName, active, percent, hours, waiting, lastSyncAt } = student;
  const navigate = useNavigate();
  const openRecord = ({ target }) => target.closest("a") || navigate(id);
  return (
    <tr onClick={openRecord} className="group cursor-pointer bg-white tabular-nums hover:bg-page">
      <th scope="row" className="sticky left-0 z-1 max-w-48 min-w-32 sm:min-w-40 bg-inherit font-normal">
        <Link to={id} className="font-semibold wrap-anywhere text-primary-ink group-hover:underline">
          {name}
        </Link>
        <span className="block text-xs text-muted">{active ? cohortName : "Login switched off"}</span>
      </th>
      <td className="font-bold">{percent}%</td>
      {columns.map(({ cellOf }, at) => (
        <Cell key={at} cell={cellOf(student)} />
      ))}
      <td className="text-right whitespace-nowrap">{formatHours(hours)}</td>
      <td className={`text-center ${waiting ? "font-bold" : "text-muted"}`}>{waiting}</td>
      <td className="min-w-24 text-xs text-muted">{lastSyncAt ? when(lastSyncAt) : "Never"}</td>
    </tr>
  );
}

function Cell({ cell }) {
  if (!cell) return <td className="px-1! text-center text-xs text-muted">Not asked</td>;
  const { tone } = STAGES.find(({ holds }) => holds(cell));
  return (
    <td className="px-1!">
      <span className={`block min-w-18 rounded-badge px-1 py-1 text-center font-semibold ${TONES[tone]}`}>
        {cell.figure}
        <span className="block text-xs font-normal whitespace-nowrap">{cell.note}</span>
      </span>
    </td>
  );
}
