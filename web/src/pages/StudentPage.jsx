import { formatHours } from "@practicum-logbook/domain";
import { useParams } from "react-router";
import { StudentPlacements, StudentSkills } from "@/components/class/StudentDetails";
import { StudentRecords } from "@/components/class/StudentRecords";
import { StudentRejections } from "@/components/class/StudentRejections";
import { Page } from "@/components/layout/Page";
import { Button, Loaded, Tabs } from "@/components/ui";
import { useApiQuery } from "@/hooks/useApi";
import { useFilters } from "@/hooks/useFilters";
import { when } from "@/utils/format";

const TABS = {
  entry: "Entries",
  shift: "Attendance",
  rejections: "Rejections",
  skills: "Skills",
  placements: "Placements",
};
const PANELS = {
  entry: StudentRecords,
  shift: StudentRecords,
  rejections: StudentRejections,
  skills: StudentSkills,
  placements: StudentPlacements,
};

/** One student's record. */
export function StudentPage() {
  const query = useApiQuery(`/staff/students/${encodeURIComponent(useParams().studentId)}`);
  return <Loaded query={query}>{(student) => <Student student={student} />}</Loaded>;
}

function Student({ student }) {
  const [filters, setFilters] = useFilters(["tab"]);
  const tab = Object.hasOwn(TABS, filters.tab) ? filters.tab : "entry";
  const Panel = PANELS[tab];
  const { id, name, email, cohortName, completed, total, percent, hours, waiting, lastSyncAt } = student;
  const figures = {
    "Skills complete": `${completed} of ${total} (${percent}%)`,
    "Verified hours": formatHours(hours),
    Waiting: waiting,
    "Last sync": lastSyncAt ? when(lastSyncAt) : "Never",
  };
  const links = (
    <div className="flex flex-wrap gap-2">
      {waiting > 0 && <Button to={`/review?studentId=${id}`}>Review {waiting}</Button>}
      <Button variant="secondary" to={`/reports?studentId=${id}`}>
        Reports
      </Button>
      <Button variant="secondary" to={`/audit?studentId=${id}`}>
        Audit trail
      </Button>
    </div>
  );
  return (
    <Page title={name} lead={[cohortName, email].filter(Boolean).join(" · ")} action={links}>
      <dl className="grid grid-cols-2 gap-4 rounded-card border border-line bg-white p-4 sm:grid-cols-4 sm:px-5">
        {Object.entries(figures).map(([label, figure]) => (
          <div key={label}>
            <dt className="text-sm text-muted">{label}</dt>
            <dd className="text-lg font-bold">{figure}</dd>
          </div>
        ))}
      </dl>
      <Tabs
        label="Part of the record"
        options={TABS}
        value={tab}
        onChange={(value) => setFilters({ tab: value })}
      />
      <Panel key={tab} student={student} recordType={tab} />
    </Page>
  );
}
