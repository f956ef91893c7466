import { CHANNEL_SOUNDS } from "./FakeAndroidNotifee";
import type { AudibleSound } from "./FakeOs";
import type { Cancel, PhoneClock } from "./PhoneClock";

interface DirectBootTrigger {
  fireAtMs: number;
  timeoutMs: number;
  channelId: string;
}

/** Models DirectBootStore.kt and DirectBootReceiver.kt. */
export class FakeDirectBoot {
  readonly triggers = new Map<string, DirectBootTrigger>();
  private ringingTrigger: DirectBootTrigger | null = null;
  private cancelAlarm: Cancel | null = null;

  constructor(private readonly clock: PhoneClock) {}

  processTriggers(): void {
    const entries = [...this.triggers].sort(
      ([, first], [, second]) => first.fireAtMs - second.fireAtMs,
    );
    for (const [id, trigger] of entries) {
      if (trigger.fireAtMs > this.clock.nowMs) {
        this.cancelAlarm = this.clock.schedule(
          () => trigger.fireAtMs,
          () => this.processTriggers(),
        );
        return;
      }
      this.ringingTrigger = trigger;
      this.triggers.delete(id);
    }
  }

  getAudibleSounds(): AudibleSound[] {
    const trigger = this.ringingTrigger;
    const name = CHANNEL_SOUNDS.get(trigger?.channelId ?? "");
    return trigger &&
      name &&
      this.clock.nowMs < trigger.fireAtMs + trigger.timeoutMs
      ? [{ source: "directBoot", name }]
      : [];
  }

  silence(): void {
    this.ringingTrigger = null;
  }

  stop(): void {
    this.silence();
    this.cancelAlarm?.();
  }
}
