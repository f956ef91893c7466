import type { AppContext } from "../../../core/appContext";
import {
  buildStreakCheckpointStatement,
  selectDayRecordsAfter,
  selectStreakCheckpoint,
} from "../../../core/database/historyQueries";
import { runReported } from "../../../core/runReported";
import type { StreakSummary } from "../../../models/progress";
import {
  EMPTY_STREAK_SUMMARY,
  getCurrentStreak,
  getStreaks,
  type Streaks,
  summarizeStreaks,
} from "./streak";

/** Equals getStreaks over all records, but normally reads only those added since the last call. */
export async function loadStreaks(
  context: AppContext,
  today: string,
): Promise<Streaks> {
  const summary = await updateCheckpoint(context);
  if (summary.lastDate !== null && summary.lastDate > today) {
    // The clock moved back, so the current streak is not the latest one.
    return getStreaks(await selectDayRecordsAfter(context.sqlDriver, 0), today);
  }
  return {
    current: getCurrentStreak(summary, today),
    best: summary.bestLength,
  };
}

async function updateCheckpoint(context: AppContext): Promise<StreakSummary> {
  const { sqlDriver } = context;
  const checkpoint = (await selectStreakCheckpoint(sqlDriver)) ?? {
    ...EMPTY_STREAK_SUMMARY,
    lastRowId: 0,
  };
  const { lastDate, lastRowId } = checkpoint;
  const newRecords = await selectDayRecordsAfter(sqlDriver, lastRowId);
  const lastRecord = newRecords.at(-1);
  if (lastRecord === undefined) {
    return checkpoint;
  }

  const isBackdated =
    lastDate !== null && newRecords.some(({ date }) => date < lastDate);
  const summary = isBackdated
    ? summarizeStreaks(await selectDayRecordsAfter(sqlDriver, 0))
    : summarizeStreaks(newRecords, checkpoint);
  await runReported(context, "write streak checkpoint", () =>
    sqlDriver.executeBatch([
      buildStreakCheckpointStatement({
        ...summary,
        lastRowId: lastRecord.rowId,
      }),
    ]),
  );
  return summary;
}
