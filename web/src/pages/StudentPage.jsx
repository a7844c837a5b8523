import { formatHours } from "@practicum-logbook/domain";
import { useParams } from "react-router";
import { NoLongerVerified } from "@/components/class/Completion";
import { StudentRequirements, StudentSkills } from "@/components/class/GoalTables";
import { MessageDialog } from "@/components/class/MessageDialog";
import { StudentPlacements } from "@/components/class/StudentDetails";
import { StudentEvaluations } from "@/components/class/StudentEvaluations";
import { StudentRecords } from "@/components/class/StudentRecords";
import { StudentRejections } from "@/components/class/StudentRejections";
import { Page } from "@/components/layout/Page";
import { Button, Figures, Loaded, Tabs, useOpenDialog } from "@/components/ui";
import { useApiQuery } from "@/hooks/useApi";
import { useFilters } from "@/hooks/useFilters";
import { when } from "@/utils/format";

const TABS = {
  entry: "Entries",
  shift: "Attendance",
  evaluations: "Evaluations",
  rejections: "Rejections",
  skills: "Skills",
  requirements: "Requirements",
  placements: "Placements",
};
const PANELS = {
  entry: StudentRecords,
  shift: StudentRecords,
  evaluations: StudentEvaluations,
  rejections: StudentRejections,
  skills: StudentSkills,
  requirements: StudentRequirements,
  placements: StudentPlacements,
};

/** One student's record. */
export function StudentPage() {
  const query = useApiQuery(`/staff/students/${encodeURIComponent(useParams().studentId)}`);
  return <Loaded query={query}>{(student) => <Student student={student} />}</Loaded>;
}

function Student({ student }) {
  const [filters, setFilters] = useFilters(["tab"]);
  const hasSkills = student.skills.length > 0;
  const hasRequirements = student.requirements.length > 0;
  const hasForms = useApiQuery("/staff/program").data?.hasHadForms === true;
  const isOfUse = { skills: hasSkills, requirements: hasRequirements, evaluations: hasForms };
  const tabs = Object.fromEntries(Object.entries(TABS).filter(([name]) => isOfUse[name] ?? true));
  const tab = Object.hasOwn(tabs, filters.tab) ? filters.tab : "entry";
  const Panel = PANELS[tab];
  const { name, email, cohortName, completion, completed, total, percent, hours, waiting, lastSyncAt } =
    student;
  const figures = {
    [hasRequirements ? `${hasSkills ? "Skills and requirements" : "Requirements"} met` : "Skills complete"]:
      `${completed} of ${total} (${percent}%)`,
    "Verified hours": formatHours(hours),
    Waiting: waiting,
    "Last sync": lastSyncAt ? when(lastSyncAt) : "Never",
  };
  const lead = [cohortName, email, completion && "Finished"].filter(Boolean).join(" · ");
  return (
    <Page title={name} lead={lead} action={<Actions student={student} />}>
      <NoLongerVerified student={student} />
      <Figures figures={figures} />
      <Tabs
        label="Part of the record"
        options={tabs}
        value={tab}
        onChange={(value) => setFilters({ tab: value })}
      />
      <Panel key={tab} student={student} recordType={tab} />
    </Page>
  );
}

function Actions({ student }) {
  const open = useOpenDialog();
  const { id, waiting } = student;
  return (
    <div className="flex flex-wrap gap-2">
      {waiting > 0 && <Button to={`/review?studentId=${id}`}>Review {waiting}</Button>}
      <Button variant="secondary" onClick={() => open(MessageDialog, { student })}>
        Message
      </Button>
      <Button variant="secondary" to="transcript">
        Transcript
      </Button>
      <Button variant="secondary" to={`/reports?studentId=${id}`}>
        Reports
      </Button>
      <Button variant="secondary" to={`/audit?studentId=${id}`}>
        Audit trail
      </Button>
    </div>
  );
}
