import type { SchedulerKind } from "../../../core/platform/triggerScheduler";
import type { Alarm } from "../../../models/alarm";
import type { EntitlementLimits } from "../../../models/entitlement";
import type { AlarmSession } from "../../../models/session";
import type {
  ClockSnapshot,
  Occurrence,
} from "../../alarms/services/alarmOccurrences";
import type { RingSchedule } from "./ringSchedule";

/** The stored state from which every ring and trigger is derived. */
export interface EngineState {
  alarms: Alarm[];
  session: AlarmSession | null;
  testAlarmMs: number | null;
}

/** The facts outside EngineState, fixed for one reconciliation. */
export interface EngineEnvironment extends ClockSnapshot {
  limits: EntitlementLimits;
  schedulerKind: SchedulerKind;
}

export function getOccurrenceSchedule(
  { alarm, instantMs }: Occurrence,
  { limits, schedulerKind }: EngineEnvironment,
): RingSchedule {
  return {
    startMs: instantMs,
    returnMinutes: limits.canReturn ? alarm.returnMinutes : null,
    schedulerKind,
  };
}

/** Returns the schedule that starts at the session's next return, if it has one. */
export function getReturnSchedule(
  { nextReturnAt, returnMinutes }: AlarmSession,
  { schedulerKind }: EngineEnvironment,
): RingSchedule | null {
  return nextReturnAt === null
    ? null
    : { startMs: Date.parse(nextReturnAt), returnMinutes, schedulerKind };
}
