import type {
  DayRecord,
  LearnedItem,
  SolvedSession,
  StreakSummary,
  TopicProgress,
} from "../../models/progress";
import type { SqlDriver, SqlStatement } from "../platform/dependencies";
import { buildPlaceholders, buildReplaceStatement } from "./statements";

export interface StreakCheckpoint extends StreakSummary {
  /** The rowid of the last day record that the summary covers. */
  lastRowId: number;
}

type StoredDayRecord = DayRecord & { rowId: number };

const LEARNED_ITEM_COLUMNS = "itemId, topicId, term, meaning, retiredAt";

async function selectDayRecords(
  sqlDriver: SqlDriver,
  clauses: string,
  parameters: (string | number)[],
): Promise<StoredDayRecord[]> {
  const rows = await sqlDriver.query<
    Omit<StoredDayRecord, "firstRingSolved"> & { firstRingSolved: number }
  >(
    `SELECT rowid AS rowId, sessionId, date, firstRingSolved
     FROM dayRecords ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    firstRingSolved: row.firstRingSolved === 1,
  }));
}

/** Returns the records in order of insertion. A rowId of 0 selects all. */
export function selectDayRecordsAfter(sqlDriver: SqlDriver, rowId: number) {
  return selectDayRecords(sqlDriver, "WHERE rowid > ? ORDER BY rowid", [rowId]);
}

/** Both dates are included. */
export function selectDayRecordsBetween(
  sqlDriver: SqlDriver,
  firstDate: string,
  lastDate: string,
): Promise<DayRecord[]> {
  return selectDayRecords(sqlDriver, "WHERE date BETWEEN ? AND ?", [
    firstDate,
    lastDate,
  ]);
}

export async function selectFirstRecordDate(
  sqlDriver: SqlDriver,
): Promise<string | null> {
  const [row] = await sqlDriver.query<{ date: string }>(
    "SELECT date FROM dayRecords ORDER BY date LIMIT 1",
  );
  return row?.date ?? null;
}

export async function selectStreakCheckpoint(
  sqlDriver: SqlDriver,
): Promise<StreakCheckpoint | undefined> {
  const [row] = await sqlDriver.query<StreakCheckpoint>(
    "SELECT lastRowId, lastDate, lastLength, bestLength FROM streakCheckpoint",
  );
  return row;
}

export function buildStreakCheckpointStatement(
  checkpoint: StreakCheckpoint,
): SqlStatement {
  return buildReplaceStatement("streakCheckpoint", { id: 1, ...checkpoint });
}

/** Includes the topics that are no longer chosen. Highest learnedCount first. */
export function selectTopicProgress(
  sqlDriver: SqlDriver,
): Promise<TopicProgress[]> {
  return sqlDriver.query<TopicProgress>(
    `SELECT topicId, learnedCount FROM topicProgress
     ORDER BY learnedCount DESC, topicId`,
  );
}

/** Newest first. */
export function selectLearnedItems(
  sqlDriver: SqlDriver,
  topicId: string,
): Promise<LearnedItem[]> {
  return sqlDriver.query<LearnedItem>(
    `SELECT ${LEARNED_ITEM_COLUMNS} FROM itemProgress
     WHERE topicId = ? ORDER BY retiredAt DESC`,
    [topicId],
  );
}

/** Returns the sessions that were solved on the date, earliest first. */
export async function selectSolvedSessions(
  sqlDriver: SqlDriver,
  date: string,
): Promise<SolvedSession[]> {
  const rows = await sqlDriver.query<
    Omit<SolvedSession, "items"> & { itemIds: string }
  >(
    `SELECT id, firedAt, returns, itemIds
     FROM dayRecords JOIN sessions ON sessions.id = dayRecords.sessionId
     WHERE date = ? ORDER BY firedAt`,
    [date],
  );
  return Promise.all(
    rows.map(async ({ itemIds: itemIdsJson, ...session }) => {
      const itemIds: string[] = JSON.parse(itemIdsJson);
      const items = await sqlDriver.query<LearnedItem>(
        `SELECT ${LEARNED_ITEM_COLUMNS} FROM itemProgress
         WHERE itemId IN (${buildPlaceholders(itemIds)}) ORDER BY retiredAt`,
        itemIds,
      );
      return { ...session, items };
    }),
  );
}
