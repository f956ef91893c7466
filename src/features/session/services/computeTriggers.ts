import {
  resolveWallClockMs,
  toWallClockMs,
} from "../../../core/time/localTime";
import { type Alarm, DEFAULT_RING_SOUND } from "../../../models/alarm";
import { isSessionOpen } from "../../../models/session";
import {
  compareOccurrences,
  getNextRingTime,
  listPendingOccurrences,
  type Occurrence,
} from "../../alarms/services/alarmOccurrences";
import { convertToWallClock, planAlarmKitSchedules } from "./alarmKitSchedules";
import {
  type EngineEnvironment,
  type EngineState,
  getOccurrenceSchedule,
  getReturnSchedule,
} from "./engineState";
import {
  type PlannedTrigger,
  planOccurrence,
  planTimestamp,
  type RingSource,
} from "./plannedTrigger";
import {
  listChainTimes,
  listReturnTimes,
  MAX_DEFERRAL_MS,
  type RingSchedule,
} from "./ringSchedule";

const ANDROID_OCCURRENCE_COUNT = 20;

/** iOS keeps 64 pending notifications. */
const IOS_TRIGGER_COUNT = 60;
const IOS_SESSION_TRIGGER_COUNT = 30;
/** Prolongs the occurrence after the next session to 5 minutes. */
const IOS_BACKUP_CHAIN_LENGTH = 9;

/** Returns every trigger that the OS should hold. */
export function computeTriggers(
  state: EngineState,
  isPlayerRinging: boolean,
  environment: EngineEnvironment,
): PlannedTrigger[] {
  const occurrences = listUpcomingOccurrences(state.alarms, environment);
  const sessionTriggers = planOpenSession(state, isPlayerRinging, environment);
  // One ring at a time has follow-ups: the open session's, or else the next one.
  const [nextOccurrence, secondOccurrence] = occurrences;
  const followUps =
    sessionTriggers.length > 0 || nextOccurrence === undefined
      ? sessionTriggers
      : planOccurrenceFollowUps(nextOccurrence, environment);
  const triggers = [...planTestAlarm(state), ...followUps];

  switch (environment.schedulerKind) {
    case "android":
      return [
        ...occurrences.slice(0, ANDROID_OCCURRENCE_COUNT).map(planOccurrence),
        ...triggers,
      ];
    case "alarmKit":
      return [...planAlarmKitSchedules(state.alarms, environment), ...triggers];
    case "iosNotifications": {
      const backup =
        sessionTriggers.length > 0 ? nextOccurrence : secondOccurrence;
      triggers.push(...planBackupChain(backup, environment));
      const freeSlotCount = IOS_TRIGGER_COUNT - triggers.length;
      return [
        ...planLimitedOccurrences(occurrences, freeSlotCount),
        ...triggers.filter(
          (trigger) => !isFiredEarlyByIos(trigger, environment),
        ),
      ];
    }
  }
}

/** Returns more occurrences than any scheduler holds, with distinct instants. */
function listUpcomingOccurrences(
  alarms: Alarm[],
  { nowMs, getUtcOffsetMinutes }: EngineEnvironment,
): Occurrence[] {
  const queue = listPendingOccurrences(alarms, getUtcOffsetMinutes);
  const occurrences: Occurrence[] = [];

  for (
    let next = queue.shift();
    next !== undefined && occurrences.length <= IOS_TRIGGER_COUNT;
    next = queue.shift()
  ) {
    const { alarm, instantMs } = next;
    if (instantMs <= nowMs) {
      // It waits for a lesson, and must still ring if the process is killed.
      queue.push({ alarm, instantMs: instantMs + MAX_DEFERRAL_MS });
    } else {
      if (instantMs === occurrences.at(-1)?.instantMs) {
        occurrences.pop();
      }
      occurrences.push(next);
      if (alarm.weekdays.length > 0) {
        const laterMs = getNextRingTime(alarm, instantMs, getUtcOffsetMinutes);
        queue.push({ alarm, instantMs: laterMs });
      }
    }
    queue.sort(compareOccurrences);
  }
  return occurrences;
}

