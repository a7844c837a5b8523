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

/** Tells whether an item of `useEntries` is one of some entries, or the patient of one. */
export const holdsAny = (item, ids) => (item.records ?? [item]).some(({ id }) => ids.includes(id));

/** The items of `useEntries` that hold some entries. They are read only if those `pages` lack one. */
export function useListedEntries(ids, byPatient, pages) {
  const listed = pages.data?.pages.flatMap(({ items }) => items).filter((item) => holdsAny(item, ids)) ?? [];
  const hasAll = listed.length === ids.length;
  const query = useLogbookQuery(
    ["listedEntries", ids, byPatient],
    async (phone) => (await listOf(byPatient)(phone, { ids })).items,
    { enabled: !hasAll, gcTime: 0 },
  );
  return hasAll ? listed : query.data;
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
