import { zodResolver } from "@hookform/resolvers/zod";
import { entryContentSchema, isBlankEntry, withFieldsOfItsType } from "@practicum-logbook/domain";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useAutosave } from "./useAutosave";
import { useSaveForm } from "./useEntries";

const resolver = zodResolver(entryContentSchema);

// A change to one of these can put right what was wrong with another field.
const BEARS_ON_OTHERS = ["type", "placementId"];

/**
 * Runs the entry form: its fields, its autosave and its saving.
 * @param {import("@/services/form.service").Form} form as it was opened
 * @returns {{ fields: import("react-hook-form").UseFormReturn, autosave: object, saving: string | null,
 *   error: Error | null, save: (status: string) => Promise<{ record?: object, faulty: string[] }> }}
 *   `saving` is the status being saved; `error` is a failure that is no field's fault; `faulty` names the fields
 *   that stopped a save
 */
export function useEntryForm(form) {
  const fields = useForm({ defaultValues: form.values, resolver, mode: "onChange" });
  const autosave = useAutosave(form, isBlankEntry);
  const saveForm = useSaveForm();
  const [lastStatus, setLastStatus] = useState(null);

  const { subscribe, trigger } = fields;
  const { keep } = autosave;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, name }) {
          keep({ ...values });
          if (BEARS_ON_OTHERS.includes(name)) trigger();
        },
      }),
    [subscribe, trigger, keep],
  );

  async function save(status) {
    setLastStatus(status);
    const values = withFieldsOfItsType(fields.getValues());
    const { value: record, error } = await autosave.finish(() => saveForm.run({ ...form, values }, status));
    const problems = Object.entries(error?.fields ?? {});
    if (error) fields.clearErrors();
    for (const [name, message] of problems) fields.setError(name, { message });
    return { record, faulty: problems.map(([name]) => name) };
  }

  const besideFields = Object.keys(saveForm.error?.fields ?? {}).length > 0;
  return {
    fields,
    autosave,
    save,
    saving: saveForm.pending ? lastStatus : null,
    error: (besideFields ? null : saveForm.error) ?? autosave.error,
  };
}
