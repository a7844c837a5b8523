import { FACULTY } from "@practicum-logbook/domain";
import { Button, useOpenDialog } from "@/components/ui";
import { useUser } from "@/store/session.store";
import { CorrectionDialog } from "./CorrectionDialog";
import { FeedbackDialog, ScoreDialog } from "./RecordDialogs";

/** What staff can do to a record short of deciding it. */
export function RecordTools({ record }) {
  const openDialog = useOpenDialog();
  const isMarker = FACULTY.includes(useUser().role) && record.recordType === "entry";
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
            <Button key={label} variant="quiet" onClick={() => openDialog(Component, { record })}>
              {label}
            </Button>
          ),
      )}
    </div>
  );
}
