import { formatWhen } from "@practicum-logbook/domain";
import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Banner, Button, Chip, ChipGroup, Field, Sheet, Text } from "@/components/ui";
import { currentTime } from "@/store/clock";
import { space } from "@/theme";

function OtherWaysSheet({ onClose }) {
  return (
    <Sheet title="Sign online instead" onClose={onClose}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.help}>
        <Text>
          Nothing is lost. Once this phone has synced, these items wait for you on the program's website,
          where you sign in with your e-mail address and need no PIN.
        </Text>
        <Text>You can set a new PIN there too. If your name is missing, ask the coordinator to add you.</Text>
      </ScrollView>
      <Button title="Got it" onPress={onClose} />
    </Sheet>
  );
}

function Standing({ preceptors, chosen }) {
  if (preceptors.length === 0) {
    return <Banner tone="warning" message="No preceptor is listed for this placement yet." />;
  }
  const locks = preceptors
    .filter(({ lockedUntil }) => lockedUntil)
    .map(({ name, lockedUntil }) => `${name} is locked until ${formatWhen(lockedUntil, currentTime())}.`);
  return (
    <>
      {locks.length > 0 && (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          message={`${locks.join(" ")} Too many wrong PINs were tried. Signing online still works.`}
        />
      )}
      {chosen && !chosen.hasPin && (
        <Banner
          tone="warning"
          title="No PIN yet"
          message="You had not set a PIN when this phone last synced. If you have set one since, go ahead."
        />
      )}
    </>
  );
}

/** Asks who is signing, among the placement's preceptors. */
export function PreceptorField({ preceptors, chosen, onChoose, error }) {
  return (
    <Field label="Preceptor" error={error}>
      <ChipGroup label="Preceptor">
        {preceptors.map(({ id, name, lockedUntil }) => (
          <Chip
            key={id}
            label={lockedUntil ? `${name} (locked)` : name}
            selected={id === chosen?.id}
            disabled={Boolean(lockedUntil)}
            onPress={() => onChoose(id)}
          />
        ))}
      </ChipGroup>
      <Standing preceptors={preceptors} chosen={chosen} />
    </Field>
  );
}

/** The way out for a preceptor who can't sign on this phone. */
export function OtherWays() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="link" title="Not listed, or forgot your PIN?" onPress={() => setOpen(true)} />
      {open && <OtherWaysSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  help: { gap: space.md },
});
