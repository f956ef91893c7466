import { getLocales, uses24HourClock } from "react-native-localize";

import type { DeviceLocale } from "../dependencies";

export function getDeviceLocale(firstWeekday: number): DeviceLocale {
  return {
    languageCodes: getLocales().map((locale) => locale.languageCode),
    uses24HourClock: uses24HourClock(),
    firstWeekday,
  };
}
