import { Undo2 } from "lucide-react";
import { RedactDialog } from "@/components/records/RulingDialogs";
import { SignOffList, verdictLine } from "@/components/records/SignOffList";
import { Button, useOpenDialog } from "@/components/ui";

const NONE = {
  icon: Undo2,
  title: "No rejections",
  children:
    "Each rejection stays here, even if its entry is rewritten or deleted. So does a sign-off that did not count.",
};

/** Every rejection in a student's record, and the sign-offs that failed their check, came too late or were never confirmed. */
export function StudentRejections({ student }) {
  const openDialog = useOpenDialog();
  const redactButton = ({ id, signed }) =>
    signed?.recordType === "entry" && (
      <Button variant="secondary" onClick={() => openDialog(RedactDialog, { record: signed, signOffId: id })}>
        Redact
      </Button>
    );
  return (
    <SignOffList
      url={`/staff/students/${student.id}/rejections`}
      empty={NONE}
      leadOf={verdictLine}
      actionOf={redactButton}
    />
  );
}
