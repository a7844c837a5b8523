import { AGE_BANDS, isTagged, offeredLists, toggledTags, unknownTags } from "@practicum-logbook/domain";
import { useState } from "react";
import { useController } from "react-hook-form";
import { Chip, ChipGroup, Field, FieldError, optionsOf } from "@/components/ui";
import { useReference } from "@/hooks/useOverview";

const SHORT_LIST = 12;
const SHOWN_OF_LONG_LIST = 8;

const useListRows = () => useReference().data?.lists ?? [];

// A retired choice that was there at first stays on offer, so that a slip of the finger can be undone.
function useOfferedLists(target, tags) {
  const [tagsAtFirst] = useState(tags);
  return offeredLists(useListRows(), target, [...tagsAtFirst, ...tags]);
}

function ListChips({ list: { name, pick, choices }, tags, onPress, ...field }) {
  const [showsAll, setShowsAll] = useState(false);
  const isFolded = choices.length > SHORT_LIST && !showsAll;
  const shown = choices.filter(
    (choice, at) => !isFolded || at < SHOWN_OF_LONG_LIST || isTagged(tags, choice),
  );
  return (
    <Field label={name} {...field}>
      <ChipGroup label={name} role={pick === "one" ? "radiogroup" : "group"}>
        {shown.map((choice) => (
          <Chip
            key={choice.code}
            role={pick === "one" ? "radio" : "checkbox"}
            label={choice.retired ? `${choice.label} (retired)` : choice.label}
            selected={isTagged(tags, choice)}
            onPress={() => onPress(choice)}
          />
        ))}
        {choices.length > SHORT_LIST && (
          <Chip
            link
            label={isFolded ? `All ${choices.length}` : "Fewer"}
            aria-expanded={!isFolded}
            onPress={() => setShowsAll(isFolded)}
          />
        )}
      </ChipGroup>
    </Field>
  );
}

/** The program's lists for a patient or a skill, but for any list of ages. */
export function TagLists({ target, tags, onChange }) {
  return useOfferedLists(target, tags)
    .filter(({ isAge }) => !isAge)
    .map((list) => (
      <ListChips
        key={list.name}
        list={list}
        tags={tags}
        onPress={(choice) => onChange(toggledTags(tags, list, choice))}
      />
    ));
}

/** The form's tags. One that the program has never had is shown apart, to be taken off. */
export function TagsField({ target }) {
  const { field, fieldState } = useController({ name: "tags" });
  const choices = unknownTags(field.value, useListRows()).map((code) => ({ code, label: code }));
  const unknown = { name: "Other tags", pick: "many", choices };
  return (
    <>
      <TagLists target={target} tags={field.value} onChange={field.onChange} />
      {choices.length > 0 && (
        <ListChips
          list={unknown}
          tags={field.value}
          onPress={(choice) => field.onChange(toggledTags(field.value, unknown, choice))}
        />
      )}
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

const AGE_BAND_LIST = {
  name: "Age",
  pick: "one",
  choices: optionsOf(AGE_BANDS).map(({ value, label }) => ({ code: value, label })),
};

/** The patient's age: the program's own list, where one tap sets the tag and the age band, or else the bands. */
export function AgeField() {
  const { field: band, fieldState } = useController({ name: "patientAgeBand" });
  const { field: tags } = useController({ name: "tags" });
  const lists = useOfferedLists("patient", tags.value).filter(({ isAge }) => isAge);
  const error = fieldState.error?.message;
  if (lists.length === 0) {
    const chosen = band.value ? [band.value] : [];
    return (
      <ListChips
        list={AGE_BAND_LIST}
        tags={chosen}
        error={error}
        onPress={({ code }) => band.onChange(code)}
      />
    );
  }

  const everyAge = { pick: "one", choices: lists.flatMap(({ choices }) => choices) };
  // The band can be set without the list: under the Skill type, or before the program had one.
  const named = everyAge.choices.filter((choice) => isTagged(tags.value, choice));
  const hint = band.value && named.length === 0 ? `Recorded as ${AGE_BANDS[band.value]}.` : undefined;
  function choose(choice) {
    band.onChange(isTagged(tags.value, choice) ? null : choice.ageBand);
    tags.onChange(toggledTags(tags.value, everyAge, choice));
  }
  return lists.map((list) => (
    <ListChips key={list.name} list={list} tags={tags.value} error={error} hint={hint} onPress={choose} />
  ));
}

/** Gives a function that takes the program's ages out of some tags, for when the band is set by itself. */
export function useWithoutAges() {
  const ages = useListRows().filter(({ ageBand }) => ageBand);
  return (tags) => tags.filter((tag) => !ages.some((choice) => isTagged([tag], choice)));
}
