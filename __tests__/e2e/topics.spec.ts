import { expect, test } from "@playwright/test";

import { fireNextAlarm, openPreview } from "./support/preview";
import { pressButton } from "./support/session";
import { openTopics, pressOption, setOnline } from "./support/topics";

test("acceptance check 7: a free user's second topic opens the paywall", async ({
  page,
}) => {
  await openPreview(page, { user: {} });
  await openTopics(page);

  await pressOption(page, "checkbox", "Python");

  await expect(page.getByText("Learn more topics with Pro")).toBeVisible();
  await pressButton(page, "Close");
  await expect(page.getByRole("checkbox", { checked: true })).toHaveText([
    /Spanish/,
  ]);
});

test("acceptance check 12: selecting a topic offline shows Retry, and alarms still ring", async ({
  page,
}) => {
  await openPreview(page, { user: { isPro: true, alarms: [{}] } });
  await setOnline(page, false);
  await openTopics(page);

  await pressOption(page, "checkbox", "Python");

  await expect(page.getByRole("checkbox", { name: "Python" })).toContainText(
    "No connection.",
  );
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await fireNextAlarm(page);
  await expect(
    page.getByRole("button", { name: "Start lesson" }),
  ).toBeVisible();
});

test("onboarding downloads a topic from the server and leads to Alarms", async ({
  page,
}) => {
  await openPreview(page);

  await pressButton(page, "Continue");
  await pressOption(page, "radio", "Python");
  await expect(page.getByText(/Ready offline · \d+ left/)).toBeVisible();
  await pressButton(page, "Continue");
  await pressOption(page, "radio", "Normal");
  await pressButton(page, "Continue");
  await pressButton(page, "Continue");

  await expect(page.getByText("No alarms yet")).toBeVisible();
});
