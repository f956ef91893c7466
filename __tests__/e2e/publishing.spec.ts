import { expect, type Page, test } from "@playwright/test";

import { fetchPack, fireNextAlarm, openPreview } from "./support/preview";
import { pressButton } from "./support/session";

const TOPIC_URL = `${process.env.E2E_API_BASE_URL}/console/topics/music`;

/** Signs in, and publishes the topic's English lessons with one more row. */
async function publishExtraRow(page: Page, version: number, row: string) {
  await page.goto(TOPIC_URL);
  await page.getByLabel("Email").fill("editor@example.com");
  await page.getByLabel("Password").fill("wakelore-dev-password");
  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByLabel("Lesson language").selectOption("en");

  const csv = await (
    await page.request.get(`${TOPIC_URL}/versions/${version}/en.csv`)
  ).text();
  await page.getByLabel("Lesson file").setInputFiles({
    name: "music.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(`${csv}${row}\r\n`),
  });
  await page.getByRole("button", { name: "Check the file" }).click();
  // The console asks for confirmation, because the other languages lack the row.
  page.once("dialog", (dialog) => dialog.accept());
  await page.getByRole("button", { name: "Publish" }).click();
  await expect(
    page.getByRole("heading", { name: `Published as version ${version + 1}` }),
  ).toBeVisible();
}

test("a learner who has run out is taught the item that staff publish", async ({
  context,
  page,
}) => {
  const { topic, items } = await fetchPack("music");
  const solvedDays = items
    .filter(({ difficulty }) => difficulty === "easy")
    .map(() => ({ date: "2027-01-10" }));
  await openPreview(page, {
    user: { topicIds: ["music"], solvedDays, alarms: [{}] },
  });
  await page.evaluate(() => window.phone.leaveApp());
  // The database outlives the test, so each run needs a term of its own.
  const opusNumber = topic.packVersion;

  await publishExtraRow(
    await context.newPage(),
    topic.packVersion,
    `opus-${opusNumber},easy,Opus ${opusNumber},work number ${opusNumber} of a composer,She plays Opus ${opusNumber},,,,,a tempo mark|a concert hall|a brass mute,`,
  );
  await page.bringToFront();
  await page.evaluate(() => window.phone.openApp().then(() => undefined));
  await fireNextAlarm(page);
  await pressButton(page, "Start lesson");

  await expect(
    page.getByText(`Opus ${opusNumber}`, { exact: true }).first(),
  ).toBeVisible();
});
