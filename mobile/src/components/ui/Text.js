import { Text as NativeText } from "react-native";
import { typography } from "@/theme";

/**
 * Text in one of the theme's type styles.
 * @param {{ variant?: keyof typeof typography, color?: string }} props and those of React Native's Text
 */
export function Text({ variant = "body", color, style, ...rest }) {
  return <NativeText style={[typography[variant], color && { color }, style]} {...rest} />;
}

/** The small heading over a group of cards or rows. */
export function SectionLabel(props) {
  return <Text variant="label" role="heading" aria-level={2} {...props} />;
}
