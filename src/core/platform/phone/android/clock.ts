import type { Clock } from "../../dependencies";
import type { Spec } from "../specs/NativeAlarmSupportAndroid";

/** Uses native timers, because setTimeout pauses with the activity. */
export function createClock(native: Spec): Clock {
  const callbacks = new Map<number, () => unknown>();
  let nextTimerId = 0;

  native.onTimerFired((timerId) => {
    const callback = callbacks.get(timerId);
    callbacks.delete(timerId);
    callback?.();
  });

  return {
    getNowMs: () => Date.now(),
    getUtcOffsetMinutes: (instantMs) => native.getUtcOffsetMinutes(instantMs),
    startTimer(delayMs, callback) {
      const timerId = nextTimerId++;
      callbacks.set(timerId, callback);
      native.startTimer(timerId, delayMs);
      return () => {
        if (callbacks.delete(timerId)) {
          native.cancelTimer(timerId);
        }
      };
    },
  };
}
