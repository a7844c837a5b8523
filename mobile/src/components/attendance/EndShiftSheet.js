import { countOf } from "@practicum-logbook/domain";
import { router } from "expo-router";
import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { editRoute, signOffRoute } from "@/components/record";
import { Banner, Button, ButtonRow, grow, Sheet, Text } from "@/components/ui";
import { useEndForSignOff } from "@/hooks/useShifts";
import { colors, space } from "@/theme";
import { BreaksField } from "./BreaksField";
import { LongShiftDialog } from "./LongShiftDialog";

const USUAL_BREAKS = [15, 30, 45, 60];

function Refusal({ error, onEdit }) {
  if (!error || error.fields?.breakMinutes) return null;
  const message = Object.values(error.fields ?? {}).join(" ") || error.message;
  return (
    <Banner tone="danger" role="alert" title="Your shift is still running" message={message}>
      <Button compact variant="secondary" title="Edit the shift" onPress={onEdit} />
    </Banner>
  );
}

/** Asks for the running shift's breaks. The answer ends it, submits it and opens a sitting with its work. */
export function EndShiftSheet({ shift, drafts, onClose }) {
  const end = useEndForSignOff();
  const [typed, setTyped] = useState(shift.breakMinutes);
  const [answer, setAnswer] = useState({});

  async function finish(options) {
    setAnswer(options);
    const { ok, value: ids, error } = await end.run(options);
    if (ok) router.navigate(signOffRoute(ids));
    else if (error?.fields?.breakMinutes) setTyped(options.breakMinutes);
  }
  const finishWith = (breakMinutes) => () => finish({ ...answer, breakMinutes });

  function edit() {
    onClose();
    router.navigate(editRoute({ recordType: "shift", id: shift.id }));
  }

  if (end.error?.code === "long_shift") {
    return <LongShiftDialog onConfirm={() => finish({ ...answer, confirmedLong: true })} onCancel={edit} />;
  }
  return (
    <Sheet title="Any breaks?" onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text color={colors.label}>
          They are taken off your hours. Your answer ends the shift, and then you hand the phone over.
        </Text>
        {drafts > 0 && (
          <Banner
            tone="warning"
            message={`${countOf(drafts, "draft")} from this shift won't be shown. Only what you have submitted is signed.`}
          />
        )}
        <Refusal error={end.error} onEdit={edit} />
        <ButtonRow>
          {USUAL_BREAKS.map((minutes) => (
            <Button
              key={minutes}
              compact
              variant="secondary"
              title={`${minutes} min`}
              onPress={finishWith(minutes)}
              style={styles.usual}
            />
          ))}
        </ButtonRow>
        <BreaksField
          label="Another length, in minutes"
          value={typed}
          error={end.error?.fields?.breakMinutes}
          onChange={(minutes) => {
            setTyped(minutes);
            end.clearError();
          }}
        />
      </ScrollView>
      <Button
        title={typed ? `End with ${typed} min of breaks` : "No breaks"}
        busy={end.pending}
        onPress={finishWith(typed)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
  usual: { ...grow, paddingHorizontal: space.xs },
});
