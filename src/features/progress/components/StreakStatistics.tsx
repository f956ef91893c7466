import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { SurfaceCard } from "../../../components/SurfaceCard";
import { NARROW_WINDOW_WIDTH, SPACE } from "../../../theme/tokens";
import type { Streaks } from "../services/streak";

const STATISTICS = [
  { kind: "current", icon: "fire" },
  { kind: "best", icon: "trophy-outline" },
] as const;

interface StreakStatisticsProps {
  streaks: Streaks;
}

export function StreakStatistics({ streaks }: StreakStatisticsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <View style={styles.row}>
      {STATISTICS.map(({ kind, icon }) => {
        const name = t(`progress.${kind}Streak`);
        const count = streaks[kind];
        return (
          <SurfaceCard
            key={kind}
            accessible
            aria-label={t("progress.streakLabel", { name, count })}
            style={styles.card}
          >
            <AppIcon
              name={icon}
              size={isNarrow ? 22 : 30}
              color={colors.primary}
            />
            <View style={styles.texts}>
              <AppText variant="headlineMedium">{count}</AppText>
              <AppText
                variant={isNarrow ? "bodySmall" : "bodyMedium"}
                tone="onSurfaceVariant"
              >
                {name}
              </AppText>
            </View>
          </SurfaceCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The cards stack when their labels do not fit side by side.
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.md },
  card: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minWidth: "47%",
    padding: SPACE.md,
  },
  texts: { flexShrink: 1 },
});
