import type { LessonItem } from "../../models/lesson";
import type { DayRecord } from "../../models/progress";
import type { SqlDriver, SqlStatement } from "../platform/dependencies";
import { buildPlaceholders, buildReplaceStatement } from "./statements";

export function buildRetirementStatements(
  { id, topicId, term, meaning }: LessonItem,
  retiredAt: string,
  attemptCount: number,
): SqlStatement[] {
  return [
    {
      sql: `INSERT OR REPLACE INTO topicProgress (topicId, learnedCount)
            SELECT ?,
              1 + IFNULL((SELECT learnedCount FROM topicProgress WHERE topicId = ?), 0)
            WHERE NOT EXISTS (SELECT 1 FROM itemProgress WHERE itemId = ?)`,
      parameters: [topicId, topicId, id],
    },
    {
      sql: `INSERT OR REPLACE INTO itemProgress
              (itemId, topicId, term, meaning, retiredAt, attempts)
            VALUES (?, ?, ?, ?, ?,
              ? + IFNULL((SELECT attempts FROM itemProgress WHERE itemId = ?), 0))`,
      parameters: [id, topicId, term, meaning, retiredAt, attemptCount, id],
    },
    {
      sql: "UPDATE items SET retiredAt = ? WHERE id = ?",
      parameters: [retiredAt, id],
    },
  ];
}

export function buildDayRecordStatement(record: DayRecord): SqlStatement {
  return buildReplaceStatement("dayRecords", {
    ...record,
    firstRingSolved: Number(record.firstRingSolved),
  });
}

/** Maps the id of each retired item among itemIds to its retiredAt. */
export async function selectRetirementTimes(
  sqlDriver: SqlDriver,
  itemIds: string[],
): Promise<Map<string, string>> {
  const rows = await sqlDriver.query<{ itemId: string; retiredAt: string }>(
    `SELECT itemId, retiredAt FROM itemProgress
     WHERE itemId IN (${buildPlaceholders(itemIds)})`,
    itemIds,
  );
  return new Map(rows.map(({ itemId, retiredAt }) => [itemId, retiredAt]));
}
