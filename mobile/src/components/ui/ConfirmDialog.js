import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, space } from "@/theme";
import { ErrorBanner } from "./Banner";
import { Button, ButtonRow, grow } from "./Button";
import { TextField } from "./Input";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

/**
 * Asks before something that is hard to undo. It shows for as long as it is rendered.
 * @param {{ title: string, message?: string, confirmTitle: string, cancelTitle?: string,
 *   destructive?: boolean, typedWord?: string, busy?: boolean, error?: Error | null,
 *   onConfirm: () => void, onCancel: () => void }} props with `typedWord`, it must be typed to confirm
 */
export function ConfirmDialog(props) {
  const { title, message, confirmTitle, cancelTitle = "Cancel", destructive, typedWord } = props;
  const [typed, setTyped] = useState("");
  const { bottom } = useSafeAreaInsets();
  const agreed = !typedWord || typed.trim().toLowerCase() === typedWord.toLowerCase();
  return (
    <Overlay label={title} onClose={props.onCancel} style={styles.overlay}>
      <View style={[styles.dialog, { marginBottom: bottom + space.lg }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {message ? <Text color={colors.label}>{message}</Text> : null}
          {typedWord ? (
            <TextField
              label={`Type ${typedWord} to confirm`}
              value={typed}
              onChangeText={setTyped}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          ) : null}
          <ErrorBanner error={props.error} />
          <ButtonRow>
            <Button variant="secondary" title={cancelTitle} onPress={props.onCancel} style={grow} />
            <Button
              variant={destructive ? "danger" : "primary"}
              title={confirmTitle}
              disabled={!agreed}
              busy={props.busy}
              onPress={props.onConfirm}
              style={grow}
            />
          </ButtonRow>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: "center", justifyContent: "center", paddingHorizontal: space.lg },
  dialog: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 400,
    marginTop: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  content: { gap: space.md, padding: 20 },
});
