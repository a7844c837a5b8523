import { stampAt, toStamp, writtenDate } from "@practicum-logbook/domain";
import { useNow } from "./useNow";

const startOfDay = (moment) => Date.parse(stampAt(writtenDate(toStamp(moment)), "00:00"));

/**
 * The start of today, kept up to date so that "Today" stays true.
 * @returns {number}
 */
export const useToday = () => useNow(startOfDay);
