import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../../../core/time/durations";
import type { GetUtcOffsetMinutes } from "../../../core/time/localTime";
import type { Alarm } from "../../../models/alarm";
import type { SleepMode } from "../../../models/sleep";
import { listPendingOccurrences } from "../../alarms/services/alarmOccurrences";

const FADE_DURATION_MS = 10 * SECOND_MS;
const DURATIONS_MS = { "15m": 15 * MINUTE_MS, "60m": HOUR_MS };

export interface SleepTimer {
  mode: SleepMode;
  endMs: number;
  /** The alarm that an "untilAlarm" timer waits for. */
  alarm: Alarm | null;
}

/** With no alarm set, "untilAlarm" acts as "60m", so that a sound always ends. */
export function getSleepTimer(
  mode: SleepMode,
  startedAtMs: number,
  alarms: Alarm[],
  getUtcOffsetMinutes: GetUtcOffsetMinutes,
): SleepTimer {
  if (mode !== "untilAlarm") {
    return { mode, endMs: startedAtMs + DURATIONS_MS[mode], alarm: null };
  }
  const [occurrence] = listPendingOccurrences(alarms, getUtcOffsetMinutes);
  return occurrence
    ? { mode, endMs: occurrence.instantMs, alarm: occurrence.alarm }
    : getSleepTimer("60m", startedAtMs, alarms, getUtcOffsetMinutes);
}

/** Decreases linearly from 1 at endMs to 0 after FADE_DURATION_MS. */
export function getFadeGain(endMs: number, nowMs: number): number {
  return Math.min(Math.max(1 - (nowMs - endMs) / FADE_DURATION_MS, 0), 1);
}
