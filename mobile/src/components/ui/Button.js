import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, radius, shadows, space, TARGET, tones } from "@/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useSpinner } from "./useSpinner";

const VARIANTS = {
  primary: { ink: colors.onPrimary, backgroundColor: colors.primary, borderColor: colors.primary },
  secondary: { ink: colors.primary, backgroundColor: colors.card, borderColor: colors.primaryBorder },
  danger: { ink: colors.onPrimary, backgroundColor: colors.danger, borderColor: colors.danger },
  dangerOutline: { ink: colors.danger, backgroundColor: colors.card, borderColor: tones.danger.border },
  link: { ink: colors.primary, borderWidth: 0, paddingHorizontal: space.xs },
};

/**
 * A labelled button. While `busy` it ignores taps, and soon shows a spinner.
 * @param {{ title: string, onPress: () => void, variant?: keyof typeof VARIANTS, icon?: string,
 *   compact?: boolean, busy?: boolean, disabled?: boolean }} props
 */
export function Button({ title, onPress, variant = "primary", icon, compact, busy = false, style, ...rest }) {
  const { ink, ...look } = VARIANTS[variant];
  const spinning = useSpinner(busy);
  const small = compact || variant === "link";
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, !small && styles.tall, look, style]}
      {...rest}
    >
      {spinning ? <ActivityIndicator color={ink} aria-hidden /> : icon && <Icon name={icon} color={ink} />}
      <Text variant={small ? "strong" : "button"} color={ink} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, which share the width and wrap when the text is large. Give each `style={grow}`. */
export function ButtonRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

/** The style of a button that takes its share of a `ButtonRow`. */
export const grow = { flexGrow: 1, flexShrink: 1 };

/** A square button that shows only an icon. `label` names it for screen readers. */
export function IconButton({ icon, label, color = colors.text, plain, style, ...rest }) {
  return (
    <Touchable aria-label={label} style={[styles.square, !plain && styles.filled, style]} {...rest}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

/** The room that a list leaves at its foot, so that its last row clears a `FloatingButton`. */
export const FLOATING_CLEARANCE = 88;

/** The round "+" in a list's corner. */
export function FloatingButton({ label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.floating}>
      <Icon name="add" size={28} color={colors.onPrimary} />
    </Touchable>
  );
}

const centred = { alignItems: "center", justifyContent: "center" };

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: "row",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  tall: { minHeight: 50 },
  title: { flexShrink: 1, textAlign: "center" },
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  square: { ...centred, width: TARGET, height: TARGET, borderRadius: radius.input },
  filled: { backgroundColor: colors.fill },
  floating: {
    ...centred,
    position: "absolute",
    right: space.lg,
    bottom: space.lg,
    width: 58,
    height: 58,
    borderRadius: 29,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
});
