import { useAtomValue } from "jotai";

import { activeTopicIdsAtom, topicsByIdAtom } from "../../../atoms/topics";
import type { Topic } from "../../../models/lesson";
import { getTaughtTopicId } from "../../topics/services/taughtTopic";

/** Returns the topic that an alarm with this stored topicId teaches now. */
export function useTaughtTopic(topicId: string): Topic | undefined {
  const topicsById = useAtomValue(topicsByIdAtom);
  const taughtId = getTaughtTopicId(topicId, useAtomValue(activeTopicIdsAtom));
  return taughtId === undefined ? undefined : topicsById.get(taughtId);
}
