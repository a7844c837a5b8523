import { LIMITS } from "@practicum-logbook/domain";
import { StyleSheet } from "react-native";
import { Field, Segmented, Text, TextField } from "@/components/ui";
import { colors } from "@/theme";

const YES_OR_NO = [
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];

function Scale({ label, options, value, onChange, error }) {
  const levels = options.map((words, at) => ({
    value: at + 1,
    label: String(at + 1),
    name: `${at + 1}, ${words}`,
  }));
  const chosen = options[value - 1];
  return (
    <Field
      label={label}
      error={error}
      aside={
        chosen && (
          <Text variant="caption" color={colors.primary} style={styles.chosen}>
            {chosen}
          </Text>
        )
      }
    >
      <Segmented narrow label={label} options={levels} value={value} onChange={onChange} />
    </Field>
  );
}

/**
 * One question of a program's form.
 * @param {{ question: object, value?: number | boolean | string, onChange: Function, error?: string }} props
 */
export function QuestionField({
  question: { kind, label: words, options, required },
  value,
  onChange,
  error,
}) {
  const label = required ? words : `${words} (optional)`;
  if (kind === "scale") return <Scale {...{ label, options, value, onChange, error }} />;
  if (kind === "yesno") {
    return (
      <Field label={label} error={error}>
        <Segmented label={label} options={YES_OR_NO} value={value} onChange={onChange} />
      </Field>
    );
  }
  return (
    <TextField
      multiline
      label={label}
      value={value ?? ""}
      onChangeText={onChange}
      maxLength={LIMITS.commentLength}
      error={error}
    />
  );
}

const styles = StyleSheet.create({
  chosen: { flexShrink: 1, textAlign: "right" },
});
