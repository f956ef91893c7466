import { tzOffset } from "@date-fns/tz";

import type { Clock, Unsubscribe } from "../../src/core/platform/dependencies";

interface Entry {
  getDueMs: () => number;
  callback: () => unknown;
}

/** A wall clock, an uptime and a time zone. Time passes only when the caller advances it. */
export class FakeClock implements Clock {
  private uptimeMs = 0;
  private readonly entries = new Set<Entry>();

  constructor(
    public nowMs: number,
    public timeZone: string,
  ) {}

  getNowMs(): number {
    return this.nowMs;
  }

  getUtcOffsetMinutes = (instantMs: number): number =>
    tzOffset(this.timeZone, new Date(instantMs));

  /** getDueMs is evaluated on every step, so an entry can follow the zone. */
  schedule(getDueMs: () => number, callback: () => unknown): Unsubscribe {
    const entry = { getDueMs, callback };
    this.entries.add(entry);
    return () => this.entries.delete(entry);
  }

  /** Measures uptime, so setting nowMs does not affect it. */
  startTimer(
    delayMs: number,
    callback: () => unknown,
    isPaused = () => false,
  ): Unsubscribe {
    const dueUptimeMs = this.uptimeMs + delayMs;
    return this.schedule(
      () => (isPaused() ? Infinity : this.nowMs + dueUptimeMs - this.uptimeMs),
      callback,
    );
  }

  advanceBy(durationMs: number): Promise<void> {
    return this.advanceTo(this.nowMs + durationMs);
  }

  /** Runs and awaits every callback that is due by targetMs, each at its own time. */
  async advanceTo(targetMs: number): Promise<void> {
    let entry = this.advanceToNextEntry(targetMs);
    while (entry !== undefined) {
      await entry.callback();
      entry = this.advanceToNextEntry(targetMs);
    }
  }

  /** Removes and returns the first entry that is due by targetMs, or else advances to targetMs. */
  protected advanceToNextEntry(targetMs: number): Entry | undefined {
    const [next] = [...this.entries]
      .map((entry) => ({ entry, dueMs: entry.getDueMs() }))
      .filter(({ dueMs }) => dueMs <= targetMs)
      .sort((first, second) => first.dueMs - second.dueMs);
    const elapsedMs = Math.max((next?.dueMs ?? targetMs) - this.nowMs, 0);
    this.nowMs += elapsedMs;
    this.uptimeMs += elapsedMs;
    if (next) {
      this.entries.delete(next.entry);
    }
    return next?.entry;
  }
}
