import { formatWhen } from "@practicum-logbook/domain";
import { StyleSheet, View } from "react-native";
import { Button, Card, Signature, Text } from "@/components/ui";
import { useSignaturePath } from "@/hooks/useRecord";
import { colors, radius, space, statusTones, tones } from "@/theme";

const CHANNELS = { device: ", in person", online: ", online" };

function SignOffSignature({ signOff }) {
  const { data: path, error, refetch } = useSignaturePath(signOff.signatureId);
  if (path) return <Signature path={path} label={`Signature of ${signOff.preceptorName}`} />;
  if (!error) return null;
  return (
    <Button
      variant="link"
      title="Fetch the signature (needs a signal)"
      onPress={() => refetch()}
      style={styles.start}
    />
  );
}

function Event({ event: { title, at, status, comment, signOff, answers = [] }, today }) {
  return (
    <View style={styles.event}>
      <View style={[styles.dot, { backgroundColor: tones[statusTones[status] ?? "neutral"].accent }]} />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption">
          {formatWhen(at, today)}
          {CHANNELS[signOff?.channel]}
        </Text>
        {comment ? (
          <Text selectable style={styles.comment}>
            {comment}
          </Text>
        ) : null}
        {answers.map(({ name, label, words }) => (
          <View key={name} accessible style={styles.answer}>
            <Text variant="caption">{label}</Text>
            <Text selectable>{words}</Text>
          </View>
        ))}
        {signOff?.signatureId ? <SignOffSignature signOff={signOff} /> : null}
      </View>
    </View>
  );
}

/** A record's status changes, sign-offs and feedback, newest first. */
export function Timeline({ events, today }) {
  return (
    <Card style={styles.card}>
      {events.map((event, index) => (
        <Event key={events.length - index} event={event} today={today} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  event: { flexDirection: "row", gap: 10 },
  dot: { width: 10, height: 10, marginTop: 5, borderRadius: 5 },
  words: { flex: 1 },
  comment: {
    overflow: "hidden",
    marginVertical: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.input,
    backgroundColor: colors.page,
  },
  answer: { marginTop: space.xs },
  start: { alignSelf: "flex-start", paddingHorizontal: 0 },
});
