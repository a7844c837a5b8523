import { CircleCheck } from "lucide-react";
import { Link } from "react-router";
import { CohortSelect } from "@/components/class/CohortSelect";
import { MessageDialog } from "@/components/class/MessageDialog";
import { Page } from "@/components/layout/Page";
import { Button, Card, EmptyState, Loaded, useOpenDialog } from "@/components/ui";
import { useApiQuery } from "@/hooks/useApi";
import { useFilters } from "@/hooks/useFilters";

/** The students whom faculty should look at, and why. */
export function AttentionPage() {
  const [{ cohortId }, setFilters] = useFilters(["cohortId"]);
  const query = useApiQuery("/staff/attention", { cohortId });
  return (
    <Page
      title="Needs attention"
      lead="Students who have gone quiet, are waiting, were flagged or are falling behind."
    >
      <CohortSelect
        className="max-w-xs"
        value={cohortId}
        onChange={(value) => setFilters({ cohortId: value })}
      />
      <Loaded query={query}>
        {({ students }) =>
          students.length === 0 ? (
            <EmptyState icon={CircleCheck} title="Nobody needs attention">
              The Class page has everyone's progress.
            </EmptyState>
          ) : (
            <Card flush>
              <ul className="divide-y divide-line">
                {students.map((student) => (
                  <StudentReasons key={student.id} student={student} />
                ))}
              </ul>
            </Card>
          )
        }
      </Loaded>
    </Page>
  );
}

function StudentReasons({ student }) {
  const open = useOpenDialog();
  const { id, name, email, cohortName, reasons } = student;
  return (
    <li className="flex flex-wrap items-start gap-3 p-4 sm:px-5">
      <div className="min-w-0 flex-1 basis-56">
        <Link to={`/class/${id}`} className="font-semibold text-primary-ink hover:underline">
          {name}
        </Link>{" "}
        <span className="text-sm wrap-anywhere text-muted">
          {cohortName} · {email}
        </span>
        {reasons.map(({ message }) => (
          <p key={message} className="text-sm">
            {message}
          </p>
        ))}
      </div>
      <Button
        variant="secondary"
        aria-label={`Message ${name}`}
        onClick={() => open(MessageDialog, { student })}
      >
        Message
      </Button>
    </li>
  );
}
