import { expect, test } from "@playwright/test";

import { fireNextAlarm, openPreview } from "./support/preview";
import { answerCorrectly, pressButton, readCards } from "./support/session";

test("acceptance check 8: three first-ring days show a streak of 3 and are marked", async ({
  page,
}) => {
  await openPreview(page, {
    user: { isPro: true, alarms: [{ weekdays: [2, 3, 4] }] },
  });
  for (const streakLength of [1, 2, 3]) {
    await fireNextAlarm(page);
    await pressButton(page, "Start lesson");
    await readCards(page);
    await answerCorrectly(page);
    await expect(page.getByText(`${streakLength}-day streak`)).toBeVisible();
    await pressButton(page, "Done");
  }

  await page.getByRole("tab", { name: "Progress" }).tap();

  await expect(page.getByLabel("Current streak: 3 days")).toBeVisible();
  await expect(page.getByRole("button", { name: /First ring$/ })).toHaveText([
    "12",
    "13",
    "14",
  ]);
});

test("a day is a 48 dp target in a 360 dp window", async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openPreview(page, {
    user: { isPro: true, solvedDays: [{ date: "2027-01-10" }] },
  });

  await page.getByRole("tab", { name: "Progress" }).tap();

  const day = page.getByRole("button", { name: /First ring$/ });
  expect(await day.boundingBox()).toMatchObject({ width: 48, height: 48 });
});
