import type {
  NotificationText,
  Notifier,
} from "../../src/core/platform/dependencies";
import type { RingSound } from "../../src/models/alarm";

export class FakeNotifier implements Notifier {
  ring: (NotificationText & { fallbackSound: RingSound | null }) | null = null;
  sleep: NotificationText | null = null;
  readonly missedAlarms: NotificationText[] = [];

  async showRing(
    text: NotificationText,
    fallbackSound: RingSound | null,
  ): Promise<void> {
    this.ring = { ...text, fallbackSound };
  }

  async hideRing(): Promise<void> {
    this.ring = null;
  }

  async showSleep(text: NotificationText): Promise<void> {
    this.sleep = text;
  }

  async hideSleep(): Promise<void> {
    this.sleep = null;
  }

  async showMissedAlarm(text: NotificationText): Promise<void> {
    this.missedAlarms.push(text);
  }
}
