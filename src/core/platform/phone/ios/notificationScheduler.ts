import notifee from "@notifee/react-native";

import type { TriggerScheduler } from "../../triggerScheduler";
import {
  assertTimestampTrigger,
  createNotifeeTrigger,
  getDeliveredNotifeeTriggerIds,
  getPendingTriggerRecords,
  type TimestampTrigger,
} from "../notifeeTriggers";
import type { Spec } from "../specs/NativeAlarmSupportIOS";
import { buildRingNotification, registerRingCategory } from "./notifications";

export function createNotificationScheduler(native: Spec): TriggerScheduler {
  let isCategoryRegistered = false;

  function getUtcOffsetMinutes(trigger: TimestampTrigger) {
    return native.getUtcOffsetMinutes(trigger.timing.fireAtMs);
  }

  async function armTrigger(trigger: TimestampTrigger) {
    if (!isCategoryRegistered) {
      await registerRingCategory();
      isCategoryRegistered = true;
    }
    await createNotifeeTrigger(
      { trigger, utcOffsetMinutes: getUtcOffsetMinutes(trigger) },
      // An app in the foreground plays the ring itself.
      buildRingNotification(trigger, trigger.sound, {
        isAudibleInForeground: false,
      }),
    );
  }

  return {
    getKind: async () => "iosNotifications",
    // notifee hands iOS a local date and time, so a trigger follows a change
    // of zone and no longer fires at the instant that its id stands for.
    async getPendingTriggerIds() {
      const ids: string[] = [];
      for (const record of await getPendingTriggerRecords()) {
        const { trigger } = record;
        if (record.utcOffsetMinutes === getUtcOffsetMinutes(trigger)) {
          ids.push(trigger.id);
        } else {
          await notifee.cancelTriggerNotification(trigger.id);
        }
      }
      return ids;
    },
    async createTrigger(trigger) {
      assertTimestampTrigger(trigger);
      await armTrigger(trigger);
    },
    cancelTrigger: (id) => notifee.cancelTriggerNotification(id),
    getDeliveredTriggerIds: getDeliveredNotifeeTriggerIds,
    dismissDeliveredTrigger: (id) => notifee.cancelDisplayedNotification(id),
  };
}
