import { FACULTY, recordTypeOf } from "@practicum-logbook/domain";
import { useState } from "react";
import { Button } from "@/components/ui";
import { useUser } from "@/store/session.store";
import { CorrectionDialog } from "./CorrectionDialog";
import { FeedbackDialog, ScoreDialog } from "./RecordDialogs";

/** What staff can do to a record short of deciding it. */
export function RecordTools({ record }) {
  const [dialog, setDialog] = useState(null);
  const isMarker = FACULTY.includes(useUser().role) && recordTypeOf(record) === "entry";
  const tools = Object.entries({
    Feedback: FeedbackDialog,
    Score: isMarker && ScoreDialog,
    Correct: isMarker && record.status === "submitted" && CorrectionDialog,
  });
  return (
    <div className="-ml-4 flex flex-wrap">
      {tools.map(
        ([label, Component]) =>
          Component && (
            // The dialog keeps the revision that was read, so that a change made meanwhile is refused.
            <Button key={label} variant="quiet" onClick={() => setDialog({ Component, record })}>
              {label}
            </Button>
          ),
      )}
      {dialog && <dialog.Component record={dialog.record} onClose={() => setDialog(null)} />}
    </div>
  );
}
