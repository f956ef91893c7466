import { StyleSheet, useWindowDimensions } from "react-native";

import { ListGroup } from "../../../components/ListGroup";
import { SurfaceCard } from "../../../components/SurfaceCard";
import { NARROW_WINDOW_WIDTH, SPACE } from "../../../theme/tokens";
import { getMonth } from "../services/calendarDates";
import type { ProgressOverview } from "../services/loadProgress";
import { MonthGrid } from "./MonthGrid";
import { MonthPicker } from "./MonthPicker";
import { StreakStatistics } from "./StreakStatistics";
import { TopicProgressRow } from "./TopicProgressRow";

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
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  // Gives each day the widest target that the window allows.
  fullWidth: { marginHorizontal: -SPACE.lg },
});
