import { toIsoString } from "../../../core/time/localTime";
import type { Alarm } from "../../../models/alarm";
import {
  listDueOccurrences,
  type Occurrence,
  scheduleFromNow,
} from "../../alarms/services/alarmOccurrences";
import {
  type EngineEnvironment,
  type EngineState,
  getOccurrenceSchedule,
} from "./engineState";
import { isSessionInProgress } from "./reduceSession";
import { isRingMissed, MAX_DEFERRAL_MS } from "./ringSchedule";

export interface ConsumedOccurrences {
  alarms: Alarm[];
  /** Occurrences that are due together start one session, for the latest. */
  ringing: Occurrence | null;
  /** The latest missed occurrence of each alarm. */
  missed: Occurrence[];
}

/** Moves the alarms past their due occurrences, and sorts those into rung and missed. */
export function consumeOccurrences(
  { alarms, session }: EngineState,
  environment: EngineEnvironment,
): ConsumedOccurrences {
  const { nowMs } = environment;
  const due = listDueOccurrences(alarms, environment);

  const isDeferred =
    due[0] !== undefined &&
    isSessionInProgress(session) &&
    nowMs < due[0].instantMs + MAX_DEFERRAL_MS;
  if (isDeferred) {
    return { alarms, ringing: null, missed: [] };
  }

  const missed = due.filter((occurrence) =>
    isRingMissed(getOccurrenceSchedule(occurrence, environment), nowMs),
  );
  const rung = due.filter((occurrence) => !missed.includes(occurrence));

  const advanceAlarm = (alarm: Alarm): Alarm => {
    if (findLatest(due, alarm) === undefined) {
      return alarm;
    }
    const rungMs = findLatest(rung, alarm)?.instantMs;
    const enabled = alarm.weekdays.length > 0;
    const lastFiredAt =
      rungMs === undefined ? alarm.lastFiredAt : toIsoString(rungMs);
    return scheduleFromNow({ ...alarm, enabled, lastFiredAt }, environment);
  };
  return {
    alarms: alarms.map(advanceAlarm),
    ringing: rung.at(-1) ?? null,
    missed: alarms.flatMap((alarm) => findLatest(missed, alarm) ?? []),
  };
}

function findLatest(occurrences: Occurrence[], alarm: Alarm) {
  return occurrences.filter((occurrence) => occurrence.alarm === alarm).at(-1);
}
