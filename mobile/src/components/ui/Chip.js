import { ScrollView, StyleSheet, View } from "react-native";
import { chosenBox, colors, radius, space } from "@/theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A pill. Given `selected` it is one choice of a `ChipGroup`; without, it is a button, which may look like a `link`. */
export function Chip({ label, selected, link, ...rest }) {
  const ink = link ? colors.primary : colors.label;
  return (
    <Touchable
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      style={styles.target}
      {...rest}
    >
      <View style={[styles.pill, selected && chosenBox, link && styles.link]}>
        <Text variant="label" color={selected ? colors.primaryText : ink} numberOfLines={2}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/**
 * Holds chips, wrapping them or, with `scroll`, running them to the screen's edges on one line.
 * Give `role="group"` when the chips are buttons.
 */
export function ChipGroup({ label, role = "radiogroup", scroll, scrollRef, children }) {
  const chips = (
    <View role={role} aria-label={label} style={[styles.chips, scroll ? styles.inset : styles.wrap]}>
      {children}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      ref={scrollRef}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", maxWidth: 280, paddingVertical: space.xs },
  pill: {
    minHeight: 36,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.chip,
    backgroundColor: colors.card,
  },
  link: { borderWidth: 0, backgroundColor: "transparent" },
  chips: { flexDirection: "row", alignItems: "center", columnGap: 6 },
  wrap: { flexWrap: "wrap" },
  inset: { paddingHorizontal: space.lg },
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
});
