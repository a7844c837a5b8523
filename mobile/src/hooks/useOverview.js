import { keepPreviousData } from "@tanstack/react-query";
import { unreadCount } from "@/services/message.service";
import { getReference } from "@/services/reference.service";
import { getSkills } from "@/services/skill.service";
import { getSyncStatus } from "@/services/sync/status.service";
import { useLogbookQuery } from "./useLogbook";
import { useToday } from "./useToday";

// What the tabs' header shows, and many screens use too.

/** The profile, placements, preceptors and current placement, which depends on the day. */
export const useReference = () =>
  useLogbookQuery(["reference", useToday()], getReference, { placeholderData: keepPreviousData });

/** `skills` with their counts, the `recent` ones, and the overall `progress`. */
export const useSkills = () => useLogbookQuery(["skills"], getSkills);

/** How much is waiting to sync, and when the last sync was. */
export const useSyncStatus = () => useLogbookQuery(["syncStatus"], getSyncStatus);

/** How many messages are unread. */
export const useUnreadCount = () => useLogbookQuery(["unreadCount"], unreadCount);
