import { Check, X } from "lucide-react";
import { History } from "@/components/records/History";
import { RecordContent, RecordPlace } from "@/components/records/RecordContent";
import { RecordTools } from "@/components/records/RecordTools";
import { Button, Checkbox } from "@/components/ui";
import { recordTitle } from "@/utils/records";
import { EarlierVerdicts } from "./EarlierVerdicts";
import { OtherCopies } from "./OtherCopies";
import { StudentName } from "./StudentName";

/** A card in Review, headed by whose record it is and a box that chooses it. */
export function ChoosableCard({ record, isChosen, onChoose, children }) {
  const border = isChosen ? "border-primary ring-1 ring-primary" : "border-line";
  return (
    <li className={`space-y-3 rounded-card border bg-white p-4 pt-3 sm:px-5 ${border}`}>
      <Checkbox checked={isChosen} onChange={onChoose}>
        <span className="min-w-0">
          <span className="block text-sm font-semibold text-primary-ink">
            <StudentName record={record} />
          </span>
          <span className="block text-base font-bold">{recordTitle(record)}</span>
          <RecordPlace record={record} />
        </span>
      </Checkbox>
      {children}
    </li>
  );
}

/** What came before a waiting record: its other copies, verdicts that never counted, and its history. */
export function RecordPast({ record }) {
  return (
    <>
      <OtherCopies record={record} />
      <EarlierVerdicts record={record} />
      {(record.signOffs.length > 0 || record.feedback.length > 0) && <History record={record} />}
    </>
  );
}

/** Reject and Approve, for one record or for a `count` of them. */
export function DecisionButtons({ count = 1, onDecide }) {
  const all = count > 1 ? ` all ${count}` : "";
  return (
    <div className="flex grow flex-wrap justify-end gap-2">
      <Button variant="secondary" icon={X} className="max-sm:grow" onClick={() => onDecide("reject")}>
        Reject{all}
      </Button>
      <Button variant="secondary" icon={Check} className="max-sm:grow" onClick={() => onDecide("approve")}>
        Approve{all}
      </Button>
    </div>
  );
}

/** One record that waits for a decision. */
export function ReviewCard({ record, onDecide, ...choice }) {
  return (
    <ChoosableCard record={record} {...choice}>
      <RecordContent record={record} />
      <RecordPast record={record} />
      <div className="flex flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <RecordTools record={record} />
        <DecisionButtons onDecide={onDecide} />
      </div>
    </ChoosableCard>
  );
}
