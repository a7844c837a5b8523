import { countOf, formatAmount } from "@practicum-logbook/domain";
import { Users } from "lucide-react";
import { CohortSelect } from "@/components/class/CohortSelect";
import { Page } from "@/components/layout/Page";
import { DownloadReport } from "@/components/records/DownloadReport";
import { Card, EmptyState, Loaded, Notice, PrintButton, Table } from "@/components/ui";
import { useApiQuery } from "@/hooks/useApi";
import { useFilters } from "@/hooks/useFilters";
import { day, optionsOf } from "@/utils/format";

const HEADINGS = [
  "Requirement or skill",
  "Minimum",
  "Met by",
  "Lowest",
  "Mean",
  "Success",
  "Short, and by how much",
];

/** A cohort against every requirement and skill, on one table that prints. */
export function AccreditationPage() {
  const [{ cohortId }, setFilters] = useFilters(["cohortId"]);
  const query = useApiQuery("/staff/accreditation", { cohortId });
  const program = useApiQuery("/staff/program").data;
  const cohort = program?.cohorts.find(({ id }) => id === cohortId);
  const names = optionsOf(program?.students ?? []);
  const programName = useApiQuery("/staff/me").data?.program.name;
  return (
    <Page
      title={`${cohort?.name ?? "All cohorts"} against every requirement`}
      lead={programName}
      width="full"
    >
      <div className="flex flex-wrap items-end gap-3 print:hidden">
        <CohortSelect
          className="w-64"
          value={cohortId}
          onChange={(value) => setFilters({ cohortId: value })}
        />
        <PrintButton />
        <DownloadReport name="requirements" params={{ cohortId }} variant="secondary" />
      </div>
      <Recounted students={query.data?.recounted ?? []} names={names} />
      <Loaded query={query}>
        {({ students, versions, rows }) =>
          students === 0 ? (
            <EmptyState icon={Users} title="No current or finished student">
              Choose another cohort.
            </EmptyState>
          ) : (
            <Card
              flush
              title={`${countOf(students, "student")}, on ${day(new Date(query.dataUpdatedAt).toISOString())}`}
              hint={`Verified work and credit, under version ${versions.join(" and ")} of the curriculum. Withdrawn students are left out.`}
            >
              <GoalTable rows={rows} names={names} />
            </Card>
          )
        }
      </Loaded>
    </Page>
  );
}

function Recounted({ students, names }) {
  if (students.length === 0) return null;
  const listed = students.map(
    ({ id, name, noLongerVerified }) => `${names[id] ?? name} (${countOf(noLongerVerified, "record")})`,
  );
  return (
    <Notice tone="warning">
      This table leaves out work that was overruled or disowned after a student finished, so their transcript
      may show more: {listed.join(", ")}.
    </Notice>
  );
}

function GoalTable({ rows, names }) {
  const hasRates = rows.some(({ successRate }) => successRate !== null);
  return (
    <Table
      label="Requirements and skills"
      headings={HEADINGS.filter((heading) => hasRates || heading !== "Success")}
    >
      {rows.map((row) => (
        <GoalRow key={`${row.minimum} ${row.code}`} row={row} names={names} hasRates={hasRates} />
      ))}
    </Table>
  );
}

function GoalRow({ row, names, hasRates }) {
  const { code, title, elective, minimum, met, students, lowest, mean, successRate, short } = row;
  return (
    <tr className="break-inside-avoid align-baseline tabular-nums">
      <td className="min-w-48">
        <span className="text-muted">{code}</span> {title}
        {elective && <span className="text-muted"> (elective)</span>}
      </td>
      <td>{formatAmount(minimum)}</td>
      <td className="font-semibold whitespace-nowrap">
        {met} of {students}
      </td>
      <td>{formatAmount(lowest)}</td>
      <td>{formatAmount(mean)}</td>
      {hasRates && <td>{successRate === null ? "" : `${successRate}%`}</td>}
      <td className="min-w-48 text-xs">
        {short
          .map(({ id, name, shortfall }) => `${names[id] ?? name} (${formatAmount(shortfall)})`)
          .join(", ")}
      </td>
    </tr>
  );
}
