import { isContact } from "@practicum-logbook/domain";
import { RecordContent, RecordPlace } from "@/components/records/RecordContent";
import { RecordTools } from "@/components/records/RecordTools";
import { Button, Checkbox, StatusBadge } from "@/components/ui";
import { recordTitle } from "@/utils/records";
import { cardLook, DecisionButtons, RecordPast } from "./ReviewCard";
import { StudentName } from "./StudentName";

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
export function PatientReviewCard({ patient: { contact, records }, waiting, isChosen, onChoose, onDecide }) {
  return (
    <li className={cardLook(isChosen)}>
      <Checkbox checked={isChosen} onChange={onChoose}>
        <span className="min-w-0">
          <span className="block text-sm font-semibold text-primary-ink">
            <StudentName record={contact} />
          </span>
          <span className="block text-base font-bold">{recordTitle(contact)}</span>
          <RecordPlace record={contact} />
        </span>
      </Checkbox>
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
    </li>
  );
}
