import { useEffect, useEffectEvent } from "react";
import { getMessage, listMessages, markMessageRead } from "@/services/program/message.service";
import { useLogbookAction, useLogbookPages, useLogbookQuery } from "./useLogbook";

/** Broadcasts and feedback, a few pages at a time. */
export const useMessages = () => useLogbookPages(["messages"], listMessages);

/**
 * One message, marked read as soon as it is there: a notification can arrive before the sync that brings it.
 * @param {string} id
 * @returns {{ query: object, markError: Error | null }} the query's data is `null` until it has been pulled
 */
export function useOpenedMessage(id) {
  const query = useLogbookQuery(["message", id], (phone) => getMessage(phone, id));
  const marking = useLogbookAction(markMessageRead);
  const markRead = useEffectEvent(marking.run);
  const unread = query.data?.readAt === null;
  useEffect(() => {
    if (unread) markRead(id);
  }, [id, unread]);
  return { query, markError: marking.error };
}
