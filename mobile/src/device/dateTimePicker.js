import { toStamp, writtenDate, writtenTime } from "@practicum-logbook/domain";
import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { Platform, Pressable, StyleSheet, Text, View } from "react-native";
import { TARGET, colors, inputBox, typography } from "@/theme";

// The picker only turns a wall clock, so it is kept in UTC, where no zone or change of clocks can move it.
const MODES = {
  date: {
    partOf: writtenDate,
    inUtc: (date) => `${date}T12:00:00Z`,
    shown: (date) => format(parseISO(date), "d MMM yyyy"),
    prompt: "Choose a date",
  },
  time: {
    partOf: writtenTime,
    inUtc: (time) => `2001-01-15T${time}:00Z`,
    shown: (time) => time,
    prompt: "Choose a time",
  },
};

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
  const { partOf, inUtc, shown, prompt } = MODES[mode];
  const moment = new Date(inUtc(value || partOf(toStamp(now()))));
  const choose = (chosen) => onChange(partOf(chosen.toISOString()));
  const picker = {
    mode,
    value: moment,
    timeZoneName: "UTC",
    onValueChange: (_event, chosen) => choose(chosen),
  };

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
  const text = value ? shown(value) : prompt;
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
