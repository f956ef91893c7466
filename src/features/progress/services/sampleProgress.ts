import { addDays, getMonth } from "./calendarDates";
import type { ProgressOverview } from "./loadProgress";
import { getDayStatuses, getStreaks } from "./streak";

const SAMPLE_DAY_COUNT = 60;
/** Counted back from today. */
const SOLVED_LATER_DAY_OFFSETS = [12, 34, 47];

/** The locked preview's illustration. It reads nothing of the user's history. */
export function createSampleProgress(today: string): ProgressOverview {
  const records = Array.from({ length: SAMPLE_DAY_COUNT }, (_, dayOffset) => ({
    date: addDays(today, -dayOffset),
    firstRingSolved: !SOLVED_LATER_DAY_OFFSETS.includes(dayOffset),
    sessionId: `sample-${dayOffset}`,
  }));
  return {
    streaks: getStreaks(records, today),
    month: getMonth(today),
    dayStatuses: getDayStatuses(records),
    firstRecordDate: today,
    topics: [
      { topicId: "astronomy", learnedCount: 43 },
      { topicId: "world-history", learnedCount: 17 },
    ],
  };
}
