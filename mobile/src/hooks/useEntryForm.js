import { isBlankEntry, newId, tidiedEntryForm, withOwnSkillTicked } from "@practicum-logbook/domain";
import { useId, useState } from "react";
import { openEntryForm } from "@/services/logbook/entry.service";
import { getTickingAids, saveEntryForm } from "@/services/logbook/entryForm.service";
import { getRunningShift } from "@/services/logbook/runningShift.service";
import { noteJustSaved } from "@/store/log.store";
import { listsRefreshed } from "@/store/queryClient";
import { useLogbookQuery } from "./useLogbook";
import { useRecordForm } from "./useRecordForm";

async function saveAndPin(phone, form, status) {
  const record = await saveEntryForm(phone, form, status);
  const isNew = !form.base || record.id !== form.values.id;
  const newIds = isNew ? [record.id, ...record.alsoSavedIds] : record.alsoSavedIds;
  // Any later, the list would first draw them under their day.
  await listsRefreshed();
  if (newIds.length > 0) noteJustSaved(newIds);
  return record;
}

const RULES = { isBlank: isBlankEntry, store: saveAndPin, bearsOnOthers: ["type", "placementId"] };

async function openWithTicks(phone, source) {
  const form = await openEntryForm(phone, source);
  const { id, correctsId } = form.values;
  // A new entry's skill is a tick like any other, and so gets its own entry if the form becomes a patient's.
  const values = withOwnSkillTicked(form.values, form.base || correctsId ? id : newId(phone.crypto));
  const running = form.base || correctsId ? null : await getRunningShift(phone);
  return {
    form: { ...form, values },
    aids: await getTickingAids(phone, form),
    patientNumber: running && running.patients + 1,
  };
}

/**
 * Opens the entry `form` once, from what `source` held at first, with its `aids`. See `openEntryForm`.
 * While a shift runs, a new one has the `patientNumber` that the shift's next patient takes.
 */
export function useOpenedEntryForm(source) {
  const [first] = useState(source);
  return useLogbookQuery(["entryForm", useId()], (phone) => openWithTicks(phone, first), { readOnce: true });
}

/** `useRecordForm` for an entry and its ticks. */
export const useEntryFields = (form, reference) =>
  useRecordForm(form, { ...RULES, tidy: (values) => tidiedEntryForm(values, reference) });
