import { useLocalSearchParams } from "expo-router";
import { SkillScreen } from "@/components/skills/SkillScreen";

/** One skill and its entries. */
export default function SkillRoute() {
  return <SkillScreen id={useLocalSearchParams().id} />;
}
