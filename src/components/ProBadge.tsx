import { useTranslation } from "react-i18next";
import { useTheme } from "react-native-paper";

import { Pill } from "./Pill";

export function ProBadge() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Pill
      icon="lock"
      text={t("common.pro")}
      color={colors.primary}
      backgroundColor={colors.primaryContainer}
    />
  );
}
