import { notifyManager, QueryClient } from "@tanstack/react-query";

/** Caches what screens read from SQLite. A query is fresh until a commit says otherwise, signal or not. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: "always", staleTime: Infinity, gcTime: 60_000, retry: false } },
});

let latestLists = Promise.resolve();

// The default, a timer, shows each result a frame late. Waiting for the lists lets whatever else
// waits for them change the screen in the same render.
notifyManager.setScheduler((notify) => latestLists.then(notify));

/**
 * Waits until the lists on screen hold the latest commit.
 * @returns {Promise<void>}
 */
export const listsRefreshed = () => latestLists;

/**
 * Refreshes what a commit may have changed: everything, or the queries whose key starts with its topic.
 * @param {string} topic
 */
export async function refreshQueries(topic) {
  const affected = ({ queryKey, meta }) => (topic === "logbook" ? !meta?.readOnce : queryKey[0] === topic);
  const inSight = queryClient
    .getQueryCache()
    .findAll({ type: "active", predicate: ({ meta }) => Boolean(meta?.isList) && !meta.isOnHiddenTab() });
  const refresh = (first) =>
    queryClient.invalidateQueries({
      predicate: (query) => affected(query) && inSight.includes(query) === first,
    });
  // A first read that is under way began before the commit, and invalidating alone would let it stand.
  const cancelled = queryClient.cancelQueries({ predicate: affected });
  // Reads take turns, so the lists that the student is looking at go before the counts and the other tabs.
  const lists = cancelled.then(() => refresh(true));
  if (topic === "logbook") latestLists = lists;
  await lists.then(() => refresh(false));
}
