import { zodResolver } from "@hookform/resolvers/zod";
import { CONTENT_SCHEMAS } from "@practicum-logbook/domain";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { saveForm } from "@/services/logbook/form.service";
import { useAutosave } from "./useAutosave";
import { useQuietAction } from "./useLogbook";
import { usePlacementOfDate } from "./usePlacementOfDate";

const NOTHING_TO_SAVE = { message: "There is nothing to save yet. Fill something in, or go back." };

/**
 * Runs the form of an entry or shift: its fields, its autosave and its saving.
 * @param {import("@/services/logbook/form.service").Form} form as it was opened
 * @param {object} rules those of its type
 * @param {(values: object) => boolean} rules.isBlank tells a new form that is not worth saving or coming back to
 * @param {(values: object) => object} rules.tidy turns what was typed into what is saved
 * @param {string[]} rules.bearsOnOthers fields whose change can put right what was wrong with another,
 *   in a list that keeps its identity
 * @param {typeof saveForm} [rules.store]
 * @returns {{ fields: import("react-hook-form").UseFormReturn, autosave: object,
 *   error: Error | null, save: (status: string) => Promise<{ record?: object }> }}
 *   `error` is a failure that is no field's fault
 */
export function useRecordForm(form, { isBlank, tidy, bearsOnOthers, store = saveForm }) {
  const resolver = zodResolver(CONTENT_SCHEMAS[form.recordType]);
  const fields = useForm({ defaultValues: form.values, resolver, mode: "onChange" });
  const autosave = useAutosave(form, isBlank);
  const saving = useQuietAction(store);
  const [refusedAsBlank, setRefusedAsBlank] = useState(false);
  usePlacementOfDate(form, fields);

  const { subscribe, getValues, trigger } = fields;
  const { keep } = autosave;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name }) {
          // The event's own values lack a placement that has just followed the date.
          keep({ ...getValues() });
          setRefusedAsBlank(false);
          if (bearsOnOthers.includes(name)) trigger();
        },
      }),
    [subscribe, getValues, trigger, keep, bearsOnOthers],
  );

  async function save(status) {
    const typed = { ...fields.getValues() };
    const values = tidy(typed);
    // Submitting goes on, to name each thing that is missing.
    const blankDraft = status === "draft" && !form.base && isBlank(values);
    setRefusedAsBlank(blankDraft);
    if (blankDraft) return {};
    const { value: record, error } = await autosave.finish(() => saving.run({ ...form, values }, status));
    // A field that has changed since the tap is no longer the one at fault.
    const problems = Object.entries(error?.fields ?? {}).filter(
      ([name]) => fields.getValues(name) === typed[name],
    );
    if (error) fields.clearErrors();
    for (const [name, message] of problems) fields.setError(name, { message });
    return { record };
  }

  const besideFields = Object.keys(saving.error?.fields ?? {}).length > 0;
  const saveError = besideFields ? null : saving.error;
  return {
    fields,
    autosave,
    save,
    error: refusedAsBlank ? NOTHING_TO_SAVE : (saveError ?? autosave.error),
  };
}
