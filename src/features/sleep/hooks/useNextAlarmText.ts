import { useAtomValue } from "jotai";

import { alarmListAtom } from "../../../atoms/alarms";
import { useAppContext } from "../../../core/appContext";
import { getLocalWeekday, toLocalDateTime } from "../../../core/time/localTime";
import { useTimeFormat } from "../../../core/time/useTimeFormat";
import { listPendingOccurrences } from "../../alarms/services/alarmOccurrences";

/** Returns the next alarm as "Tue 07:00 · Work", or null if no alarm is set. */
export function useNextAlarmText(): string | null {
  const { getUtcOffsetMinutes } = useAppContext().clock;
  const { formatTime, formatWeekday } = useTimeFormat();
  const alarms = useAtomValue(alarmListAtom);

  const [occurrence] = listPendingOccurrences(alarms, getUtcOffsetMinutes);
  if (occurrence === undefined) {
    return null;
  }
  const { alarm, instantMs } = occurrence;
  const weekday = getLocalWeekday(
    toLocalDateTime(instantMs, getUtcOffsetMinutes),
  );
  const time = `${formatWeekday(weekday, "short")} ${formatTime(alarm)}`;
  return [time, alarm.label].filter(Boolean).join(" · ");
}
