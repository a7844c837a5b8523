import { StyleSheet, View } from "react-native";
import { radius, space, tones } from "@/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

const ICONS = {
  neutral: "information-circle-outline",
  primary: "information-circle-outline",
  success: "checkmark-circle-outline",
  warning: "warning-outline",
  danger: "alert-circle-outline",
};

/**
 * A tinted notice. With `onPress` the whole of it is a button; otherwise `children` may hold its buttons.
 * Give `role="alert"` to one that appears in answer to something the person did.
 * @param {{ tone?: keyof typeof ICONS, icon?: string, title?: string, message?: string }} props
 */
export function Banner({ tone = "primary", icon = ICONS[tone], title, message, children, style, ...rest }) {
  const { text, tint, border } = tones[tone];
  useAnnouncement(rest.role === "alert" && (message ?? title));
  const Frame = rest.onPress ? Touchable : View;
  return (
    <Frame style={[styles.banner, { backgroundColor: tint, borderColor: border }, style]} {...rest}>
      <View style={styles.row}>
        <Icon name={icon} color={text} />
        <View style={styles.words}>
          {title ? (
            <Text variant="strong" color={text} numberOfLines={rest.onPress ? 2 : undefined}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text color={text} style={styles.message}>
              {message}
            </Text>
          ) : null}
        </View>
        {rest.onPress && <Icon name="chevron-forward" color={text} />}
      </View>
      {children}
    </Frame>
  );
}

/** Says why something just failed. It shows nothing while `error` is empty. */
export function ErrorBanner({ error }) {
  return error ? <Banner tone="danger" role="alert" message={error.message} /> : null;
}

const styles = StyleSheet.create({
  banner: { gap: space.sm, padding: space.md, borderWidth: 1, borderRadius: radius.button },
  row: { flexDirection: "row", alignItems: "flex-start", gap: 10 },
  words: { flex: 1, gap: 2 },
  message: { fontSize: 14, lineHeight: 20 },
});
