import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { deviceLocaleAtom } from "../../../atoms/device";
import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import { DISPLAY_FONT_SCALE_LIMIT, SIZE, SPACE } from "../../../theme/tokens";
import { useDayLabel } from "../hooks/useDayLabel";
import { getMonth, getMonthWeeks } from "../services/calendarDates";
import type { DayStatus } from "../services/streak";
import { DayMarker } from "./DayMarker";
import { WeekdayLabels } from "./WeekdayLabels";

const STATUSES = ["firstRing", "solvedLater"] as const;

const NUMBER_TONES = {
  firstRing: "onPrimary",
  solvedLater: "onSurface",
  unsolved: "onSurfaceVariant",
} as const;

interface MonthGridProps {
  month: string;
  today: string;
  dayStatuses: Map<string, DayStatus>;
  /** Only a solved day can be pressed. */
  onDayPress?: (date: string) => void;
}

export function MonthGrid({
  month,
  today,
  dayStatuses,
  onDayPress,
}: MonthGridProps) {
  const { t } = useTranslation();
  const { firstWeekday } = useAtomValue(deviceLocaleAtom);
  const getDayLabel = useDayLabel(today);

  const renderDay = (date: string) => {
    if (getMonth(date) !== month) {
      return <View key={date} style={styles.cell} />;
    }
    const status = dayStatuses.get(date);
    return (
      <Touchable
        key={date}
        aria-label={getDayLabel(date, status)}
        disabled={status === undefined}
        onPress={() => onDayPress?.(date)}
        style={styles.cell}
      >
        <DayMarker status={status} diameter={35} isTinted={date === today}>
          <AppText
            variant={status || date === today ? "labelLarge" : "bodyMedium"}
            tone={NUMBER_TONES[status ?? "unsolved"]}
            maxFontSizeMultiplier={DISPLAY_FONT_SCALE_LIMIT}
          >
            {new Date(date).getUTCDate()}
          </AppText>
        </DayMarker>
      </Touchable>
    );
  };

  return (
    <View style={styles.grid}>
      <WeekdayLabels />
      {getMonthWeeks(month, firstWeekday).map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(renderDay)}
        </View>
      ))}
      <View aria-hidden style={styles.legend}>
        {STATUSES.map((status) => (
          <View key={status} style={styles.legendEntry}>
            <DayMarker status={status} diameter={10} />
            <AppText variant="bodySmall" tone="onSurfaceVariant">
              {t(`progress.calendar.${status}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 7 * (SIZE.touchTarget + 1),
    paddingBottom: SPACE.md,
  },
  week: { flexDirection: "row" },
  cell: {
    flex: 1,
    height: SIZE.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACE.lg,
  },
  legendEntry: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
});
