import type { TopicDownload } from "../../../atoms/topics";
import type { StoredTopic } from "../../../core/database/packTables";
import type {
  CatalogTopic,
  Difficulty,
  LessonLanguage,
} from "../../../models/lesson";

export type TopicStatus =
  | TopicDownload
  /** Not chosen and not downloaded. */
  | { state: "offered"; itemCount: number }
  /** unretiredCount is undefined until it has been read. */
  | { state: "ready"; unretiredCount: number | undefined }
  /** Chosen, but not downloaded. */
  | { state: "missing" }
  | { state: "outdated" }
  | { state: "complete" }
  | { state: "readOnly" }
  /** Not offered in the lesson language. */
  | { state: "unavailable" };

export interface TopicFacts {
  isChosen: boolean;
  isReadOnly: boolean;
  catalogTopic: CatalogTopic | undefined;
  storedTopic: StoredTopic | undefined;
  download: TopicDownload | undefined;
  unretiredCount: number | undefined;
  explainLang: LessonLanguage;
  difficulty: Difficulty;
}

export function isPackCurrent(
  storedTopic: StoredTopic | undefined,
  catalogTopic: CatalogTopic,
  explainLang: LessonLanguage,
): boolean {
  return (
    storedTopic?.explainLang === explainLang &&
    storedTopic.packVersion >= catalogTopic.packVersion
  );
}

export function getTopicStatus(facts: TopicFacts): TopicStatus {
  const { catalogTopic, storedTopic, explainLang, unretiredCount } = facts;
  const isStored = storedTopic?.explainLang === explainLang;
  if (facts.isReadOnly) {
    return { state: "readOnly" };
  }
  if (catalogTopic === undefined && !isStored) {
    return { state: "unavailable" };
  }
  if (facts.download !== undefined) {
    return facts.download;
  }
  if (catalogTopic && !isPackCurrent(storedTopic, catalogTopic, explainLang)) {
    if (facts.isChosen) {
      return { state: storedTopic ? "outdated" : "missing" };
    }
    if (!isStored) {
      const itemCount = catalogTopic.itemCounts[facts.difficulty];
      return { state: "offered", itemCount };
    }
  }
  return unretiredCount === 0
    ? { state: "complete" }
    : { state: "ready", unretiredCount };
}
