/* global require */
import { requireOptionalNativeModule } from "expo";
import { settings } from "./settings";

/**
 * react-native-passkeys, or null where it can't work: it throws on import in Expo Go, and a phone ties
 * passkeys to an HTTPS domain.
 * @returns {object | null}
 */
export function loadPasskeyLibrary() {
  const usable =
    settings.serverUrl.startsWith("https://") && requireOptionalNativeModule("ReactNativePasskeys");
  return usable ? require("react-native-passkeys") : null;
}
