import { isContact } from "@practicum-logbook/domain";
import { RecordContent } from "@/components/records/RecordContent";
import { RecordTools } from "@/components/records/RecordTools";
import { Button, StatusBadge } from "@/components/ui";
import { recordTitle } from "@/utils/records";
import { ChoosableCard, DecisionButtons, RecordPast } from "./ReviewCard";

function Line({ record, contact, isWaiting, onReject }) {
  const title = isContact(record) ? "The patient contact" : recordTitle(record);
  return (
    <li className="space-y-2 py-2">
      <div className="flex min-h-11 items-center justify-between gap-3">
        <b className="min-w-0 font-semibold wrap-anywhere">{title}</b>
        {isWaiting ? (
          <Button variant="quiet" aria-label={`Reject this: ${title}`} onClick={onReject}>
            Reject this
          </Button>
        ) : (
          <StatusBadge status={record.status} />
        )}
      </div>
      {(isWaiting || isContact(record)) && <RecordContent record={record} contact={contact} />}
      {isWaiting && <RecordPast record={record} />}
      {isWaiting && <RecordTools record={record} />}
    </li>
  );
}

/**
 * One patient with all its entries. Those that are `waiting` are decided together, or rejected one by one; the
 * rest only show their status.
 */
export function PatientReviewCard({ patient: { contact, records }, waiting, onDecide, ...choice }) {
  return (
    <ChoosableCard record={contact} {...choice}>
      <ul className="divide-y divide-line border-y border-line">
        {records.map((record) => (
          <Line
            key={record.id}
            record={record}
            contact={contact}
            isWaiting={waiting.includes(record)}
            onReject={() => onDecide("reject", [record])}
          />
        ))}
      </ul>
      <DecisionButtons count={waiting.length} onDecide={(decision) => onDecide(decision, waiting)} />
    </ChoosableCard>
  );
}
