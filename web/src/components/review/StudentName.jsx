import { useApiQuery } from "@/hooks/useApi";
import { optionsOf } from "@/utils/format";

/** Whose a waiting record is. If a namesake has work waiting too, their addresses tell them apart. */
export function StudentName({ record: { studentId, studentName } }) {
  const students = useApiQuery("/staff/review/choices", {}, { refetchOnMount: false }).data?.students ?? [];
  return <span className="wrap-anywhere">{optionsOf(students)[studentId] ?? studentName}</span>;
}
