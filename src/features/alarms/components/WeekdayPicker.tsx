import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import { useTimeFormat } from "../../../core/time/useTimeFormat";
import {
  DISPLAY_FONT_SCALE_LIMIT,
  RADIUS,
  SIZE,
  SPACE,
} from "../../../theme/tokens";

interface WeekdayPickerProps {
  weekdays: number[];
  /** Receives the weekdays in ascending order. */
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps) {
  const { colors } = useTheme();
  const { formatWeekday, orderedWeekdays } = useTimeFormat();

  return (
    <View style={styles.row}>
      {orderedWeekdays.map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        const toggledWeekdays = isSelected
          ? weekdays.filter((other) => other !== weekday)
          : [...weekdays, weekday].sort();
        const backgroundColor = isSelected ? colors.primary : colors.surface;
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, "long")}
            aria-checked={isSelected}
            onPress={() => onChange(toggledWeekdays)}
            style={styles.target}
          >
            <View style={[styles.circle, { backgroundColor }]}>
              <AppText
                variant="titleSmall"
                tone={isSelected ? "onPrimary" : "onSurfaceVariant"}
                maxFontSizeMultiplier={DISPLAY_FONT_SCALE_LIMIT}
                style={styles.initial}
              >
                {formatWeekday(weekday, "narrow")}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The targets touch each other and reach into the margin, to fit a narrow phone.
  row: { flexDirection: "row", marginHorizontal: -SPACE.xs },
  target: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: SIZE.touchTarget,
  },
  circle: {
    width: "88%",
    maxWidth: SIZE.touchTarget,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
  },
  initial: { textTransform: "uppercase" },
});
