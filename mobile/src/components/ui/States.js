import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, space } from "@/theme";
import { Button } from "./Button";
import { IconTile } from "./Icon";
import { Text } from "./Text";
import { useSpinner } from "./useSpinner";

/** Stands in for an empty list, and says what to do next. `children` may hold a button. */
export function EmptyState({ icon, tone, title, message, children }) {
  return (
    <View style={styles.state}>
      <IconTile name={icon} tone={tone} size={64} />
      {title ? (
        <Text variant="heading" style={styles.centred}>
          {title}
        </Text>
      ) : null}
      <Text color={colors.muted} style={styles.centred}>
        {message}
      </Text>
      {children}
    </View>
  );
}

/** A spinner in place of what is being read, if that takes a while. */
export function LoadingState({ label = "Loading" }) {
  if (!useSpinner(true)) return null;
  return (
    <View style={styles.state}>
      <ActivityIndicator color={colors.primary} aria-label={label} />
    </View>
  );
}

function ErrorState({ error, onRetry }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="This could not be shown"
      message={error.message}
    >
      {onRetry && <Button compact variant="secondary" title="Try again" onPress={() => onRetry()} />}
    </EmptyState>
  );
}

/**
 * Calls `children` with a query's data once there is some; until then it shows the wait or the failure.
 * `missing` is shown if the query found nothing.
 */
export function QueryState({ query, missing, children }) {
  if (query.data === null && missing) return missing;
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />;
}

const styles = StyleSheet.create({
  state: { alignItems: "center", gap: space.md, paddingHorizontal: space.xl, paddingVertical: 40 },
  centred: { maxWidth: 280, textAlign: "center" },
});
