import { FACULTY } from "@practicum-logbook/domain";
import { Button, useOpenDialog } from "@/components/ui";
import { useUser } from "@/store/session.store";
import { CorrectionDialog } from "./CorrectionDialog";
import { FeedbackDialog, ScoreDialog } from "./RecordDialogs";
import { OverruleDialog, RedactDialog } from "./RulingDialogs";

/** What staff can do to a record short of deciding it. */
export function RecordTools({ record }) {
  const openDialog = useOpenDialog();
  const isFaculty = FACULTY.includes(useUser().role);
  const isMarker = isFaculty && record.recordType === "entry";
  const tools = Object.entries({
    Feedback: FeedbackDialog,
    Score: isMarker && ScoreDialog,
    Correct: isMarker && record.status === "submitted" && CorrectionDialog,
    Redact: isMarker && RedactDialog,
    Overrule: isFaculty && record.status === "verified" && OverruleDialog,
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
