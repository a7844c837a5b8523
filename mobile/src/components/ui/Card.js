import { StyleSheet, View } from "react-native";
import { colors, radius, shadows, space } from "@/theme";
import { Icon, IconTile } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** The look of a card, for one that can be tapped. */
export const cardStyle = {
  paddingHorizontal: 14,
  paddingVertical: space.md,
  borderRadius: radius.card,
  backgroundColor: colors.card,
  boxShadow: shadows.card,
};

/** A white card. */
export function Card({ style, ...rest }) {
  return <View style={[styles.card, styles.stack, style]} {...rest} />;
}

/** A hairline between the rows of a card. */
export function Divider() {
  return <View style={styles.divider} />;
}

/**
 * A row of a list, on a card of its own unless `plain`. With `onPress` it is a button and shows a chevron.
 * `children` go under the subtitle; `leading` replaces the icon tile, and `trailing` the chevron.
 */
export function ListRow({ title, subtitle, icon, tone, leading, trailing, plain, children, style, ...rest }) {
  const Frame = rest.onPress ? Touchable : View;
  return (
    <Frame style={[styles.row, !plain && styles.card, style]} {...rest}>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children}
      </View>
      {trailing ?? (rest.onPress && <Icon name="chevron-forward" size={18} />)}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: cardStyle,
  stack: { gap: space.sm },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1, gap: 1 },
});
