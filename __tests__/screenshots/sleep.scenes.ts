import { expect, type Page } from "@playwright/test";

import { MINUTE_MS, SECOND_MS } from "../../src/core/time/durations";
import { advanceClock } from "../e2e/support/preview";
import { pressButton } from "../e2e/support/session";
import { pressPlay, selectSound, selectTimer } from "../e2e/support/sleep";
import { defineScene } from "./defineScene";

const USER = { isPro: true, alarms: [{ hour: 6, minute: 30, label: "Work" }] };

function openSleepTab(page: Page) {
  return page.getByRole("tab").nth(1).tap();
}

/** Makes every later download stay at 60%. */
function stallDownloads(page: Page) {
  return page.evaluate(() => {
    window.phone.fileStore.downloadFile = ({ onProgress }) => {
      onProgress(2_300_000);
      return new Promise(() => {});
    };
  });
}

defineScene("sleep", { user: USER }, async (page, capture) => {
  await openSleepTab(page);
  await capture("stopped");
  await pressPlay(page);
  await advanceClock(page, 17 * MINUTE_MS + 50 * SECOND_MS);
  await capture("playing");
  await advanceClock(page, 42 * MINUTE_MS + 15 * SECOND_MS);
  await capture("fading");
  await pressButton(page, /^Timer/);
  await capture("timers");
  await page.getByRole("radio", { name: /Until alarm/ }).tap();
  await capture("until-alarm");
  await page.evaluate(() =>
    window.phone.audioPlayer.playingSounds[0].onError(new Error()),
  );
  await capture("interrupted");
});

defineScene(
  "sleep-download",
  { user: { isPro: true } },
  async (page, capture) => {
    await openSleepTab(page);
    await selectTimer(page, /Until alarm/);
    await stallDownloads(page);
    await pressButton(page, "Play");
    await expect(page.getByLabel("Rain, downloading, 60%")).toBeVisible();
    await capture("progress");
    await page.evaluate(() => {
      window.phone.isOnline = false;
    });
    await selectSound(page, "Forest");
    await capture("offline");
  },
);

defineScene("sleep-free", { user: {} }, async (page, capture) => {
  await openSleepTab(page);
  await capture("locked");
});

defineScene(
  "sleep-french",
  { user: USER, locale: "fr-FR" },
  async (page, capture) => {
    await openSleepTab(page);
    await selectTimer(page, /Jusqu’à l’alarme/);
    await capture("until-alarm");
  },
);

defineScene(
  "sleep-large-text",
  { user: USER, fontScale: 2 },
  async (page, capture) => {
    // A browser always reports a font scale of 1. This size selects the layout that a phone has at 2.
    await page.setViewportSize({ width: 319, height: 519 });
    await openSleepTab(page);
    await selectTimer(page, /Until alarm/);
    await capture("until-alarm");
    await page.getByRole("slider").scrollIntoViewIfNeeded();
    await capture("grid");
  },
);

defineScene(
  "sleep-spanish",
  { user: USER, locale: "es-ES" },
  async (page, capture) => {
    await openSleepTab(page);
    await selectSound(page, "Aire acond.");
    await page.getByRole("slider").scrollIntoViewIfNeeded();
    await capture("grid");
  },
);
