import { wasRejected } from "@practicum-logbook/domain";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Badge, Button, Field, grow, Icon, IconButton, Segmented, Text, Touchable } from "@/components/ui";
import { colors, space, tones } from "@/theme";
import { CommentBox } from "./CommentBox";
import { Evidence } from "./Evidence";
import { phrasesFor } from "./phrases";
import { lineOf } from "./wording";

const CHOICES = [
  { value: "approve", label: "Approve" },
  { value: "reject", label: "Reject", tone: "danger" },
];

const MARKS = {
  approve: { label: "Approve", tone: "success", icon: "checkmark-circle" },
  reject: { label: "Reject", tone: "danger", icon: "close-circle" },
  none: { label: "Left out", tone: "neutral", icon: "remove-circle-outline" },
};

function Words({ title, summary, isHead }) {
  return (
    <View style={styles.words}>
      <Text variant={isHead ? "strong" : "body"}>{title}</Text>
      {summary ? <Text variant="caption">{summary}</Text> : null}
    </View>
  );
}

function Toggle({ line, decision, onPress }) {
  const { label, tone, icon } = MARKS[decision ?? "none"];
  return (
    <Touchable
      role="checkbox"
      aria-checked={decision === "approve"}
      aria-label={[line.title, line.summary, label].filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.toggle}
    >
      {!line.isHead && <Icon name={icon} size={24} color={tones[tone].accent} />}
      <Words {...line} />
      {(line.isHead || decision !== "approve") && (
        <View>
          <Badge label={label} tone={tone} />
        </View>
      )}
    </Touchable>
  );
}

/**
 * One entry or shift, read-only, with the signer's decision and comment. A tap on it rejects it, or undoes that.
 * One that is `alone`, or was rejected before, has both choices as buttons instead.
 * @param {{ record: object, contact: object | null, decision: string | null, comment: string, alone: boolean,
 *   error?: string, onChange: (id: string, part: object) => void }} props `contact` heads its card
 */
export const VerdictLine = memo(function VerdictLine(props) {
  const { record, contact, decision, comment, alone, error, onChange } = props;
  const [opened, setOpened] = useState(false);
  const line = lineOf(record, contact);
  const commenting = decision && (opened || decision === "reject" || comment !== "");
  const mayComment = decision && !commenting;
  const hasButtons = !record.verifiedCopyId && (alone || wasRejected(record));
  const unrejected = record.verifiedCopyId ? null : "approve";

  // A phrase that suited one decision would be wrong under the other. Typed words stay.
  function choose(next) {
    if (next === decision) return;
    const unsuited = phrasesFor(record, next === "reject" ? "approve" : "reject");
    const typed = unsuited.reduce((rest, phrase) => rest.replace(phrase, ""), comment);
    setOpened(false);
    onChange(record.id, { decision: next, comment: typed.trim() });
  }

  function write(words) {
    setOpened(true);
    onChange(record.id, { decision, comment: words });
  }

  return (
    <View role="group" aria-label={line.title} style={[styles.line, hasButtons && styles.padded]}>
      <View style={styles.row}>
        {hasButtons ? (
          <Words {...line} />
        ) : (
          <Toggle
            line={line}
            decision={decision}
            onPress={() => choose(decision === "reject" ? unrejected : "reject")}
          />
        )}
        {!hasButtons && mayComment && (
          <IconButton
            plain
            icon="chatbubble-outline"
            color={colors.muted}
            label={`Comment on ${line.title}`}
            onPress={() => setOpened(true)}
            style={styles.comment}
          />
        )}
      </View>
      <Evidence record={record} />
      {hasButtons && (
        <Field error={decision ? undefined : error}>
          <View style={styles.decision}>
            <Segmented label="Decision" options={CHOICES} value={decision} onChange={choose} style={grow} />
            {mayComment && <Button variant="link" title="Comment" onPress={() => setOpened(true)} />}
          </View>
        </Field>
      )}
      {commenting && (
        <CommentBox record={record} decision={decision} comment={comment} error={error} onChange={write} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { gap: space.sm, paddingVertical: 6 },
  padded: { paddingVertical: space.sm },
  row: { flexDirection: "row", alignItems: "center" },
  toggle: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: 10,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: "55%" },
  comment: { marginRight: -10 },
  decision: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
