import { toStamp, writtenOffset, writtenTime } from "./time.js";

/**
 * Puts a time typed on this device into the time zone of the stamp that it corrects. So a record that is
 * edited after a journey stays where it was written, and doesn't move by the hours between the zones.
 * @param {string} original
 * @param {string} typed
 * @returns {string} `typed` itself if `original` was written in this device's zone
 */
export function inZoneOf(original, typed) {
  const writtenHere = writtenTime(toStamp(Date.parse(original))) === writtenTime(original);
  return writtenHere ? typed : typed.slice(0, -writtenOffset(typed).length) + writtenOffset(original);
}
