import type { SchedulerKind } from "../../../core/platform/triggerScheduler";
import { MINUTE_MS, SECOND_MS } from "../../../core/time/durations";

/** How long a free session stays open, and how late an occurrence still rings. */
export const RING_WINDOW_MS = 30 * MINUTE_MS;

/** A Pro ring that the user does not touch for this long counts as silenced. */
export const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;

/** How long an occurrence waits for another alarm's lesson or challenge. */
export const MAX_DEFERRAL_MS = 2 * MINUTE_MS;

export const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;

/** An iOS notification sounds for at most this long, so a ring is a chain of them. */
const CHAIN_INTERVAL_MS = 30 * SECOND_MS;
const FREE_CHAIN_DURATION_MS = 15 * MINUTE_MS;

/** Rings scheduled in advance: a killed process cannot schedule the next one. */
const RING_COUNTS: Record<SchedulerKind, number> = {
  android: 5,
  iosNotifications: 11,
  alarmKit: 11,
};

/** A ring and the returns that the OS delivers if the app does not run again. */
export interface RingSchedule {
  startMs: number;
  returnMinutes: number | null;
  schedulerKind: SchedulerKind;
}

/** Returns the notifications that prolong the ring at startMs. */
export function listChainTimes(schedule: RingSchedule): number[] {
  const linkCount = getChainDurationMs(schedule) / CHAIN_INTERVAL_MS;
  return Array.from(
    { length: linkCount },
    (_, index) => schedule.startMs + index * CHAIN_INTERVAL_MS,
  ).slice(1);
}

/** Returns the returns that follow the ring at startMs. */
export function listReturnTimes(schedule: RingSchedule): number[] {
  const { startMs, returnMinutes, schedulerKind } = schedule;
  if (returnMinutes === null) {
    return [];
  }
  const ringEndMs = startMs + getChainDurationMs(schedule);
  return Array.from(
    { length: RING_COUNTS[schedulerKind] - 1 },
    (_, index) => ringEndMs + (index + 1) * returnMinutes * MINUTE_MS,
  );
}

export function countFiredReturns(
  schedule: RingSchedule,
  nowMs: number,
): number {
  return listReturnTimes(schedule).filter((returnMs) => returnMs <= nowMs)
    .length;
}

/** Counts the returns of an occurrence that the app has not seen until nowMs. */
export function countUnseenReturns(
  schedule: RingSchedule,
  nowMs: number,
): number {
  switch (schedule.schedulerKind) {
    case "android":
      // The first ring starts the app, so the phone was off or not yet unlocked.
      return 0;
    case "alarmKit":
      // Stop starts the app, so the first alert has been ringing all along.
      return countFiredReturns(
        { ...schedule, startMs: schedule.startMs + IDLE_TIMEOUT_MS },
        nowMs,
      );
    case "iosNotifications":
      return countFiredReturns(schedule, nowMs);
  }
}

/**
 * Whether it is too late to start a session. iOS delivers returns without running
 * the app, so the window lasts until the user has had time to open the last one.
 */
export function isRingMissed(schedule: RingSchedule, nowMs: number): boolean {
  const returnIntervalMs = (schedule.returnMinutes ?? 0) * MINUTE_MS;
  const windowEndMs = Math.max(
    schedule.startMs + RING_WINDOW_MS,
    ...listReturnTimes(schedule).map((returnMs) => returnMs + returnIntervalMs),
  );
  return nowMs >= windowEndMs;
}

function getChainDurationMs({
  returnMinutes,
  schedulerKind,
}: RingSchedule): number {
  if (schedulerKind !== "iosNotifications") {
    return 0;
  }
  return returnMinutes === null ? FREE_CHAIN_DURATION_MS : IDLE_TIMEOUT_MS;
}
