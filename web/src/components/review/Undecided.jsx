import { countOf } from "@practicum-logbook/domain";
import { FeedbackDialog } from "@/components/records/RecordDialogs";
import { Button, Notice, Revealed, useOpenDialog } from "@/components/ui";
import { recordTitle } from "@/utils/records";

/** The records that a decision came too late for. Its comment can still be sent. */
export function Undecided({ records, comment }) {
  const openDialog = useOpenDialog();
  return (
    <Revealed>
      <Notice tone="warning">
        {countOf(records.length, "item")} changed or had been decided since you read the list, so your
        decision was not recorded for {records.length === 1 ? "it" : "them"}. What is below is up to date.
        <ul className="mt-2 space-y-2 text-sm">
          {records.map((record) => (
            <li key={record.id} className="space-y-1">
              <p>
                <b className="font-semibold">{record.studentName}</b>: {recordTitle(record)}
              </p>
              {comment.trim() && (
                <Button
                  variant="secondary"
                  onClick={() => openDialog(FeedbackDialog, { record, text: comment })}
                >
                  Send my comment as feedback
                </Button>
              )}
            </li>
          ))}
        </ul>
      </Notice>
    </Revealed>
  );
}
