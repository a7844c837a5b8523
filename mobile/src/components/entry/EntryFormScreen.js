import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useRef } from "react";
import { FormProvider } from "react-hook-form";
import { Keyboard } from "react-native";
import { DiscardButton, RejectionBanner } from "@/components/record";
import { Button, ButtonRow, ErrorBanner, goBack, grow, QueryState, Screen } from "@/components/ui";
import { useOpenedEntryForm } from "@/hooks/useEntries";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useRecord } from "@/hooks/useRecord";
import { EntryFields } from "./EntryFields";
import { PhotosField } from "./PhotosField";

function Feedback({ entryId }) {
  return <RejectionBanner rejection={useRecord(entryId).data?.rejection} />;
}

function EntryForm({ form, source }) {
  const { fields, autosave, save, saving, error } = useEntryForm(form);
  const body = useRef(null);
  const { id } = form.values;

  // With the id in the address, a reload finds what was typed.
  useEffect(() => router.setParams({ id }), [id]);

  async function saveAndLeave(status) {
    const { record, faulty } = await save(status);
    if (record) {
      // Going back from a copy would show the entry that it came from, as if nothing had been saved.
      if (source.repeat || source.samePatient || source.correct) router.dismissTo("/student");
      else goBack();
    } else if (faulty.includes("narrative")) {
      fields.setFocus("narrative");
    } else if (faulty.length > 0) {
      Keyboard.dismiss();
      body.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <Screen
      title={form.base ? "Edit entry" : "New entry"}
      subtitle={autosave.kept ? "Autosaved on this phone" : undefined}
      action={<DiscardButton autosave={autosave} />}
      scrollProps={{ ref: body }}
      footer={
        <>
          <ErrorBanner error={error} />
          <ButtonRow>
            <Button
              variant="secondary"
              title="Save draft"
              busy={saving === "draft"}
              onPress={() => saveAndLeave("draft")}
            />
            <Button
              title="Submit for sign-off"
              busy={saving === "submitted"}
              onPress={() => saveAndLeave("submitted")}
              style={grow}
            />
          </ButtonRow>
        </>
      }
    >
      <FormProvider {...fields}>
        <Feedback entryId={form.base ? id : source.correct} />
        <EntryFields />
        <PhotosField onBeforePick={() => autosave.keepNow(fields.getValues())} />
      </FormProvider>
    </Screen>
  );
}

/** Writes a new entry, or edits one. The address says which: see `openEntryForm`. */
export function EntryFormScreen() {
  const source = useLocalSearchParams();
  const query = useOpenedEntryForm(source);
  if (query.data) return <EntryForm form={query.data} source={source} />;
  return (
    <Screen title={source.id ? "Edit entry" : "New entry"}>
      <QueryState query={query} />
    </Screen>
  );
}
