import type { Event } from "@notifee/react-native";

import {
  FakeNotifee,
  NOTIFEE_EVENT_NAME,
  NOTIFEE_EVENT_TYPES,
  type StoredNotification,
  type StoredTrigger,
} from "./FakeNotifee";
import type { AudibleSound } from "./FakeOs";

const MAX_PENDING_COUNT = 64;
const MAX_SOUND_DURATION_MS = 30_000;

export class FakeIosNotifee extends FakeNotifee {
  private categoryIds: string[] = [];
  private sound: { id: string; name: string; endMs: number } | null = null;

  createNativeModule() {
    const getNotificationSettings = async () => {
      const status = Number(this.host.settings.areNotificationsAllowed);
      return { authorizationStatus: status, ios: { sound: status } };
    };
    return {
      ...this.createSharedMethods(),
      getNotificationSettings,
      requestPermission: getNotificationSettings,
      setNotificationCategories: async (categories: { id: string }[]) => {
        this.categoryIds = categories.map(({ id }) => id);
      },
      cancelTriggerNotification: async (id: string) => this.removeTrigger(id),
      cancelDisplayedNotification: async (id: string) =>
        this.displayed.delete(id),
    };
  }

  getAudibleSounds(): AudibleSound[] {
    const { sound, host } = this;
    const isPlaying =
      sound && this.displayed.has(sound.id) && host.clock.nowMs < sound.endMs;
    // timeSensitive passes a Focus, but not the silent switch.
    return isPlaying && !host.settings.isSilentModeOn
      ? [{ source: "notification", name: sound.name }]
      : [];
  }

  protected armTrigger({ notification, trigger }: StoredTrigger): void {
    if (this.storedTriggers.size > MAX_PENDING_COUNT) {
      throw new Error(
        `iOS keeps only ${MAX_PENDING_COUNT} pending notifications`,
      );
    }
    const deliverTrigger = () => {
      this.removeTrigger(notification.id);
      this.display(notification);
      if (this.host.process?.isInForeground) {
        this.sendEvent({
          type: NOTIFEE_EVENT_TYPES.delivered,
          detail: { notification },
        });
      }
    };
    // notifee hands iOS the date components of the timestamp, without a zone.
    this.armedTriggers.set(
      notification.id,
      this.host.clock.scheduleLocalTime(trigger.timestamp, deliverTrigger),
    );
  }

  protected display(notification: StoredNotification): void {
    const { id, ios } = notification;
    const { clock, isPoweredOn, process, settings } = this.host;
    const presentation = process?.isInForeground
      ? ios?.foregroundPresentationOptions
      : { sound: true, list: true };
    const isPresented = presentation?.sound || presentation?.list;
    if (!isPoweredOn || !settings.areNotificationsAllowed || !isPresented) {
      return;
    }
    this.displayed.set(id, notification);
    if (presentation.sound && ios?.sound?.endsWith(".wav")) {
      const name = ios.sound.replace(".wav", "");
      this.sound = { id, name, endMs: clock.nowMs + MAX_SOUND_DURATION_MS };
    }
  }

  protected sendEvent(event: Event): void {
    const categoryId = event.detail.notification?.ios?.categoryId ?? "";
    if (
      event.type === NOTIFEE_EVENT_TYPES.dismissed &&
      !this.categoryIds.includes(categoryId)
    ) {
      return;
    }
    const process = this.host.startProcess();
    const suffix = process.isInForeground ? "" : "-background";
    // The event arrives after the bundle has run.
    this.host.clock.startTimer(0, () =>
      process.events.emit(NOTIFEE_EVENT_NAME + suffix, event),
    );
  }
}
