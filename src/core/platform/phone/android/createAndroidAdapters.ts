import { AppRegistry } from "react-native";

import { forwardNotifeeEvents } from "../notifeeEvents";
import type { Spec } from "../specs/NativeAlarmSupportAndroid";
import { forwardAppState, type SystemEvents } from "../systemEvents";
import { createClock } from "./clock";
import { createDevice } from "./device";
import { createNotifier } from "./notifier";
import { createPermissions } from "./permissions";
import { createTriggerScheduler } from "./triggerScheduler";

/** SystemChangeReceiver.kt starts this task. */
const SYSTEM_CHANGED_TASK = "SystemChanged";

export function createAndroidAdapters(native: Spec, events: SystemEvents) {
  forwardAppState(events.emit);
  forwardNotifeeEvents(events.emit, (id) => native.removeDirectBootTrigger(id));
  native.onSilenceKeyPressed(() => events.emit("ringSilenced"));
  AppRegistry.registerHeadlessTask(
    SYSTEM_CHANGED_TASK,
    () => () => events.emit("systemChanged"),
  );

  const clock = createClock(native);
  return {
    clock,
    device: createDevice(native, events),
    notifier: createNotifier(clock, events),
    permissions: createPermissions(native),
    triggerScheduler: createTriggerScheduler(native),
  };
}
