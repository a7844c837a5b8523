import { Tabs } from "expo-router/js-tabs";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { hideWhenCovered } from "@/components/app/covering";
import { Icon, Text, Touchable } from "@/components/ui";
import { useHasSkills, useUnreadCount } from "@/hooks/useOverview";
import { colors, tones } from "@/theme";
import { HomeHeader } from "./HomeHeader";

const tabsFor = (hasSkills) => [
  { name: "index", title: "Log", icon: "book" },
  { name: "skills", title: hasSkills ? "Skills" : "Progress", icon: "ribbon" },
  { name: "attendance", title: "Attendance", icon: "time" },
  { name: "messages", title: "Messages", icon: "chatbubbles" },
  { name: "profile", title: "Profile", icon: "person" },
];

const BAR_HEIGHT = 56;

// The count follows the title, so that it is read in that order, and is drawn over the icon.
function TabLabel({ title, color, unread }) {
  return (
    <>
      <Text variant="label" color={color} allowFontScaling={false} style={styles.label}>
        {title}
      </Text>
      {unread > 0 && (
        <Text variant="badge" color={colors.onPrimary} allowFontScaling={false} style={styles.count}>
          {unread}
        </Text>
      )}
    </>
  );
}

// Without its link and its own press effects, a tab is one of the kit's buttons.
function tabButton({ href, android_ripple, hoverEffect, pressOpacity, ...props }) {
  return <Touchable {...props} />;
}

function tabOptions({ title, icon }, unread) {
  return {
    title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={23} color={color} />
    ),
    tabBarLabel: ({ color }) => <TabLabel title={title} color={color} unread={unread} />,
    tabBarAccessibilityLabel: unread ? `${title}, ${unread} unread` : title,
  };
}

/** Home: the shared header over five tabs, with the unread count on Messages. */
export function HomeTabs() {
  const unread = useUnreadCount().data;
  const tabs = tabsFor(useHasSkills());
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="main" style={styles.home}>
      <HomeHeader />
      <Tabs
        screenLayout={hideWhenCovered}
        screenOptions={{
          headerShown: false,
          sceneStyle: styles.home,
          tabBarButton: tabButton,
          tabBarActiveTintColor: colors.primary,
          tabBarInactiveTintColor: colors.muted,
          tabBarLabelPosition: "below-icon",
          tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
        }}
      >
        {tabs.map((tab) => (
          <Tabs.Screen
            key={tab.name}
            name={tab.name}
            options={tabOptions(tab, tab.name === "messages" ? unread : 0)}
          />
        ))}
      </Tabs>
    </View>
  );
}

const styles = StyleSheet.create({
  home: { flex: 1, backgroundColor: colors.page },
  bar: { borderColor: colors.border, backgroundColor: colors.card },
  // The margin lets "Attendance" use the tab's padding on a 320-point screen.
  label: { marginHorizontal: -5, fontSize: 11, lineHeight: 14 },
  count: {
    position: "absolute",
    top: 2,
    left: "55%",
    minWidth: 18,
    overflow: "hidden",
    paddingHorizontal: 5,
    borderRadius: 9,
    backgroundColor: tones.danger.accent,
    lineHeight: 18,
    textAlign: "center",
  },
});
