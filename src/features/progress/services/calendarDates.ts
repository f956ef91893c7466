import { DAY_MS } from "../../../core/time/durations";
import { toIsoString } from "../../../core/time/localTime";

// A date is YYYY-MM-DD and a month is YYYY-MM. Both are computed in UTC, where
// every day has 24 hours, and both sort as strings.

export function addDays(date: string, dayCount: number): string {
  const instantMs = Date.parse(date) + dayCount * DAY_MS;
  return toIsoString(instantMs).slice(0, "YYYY-MM-DD".length);
}

export function getMonth(date: string): string {
  return date.slice(0, "YYYY-MM".length);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

export function getLastDate(month: string): string {
  return addDays(`${addMonths(month, 1)}-01`, -1);
}

export function getWeekStart(date: string, firstWeekday: number): string {
  return addDays(date, -((new Date(date).getUTCDay() - firstWeekday + 7) % 7));
}

export function getWeekDates(weekStart: string): string[] {
  return Array.from({ length: 7 }, (_, index) => addDays(weekStart, index));
}

/** Returns whole weeks, so the first and the last can include dates of other months. */
export function getMonthWeeks(month: string, firstWeekday: number): string[][] {
  const weeks: string[][] = [];
  for (
    let weekStart = getWeekStart(`${month}-01`, firstWeekday);
    getMonth(weekStart) <= month;
    weekStart = addDays(weekStart, 7)
  ) {
    weeks.push(getWeekDates(weekStart));
  }
  return weeks;
}
