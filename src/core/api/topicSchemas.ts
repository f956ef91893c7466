import * as d from "decoders";

import {
  type CatalogTopic,
  DIFFICULTIES,
  type LessonItem,
  type Pack,
  type Question,
  TOPIC_FIELDS,
} from "../../models/lesson";

const optionalTextSchema = d.nullable(d.string);
const textListSchema = d.array(d.string);

const topicFields = {
  // An id becomes part of a URL and of a file name.
  id: d.regex(/^[a-z0-9-]+$/, "Must be lower-case letters, digits and hyphens"),
  field: d.oneOf(TOPIC_FIELDS),
  title: d.string,
  subjectLang: d.string,
  packVersion: d.number,
};

const catalogTopicFields = {
  ...topicFields,
  itemCounts: d.object({
    easy: d.number,
    normal: d.number,
    hard: d.number,
  }),
};

export const catalogTopicSchema: d.Decoder<CatalogTopic> =
  d.object(catalogTopicFields);

/** Any field is valid, so that the server can add one for a later release. */
export const catalogSchema = d.object({
  topics: d.array(d.object({ ...catalogTopicFields, field: d.string }), {
    min: 1,
  }),
});

export const versionListSchema = d.object({
  versions: d.array(
    d.object({
      version: d.number,
      packs: d.array(
        d.object({
          explainLang: d.string,
          difficulty: d.string,
          sha256: d.string,
        }),
      ),
    }),
  ),
});

const questionSchema: d.Decoder<Question> = d.object({
  id: d.string,
  itemId: d.string,
  kind: d.oneOf(["choice", "typed", "gap", "order"]),
  prompt: d.string,
  hint: optionalTextSchema,
  options: textListSchema,
  answer: d.string,
  acceptedAnswers: textListSchema,
  tokens: textListSchema,
});

const itemSchema: d.Decoder<LessonItem> = d.object({
  id: d.string,
  topicId: d.string,
  difficulty: d.oneOf(DIFFICULTIES),
  explainLang: d.string,
  term: d.string,
  meaning: d.string,
  example: d.string,
  exampleSentence: optionalTextSchema,
  exampleTranslation: optionalTextSchema,
  preciseSense: optionalTextSchema,
  note: optionalTextSchema,
  // Only an answer ends a session.
  questions: d.array(questionSchema, { min: 1 }),
});

export const packSchema: d.Decoder<Pack> = d.object({
  topic: d.object(topicFields),
  items: d.array(itemSchema),
});
