import { tzOffset } from "@date-fns/tz";

import {
  resolveWallClockMs,
  toWallClockMs,
} from "../../../src/core/time/localTime";

export type Cancel = () => void;

interface Entry {
  getDueMs: () => number;
  callback: () => unknown;
}

/** The wall clock, the uptime and the time zone of a simulated phone. */
export class PhoneClock {
  private uptimeMs = 0;
  private readonly entries = new Set<Entry>();

  constructor(
    public nowMs: number,
    public timeZone: string,
  ) {}

  getUtcOffsetMinutes = (instantMs: number): number =>
    tzOffset(this.timeZone, new Date(instantMs));

  /** getDueMs is evaluated on every step, so an entry can follow the zone. */
  schedule(getDueMs: () => number, callback: () => unknown): Cancel {
    const entry = { getDueMs, callback };
    this.entries.add(entry);
    return () => this.entries.delete(entry);
  }

  /** Fires at the local time that instantMs has now, in whichever zone the phone then is. */
  scheduleLocalTime(instantMs: number, callback: () => unknown): Cancel {
    const wallClockMs = toWallClockMs(instantMs, this.getUtcOffsetMinutes);
    const getFirstMatchMs = () =>
      resolveWallClockMs(wallClockMs, this.getUtcOffsetMinutes);
    // DST repeats an hour. The next match is the second once the first has passed.
    const repeatDelayMs =
      getFirstMatchMs() <= this.nowMs ? instantMs - getFirstMatchMs() : 0;
    return this.schedule(() => getFirstMatchMs() + repeatDelayMs, callback);
  }

  /** Measures uptime, so setting the clock does not affect it. */
  startTimer(
    delayMs: number,
    callback: () => unknown,
    isPaused = () => false,
  ): Cancel {
    const dueUptimeMs = this.uptimeMs + delayMs;
    return this.schedule(
      () => (isPaused() ? Infinity : this.nowMs + dueUptimeMs - this.uptimeMs),
      callback,
    );
  }

  /** Runs the first entry that is due by targetMs, or else moves there and returns false. */
  runNextEntry(targetMs: number): boolean {
    const [next] = [...this.entries]
      .map((entry) => ({ entry, dueMs: entry.getDueMs() }))
      .filter(({ dueMs }) => dueMs <= targetMs)
      .sort((first, second) => first.dueMs - second.dueMs);
    const elapsedMs = Math.max((next?.dueMs ?? targetMs) - this.nowMs, 0);
    this.nowMs += elapsedMs;
    this.uptimeMs += elapsedMs;
    if (next) {
      this.entries.delete(next.entry);
      next.entry.callback();
    }
    return next !== undefined;
  }
}
