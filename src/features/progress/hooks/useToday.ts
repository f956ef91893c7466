import { useEffect, useState } from "react";

import { useAppContext } from "../../../core/appContext";
import type { Clock } from "../../../core/platform/dependencies";
import {
  resolveLocalDateTime,
  toLocalDate,
} from "../../../core/time/localTime";
import { addDays } from "../services/calendarDates";

function getToday(clock: Clock): string {
  return toLocalDate(clock.getNowMs(), clock.getUtcOffsetMinutes);
}

/** Returns the local date. It re-renders only when that date changes. */
export function useToday(): string {
  const { clock, device } = useAppContext();
  const [today, setToday] = useState(() => getToday(clock));

  useEffect(() => {
    const startMidnightTimer = () => {
      const midnightMs = resolveLocalDateTime(
        `${addDays(getToday(clock), 1)}T00:00`,
        clock.getUtcOffsetMinutes,
      );
      return clock.startTimer(midnightMs - clock.getNowMs(), refreshToday);
    };
    const refreshToday = async () => {
      cancelTimer();
      cancelTimer = startMidnightTimer();
      setToday(getToday(clock));
    };
    let cancelTimer = startMidnightTimer();
    const unsubscribe = device.subscribe(refreshToday);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [clock, device]);

  return today;
}
