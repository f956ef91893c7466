import {
  getLocalWeekday,
  toLocalDateTime,
  toTimeOfDay,
} from "../../../core/time/localTime";
import { getNextOccurrence } from "../../../core/time/occurrence";
import type { Alarm } from "../../../models/alarm";
import {
  getNextRingTime,
  listPendingOccurrences,
} from "../../alarms/services/alarmOccurrences";
import type { EngineEnvironment } from "./engineState";
import {
  type PlannedTrigger,
  planOccurrence,
  planWallClock,
} from "./plannedTrigger";
import { MAX_DEFERRAL_MS } from "./ringSchedule";

/** For how many weeks timestamps stand in for a weekday with an excluded occurrence. */
const ALARM_KIT_SKIP_WEEK_COUNT = 4;

/** Returns one wall-clock schedule per enabled alarm, which never runs out. */
export function planAlarmKitSchedules(
  alarms: Alarm[],
  environment: EngineEnvironment,
): PlannedTrigger[] {
  const { nowMs, getUtcOffsetMinutes } = environment;
  return listPendingOccurrences(alarms, getUtcOffsetMinutes).flatMap(
    ({ alarm, instantMs }) => {
      const triggers = planAlarmKitSchedule(alarm, environment);
      if (instantMs > nowMs) {
        return triggers;
      }
      // It waits for a lesson. A new one-time schedule would ring tomorrow as well.
      return [
        planOccurrence({ alarm, instantMs: instantMs + MAX_DEFERRAL_MS }),
        ...(alarm.weekdays.length > 0 ? triggers : []),
      ];
    },
  );
}

/**
 * Makes a return of a future occurrence follow the time zone, as the occurrence does.
 * It stays a timestamp if every wall-clock schedule would fire on an earlier day.
 */
export function convertToWallClock(
  trigger: PlannedTrigger,
  { nowMs, getUtcOffsetMinutes }: EngineEnvironment,
): PlannedTrigger {
  if (trigger.timing.type !== "timestamp") {
    return trigger;
  }
  const { fireAtMs } = trigger.timing;
  const time = toTimeOfDay(fireAtMs, getUtcOffsetMinutes);
  const weekday = getLocalWeekday(
    toLocalDateTime(fireAtMs, getUtcOffsetMinutes),
  );
  const schedule = [
    { ...time, weekdays: [] },
    { ...time, weekdays: [weekday] },
  ].find(
    (candidate) =>
      getNextOccurrence(candidate, nowMs, getUtcOffsetMinutes) === fireAtMs,
  );
  return schedule
    ? { ...trigger, timing: { type: "wallClock", schedule } }
    : trigger;
}

function planAlarmKitSchedule(
  alarm: Alarm,
  environment: EngineEnvironment,
): PlannedTrigger[] {
  const excludedWeekdays = listExcludedWeekdays(alarm, environment);
  if (excludedWeekdays.length === 0) {
    return [planWallClock(alarm, alarm.weekdays)];
  }
  if (alarm.weekdays.length === 0) {
    return planTimestamps(alarm, 1, environment);
  }
  // A wall-clock schedule cannot leave out one date, so it leaves out the weekday.
  const isExcluded = (weekday: number) => excludedWeekdays.includes(weekday);
  const otherWeekdays = alarm.weekdays.filter((day) => !isExcluded(day));
  return [
    ...(otherWeekdays.length > 0 ? [planWallClock(alarm, otherWeekdays)] : []),
    ...alarm.weekdays
      .filter(isExcluded)
      .flatMap((weekday) =>
        planTimestamps(
          { ...alarm, weekdays: [weekday] },
          ALARM_KIT_SKIP_WEEK_COUNT,
          environment,
        ),
      ),
  ];
}

/** The skipped occurrence's, and the last fired one's if the clock moved back over it. */
function listExcludedWeekdays(
  { skippedOccurrenceAt, lastFiredAt }: Alarm,
  { nowMs, getUtcOffsetMinutes }: EngineEnvironment,
): number[] {
  const dateTimes = skippedOccurrenceAt === null ? [] : [skippedOccurrenceAt];
  if (lastFiredAt !== null && Date.parse(lastFiredAt) > nowMs) {
    dateTimes.push(
      toLocalDateTime(Date.parse(lastFiredAt), getUtcOffsetMinutes),
    );
  }
  return dateTimes.map(getLocalWeekday);
}

function planTimestamps(
  alarm: Alarm,
  count: number,
  { nowMs, getUtcOffsetMinutes }: EngineEnvironment,
): PlannedTrigger[] {
  const triggers: PlannedTrigger[] = [];
  let instantMs = nowMs;
  while (triggers.length < count) {
    instantMs = getNextRingTime(alarm, instantMs, getUtcOffsetMinutes);
    triggers.push(planOccurrence({ alarm, instantMs }));
  }
  return triggers;
}
