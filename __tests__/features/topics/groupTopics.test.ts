import { groupTopics } from "../../../src/features/topics/services/groupTopics";
import { buildTopic } from "../../support/builders";

const TOPICS = [
  buildTopic({ title: "Géographie", field: "geography" }),
  buildTopic({ title: "Python", field: "code" }),
  buildTopic({ title: "Japonais" }),
  buildTopic({ title: "Allemand" }),
];

function findTitles(query: string) {
  return groupTopics(TOPICS, query, (field) => field).map(({ topics }) =>
    topics.map(({ title }) => title),
  );
}

test("groups by field, and sorts each group by title", () => {
  expect(findTitles("")).toEqual([
    ["Allemand", "Japonais"],
    ["Python"],
    ["Géographie"],
  ]);
});

test.each(["geographie", "GÉOGRAPHIE", " ge\u0301ographie "])(
  "ignores case, accents and outer spaces in %j",
  (query) => {
    expect(findTitles(query)).toEqual([["Géographie"]]);
  },
);

test("matches the name of the field", () => {
  expect(findTitles("code")).toEqual([["Python"]]);
});

test("treats pattern syntax as text", () => {
  expect(findTitles(".*")).toEqual([]);
});
