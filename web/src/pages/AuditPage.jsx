import { ScrollText } from "lucide-react";
import { ChainCheck } from "@/components/audit/ChainCheck";
import { EventTable } from "@/components/audit/EventTable";
import { Page } from "@/components/layout/Page";
import { DownloadReport } from "@/components/records/DownloadReport";
import { EmptyState, Loaded, Select } from "@/components/ui";
import { useApiQuery } from "@/hooks/useApi";
import { useFilters } from "@/hooks/useFilters";
import { optionsOf } from "@/utils/format";

/** Who changed what, and whether anyone has altered that record since. */
export function AuditPage() {
  const program = useApiQuery("/staff/program");
  const [{ studentId }, setFilters] = useFilters(["studentId"]);
  return (
    <Page title="Audit trail" lead="Every change to a student's logbook, each one chained to the one before.">
      <Loaded query={program}>
        {({ students }) => (
          <div className="flex flex-wrap items-end gap-3">
            <Select
              label="Student"
              blank="All students"
              className="grow"
              options={optionsOf(students)}
              value={studentId}
              onChange={(value) => setFilters({ studentId: value })}
            />
            <DownloadReport name="audit" params={{ studentId }} variant="secondary" />
          </div>
        )}
      </Loaded>
      <ChainCheck key={studentId} studentId={studentId} />
      {studentId ? (
        <EventTable studentId={studentId} />
      ) : (
        <EmptyState icon={ScrollText} title="Choose a student to read their trail">
          Or download everyone's as one file.
        </EmptyState>
      )}
    </Page>
  );
}
