import notifee, { type Notification } from "@notifee/react-native";

import type { Clock, Unsubscribe } from "../../dependencies";

/** notifee's one service ignores a notification with a different id. */
const SERVICE_NOTIFICATION_ID = "foregroundService";

/**
 * Lets a ring take over from a sleep sound without a restart. Android can
 * refuse a start from the background, and a start that overtakes notifee's
 * asynchronous stop crashes the process.
 */
const STOP_DELAY_MS = 2000;

export interface ForegroundService {
  isRunning(): boolean;
  /** Starts or updates the service. Rejects if Android refuses to start it. */
  show(notification: Notification): Promise<void>;
  scheduleStop(): void;
}

export function createForegroundService(clock: Clock): ForegroundService {
  let isRunning = false;
  let cancelStop: Unsubscribe | null = null;
  let finishTask: (() => void) | null = null;

  // A task that never finishes would keep React Native's frame loop running.
  notifee.registerForegroundService(
    () =>
      new Promise((resolve) => {
        finishTask = resolve;
      }),
  );

  function stopService() {
    isRunning = false;
    cancelStop = null;
    finishTask?.();
    return notifee.stopForegroundService();
  }

  return {
    isRunning: () => isRunning,
    async show(notification) {
      cancelStop?.();
      cancelStop = null;
      await notifee.displayNotification({
        ...notification,
        id: SERVICE_NOTIFICATION_ID,
        android: { ...notification.android, asForegroundService: true },
      });
      isRunning = true;
    },
    scheduleStop() {
      if (isRunning) {
        cancelStop ??= clock.startTimer(STOP_DELAY_MS, stopService);
      }
    },
  };
}
