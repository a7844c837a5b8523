import { AppState } from "react-native";

/**
 * Calls back when the app comes to the front (`true`) or goes to the background (`false`).
 * @param {(inFront: boolean) => void} listener
 * @returns {() => void} stops listening
 */
export function onForegroundChange(listener) {
  const subscription = AppState.addEventListener("change", (state) => {
    // iOS is "inactive" under a system sheet, which is not leaving the app.
    if (state !== "inactive") listener(state === "active");
  });
  return () => subscription.remove();
}
