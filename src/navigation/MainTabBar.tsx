import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { BottomNavigation, useTheme } from "react-native-paper";

import { AppIcon } from "../components/AppIcon";

const TAB_DETAILS = {
  Alarms: { icon: "alarm", labelKey: "common.tabs.alarms" },
  Sleep: { icon: "weather-night", labelKey: "common.tabs.sleep" },
  Progress: { icon: "fire", labelKey: "common.tabs.progress" },
  Settings: { icon: "cog-outline", labelKey: "common.tabs.settings" },
} as const;

export function MainTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const routes = state.routes.map(({ key, name }) => {
    const { icon, labelKey } = TAB_DETAILS[name as keyof typeof TAB_DETAILS];
    return {
      key,
      name,
      icon,
      title: t(labelKey),
      accessibilityLabel: t(labelKey),
    };
  });

  return (
    <BottomNavigation.Bar
      navigationState={{ index: state.index, routes }}
      safeAreaInsets={insets}
      activeColor={colors.onSurface}
      style={[styles.bar, { borderTopColor: colors.outlineVariant }]}
      renderIcon={({ route, color }) => (
        <AppIcon name={route.icon} color={color} />
      )}
      onTabPress={({ route }) => navigation.navigate(route.name)}
    />
  );
}

const styles = StyleSheet.create({
  // Separates the bar from the cards of the same colour that scroll under it.
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
});
