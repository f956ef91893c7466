import { atom } from "jotai";

import type { DownloadState } from "../core/api/downloadError";
import type { StoredTopic } from "../core/database/packTables";
import { getStarterContent } from "../core/starterContent";
import {
  type CatalogTopic,
  LESSON_LANGUAGES,
  type LessonLanguage,
  type Topic,
  type UserTopic,
} from "../models/lesson";
import { userSettingsAtom } from "./settings";
import { limitsAtom } from "./subscription";

export type Catalogs = Partial<Record<LessonLanguage, CatalogTopic[]>>;

export const lessonLanguageAtom = atom(
  (get) => get(userSettingsAtom).explainLang,
);

/** The chosen topics, first-added first. */
export const userTopicsAtom = atom<UserTopic[]>([]);

/** The chosen topics that are taught. The others are read-only after a lapse. */
export const activeTopicIdsAtom = atom((get) =>
  get(userTopicsAtom)
    .slice(0, get(limitsAtom).maxTopicCount)
    .map(({ topicId }) => topicId),
);

/** The downloaded topics by id, chosen or not. */
export const storedTopicsAtom = atom(new Map<string, StoredTopic>());

/** The running and the failed downloads, by topic id. */
export const topicDownloadsAtom = atom(new Map<string, DownloadState>());

/** The server's catalog in each lesson language, as last fetched. */
export const fetchedCatalogsAtom = atom<Catalogs>({});

/** The topics that are offered in the lesson language, by id. */
export const catalogAtom = atom((get) =>
  indexById(getCatalog(get(fetchedCatalogsAtom), get(lessonLanguageAtom))),
);

/** Every topic that the app knows, with its title in the lesson language if it has one. */
export const topicsByIdAtom = atom((get) =>
  // A later entry replaces an earlier one with the same id.
  indexById<Topic>([
    ...LESSON_LANGUAGES.flatMap((language) =>
      getCatalog(get(fetchedCatalogsAtom), language),
    ),
    ...get(storedTopicsAtom).values(),
    ...get(catalogAtom).values(),
  ]),
);

function getCatalog(
  fetchedCatalogs: Catalogs,
  language: LessonLanguage,
): CatalogTopic[] {
  return fetchedCatalogs[language] ?? getStarterContent(language).topics;
}

export function indexById<Entry extends Topic>(
  topics: Entry[],
): Map<string, Entry> {
  return new Map(topics.map((topic) => [topic.id, topic]));
}
