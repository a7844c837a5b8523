import { router, useLocalSearchParams } from "expo-router";
import { ItemPicker } from "@/components/signOff/ItemPicker";
import { SittingScreen } from "@/components/signOff/SittingScreen";

/** With `ids`, the preceptor's screen for those records. Without, the student picks them first. */
export default function SignOffRoute() {
  const { ids } = useLocalSearchParams();
  if (!ids) return <ItemPicker onPicked={(picked) => router.setParams({ ids: picked.join(",") })} />;
  return <SittingScreen key={ids} ids={String(ids).split(",")} />;
}
