import { useTranslation } from "react-i18next";

import { useTimeFormat } from "../../../core/time/useTimeFormat";
import type { Alarm } from "../../../models/alarm";

const NAMED_WEEKDAY_SETS = [
  { name: "once", weekdays: [] },
  { name: "weekdays", weekdays: [1, 2, 3, 4, 5] },
  { name: "weekends", weekdays: [0, 6] },
  { name: "everyDay", weekdays: [0, 1, 2, 3, 4, 5, 6] },
] as const;

export function useAlarmFormat() {
  const { t } = useTranslation();
  const { formatTime, formatWeekday, orderedWeekdays } = useTimeFormat();

  const formatWeekdays = (weekdays: number[]) => {
    const namedSet = NAMED_WEEKDAY_SETS.find(
      (set) => set.weekdays.join() === weekdays.join(),
    );
    return namedSet
      ? t(`alarms.repeat.${namedSet.name}`)
      : orderedWeekdays
          .filter((weekday) => weekdays.includes(weekday))
          .map((weekday) => formatWeekday(weekday, "short"))
          .join(", ");
  };
  /** Returns "Work · Weekdays". */
  const formatDetails = ({ label, weekdays }: Alarm) =>
    [label, formatWeekdays(weekdays)].filter(Boolean).join(" · ");

  return {
    formatDetails,
    /** Returns "6:30 AM · Work · Weekdays", which tells the alarm from any other. */
    formatName: (alarm: Alarm) =>
      `${formatTime(alarm)} · ${formatDetails(alarm)}`,
  };
}
