import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { lessonLanguageAtom } from "../../../atoms/topics";
import { OptionCard } from "../../../components/OptionCard";
import { Overline } from "../../../components/Overline";
import { useAppContext } from "../../../core/appContext";
import { showSaveError } from "../../../core/showSaveError";
import { SPACE } from "../../../theme/tokens";
import { updateUserSettings } from "../../settings/services/userSettings";
import { useLanguageOptions } from "../../topics/hooks/useLessonOptions";
import { OnboardingLayout } from "./OnboardingLayout";
import type { StepProps } from "./stepProps";

export function LanguageStep(props: StepProps) {
  const context = useAppContext();
  const { t } = useTranslation();
  const explainLang = useAtomValue(lessonLanguageAtom);
  const options = useLanguageOptions();

  return (
    <OnboardingLayout
      {...props}
      title={t("onboarding.language.title")}
      message={t("onboarding.language.message")}
    >
      <Overline role="heading" style={styles.label}>
        {t("onboarding.language.label")}
      </Overline>
      {options.map((option) => (
        <OptionCard
          key={option.value}
          option={option}
          isSelected={option.value === explainLang}
          onPress={() =>
            updateUserSettings(context, { explainLang: option.value }).catch(
              (error) => showSaveError(context, error),
            )
          }
        />
      ))}
    </OnboardingLayout>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACE.xs },
});
