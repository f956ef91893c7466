import { pressButton } from "../e2e/support/session";
import { defineScene } from "./defineScene";

const PRO_USER = { isPro: true, topicIds: ["spanish", "astronomy", "python"] };

defineScene("settings", { user: PRO_USER }, async (page, capture) => {
  await page.getByRole("tab", { name: "Settings" }).tap();
  await capture("pro");
  await pressButton(page, /Lesson language/);
  await capture("language");
  await pressButton(page, "Close");
  await pressButton(page, /Theme/);
  await capture("theme");
  await pressButton(page, "Close");

  await pressButton(page, /About/);
  await capture("about");
  await pressButton(page, /Open-source licences/);
  await capture("licences");
  await pressButton(page, /^@gorhom\/bottom-sheet/);
  await capture("licence");
  await pressButton(page, "Close");
  await pressButton(page, "Back");
  await pressButton(page, "Back");

  await page.evaluate(() => {
    window.phone.billing.lapse();
    window.phone.permissions.statuses.alarmVolume = "warning";
    return window.phone.device.emit("enteredForeground");
  });
  await page.getByText("Pro has ended").scrollIntoViewIfNeeded();
  await capture("lapsed");
  await pressButton(page, /Difficulty/);
  await capture("difficulty");
  await pressButton(page, "Close");
  await pressButton(page, /Try an alarm now/);
  await capture("test-alarm");
});

defineScene(
  "settings-french",
  { locale: "fr-FR", user: PRO_USER },
  async (page, capture) => {
    await page.getByRole("tab", { name: "Réglages" }).tap();
    await page.evaluate(() => {
      window.phone.billing.isStoreAvailable = false;
      return window.phone.clock.advanceBy(8 * 24 * 60 * 60 * 1000);
    });
    await capture("unconfirmed");
  },
);

defineScene(
  "settings-large-text",
  { fontScale: 2, user: {} },
  async (page, capture) => {
    await page.getByRole("tab", { name: "Settings" }).tap();
    await capture("free");
    await pressButton(page, /About/);
    await capture("about");
  },
);
