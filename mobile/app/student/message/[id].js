import { useLocalSearchParams } from "expo-router";
import { MessageScreen } from "@/components/messages/MessageScreen";

/** One message, opened from the list or from a notification. */
export default function MessageRoute() {
  return <MessageScreen id={useLocalSearchParams().id} />;
}
