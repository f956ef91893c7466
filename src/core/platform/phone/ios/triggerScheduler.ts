import type { TriggerScheduler } from "../../triggerScheduler";
import type { Spec } from "../specs/NativeAlarmSupportIOS";
import { createAlarmKitScheduler } from "./alarmKitScheduler";
import { createNotificationScheduler } from "./notificationScheduler";

/** Uses AlarmKit while it is authorized, and notifications otherwise. */
export function createTriggerScheduler(native: Spec): TriggerScheduler {
  const alarmKit = createAlarmKitScheduler(native);
  const notifications = createNotificationScheduler(native);

  function getSchedulers() {
    return native.getAlarmAuthorization() === "authorized"
      ? { active: alarmKit, inactive: notifications }
      : { active: notifications, inactive: alarmKit };
  }

  return {
    getKind: () => getSchedulers().active.getKind(),
    async getPendingTriggerIds() {
      const { active, inactive } = getSchedulers();
      for (const id of await inactive.getPendingTriggerIds()) {
        await inactive.cancelTrigger(id);
      }
      return active.getPendingTriggerIds();
    },
    createTrigger: (trigger) => getSchedulers().active.createTrigger(trigger),
    cancelTrigger: (id) => getSchedulers().active.cancelTrigger(id),
    getDeliveredTriggerIds: async () => [
      ...(await alarmKit.getDeliveredTriggerIds()),
      ...(await notifications.getDeliveredTriggerIds()),
    ],
    async dismissDeliveredTrigger(id) {
      await alarmKit.dismissDeliveredTrigger(id);
      await notifications.dismissDeliveredTrigger(id);
    },
  };
}
