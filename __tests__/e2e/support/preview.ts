import type { Locator, Page } from "@playwright/test";

import type { PreviewOptions } from "../../../dev/preview/previewApi";
import type { UserSeed } from "../../../dev/seedUser";
import type { Pack } from "../../../src/models/lesson";

const DEFAULT_NOW = "2027-01-11T22:42:00Z";
const TOUCH_INTERVAL_SECONDS = 0.016;

export interface OpenOptions extends Omit<PreviewOptions, "seed"> {
  /** Without it, the app starts as a fresh install. topicIds are fetched from the server. */
  user?: Partial<UserSeed> & { topicIds?: string[] };
}

/** Returns a topic of the real server, with its items of every level. */
export async function fetchPack(
  topicId: string,
  explainLang = "en",
): Promise<Pack> {
  const packs = await Promise.all(
    ["easy", "normal", "hard"].map(async (difficulty) => {
      const query = new URLSearchParams({ topicId, explainLang, difficulty });
      const response = await fetch(
        `${process.env.E2E_API_BASE_URL}/packs?${query}`,
      );
      return (await response.json()) as Pack;
    }),
  );
  return { topic: packs[0].topic, items: packs.flatMap(({ items }) => items) };
}

/** Opens the app on a frozen clock. */
export async function openPreview(
  page: Page,
  { user, ...options }: OpenOptions = {},
) {
  const seed = user && {
    ...user,
    packs:
      user.packs ??
      (await Promise.all(
        (user.topicIds ?? ["spanish"]).map((id) =>
          fetchPack(id, user.settings?.explainLang),
        ),
      )),
  };
  await page.addInitScript(
    (previewOptions) => {
      window.previewOptions = previewOptions;
    },
    { now: DEFAULT_NOW, ...options, seed },
  );
  await page.goto("/phone.html");
  await page.waitForFunction(() => window.phone !== undefined);
}

export function advanceClock(page: Page, durationMs: number) {
  return page.evaluate((ms) => window.phone.clock.advanceBy(ms), durationMs);
}

export function fireNextAlarm(page: Page) {
  return page.evaluate(() => {
    const { clock, triggerScheduler } = window.phone;
    return clock.advanceTo(triggerScheduler.getPendingTimes()[0]);
  });
}

/** Swipes with a touch, because a mouse drag also presses the element. */
export async function swipeLeft(locator: Locator, { isHeld = false } = {}) {
  const page = locator.page();
  // Waits until the element is laid out and receives touches.
  await locator.tap({ trial: true });
  const box = (await locator.boundingBox())!;
  const y = box.y + box.height / 2;
  const startX = page.viewportSize()!.width * 0.8;
  const session = await page.context().newCDPSession(page);
  // Explicit timestamps keep the release velocity independent of the CPU load.
  let timestampSeconds = Date.now() / 1000;
  const sendTouch = (
    type: "touchStart" | "touchMove" | "touchEnd",
    touchPoints: { x: number; y: number }[],
  ) => {
    timestampSeconds += TOUCH_INTERVAL_SECONDS;
    return session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints,
      timestamp: timestampSeconds,
    });
  };
  await sendTouch("touchStart", [{ x: startX, y }]);
  for (let x = startX; x > 10; x -= 20) {
    await sendTouch("touchMove", [{ x, y }]);
  }
  // A finger that rests before it lifts moves by a pixel now and then.
  for (let step = 0; isHeld && step < 30; step += 1) {
    await sendTouch("touchMove", [{ x: 10 + (step % 2), y }]);
  }
  await sendTouch("touchEnd", []);
}
