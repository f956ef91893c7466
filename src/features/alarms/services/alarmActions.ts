import { nanoid } from "nanoid/non-secure";

import { alarmListAtom, storageStatusAtom } from "../../../atoms/alarms";
import type { AppContext } from "../../../core/appContext";
import { buildAlarmChangeStatements } from "../../../core/database/alarmTable";
import type { SqlStatement } from "../../../core/platform/dependencies";
import { toIsoString } from "../../../core/time/localTime";
import type { Alarm, AlarmDraft } from "../../../models/alarm";
import { commitStatements } from "../../session/services/engineStorage";
import { reconcileAlarms } from "../../session/services/reconcileAlarms";
import {
  getKeptExclusions,
  listDueOccurrences,
  scheduleFromNow,
} from "./alarmOccurrences";
import { assertAlarmFits, parseAlarmDraft } from "./alarmValidation";

// Every action stores its change before it shows, and rejects if it cannot.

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

/** Skips the next occurrence of a weekday alarm, or takes the skip back. */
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

/**
 * Replaces the alarm list with the result of edit, and reschedules the alarms that
 * are new objects. otherStatements are committed in the same transaction.
 */
export async function editAlarms(
  context: AppContext,
  edit: (alarms: Alarm[]) => Alarm[],
  otherStatements: SqlStatement[] = [],
): Promise<void> {
  const { clock, store } = context;
  // An occurrence that is already due rings first, so that the edit cannot lose it.
  await reconcileAlarms(context);
  await reconcileAlarms(context, async () => {
    if (store.get(storageStatusAtom) !== "ready") {
      throw new Error("Cannot edit alarms: the database is not loaded");
    }
    const moment = {
      nowMs: clock.getNowMs(),
      getUtcOffsetMinutes: clock.getUtcOffsetMinutes,
    };
    const previousAlarms = store.get(alarmListAtom);
    // An occurrence that waits for a lesson is still due, and must stay pending.
    const dueOccurrences = listDueOccurrences(previousAlarms, moment);
    const isStillDue = ({ id, enabled, nextOccurrenceAt }: Alarm) =>
      enabled &&
      nextOccurrenceAt !== null &&
      dueOccurrences.some(({ alarm }) => alarm.id === id);
    const alarms = edit(previousAlarms).map((alarm) =>
      previousAlarms.includes(alarm) || isStillDue(alarm)
        ? alarm
        : scheduleFromNow(alarm, moment),
    );
    await commitStatements(context, [
      ...buildAlarmChangeStatements(previousAlarms, alarms),
      ...otherStatements,
    ]);
    store.set(alarmListAtom, alarms);
  });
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
  assertAlarmFits(alarm, otherAlarms);
  return [...otherAlarms, alarm];
}
