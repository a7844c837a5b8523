import { formatWhen, readerStamp } from "@practicum-logbook/domain";
import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Card, EmptyState, IconTile, List, Text, Touchable } from "@/components/ui";
import { useMessages } from "@/hooks/useMessages";
import { useToday } from "@/hooks/useToday";
import { colors, space } from "@/theme";
import { looksOf, originOf } from "./messageLooks";

// More than two lines can show, and little enough for a screen reader to get through.
const PREVIEW_LENGTH = 160;

const MessageRow = memo(function MessageRow({ message, today }) {
  const { icon } = looksOf(message.kind);
  const unread = !message.readAt;
  const facts = `${originOf(message)} · ${formatWhen(readerStamp(message.sentAt), today)}`;
  return (
    <Touchable onPress={() => router.push(`/student/message/${message.id}`)}>
      <Card style={styles.row}>
        <IconTile name={icon} tone={unread ? "primary" : "neutral"} />
        <View style={styles.words}>
          <Text numberOfLines={2} style={unread && styles.bold}>
            {message.title}
          </Text>
          <Text variant="caption" color={colors.label} numberOfLines={2}>
            {message.body.slice(0, PREVIEW_LENGTH)}
          </Text>
          <Text variant="caption">{facts}</Text>
        </View>
        {unread && <View role="img" aria-label="Unread" style={styles.dot} />}
      </Card>
    </Touchable>
  );
});

/** Broadcasts and feedback, newest first, with the unread in bold. */
export function MessagesScreen() {
  const today = useToday();
  return (
    <List
      pages={useMessages()}
      renderRow={(message) => <MessageRow message={message} today={today} />}
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title="No messages yet"
          message="Have an entry signed, and any feedback comes here, with your program's announcements."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: space.md },
  words: { flex: 1, gap: 2 },
  bold: { fontWeight: "700" },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: 5, backgroundColor: colors.primary },
});
