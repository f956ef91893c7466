import { Vibration } from "react-native";

import type { Device } from "../../dependencies";
import { getDeviceLocale } from "../locale";
import type { Spec } from "../specs/NativeAlarmSupportAndroid";
import { isInForeground, type SystemEvents } from "../systemEvents";

export function createDevice(native: Spec, events: SystemEvents): Device {
  return {
    isInForeground,
    subscribe: events.subscribe,
    getLocale: () => getDeviceLocale(native.getFirstWeekday()),
    setSessionWindowEnabled: (isEnabled) =>
      native.setSessionWindowEnabled(isEnabled),
    setNavigationBarDark: (isDark) => native.setNavigationBarDark(isDark),
    setRingActive: (isActive) => native.setSilenceKeysEnabled(isActive),
    setRingVibrationEnabled: (isEnabled) =>
      native.setAlarmVibrationEnabled(isEnabled),
    vibrateOnce: () => Vibration.vibrate(),
  };
}
