import { countOf, KINDS } from "@practicum-logbook/domain";
import { router, useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { DiscardButton, RejectionBanner, SaveButtons, UnopenedForm } from "@/components/record";
import { FormScreen, goBack } from "@/components/ui";
import { useEntryFields, useOpenedEntryForm } from "@/hooks/useEntryForm";
import { useReference, useSkills } from "@/hooks/useOverview";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import { useRejection } from "@/hooks/useRecord";
import { useTicks } from "@/hooks/useTicks";
import { EntryFields } from "./EntryFields";
import { PhotosField } from "./PhotosField";
import { SkillSearch } from "./ticks/SkillSearch";
import { CategoryRow } from "./ticks/SkillsField";
import { TickDetails } from "./ticks/TickDetails";
import { Ticking } from "./ticks/Ticking";

const takesTicks = (type) => KINDS.entry.fields.skillId.types.includes(type);
const renderRow = ({ item }) => <CategoryRow {...item} />;

function titleOf({ form: { base, values }, patientNumber }, type) {
  if (base?.locked) return "Add skills";
  if (!base && values.correctsId) return "Corrected copy";
  if (patientNumber && type === "patient_contact") return `Patient ${patientNumber}`;
  return `${base ? "Edit" : "New"} ${type === "patient_contact" ? "patient" : "entry"}`;
}

function Feedback({ values }) {
  return <RejectionBanner rejection={useRejection(values).data} />;
}

function Buttons({ locked, ...props }) {
  const [type, ticks] = useWatch({ name: ["type", "ticks"] });
  const skills = countOf(ticks.length, "skill");
  const withPatient = type === "patient_contact" && !locked;
  const isCounted = takesTicks(type) && ticks.length > (type === "patient_contact" ? 0 : 1);
  const counted = withPatient ? `Submit with ${skills}` : `Submit ${skills}`;
  return <SaveButtons {...props} submitTitle={isCounted ? counted : undefined} />;
}

function EntryForm({ opened, source, reference, skillList }) {
  const { form, aids } = opened;
  const { fields, autosave, save, error } = useEntryFields(form, reference);
  const picker = usePhotoPicker(fields, autosave.keepNow);
  const type = useWatch({ control: fields.control, name: "type" });
  const { id, contactId } = form.values;
  const locked = Boolean(form.base?.locked);
  const isLinked = Boolean(contactId) || aids.heldEntries.length > 0 || form.base?.skillEntries?.length > 0;

  const ticks = useTicks(fields, opened, skillList);
  const [searching, setSearching] = useState(false);
  const [detailed, openDetails] = useState(null);
  const ticking = useMemo(
    () => ({ ...ticks, heldEntries: aids.heldEntries, openSearch: () => setSearching(true), openDetails }),
    [ticks, aids],
  );

  // With the id in the address, a reload finds what was typed.
  const navigation = useNavigation();
  useEffect(() => {
    if (autosave.kept) navigation.setParams({ id });
  }, [navigation, autosave.kept, id]);

  async function saveAndLeave(status) {
    const { record } = await save(status);
    if (!record) return;
    // Going back from a copy would show the entry that it came from, as if nothing had been saved.
    if (source.repeat || source.samePatient || source.correct || record.id !== id)
      router.dismissTo("/student");
    else goBack();
  }

  return (
    <FormProvider {...fields}>
      <Ticking value={ticking}>
        <FormScreen
          title={titleOf(opened, type)}
          subtitle={autosave.kept ? "Autosaved on this phone" : undefined}
          action={<DiscardButton autosave={autosave} />}
          footer={<Buttons locked={locked} error={error} disabled={picker.pending} onSave={saveAndLeave} />}
          list={{ data: takesTicks(type) ? ticks.rest : [], renderItem: renderRow }}
        >
          <Feedback values={form.values} />
          <EntryFields locked={locked} keepsType={isLinked} />
          {!locked && <PhotosField picker={picker} />}
        </FormScreen>
        {searching && (
          <SkillSearch
            skills={skillList.skills}
            onChoose={ticks.tickFound}
            onClose={() => setSearching(false)}
          />
        )}
        {detailed && <TickDetails {...detailed} onChange={ticks.change} onClose={() => openDetails(null)} />}
      </Ticking>
    </FormProvider>
  );
}

/** Writes a new entry or patient, or edits one. The address says which: see `openEntryForm`. */
export function EntryFormScreen() {
  const source = useLocalSearchParams();
  const queries = [useOpenedEntryForm(source), useReference(), useSkills()];
  const [opened, reference, skillList] = queries.map(({ data }) => data);
  const unready = queries.find(({ data }) => !data);
  if (!unready) return <EntryForm {...{ opened, source, reference, skillList }} />;
  const title = source.id ? "Edit entry" : "New entry";
  return <UnopenedForm title={title} query={unready} recordType="entry" id={source.id} />;
}
