import type { AlarmSchedule } from "../../models/alarm";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "./durations";
import {
  type GetUtcOffsetMinutes,
  resolveWallClockMs,
  toWallClockMs,
} from "./localTime";

/** Returns the first instant of the schedule that is strictly after afterMs. */
export function getNextOccurrence(
  { hour, minute, weekdays }: AlarmSchedule,
  afterMs: number,
  getUtcOffsetMinutes: GetUtcOffsetMinutes,
): number {
  const today = Math.floor(
    toWallClockMs(afterMs, getUtcOffsetMinutes) / DAY_MS,
  );

  // Starts a day early, because a DST gap can shift yesterday's time into today.
  for (let day = today - 1; day <= today + 7; day += 1) {
    const wallClockMs = day * DAY_MS + hour * HOUR_MS + minute * MINUTE_MS;
    const weekday = new Date(wallClockMs).getUTCDay();
    if (weekdays.length === 0 || weekdays.includes(weekday)) {
      const instantMs = resolveWallClockMs(wallClockMs, getUtcOffsetMinutes);
      if (instantMs > afterMs) {
        return instantMs;
      }
    }
  }
  throw new RangeError(`weekdays must be from 0 to 6, got [${weekdays}]`);
}
