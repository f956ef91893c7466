import { MINUTE_MS } from "../../../core/time/durations";
import type { AlarmSession } from "../../../models/session";
import { type EngineEnvironment, getReturnSchedule } from "./engineState";
import { getSessionDeadline } from "./getNextDeadline";
import type { SessionEvent } from "./reduceSession";
import {
  countFiredReturns,
  HEARTBEAT_INTERVAL_MS,
  IDLE_TIMEOUT_MS,
} from "./ringSchedule";

export interface RingActivity {
  /** True while the app plays the ring or shows it in the foreground. */
  isHandledByApp: boolean;
  /** The start of the ring or the last touch, whichever is later. */
  lastActivityMs: number;
}

/** Returns the event that the passage of time causes in an open session. */
export function getDueSessionEvent(
  session: AlarmSession,
  activity: RingActivity | null,
  environment: EngineEnvironment,
): SessionEvent | null {
  const { nowMs, schedulerKind } = environment;
  const schedule = getReturnSchedule(session, environment);

  if (schedule === null || schedule.returnMinutes === null) {
    return nowMs >= getSessionDeadline(session) ? { type: "expired" } : null;
  }
  const isIdle =
    activity !== null && nowMs - activity.lastActivityMs >= IDLE_TIMEOUT_MS;
  if (nowMs >= schedule.startMs) {
    // An AlarmKit alert rings on while the app is suspended and has no heartbeat.
    const isStillRinging =
      schedulerKind === "alarmKit" && activity !== null && !isIdle;
    return isStillRinging
      ? { type: "returnPostponed" }
      : {
          type: "returnFired",
          returnCount: 1 + countFiredReturns(schedule, nowMs),
        };
  }
  if (isIdle) {
    return { type: "silenced" };
  }

  const postponedAtMs = schedule.startMs - schedule.returnMinutes * MINUTE_MS;
  const isHeartbeatDue =
    activity?.isHandledByApp && nowMs >= postponedAtMs + HEARTBEAT_INTERVAL_MS;
  const hasClockMovedBack = nowMs < postponedAtMs;
  return isHeartbeatDue || hasClockMovedBack
    ? { type: "returnPostponed" }
    : null;
}
