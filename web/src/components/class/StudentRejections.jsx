import { DECISIONS } from "@practicum-logbook/domain";
import { Undo2 } from "lucide-react";
import { SignOffList } from "@/components/records/SignOffList";

const NONE = {
  icon: Undo2,
  title: "No rejections",
  children:
    "Each rejection stays here, even if its entry is rewritten or deleted. So does a sign-off that did not count.",
};

// Only a sign-off whose PIN proved right is known to be its signer's.
const leadOf = ({ decision, preceptorName, failure }) =>
  `${DECISIONS[decision]} ${failure && failure !== "too_late" ? "in the name of" : "by"} ${preceptorName}`;

/** Every rejection in a student's record, and the sign-offs that failed their check or came too late. */
export function StudentRejections({ student }) {
  return <SignOffList url={`/staff/students/${student.id}/rejections`} empty={NONE} leadOf={leadOf} />;
}
