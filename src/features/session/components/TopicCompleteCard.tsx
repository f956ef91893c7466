import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { LandingScreen } from "../../../atoms/navigation";
import { ActionButton } from "../../../components/ActionButton";
import { AppText } from "../../../components/AppText";
import { SurfaceCard } from "../../../components/SurfaceCard";
import { SPACE } from "../../../theme/tokens";

interface TopicCompleteCardProps {
  onOpen: (screen: LandingScreen) => void;
}

export function TopicCompleteCard({ onOpen }: TopicCompleteCardProps) {
  const { t } = useTranslation();
  return (
    <SurfaceCard style={styles.card}>
      <AppText role="heading" variant="titleMedium" tone="tertiary">
        {t("session.lesson.topicComplete")}
      </AppText>
      <AppText variant="bodyMedium" tone="onSurfaceVariant">
        {t("session.solved.topicComplete")}
      </AppText>
      <View style={styles.actions}>
        <ActionButton
          kind="text"
          label={t("session.solved.changeLevel")}
          onPress={() => onOpen("settings")}
        />
        <ActionButton
          kind="text"
          label={t("session.solved.changeTopic")}
          onPress={() => onOpen("topics")}
        />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.xs,
    padding: SPACE.lg + SPACE.xs,
    paddingBottom: SPACE.xs,
  },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginHorizontal: -SPACE.md,
  },
});
