import { countOf } from "@practicum-logbook/domain";
import { FeedbackDialog } from "@/components/records/RecordDialogs";
import { Button, Notice, Revealed, useOpenDialog } from "@/components/ui";
import { recordTitle } from "@/utils/records";

/** The records that a decision was not recorded for. Its comment can still be sent. */
export function Undecided({ records, corrected, comment }) {
  const openDialog = useOpenDialog();
  const late = records.length - corrected.length;
  return (
    <Revealed>
      <Notice tone="warning">
        {late > 0 &&
          `${countOf(late, "item")} changed or had been decided since you read the list, so your decision was not recorded for ${late === 1 ? "it" : "them"}. `}
        {corrected.length > 0 &&
          `${countOf(corrected.length, "entry was", "entries were")} not approved, because another copy of the same work is verified. Reject ${corrected.length === 1 ? "it" : "them"} to clear the list. `}
        What is below is up to date.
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
