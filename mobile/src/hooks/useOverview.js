import { offeredTypes } from "@practicum-logbook/domain";
import { keepPreviousData } from "@tanstack/react-query";
import { unreadCount } from "@/services/program/message.service";
import { getReference } from "@/services/program/reference.service";
import { getSkills } from "@/services/program/skill.service";
import { explainRecord, listCounted } from "@/services/program/standing.service";
import { getSyncStatus } from "@/services/sync/status.service";
import { useLogbookPages, useLogbookQuery } from "./useLogbook";
import { useToday } from "./useToday";

// What the tabs' header shows, and many screens use too.

/** The profile, placements, preceptors and current placement, which depends on the day. */
export const useReference = () =>
  useLogbookQuery(["reference", useToday()], getReference, { placeholderData: keepPreviousData });

/** The student's standing: `skills` and `requirements` with their counts, overall progress, and the `recent` skills. */
export const useSkills = () => useLogbookQuery(["skills"], getSkills);

/** Whether the program has skills to log. Until its curriculum is here, it is taken to. */
export function useHasSkills() {
  const { skills = [], requirements = [] } = useSkills().data ?? {};
  return skills.some(({ retired }) => !retired) || skills.length + requirements.length === 0;
}

/** The types of entry that the program has a use for. */
export function useOfferedTypes() {
  const hasSkills = useSkills().data?.skills.some(({ retired }) => !retired) ?? true;
  return offeredTypes({ hasSkills, forms: useReference().data?.forms });
}

/** The records that count towards a requirement, or wait to, a page at a time. */
export const useCountedRecords = ({ code }) =>
  useLogbookPages(["counted", code], (phone, page) => listCounted(phone, code, page));

/** What a record counts towards, or why it counts for nothing. */
export const useExplanation = (id) =>
  useLogbookQuery(["explanation", id], (phone) => explainRecord(phone, id));

/** How much is waiting to sync, and when the last sync was. */
export const useSyncStatus = () => useLogbookQuery(["syncStatus"], getSyncStatus);

/** How many messages are unread. */
export const useUnreadCount = () => useLogbookQuery(["unreadCount"], unreadCount);
