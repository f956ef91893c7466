import type { Clock, CrashReporter, SystemEvent } from "../../dependencies";
import { forwardNotifeeEvents } from "../notifeeEvents";
import type { Spec } from "../specs/NativeAlarmSupportIOS";
import { forwardAppState, type SystemEvents } from "../systemEvents";
import { createDevice } from "./device";
import { createNotifier } from "./notifier";
import { createPermissions } from "./permissions";
import { createTriggerScheduler } from "./triggerScheduler";

function createClock(native: Spec): Clock {
  return {
    getNowMs: () => Date.now(),
    getUtcOffsetMinutes: (instantMs) => native.getUtcOffsetMinutes(instantMs),
    // JavaScript timers run for as long as iOS does not suspend the app.
    startTimer(delayMs, callback) {
      const timerId = setTimeout(callback, delayMs);
      return () => clearTimeout(timerId);
    },
  };
}

export function createIosAdapters(native: Spec, events: SystemEvents, crashReporter: CrashReporter) {
  let activeEventCount = 0;

  async function emitInBackgroundTask(event: SystemEvent) {
    activeEventCount += 1;
    native.setBackgroundTaskActive(true);
    await events.emit(event);
    activeEventCount -= 1;
    native.setBackgroundTaskActive(activeEventCount > 0);
  }

  forwardAppState(emitInBackgroundTask);
  forwardNotifeeEvents(emitInBackgroundTask);
  native.onSystemEvent((event) => emitInBackgroundTask(event as SystemEvent));
  native.startSystemEvents();

  return {
    clock: createClock(native),
    device: createDevice(native, events),
    notifier: createNotifier(native, crashReporter),
    permissions: createPermissions(native),
    triggerScheduler: createTriggerScheduler(native),
  };
}
