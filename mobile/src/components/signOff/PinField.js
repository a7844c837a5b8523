import { PIN_LENGTH } from "@practicum-logbook/domain";
import { useRef, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { Field } from "@/components/ui";
import { chosenBox, colors, inputBox, space } from "@/theme";

const PLACES = Array.from({ length: PIN_LENGTH }, (_, place) => place);

/**
 * Six boxes that fill with dots. The input lies behind them and takes their touches, so a digit is never shown,
 * not even for the moment that phones usually allow. Transparent text would not do: Android draws it black.
 * @param {{ label: string, value: string, onChange: (pin: string) => void, error?: string,
 *   hint?: string, aside?: React.ReactNode, autoFocus?: boolean }} props
 */
export function PinField({ label, value, onChange, error, hint, aside, autoFocus }) {
  const input = useRef(null);
  const [focused, setFocused] = useState(false);
  const next = Math.min(value.length, PIN_LENGTH - 1);

  function type(text) {
    const pin = text.replace(/\D/g, "");
    onChange(pin);
    // The keypad goes away by itself, to uncover the signature pad.
    if (pin.length === PIN_LENGTH) input.current.blur();
  }

  return (
    <Field label={label} error={error} hint={hint} aside={aside}>
      <View style={styles.frame}>
        <TextInput
          ref={input}
          autoFocus={autoFocus}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          maxLength={PIN_LENGTH}
          inputMode="numeric"
          secureTextEntry
          autoComplete="off"
          textContentType="none"
          importantForAutofill="no"
          autoCorrect={false}
          contextMenuHidden
          caretHidden
          style={styles.input}
        />
        <View style={styles.boxes}>
          {PLACES.map((place) => (
            <View
              key={place}
              style={[styles.box, error && styles.invalid, focused && place === next && chosenBox]}
            >
              {place < value.length && <View style={styles.dot} />}
            </View>
          ))}
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  boxes: { flexDirection: "row", gap: space.sm, backgroundColor: colors.page, pointerEvents: "none" },
  box: { ...inputBox, flex: 1, paddingHorizontal: 0, alignItems: "center", justifyContent: "center" },
  invalid: { borderColor: colors.danger },
  dot: { width: 14, height: 14, borderRadius: 7, backgroundColor: colors.text },
  input: { ...StyleSheet.absoluteFill, fontSize: 16 },
});
