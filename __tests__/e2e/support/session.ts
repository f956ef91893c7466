import type { Page } from "@playwright/test";

import type { Pack, Question } from "../../../src/models/lesson";

/** Returns the pack with only the questions of one kind, and the items that have one. */
export function keepQuestionKind(
  { topic, items }: Pack,
  kind: Question["kind"],
): Pack {
  return {
    topic,
    items: items
      .map((item) => ({
        ...item,
        questions: item.questions.filter((question) => question.kind === kind),
      }))
      .filter(({ questions }) => questions.length > 0),
  };
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).first().tap();
}

/** Presses the hint at the bottom of the first or the second card. */
export function leaveCard(page: Page, cardIndex: 0 | 1) {
  return page
    .getByText(/^(Swipe|Balayez) /)
    .nth(cardIndex)
    .tap();
}

export async function readCards(page: Page) {
  await leaveCard(page, 0);
  await leaveCard(page, 1);
  await pressButton(page, "Answer");
}

/** Returns the open session's current question from the phone's database. */
export async function getCurrentQuestion(page: Page): Promise<Question> {
  const [row] = await page.evaluate(() =>
    window.phone.sqlDriver.query<{
      lessons: string;
      currentQuestionIndex: number;
    }>(
      "SELECT lessons, currentQuestionIndex FROM sessions WHERE lessons != '[]'",
    ),
  );
  return JSON.parse(row.lessons)[row.currentQuestionIndex].question;
}

export async function answerCorrectly(page: Page) {
  const { kind, answer, tokens } = await getCurrentQuestion(page);
  if (kind === "choice") {
    return pressButton(page, answer);
  }
  if (kind === "order") {
    for (const token of tokens) {
      await pressButton(page, `Add ${token}`);
    }
  } else {
    await page.getByLabel("Your answer").fill(answer);
  }
  await pressButton(page, "Check");
}
