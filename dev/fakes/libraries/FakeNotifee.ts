import type {
  Event,
  Notification,
  TimestampTrigger,
} from "@notifee/react-native";

import type { OsHost } from "./FakeOs";
import type { Cancel } from "./PhoneClock";

// Importing notifee's enums would load its native module.
export const NOTIFEE_EVENT_TYPES = {
  dismissed: 0,
  actionPress: 2,
  delivered: 3,
};
export const NOTIFEE_EVENT_NAME = "app.notifee.notification-event";

export type StoredNotification = Notification & { id: string };

export interface StoredTrigger {
  notification: StoredNotification;
  trigger: TimestampTrigger;
}

/** The trigger store and the notification tray behind notifee's native module. */
export abstract class FakeNotifee {
  /** What notifee lists, which is not always what the OS has armed. */
  readonly storedTriggers = new Map<string, StoredTrigger>();
  readonly armedTriggers = new Map<string, Cancel>();
  readonly displayed = new Map<string, StoredNotification>();

  constructor(protected readonly host: OsHost) {}

  protected abstract armTrigger(storedTrigger: StoredTrigger): void;
  protected abstract display(notification: StoredNotification): void;
  protected abstract sendEvent(event: Event): void;

  disarmTriggers(): void {
    this.armedTriggers.forEach((cancel) => cancel());
    this.armedTriggers.clear();
  }

  /** The user swipes the notification away. */
  dismiss(notification: StoredNotification): void {
    this.displayed.delete(notification.id);
    this.sendEvent({
      type: NOTIFEE_EVENT_TYPES.dismissed,
      detail: { notification },
    });
  }

  protected removeTrigger(id: string): void {
    this.armedTriggers.get(id)?.();
    this.armedTriggers.delete(id);
    this.storedTriggers.delete(id);
  }

  protected createSharedMethods() {
    return {
      createTriggerNotification: async (
        notification: StoredNotification,
        trigger: TimestampTrigger,
      ) => {
        this.removeTrigger(notification.id);
        this.storedTriggers.set(notification.id, { notification, trigger });
        this.armTrigger({ notification, trigger });
      },
      displayNotification: async (notification: StoredNotification) =>
        this.display(notification),
      getTriggerNotificationIds: async () => [...this.storedTriggers.keys()],
      getTriggerNotifications: async () => [...this.storedTriggers.values()],
      getDisplayedNotifications: async () =>
        [...this.displayed.values()].map((notification) => ({
          id: notification.id,
          notification,
        })),
    };
  }
}
