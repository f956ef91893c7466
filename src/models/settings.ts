import type { Difficulty, LessonLanguage } from "./lesson";

export const THEME_PREFERENCES = ["system", "dark", "light"] as const;

export interface UserSettings {
  explainLang: LessonLanguage;
  difficulty: Difficulty;
  /** From 0 to 1. */
  sleepVolume: number;
  theme: (typeof THEME_PREFERENCES)[number];
  hasCompletedOnboarding: boolean;
}

export const DEFAULT_USER_SETTINGS: UserSettings = {
  explainLang: "en",
  difficulty: "easy",
  sleepVolume: 0.6,
  theme: "system",
  hasCompletedOnboarding: false,
};
