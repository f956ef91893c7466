import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ListGroup } from "../../../components/ListGroup";
import { SurfaceCard } from "../../../components/SurfaceCard";
import { NARROW_WINDOW_WIDTH, SIZE, SPACE } from "../../../theme/tokens";
import { getMonth } from "../services/calendarDates";
import type { ProgressOverview } from "../services/loadProgress";
import { MonthGrid } from "./MonthGrid";
import { MonthPicker } from "./MonthPicker";
import { StreakStatistics } from "./StreakStatistics";
import { TopicProgressRow } from "./TopicProgressRow";

/** Seven touch targets between the usual screen margins. */
const MIN_WIDTH_FOR_MARGINS = 7 * SIZE.touchTarget + 2 * SPACE.lg;

interface ProgressCardsProps {
  overview: ProgressOverview;
  today: string;
  onMonthChange?: (month: string) => void;
  onDayPress?: (date: string) => void;
}

export function ProgressCards({
  overview: { streaks, month, dayStatuses, firstRecordDate, topics },
  today,
  onMonthChange,
  onDayPress,
}: ProgressCardsProps) {
  const { width } = useWindowDimensions();
  const isNarrow = width < NARROW_WINDOW_WIDTH;
  const needsWidening =
    onDayPress && !isNarrow && width < MIN_WIDTH_FOR_MARGINS;
  return (
    <View style={[styles.cards, needsWidening && styles.wide]}>
      <StreakStatistics streaks={streaks} />
      <SurfaceCard style={isNarrow && styles.fullWidth}>
        <MonthPicker
          month={month}
          firstMonth={getMonth(firstRecordDate ?? today)}
          lastMonth={getMonth(today)}
          onChange={(newMonth) => onMonthChange?.(newMonth)}
        />
        <MonthGrid
          month={month}
          today={today}
          dayStatuses={dayStatuses}
          onDayPress={onDayPress}
        />
      </SurfaceCard>
      <ListGroup>
        {topics.map((topic) => (
          <TopicProgressRow key={topic.topicId} {...topic} />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.md },
  // Makes each day 48 dp wide in a 360 dp window.
  wide: { marginHorizontal: -SPACE.xs },
  // Gives each day the widest target that a narrower window allows.
  fullWidth: { marginHorizontal: -SPACE.lg, borderRadius: 0 },
});
