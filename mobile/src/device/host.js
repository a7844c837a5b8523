import axios from "axios";
import { CryptoDigestAlgorithm, digest, getRandomValues } from "expo-crypto";
import { Platform } from "react-native";
import { openFiles } from "./files";
import { gzipBody } from "./gzipBody";
import { secrets } from "./secrets";
import { settings } from "./settings";
import { sqlite } from "./sqlite";
import { followTimeZone } from "./timeZone";

// Here, because the screens and a background sync both begin with the host.
followTimeZone();

/** All that the services know of the device. Tests and benchmarks give them another, built on Node. */
export const host = {
  serverUrl: settings.serverUrl,
  pinKeys: settings.pinKeys,
  platform: Platform.OS,
  http: axios.create(),
  gzipBody,
  clock: { now: () => Date.now() },
  crypto: {
    sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
    // Not `getRandomBytes`, which uses Math.random under a debugger.
    randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  },
  secrets,
  sqlite,
  openFiles,
};
