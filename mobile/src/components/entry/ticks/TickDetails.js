import { ENTRY_ROLES, KINDS } from "@practicum-logbook/domain";
import { useWatch } from "react-hook-form";
import { ScrollView, StyleSheet } from "react-native";
import { Button, Chip, ChipGroup, Field, optionsOf, Segmented, Sheet } from "@/components/ui";
import { space } from "@/theme";
import { TagLists } from "../TagFields";

const ATTEMPTS = Array.from({ length: KINDS.entry.fields.attempts.schema.maxValue }, (_, at) => at + 1);
const OUTCOMES = [
  { value: false, label: "Successful" },
  { value: true, label: "Unsuccessful" },
];

/** A sheet for one ticked skill: its role, attempts and success, and on a patient's form its own tags. */
export function TickDetails({ id, title, onChange, onClose }) {
  const [ticks, type, formRole] = useWatch({ name: ["ticks", "type", "role"] });
  const tick = ticks.find((each) => each.id === id);
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.fields}>
        <Field label="Your role in this skill">
          <Segmented
            label="Your role in this skill"
            options={optionsOf(ENTRY_ROLES)}
            value={tick.role ?? formRole}
            onChange={(role) => onChange(id, { role })}
          />
        </Field>
        <Field label="Attempts">
          <ChipGroup label="Attempts">
            {ATTEMPTS.map((attempts) => (
              <Chip
                key={attempts}
                label={String(attempts)}
                selected={attempts === tick.attempts}
                onPress={() => onChange(id, { attempts })}
              />
            ))}
          </ChipGroup>
        </Field>
        <Field label="The last attempt was">
          <Segmented
            label="The last attempt was"
            options={OUTCOMES}
            value={tick.unsuccessful}
            onChange={(unsuccessful) => onChange(id, { unsuccessful })}
          />
        </Field>
        {type === "patient_contact" && (
          <TagLists target="skill" tags={tick.tags} onChange={(tags) => onChange(id, { tags })} />
        )}
      </ScrollView>
      <Button title="Done" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.md } });
