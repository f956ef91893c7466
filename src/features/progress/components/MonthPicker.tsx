import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { IconAction } from "../../../components/IconAction";
import { OptionSheet } from "../../../components/OptionSheet";
import { Touchable } from "../../../components/Touchable";
import { useTimeFormat } from "../../../core/time/useTimeFormat";
import { SIZE, SPACE } from "../../../theme/tokens";
import { addMonths } from "../services/calendarDates";

interface MonthPickerProps {
  month: string;
  firstMonth: string;
  lastMonth: string;
  onChange: (month: string) => void;
}

function getYear(month: string): number {
  return new Date(month).getUTCFullYear();
}

/** Steps through the months. A history of more than a year also offers a list of years. */
export function MonthPicker({
  month,
  firstMonth,
  lastMonth,
  onChange,
}: MonthPickerProps) {
  const { t } = useTranslation();
  const { formatDate } = useTimeFormat();
  const [isChoosingYear, setIsChoosingYear] = useState(false);

  const years = Array.from(
    { length: getYear(lastMonth) - getYear(firstMonth) + 1 },
    (_, index) => getYear(lastMonth) - index,
  );
  const showMonth = (newMonth: string) => {
    onChange(newMonth);
    AccessibilityInfo.announceForAccessibility(
      formatDate(`${newMonth}-01`, "month"),
    );
  };
  const selectYear = (year: number) => {
    const targetMonth = addMonths(month, 12 * (year - getYear(month)));
    const boundedMonth = targetMonth < firstMonth ? firstMonth : targetMonth;
    showMonth(boundedMonth > lastMonth ? lastMonth : boundedMonth);
    setIsChoosingYear(false);
  };
  const monthName = formatDate(`${month}-01`, "month");
  const title = (
    <AppText variant="titleSmall" style={styles.titleText}>
      {monthName.charAt(0).toUpperCase() + monthName.slice(1)}
    </AppText>
  );

  return (
    <View style={styles.header}>
      <IconAction
        icon="chevron-left"
        label={t("progress.calendar.previousMonth")}
        isDisabled={month <= firstMonth}
        onPress={() => showMonth(addMonths(month, -1))}
      />
      {addMonths(firstMonth, 12) <= lastMonth ? (
        <Touchable
          aria-label={`${monthName}, ${t("progress.calendar.chooseYear")}`}
          onPress={() => setIsChoosingYear(true)}
          style={styles.title}
        >
          {title}
          <AppIcon name="menu-down" />
        </Touchable>
      ) : (
        <View style={styles.title}>{title}</View>
      )}
      <IconAction
        icon="chevron-right"
        label={t("progress.calendar.nextMonth")}
        isDisabled={month >= lastMonth}
        onPress={() => showMonth(addMonths(month, 1))}
      />
      {isChoosingYear && (
        <OptionSheet
          title={t("progress.calendar.chooseYear")}
          options={years.map((year) => ({ value: year, label: String(year) }))}
          selectedValue={getYear(month)}
          onSelect={selectYear}
          onClose={() => setIsChoosingYear(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", padding: SPACE.xs },
  title: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    minHeight: SIZE.touchTarget,
  },
  titleText: {
    flexShrink: 1,
    textAlign: "center",
  },
});
