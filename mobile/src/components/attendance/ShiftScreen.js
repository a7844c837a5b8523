import { RecordScreen } from "@/components/record";

/** One shift or absence, with its history and its next step. */
export function ShiftScreen({ id }) {
  return <RecordScreen id={id} />;
}
