import { CODE_DIGITS } from "@practicum-logbook/domain";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Banner, Button, ButtonRow, ErrorBanner, Text, TextField, grow } from "@/components/ui";
import { colors } from "@/theme";

const isAboutTheCode = (error) => error?.status === 401 || Boolean(error?.fields?.code);

/** Takes the mailed code, and signs in as soon as its last digit is there. `firstDigits` is its length, if known. */
export function CodeStep({ signIn, email, firstDigits, onChangeAddress }) {
  const [length, setLength] = useState(firstDigits);
  const [code, setCode] = useState("");
  const [sentAgain, setSentAgain] = useState(false);
  const wrongCode = isAboutTheCode(signIn.error);

  function submit(digits) {
    setSentAgain(false);
    signIn.run("code", { email, code: digits });
  }

  function type(text) {
    // A pasted code may come with spaces around it or inside it.
    const digits = text.replace(/\D/g, "").slice(0, CODE_DIGITS.long);
    if (digits === code) return;
    signIn.clearError();
    setCode(digits);
    if ([length, CODE_DIGITS.long].includes(digits.length)) submit(digits);
  }

  async function sendAgain() {
    const { ok, value } = await signIn.run("sendCode", { email });
    setSentAgain(ok);
    if (!ok) return;
    setLength(value.digits);
    setCode("");
  }

  return (
    <>
      <Text color={colors.label}>
        Enter the code that we sent to{"\n"}
        <Text variant="strong">{email}</Text>
      </Text>
      <TextField
        label={length ? `${length}-digit code` : "Code"}
        hint="It lasts 10 minutes."
        value={code}
        error={wrongCode ? signIn.error.message : undefined}
        onChangeText={type}
        onSubmitEditing={() => submit(code)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={[styles.digits, Math.max(length ?? 0, code.length) > CODE_DIGITS.short && styles.long]}
      />
      <ErrorBanner error={wrongCode ? null : signIn.error} />
      {sentAgain && (
        <Banner tone="success" role="alert" message="A new code is on its way. Use whichever comes first." />
      )}
      <Button title="Sign in" busy={signIn.running === "code"} onPress={() => submit(code)} />
      <ButtonRow>
        <Button
          variant="link"
          title="Send again"
          busy={signIn.running === "sendCode"}
          onPress={sendAgain}
          style={grow}
        />
        <Button variant="link" title="Change address" onPress={onChangeAddress} style={grow} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  digits: {
    fontSize: 24,
    fontWeight: "700",
    letterSpacing: 8,
    textAlign: "center",
    fontVariant: ["tabular-nums"],
  },
  long: { fontSize: 18, letterSpacing: 1 },
});
