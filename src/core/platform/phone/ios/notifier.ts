import notifee from "@notifee/react-native";

import type { Notifier } from "../../dependencies";
import { RING_DATA } from "../notifeeEvents";
import type { Spec } from "../specs/NativeAlarmSupportIOS";
import { buildRingNotification } from "./notifications";

const FALLBACK_RING_ID = "fallbackRing";

/** Playing audio keeps an iOS app alive, so no notification has to. */
export function createNotifier(native: Spec): Notifier {
  return {
    async showRing(text, fallbackSound) {
      if (!fallbackSound) {
        return;
      }
      const alarms = await native.getAlarms();
      if (alarms.some((alarm) => alarm.isAlerting)) {
        return;
      }
      await notifee.displayNotification({
        ...buildRingNotification(text, fallbackSound, {
          isAudibleInForeground: true,
        }),
        id: FALLBACK_RING_ID,
        data: RING_DATA,
      });
    },
    hideRing: () => notifee.cancelDisplayedNotification(FALLBACK_RING_ID),
    async showSleep() {},
    async hideSleep() {},
    async showMissedAlarm({ title, body }) {
      await notifee.displayNotification({ title, body });
    },
  };
}
