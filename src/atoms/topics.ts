import { atom } from "jotai";

import { getStarterContent } from "../core/starterContent";
import type { Topic, UserTopic } from "../models/lesson";
import { userSettingsAtom } from "./settings";
import { limitsAtom } from "./subscription";

/** The chosen topics, first-added first. */
export const userTopicsAtom = atom<UserTopic[]>([]);

/** The chosen topics that are taught. The others are read-only after a lapse. */
export const activeTopicIdsAtom = atom((get) =>
  get(userTopicsAtom)
    .slice(0, get(limitsAtom).maxTopicCount)
    .map(({ topicId }) => topicId),
);

/** Every topic that the app knows, with its title in the lesson language if it has one. */
export const topicsByIdAtom = atom(
  (get): Map<string, Topic> =>
    new Map(
      getStarterContent(get(userSettingsAtom).explainLang).topics.map(
        (topic) => [topic.id, topic],
      ),
    ),
);
