import { describePlacement } from "@practicum-logbook/domain";
import { GraduationCap } from "lucide-react";
import { useParams } from "react-router";
import { StudentRequirements, StudentSkills } from "@/components/class/GoalTables";
import { Page } from "@/components/layout/Page";
import { Button, Card, EmptyState, Loaded } from "@/components/ui";
import { useApiQuery } from "@/hooks/useApi";

const progressOf = ({ completed, total, percent }) => `${percent}%, ${completed} of ${total} complete`;

function StudentRow({ student }) {
  return (
    <li className="flex flex-wrap items-center justify-between gap-3 p-4 sm:px-5">
      <p className="min-w-0 wrap-anywhere">
        <b>{student.name}</b> · {progressOf(student)}
        {student.placements.map((placement, at) => (
          <span key={at} className="block text-sm text-muted">
            {describePlacement(placement)}
          </span>
        ))}
      </p>
      <Button
        variant="secondary"
        to={`/my-students/${student.id}`}
        aria-label={`See progress of ${student.name}`}
      >
        See progress
      </Button>
    </li>
  );
}

/** The students on a preceptor's own placements, and how far each has come. */
export function MyStudentsPage() {
  return (
    <Page
      title="My students"
      lead="Verified work from all their placements, so that you know what to offer them."
    >
      <Loaded query={useApiQuery("/staff/my-students")}>
        {({ students }) =>
          students.length === 0 ? (
            <EmptyState icon={GraduationCap} title="No students are placed with you">
              They show here once your coordinator lists you on their placement.
            </EmptyState>
          ) : (
            <Card flush>
              <ul className="divide-y divide-line">
                {students.map((student) => (
                  <StudentRow key={student.id} student={student} />
                ))}
              </ul>
            </Card>
          )
        }
      </Loaded>
    </Page>
  );
}

/** One of those students' count for each requirement and skill. */
export function MyStudentPage() {
  const query = useApiQuery(`/staff/my-students/${useParams().studentId}`);
  return (
    <Page title={query.data?.name ?? "Student"} lead={query.data && progressOf(query.data)}>
      <Loaded query={query}>
        {(student) => (
          <>
            <StudentRequirements student={student} />
            <StudentSkills student={student} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
