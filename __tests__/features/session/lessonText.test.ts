import {
  splitAroundTerm,
  splitReading,
} from "../../../src/features/session/services/lessonText";
import { buildTopic } from "../../support/builders";

test("Japanese text is split from its romaji", () => {
  expect(
    splitReading("学校 (gakkou)", buildTopic({ subjectLang: "ja" })),
  ).toEqual({ text: "学校", reading: "gakkou" });
});

test("parentheses in another language stay in the text", () => {
  expect(splitReading("IN (1, 2)", buildTopic({ subjectLang: "en" }))).toEqual({
    text: "IN (1, 2)",
    reading: null,
  });
});

test("a term inside a longer word is not matched", () => {
  expect(splitAroundTerm("this is it", ["is"])).toEqual(["this ", "is", " it"]);
});

test("a term keeps the case that it has in the text", () => {
  expect(splitAroundTerm("Mesa libre", ["la mesa", "mesa"])).toEqual([
    "",
    "Mesa",
    " libre",
  ]);
});
