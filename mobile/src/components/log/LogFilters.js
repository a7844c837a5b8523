import { STATUSES } from "@practicum-logbook/domain";
import { memo, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SHORT_TYPES } from "@/components/entry/entryLooks";
import { Chip, ChipGroup, half, Icon, OptionSheet, optionsOf, PickerBox, SearchInput } from "@/components/ui";
import { useOfferedTypes } from "@/hooks/useOverview";
import { space } from "@/theme";

export const NO_FILTER = { status: null, type: null, search: "" };

const STATUS_OPTIONS = [
  { value: null, label: "All" },
  ...optionsOf({ ...STATUSES, signed_pending: "Signed" }),
];
const TYPING_PAUSE = 150;

// The text is held here, so that a keystroke renders the box and not the list.
const Search = memo(function Search({ onSearch }) {
  const [text, setText] = useState("");
  useEffect(() => {
    const timer = setTimeout(() => onSearch({ search: text.trim() }), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [text, onSearch]);
  return <SearchInput label="Search your log" value={text} onChangeText={setText} />;
});

function TypeSheet(props) {
  const types = useOfferedTypes();
  const offered = optionsOf(SHORT_TYPES).filter(({ value }) => types.includes(value));
  return <OptionSheet title="Type" options={[{ value: null, label: "All types" }, ...offered]} {...props} />;
}

const TypeFilter = memo(function TypeFilter({ type, onChange }) {
  const [choosing, setChoosing] = useState(false);
  return (
    <View>
      <PickerBox
        label="Type"
        text={SHORT_TYPES[type]}
        placeholder="Type"
        after={<Icon name="chevron-down" size={16} />}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <TypeSheet
          value={type}
          onChange={(chosen) => onChange({ type: chosen })}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
});

const StatusFilter = memo(function StatusFilter({ value, onChange, ...chip }) {
  return <Chip {...chip} onPress={() => onChange({ status: value })} />;
});

/** The Log's search box and its type and status filters. `onChange` gets the part that changed. */
export function LogFilters({ filter, onChange }) {
  const chips = useRef(null);
  useEffect(() => {
    // The last chip can be chosen from a banner while it is off the screen.
    if (filter.status === STATUS_OPTIONS.at(-1).value) chips.current?.scrollToEnd();
  }, [filter.status]);
  return (
    <View style={styles.filters}>
      <View style={styles.row}>
        <View style={half}>
          <Search onSearch={onChange} />
        </View>
        <TypeFilter type={filter.type} onChange={onChange} />
      </View>
      <ChipGroup scroll scrollRef={chips} label="Status">
        {STATUS_OPTIONS.map((option) => (
          <StatusFilter
            key={option.label}
            {...option}
            selected={option.value === filter.status}
            onChange={onChange}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.xs, marginBottom: -space.xs },
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
