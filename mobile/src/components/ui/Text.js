import { PixelRatio, StyleSheet, Text as NativeText } from "react-native";
import { typography } from "@/theme";

/**
 * Text in one of the theme's type styles.
 * @param {{ variant?: keyof typeof typography, color?: string }} props and those of React Native's Text
 */
export function Text({ variant = "body", color, style, numberOfLines, ...rest }) {
  // Large text gets more lines, so that it is cut no sooner.
  const scale = Math.min(PixelRatio.getFontScale(), rest.maxFontSizeMultiplier ?? Infinity);
  const lines = numberOfLines && Math.round(numberOfLines * Math.max(scale, 1));
  return <NativeText numberOfLines={lines} style={[styles[variant], color && { color }, style]} {...rest} />;
}

/** The small heading over a group of cards or rows. */
export function SectionLabel(props) {
  return <Text variant="label" role="heading" aria-level={2} {...props} />;
}

const styles = StyleSheet.create(typography);
