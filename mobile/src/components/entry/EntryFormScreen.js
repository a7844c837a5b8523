import { isBlankEntry, withFieldsOfItsType } from "@practicum-logbook/domain";
import { router, useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { FormProvider } from "react-hook-form";
import { Keyboard } from "react-native";
import { DiscardButton, RejectionBanner, SaveButtons, UnopenedForm } from "@/components/record";
import { goBack, Screen } from "@/components/ui";
import { useOpenedEntryForm } from "@/hooks/useEntries";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import { useRejection } from "@/hooks/useRecord";
import { useRecordForm } from "@/hooks/useRecordForm";
import { EntryFields } from "./EntryFields";
import { PhotosField } from "./PhotosField";

const RULES = { isBlank: isBlankEntry, tidy: withFieldsOfItsType, bearsOnOthers: ["type", "placementId"] };

function Feedback({ entryId, onHeight }) {
  return (
    <RejectionBanner
      rejection={useRejection(entryId).data}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    />
  );
}

function EntryForm({ form, source }) {
  const { fields, autosave, save, error } = useRecordForm(form, RULES);
  const picker = usePhotoPicker();
  const body = useRef(null);
  const feedbackHeight = useRef(0);
  const [textRefused, setTextRefused] = useState(false);
  // The text's own error is under a tall box, where the keyboard or the footer may cover it.
  const textError = fields.formState.errors.narrative;
  const { id } = form.values;

  // With the id in the address, a reload finds what was typed.
  const navigation = useNavigation();
  useEffect(() => {
    if (autosave.kept) navigation.setParams({ id });
  }, [navigation, autosave.kept, id]);

  async function saveAndLeave(status) {
    const { record, faulty } = await save(status);
    if (record) {
      // Going back from a copy would show the entry that it came from, as if nothing had been saved.
      if (source.repeat || source.samePatient || source.correct || record.id !== id)
        router.dismissTo("/student");
      else goBack();
    } else if (faulty.includes("narrative")) {
      setTextRefused(true);
      fields.setFocus("narrative");
    } else if (faulty.length > 0) {
      Keyboard.dismiss();
      body.current?.scrollTo({ y: feedbackHeight.current });
    }
  }

  return (
    <Screen
      title={form.base ? "Edit entry" : "New entry"}
      subtitle={autosave.kept ? "Autosaved on this phone" : undefined}
      action={<DiscardButton autosave={autosave} />}
      scrollProps={{ ref: body }}
      footer={
        <SaveButtons
          error={error ?? (textRefused && textError)}
          disabled={picker.pending}
          onSave={saveAndLeave}
        />
      }
    >
      <FormProvider {...fields}>
        <Feedback entryId={id} onHeight={(height) => (feedbackHeight.current = height)} />
        <EntryFields />
        <PhotosField picker={picker} keepForm={() => autosave.keepNow(fields.getValues())} />
      </FormProvider>
    </Screen>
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
