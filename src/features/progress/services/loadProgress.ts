import type { AppContext } from "../../../core/appContext";
import {
  selectDayRecordsBetween,
  selectFirstRecordDate,
  selectTopicProgress,
} from "../../../core/database/historyQueries";
import type { TopicProgress } from "../../../models/progress";
import { getLastDate, getMonth } from "./calendarDates";
import { loadStreaks } from "./loadStreaks";
import { type DayStatus, getDayStatuses, type Streaks } from "./streak";

export interface ProgressOverview {
  streaks: Streaks;
  /** YYYY-MM. */
  month: string;
  /** The solved dates of the month. */
  dayStatuses: Map<string, DayStatus>;
  /** Null until an alarm has been solved. */
  firstRecordDate: string | null;
  topics: TopicProgress[];
}

/** Loads all that Progress shows. Its cost does not grow with the history. */
export async function loadProgress(
  context: AppContext,
  today: string,
  month = getMonth(today),
): Promise<ProgressOverview> {
  const { sqlDriver } = context;
  const [streaks, records, firstRecordDate, topics] = await Promise.all([
    loadStreaks(context, today),
    selectDayRecordsBetween(sqlDriver, `${month}-01`, getLastDate(month)),
    selectFirstRecordDate(sqlDriver),
    selectTopicProgress(sqlDriver),
  ]);
  const dayStatuses = getDayStatuses(records);
  return { streaks, month, dayStatuses, firstRecordDate, topics };
}
