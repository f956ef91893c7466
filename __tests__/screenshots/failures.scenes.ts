import type { Page } from "@playwright/test";

import { fireNextAlarm } from "../e2e/support/preview";
import { pressButton } from "../e2e/support/session";
import { defineScene } from "./defineScene";

/** Makes every component that renders the text with textKey throw. */
function failRendering(page: Page, textKey: string) {
  return page.evaluate((failingKey) => {
    const { i18n } = window.phone.context;
    const translate = i18n.t.bind(i18n);
    i18n.t = (key, options) => {
      if (key === failingKey) {
        throw new Error(`Cannot render ${key}`);
      }
      return translate(key, options);
    };
  }, textKey);
}

defineScene("failure-storage", { user: {} }, async (page, capture) => {
  await page.evaluate(() => {
    window.phone.forceQuit();
    window.phone.sqlDriver.failure = "all";
  });
  await pressButton(page, "Open Wakelore");
  await capture("screen");
});

defineScene("failure-crash", { user: {} }, async (page, capture) => {
  await failRendering(page, "alarms.editor.save");
  await pressButton(page, /^Add/);
  await capture("screen");
});

defineScene(
  "failure-lesson",
  { user: { alarms: [{}] } },
  async (page, capture) => {
    await failRendering(page, "session.lesson.card");
    await fireNextAlarm(page);
    await pressButton(page, "Start lesson");
    await capture("text");
    await pressButton(page, "Answer");
    await capture("question");
  },
);
