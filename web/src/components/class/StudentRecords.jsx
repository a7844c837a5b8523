import { groupByPatient, patientStatus } from "@practicum-logbook/domain";
import { ChevronDown, NotebookPen } from "lucide-react";
import { useState } from "react";
import { History } from "@/components/records/History";
import { RecordContent, RecordPlace } from "@/components/records/RecordContent";
import { RecordTools } from "@/components/records/RecordTools";
import { StatusSelect } from "@/components/records/StatusSelect";
import { Card, EmptyState, Loaded, ShowMore, StatusBadge } from "@/components/ui";
import { useApiPages } from "@/hooks/useApi";
import { recordTitle, restOfPatients } from "@/utils/records";

function groupsIn(pages) {
  const listed = pages.flatMap(({ records }) => records);
  return groupByPatient([...listed, ...restOfPatients(pages, listed)]);
}

/** A student's entries or shifts, latest first, with a patient as one. Each opens to its signatures and history. */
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
                {groupsIn(pages).map((group) => (
                  <RecordRow key={group.id} records={group.records} />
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

function RecordRow({ records }) {
  const [record, ...skills] = records;
  const [isOpen, setOpen] = useState(false);
  return (
    <li>
      <button
        type="button"
        aria-expanded={isOpen}
        onClick={() => setOpen(!isOpen)}
        className="flex w-full flex-wrap items-center justify-end gap-x-3 gap-y-1 px-4 py-3 text-left -outline-offset-2 hover:bg-page active:bg-neutral-tint sm:px-5"
      >
        <span className="min-w-0 flex-1 basis-32 font-semibold">
          {recordTitle(record)}
          <RecordPlace record={record} />
          <span className="block text-sm font-normal text-label">{skills.map(recordTitle).join(", ")}</span>
        </span>
        <StatusBadge {...patientStatus(records)} />
        <ChevronDown className={`size-5 shrink-0 text-muted ${isOpen ? "rotate-180" : ""}`} aria-hidden />
      </button>
      {isOpen && (
        <div className="space-y-4 px-4 pt-1 pb-2 sm:px-5">
          <RecordContent record={record} />
          <History record={record} />
          <RecordTools record={record} />
          {skills.map((skill) => (
            <div key={skill.id} className="space-y-3 border-t border-line pt-3">
              <p className="flex items-center justify-between gap-3 font-semibold">
                {recordTitle(skill)}
                <StatusBadge status={skill.status} />
              </p>
              <RecordContent record={skill} contact={record} />
              <History record={skill} />
              <RecordTools record={skill} />
            </div>
          ))}
        </div>
      )}
    </li>
  );
}
