import { DECISIONS, describeAwaiting, STATUSES } from "@practicum-logbook/domain";
import { useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { ConfirmByMailButton, CorrectAddressButton, PIN_SETBACKS } from "@/components/record/ByMail";
import { Badge, Banner, Button, goBack, IconTile, Screen, Text } from "@/components/ui";
import { useSittingOutcome } from "@/hooks/useSitting";
import { colors, space } from "@/theme";
import { tallyOf } from "./wording";

const TITLE = "Hand the phone back";

function whatIsNext({ checked, awaiting }) {
  if (checked) return "The program's website has your decisions.";
  if (!awaiting) return "Your decisions are saved on this phone. Your PIN is checked when it next syncs.";
  return `${describeAwaiting(awaiting).reason} It counts once you confirm from the link that goes to ${awaiting.email}.`;
}

function Thanks({ preceptor, verdicts, ids, byMail, outcome }) {
  const { checked, refusal } = outcome;
  const verified = byMail ? STATUSES.verified : "PIN verified";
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
            label={checked ? verified : STATUSES.signed_pending}
            tone={checked ? "success" : "warning"}
          />
        </View>
      </View>
      {refusal ? (
        <Banner tone="warning" role="alert" message={refusal} style={styles.refusal}>
          {!byMail && <ConfirmByMailButton ids={ids} />}
        </Banner>
      ) : (
        <Text variant="caption" style={styles.centred}>
          {whatIsNext(outcome)}
        </Text>
      )}
    </Screen>
  );
}

function NotSigned({ setback, ids, onSignAgain }) {
  const footer = (
    <>
      {PIN_SETBACKS.includes(setback.code) && <ConfirmByMailButton ids={ids} compact={false} />}
      {setback.kind === "signer_refused" ? (
        <CorrectAddressButton id={setback.recordId} compact={false} />
      ) : (
        <Button title="Sign again" onPress={onSignAgain} />
      )}
    </>
  );
  return (
    <Screen leave="close" title="Not signed" footer={footer}>
      <Banner tone="danger" role="alert" message={setback.message} />
    </Screen>
  );
}

/**
 * Thanks the preceptor and says whether their sign-off has been checked, which may change while they look.
 * It shows nothing of the logbook.
 */
export function HandBack({ outcome: atFirst, onSignAgain, ...signed }) {
  const ids = signed.verdicts.map(({ record }) => record.id);
  const outcome = useSittingOutcome(ids).data ?? atFirst;
  const [byMail, setByMail] = useState(signed.byMail);
  if (outcome.awaiting && !byMail) setByMail(true);
  if (outcome.setback) return <NotSigned setback={outcome.setback} ids={ids} onSignAgain={onSignAgain} />;
  return <Thanks {...signed} ids={ids} byMail={byMail} outcome={outcome} />;
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.xl, padding: space.xl },
  words: { alignItems: "center", gap: space.sm },
  centred: { maxWidth: 300, textAlign: "center" },
  refusal: { alignSelf: "stretch" },
});
