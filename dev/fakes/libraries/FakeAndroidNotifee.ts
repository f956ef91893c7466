import type { Event } from "@notifee/react-native";

import { RING_SOUNDS } from "../../../src/models/alarm";
import {
  FakeNotifee,
  NOTIFEE_EVENT_NAME,
  NOTIFEE_EVENT_TYPES,
  type StoredNotification,
  type StoredTrigger,
} from "./FakeNotifee";
import type { AudibleSound, OsHost } from "./FakeOs";

const SET_ALARM_CLOCK = 4;
const CANCEL_TYPES = { displayed: 1, trigger: 2 };
const SERVICE_TASK_NAME = "app.notifee.foreground-service-headless-task";

/** How long an exact alarm lets the app start a service from the background. */
const SERVICE_EXEMPTION_MS = 10_000;

/** The channels of NotificationChannels.kt, with their USAGE_ALARM sounds. */
export const CHANNEL_SOUNDS = new Map<string, string | null>([
  ...RING_SOUNDS.map((sound) => [`ring_${sound}`, sound] as const),
  ["ring_silent", null],
  ["playback", null],
  ["missed_alarm", null],
]);

export class FakeAndroidNotifee extends FakeNotifee {
  canScheduleExactAlarms = true;
  refusesForegroundService = false;
  serviceNotification: StoredNotification | null = null;
  serviceStartCount = 0;
  private serviceExemptionEndMs = 0;
  /** Android plays one notification's sound at a time. */
  private soundingNotificationId: string | null = null;

  constructor(
    host: OsHost,
    private readonly onFullScreenAction: () => void,
  ) {
    super(host);
  }

  createNativeModule() {
    const getNotificationSettings = async () => ({
      authorizationStatus: Number(this.host.settings.areNotificationsAllowed),
      android: { alarm: Number(this.canScheduleExactAlarms) },
    });
    return {
      ...this.createSharedMethods(),
      getNotificationSettings,
      requestPermission: getNotificationSettings,
      isBatteryOptimizationEnabled: async () => false,
      stopForegroundService: async () => this.stopService(),
      cancelAllNotificationsWithIds: async (ids: string[], type: number) => {
        for (const id of ids) {
          if (type !== CANCEL_TYPES.trigger) {
            this.displayed.delete(id);
          }
          if (type !== CANCEL_TYPES.displayed) {
            this.removeTrigger(id);
          }
        }
      },
    };
  }

  getAudibleSounds(): AudibleSound[] {
    const options = this.displayed.get(
      this.soundingNotificationId ?? "",
    )?.android;
    const name = CHANNEL_SOUNDS.get(options?.channelId ?? "");
    return name && options?.loopSound ? [{ source: "notification", name }] : [];
  }

  /** notifee does this after the first unlock, and when the permission is granted. */
  armStoredTriggers(): void {
    this.disarmTriggers();
    this.storedTriggers.forEach((stored) => this.armTrigger(stored));
  }

  grantServiceExemption(): void {
    this.serviceExemptionEndMs = this.host.clock.nowMs + SERVICE_EXEMPTION_MS;
  }

  stopService(): void {
    this.displayed.delete(this.serviceNotification?.id ?? "");
    this.serviceNotification = null;
  }

  pressServiceAction(): void {
    const notification = this.serviceNotification ?? undefined;
    const pressAction = notification?.android?.actions?.[0]?.pressAction;
    this.sendEvent({
      type: NOTIFEE_EVENT_TYPES.actionPress,
      detail: { notification, pressAction },
    });
  }

  protected armTrigger({ notification, trigger }: StoredTrigger): void {
    const { alarmManager } = trigger;
    if (
      typeof alarmManager !== "object" ||
      alarmManager.type !== SET_ALARM_CLOCK
    ) {
      throw new Error("Doze defers every alarm type but SET_ALARM_CLOCK");
    }
    if (!this.canScheduleExactAlarms) {
      return;
    }
    const deliverTrigger = () => {
      this.removeTrigger(notification.id);
      this.grantServiceExemption();
      this.display(notification);
    };
    this.armedTriggers.set(
      notification.id,
      this.host.clock.schedule(() => trigger.timestamp, deliverTrigger),
    );
  }

  protected display(notification: StoredNotification): void {
    const channelId = notification.android?.channelId ?? "";
    if (!CHANNEL_SOUNDS.has(channelId)) {
      throw new Error(`The channel "${channelId}" does not exist`);
    }
    if (notification.android?.asForegroundService) {
      this.startService(notification);
    }
    const isIgnored =
      notification.android?.asForegroundService &&
      notification !== this.serviceNotification;
    if (this.host.settings.areNotificationsAllowed && !isIgnored) {
      this.post(notification);
    }
    this.sendEvent({
      type: NOTIFEE_EVENT_TYPES.delivered,
      detail: { notification },
    });
  }

  protected sendEvent(event: Event): void {
    const process = this.host.startProcess();
    if (process.isInForeground) {
      process.events.emit(NOTIFEE_EVENT_NAME, event);
    } else {
      void process.runHeadlessTask(NOTIFEE_EVENT_NAME, event);
    }
  }

  private post(notification: StoredNotification): void {
    const { id, android = {} } = notification;
    const isNew = !this.displayed.has(id);
    this.displayed.set(id, notification);
    if (
      CHANNEL_SOUNDS.get(android.channelId ?? "") &&
      (isNew || !android.onlyAlertOnce)
    ) {
      this.soundingNotificationId = id;
    }
    if (android.timeoutAfter) {
      // A timeout sends the same delete intent as a swipe.
      this.host.clock.startTimer(android.timeoutAfter, () => {
        if (this.displayed.get(id) === notification) {
          this.dismiss(notification);
        }
      });
    }
    if (isNew && android.fullScreenAction) {
      this.onFullScreenAction();
    }
  }

  private startService(notification: StoredNotification): void {
    const process = this.host.startProcess();
    if (this.serviceNotification === null) {
      const isAllowed =
        process.isInForeground ||
        this.host.clock.nowMs <= this.serviceExemptionEndMs;
      if (!isAllowed || this.refusesForegroundService) {
        throw new Error("ForegroundServiceStartNotAllowedException");
      }
      this.serviceStartCount += 1;
      this.serviceNotification = notification;
      void process.runHeadlessTask(SERVICE_TASK_NAME, { notification });
    } else if (this.serviceNotification.id === notification.id) {
      this.serviceNotification = notification;
    }
  }
}
