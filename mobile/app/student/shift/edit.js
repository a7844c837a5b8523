import { useLocalSearchParams } from "expo-router";
import { ShiftFormScreen } from "@/components/attendance/ShiftFormScreen";

/** The form of the shift that `id` names, or of a new one. */
export default function ShiftFormRoute() {
  return <ShiftFormScreen id={useLocalSearchParams().id} />;
}
