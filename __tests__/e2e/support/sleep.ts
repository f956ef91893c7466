import { expect, type Page } from "@playwright/test";

import { pressButton } from "./session";

export async function selectTimer(page: Page, name: RegExp) {
  await pressButton(page, /^(Timer|Minuteur),/);
  await page.getByRole("radio", { name }).tap();
}

export function selectSound(page: Page, name: string) {
  return page.getByRole("radio", { name }).tap();
}

export async function pressPlay(page: Page) {
  await pressButton(page, "Play");
  await expect(page.getByRole("timer")).toContainText("left");
}
