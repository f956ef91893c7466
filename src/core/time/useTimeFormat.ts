import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";
import { parseISO } from "date-fns/parseISO";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceLocaleAtom } from "../../atoms/device";
import { useAppContext } from "../appContext";
import { getInterfaceLanguage } from "../i18n/createI18n";
import { type TimeOfDay, toLocalDate, toTimeOfDay } from "./localTime";
import { formatTimeOfDay, getTimeParts } from "./timeFormat";

const DATE_LOCALES = { en: enGB, es, fr };

/** A Sunday, so that adding a weekday number to it gives that weekday. */
const REFERENCE_SUNDAY = { year: 2023, monthIndex: 0, day: 1 };

const WEEKDAY_PATTERNS = { narrow: "EEEEE", short: "EEE", long: "EEEE" };

/** Formats times and dates in the phone's language, clock format and time zone. */
export function useTimeFormat() {
  const { t } = useTranslation();
  const { getUtcOffsetMinutes } = useAppContext().clock;
  const deviceLocale = useAtomValue(deviceLocaleAtom);
  const { uses24HourClock, firstWeekday } = deviceLocale;
  const locale = DATE_LOCALES[getInterfaceLanguage(deviceLocale)];

  return {
    uses24HourClock,
    /** The seven weekday numbers, from the locale's first weekday. */
    orderedWeekdays: Array.from(
      { length: 7 },
      (_, index) => (firstWeekday + index) % 7,
    ),
    getTimeOfDay: (instantMs: number) =>
      toTimeOfDay(instantMs, getUtcOffsetMinutes),
    getLocalDate: (instantMs: number) =>
      toLocalDate(instantMs, getUtcOffsetMinutes),
    getTimeParts: (time: TimeOfDay) => getTimeParts(time, uses24HourClock, t),
    formatTime: (time: TimeOfDay) => formatTimeOfDay(time, uses24HourClock, t),
    /** date is YYYY-MM-DD. style names a pattern in the common.dateFormats texts. */
    formatDate: (date: string, style: "weekdayAndDay" | "day" | "month") =>
      format(parseISO(date), t(`common.dateFormats.${style}`), { locale }),
    formatWeekday: (weekday: number, width: keyof typeof WEEKDAY_PATTERNS) => {
      const { year, monthIndex, day } = REFERENCE_SUNDAY;
      return format(
        new Date(year, monthIndex, day + weekday),
        WEEKDAY_PATTERNS[width],
        { locale },
      );
    },
  };
}
