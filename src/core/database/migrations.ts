import type { SqlDriver } from "../platform/dependencies";

/**
 * Entry N upgrades user_version N to N + 1. Append new entries and never edit a
 * released one. The SQL must run on SQLite 3.19, the version in Android 8.1.
 */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE alarms (
      id TEXT PRIMARY KEY,
      hour INTEGER NOT NULL,
      minute INTEGER NOT NULL,
      weekdays TEXT NOT NULL,
      label TEXT NOT NULL,
      sound TEXT NOT NULL,
      topicId TEXT NOT NULL,
      questionCount INTEGER NOT NULL,
      returnMinutes INTEGER NOT NULL,
      enabled INTEGER NOT NULL,
      createdAt TEXT NOT NULL,
      nextOccurrenceAt TEXT,
      skippedOccurrenceAt TEXT,
      lastFiredAt TEXT
    )`,
    `CREATE TABLE sessions (
      id TEXT PRIMARY KEY,
      alarmId TEXT,
      firedAt TEXT NOT NULL,
      state TEXT NOT NULL,
      returns INTEGER NOT NULL,
      currentQuestionIndex INTEGER NOT NULL,
      itemIds TEXT NOT NULL,
      solvedAt TEXT,
      lessons TEXT NOT NULL,
      label TEXT NOT NULL,
      sound TEXT NOT NULL,
      returnMinutes INTEGER,
      nextReturnAt TEXT,
      isSilenced INTEGER NOT NULL,
      wrongAnswerCount INTEGER NOT NULL,
      isTest INTEGER NOT NULL
    )`,
    "CREATE INDEX sessionsByState ON sessions (state)",
    // One row per downloaded topic.
    `CREATE TABLE topics (
      id TEXT PRIMARY KEY,
      field TEXT NOT NULL,
      title TEXT NOT NULL,
      subjectLang TEXT NOT NULL,
      packVersion INTEGER NOT NULL,
      explainLang TEXT NOT NULL
    )`,
    // content is the LessonItem as JSON. retiredAt repeats itemProgress.retiredAt,
    // so that one index finds the next item however long the history is.
    `CREATE TABLE items (
      id TEXT PRIMARY KEY,
      topicId TEXT NOT NULL,
      difficulty TEXT NOT NULL,
      position INTEGER NOT NULL,
      retiredAt TEXT,
      content TEXT NOT NULL
    )`,
    `CREATE INDEX itemsByTeachingOrder
      ON items (topicId, difficulty, retiredAt, position)`,
    // One row per retired item. It outlives the item's removal from its pack.
    `CREATE TABLE itemProgress (
      itemId TEXT PRIMARY KEY,
      topicId TEXT NOT NULL,
      term TEXT NOT NULL,
      meaning TEXT NOT NULL,
      retiredAt TEXT NOT NULL,
      attempts INTEGER NOT NULL
    )`,
    "CREATE INDEX itemProgressByTopic ON itemProgress (topicId, retiredAt)",
    `CREATE TABLE userTopics (
      topicId TEXT PRIMARY KEY,
      addedAt TEXT NOT NULL
    )`,
    `CREATE TABLE dayRecords (
      sessionId TEXT PRIMARY KEY,
      date TEXT NOT NULL,
      firstRingSolved INTEGER NOT NULL
    )`,
    "CREATE INDEX dayRecordsByDate ON dayRecords (date, firstRingSolved)",
    // These two summaries let Progress open without reading the whole history.
    `CREATE TABLE topicProgress (
      topicId TEXT PRIMARY KEY,
      learnedCount INTEGER NOT NULL
    )`,
    // One row, which covers the dayRecords up to lastRowId.
    `CREATE TABLE streakCheckpoint (
      id INTEGER PRIMARY KEY,
      lastRowId INTEGER NOT NULL,
      lastDate TEXT,
      lastLength INTEGER NOT NULL,
      bestLength INTEGER NOT NULL
    )`,
  ],
];

export async function migrateDatabase(sqlDriver: SqlDriver): Promise<void> {
  const [row] = await sqlDriver.query<{ user_version: number }>(
    "PRAGMA user_version",
  );
  const pendingSql = MIGRATIONS.slice(row?.user_version).flat();
  if (pendingSql.length > 0) {
    await sqlDriver.executeBatch(
      [...pendingSql, `PRAGMA user_version = ${MIGRATIONS.length}`].map(
        (sql) => ({ sql }),
      ),
    );
  }
}
