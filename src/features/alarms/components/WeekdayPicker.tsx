import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";

import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import { useTimeFormat } from "../../../core/time/useTimeFormat";
import {
  DISPLAY_FONT_SCALE_LIMIT,
  NARROW_WINDOW_WIDTH,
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
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;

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
            style={[styles.target, isNarrow && styles.wrappedTarget]}
          >
            <View
              style={[
                styles.shape,
                isNarrow ? styles.pill : styles.circle,
                { backgroundColor },
              ]}
            >
              <AppText
                variant="titleSmall"
                tone={isSelected ? "onPrimary" : "onSurfaceVariant"}
                maxFontSizeMultiplier={DISPLAY_FONT_SCALE_LIMIT}
                style={styles.name}
              >
                {formatWeekday(weekday, isNarrow ? "short" : "narrow")}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The targets reach into the margin, so that each is 48 dp wide in a 360 dp window.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    marginHorizontal: -SPACE.xs,
  },
  target: {
    width: "14.28%",
    alignItems: "center",
    justifyContent: "center",
    minHeight: SIZE.touchTarget,
  },
  wrappedTarget: { width: "24.9%" },
  shape: {
    width: "88%",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
  },
  circle: { maxWidth: SIZE.touchTarget, aspectRatio: 1 },
  pill: { height: SIZE.touchTarget - SPACE.sm },
  name: { textTransform: "capitalize" },
});
