import {
  getTopicStatus,
  type TopicStatusInput,
} from "../../../src/features/topics/services/topicStatus";
import { buildTopic } from "../../support/builders";

const catalogTopic = {
  ...buildTopic(),
  itemCounts: { easy: 30, normal: 20, hard: 10 },
};

const READY_INPUT: TopicStatusInput = {
  isChosen: true,
  isReadOnly: false,
  catalogTopic,
  storedTopic: { ...buildTopic(), explainLang: "en" },
  download: undefined,
  unretiredCount: 5,
  explainLang: "en",
  difficulty: "normal",
};

test.each<[string, string, Partial<TopicStatusInput>]>([
  ["missing", "it is chosen but not stored", { storedTopic: undefined }],
  ["outdated", "it is stored in another language", { explainLang: "fr" }],
  [
    "unavailable",
    "the lesson language does not offer it",
    { explainLang: "es", catalogTopic: undefined },
  ],
  [
    "ready",
    "it is stored but absent from the bundled catalog",
    { catalogTopic: undefined },
  ],
  [
    "outdated",
    "it is complete and has a newer version",
    { unretiredCount: 0, catalogTopic: { ...catalogTopic, packVersion: 2 } },
  ],
])("is %s when %s", (state, _, input) => {
  expect(getTopicStatus({ ...READY_INPUT, ...input }).state).toBe(state);
});

test("counts an offered topic's items at the user's level", () => {
  const input = { ...READY_INPUT, isChosen: false, storedTopic: undefined };

  expect(getTopicStatus(input)).toEqual({ state: "offered", itemCount: 20 });
});
