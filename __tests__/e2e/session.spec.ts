import { expect, type Page, test } from "@playwright/test";

import {
  advanceClock,
  fetchPack,
  fireNextAlarm,
  openPreview,
  swipeLeft,
} from "./support/preview";
import {
  answerCorrectly,
  getCurrentQuestion,
  keepQuestionKind,
  pressButton,
  readCards,
} from "./support/session";

const DAILY = { weekdays: [0, 1, 2, 3, 4, 5, 6] };

async function ringAndStartLesson(page: Page) {
  await fireNextAlarm(page);
  await pressButton(page, "Start lesson");
}

test("acceptance check 2: a one-time alarm rings, teaches three cards, asks one question and switches off", async ({
  page,
}) => {
  await openPreview(page, {
    now: "2027-01-11T06:59:00Z",
    user: { alarms: [{ hour: 7, minute: 0 }] },
  });

  await advanceClock(page, 60_000);
  await pressButton(page, "Start lesson");
  await readCards(page);
  await answerCorrectly(page);
  await pressButton(page, "Done");

  await expect(page.getByRole("switch")).not.toBeChecked();
});

test("acceptance check 4: a wrong answer keeps the question, with no skip or reveal", async ({
  page,
}) => {
  const packs = [keepQuestionKind(await fetchPack("spanish"), "choice")];
  await openPreview(page, { user: { packs, alarms: [{}] } });
  await ringAndStartLesson(page);
  await readCards(page);
  const { prompt, options, answer } = await getCurrentQuestion(page);

  await pressButton(
    page,
    options.find((option) => option !== answer)!,
  );

  await expect(page.getByText("Not quite. Try again.")).toBeVisible();
  await expect(page.getByRole("heading")).toHaveText(prompt);
  expect((await page.getByRole("button").allTextContents()).sort()).toEqual(
    options.sort(),
  );
});

test("acceptance check 6: an item solved yesterday is not taught today", async ({
  page,
}) => {
  const [firstItem, secondItem] = (await fetchPack("spanish")).items;
  await openPreview(page, { user: { alarms: [DAILY] } });
  await ringAndStartLesson(page);
  await expect(page.getByText(firstItem.term).first()).toBeVisible();
  await readCards(page);
  await answerCorrectly(page);
  await pressButton(page, "Done");

  await ringAndStartLesson(page);

  await expect(page.getByText(secondItem.term).first()).toBeVisible();
  await expect(page.getByText(firstItem.term, { exact: true })).toHaveCount(0);
});

test("swiping to the third card enables Answer", async ({ page }) => {
  await openPreview(page, { user: { alarms: [{}] } });
  await ringAndStartLesson(page);
  const answerButton = page.getByRole("button", { name: "Answer" });

  await swipeLeft(page.getByText("Word", { exact: true }));
  await expect(page.getByLabel("Card 2 of 3")).toBeVisible();
  await expect(answerButton).toBeDisabled();
  await swipeLeft(page.getByText("Meaning", { exact: true }));

  await expect(answerButton).toBeEnabled();
});

test("a card that is dragged away, held and released moves on", async ({
  page,
}) => {
  await openPreview(page, { user: { alarms: [{}] } });
  await ringAndStartLesson(page);

  await swipeLeft(page.getByText("Word", { exact: true }), { isHeld: true });

  await expect(page.getByLabel("Card 2 of 3")).toBeVisible();
});

for (const kind of ["choice", "order", "typed", "gap"] as const) {
  test(`a real ${kind} question can be solved`, async ({ page }) => {
    const packs = [keepQuestionKind(await fetchPack("french"), kind)];
    await openPreview(page, {
      user: { packs, settings: { difficulty: "normal" }, alarms: [{}] },
    });
    await ringAndStartLesson(page);
    await readCards(page);

    await answerCorrectly(page);

    await expect(page.getByText("Solved on first ring")).toBeVisible();
  });
}
