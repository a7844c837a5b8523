import { formatWhen } from "@practicum-logbook/domain";
import { StyleSheet } from "react-native";
import { Banner, Button, Chip, ChipGroup, Field, FieldError } from "@/components/ui";
import { SOMEONE_ELSE } from "@/hooks/useSigner";
import { currentTime } from "@/store/clock";
import { PinField } from "./PinField";
import { SignaturePad } from "./SignaturePad";
import { SignerFields } from "./SignerFields";

const WHO = "Who are you?";
const NO_PIN_YET = "You had no PIN when this phone last synced.";

function WhoField({ signer, onChoose, error }) {
  const people = [...signer.preceptors, ...signer.guests, { id: SOMEONE_ELSE, name: "Someone else" }];
  if (people.length === 1 && signer.id === SOMEONE_ELSE) return null;
  return (
    <Field label={WHO} error={error}>
      <ChipGroup label={WHO}>
        {people.map(({ id, name, lockedUntil }) => (
          <Chip
            key={id}
            label={lockedUntil ? `${name} (locked)` : name}
            selected={id === signer.id}
            onPress={() => onChoose(id)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

function ByMail({ signer, problems }) {
  const { email, lockedUntil, isGuest } = signer.person;
  if (signer.id === SOMEONE_ELSE) {
    return (
      <SignerFields
        whose="Your"
        signer={signer.person}
        problems={problems}
        hint="No PIN needed. You confirm from a mailed link."
        onChange={signer.type}
      />
    );
  }
  const why = lockedUntil
    ? `After too many wrong tries, your PIN is locked until ${formatWhen(lockedUntil, currentTime())}.`
    : "No PIN needed.";
  return (
    <>
      <Banner
        icon="mail-outline"
        message={`${why} We will mail a link to ${email} to confirm that this was you.`}
      >
        {!isGuest && !lockedUntil && (
          <Button variant="link" title="Use my PIN" onPress={() => signer.setForgotPin(false)} />
        )}
      </Banner>
      <FieldError message={problems.email} />
    </>
  );
}

function ByPin({ signer, problems, asksTwice }) {
  const { email, hasPin = true } = signer.person ?? {};
  const forgot = (
    <Button
      variant="link"
      title={hasPin ? "Forgot your PIN?" : "Sign with no PIN"}
      onPress={() => signer.setForgotPin(true)}
      style={styles.aside}
    />
  );
  return (
    <>
      <PinField
        label="Your 6-digit PIN"
        aside={email ? forgot : null}
        hint={hasPin ? undefined : NO_PIN_YET}
        value={signer.pin}
        onChange={signer.typePin}
        error={problems.pin}
      />
      {asksTwice && (
        <PinField
          autoFocus
          label="Your PIN again"
          hint="It can't be checked now, so this catches a slip."
          value={signer.repeat}
          onChange={signer.typeRepeat}
          error={problems.repeat}
        />
      )}
    </>
  );
}

/** Who is signing, their PIN or address, and their signature. */
export function SignStep({ form: { signer, problems, asksTwice, chooseSigner } }) {
  return (
    <>
      <WhoField signer={signer} onChoose={chooseSigner} error={problems.preceptor} />
      {signer.byMail ? (
        <ByMail signer={signer} problems={problems} />
      ) : (
        <ByPin signer={signer} problems={problems} asksTwice={asksTwice} />
      )}
      <SignaturePad
        strokes={signer.strokes}
        onStroke={signer.addStroke}
        onClear={signer.clearStrokes}
        error={problems.signature}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The button keeps its full height for the thumb, and takes only the label's in the layout.
  aside: { flexShrink: 1, marginVertical: -13 },
});
