import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { activeDifficultyAtom } from "../../../atoms/settings";
import { paywallRequestAtom } from "../../../atoms/subscription";
import { OptionCard, type SelectOption } from "../../../components/OptionCard";
import { useAppContext } from "../../../core/appContext";
import { showSaveError } from "../../../core/showSaveError";
import type { Difficulty } from "../../../models/lesson";
import { updateUserSettings } from "../../settings/services/userSettings";
import { useDifficultyOptions } from "../../topics/hooks/useLessonOptions";
import { OnboardingLayout } from "./OnboardingLayout";
import type { StepProps } from "./stepProps";

export function DifficultyStep(props: StepProps) {
  const context = useAppContext();
  const { t } = useTranslation();
  const difficulty = useAtomValue(activeDifficultyAtom);
  const openPaywall = useSetAtom(paywallRequestAtom);
  const options = useDifficultyOptions();

  const selectOption = ({ value, isLocked }: SelectOption<Difficulty>) => {
    const saveDifficulty = () =>
      updateUserSettings(context, { difficulty: value }).catch((error) =>
        showSaveError(context, error),
      );
    if (isLocked) {
      openPaywall({ feature: "hardLevel", onUnlocked: saveDifficulty });
    } else {
      saveDifficulty();
    }
  };

  return (
    <OnboardingLayout {...props} title={t("onboarding.difficulty.title")}>
      {options.map((option) => (
        <OptionCard
          key={option.value}
          option={option}
          isSelected={option.value === difficulty}
          onPress={() => selectOption(option)}
        />
      ))}
    </OnboardingLayout>
  );
}
