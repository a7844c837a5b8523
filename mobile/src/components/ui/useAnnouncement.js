import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader speak a message as it appears. Phones don't do so for an alert, as browsers do. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
