import type { components } from "../generated/api";

export type Question = components["schemas"]["Question"];
export type LessonItem = components["schemas"]["LessonItem"];
export type Topic = components["schemas"]["Topic"];
export type CatalogTopic = components["schemas"]["CatalogTopic"];
export type Pack = components["schemas"]["Pack"];

export type Difficulty = LessonItem["difficulty"];
export type TopicField = Topic["field"];

export const DIFFICULTIES = ["easy", "normal", "hard"] as const;

/** In the order in which the app lists them. */
export const TOPIC_FIELDS: TopicField[] = [
  "languages",
  "code",
  "science",
  "history",
  "maths",
  "business",
  "arts",
  "geography",
];

export const LESSON_LANGUAGES = ["en", "es", "fr"] as const;
export type LessonLanguage = (typeof LESSON_LANGUAGES)[number];

export interface UserTopic {
  topicId: string;
  addedAt: string;
}
