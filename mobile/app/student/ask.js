import { useLocalSearchParams } from "expo-router";
import { AskScreen, CorrectAddressScreen } from "@/components/signOff/AskScreen";

/** With `ids`, asks for those records to be signed by e-mail. With `correct`, mends that record's request. */
export default function AskRoute() {
  const { ids, correct } = useLocalSearchParams();
  return correct ? <CorrectAddressScreen id={String(correct)} /> : <AskScreen ids={String(ids).split(",")} />;
}
