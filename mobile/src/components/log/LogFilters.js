import { STATUSES } from "@practicum-logbook/domain";
import { useEffect, useRef, useState } from "react";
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
function Search({ onSearch }) {
  const [text, setText] = useState("");
  useEffect(() => {
    const timer = setTimeout(() => onSearch({ search: text.trim() }), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [text, onSearch]);
  return <SearchInput label="Search your log" value={text} onChangeText={setText} />;
}

function TypeSheet(props) {
  const types = useOfferedTypes();
  const offered = optionsOf(SHORT_TYPES).filter(({ value }) => types.includes(value));
  return <OptionSheet title="Type" options={[{ value: null, label: "All types" }, ...offered]} {...props} />;
}

/** The Log's search box and its type and status filters. `onChange` gets the part that changed. */
export function LogFilters({ filter, onChange }) {
  const [choosingType, setChoosingType] = useState(false);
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
        <View>
          <PickerBox
            label="Type"
            text={SHORT_TYPES[filter.type]}
            placeholder="Type"
            after={<Icon name="chevron-down" size={16} />}
            onPress={() => setChoosingType(true)}
          />
        </View>
      </View>
      <ChipGroup scroll scrollRef={chips} label="Status">
        {STATUS_OPTIONS.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            selected={value === filter.status}
            onPress={() => onChange({ status: value })}
          />
        ))}
      </ChipGroup>
      {choosingType && (
        <TypeSheet
          value={filter.type}
          onChange={(type) => onChange({ type })}
          onClose={() => setChoosingType(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.xs, marginBottom: -space.xs },
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
