import { useAtomValue } from "jotai";
import { type ComponentProps, type ReactNode, useEffect, useMemo } from "react";
import { StatusBar, useColorScheme } from "react-native";
import { PaperProvider, ThemeProvider } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";

import { hasOpenSessionAtom } from "../atoms/alarms";
import { userSettingsAtom } from "../atoms/settings";
import { AppIcon, type IconName } from "../components/AppIcon";
import { useAppContext } from "../core/appContext";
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
  const isMotionReduced = useReducedMotion();
  const paperTheme = useMemo(
    () => ({
      ...(isDark ? DARK_THEME : LIGHT_THEME),
      animation: { scale: isMotionReduced ? 0 : 1 },
    }),
    [isDark, isMotionReduced],
  );
  useNavigationBarTheme(isDark);

  return (
    <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
      <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
      {/* PaperProvider resets animation.scale to 1 in any theme that it is given. */}
      <ThemeProvider theme={paperTheme}>{children}</ThemeProvider>
    </PaperProvider>
  );
}

/** The screens of an open session are dark in either theme. */
function useNavigationBarTheme(isThemeDark: boolean): void {
  const { device } = useAppContext();
  const hasOpenSession = useAtomValue(hasOpenSessionAtom);
  useEffect(
    () => device.setNavigationBarDark(isThemeDark || hasOpenSession),
    [device, isThemeDark, hasOpenSession],
  );
}
