import { useId, useState } from "react";
import { getAttention } from "@/services/detail.service";
import { findDuplicate, listEntries, openEntryForm } from "@/services/entry.service";
import { listUnfinishedForms, saveForm } from "@/services/form.service";
import { useLogbookPages, useLogbookQuery, useQuietAction } from "./useLogbook";

/** The entries that match `{ status, type, skillId, search }`, a few pages at a time. */
export const useEntries = (filter) =>
  useLogbookPages(["entries", filter], (phone, page) => listEntries(phone, filter, page));

/** What the student should look at: counts by status, conflicts and notices. */
export const useAttention = () => useLogbookQuery(["attention"], getAttention);

/** The forms that hold unsaved text. With `watch` off it stays as it is, so that typing elsewhere costs nothing. */
export const useUnfinishedForms = (watch = true) =>
  useLogbookQuery(["scratch", "list"], listUnfinishedForms, { enabled: watch });

/** Opens the entry form once, from what `source` held at first. See `openEntryForm`. */
export function useOpenedEntryForm(source) {
  const [first] = useState(source);
  return useLogbookQuery(["entryForm", useId()], (phone) => openEntryForm(phone, first), { readOnce: true });
}

/** An entry for the same skill in the same minute, if there is one. */
export const useDuplicate = (values) =>
  useLogbookQuery(["duplicate", values], (phone) => findDuplicate(phone, values), { gcTime: 0 });

/** `run(form, status)` saves a form as a draft, or submits it. */
export const useSaveForm = () => useQuietAction(saveForm);
