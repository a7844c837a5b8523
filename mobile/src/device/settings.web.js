// On the web, expo-constants keeps the version of an earlier build for as long as Metro's cache lasts.
import { version } from "../../package.json";

/** The preview talks to the server that served it, and takes that server's PIN key. */
export const settings = { serverUrl: location.origin, pinKeys: null, version };
