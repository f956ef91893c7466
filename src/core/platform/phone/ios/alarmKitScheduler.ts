import type { Trigger, TriggerScheduler } from "../../triggerScheduler";
import { getSchedulableTimeMs } from "../notifeeTriggers";
import type { AlarmKitAlarm, Spec } from "../specs/NativeAlarmSupportIOS";

function getSchedulableTiming({ timing }: Trigger): Trigger["timing"] {
  return timing.type === "timestamp"
    ? { ...timing, fireAtMs: getSchedulableTimeMs(timing.fireAtMs) }
    : timing;
}

export function createAlarmKitScheduler(native: Spec): TriggerScheduler {
  async function getAlarmIds(predicate: (alarm: AlarmKitAlarm) => boolean) {
    const alarms = await native.getAlarms();
    return alarms.filter(predicate).map((alarm) => alarm.id);
  }

  return {
    getKind: async () => "alarmKit",
    getPendingTriggerIds: () =>
      getAlarmIds((alarm) => alarm.isRepeating || !alarm.isAlerting),
    createTrigger: (trigger) =>
      native.scheduleAlarm(
        JSON.stringify({ ...trigger, timing: getSchedulableTiming(trigger) }),
      ),
    cancelTrigger: (id) => native.cancelAlarm(id),
    getDeliveredTriggerIds: () => getAlarmIds((alarm) => alarm.isAlerting),
    dismissDeliveredTrigger: (id) => native.stopAlarm(id),
  };
}
