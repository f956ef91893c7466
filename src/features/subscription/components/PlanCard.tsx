import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { getSelectionColors } from "../../../components/OptionCard";
import { Touchable } from "../../../components/Touchable";
import type { Plan } from "../../../core/platform/billing";
import { RADIUS, SPACE } from "../../../theme/tokens";

interface PlanCardProps {
  plan: Plan;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanCard({
  plan,
  isSelected,
  isDisabled,
  onPress,
}: PlanCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, getSelectionColors(colors, isSelected)]}
    >
      <View style={styles.header}>
        <AppText variant="titleSmall">
          {t(`subscription.plans.${plan.period}.name`)}
        </AppText>
        <AppIcon
          name={isSelected ? "check-circle" : "circle-outline"}
          size={20}
          color={isSelected ? colors.primary : colors.outline}
        />
      </View>
      <AppText variant="headlineSmall">{plan.price}</AppText>
      <AppText variant="bodyMedium" tone="onSurfaceVariant">
        {t(`subscription.plans.${plan.period}.period`)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minWidth: "45%",
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.xs,
  },
});
