import { advanceClock } from "../e2e/support/preview";
import { pressButton } from "../e2e/support/session";
import { defineScene } from "./defineScene";

defineScene("paywall", { user: {} }, async (page, capture) => {
  await page.getByRole("tab", { name: "Settings" }).tap();
  await page.evaluate(() => (window.phone.billing.isUnresponsive = true));
  await pressButton(page, /Get Wakelore Pro/);
  await capture("loading");
  await advanceClock(page, 15_000);
  await capture("unavailable");
  await page.evaluate(() => (window.phone.billing.isUnresponsive = false));
  await pressButton(page, "Retry");
  await capture("plans");

  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Restore purchases" })
    .tap();
  await capture("nothing-to-restore");
  await page.evaluate(() => (window.phone.billing.purchaseOutcome = "error"));
  await pressButton(page, "Subscribe");
  await capture("failed");
  await page.evaluate(() => (window.phone.billing.isUnresponsive = true));
  await pressButton(page, "Subscribe");
  await capture("purchasing");
  await advanceClock(page, 120_000);
  await capture("timeout");

  await page.evaluate(() => {
    window.phone.billing.isUnresponsive = false;
    window.phone.billing.purchaseOutcome = "success";
  });
  await pressButton(page, "Subscribe");
  await capture("success");
});

defineScene(
  "paywall-french",
  { locale: "fr-FR", user: {} },
  async (page, capture) => {
    await page.getByRole("tab", { name: "Réglages" }).tap();
    await pressButton(page, /Difficulté/);
    await page.getByRole("radio", { name: /^Difficile/ }).tap();
    await capture("hard");
  },
);

defineScene(
  "paywall-large-text",
  { fontScale: 2, user: {} },
  async (page, capture) => {
    await page.getByRole("tab", { name: "Progress" }).tap();
    await pressButton(page, "Unlock with Pro");
    await capture("top");
    await page.getByText(/^Renews automatically/).scrollIntoViewIfNeeded();
    await capture("bottom");
  },
);
