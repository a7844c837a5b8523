import { keepPreviousData, replaceEqualDeep, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useNavigation, useRoute } from "expo-router/react-navigation";
import { useRef, useState } from "react";
import { listsRefreshed } from "@/store/queryClient";
import { useSessionStore } from "@/store/session.store";

// The ways in which a feature's hooks reach the services.

// react-query pairs rows by position, so one new row on top would make every row look changed.
function keepingUnchangedRows(before, after) {
  if (replaceEqualDeep(before, after) === before) return before;
  const known = new Map(before?.pages.flatMap(({ items }) => items).map((item) => [item.id, item]));
  const reuse = (item) => replaceEqualDeep(known.get(item.id), item);
  const pages = after.pages.map((page) => ({ ...page, items: page.items.map(reuse) }));
  return { ...after, pages };
}

// What is selected is also compared with the previous key's result, so a row that a new filter keeps is unchanged.
const whole = (data) => data;

// It gives a function to ask, so that changing tabs renders nothing.
function useHiddenTabCheck() {
  const navigation = useNavigation();
  const { key } = useRoute();
  return () => {
    const { type, routes, index } = navigation.getState();
    return type === "tab" && routes[index].key !== key;
  };
}

/**
 * The open logbook. It is `null` for a moment while signing out.
 * @returns {import("@/services/phone").Phone | null}
 */
export function usePhone() {
  return useSessionStore((session) => session.phone);
}

/**
 * Reads from the logbook, and again after each commit.
 * @param {unknown[]} queryKey
 * @param {(phone: object) => Promise<unknown>} read
 * @param {object} [options] react-query's, and `readOnce` for what commits must not replace, such as
 *   a form's starting values or a photo
 * @returns {import("@tanstack/react-query").UseQueryResult}
 */
export function useLogbookQuery(queryKey, read, { readOnce = false, enabled = true, ...options } = {}) {
  const phone = usePhone();
  return useQuery({
    queryKey,
    queryFn: () => read(phone),
    enabled: enabled && Boolean(phone),
    ...(readOnce && { gcTime: 0, meta: { readOnce } }),
    ...options,
  });
}

/**
 * Reads a long list a page at a time, for the kit's `List`.
 * @param {unknown[]} queryKey
 * @param {(phone: object, page: number) => Promise<{ items: object[], more: boolean }>} readPage
 * @returns {import("@tanstack/react-query").UseInfiniteQueryResult}
 */
export function useLogbookPages(queryKey, readPage) {
  const phone = usePhone();
  const isOnHiddenTab = useHiddenTabCheck();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(phone, pageParam),
    enabled: Boolean(phone),
    initialPageParam: 0,
    getNextPageParam: ({ more }, _pages, page) => (more ? page + 1 : null),
    meta: { isList: true, isOnHiddenTab },
    select: whole,
    structuralSharing: keepingUnchangedRows,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/**
 * `useLogbookAction` for a large component: it renders only when the action fails.
 * @param {(phone: object, ...args: any[]) => Promise<unknown>} action
 * @param {(pending: boolean) => void} [onPending]
 * @returns {{ run: (...args: any[]) => Promise<{ ok: boolean, value?: any, error?: Error }>,
 *   error: Error | null, clearError: () => void }}
 */
export function useQuietAction(action, onPending) {
  const phone = usePhone();
  const busy = useRef(false);
  const [error, setError] = useState(null);
  const clearError = () => setError(null);

  async function run(...args) {
    if (busy.current) return { ok: false };
    busy.current = true;
    onPending?.(true);
    clearError();
    try {
      const value = await action(phone, ...args);
      // A screen that now closes uncovers a list that already shows the change.
      await listsRefreshed();
      return { ok: true, value };
    } catch (failure) {
      setError(failure);
      return { ok: false, error: failure };
    } finally {
      busy.current = false;
      onPending?.(false);
    }
  }

  return { run, error, clearError };
}

/**
 * Runs a service for a button. A second tap while it runs does nothing, and its arguments, which may hold
 * a PIN, are kept nowhere.
 * @param {(phone: object, ...args: any[]) => Promise<unknown>} action
 * @returns {ReturnType<typeof useQuietAction> & { pending: boolean }} `run` never throws: show `error`
 */
export function useLogbookAction(action) {
  const [pending, setPending] = useState(false);
  return { ...useQuietAction(action, setPending), pending };
}
