import { formatCount, LIMITS, mayHoldIdentifier, textLength } from "@practicum-logbook/domain";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Banner, Text, TextField } from "@/components/ui";
import { colors } from "@/theme";

/** The entry's text, with its counter and the identifier warning. Text past the limit is kept, never cut. */
export function NarrativeField({ journal, label = "Narrative", placeholder }) {
  const { field, fieldState } = useController({ name: "narrative" });
  const length = textLength(field.value);
  return (
    <>
      <TextField
        multiline
        ref={field.ref}
        label={label}
        placeholder={placeholder}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        style={[styles.box, journal && styles.journal]}
        aside={
          <Text variant="caption" color={length > LIMITS.narrativeLength ? colors.danger : colors.muted}>
            {formatCount(length)} / {formatCount(LIMITS.narrativeLength)}
          </Text>
        }
      />
      {mayHoldIdentifier(field.value) && (
        <Banner
          tone="warning"
          role="alert"
          message="This text holds a 10-digit number, which may identify a patient. Remove it if it does."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Longer text scrolls in its box, so that the counter and any error stay in sight.
  box: { maxHeight: 260 },
  journal: { minHeight: 260, fontSize: 16, lineHeight: 24 },
});
