import { ChevronDown, NotebookPen } from "lucide-react";
import { useState } from "react";
import { History } from "@/components/records/History";
import { RecordContent, RecordPlace } from "@/components/records/RecordContent";
import { RecordTools } from "@/components/records/RecordTools";
import { StatusSelect } from "@/components/records/StatusSelect";
import { Card, EmptyState, Loaded, ShowMore, StatusBadge } from "@/components/ui";
import { useApiPages } from "@/hooks/useApi";
import { recordTitle } from "@/utils/records";

/** A student's entries or shifts, latest first. Each opens to its signatures and history. */
export function StudentRecords({ student, recordType }) {
  const [status, setStatus] = useState("");
  const query = useApiPages(`/staff/students/${student.id}/records`, { recordType, status });
  return (
    <>
      <StatusSelect className="sm:max-w-56" value={status} onChange={setStatus} />
      <Loaded query={query}>
        {({ pages }) =>
          pages[0].records.length === 0 ? (
            <EmptyState icon={NotebookPen} title="Nothing to show">
              Work appears here once {student.name} has submitted it and synced. Drafts stay private.
            </EmptyState>
          ) : (
            <Card flush>
              <ul className="divide-y divide-line">
                {pages
                  .flatMap(({ records }) => records)
                  .map((record) => (
                    <RecordRow key={record.id} record={record} />
                  ))}
              </ul>
            </Card>
          )
        }
      </Loaded>
      <ShowMore query={query} />
    </>
  );
}

function RecordRow({ record }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <li>
      <button
        type="button"
        aria-expanded={isOpen}
        onClick={() => setOpen(!isOpen)}
        className="flex w-full items-center gap-3 px-4 py-3 text-left -outline-offset-2 hover:bg-page active:bg-neutral-tint sm:px-5"
      >
        <span className="min-w-0 flex-1 font-semibold">
          {recordTitle(record)}
          <RecordPlace record={record} />
        </span>
        <StatusBadge status={record.status} />
        <ChevronDown className={`size-5 shrink-0 text-muted ${isOpen ? "rotate-180" : ""}`} aria-hidden />
      </button>
      {isOpen && (
        <div className="space-y-4 px-4 pt-1 pb-2 sm:px-5">
          <RecordContent record={record} />
          <History record={record} />
          <RecordTools record={record} />
        </div>
      )}
    </li>
  );
}
