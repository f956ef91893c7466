import { tzOffset } from "@date-fns/tz";

import type { Clock, Unsubscribe } from "../../src/core/platform/dependencies";

interface Timer {
  dueMs: number;
  callback: () => unknown;
}

/** A clock that moves only when it is told to. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(
    private nowMs: number,
    public timeZone: string,
  ) {}

  getNowMs(): number {
    return this.nowMs;
  }

  getUtcOffsetMinutes = (instantMs: number): number =>
    tzOffset(this.timeZone, new Date(instantMs));

  startTimer(delayMs: number, callback: () => unknown): Unsubscribe {
    const timer = { dueMs: this.nowMs + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  advanceBy(durationMs: number): Promise<void> {
    return this.advanceTo(this.nowMs + durationMs);
  }

  /** Runs and awaits every timer on the way, each at its own time. */
  async advanceTo(targetMs: number): Promise<void> {
    for (
      let timer = this.findFirstTimer(targetMs);
      timer !== undefined;
      timer = this.findFirstTimer(targetMs)
    ) {
      this.timers.delete(timer);
      this.nowMs = Math.max(this.nowMs, timer.dueMs);
      await timer.callback();
    }
    this.nowMs = Math.max(this.nowMs, targetMs);
  }

  private findFirstTimer(targetMs: number): Timer | undefined {
    return [...this.timers]
      .filter(({ dueMs }) => dueMs <= targetMs)
      .sort((first, second) => first.dueMs - second.dueMs)[0];
  }
}
