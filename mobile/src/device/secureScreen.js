import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { BackHandler } from "react-native";

const warn = (error) => console.warn(error.message);

/**
 * Blanks the app in screenshots and recordings, and makes Android's back swipe do nothing. A stroke that
 * starts at the edge of the screen is such a swipe, and can't be told from the back button.
 * @returns {() => void} undoes both
 */
export function secureScreen() {
  preventScreenCaptureAsync().catch(warn);
  const back = BackHandler.addEventListener("hardwareBackPress", () => true);
  return () => {
    back.remove();
    allowScreenCaptureAsync().catch(warn);
  };
}
