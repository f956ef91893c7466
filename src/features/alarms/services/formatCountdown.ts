import type { TFunction } from "i18next";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../core/time/durations";

/** Returns "7 h 48 min" or "2 d 3 h". It rounds up to a whole minute, and at least 1. */
export function formatCountdown(durationMs: number, t: TFunction): string {
  const roundedMs = Math.max(Math.ceil(durationMs / MINUTE_MS), 1) * MINUTE_MS;
  const days = Math.floor(roundedMs / DAY_MS);
  const hours = Math.floor((roundedMs % DAY_MS) / HOUR_MS);
  const minutes = days > 0 ? 0 : (roundedMs % HOUR_MS) / MINUTE_MS;
  return [
    days > 0 && t("alarms.duration.days", { days }),
    hours > 0 && t("alarms.duration.hours", { hours }),
    minutes > 0 && t("alarms.duration.minutes", { minutes }),
  ]
    .filter(Boolean)
    .join(" ");
}
