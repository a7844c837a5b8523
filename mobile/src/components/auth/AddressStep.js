import { zodResolver } from "@hookform/resolvers/zod";
import { emailSchema } from "@practicum-logbook/domain";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";
import { Button, ErrorBanner, TextField } from "@/components/ui";
import { passkeysAvailable } from "@/device/passkeys";

const resolver = zodResolver(z.object({ email: emailSchema }));

/** Asks for the program address, then has a code mailed to it or asks the phone for its passkey. */
export function AddressStep({ signIn, firstEmail, onCodeSent }) {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: firstEmail } });
  const { field, fieldState } = useController({ control, name: "email" });
  const unknown = signIn.error?.code === "unknown_account";

  const sendCode = handleSubmit(async (values) => {
    const { ok, value, error } = await signIn.run("sendCode", values);
    // When too many were asked for, those that were sent still work.
    if (ok || error?.code === "too_many_tries") onCodeSent({ ...values, ...value });
  });

  return (
    <>
      <TextField
        label="Program e-mail"
        placeholder="name@example.org"
        value={field.value}
        error={fieldState.error?.message ?? (unknown ? signIn.error.message : undefined)}
        onChangeText={(text) => {
          signIn.clearError();
          field.onChange(text);
        }}
        onSubmitEditing={sendCode}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <ErrorBanner error={unknown ? null : signIn.error} />
      <Button title="Send me a code" busy={signIn.running === "sendCode"} onPress={sendCode} />
      {passkeysAvailable() && (
        <Button
          variant="secondary"
          icon="key-outline"
          title="Use a passkey"
          busy={signIn.running === "passkey"}
          onPress={handleSubmit((values) => signIn.run("passkey", values))}
        />
      )}
    </>
  );
}
