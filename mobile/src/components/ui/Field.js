import { useEffect, useRef } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { colors, space } from "@/theme";
import { useFormErrors } from "./errorsInSight";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

/** What is wrong with a field, read out as it appears. It shows nothing without a `message`. */
export function FieldError({ message }) {
  useAnnouncement(message);
  const text = useRef(null);
  const errors = useFormErrors();
  useEffect(() => (message ? errors?.add(text.current) : undefined), [errors, message]);
  if (!message) return null;
  return (
    <Text ref={text} variant="caption" role="alert" color={colors.danger}>
      {message}
    </Text>
  );
}

/**
 * A control with its label above, and its error or hint below.
 * @param {{ label?: string, aside?: React.ReactNode, hint?: string, error?: string }} props
 *   `aside` stands opposite the label
 */
export function Field({ label, aside, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <View style={styles.top}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          {aside}
        </View>
      ) : null}
      {children}
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

/** Fields side by side, which stack when the screen is narrow or the text large. Give each `style={half}`. */
export function FieldRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

/** The style of a field in a `FieldRow`. */
export const half = { flexGrow: 1, flexShrink: 1, flexBasis: 136 * PixelRatio.getFontScale() };

const styles = StyleSheet.create({
  field: { gap: 6 },
  top: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: space.sm },
  label: { flexShrink: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
});
