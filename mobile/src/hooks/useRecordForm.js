import { zodResolver } from "@hookform/resolvers/zod";
import { CONTENT_SCHEMAS } from "@practicum-logbook/domain";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useAutosave } from "./useAutosave";
import { useSaveForm } from "./useEntries";

/**
 * Runs the form of an entry or shift: its fields, its autosave and its saving.
 * @param {import("@/services/form.service").Form} form as it was opened
 * @param {object} rules those of its type, in an object that keeps its identity
 * @param {(values: object) => boolean} rules.isBlank tells a new form that is not worth coming back to
 * @param {(values: object) => object} rules.tidy turns what was typed into what is saved
 * @param {string[]} rules.bearsOnOthers fields whose change can put right what was wrong with another
 * @returns {{ fields: import("react-hook-form").UseFormReturn, autosave: object,
 *   error: Error | null, save: (status: string) => Promise<{ record?: object, faulty: string[] }> }}
 *   `error` is a failure that is no field's fault; `faulty` names the fields
 *   that stopped a save
 */
export function useRecordForm(form, { isBlank, tidy, bearsOnOthers }) {
  const resolver = zodResolver(CONTENT_SCHEMAS[form.recordType]);
  const fields = useForm({ defaultValues: form.values, resolver, mode: "onChange" });
  const autosave = useAutosave(form, isBlank);
  const saveForm = useSaveForm();

  const { subscribe, trigger } = fields;
  const { keep } = autosave;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, name }) {
          keep({ ...values });
          if (bearsOnOthers.includes(name)) trigger();
        },
      }),
    [subscribe, trigger, keep, bearsOnOthers],
  );

  async function save(status) {
    const typed = { ...fields.getValues() };
    const values = tidy(typed);
    const { value: record, error } = await autosave.finish(() => saveForm.run({ ...form, values }, status));
    // A field that has changed since the tap is no longer the one at fault.
    const problems = Object.entries(error?.fields ?? {}).filter(
      ([name]) => fields.getValues(name) === typed[name],
    );
    if (error) fields.clearErrors();
    for (const [name, message] of problems) fields.setError(name, { message });
    return { record, faulty: problems.map(([name]) => name) };
  }

  const besideFields = Object.keys(saveForm.error?.fields ?? {}).length > 0;
  return {
    fields,
    autosave,
    save,
    error: (besideFields ? null : saveForm.error) ?? autosave.error,
  };
}