function planOpenSession(
  { session }: EngineState,
  isPlayerRinging: boolean,
  environment: EngineEnvironment,
): PlannedTrigger[] {
  if (!isSessionOpen(session)) {
    return [];
  }
  const { nowMs, schedulerKind } = environment;
  const returnSchedule = getReturnSchedule(session, environment);
  const returnTriggers = returnSchedule
    ? [
        planTimestamp("return", session, returnSchedule.startMs),
        ...planFollowUps(session, returnSchedule),
      ]
    : [];
  if (session.isSilenced || isPlayerRinging) {
    return returnTriggers;
  }

  // The app's player has not taken over, so the first ring's chain continues.
  // AlarmKit has no chain, but a deferred occurrence still needs its alert.
  const startMs = Date.parse(session.firedAt);
  const { returnMinutes } = session;
  const chainTimes =
    schedulerKind === "alarmKit"
      ? [startMs + MAX_DEFERRAL_MS]
      : listChainTimes({ startMs, returnMinutes, schedulerKind });
  const chainEndMs = returnSchedule?.startMs ?? Infinity;
  const chainTriggers = chainTimes
    .filter((linkMs) => linkMs > nowMs && linkMs < chainEndMs)
    .map((linkMs) => planTimestamp("chain", session, linkMs));
  return [...chainTriggers, ...returnTriggers].slice(
    0,
    IOS_SESSION_TRIGGER_COUNT,
  );
}

function planOccurrenceFollowUps(
  occurrence: Occurrence,
  environment: EngineEnvironment,
): PlannedTrigger[] {
  const schedule = getOccurrenceSchedule(occurrence, environment);
  const triggers = planFollowUps(occurrence.alarm, schedule);
  return environment.schedulerKind === "alarmKit"
    ? triggers.map((trigger) => convertToWallClock(trigger, environment))
    : triggers;
}

function planFollowUps(
  source: RingSource,
  schedule: RingSchedule,
): PlannedTrigger[] {
  return [
    ...listChainTimes(schedule).map((ms) => planTimestamp("chain", source, ms)),
    ...listReturnTimes(schedule).map((ms) =>
      planTimestamp("return", source, ms),
    ),
  ];
}

function planBackupChain(
  occurrence: Occurrence | undefined,
  environment: EngineEnvironment,
): PlannedTrigger[] {
  if (occurrence === undefined) {
    return [];
  }
  return listChainTimes(getOccurrenceSchedule(occurrence, environment))
    .slice(0, IOS_BACKUP_CHAIN_LENGTH)
    .map((linkMs) => planTimestamp("chain", occurrence.alarm, linkMs));
}

function planLimitedOccurrences(
  occurrences: Occurrence[],
  slotCount: number,
): PlannedTrigger[] {
  const isTruncated = occurrences.length > slotCount;
  return occurrences.slice(0, slotCount).map(({ alarm, instantMs }, index) => {
    const isLast = isTruncated && index === slotCount - 1;
    return planTimestamp(
      isLast ? "lastOccurrence" : "occurrence",
      alarm,
      instantMs,
    );
  });
}

/** An iOS notification fires at a local time, so at its first pass if DST repeats it. */
function isFiredEarlyByIos(
  { timing }: PlannedTrigger,
  { nowMs, getUtcOffsetMinutes }: EngineEnvironment,
): boolean {
  if (timing.type !== "timestamp") {
    return false;
  }
  const wallClockMs = toWallClockMs(timing.fireAtMs, getUtcOffsetMinutes);
  const firstPassMs = resolveWallClockMs(wallClockMs, getUtcOffsetMinutes);
  return nowMs < firstPassMs && firstPassMs < timing.fireAtMs;
}

function planTestAlarm({ testAlarmMs }: EngineState): PlannedTrigger[] {
  const source = { label: "", sound: DEFAULT_RING_SOUND };
  return testAlarmMs === null
    ? []
    : [planTimestamp("test", source, testAlarmMs)];
}
