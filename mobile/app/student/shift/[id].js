import { useLocalSearchParams } from "expo-router";
import { ShiftScreen } from "@/components/attendance/ShiftScreen";

/** One shift or absence. */
export default function ShiftRoute() {
  return <ShiftScreen id={useLocalSearchParams().id} />;
}
