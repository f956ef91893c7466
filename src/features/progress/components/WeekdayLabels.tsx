import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { useTimeFormat } from "../../../core/time/useTimeFormat";

/** Seven equal columns. Hidden from screen readers, since each day names its weekday. */
export function WeekdayLabels() {
  const { formatWeekday, orderedWeekdays } = useTimeFormat();
  return (
    <View aria-hidden style={styles.row}>
      {orderedWeekdays.map((weekday) => (
        <AppText
          key={weekday}
          variant="bodySmall"
          tone="onSurfaceVariant"
          style={styles.label}
        >
          {formatWeekday(weekday, "narrow")}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  label: { flex: 1, textAlign: "center", textTransform: "uppercase" },
});
