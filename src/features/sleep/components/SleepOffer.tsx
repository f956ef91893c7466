import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { SunriseScene } from "../../../components/SunriseScene";
import { SurfaceCard } from "../../../components/SurfaceCard";
import { SPACE } from "../../../theme/tokens";

/** Takes the place of the remaining-time ring for a free user. */
export function SleepOffer() {
  const { t } = useTranslation();
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.scene}>
        <SunriseScene time="night" sunX={76} sunY={38} sunDiameter={32} />
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="titleLarge">
          {t("sleep.offer.title")}
        </AppText>
        <AppText variant="bodyMedium" tone="onSurfaceVariant">
          {t("sleep.offer.message")}
        </AppText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  scene: { flexGrow: 1, minHeight: 72 },
  texts: { gap: SPACE.xs, padding: SPACE.lg },
});
