import type { TopicField } from "../models/lesson";

export const DARK_COLORS = {
  background: "#0F1226",
  surface: "#191D38",
  surfaceVariant: "#252A4D",
  outline: "#8589B0",
  outlineVariant: "#353B63",
  onSurface: "#F3F0FA",
  onSurfaceVariant: "#AEB2D3",
  primary: "#FFB86B",
  onPrimary: "#3A1F00",
  primaryContainer: "#4A3320",
  secondary: "#C0BCFF",
  secondaryContainer: "#343A6B",
  tertiary: "#7FDDB8",
  error: "#FFB4AB",
  errorContainer: "#4D1F26",
};

export type Palette = typeof DARK_COLORS;

export const LIGHT_COLORS: Palette = {
  background: "#FBF7F1",
  surface: "#FFFFFF",
  surfaceVariant: "#F2EBE0",
  outline: "#7C7A8C",
  outlineVariant: "#E2D9CA",
  onSurface: "#1C1B2E",
  onSurfaceVariant: "#5B5A70",
  primary: "#A8480B",
  onPrimary: "#FFFFFF",
  primaryContainer: "#FFE2C4",
  secondary: "#4A47A3",
  secondaryContainer: "#E5E2FF",
  tertiary: "#1B6B4D",
  error: "#B3261E",
  errorContainer: "#FFE0DC",
};

export const LESSON_CARD_COLOR = "#FBF3E6";

/** For text and icons on the sky or on a field's colour, in both themes. */
export const ON_IMAGE_COLOR = "#FFFFFF";
export const ON_IMAGE_OVERLAY_COLOR = "#FFFFFF29";

export const FIELD_COLORS: Record<TopicField, string> = {
  languages: "#C2562F",
  code: "#3F63C8",
  science: "#1F8270",
  history: "#96662A",
  maths: "#7551C4",
  business: "#2A7796",
  arts: "#B8447A",
  geography: "#4C7F2E",
};

export const SUN_COLOR = "#FFE3B0";

/** Sky stops run from the top of the scene to its horizon, and hills from back to front. */
export const SCENE_COLORS = {
  dawn: {
    sky: [
      { offset: 0, color: "#141743" },
      { offset: 0.45, color: "#3D2C77" },
      { offset: 0.77, color: "#B2527F" },
      { offset: 1, color: "#FF9F62" },
    ],
    hills: ["#5B3A78", "#352761", "#1A173F"],
  },
  /** Dark down to the horizon, for banners with text across the sky. */
  night: {
    sky: [
      { offset: 0, color: "#1B1A4D" },
      { offset: 0.6, color: "#4D3080" },
      { offset: 1, color: "#A04C7F" },
    ],
    hills: ["#5B3A78", "#352761", "#1A173F"],
  },
  morning: {
    sky: [
      { offset: 0, color: "#3B3A9C" },
      { offset: 0.5, color: "#D8688A" },
      { offset: 1, color: "#FFC27A" },
    ],
    hills: ["#F0A070", "#F9D0A8", "#FBF7F1"],
  },
} as const;

/** The tile of each sleep sound, from its top to its bottom, in both themes. */
export const SLEEP_SOUND_GRADIENTS = {
  rain: ["#3D6BC0", "#22326E"],
  forest: ["#2F8463", "#17463C"],
  fireplace: ["#C9602F", "#6B2430"],
  ocean: ["#2289A3", "#164268"],
  fan: ["#6A6DB4", "#35356E"],
  "air-conditioner": ["#4B86A8", "#2B426B"],
  "brown-noise": ["#94673F", "#4C3028"],
  "white-noise": ["#7C7F99", "#424260"],
} as const;
