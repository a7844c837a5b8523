import { StyleSheet, View } from "react-native";
import { colors, inputBox, space, tones } from "@/theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/**
 * Turns one of the domain's vocabularies into the options of a `Segmented` or a `SelectField`.
 * @param {Record<string, string>} vocabulary
 * @returns {{ value: string, label: string }[]}
 */
export function optionsOf(vocabulary) {
  return Object.entries(vocabulary).map(([value, label]) => ({ value, label }));
}

/**
 * One choice among a few, side by side.
 * @param {{ label: string, options: { value: string, label: string, name?: string, tone?: string }[],
 *   value: string | null, onChange: (value: string) => void, narrow?: boolean }} props `label` and an option's `name`
 *   are for screen readers; `narrow` lets an option be as narrow as its words
 */
export function Segmented({ label, options, value, onChange, narrow, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = tones[option.tone ?? "primary"];
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.name}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !narrow && { minWidth: options.length > 2 ? `${75 / options.length}%` : "45%" },
              chosen && { borderColor: tone.accent, backgroundColor: tone.tint },
            ]}
          >
            <Text variant="control" color={chosen ? tone.text : colors.label} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  segment: {
    ...inputBox,
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  label: { textAlign: "center" },
});
