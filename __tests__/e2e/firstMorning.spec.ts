import { expect, test } from "@playwright/test";

import { advanceClock, openPreview } from "./support/preview";
import { answerCorrectly, pressButton, readCards } from "./support/session";
import { pressOption } from "./support/topics";

test("a new user onboards, sets an alarm, hears it and stops it by answering", async ({
  page,
}) => {
  const countPlayingSounds = () =>
    page.evaluate(() => window.phone.audioPlayer.playingSounds.length);
  await openPreview(page, { now: "2027-01-11T06:59:00Z" });
  await pressButton(page, "Continue");
  await pressOption(page, "radio", "Astronomy");
  await expect(page.getByText(/Ready offline/)).toBeVisible();
  for (const heading of [/How sharp/, /Let Wakelore wake/, "No alarms yet"]) {
    await pressButton(page, "Continue");
    await expect(page.getByRole("heading", { name: heading })).toBeVisible();
  }
  await pressButton(page, "Add");
  await pressButton(page, "Save");
  await expect(page.getByRole("switch")).toBeChecked();

  await advanceClock(page, 60_000);
  await expect.poll(countPlayingSounds).toBe(1);
  await pressButton(page, "Start lesson");
  await readCards(page);
  await answerCorrectly(page);

  await expect(page.getByText("Solved on first ring")).toBeVisible();
  await expect.poll(countPlayingSounds).toBe(0);
});
