import { Vibration } from "react-native";

import type { Device } from "../../dependencies";
import { getDeviceLocale } from "../locale";
import type { Spec } from "../specs/NativeAlarmSupportIOS";
import { isInForeground, type SystemEvents } from "../systemEvents";

/** Delays between vibrations, whose length iOS fixes. */
const RING_VIBRATION_PATTERN_MS = [0, 1500];

export function createDevice(native: Spec, events: SystemEvents): Device {
  return {
    isInForeground,
    subscribe: events.subscribe,
    getLocale: () => getDeviceLocale(native.getFirstWeekday()),
    setSessionWindowEnabled: (isEnabled) =>
      native.setIdleTimerDisabled(isEnabled),
    // The home indicator adapts to the content behind it.
    setNavigationBarDark() {},
    // iOS does not report the volume and power keys to apps.
    setRingActive() {},
    setRingVibrationEnabled(isEnabled) {
      if (isEnabled) {
        Vibration.vibrate(RING_VIBRATION_PATTERN_MS, true);
      } else {
        Vibration.cancel();
      }
    },
    vibrateOnce: () => Vibration.vibrate(),
  };
}
