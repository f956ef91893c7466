import type { UserTopic } from "../../models/lesson";
import type { SqlDriver } from "../platform/dependencies";

export function selectUserTopics(sqlDriver: SqlDriver): Promise<UserTopic[]> {
  // rowid keeps the order of addition even if the clock moved back in between.
  return sqlDriver.query<UserTopic>(
    "SELECT topicId, addedAt FROM userTopics ORDER BY rowid",
  );
}
