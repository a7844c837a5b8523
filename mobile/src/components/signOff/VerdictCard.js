import { earlierVerdicts, factsOf } from "@practicum-logbook/domain";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { PhotoStrip } from "@/components/record";
import { Banner, Button, Card, Chip, ChipGroup, Field, grow, Input, Segmented, Text } from "@/components/ui";
import { space } from "@/theme";
import { phrasesFor } from "./phrases";
import { summaryOf } from "./wording";

const CHOICES = [
  { value: "approve", label: "Approve" },
  { value: "reject", label: "Reject", tone: "danger" },
];

// Up to four lines or 220 characters, ending on a whole word where there is one.
const OPENING = /^(?:[^]{1,220}(?=\s|$)|[^]{220})/u;
const openingOf = (text) => text.match(OPENING)[0].split("\n", 4).join("\n");

function Narrative({ text }) {
  const [whole, setWhole] = useState(false);
  const opening = openingOf(text);
  if (opening === text) return <Text>{text}</Text>;
  return (
    <View>
      <Text>{whole ? text : `${opening.trimEnd()}…`}</Text>
      <Button
        variant="link"
        title={whole ? "Show less" : "Read in full"}
        aria-expanded={whole}
        onPress={() => setWhole(!whole)}
        style={styles.more}
      />
    </View>
  );
}

function EarlierVerdicts({ record }) {
  return earlierVerdicts(record)
    .filter(({ comment }) => comment)
    .map(({ id, title, decision, comment }) => (
      <Banner
        key={id}
        tone={decision === "reject" ? "danger" : "neutral"}
        icon="chatbubble-ellipses-outline"
        title={title}
        message={comment}
      />
    ));
}

function LongFacts({ record }) {
  return factsOf(record).map(({ name, shape, words, value }) => {
    if (shape === "photos") return <PhotoStrip key={name} photoIds={value} />;
    return shape === "prose" && words.trim() ? <Narrative key={name} text={words.trim()} /> : null;
  });
}

function CommentBox({ record, decision, comment, error, onChange }) {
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

/** One entry or shift, read-only, with the preceptor's decision and comment. */
export const VerdictCard = memo(function VerdictCard({ record, decision, comment, error, onDecide }) {
  const [opened, setOpened] = useState(false);
  const commenting = decision && (opened || decision === "reject" || comment !== "");

  // A phrase that suited one decision would be wrong under the other. Typed words stay.
  function choose(next) {
    if (next === decision) return;
    const unsuited = phrasesFor(record, next === "approve" ? "reject" : "approve");
    const typed = unsuited.reduce((rest, phrase) => rest.replace(phrase, ""), comment);
    onDecide(record.id, { decision: next, comment: typed.trim() });
  }

  function write(words) {
    setOpened(true);
    onDecide(record.id, { decision, comment: words });
  }

  return (
    <Card role="group" aria-label={record.title}>
      <View>
        <Text variant="strong" role="heading" aria-level={2}>
          {record.title}
        </Text>
        <Text variant="caption">{summaryOf(record)}</Text>
      </View>
      <LongFacts record={record} />
      <EarlierVerdicts record={record} />
      <Field error={decision ? undefined : error}>
        <View style={styles.decision}>
          <Segmented label="Decision" options={CHOICES} value={decision} onChange={choose} style={grow} />
          {decision && !commenting && (
            <Button variant="link" title="Comment" onPress={() => setOpened(true)} />
          )}
        </View>
      </Field>
      {commenting && (
        <CommentBox record={record} decision={decision} comment={comment} error={error} onChange={write} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  more: { alignSelf: "flex-start", paddingHorizontal: 0, marginVertical: -space.sm },
  decision: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  comment: { minHeight: 64 },
});
