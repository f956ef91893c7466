import { buildAlarmDraft } from "../../dev/seedUser";
import type { Alarm } from "../../src/models/alarm";
import {
  DIFFICULTIES,
  type LessonItem,
  type LessonLanguage,
  type Pack,
  type Question,
  type Topic,
} from "../../src/models/lesson";

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export function buildAlarm(fields: Partial<Alarm> = {}): Alarm {
  return {
    ...buildAlarmDraft(),
    id: "alarm",
    enabled: true,
    createdAt: "2027-01-01T00:00:00.000Z",
    nextOccurrenceAt: null,
    skippedOccurrenceAt: null,
    lastFiredAt: null,
    ...fields,
  };
}

export function buildTopic(fields: Partial<Topic> = {}): Topic {
  return {
    id: "spanish",
    field: "languages",
    title: "Spanish",
    subjectLang: "es",
    packVersion: 1,
    ...fields,
  };
}

export function buildQuestion(fields: Partial<Question> = {}): Question {
  return {
    id: "spanish.perro.typed",
    itemId: "spanish.perro",
    kind: "typed",
    prompt: "dog",
    hint: null,
    options: [],
    answer: "perro",
    acceptedAnswers: [],
    tokens: [],
    ...fields,
  };
}

export function buildItem(fields: Partial<LessonItem> = {}): LessonItem {
  return {
    id: "spanish.perro",
    topicId: "spanish",
    difficulty: "easy",
    explainLang: "en",
    term: "perro",
    meaning: "dog",
    example: "un perro grande",
    exampleSentence: null,
    exampleTranslation: null,
    preciseSense: null,
    note: null,
    questions: [buildQuestion()],
    ...fields,
  };
}

interface PackOptions extends Partial<Topic> {
  itemCountPerLevel?: number;
  explainLang?: LessonLanguage;
}

/**
 * Item N of a level has the id "<topicId>.<level>-N", the term "<topicId> <level> N",
 * and one question: typed on Hard, otherwise a choice of "meaning N" or "wrong".
 */
export function buildPack({
  itemCountPerLevel = 10,
  explainLang = "en",
  ...topicFields
}: PackOptions = {}): Pack {
  const topic = buildTopic(topicFields);
  const items = DIFFICULTIES.flatMap((difficulty) =>
    Array.from({ length: itemCountPerLevel }, (_, index) => {
      const id = `${topic.id}.${difficulty}-${index + 1}`;
      const term = `${topic.id} ${difficulty} ${index + 1}`;
      const meaning = `meaning ${index + 1}`;
      const question: Partial<Question> =
        difficulty === "hard"
          ? { kind: "typed", prompt: meaning, answer: term }
          : {
              kind: "choice",
              prompt: `What does ${term} mean?`,
              answer: meaning,
              options: [meaning, "wrong"],
            };
      const questions = [
        buildQuestion({
          ...question,
          id: `${id}.${question.kind}`,
          itemId: id,
        }),
      ];
      return buildItem({
        id,
        topicId: topic.id,
        difficulty,
        explainLang,
        term,
        meaning,
        questions,
      });
    }),
  );
  return { topic, items };
}
