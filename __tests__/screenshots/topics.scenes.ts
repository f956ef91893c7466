import { fetchPack } from "../e2e/support/preview";
import { pressButton } from "../e2e/support/session";
import { openTopics, pressOption, setOnline } from "../e2e/support/topics";
import { defineScene } from "./defineScene";

/** Spanish is complete, German has an update, and Japanese is ready. */
async function buildProUser() {
  const [spanish, german, japanese] = await Promise.all(
    ["spanish", "german", "japanese"].map((id) => fetchPack(id)),
  );
  return {
    isPro: true,
    packs: [
      { ...spanish, items: spanish.items.slice(0, 1) },
      { ...german, topic: { ...german.topic, packVersion: 0 } },
      japanese,
    ],
    alarms: [{}],
    solvedDays: [{ date: "2027-01-10" }],
  };
}

defineScene(
  "topics-pro",
  async () => ({ user: await buildProUser() }),
  async (page, capture) => {
    await openTopics(page);
    // The request is never answered, so the download stays in progress.
    await page.route(/topicId=french.*hard/, () => {});
    await pressOption(page, "checkbox", "French");
    await page.route(/packs\/python/, (route) => route.abort());
    await pressOption(page, "checkbox", "Python");
    await capture("states");
    await pressOption(page, "checkbox", "Spanish");
    await capture("remove");
    await pressButton(page, "Cancel");
    await page.getByPlaceholder("Search topics").fill("knitting");
    await capture("no-results");
  },
);

defineScene("topics-free", { user: {} }, async (page, capture) => {
  await openTopics(page);
  await capture("list");
  await pressButton(page, "Change topic");
  await pressOption(page, "radio", "French");
  await capture("change");
  await pressButton(page, "Switch to French");
  await capture("changed");
  await pressOption(page, "checkbox", "French");
  await capture("last-topic");
});

defineScene(
  "topics-lapsed",
  { user: { topicIds: ["spanish", "french", "german"] } },
  async (page, capture) => {
    await setOnline(page, false);
    await openTopics(page);
    await capture("offline");
  },
);

defineScene(
  "topics-french",
  {
    locale: "fr-FR",
    user: {
      isPro: true,
      settings: { explainLang: "en" },
      topicIds: ["french", "german"],
    },
  },
  async (page, capture) => {
    await setOnline(page, false);
    await page.getByRole("tab", { name: "Réglages" }).tap();
    await page.getByRole("button", { name: /Langue des leçons/ }).tap();
    await pressOption(page, "radio", "Français");
    await page.getByRole("button", { name: /Sujets/ }).tap();
    await capture("unavailable");
  },
);

defineScene(
  "topics-large-font",
  { user: { topicIds: ["spanish", "french"] }, fontScale: 2 },
  async (page, capture) => {
    await setOnline(page, false);
    await openTopics(page);
    await capture("list");
    await pressButton(page, "Change topic");
    await pressOption(page, "radio", "German");
    await capture("change");
  },
);
