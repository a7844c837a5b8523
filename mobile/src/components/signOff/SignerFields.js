import { TextField } from "@/components/ui";

/**
 * The name and work address of someone who signs with no PIN. The phone is not theirs, so it suggests nothing.
 * @param {{ whose: string, signer: object, problems: object, hint?: string,
 *   onChange: (field: "name" | "email", text: string) => void }} props `whose` starts each label
 */
export function SignerFields({ whose, signer, problems, hint, onChange }) {
  return (
    <>
      <TextField
        label={`${whose} name`}
        value={signer.name}
        onChangeText={(text) => onChange("name", text)}
        error={problems.name}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        label={`${whose} work e-mail`}
        value={signer.email}
        onChangeText={(text) => onChange("email", text)}
        error={problems.email}
        hint={hint}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}
