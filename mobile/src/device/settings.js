import Constants from "expo-constants";
import { assertFitForRelease } from "./releaseRules";

const { extra, version } = Constants.expoConfig;

// A development configuration can be compiled in release mode, so the rule is checked again here.
if (!__DEV__) assertFitForRelease(extra);
if (!extra.serverUrl) throw new Error("Start with `npm run phone`, or set EXPO_PUBLIC_SERVER_URL.");

/** What this build was made with. */
export const settings = {
  serverUrl: extra.serverUrl,
  pinKeys: extra.pinKeys ?? null,
  privacyUrl: extra.privacyUrl,
  version,
};
