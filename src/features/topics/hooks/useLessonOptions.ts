import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { limitsAtom } from "../../../atoms/subscription";
import type { SelectOption } from "../../../components/OptionCard";
import {
  DIFFICULTIES,
  type Difficulty,
  LESSON_LANGUAGES,
  type LessonLanguage,
} from "../../../models/lesson";

/** Each language is listed under its own name, whatever the interface language. */
const LANGUAGE_NAMES: Record<LessonLanguage, string> = {
  en: "English",
  es: "Español",
  fr: "Français",
};

export function useLanguageOptions(): SelectOption<LessonLanguage>[] {
  return LESSON_LANGUAGES.map((value) => ({
    value,
    label: LANGUAGE_NAMES[value],
  }));
}

export function useDifficultyOptions(): SelectOption<Difficulty>[] {
  const { t } = useTranslation();
  const { canUseHardLevel } = useAtomValue(limitsAtom);
  return DIFFICULTIES.map((value) => ({
    value,
    label: t(`topics.levels.${value}.label`),
    description: t(`topics.levels.${value}.description`),
    isLocked: value === "hard" && !canUseHardLevel,
  }));
}
