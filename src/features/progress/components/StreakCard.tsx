import { useAtomValue } from "jotai";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { deviceLocaleAtom } from "../../../atoms/device";
import { limitsAtom } from "../../../atoms/subscription";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { SurfaceCard } from "../../../components/SurfaceCard";
import { type AppContext, useAppContext } from "../../../core/appContext";
import { selectDayRecordsBetween } from "../../../core/database/historyQueries";
import { runReported } from "../../../core/runReported";
import { useLoadedValue } from "../../../core/useLoadedValue";
import { SPACE } from "../../../theme/tokens";
import { reconcileAlarms } from "../../session/services/reconcileAlarms";
import { useDayLabel } from "../hooks/useDayLabel";
import { useToday } from "../hooks/useToday";
import { getWeekDates, getWeekStart } from "../services/calendarDates";
import { loadStreaks } from "../services/loadStreaks";
import { getDayStatuses } from "../services/streak";
import { DayMarker } from "./DayMarker";
import { WeekdayLabels } from "./WeekdayLabels";

async function loadWeek(context: AppContext, weekStart: string, today: string) {
  // The engine publishes a solved session before it commits the day record.
  await reconcileAlarms(context);
  const [streaks, records] = await Promise.all([
    loadStreaks(context, today),
    selectDayRecordsBetween(context.sqlDriver, weekStart, today),
  ]);
  return { streak: streaks.current, dayStatuses: getDayStatuses(records) };
}

/** The current streak and this week. Renders nothing without Pro, or if the history is unreadable. */
export function StreakCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const context = useAppContext();
  const { canViewStreak } = useAtomValue(limitsAtom);
  const { firstWeekday } = useAtomValue(deviceLocaleAtom);
  const today = useToday();
  const getDayLabel = useDayLabel(today);
  const weekStart = getWeekStart(today, firstWeekday);
  const load = useCallback(
    () =>
      runReported(context, "load streak", () =>
        loadWeek(context, weekStart, today),
      ),
    [context, weekStart, today],
  );
  const week = useLoadedValue(load, canViewStreak).value;

  if (!canViewStreak || week === undefined) {
    return null;
  }
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.header}>
        <AppIcon name="fire" color={colors.primary} />
        <AppText role="heading" variant="titleSmall" style={styles.title}>
          {week.streak > 0
            ? t("progress.streakLength", { count: week.streak })
            : t("progress.noStreak")}
        </AppText>
      </View>
      <View style={styles.week}>
        {getWeekDates(weekStart).map((date) => {
          const status = week.dayStatuses.get(date);
          return (
            <View
              key={date}
              accessible
              aria-label={getDayLabel(date, status)}
              style={styles.day}
            >
              <DayMarker status={status} diameter={34} isTinted>
                {status === "firstRing" && (
                  <AppIcon name="check" size={20} color={colors.onPrimary} />
                )}
              </DayMarker>
            </View>
          );
        })}
      </View>
      <WeekdayLabels />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.lg },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
  },
  title: { flex: 1 },
  week: { flexDirection: "row", marginTop: SPACE.md, marginBottom: SPACE.xs },
  day: { flex: 1, alignItems: "center" },
});
