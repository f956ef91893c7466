import {
  configureFonts,
  DefaultTheme,
  type MD3Theme,
} from "react-native-paper";

import { DARK_COLORS, LIGHT_COLORS } from "./palette";
import { FONT } from "./tokens";

// Each weight is a family of its own, so a fontWeight would embolden it twice.
function defineFont(fontFamily: string, fontSize: number, lineHeight: number) {
  return {
    fontFamily,
    fontSize,
    lineHeight,
    fontWeight: "400",
    letterSpacing: 0,
  } as const;
}

const fonts = configureFonts({
  config: {
    displayLarge: defineFont(FONT.light, 112, 124),
    displayMedium: defineFont(FONT.light, 48, 56),
    displaySmall: defineFont(FONT.display, 48, 60),
    headlineLarge: defineFont(FONT.display, 32, 40),
    headlineMedium: defineFont(FONT.display, 28, 36),
    headlineSmall: defineFont(FONT.display, 24, 32),
    titleLarge: defineFont(FONT.display, 22, 28),
    titleMedium: defineFont(FONT.semiBold, 17, 24),
    titleSmall: defineFont(FONT.semiBold, 16, 22),
    bodyLarge: defineFont(FONT.regular, 16, 24),
    bodyMedium: defineFont(FONT.regular, 14, 20),
    bodySmall: defineFont(FONT.regular, 12, 16),
    labelLarge: defineFont(FONT.semiBold, 14, 20),
    labelMedium: defineFont(FONT.semiBold, 12, 16),
    labelSmall: defineFont(FONT.semiBold, 11, 16),
  },
});

// Paper's Babel plugin has no subpath for MD3DarkTheme, so importing it would bundle all of Paper.
function createTheme(isDark: boolean): MD3Theme {
  const palette = isDark ? DARK_COLORS : LIGHT_COLORS;
  const inverse = isDark ? LIGHT_COLORS : DARK_COLORS;
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: {
      ...fonts,
      default: { ...fonts.default, fontFamily: FONT.regular },
    },
    colors: {
      ...DefaultTheme.colors,
      ...palette,
      onBackground: palette.onSurface,
      onPrimaryContainer: palette.primary,
      onSecondaryContainer: palette.secondary,
      onErrorContainer: palette.onSurface,
      surfaceDisabled: palette.surfaceVariant,
      onSurfaceDisabled: palette.onSurfaceVariant,
      inverseSurface: inverse.surfaceVariant,
      inverseOnSurface: inverse.onSurface,
      inversePrimary: inverse.primary,
      elevation: {
        level0: "transparent",
        level1: palette.surface,
        level2: palette.surface,
        level3: palette.surfaceVariant,
        level4: palette.surfaceVariant,
        level5: palette.surfaceVariant,
      },
    },
  };
}

export const DARK_THEME = createTheme(true);
export const LIGHT_THEME = createTheme(false);
