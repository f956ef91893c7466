import { expect, type Page, test } from "@playwright/test";

import { openPreview, swipeLeft } from "./support/preview";
import { pressButton } from "./support/session";

const WHEEL_ITEM_HEIGHT = 60;

/** Drags the wheel up by itemCount items, and rests before the release. */
async function dragWheel(page: Page, name: string, itemCount: number) {
  const wheel = page.getByRole("slider", { name });
  await wheel.hover();
  const box = (await wheel.boundingBox())!;
  const x = box.x + box.width / 2;
  const endY = box.y + box.height / 2 - itemCount * WHEEL_ITEM_HEIGHT;
  await page.mouse.down();
  await page.mouse.move(x, endY, { steps: 20 });
  await page.waitForTimeout(200);
  await page.mouse.move(x, endY - 1);
  await page.mouse.up();
}

test("acceptance check 1: with no alarms, Alarms shows the empty state and the Add button", async ({
  page,
}) => {
  await openPreview(page, { user: {} });

  await expect(page.getByText("No alarms yet")).toBeVisible();
  await expect(page.getByRole("button", { name: "Add" })).toBeVisible();
});

test("the time is set by dragging and tapping the wheels", async ({ page }) => {
  await openPreview(page, { user: {} });
  await pressButton(page, "Add");

  await dragWheel(page, "Hour", 2);
  await dragWheel(page, "Minute", -3);
  await page
    .getByRole("slider", { name: "AM or PM" })
    .tap({ position: { x: 40, y: 145 } });
  await pressButton(page, "Save");

  await expect(page.getByRole("switch")).toHaveAccessibleName("9:57 PM · Once");
});

test("a swipe deletes an alarm, and Undo restores it", async ({ page }) => {
  await openPreview(page, {
    user: { alarms: [{ label: "Work" }, { hour: 9 }] },
  });

  await swipeLeft(page.getByText("Work · Once"));
  await expect(page.getByRole("switch")).toHaveCount(1);
  await pressButton(page, "Undo");

  await expect(page.getByText("Work · Once")).toBeInViewport({ ratio: 1 });
});

test("a swiped alarm comes back when the deletion fails", async ({ page }) => {
  await openPreview(page, { user: { alarms: [{ label: "Work" }] } });
  await page.evaluate(() => {
    window.phone.sqlDriver.failure = "writes";
  });

  await swipeLeft(page.getByText("Work · Once"));

  await expect(page.getByText(/couldn’t be saved/)).toBeVisible();
  await expect(page.getByText("Work · Once")).toBeInViewport({ ratio: 1 });
});
