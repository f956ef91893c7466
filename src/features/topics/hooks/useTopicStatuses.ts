import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";

import { activeDifficultyAtom } from "../../../atoms/settings";
import {
  activeTopicIdsAtom,
  catalogAtom,
  lessonLanguageAtom,
  storedTopicsAtom,
  topicDownloadsAtom,
  userTopicsAtom,
} from "../../../atoms/topics";
import { useAppContext } from "../../../core/appContext";
import { selectUnretiredCounts } from "../../../core/database/packTables";
import { runReported } from "../../../core/runReported";
import { getTopicStatus, type TopicStatus } from "../services/topicStatus";

/** Returns a function from a topic's id to its current status. */
export function useTopicStatuses(): (topicId: string) => TopicStatus {
  const context = useAppContext();
  const activeTopicIds = useAtomValue(activeTopicIdsAtom);
  const catalog = useAtomValue(catalogAtom);
  const difficulty = useAtomValue(activeDifficultyAtom);
  const downloads = useAtomValue(topicDownloadsAtom);
  const explainLang = useAtomValue(lessonLanguageAtom);
  const storedTopics = useAtomValue(storedTopicsAtom);
  const userTopics = useAtomValue(userTopicsAtom);

  // Items retire only during a session, when no topic list is mounted.
  const [unretiredCounts, setUnretiredCounts] = useState<Map<string, number>>();
  useEffect(() => {
    void runReported(context, "count items", () =>
      selectUnretiredCounts(context.sqlDriver, difficulty),
    ).then(setUnretiredCounts);
  }, [context, difficulty, storedTopics]);

  return (topicId) => {
    const isChosen = userTopics.some((topic) => topic.topicId === topicId);
    return getTopicStatus({
      isChosen,
      isReadOnly: isChosen && !activeTopicIds.includes(topicId),
      catalogTopic: catalog.get(topicId),
      storedTopic: storedTopics.get(topicId),
      download: downloads.get(topicId),
      unretiredCount: unretiredCounts?.get(topicId),
      explainLang,
      difficulty,
    });
  };
}
