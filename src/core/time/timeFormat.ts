import type { TFunction } from "i18next";

import type { TimeOfDay } from "./localTime";

export interface TimeParts {
  digits: string;
  /** "AM" or "PM" in the interface language. Null on a 24-hour clock. */
  period: string | null;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

export function getTimeParts(
  { hour, minute }: TimeOfDay,
  uses24HourClock: boolean,
  t: TFunction,
): TimeParts {
  if (uses24HourClock) {
    return {
      digits: `${padTwoDigits(hour)}:${padTwoDigits(minute)}`,
      period: null,
    };
  }
  return {
    digits: `${hour % 12 || 12}:${padTwoDigits(minute)}`,
    period: t(hour < 12 ? "common.am" : "common.pm"),
  };
}

export function formatTimeOfDay(
  time: TimeOfDay,
  uses24HourClock: boolean,
  t: TFunction,
): string {
  const { digits, period } = getTimeParts(time, uses24HourClock, t);
  return period === null ? digits : `${digits} ${period}`;
}
