import {
  describePlacementDates,
  formatAmount,
  formatHours,
  SITE_TYPES,
  STAFF_ROLES,
} from "@practicum-logbook/domain";
import { useParams } from "react-router";
import { Completion, NoLongerVerified } from "@/components/class/Completion";
import { StudentRequirements, StudentSkills } from "@/components/class/GoalTables";
import { Page } from "@/components/layout/Page";
import { Card, Figures, Loaded, PrintButton, Table } from "@/components/ui";
import { useApiQuery } from "@/hooks/useApi";
import { day } from "@/utils/format";

/** A student's whole standing, laid out to print. */
export function TranscriptPage() {
  const query = useApiQuery(`/staff/students/${encodeURIComponent(useParams().studentId)}`);
  return <Loaded query={query}>{(student) => <Transcript student={student} />}</Loaded>;
}

function Transcript({ student }) {
  const { name, email, cohortName, completed, total, percent, hours, skillListVersion, completion } = student;
  const programName = useApiQuery("/staff/me").data?.program.name;
  const figures = {
    State: completion ? "Finished" : "Not final",
    Met: `${completed} of ${total} (${percent}%)`,
    "Verified hours": formatHours(hours),
    Curriculum: `Version ${skillListVersion}`,
  };
  const placements = student.placements.map((placement) => [
    `${placement.siteName} (${SITE_TYPES[placement.siteType]}${placement.simulated ? ", simulated" : ""})`,
    describePlacementDates(placement),
    formatHours(placement.hours),
  ]);
  const credits = student.credits.map(({ code, amount, reason }) => [code, formatAmount(amount), reason]);
  const signers = student.signers.map((one) => [one.name, one.email, STAFF_ROLES[one.role], one.approved]);
  return (
    <Page
      title={`Transcript: ${name}`}
      lead={[programName, cohortName, email].filter(Boolean).join(" · ")}
      action={<PrintButton />}
    >
      <Completion student={student} />
      <NoLongerVerified student={student} />
      <Figures figures={figures} />
      {completion && <Attestation {...completion} />}
      <StudentRequirements student={student} />
      <StudentSkills student={student} />
      <Rows title="Placements" headings={["Site", "Dates", "Verified hours"]} rows={placements} />
      <Rows title="Credit" headings={["For", "Amount", "Reason"]} rows={credits} />
      <Rows title="Signers" headings={["Name", "E-mail", "Role", "Records approved"]} rows={signers} />
    </Page>
  );
}

function Attestation({ attestedBy, completedAt, reason, head }) {
  return (
    <Card title={`Attested by ${attestedBy} on ${day(completedAt)}`}>
      {reason && <p className="whitespace-pre-wrap">{reason}</p>}
      <p className="text-sm wrap-anywhere text-muted">
        The audit trail then ended at event {head.seq}, whose hash is {head.hash}.
      </p>
    </Card>
  );
}

function Rows({ title, headings, rows }) {
  if (rows.length === 0) return null;
  return (
    <Card flush title={title}>
      <Table label={title} headings={headings}>
        {rows.map((cells) => (
          <tr key={cells.join()} className="break-inside-avoid">
            {cells.map((cell, at) => (
              <td key={headings[at]}>{cell}</td>
            ))}
          </tr>
        ))}
      </Table>
    </Card>
  );
}
