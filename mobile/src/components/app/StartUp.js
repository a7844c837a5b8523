import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect } from "react";
import { useOwedSignOuts, useStartUp } from "@/hooks/useSession";
import { Interruption } from "./Interruption";

/** Keeps the splash up until the icons and the logbook are ready, then shows `children` or what is wrong. */
export function StartUp({ children }) {
  // The app can be used without its icons, so a font that fails doesn't stop it.
  const [iconsLoaded, iconsError] = useFonts(Ionicons.font);
  const { status, error, retry } = useStartUp();
  useOwedSignOuts();
  const settled = status !== "starting" && (iconsLoaded || Boolean(iconsError));

  useEffect(() => {
    if (settled) hideSplash();
  }, [settled]);

  if (!settled) return null;
  if (status === "openElsewhere") {
    return (
      <Interruption
        icon="copy-outline"
        title="Open in another tab"
        message="The logbook can be open in one tab at a time. Close the other, and this one will carry on."
      />
    );
  }
  if (status === "failed") {
    return (
      <Interruption
        icon="lock-closed-outline"
        tone="danger"
        title="Your logbook could not be opened"
        message={`Nothing has been removed. ${error.message}`}
        onRetry={retry}
      />
    );
  }
  return children;
}
