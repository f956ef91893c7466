import { normalizeTypography } from "../../../core/i18n/normalizeTypography";
import { removeAccents } from "../../../core/i18n/removeAccents";
import type { Difficulty, Question } from "../../../models/lesson";

interface AnswerOptions {
  difficulty: Difficulty;
  /** The BCP 47 tag of the answer's language. */
  language: string;
}

/** Languages in which I pairs with ı and İ with i. */
const DOTTED_I_LANGUAGE = /^(tr|az)(-|$)/i;

/** response is the token list for an order question. */
export function isAnswerCorrect(
  question: Question,
  response: string | string[],
  options: AnswerOptions,
): boolean {
  const isEqual = (first: string, second: string) =>
    normalizeAnswer(first, options) === normalizeAnswer(second, options);

  if (question.kind === "order") {
    return (
      Array.isArray(response) &&
      response.length === question.tokens.length &&
      question.tokens.every((token, index) =>
        isEqual(token, response[index] ?? ""),
      )
    );
  }
  return (
    typeof response === "string" &&
    [question.answer, ...question.acceptedAnswers].some((answer) =>
      isEqual(answer, response),
    )
  );
}

function normalizeAnswer(
  text: string,
  { difficulty, language }: AnswerOptions,
): string {
  const lowerCaseText = toLowerCaseIn(language, normalizeTypography(text));
  return difficulty === "hard" ? lowerCaseText : removeAccents(lowerCaseText);
}

function toLowerCaseIn(language: string, text: string): string {
  return DOTTED_I_LANGUAGE.test(language)
    ? text.replaceAll("İ", "i").replaceAll("I", "ı").toLowerCase()
    : text.toLowerCase();
}
