import { alarmListAtom } from "../../../atoms/alarms";
import { toastAtom } from "../../../atoms/toast";
import type { AppContext } from "../../../core/appContext";
import { showSaveError } from "../../../core/showSaveError";
import type { Alarm } from "../../../models/alarm";
import {
  deleteAlarm,
  restoreAlarm,
  saveAlarmEnabled,
  setNextOccurrenceSkipped,
} from "./alarmActions";
import { listPendingOccurrences } from "./alarmOccurrences";
import { formatCountdown } from "./formatCountdown";

// The actions as the screens run them. Each shows its outcome in a toast, never
// rejects, and resolves with whether the change was stored.

export function switchAlarm(
  context: AppContext,
  alarmId: string,
  enabled: boolean,
): Promise<boolean> {
  return runCommand(context, async () => {
    await saveAlarmEnabled(context, alarmId, enabled);
    showCountdownToast(context, alarmId);
  });
}

export function skipNextRing(
  context: AppContext,
  alarmId: string,
): Promise<boolean> {
  return runCommand(context, async () => {
    await setNextOccurrenceSkipped(context, alarmId, true);
    showUndoToast(context, context.i18n.t("alarms.skip.confirmation"), () =>
      cancelSkip(context, alarmId),
    );
  });
}

export function cancelSkip(
  context: AppContext,
  alarmId: string,
): Promise<boolean> {
  return runCommand(context, async () => {
    await setNextOccurrenceSkipped(context, alarmId, false);
    showCountdownToast(context, alarmId);
  });
}

export function deleteAlarmWithUndo(
  context: AppContext,
  alarm: Alarm,
): Promise<boolean> {
  return runCommand(context, async () => {
    await deleteAlarm(context, alarm.id);
    showUndoToast(context, context.i18n.t("alarms.deleted"), () =>
      runCommand(context, () => restoreAlarm(context, alarm)),
    );
  });
}

/** Shows "Rings in 7 h 48 min". For an alarm that is off, it clears the toast. */
export function showCountdownToast(
  { clock, i18n, store }: AppContext,
  alarmId: string,
): void {
  const [occurrence] = listPendingOccurrences(
    store.get(alarmListAtom).filter(({ id }) => id === alarmId),
    clock.getUtcOffsetMinutes,
  );
  if (occurrence === undefined) {
    store.set(toastAtom, null);
    return;
  }
  const durationMs = occurrence.instantMs - clock.getNowMs();
  const duration = formatCountdown(durationMs, i18n.t);
  store.set(toastAtom, { text: i18n.t("alarms.ringsIn", { duration }) });
}

function showUndoToast(
  { i18n, store }: AppContext,
  text: string,
  onPress: () => void,
): void {
  store.set(toastAtom, {
    text,
    action: { label: i18n.t("alarms.undo"), onPress },
  });
}

async function runCommand(
  context: AppContext,
  command: () => Promise<void>,
): Promise<boolean> {
  try {
    await command();
    return true;
  } catch (error) {
    showSaveError(context, error);
    return false;
  }
}
