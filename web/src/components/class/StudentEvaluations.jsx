import { Star } from "lucide-react";
import { SignOffList, verdictLine } from "@/components/records/SignOffList";

const NONE = {
  icon: Star,
  title: "No evaluations yet",
  children: "Signers answer your program's forms as they sign. Their answers appear here, confirmed or not.",
};

/** What signers have answered about a student, and the approvals that lack a required answer. */
export function StudentEvaluations({ student }) {
  return <SignOffList url={`/staff/students/${student.id}/evaluations`} empty={NONE} leadOf={verdictLine} />;
}
