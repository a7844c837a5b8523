import { keepPreviousData } from "@tanstack/react-query";
import { getAttention } from "@/services/logbook/detail.service";
import { findDuplicate, findUnfinishedEntries, listEntries } from "@/services/logbook/entry.service";
import { listUnfinishedForms } from "@/services/logbook/form.service";
import { listCards, listDraftsToSubmit } from "@/services/logbook/logCards.service";
import { useLogbookPages, useLogbookQuery } from "./useLogbook";

const listOf = (byPatient) => (byPatient ? listCards : listEntries);

/** The entries that match `{ status, type, skillId, search }`, a page at a time. `byPatient`, a patient is one item. */
export const useEntries = (filter, byPatient) =>
  useLogbookPages(["entries", filter, byPatient], (phone, page) => listOf(byPatient)(phone, filter, page));

/** The item of `useEntries` that holds one entry; `null` if it is gone. It is read only if those `pages` lack it. */
export function useListedEntry(id, byPatient, pages) {
  const listed = pages.data?.pages.flatMap(({ items }) => items).find((item) => item.id === id);
  const query = useLogbookQuery(
    ["listedEntry", id, byPatient],
    async (phone) => (await listOf(byPatient)(phone, { id })).items[0] ?? null,
    { enabled: Boolean(id) && !listed, gcTime: 0 },
  );
  return listed ?? query.data;
}

/** The drafts that match a filter of the Log, and can be submitted together. */
export const useDraftsToSubmit = (filter) =>
  useLogbookQuery(["drafts", filter], (phone) => listDraftsToSubmit(phone, filter), { gcTime: 0 });

/** What the student should look at: counts by status, conflicts and notices. */
export const useAttention = () => useLogbookQuery(["attention"], getAttention);

/**
 * The forms that hold unsaved text: all, or the entries that match a `filter` of the Log. With `watch` off it
 * stays as it is, so that typing elsewhere costs nothing.
 */
export const useUnfinishedForms = (watch, filter) =>
  useLogbookQuery(
    ["scratch", "list", filter],
    (phone) => (filter ? findUnfinishedEntries(phone, filter) : listUnfinishedForms(phone)),
    { enabled: watch, placeholderData: keepPreviousData },
  );

/** An entry for the same skill in the same minute, if there is one. */
export const useDuplicate = (values) =>
  useLogbookQuery(["duplicate", values], (phone) => findDuplicate(phone, values), { gcTime: 0 });
