import { useState } from "react";
import { Platform, StyleSheet, TextInput, View } from "react-native";
import { colors, inputBox, space, TARGET, typography } from "@/theme";
import { IconButton } from "./Button";
import { Field } from "./Field";
import { Icon } from "./Icon";

/**
 * A text box. `label` names it for screen readers; `before` and `after` stand inside its border.
 * Other props, `ref` and `style` among them, go to React Native's TextInput.
 */
export function Input({ label, invalid, before, after, style, onFocus, onBlur, ...rest }) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {before}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(invalid)}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        style={[styles.input, rest.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...rest}
      />
      {after}
    </View>
  );
}

/** An `Input` in a `Field`. */
export function TextField({ label, aside, hint, error, ...input }) {
  return (
    <Field label={label} aside={aside} hint={hint} error={error}>
      <Input label={label} invalid={Boolean(error)} {...input} />
    </Field>
  );
}

/** A search box, whose `label` is also its placeholder. */
export function SearchInput({ label, value, onChangeText, ...rest }) {
  const clear = (
    <IconButton
      plain
      icon="close-circle"
      label="Clear search"
      color={colors.muted}
      style={styles.clear}
      onPress={() => onChangeText("")}
    />
  );
  return (
    <Input
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Icon name="search" size={18} />}
      after={value ? clear : null}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  box: { ...inputBox, flexDirection: "row", alignItems: "center", gap: space.sm },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 2px ${colors.primaryBorder}` },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    marginVertical: -inputBox.borderWidth,
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 88,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: "top",
    // A phone's box grows with its text unasked.
    ...Platform.select({ web: { fieldSizing: "content" } }),
  },
  clear: { marginRight: -space.md },
});
