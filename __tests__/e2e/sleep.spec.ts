import { expect, type Page, test } from "@playwright/test";

import { MINUTE_MS, SECOND_MS } from "../../src/core/time/durations";
import { advanceClock, fireNextAlarm, openPreview } from "./support/preview";
import { pressButton } from "./support/session";
import { pressPlay, selectSound, selectTimer } from "./support/sleep";

const SOUND_NAMES = [
  "Rain",
  "Forest",
  "Fireplace",
  "Ocean",
  "Fan",
  "Air conditioner",
  "Brown noise",
  "White noise",
];

function getPlayingSounds(page: Page) {
  return page.evaluate(() =>
    window.phone.audioPlayer.playingSounds.map(({ source, volume }) => ({
      source,
      volume,
    })),
  );
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, {
    user: {
      isPro: true,
      settings: { sleepVolume: 0.8 },
      alarms: [{ hour: 7 }],
    },
  });
  await page.getByRole("tab", { name: "Sleep" }).tap();
});

test("acceptance check 9: rain fades over 10 s after the 15 min timer, then stops", async ({
  page,
}) => {
  const source = expect.stringContaining("rain");
  await selectSound(page, "Rain");
  await selectTimer(page, /15 min/);
  await pressPlay(page);

  await advanceClock(page, 15 * MINUTE_MS);
  expect(await getPlayingSounds(page)).toEqual([{ source, volume: 0.8 }]);

  await advanceClock(page, 5 * SECOND_MS);
  expect(await getPlayingSounds(page)).toEqual([{ source, volume: 0.4 }]);
  await expect(page.getByRole("timer")).toContainText("fading out");

  await advanceClock(page, 5 * SECOND_MS);
  expect(await getPlayingSounds(page)).toEqual([]);
  await expect(page.getByRole("button", { name: "Play" })).toBeVisible();
});

test("acceptance check 10: ocean with until alarm stops when the alarm fires", async ({
  page,
}) => {
  await selectSound(page, "Ocean");
  await selectTimer(page, /Until alarm/);
  await pressPlay(page);
  expect(await getPlayingSounds(page)).toMatchObject([
    { source: expect.stringContaining("ocean") },
  ]);

  await fireNextAlarm(page);

  expect(await getPlayingSounds(page)).toEqual([
    { source: "first_light", volume: 1 },
  ]);
  await expect(
    page.getByRole("button", { name: "Start lesson" }),
  ).toBeVisible();
});

test("every sound of the server is downloaded, decoded and played", async ({
  page,
}) => {
  const sources = new Set<string>();

  for (const name of SOUND_NAMES) {
    await selectSound(page, name);
    await pressPlay(page);
    sources.add((await getPlayingSounds(page))[0].source);
    await pressButton(page, "Stop");
  }

  expect(sources.size).toBe(SOUND_NAMES.length);
});
