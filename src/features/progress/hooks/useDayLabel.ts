import { useTranslation } from "react-i18next";

import { useTimeFormat } from "../../../core/time/useTimeFormat";
import type { DayStatus } from "../services/streak";

/** Returns a function that builds a day's accessibility label. */
export function useDayLabel(today: string) {
  const { t } = useTranslation();
  const { formatDate } = useTimeFormat();
  return (date: string, status: DayStatus | undefined) =>
    [
      formatDate(date, "weekdayAndDay"),
      date === today && t("progress.calendar.today"),
      status && t(`progress.calendar.${status}`),
    ]
      .filter(Boolean)
      .join(", ");
}
