import { STATUSES } from "@practicum-logbook/domain";
import { RecordContent, RecordPlace } from "@/components/records/RecordContent";
import { Notice } from "@/components/ui";
import { recordTitle } from "@/utils/records";

/** The original or corrected copies of a waiting entry. Only one of them all can count. */
export function OtherCopies({ record: { copies = [] } }) {
  if (copies.length === 0) return null;
  const isCounted = copies.some(({ status }) => status === "verified");
  return (
    <Notice tone={isCounted ? "warning" : "info"}>
      {isCounted
        ? "Another copy of this entry is verified already, so this one can't be approved."
        : "This entry has another copy. Only one of them can be approved."}
      {copies.map((copy) => (
        <details key={copy.id}>
          <summary className="cursor-pointer py-2.5 font-semibold">
            {STATUSES[copy.status]}: {recordTitle(copy)}
          </summary>
          <div className="space-y-2 rounded-input bg-white p-3">
            <RecordPlace record={copy} />
            <RecordContent record={copy} />
          </div>
        </details>
      ))}
    </Notice>
  );
}
