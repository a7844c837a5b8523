import { isBlankEntry, withFieldsOfItsType } from "@practicum-logbook/domain";
import { router, useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect } from "react";
import { FormProvider } from "react-hook-form";
import { DiscardButton, RejectionBanner, SaveButtons, UnopenedForm } from "@/components/record";
import { FormScreen, goBack } from "@/components/ui";
import { useOpenedEntryForm } from "@/hooks/useEntries";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import { useRejection } from "@/hooks/useRecord";
import { useRecordForm } from "@/hooks/useRecordForm";
import { noteJustSaved } from "@/store/log.store";
import { EntryFields } from "./EntryFields";
import { PhotosField } from "./PhotosField";

const RULES = { isBlank: isBlankEntry, tidy: withFieldsOfItsType, bearsOnOthers: ["type", "placementId"] };

function Feedback({ values }) {
  return <RejectionBanner rejection={useRejection(values).data} />;
}

function EntryForm({ form, source }) {
  const { fields, autosave, save, error } = useRecordForm(form, RULES);
  const picker = usePhotoPicker(fields, autosave.keepNow);
  const { id } = form.values;

  // With the id in the address, a reload finds what was typed.
  const navigation = useNavigation();
  useEffect(() => {
    if (autosave.kept) navigation.setParams({ id });
  }, [navigation, autosave.kept, id]);

  async function saveAndLeave(status) {
    const { record } = await save(status);
    if (!record) return;
    if (!form.base || record.id !== id) noteJustSaved(record.id);
    // Going back from a copy would show the entry that it came from, as if nothing had been saved.
    if (source.repeat || source.samePatient || source.correct || record.id !== id)
      router.dismissTo("/student");
    else goBack();
  }

  return (
    <FormScreen
      title={form.base ? "Edit entry" : "New entry"}
      subtitle={autosave.kept ? "Autosaved on this phone" : undefined}
      action={<DiscardButton autosave={autosave} />}
      footer={<SaveButtons error={error} disabled={picker.pending} onSave={saveAndLeave} />}
    >
      <FormProvider {...fields}>
        <Feedback values={form.values} />
        <EntryFields />
        <PhotosField picker={picker} />
      </FormProvider>
    </FormScreen>
  );
}

/** Writes a new entry, or edits one. The address says which: see `openEntryForm`. */
export function EntryFormScreen() {
  const source = useLocalSearchParams();
  const query = useOpenedEntryForm(source);
  if (query.data) return <EntryForm form={query.data} source={source} />;
  const title = source.id ? "Edit entry" : "New entry";
  return <UnopenedForm title={title} query={query} recordType="entry" id={source.id} />;
}
