import notifee, {
  AndroidForegroundServiceType,
  type Notification,
  type NotificationAndroid,
} from "@notifee/react-native";
import { Mutex } from "async-mutex";

import type { Clock, NotificationText, Notifier } from "../../dependencies";
import { RING_DATA, STOP_SLEEP_ACTION_ID } from "../notifeeEvents";
import { isInForeground, type SystemEvents } from "../systemEvents";
import { createForegroundService } from "./foregroundService";
import {
  buildNotification,
  FULL_SCREEN_OPTIONS,
  getRingChannelId,
  MISSED_ALARM_CHANNEL_ID,
  PLAYBACK_CHANNEL_ID,
  RING_OPTIONS,
  SILENT_RING_CHANNEL_ID,
} from "./notifications";

// Android launches a full-screen action only for a new notification, so it
// cannot be on the service's notification, which a sleep sound may have posted.
const SILENT_ALERT_ID = "silentRingAlert";
const AUDIBLE_ALERT_ID = "audibleRingAlert";

function buildRing(
  text: NotificationText,
  options: NotificationAndroid,
): Notification {
  return {
    ...buildNotification(text, { ...RING_OPTIONS, ...options }),
    data: RING_DATA,
  };
}

function buildRingService(text: NotificationText): Notification {
  return buildRing(text, {
    channelId: PLAYBACK_CHANNEL_ID,
    // Android 15 forbids mediaPlayback after BOOT_COMPLETED.
    foregroundServiceTypes: [
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SYSTEM_EXEMPTED,
    ],
  });
}

function buildSleepService(text: NotificationText, stopLabel: string) {
  return buildNotification(text, {
    channelId: PLAYBACK_CHANNEL_ID,
    autoCancel: false,
    ongoing: true,
    actions: [{ title: stopLabel, pressAction: { id: STOP_SLEEP_ACTION_ID } }],
    foregroundServiceTypes: [
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
    ],
  });
}

async function showAlert(
  id: string,
  text: NotificationText,
  options: NotificationAndroid,
) {
  const fullScreenOptions = isInForeground() ? {} : FULL_SCREEN_OPTIONS;
  await notifee.displayNotification({
    ...buildRing(text, { ...options, ...fullScreenOptions }),
    id,
  });
}

export function createNotifier(clock: Clock, events: SystemEvents): Notifier {
  const service = createForegroundService(clock);
  // notifee runs its calls on a thread pool, which does not keep their order.
  const mutex = new Mutex();
  let ringService: Notification | null = null;
  let sleepService: Notification | null = null;

  async function updateService() {
    const notification = ringService ?? sleepService;
    if (notification) {
      await service.show(notification);
    } else {
      service.scheduleStop();
    }
  }

  // The alert has opened the app, and its heads-up view would cover the lesson.
  events.subscribe(async (event) => {
    if (event === "enteredForeground") {
      await mutex.runExclusive(() =>
        notifee.cancelDisplayedNotification(SILENT_ALERT_ID),
      );
    }
  });

  return {
    showRing: (text, fallbackSound) =>
      mutex.runExclusive(async () => {
        ringService = buildRingService(text);
        if (fallbackSound) {
          await showAlert(AUDIBLE_ALERT_ID, text, {
            channelId: getRingChannelId(fallbackSound),
            loopSound: true,
          });
          await notifee.cancelDisplayedNotification(SILENT_ALERT_ID);
          if (service.isRunning()) {
            await updateService();
          }
          return;
        }
        await updateService();
        await notifee.cancelDisplayedNotification(AUDIBLE_ALERT_ID);
        if (!isInForeground()) {
          await showAlert(SILENT_ALERT_ID, text, {
            channelId: SILENT_RING_CHANNEL_ID,
          });
        }
      }),
    hideRing: () =>
      mutex.runExclusive(async () => {
        ringService = null;
        await notifee.cancelDisplayedNotifications([
          SILENT_ALERT_ID,
          AUDIBLE_ALERT_ID,
        ]);
        await updateService();
      }),
    showSleep: (text, stopLabel) =>
      mutex.runExclusive(async () => {
        sleepService = buildSleepService(text, stopLabel);
        await updateService();
      }),
    hideSleep: () =>
      mutex.runExclusive(async () => {
        sleepService = null;
        if (!ringService) {
          service.scheduleStop();
        }
      }),
    async showMissedAlarm(text) {
      await notifee.displayNotification(
        buildNotification(text, { channelId: MISSED_ALARM_CHANNEL_ID }),
      );
    },
  };
}
