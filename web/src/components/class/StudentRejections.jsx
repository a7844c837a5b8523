import { Undo2 } from "lucide-react";
import { SignOffList, verdictLine } from "@/components/records/SignOffList";

const NONE = {
  icon: Undo2,
  title: "No rejections",
  children:
    "Each rejection stays here, even if its entry is rewritten or deleted. So does a sign-off that did not count.",
};

/** Every rejection in a student's record, and the sign-offs that failed their check, came too late or were never confirmed. */
export function StudentRejections({ student }) {
  return <SignOffList url={`/staff/students/${student.id}/rejections`} empty={NONE} leadOf={verdictLine} />;
}
