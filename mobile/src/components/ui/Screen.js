import { router } from "expo-router";
import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BAR_TEXT_SCALE, colors, space } from "@/theme";
import { IconButton } from "./Button";
import { FormErrors, watchErrors } from "./errorsInSight";
import { Text } from "./Text";

/** Goes back, or to the Log when this screen was opened by a link or a reload. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/student");
}

/** The padding and spacing of a screen's body. A list uses it as its `contentContainerStyle`. */
export const bodyStyle = { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md };

/** The white bar under the status bar. */
export function TopBar({ children }) {
  const { top } = useSafeAreaInsets();
  return <View style={[styles.topBar, { paddingTop: top + space.md }]}>{children}</View>;
}

/** A screen's name, with a line under it if there is a `subtitle`. */
export function TopBarTitle({ title, subtitle, variant = "title" }) {
  return (
    <View style={styles.fill}>
      <Text
        variant={variant}
        role="heading"
        aria-level={1}
        numberOfLines={2}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

function Footer({ onHeight, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    // The keyboard covers the home bar, so the room left for that slides under it.
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        style={[styles.footer, { paddingBottom: bottom + space.md }]}
        onLayout={onHeight && (({ nativeEvent }) => onHeight(nativeEvent.layout.height - bottom))}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

// The body's `ref` is to its ScrollView, with or without a list.
function Body({ list, ref, children, ...scrollProps }) {
  const shared = { tabIndex: 0, keyboardShouldPersistTaps: "handled", style: styles.fill, ...scrollProps };
  if (!list) {
    return (
      <KeyboardAwareScrollView ref={ref} contentContainerStyle={bodyStyle} {...shared}>
        {children}
      </KeyboardAwareScrollView>
    );
  }
  return (
    <FlatList
      ref={(flatList) => {
        if (ref) ref.current = flatList?.getNativeScrollRef();
      }}
      renderScrollComponent={(props) => <KeyboardAwareScrollView {...props} />}
      // Android would detach a focused input that is scrolled out of sight.
      removeClippedSubviews={false}
      ListHeaderComponent={<View style={styles.aboveList}>{children}</View>}
      contentContainerStyle={styles.listBody}
      {...shared}
      {...list}
    />
  );
}

/**
 * The frame of a screen outside the tabs: a top bar, a scrolling body, and a footer above the keyboard.
 * @param {object} props
 * @param {string} [props.title] without one there is no top bar
 * @param {string} [props.subtitle]
 * @param {"back" | "close"} [props.leave] which button leads out
 * @param {() => void} [props.onLeave] what that button does, if not going back
 * @param {React.ReactNode} [props.action] stands at the end of the top bar
 * @param {React.ReactNode} [props.footer]
 * @param {boolean} [props.scroll] turn it off when the body is a list, which scrolls by itself
 * @param {object} [props.list] FlatList's props, for many rows that follow the children
 * @param {object} [props.scrollProps] for the body's ScrollView, such as its `ref`
 */
export function Screen(props) {
  const { title, subtitle, leave = "back", onLeave = goBack, action, footer, scroll = true } = props;
  const { top, bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View
      role="main"
      style={[styles.screen, !title && { paddingTop: top }, !footer && { paddingBottom: bottom }]}
    >
      {title ? (
        <TopBar>
          {leave === "back" && <IconButton icon="arrow-back" label="Back" onPress={onLeave} />}
          {leave === "close" && <IconButton icon="close" label="Close" onPress={onLeave} />}
          <TopBarTitle title={title} subtitle={subtitle} />
          {action}
        </TopBar>
      ) : null}
      {scroll ? (
        <Body list={props.list} bottomOffset={(footer ? footerHeight : 0) + space.xl} {...props.scrollProps}>
          {props.children}
        </Body>
      ) : (
        <View style={styles.fill}>{props.children}</View>
      )}
      {footer ? <Footer onHeight={scroll ? setFooterHeight : undefined}>{footer}</Footer> : null}
    </View>
  );
}

/** A `Screen` for a form, which scrolls to a field's error that would be out of sight. */
export function FormScreen(props) {
  const [errors] = useState(watchErrors);
  return (
    <FormErrors value={errors}>
      <Screen {...props} scrollProps={{ ref: errors.scrollView }} />
    </FormErrors>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  aboveList: { gap: bodyStyle.gap },
  listBody: { ...bodyStyle, gap: 0 },
  topBar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
