import type { DayRecord, StreakSummary } from "../../../models/progress";
import { addDays } from "./calendarDates";

export interface Streaks {
  current: number;
  best: number;
}

export type DayStatus = "firstRing" | "solvedLater";

export const EMPTY_STREAK_SUMMARY: StreakSummary = {
  lastDate: null,
  lastLength: 0,
  bestLength: 0,
};

/** today is YYYY-MM-DD. A later record, from a clock that moved back, counts only for best. */
export function getStreaks(records: DayRecord[], today: string): Streaks {
  const pastRecords = records.filter(({ date }) => date <= today);
  return {
    current: getCurrentStreak(summarizeStreaks(pastRecords), today),
    best: summarizeStreaks(records).bestLength,
  };
}

/** Adds the records to previousSummary. None may be dated before its lastDate. */
export function summarizeStreaks(
  records: DayRecord[],
  previousSummary = EMPTY_STREAK_SUMMARY,
): StreakSummary {
  const countingDates = [...getDayStatuses(records)]
    .filter(([, status]) => status === "firstRing")
    .map(([date]) => date)
    .sort();

  let { lastDate, lastLength, bestLength } = previousSummary;
  for (const date of countingDates) {
    if (date !== lastDate) {
      lastLength = addDays(date, -1) === lastDate ? lastLength + 1 : 1;
      bestLength = Math.max(bestLength, lastLength);
      lastDate = date;
    }
  }
  return { lastDate, lastLength, bestLength };
}

/** The current streak ends today, or yesterday while today has no counting record. */
export function getCurrentStreak(
  { lastDate, lastLength }: StreakSummary,
  today: string,
): number {
  return lastDate === today || lastDate === addDays(today, -1) ? lastLength : 0;
}

/** A date is "firstRing", and counts, when any of its records has firstRingSolved. */
export function getDayStatuses(records: DayRecord[]): Map<string, DayStatus> {
  const statuses = new Map<string, DayStatus>();
  for (const { date, firstRingSolved } of records) {
    if (statuses.get(date) !== "firstRing") {
      statuses.set(date, firstRingSolved ? "firstRing" : "solvedLater");
    }
  }
  return statuses;
}
