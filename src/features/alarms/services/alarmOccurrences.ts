import { DAY_MS, HOUR_MS } from "../../../core/time/durations";
import {
  type GetUtcOffsetMinutes,
  resolveLocalDateTime,
  toIsoString,
  toLocalDateTime,
} from "../../../core/time/localTime";
import { getNextOccurrence } from "../../../core/time/occurrence";
import type { Alarm, AlarmSchedule } from "../../../models/alarm";

/** The current instant and time zone, fixed for one computation. */
export interface ClockSnapshot {
  nowMs: number;
  getUtcOffsetMinutes: GetUtcOffsetMinutes;
}

export interface Occurrence {
  alarm: Alarm;
  instantMs: number;
}

/** The occurrences of a schedule that must not ring. */
type Exclusions = Pick<Alarm, "skippedOccurrenceAt" | "lastFiredAt">;

/** Limits the search for past occurrences to the latest one on every weekday. */
const MAX_LOOKBACK_MS = 8 * DAY_MS;

const MAX_DST_SHIFT_MS = 2 * HOUR_MS;

/** Like getNextOccurrence, but excludes the skipped and the last fired one. */
export function getNextRingTime(
  alarm: AlarmSchedule & Exclusions,
  afterMs: number,
  getUtcOffsetMinutes: GetUtcOffsetMinutes,
): number {
  const instantMs = getNextOccurrence(alarm, afterMs, getUtcOffsetMinutes);
  const isSkipped =
    alarm.skippedOccurrenceAt !== null &&
    resolveLocalDateTime(alarm.skippedOccurrenceAt, getUtcOffsetMinutes) ===
      instantMs;
  const isExcluded = isSkipped || toIsoString(instantMs) === alarm.lastFiredAt;
  return isExcluded
    ? getNextRingTime(alarm, instantMs, getUtcOffsetMinutes)
    : instantMs;
}

/** An edit keeps the exclusions of previous only if it keeps the schedule too. */
export function getKeptExclusions(
  previous: Alarm | undefined,
  { hour, minute, weekdays }: AlarmSchedule,
): Exclusions {
  const hasSameSchedule =
    previous?.hour === hour &&
    previous.minute === minute &&
    previous.weekdays.join() === [...weekdays].sort().join();
  return {
    skippedOccurrenceAt: hasSameSchedule ? previous.skippedOccurrenceAt : null,
    lastFiredAt: hasSameSchedule ? previous.lastFiredAt : null,
  };
}

/** Returns the first unconsumed occurrence of each enabled alarm, soonest first. */
export function listPendingOccurrences(
  alarms: Alarm[],
  getUtcOffsetMinutes: GetUtcOffsetMinutes,
): Occurrence[] {
  return alarms
    .flatMap((alarm) =>
      alarm.nextOccurrenceAt === null
        ? []
        : {
            alarm,
            instantMs: resolveLocalDateTime(
              alarm.nextOccurrenceAt,
              getUtcOffsetMinutes,
            ),
          },
    )
    .sort(compareOccurrences);
}

/** Returns the unconsumed occurrences up to nowMs, oldest first. */
export function listDueOccurrences(
  alarms: Alarm[],
  { nowMs, getUtcOffsetMinutes }: ClockSnapshot,
): Occurrence[] {
  // Comparing local times rules most alarms out without asking the OS for an offset.
  const latestDueAt = toLocalDateTime(
    nowMs + MAX_DST_SHIFT_MS,
    getUtcOffsetMinutes,
  );
  const occurrences = listPendingOccurrences(
    alarms.filter(
      ({ nextOccurrenceAt }) =>
        nextOccurrenceAt !== null && nextOccurrenceAt <= latestDueAt,
    ),
    getUtcOffsetMinutes,
  ).filter(({ instantMs }) => instantMs <= nowMs);
  const repetitions = occurrences
    .filter(({ alarm }) => alarm.weekdays.length > 0)
    .flatMap(({ alarm, instantMs }) =>
      listRingTimes(alarm, Math.max(instantMs, nowMs - MAX_LOOKBACK_MS), {
        nowMs,
        getUtcOffsetMinutes,
      }).map((repetitionMs) => ({ alarm, instantMs: repetitionMs })),
    );
  return [...occurrences, ...repetitions]
    .filter(
      ({ alarm, instantMs }) => toIsoString(instantMs) !== alarm.lastFiredAt,
    )
    .sort(compareOccurrences);
}

/**
 * Points nextOccurrenceAt at the first ring after nowMs, and clears a skip that
 * has passed. Returns the same object if nothing changes.
 */
export function scheduleFromNow(
  alarm: Alarm,
  { nowMs, getUtcOffsetMinutes }: ClockSnapshot,
): Alarm {
  const nextOccurrenceAt = alarm.enabled
    ? toLocalDateTime(
        getNextRingTime(alarm, nowMs, getUtcOffsetMinutes),
        getUtcOffsetMinutes,
      )
    : null;
  const isSkipPending =
    alarm.skippedOccurrenceAt !== null &&
    resolveLocalDateTime(alarm.skippedOccurrenceAt, getUtcOffsetMinutes) >
      nowMs;
  const skippedOccurrenceAt = isSkipPending ? alarm.skippedOccurrenceAt : null;

  const isUnchanged =
    nextOccurrenceAt === alarm.nextOccurrenceAt &&
    skippedOccurrenceAt === alarm.skippedOccurrenceAt;
  return isUnchanged
    ? alarm
    : { ...alarm, nextOccurrenceAt, skippedOccurrenceAt };
}

/** Follows a change of the clock or the zone. An alarm that is still due stays due. */
export function rescheduleAlarms(
  alarms: Alarm[],
  snapshot: ClockSnapshot,
): Alarm[] {
  const dueAlarms = listDueOccurrences(alarms, snapshot).map(
    ({ alarm }) => alarm,
  );
  return alarms.map((alarm) =>
    dueAlarms.includes(alarm) ? alarm : scheduleFromNow(alarm, snapshot),
  );
}

/** An enabled weekday alarm can skip one occurrence at a time. */
export function canSkipNextRing(alarm: Alarm): boolean {
  return (
    alarm.enabled &&
    alarm.weekdays.length > 0 &&
    alarm.skippedOccurrenceAt === null
  );
}

export function compareOccurrences(
  first: Occurrence,
  second: Occurrence,
): number {
  return first.instantMs - second.instantMs;
}

function listRingTimes(
  alarm: Alarm,
  afterMs: number,
  snapshot: ClockSnapshot,
): number[] {
  const instantMs = getNextRingTime(
    alarm,
    afterMs,
    snapshot.getUtcOffsetMinutes,
  );
  return instantMs > snapshot.nowMs
    ? []
    : [instantMs, ...listRingTimes(alarm, instantMs, snapshot)];
}
