import notifee, { type Notification } from "@notifee/react-native";

import type { CrashReporter, Notifier } from "../../dependencies";
import { RING_DATA } from "../notifeeEvents";
import type { Spec } from "../specs/NativeAlarmSupportIOS";
import { buildRingNotification } from "./notifications";

const SILENT_RING_ID = "silentRing";
const FALLBACK_RING_ID = "fallbackRing";

/** iOS plays a notification's sound once, for at most this long. */
const REPEAT_INTERVAL_MS = 30_000;

/** Playing audio keeps an iOS app alive, so no notification has to. */
export function createNotifier(native: Spec, crashReporter: CrashReporter): Notifier {
  let repeatTimerId: ReturnType<typeof setTimeout> | undefined;

  function repeatNotification(notification: Notification) {
    repeatTimerId = setTimeout(() => {
      repeatNotification(notification).catch((error: unknown) =>
        crashReporter.reportError(error, "repeat fallback ring"),
      );
    }, REPEAT_INTERVAL_MS);
    return notifee.displayNotification(notification);
  }

  async function hideRing() {
    clearTimeout(repeatTimerId);
    await notifee.cancelDisplayedNotification(FALLBACK_RING_ID);
    await notifee.cancelDisplayedNotification(SILENT_RING_ID);
  }

  return {
    async showRing(text, fallbackSound) {
      await hideRing();
      const notification = {
        ...buildRingNotification(text, fallbackSound, { isAudibleInForeground: true }),
        data: RING_DATA,
      };
      if (fallbackSound === null) {
        await notifee.displayNotification({ ...notification, id: SILENT_RING_ID });
        return;
      }
      const alarms = await native.getAlarms();
      // Rejecting keeps the caller from dismissing it for a sound that silent mode mutes.
      if (alarms.some((alarm) => alarm.isAlerting)) {
        throw new Error("An AlarmKit alarm is already ringing.");
      }
      await repeatNotification({ ...notification, id: FALLBACK_RING_ID });
    },
    hideRing,
    async showSleep() {},
    async hideSleep() {},
    async showMissedAlarm({ title, body }) {
      await notifee.displayNotification({ title, body });
    },
  };
}
