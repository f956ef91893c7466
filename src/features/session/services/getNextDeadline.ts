import { resolveLocalDateTime } from "../../../core/time/localTime";
import {
  type AlarmSession,
  isSessionAudible,
  isSessionOpen,
} from "../../../models/session";
import {
  type ClockSnapshot,
  listPendingOccurrences,
} from "../../alarms/services/alarmOccurrences";
import type { EngineState } from "./engineState";
import {
  HEARTBEAT_INTERVAL_MS,
  MAX_DEFERRAL_MS,
  RING_WINDOW_MS,
} from "./ringSchedule";

/** Returns the next instant at which the clock alone changes the state, or Infinity. */
export function getNextDeadline(
  { alarms, session, testAlarmMs }: EngineState,
  { nowMs, getUtcOffsetMinutes }: ClockSnapshot,
): number {
  const deadlines = listPendingOccurrences(alarms, getUtcOffsetMinutes).map(
    ({ instantMs }) =>
      instantMs > nowMs ? instantMs : instantMs + MAX_DEFERRAL_MS,
  );
  for (const { skippedOccurrenceAt } of alarms) {
    const skippedMs = skippedOccurrenceAt
      ? resolveLocalDateTime(skippedOccurrenceAt, getUtcOffsetMinutes)
      : 0;
    if (skippedMs > nowMs) {
      deadlines.push(skippedMs);
    }
  }
  if (testAlarmMs !== null) {
    deadlines.push(testAlarmMs);
  }
  if (isSessionOpen(session)) {
    deadlines.push(getSessionDeadline(session));
  }
  if (isSessionAudible(session)) {
    deadlines.push(nowMs + HEARTBEAT_INTERVAL_MS);
  }
  return Math.min(...deadlines);
}

/** Returns when a Pro session rings again, or when a free one expires. */
export function getSessionDeadline({
  firedAt,
  nextReturnAt,
}: AlarmSession): number {
  return nextReturnAt === null
    ? Date.parse(firedAt) + RING_WINDOW_MS
    : Date.parse(nextReturnAt);
}
