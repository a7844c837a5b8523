import { StyleSheet } from "react-native";
import { Chip, ChipGroup, Field, Input } from "@/components/ui";
import { phrasesFor } from "./phrases";

/** Asks for a rejection's reason or an approval's comment, and offers phrases that suit. */
export function CommentBox({ record, decision, comment, error, onChange }) {
  const label = decision === "reject" ? "Why are you rejecting this?" : "Your comment";
  const unused = phrasesFor(record, decision).filter((phrase) => !comment.includes(phrase));
  return (
    <Field label={label} error={error}>
      <ChipGroup role="group" label="Ready-made comments">
        {unused.map((phrase) => (
          <Chip key={phrase} label={phrase} onPress={() => onChange(`${comment.trim()} ${phrase}`.trim())} />
        ))}
      </ChipGroup>
      <Input
        multiline
        label={label}
        placeholder="Tap a phrase, or type your own"
        value={comment}
        onChangeText={onChange}
        invalid={Boolean(error)}
        style={styles.comment}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  comment: { minHeight: 64 },
});
