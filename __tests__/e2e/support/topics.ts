import type { Page } from "@playwright/test";

export async function openTopics(page: Page) {
  await page.getByRole("tab", { name: "Settings" }).tap();
  await page.getByRole("button", { name: "Topics" }).tap();
}

export function pressOption(
  page: Page,
  role: "checkbox" | "radio",
  name: string,
) {
  return page.getByRole(role, { name }).tap();
}

export function setOnline(page: Page, isOnline: boolean) {
  return page.evaluate((value) => {
    window.phone.isOnline = value;
  }, isOnline);
}
