import {
  resolveWallClockMs,
  toWallClockMs,
} from "../../../src/core/time/localTime";
import { FakeClock } from "../FakeClock";

export type Cancel = () => void;

/** Adds local-time entries, and single steps that do not await their callback. */
export class PhoneClock extends FakeClock {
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

  /** Runs the first entry that is due by targetMs, or else moves there and returns false. */
  runNextEntry(targetMs: number): boolean {
    const entry = this.advanceToNextEntry(targetMs);
    entry?.callback();
    return entry !== undefined;
  }
}
