import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { Platform, Pressable, StyleSheet, Text, View } from "react-native";
import { TARGET, colors, inputBox, typography } from "@/theme";

const MODES = {
  date: { stored: "yyyy-MM-dd", shown: "d MMM yyyy", prompt: "Choose a date" },
  time: { stored: "HH:mm", shown: "HH:mm", prompt: "Choose a time" },
};

// A time alone is placed on a day on which no clocks change, so that every time of day exists. It is in
// this year because Hermes misreads older dates in a zone whose offset has since changed, as Istanbul's has.
const PLAIN_DAY = new Date(new Date().getFullYear(), 0, 15);

/**
 * The platform's own picker for a date or a time of day.
 * @param {object} props
 * @param {"date" | "time"} props.mode
 * @param {string | null} props.value `YYYY-MM-DD` or `HH:mm`; empty if none is chosen yet
 * @param {() => number} props.now gives the time that an empty picker starts from
 * @param {(value: string) => void} props.onChange
 * @param {string} props.label its name for screen readers
 */
export function DateTimePicker({ mode, value, now, onChange, label }) {
  const { stored, shown, prompt } = MODES[mode];
  const moment = value ? parse(value, stored, PLAIN_DAY) : new Date(now());
  const choose = (chosen) => onChange(format(chosen, stored));
  const picker = { mode, value: moment, onValueChange: (_event, chosen) => choose(chosen) };

  if (Platform.OS === "ios" && value) {
    return (
      <View style={styles.compact}>
        <NativePicker
          {...picker}
          display="compact"
          themeVariant="light"
          accentColor={colors.primary}
          accessibilityLabel={label}
        />
      </View>
    );
  }

  // The iOS picker can't be empty, so a first tap fills in the present.
  const open = () =>
    Platform.OS === "ios" ? choose(moment) : DateTimePickerAndroid.open({ ...picker, is24Hour: true });
  const text = value ? format(moment, shown) : prompt;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text}
      onPress={open}
      style={({ pressed }) => [styles.box, pressed && styles.pressed]}
    >
      <Text style={[typography.body, !value && styles.prompt]}>{text}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  compact: { minHeight: TARGET, alignItems: "flex-start", justifyContent: "center" },
  box: { ...inputBox, justifyContent: "center" },
  pressed: { backgroundColor: colors.fill },
  prompt: { color: colors.muted },
});
