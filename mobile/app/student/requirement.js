import { useLocalSearchParams } from "expo-router";
import { RequirementScreen } from "@/components/skills/RequirementScreen";

/** One requirement and what counts towards it. */
export default function RequirementRoute() {
  return <RequirementScreen code={useLocalSearchParams().code} />;
}
