import { NotificationFeedbackType, notificationAsync } from "expo-haptics";

/** A short tick that says "done". Nothing waits for it, and a phone that can't tick stays still. */
export function tick() {
  notificationAsync(NotificationFeedbackType.Success).catch((error) => console.warn(error.message));
}
