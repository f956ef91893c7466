import { isAnswerCorrect } from "../../../src/features/session/services/answerChecker";
import { buildQuestion } from "../../support/builders";

test.each([
  ["perro", "  PERRO ", "hard", "es"],
  ["el perro", "el   perro", "hard", "es"],
  ["café", "cafe\u0301", "hard", "fr"],
  ["café", "cafe\u0301", "normal", "fr"],
  ["café", "cafe", "normal", "fr"],
  ["łódź", "lodz", "normal", "pl"],
  ["cœur", "coeur", "normal", "fr"],
  ["Straße", "strasse", "normal", "de"],
  ["l'eau", "l’eau ", "hard", "fr"],
  ['"a"', "“a”", "hard", "en"],
  ["...", "…", "hard", "en"],
  ["İstanbul", "istanbul", "hard", "tr"],
  ["HTML", "ＨＴＭＬ\u3000", "hard", "en"],
  ["LIMIT", "limit", "hard", "en"],
])(
  "answer %j accepts %j on %s in %s",
  (answer, response, difficulty, language) => {
    expect(
      isAnswerCorrect(buildQuestion({ answer }), response, {
        difficulty,
        language,
      }),
    ).toBe(true);
  },
);

test.each([
  ["café", "cafe", "hard", "fr"],
  ["C++", "C", "normal", "en"],
  ["がっこう", "かっこう", "normal", "ja"],
  ["мой", "мои", "normal", "ru"],
  ["x²", "x2", "normal", "en"],
  ["a≠b", "a=b", "normal", "en"],
  ["ılık", "ilik", "hard", "tr"],
  ["perro", "", "normal", "es"],
])(
  "answer %j rejects %j on %s in %s",
  (answer, response, difficulty, language) => {
    expect(
      isAnswerCorrect(buildQuestion({ answer }), response, {
        difficulty,
        language,
      }),
    ).toBe(false);
  },
);

const OPTIONS = { difficulty: "normal", language: "en" } as const;

test("a variant in acceptedAnswers is correct", () => {
  const question = buildQuestion({
    answer: "colour",
    acceptedAnswers: ["color"],
  });

  expect(isAnswerCorrect(question, "color", OPTIONS)).toBe(true);
});

describe("an order question", () => {
  const question = buildQuestion({
    kind: "order",
    tokens: "the cat sees the dog".split(" "),
  });

  test("accepts the exact sequence", () => {
    expect(
      isAnswerCorrect(question, "the cat sees the dog".split(" "), OPTIONS),
    ).toBe(true);
  });

  test.each([
    "the dog sees the cat",
    "the cat sees the",
    "the cat sees the dog dog",
  ])("rejects %j", (text) => {
    expect(isAnswerCorrect(question, text.split(" "), OPTIONS)).toBe(false);
  });
});
