import { atom } from "jotai";

import type { DeviceLocale } from "../core/platform/dependencies";
import type { RingCheck } from "../core/platform/permissions";

export const deviceLocaleAtom = atom<DeviceLocale>({
  languageCodes: [],
  uses24HourClock: false,
  firstWeekday: 0,
});

export const ringChecksAtom = atom<RingCheck[]>([]);
