import { Modal, Pressable, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors } from "@/theme";

/** A layer over the whole screen, system bars included, which Android's back button closes. */
export function Cover({ label, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** Dims the screen behind a sheet or dialog, and keeps that clear of the status bar and the keyboard. */
export function Overlay({ label, onClose, style, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <Cover label={label} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top }, style]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        {children}
      </KeyboardAvoidingView>
    </Cover>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
});
