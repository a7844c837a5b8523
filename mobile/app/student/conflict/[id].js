import { useLocalSearchParams } from "expo-router";
import { ConflictScreen } from "@/components/sync/ConflictScreen";

/** The two copies of an entry or shift. */
export default function ConflictRoute() {
  return <ConflictScreen id={useLocalSearchParams().id} />;
}
