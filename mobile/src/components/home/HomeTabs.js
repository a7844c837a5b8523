import { Tabs } from "expo-router/js-tabs";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui";
import { useUnreadCount } from "@/hooks/useOverview";
import { colors, tones } from "@/theme";
import { HomeHeader } from "./HomeHeader";

const TABS = [
  { name: "index", title: "Log", icon: "book" },
  { name: "skills", title: "Skills", icon: "ribbon" },
  { name: "attendance", title: "Attendance", icon: "time" },
  { name: "messages", title: "Messages", icon: "chatbubbles" },
  { name: "profile", title: "Profile", icon: "person" },
];

const BAR_HEIGHT = 56;

function tabOptions({ title, icon }, unread) {
  return {
    title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={23} color={color} />
    ),
    tabBarBadge: unread > 99 ? "99+" : unread || undefined,
    tabBarAccessibilityLabel: unread ? `${title}, ${unread} unread` : title,
  };
}

/** Home: the shared header over five tabs, with the unread count on Messages. */
export function HomeTabs() {
  const unread = useUnreadCount().data;
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="main" style={styles.home}>
      <HomeHeader />
      <Tabs
        screenOptions={{
          headerShown: false,
          sceneStyle: styles.home,
          tabBarActiveTintColor: colors.primary,
          tabBarInactiveTintColor: colors.muted,
          tabBarLabelPosition: "below-icon",
          tabBarAllowFontScaling: false,
          tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
          tabBarLabelStyle: styles.label,
          tabBarBadgeStyle: styles.badge,
        }}
      >
        {TABS.map((tab) => (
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
  label: { marginHorizontal: -5, maxWidth: "130%", fontSize: 11, lineHeight: 14, fontWeight: "600" },
  badge: { backgroundColor: tones.danger.accent, color: colors.onPrimary, fontSize: 11, fontWeight: "700" },
});
