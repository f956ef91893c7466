import type {
  Difficulty,
  LessonItem,
  LessonLanguage,
  Topic,
} from "../../models/lesson";
import type { SqlDriver, SqlStatement } from "../platform/dependencies";
import { buildPlaceholders, buildReplaceStatement } from "./statements";

/** A downloaded topic, in the lesson language of its stored items. */
export interface StoredTopic extends Topic {
  explainLang: LessonLanguage;
}

export interface ItemCandidate {
  topic: Topic;
  item: LessonItem;
  retiredAt: string | null;
}

interface CandidateFilter {
  /** Null matches every stored topic. */
  topicIds: string[] | null;
  difficulty: Difficulty;
  limit: number;
}

type CandidateRow = Topic & { retiredAt: string | null; content: string };

export function selectStoredTopics(
  sqlDriver: SqlDriver,
): Promise<StoredTopic[]> {
  return sqlDriver.query<StoredTopic>(
    "SELECT id, field, title, subjectLang, packVersion, explainLang FROM topics",
  );
}

/** Maps the id of each stored topic to its count of unretired items at the level. */
export async function selectUnretiredCounts(
  sqlDriver: SqlDriver,
  difficulty: Difficulty,
): Promise<Map<string, number>> {
  const rows = await sqlDriver.query<{ id: string; itemCount: number }>(
    `SELECT id,
       (SELECT COUNT(*) FROM items
        WHERE topicId = topics.id AND difficulty = ? AND retiredAt IS NULL) AS itemCount
     FROM topics`,
    [difficulty],
  );
  return new Map(rows.map(({ id, itemCount }) => [id, itemCount]));
}

/** Returns unretired items in teaching order, then retired items, oldest first. */
export async function selectItemCandidates(
  sqlDriver: SqlDriver,
  { topicIds, difficulty, limit }: CandidateFilter,
): Promise<ItemCandidate[]> {
  const topicList = topicIds
    ? buildPlaceholders(topicIds)
    : "SELECT id FROM topics";
  const rows = await sqlDriver.query<CandidateRow>(
    `SELECT topics.id, field, title, subjectLang, packVersion, retiredAt, content
     FROM items JOIN topics ON topics.id = items.topicId
     WHERE items.topicId IN (${topicList}) AND difficulty = ?
     ORDER BY retiredAt, position LIMIT ${limit}`,
    [...(topicIds ?? []), difficulty],
  );
  return rows.map(({ retiredAt, content, ...topic }) => ({
    topic,
    item: JSON.parse(content),
    retiredAt,
  }));
}

/** Replaces all stored items of a topic. Retired items stay retired. */
export function buildTopicImportStatements(
  topic: Topic,
  explainLang: LessonLanguage,
  items: LessonItem[],
): SqlStatement[] {
  return [
    buildReplaceStatement("topics", { ...topic, explainLang }),
    { sql: "DELETE FROM items WHERE topicId = ?", parameters: [topic.id] },
    ...items.map((item, position) => ({
      sql: `INSERT INTO items (id, topicId, difficulty, position, content, retiredAt)
            VALUES (?, ?, ?, ?, ?,
              (SELECT retiredAt FROM itemProgress WHERE itemId = ?))`,
      parameters: [
        item.id,
        topic.id,
        item.difficulty,
        position,
        JSON.stringify(item),
        item.id,
      ],
    })),
  ];
}
