import { useState } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { colors, inputBox, radius, space } from "@/theme";
import { Field } from "./Field";
import { Icon } from "./Icon";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Looks like an input, shows `text` or else `placeholder`, with any `note` at its end, and opens a picker. */
export function PickerBox({ label, text, placeholder = "Choose", note, invalid, before, after, onPress }) {
  const said = text ?? (placeholder === label ? "not chosen" : placeholder);
  return (
    <Touchable
      aria-label={note ? `${label}: ${said}, ${note}` : `${label}: ${said}`}
      style={[styles.box, invalid && styles.invalid]}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      {before}
      <Text color={text ? colors.text : colors.muted} numberOfLines={2} style={[styles.words, styles.tight]}>
        {text ?? placeholder}
      </Text>
      {note ? <Text variant="caption">{note}</Text> : null}
      {after}
    </Touchable>
  );
}

/** One choice in a sheet's list. */
export function Option({ label, detail, aside, selected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.option, selected && styles.selected]}
    >
      <View style={styles.words}>
        <Text variant={selected ? "strong" : "body"}>{label}</Text>
        {detail ? (
          <Text variant="caption" color={selected ? colors.label : colors.muted}>
            {detail}
          </Text>
        ) : null}
      </View>
      {aside}
      {selected && <Icon name="checkmark" color={colors.primary} />}
    </Touchable>
  );
}

/** A sheet of options, which closes once one is chosen. */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <Option
            key={String(option.value)}
            label={option.label}
            detail={option.detail}
            selected={option.value === value}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

/**
 * One choice among many, made in a sheet. An option whose value is `null` clears the field.
 * @param {{ label: string, hideLabel?: boolean, placeholder?: string, error?: string,
 *   options: { value: string | null, label: string, detail?: string }[], value: string | null,
 *   onChange: (value: string | null) => void }} props
 */
export function SelectField({ label, hideLabel, placeholder, error, options, value, onChange, style }) {
  const [open, setOpen] = useState(false);
  return (
    <Field label={hideLabel ? undefined : label} error={error} style={style}>
      <PickerBox
        label={label}
        text={value === null ? undefined : options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        invalid={Boolean(error)}
        after={<Icon name="chevron-down" size={14} />}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

const row = { flexDirection: "row", alignItems: "center", gap: space.sm };

const styles = StyleSheet.create({
  box: { ...inputBox, ...row, paddingVertical: 2 },
  // Two lines then fit in the height of one box, so that boxes side by side stay level.
  tight: { lineHeight: 19 },
  invalid: { borderColor: colors.danger },
  words: { flexGrow: 1, flexShrink: 1 },
  option: { ...row, minHeight: 48, paddingHorizontal: space.md, paddingVertical: space.sm },
  selected: { borderRadius: radius.input, backgroundColor: colors.primaryTint },
});
