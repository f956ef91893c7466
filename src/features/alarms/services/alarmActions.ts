import { nanoid } from "nanoid/non-secure";

import type { AppContext } from "../../../core/appContext";
import { toIsoString } from "../../../core/time/localTime";
import type { Alarm, AlarmDraft } from "../../../models/alarm";
import { getKeptExclusions } from "./alarmOccurrences";
import { assertCanAddAlarm, parseAlarmDraft } from "./alarmValidation";
import { editAlarms } from "./editAlarms";

// Every action commits its change before it updates the atoms, and rejects if it cannot.

/** Creates an alarm, or replaces and enables the one with alarmId. */
export function saveAlarm(
  context: AppContext,
  draft: AlarmDraft,
  alarmId: string = nanoid(),
): Promise<void> {
  return editAlarms(context, (alarms) => {
    const previous = alarms.find(({ id }) => id === alarmId);
    return putAlarm(alarms, {
      ...parseAlarmDraft(draft),
      ...getKeptExclusions(previous, draft),
      id: alarmId,
      enabled: true,
      createdAt: previous?.createdAt ?? toIsoString(context.clock.getNowMs()),
      nextOccurrenceAt: null,
    });
  });
}

export function deleteAlarm(
  context: AppContext,
  alarmId: string,
): Promise<void> {
  return editAlarms(context, (alarms) =>
    alarms.filter(({ id }) => id !== alarmId),
  );
}

/** Undoes deleteAlarm. */
export function restoreAlarm(context: AppContext, alarm: Alarm): Promise<void> {
  return editAlarms(context, (alarms) => putAlarm(alarms, alarm));
}

export function saveAlarmEnabled(
  context: AppContext,
  alarmId: string,
  enabled: boolean,
): Promise<void> {
  return updateAlarm(context, alarmId, (alarm) => ({
    ...alarm,
    enabled,
    skippedOccurrenceAt: null,
  }));
}

/** Skips the next occurrence of a weekday alarm, or cancels the skip. */
export function setNextOccurrenceSkipped(
  context: AppContext,
  alarmId: string,
  isSkipped: boolean,
): Promise<void> {
  return updateAlarm(context, alarmId, (alarm) => ({
    ...alarm,
    skippedOccurrenceAt:
      isSkipped && alarm.weekdays.length > 0
        ? (alarm.skippedOccurrenceAt ?? alarm.nextOccurrenceAt)
        : null,
  }));
}

function updateAlarm(
  context: AppContext,
  alarmId: string,
  update: (alarm: Alarm) => Alarm,
): Promise<void> {
  return editAlarms(context, (alarms) =>
    alarms.map((alarm) => (alarm.id === alarmId ? update(alarm) : alarm)),
  );
}

function putAlarm(alarms: Alarm[], alarm: Alarm): Alarm[] {
  const otherAlarms = alarms.filter(({ id }) => id !== alarm.id);
  assertCanAddAlarm(alarm, otherAlarms);
  return [...otherAlarms, alarm];
}
