import Constants from "expo-constants";

/** The preview talks to the server that served it, and takes that server's PIN key. */
export const settings = { serverUrl: location.origin, pinKeys: null, version: Constants.expoConfig.version };
