import { DAY } from "./utils/time.js";

const KB = 1024;
export const MB = 1024 * KB;

/** Lengths of text are in Unicode code points. */
export const LIMITS = {
  narrativeLength: 4000,
  commentLength: 2000,
  absenceReasonLength: 500,
  messageTitleLength: 120,
  messageBodyLength: 4000,
  photosPerEntry: 3,
  photoPixels: 1600,
  photoBytes: 5 * MB,
  signatureBytes: 100 * KB,
  uploadFiles: 50,
  uploadBytes: 25 * MB,
  pushItems: 500,
  packedItems: 1000,
  pushBytes: 10 * MB,
  pullRecords: 2000,
  pullPagesAhead: 3,
  pullBytes: 2 * MB,
  jsonBytes: 128 * KB,
  jsonDepth: 16,
  jsonValues: 200_000,
  bytesInFlight: 64 * MB,
  downloadsInFlight: 6,
  fileLookups: 1000,
  signatureFetches: 100,
  pinFailuresPerDay: 5,
};

/** A sign-in code is short, unless its login has had too many wrong guesses. */
export const CODE_DIGITS = { short: 6, long: 20 };

/** How long a session lasts after its tokens were last renewed. */
export const SESSION_LIFE = 30 * DAY;
