import type { Clock, Unsubscribe } from "../../src/core/platform/dependencies";
import type {
  SchedulerKind,
  Trigger,
  TriggerScheduler,
} from "../../src/core/platform/triggerScheduler";

/** Android's scheduler: timestamps only, and every delivery runs the app. */
export class FakeTriggerScheduler implements TriggerScheduler {
  deliveredTriggers: Trigger[] = [];
  writeCount = 0;
  private readonly pending = new Map<
    string,
    { fireAtMs: number; cancel: Unsubscribe }
  >();

  constructor(
    private readonly clock: Clock,
    private readonly onDelivered: () => Promise<void>,
  ) {}

  /** Soonest first. */
  getPendingTimes(): number[] {
    return [...this.pending.values()]
      .map(({ fireAtMs }) => fireAtMs)
      .sort((first, second) => first - second);
  }

  async getKind(): Promise<SchedulerKind> {
    return "android";
  }

  async getPendingTriggerIds(): Promise<string[]> {
    return [...this.pending.keys()];
  }

  async createTrigger(trigger: Trigger): Promise<void> {
    if (trigger.timing.type !== "timestamp") {
      throw new Error(`Unsupported timing type "${trigger.timing.type}"`);
    }
    const { fireAtMs } = trigger.timing;
    const cancel = this.clock.startTimer(
      fireAtMs - this.clock.getNowMs(),
      () => {
        this.pending.delete(trigger.id);
        this.deliveredTriggers.push(trigger);
        return this.onDelivered();
      },
    );
    this.writeCount += 1;
    this.pending.set(trigger.id, { fireAtMs, cancel });
  }

  async cancelTrigger(id: string): Promise<void> {
    this.writeCount += 1;
    this.pending.get(id)?.cancel();
    this.pending.delete(id);
  }

  async getDeliveredTriggerIds(): Promise<string[]> {
    return this.deliveredTriggers.map(({ id }) => id);
  }

  async dismissDeliveredTrigger(id: string): Promise<void> {
    this.writeCount += 1;
    this.deliveredTriggers = this.deliveredTriggers.filter(
      (trigger) => trigger.id !== id,
    );
  }
}
