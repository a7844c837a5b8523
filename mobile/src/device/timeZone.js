import { takeOffsetsFrom } from "@practicum-logbook/domain";
import { openDatabaseSync } from "expo-sqlite";

// Hermes keeps the zone that it started in, and on iOS its `Intl` refuses some zones' names.
// SQLite asks the system's `localtime` each time, which follows the phone and needs no name.
const MINUTES_EAST = "SELECT (unixepoch(?, 'unixepoch', 'localtime') - ?) / 60 AS minutes";

/** Makes every stamp, typed time and "Today" follow the phone's zone, even when that changes. */
export function followTimeZone() {
  const database = openDatabaseSync(":memory:", { useNewConnection: true });
  takeOffsetsFrom((moment) => {
    const seconds = Math.floor(moment / 1000);
    return database.getFirstSync(MINUTES_EAST, [seconds, seconds]).minutes;
  });
}
