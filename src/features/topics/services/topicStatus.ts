import type { DownloadState } from "../../../core/api/downloadError";
import type { StoredTopic } from "../../../core/database/packTables";
import type {
  CatalogTopic,
  Difficulty,
  LessonLanguage,
} from "../../../models/lesson";

export type TopicStatus =
  | DownloadState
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

export interface TopicStatusInput {
  isChosen: boolean;
  isReadOnly: boolean;
  catalogTopic: CatalogTopic | undefined;
  storedTopic: StoredTopic | undefined;
  download: DownloadState | undefined;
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

export function getTopicStatus(input: TopicStatusInput): TopicStatus {
  const { catalogTopic, storedTopic, explainLang, unretiredCount } = input;
  const isStored = storedTopic?.explainLang === explainLang;
  if (input.isReadOnly) {
    return { state: "readOnly" };
  }
  if (catalogTopic === undefined && !isStored) {
    return { state: "unavailable" };
  }
  if (input.download !== undefined) {
    return input.download;
  }
  if (catalogTopic && !isPackCurrent(storedTopic, catalogTopic, explainLang)) {
    if (input.isChosen) {
      return { state: storedTopic ? "outdated" : "missing" };
    }
    if (!isStored) {
      const itemCount = catalogTopic.itemCounts[input.difficulty];
      return { state: "offered", itemCount };
    }
  }
  return unretiredCount === 0
    ? { state: "complete" }
    : { state: "ready", unretiredCount };
}
