import { useAtomValue } from "jotai";
import type { ComponentProps, ReactNode } from "react";
import { StatusBar, useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { userSettingsAtom } from "../atoms/settings";
import { AppIcon, type IconName } from "../components/AppIcon";
import { DARK_THEME, LIGHT_THEME } from "../theme/paperThemes";

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, size, color }) => (
    <AppIcon name={name as IconName} size={size} color={color} />
  ),
};

interface AppThemeProviderProps {
  children: ReactNode;
}

export function AppThemeProvider({ children }: AppThemeProviderProps) {
  const systemScheme = useColorScheme();
  const { theme } = useAtomValue(userSettingsAtom);
  const isDark = (theme === "system" ? systemScheme : theme) === "dark";

  return (
    <PaperProvider
      theme={isDark ? DARK_THEME : LIGHT_THEME}
      settings={PAPER_SETTINGS}
    >
      <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
      {children}
    </PaperProvider>
  );
}
