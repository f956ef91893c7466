import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { Pill } from "../../../components/Pill";
import { SurfaceCard } from "../../../components/SurfaceCard";
import { SPACE } from "../../../theme/tokens";
import { useToday } from "../hooks/useToday";
import { createSampleProgress } from "../services/sampleProgress";
import { ProgressCards } from "./ProgressCards";

export function LockedPreview() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  return (
    <>
      <SurfaceCard style={styles.offer}>
        <View style={styles.titleRow}>
          <AppIcon name="lock" size={22} color={colors.primary} />
          <AppText role="heading" variant="titleMedium" style={styles.title}>
            {t("progress.locked.title")}
          </AppText>
        </View>
        <AppText variant="bodyMedium" tone="onSurfaceVariant">
          {t("progress.locked.message")}
        </AppText>
      </SurfaceCard>
      <View style={styles.sampleLabel}>
        <Pill
          icon="eye-outline"
          text={t("progress.locked.sample")}
          color={colors.secondary}
          backgroundColor={colors.secondaryContainer}
        />
      </View>
      <View aria-hidden style={styles.sample}>
        <ProgressCards overview={createSampleProgress(today)} today={today} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  offer: { gap: SPACE.xs, padding: SPACE.lg },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  title: { flex: 1 },
  sampleLabel: { flexDirection: "row", justifyContent: "center" },
  sample: { opacity: 0.5, pointerEvents: "none" },
});
