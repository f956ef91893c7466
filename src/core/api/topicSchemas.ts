import * as v from "valibot";

import {
  type CatalogTopic,
  DIFFICULTIES,
  type LessonItem,
  type Pack,
  type Question,
  TOPIC_FIELDS,
} from "../../models/lesson";

const optionalTextSchema = v.nullable(v.string());
const textListSchema = v.array(v.string());

const topicSchema = v.object({
  // An id becomes part of a URL and of a file name.
  id: v.pipe(v.string(), v.regex(/^[a-z0-9-]+$/)),
  field: v.picklist(TOPIC_FIELDS),
  title: v.string(),
  subjectLang: v.string(),
  packVersion: v.number(),
});

export const catalogTopicSchema = v.object({
  ...topicSchema.entries,
  itemCounts: v.object({
    easy: v.number(),
    normal: v.number(),
    hard: v.number(),
  }),
}) satisfies v.GenericSchema<unknown, CatalogTopic>;

/** Any field is valid, so that the server can add one for a later release. */
export const catalogSchema = v.object({
  topics: v.pipe(
    v.array(v.object({ ...catalogTopicSchema.entries, field: v.string() })),
    v.minLength(1),
  ),
});

export const versionListSchema = v.object({
  versions: v.array(
    v.object({
      version: v.number(),
      packs: v.array(
        v.object({
          explainLang: v.string(),
          difficulty: v.string(),
          sha256: v.string(),
        }),
      ),
    }),
  ),
});

const questionSchema: v.GenericSchema<unknown, Question> = v.object({
  id: v.string(),
  itemId: v.string(),
  kind: v.picklist(["choice", "typed", "gap", "order"]),
  prompt: v.string(),
  hint: optionalTextSchema,
  options: textListSchema,
  answer: v.string(),
  acceptedAnswers: textListSchema,
  tokens: textListSchema,
});

const itemSchema: v.GenericSchema<unknown, LessonItem> = v.object({
  id: v.string(),
  topicId: v.string(),
  difficulty: v.picklist(DIFFICULTIES),
  explainLang: v.string(),
  term: v.string(),
  meaning: v.string(),
  example: v.string(),
  exampleSentence: optionalTextSchema,
  exampleTranslation: optionalTextSchema,
  preciseSense: optionalTextSchema,
  note: optionalTextSchema,
  // Only an answer ends a session.
  questions: v.pipe(v.array(questionSchema), v.minLength(1)),
});

export const packSchema: v.GenericSchema<unknown, Pack> = v.object({
  topic: topicSchema,
  items: v.array(itemSchema),
});
