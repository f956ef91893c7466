import { expect, test } from "@playwright/test";

import { openPreview } from "./support/preview";
import { pressButton } from "./support/session";

test("acceptance check 11: a lapse locks the questions count and Progress, and keeps the history", async ({
  page,
}) => {
  await openPreview(page, {
    user: {
      isPro: true,
      alarms: [{ label: "Work", questionCount: 3 }],
      solvedDays: [{ date: "2027-01-10" }, { date: "2027-01-11" }],
    },
  });

  await page.evaluate(async () => {
    await window.phone.leaveApp();
    window.phone.billing.lapse();
    await window.phone.openApp();
  });

  await pressButton(page, /^7:00.*Work/);
  await expect(
    page.getByRole("button", { name: "Questions 1 Pro" }),
  ).toBeVisible();
  await pressButton(page, "Close");

  await page.getByRole("tab", { name: "Progress" }).tap();
  await expect(page.getByText("Your streak is part of Pro")).toBeVisible();
  await expect(page.getByLabel("Current streak: 2 days")).toHaveCount(0);

  await pressButton(page, "Unlock with Pro");
  await pressButton(page, "Subscribe");
  await expect(page.getByLabel("Current streak: 2 days")).toBeVisible();
});
