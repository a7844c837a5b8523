import { DECISIONS, STATUSES } from "@practicum-logbook/domain";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Badge, Banner, Button, goBack, IconTile, Screen, Text } from "@/components/ui";
import { useSittingOutcome } from "@/hooks/useSitting";
import { colors, space } from "@/theme";
import { tallyOf } from "./wording";

const TITLE = "Hand the phone back";

function Thanks({ preceptor, verdicts, outcome: { checked, refusal } }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(`Signed. ${TITLE}`), []);
  return (
    <Screen
      scrollProps={{ contentContainerStyle: styles.page }}
      footer={<Button title="Done" onPress={goBack} />}
    >
      <IconTile
        name={refusal ? "time-outline" : "checkmark"}
        tone={refusal ? "warning" : "success"}
        size={88}
      />
      <View style={styles.words}>
        <Text variant="title" role="heading" aria-level={1} style={styles.centred}>
          {TITLE}
        </Text>
        <Text color={colors.label} style={styles.centred}>
          Thank you, {preceptor.name}.
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="strong" style={styles.centred}>
          {tallyOf(verdicts, DECISIONS)}
        </Text>
        <View>
          <Badge
            label={checked ? "PIN verified" : STATUSES.signed_pending}
            tone={checked ? "success" : "warning"}
          />
        </View>
      </View>
      {refusal ? (
        <Banner tone="warning" role="alert" message={refusal} style={styles.refusal} />
      ) : (
        <Text variant="caption" style={styles.centred}>
          {checked
            ? "The program's website has your decisions."
            : "Your decisions are saved on this phone. Your PIN is checked when it next syncs."}
        </Text>
      )}
    </Screen>
  );
}

function NotSigned({ setback, onSignAgain }) {
  return (
    <Screen leave="close" title="Not signed" footer={<Button title="Sign again" onPress={onSignAgain} />}>
      <Banner tone="danger" role="alert" message={setback.message} />
    </Screen>
  );
}

/**
 * Thanks the preceptor and says whether their PIN has been checked, which may change while they look.
 * It shows nothing of the logbook.
 */
export function HandBack({ preceptor, verdicts, outcome: atFirst, onSignAgain }) {
  const outcome = useSittingOutcome(verdicts.map(({ record }) => record.id)).data ?? atFirst;
  if (outcome.setback) return <NotSigned setback={outcome.setback} onSignAgain={onSignAgain} />;
  return <Thanks preceptor={preceptor} verdicts={verdicts} outcome={outcome} />;
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.xl, padding: space.xl },
  words: { alignItems: "center", gap: space.sm },
  centred: { maxWidth: 300, textAlign: "center" },
  refusal: { alignSelf: "stretch" },
});
