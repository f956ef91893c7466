import type { UserTopic } from "../../models/lesson";
import type { SqlDriver, SqlStatement } from "../platform/dependencies";
import { buildReplaceStatement } from "./statements";

export function selectUserTopics(sqlDriver: SqlDriver): Promise<UserTopic[]> {
  // rowid keeps the order of addition even if the clock moved back in between.
  return sqlDriver.query<UserTopic>(
    "SELECT topicId, addedAt FROM userTopics ORDER BY rowid",
  );
}

/** Replaces all rows, and stores userTopics in the given order. */
export function buildUserTopicStatements(
  userTopics: UserTopic[],
): SqlStatement[] {
  return [
    { sql: "DELETE FROM userTopics" },
    ...userTopics.map((userTopic) =>
      buildReplaceStatement("userTopics", { ...userTopic }),
    ),
  ];
}
