import { startOfDay } from "date-fns/startOfDay";
import { useNow } from "./useNow";

/**
 * The start of today, kept up to date so that "Today" stays true.
 * @returns {number}
 */
export const useToday = () => useNow(startOfDay);
