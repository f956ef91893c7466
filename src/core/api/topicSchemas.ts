import * as z from "zod/mini";

import {
  type CatalogTopic,
  DIFFICULTIES,
  type LessonItem,
  type Pack,
  type Question,
  type TopicField,
} from "../../models/lesson";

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

const optionalTextSchema = z.nullable(z.string());
const textListSchema = z.array(z.string());

const topicSchema = z.object({
  // An id becomes part of a URL and of a file name.
  id: z.string().check(z.regex(/^[a-z0-9-]+$/)),
  field: z.enum(TOPIC_FIELDS),
  title: z.string(),
  subjectLang: z.string(),
  packVersion: z.number(),
});

export const catalogTopicSchema = z.extend(topicSchema, {
  itemCounts: z.object({
    easy: z.number(),
    normal: z.number(),
    hard: z.number(),
  }),
}) satisfies z.ZodMiniType<CatalogTopic>;

/** Any field is valid, so that the server can add one for a later release. */
export const catalogSchema = z.object({
  topics: z
    .array(z.extend(catalogTopicSchema, { field: z.string() }))
    .check(z.minLength(1)),
});

export const versionListSchema = z.object({
  versions: z.array(
    z.object({
      version: z.number(),
      packs: z.array(
        z.object({
          explainLang: z.string(),
          difficulty: z.string(),
          sha256: z.string(),
        }),
      ),
    }),
  ),
});

const questionSchema: z.ZodMiniType<Question> = z.object({
  id: z.string(),
  itemId: z.string(),
  kind: z.enum(["choice", "typed", "gap", "order"]),
  prompt: z.string(),
  hint: optionalTextSchema,
  options: textListSchema,
  answer: z.string(),
  acceptedAnswers: textListSchema,
  tokens: textListSchema,
});

const itemSchema: z.ZodMiniType<LessonItem> = z.object({
  id: z.string(),
  topicId: z.string(),
  difficulty: z.enum(DIFFICULTIES),
  explainLang: z.string(),
  term: z.string(),
  meaning: z.string(),
  example: z.string(),
  exampleSentence: optionalTextSchema,
  exampleTranslation: optionalTextSchema,
  preciseSense: optionalTextSchema,
  note: optionalTextSchema,
  // Only an answer ends a session.
  questions: z.array(questionSchema).check(z.minLength(1)),
});

export const packSchema: z.ZodMiniType<Pack> = z.object({
  topic: topicSchema,
  items: z.array(itemSchema),
});
