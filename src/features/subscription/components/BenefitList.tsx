import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { AppIcon, type IconName } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import type { ProFeature } from "../../../models/entitlement";
import { SPACE } from "../../../theme/tokens";

const BENEFITS: { id: ProFeature; icon: IconName }[] = [
  { id: "returns", icon: "repeat" },
  { id: "topics", icon: "book-open-page-variant-outline" },
  { id: "hardLevel", icon: "signal-cellular-3" },
  { id: "questions", icon: "help-circle-outline" },
  { id: "streak", icon: "fire" },
  { id: "sleep", icon: "weather-night" },
];

interface BenefitListProps {
  /** Listed first and emphasized. */
  feature: ProFeature | null;
  isCompact: boolean;
}

export function BenefitList({ feature, isCompact }: BenefitListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const benefits = [
    ...BENEFITS.filter(({ id }) => id === feature),
    ...BENEFITS.filter(({ id }) => id !== feature),
  ];
  const regularVariant = isCompact ? "bodyMedium" : "bodyLarge";
  const emphasizedVariant = isCompact ? "labelLarge" : "titleSmall";

  return (
    <View role="list" style={{ gap: isCompact ? SPACE.xs : SPACE.md }}>
      {benefits.map(({ id, icon }) => (
        <View key={id} role="listitem" style={styles.row}>
          <AppIcon
            name={icon}
            size={isCompact ? 20 : 24}
            color={colors.primary}
          />
          <AppText
            variant={id === feature ? emphasizedVariant : regularVariant}
            tone={id === feature ? "primary" : "onSurface"}
            style={styles.text}
          >
            {t(`subscription.benefits.${id}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  text: { flex: 1 },
});
