import { alarmListAtom, storageStatusAtom } from "../../../atoms/alarms";
import type { AppContext } from "../../../core/appContext";
import { buildAlarmChangeStatements } from "../../../core/database/alarmTable";
import type { SqlStatement } from "../../../core/platform/dependencies";
import type { Alarm } from "../../../models/alarm";
import { commitStatements } from "../../session/services/engineStorage";
import { reconcileAlarms } from "../../session/services/reconcileAlarms";
import { listDueOccurrences, scheduleFromNow } from "./alarmOccurrences";

type AlarmListEdit = (alarms: Alarm[]) => Alarm[];

export function editAlarms(
  context: AppContext,
  edit: AlarmListEdit,
): Promise<void> {
  return runEngineEdit(context, () => commitAlarmEdit(context, edit));
}

/** Runs edit under the engine's lock, with the database loaded, and then reconciles. */
export async function runEngineEdit(
  context: AppContext,
  edit: () => Promise<void>,
): Promise<void> {
  // An occurrence that is already due rings first, so that the edit cannot lose it.
  await reconcileAlarms(context);
  await reconcileAlarms(context, async () => {
    if (context.store.get(storageStatusAtom) !== "ready") {
      throw new Error("Cannot edit alarms: the database is not loaded");
    }
    await edit();
  });
}

/**
 * Replaces the alarm list with the result of edit, and reschedules the alarms that
 * are new objects. otherStatements are committed in the same transaction. Call it
 * only inside runEngineEdit.
 */
export async function commitAlarmEdit(
  context: AppContext,
  edit: AlarmListEdit,
  otherStatements: SqlStatement[] = [],
): Promise<void> {
  const { clock, store } = context;
  const snapshot = {
    nowMs: clock.getNowMs(),
    getUtcOffsetMinutes: clock.getUtcOffsetMinutes,
  };
  const previousAlarms = store.get(alarmListAtom);
  // An occurrence that waits for a lesson is still due, and must stay pending.
  const dueOccurrences = listDueOccurrences(previousAlarms, snapshot);
  const isStillDue = ({ id, enabled, nextOccurrenceAt }: Alarm) =>
    enabled &&
    nextOccurrenceAt !== null &&
    dueOccurrences.some(({ alarm }) => alarm.id === id);
  const alarms = edit(previousAlarms).map((alarm) =>
    previousAlarms.includes(alarm) || isStillDue(alarm)
      ? alarm
      : scheduleFromNow(alarm, snapshot),
  );
  await commitStatements(context, [
    ...buildAlarmChangeStatements(previousAlarms, alarms),
    ...otherStatements,
  ]);
  store.set(alarmListAtom, alarms);
}
