import { Platform } from "react-native";

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = {
  icon: 12,
  control: 18,
  card: 24,
  lessonCard: 32,
  full: 999,
} as const;

export const SIZE = { touchTarget: 48, button: 56, largeButton: 72 } as const;

export const FONT = {
  display: "Fraunces-SemiBold",
  light: "Figtree-Light",
  regular: "Figtree-Regular",
  semiBold: "Figtree-SemiBold",
  code: Platform.select({ ios: "Menlo", default: "monospace" }),
} as const;

/** Caps the system's font scale for text that is large already or has a fixed box. */
export const DISPLAY_FONT_SCALE_LIMIT = 1.3;

export const PRESSED_OPACITY = 0.7;
export const BACKDROP_OPACITY = 0.6;

/** Below this window height, large text takes a smaller size. */
export const COMPACT_WINDOW_HEIGHT = 700;

/** Below this window width, seven touch targets do not fit in a row. */
export const NARROW_WINDOW_WIDTH = 360;
