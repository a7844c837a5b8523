import { z } from "zod";

const NEEDS_HTTPS = "EXPO_PUBLIC_SERVER_URL must be the server's https:// address.";
const NEEDS_KEYS = "APP_PIN_KEYS must hold the list that `practicum-logbook pin-keys` prints.";

const pinKeySchema = z.object(
  { id: z.string(NEEDS_KEYS).min(1, NEEDS_KEYS), publicKey: z.hash("sha256", NEEDS_KEYS) },
  NEEDS_KEYS,
);

const releaseSchema = z.object({
  serverUrl: z.url({ protocol: /^https$/, error: NEEDS_HTTPS }),
  pinKeys: z.array(pinKeySchema, NEEDS_KEYS).min(1, NEEDS_KEYS),
});

/**
 * A release talks only HTTPS and carries the server's PIN keys. Without either, a student could put a proxy
 * in front of their own phone and learn a preceptor's PIN.
 * @param {{ serverUrl?: string, pinKeys?: unknown }} settings
 * @throws {Error} naming each setting at fault
 */
export function assertFitForRelease(settings) {
  const { error } = releaseSchema.safeParse(settings);
  if (!error) return;
  const problems = new Set(error.issues.map(({ message }) => message));
  throw new Error(`This is not fit to be a release build. ${[...problems].join(" ")}`);
}
