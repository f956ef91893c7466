import notifee, { AndroidNotificationSetting } from "@notifee/react-native";

import type { TriggerScheduler } from "../../triggerScheduler";
import {
  assertTimestampTrigger,
  createNotifeeTrigger,
  getDeliveredNotifeeTriggerIds,
  getPendingTriggerRecords,
  type TimestampTrigger,
} from "../notifeeTriggers";
import type { Spec } from "../specs/NativeAlarmSupportAndroid";
import {
  buildNotification,
  FULL_SCREEN_OPTIONS,
  getRingChannelId,
  RING_OPTIONS,
} from "./notifications";

export async function canScheduleExactAlarms(): Promise<boolean> {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

export function createTriggerScheduler(native: Spec): TriggerScheduler {
  // A force stop, a reboot, an update and a revoked permission each clear the
  // app's alarms and end its process. AlarmManager cannot list what it holds.
  let hasRestoredTriggers = false;

  async function armTrigger(trigger: TimestampTrigger) {
    const channelId = getRingChannelId(trigger.sound);
    await createNotifeeTrigger(
      { trigger },
      buildNotification(trigger, {
        ...RING_OPTIONS,
        ...FULL_SCREEN_OPTIONS,
        channelId,
        loopSound: true,
        timeoutAfter: trigger.timeoutMs,
      }),
    );
    native.saveDirectBootTrigger(
      trigger.id,
      trigger.timing.fireAtMs,
      trigger.timeoutMs,
      channelId,
    );
  }

  async function cancelTrigger(id: string) {
    await notifee.cancelTriggerNotification(id);
    native.removeDirectBootTrigger(id);
  }

  /** notifee's store still lists the triggers that AlarmManager has dropped. */
  async function restoreTriggers(canArm: boolean): Promise<string[]> {
    const armedIds: string[] = [];
    for (const { trigger } of await getPendingTriggerRecords()) {
      if (canArm && trigger.timing.fireAtMs > Date.now()) {
        await armTrigger(trigger);
        armedIds.push(trigger.id);
      } else {
        await cancelTrigger(trigger.id);
      }
    }
    hasRestoredTriggers = canArm;
    return armedIds;
  }

  return {
    getKind: async () => "android",
    async getPendingTriggerIds() {
      const canArm = await canScheduleExactAlarms();
      return canArm && hasRestoredTriggers
        ? notifee.getTriggerNotificationIds()
        : restoreTriggers(canArm);
    },
    async createTrigger(trigger) {
      assertTimestampTrigger(trigger);
      // Without the permission notifee would store the trigger and not arm it.
      if (await canScheduleExactAlarms()) {
        await armTrigger(trigger);
      }
    },
    cancelTrigger,
    getDeliveredTriggerIds: getDeliveredNotifeeTriggerIds,
    dismissDeliveredTrigger: (id) => notifee.cancelDisplayedNotification(id),
  };
}
