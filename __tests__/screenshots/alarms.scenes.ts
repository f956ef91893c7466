import type { Page } from "@playwright/test";

import type { RingCheck } from "../../src/core/platform/permissions";
import { pressButton } from "../e2e/support/session";
import { defineScene } from "./defineScene";

const TOPIC_IDS = ["spanish", "astronomy", "python"];
const ALARMS = [
  { hour: 6, minute: 30, label: "Work", weekdays: [1, 2, 3, 4, 5] },
  {
    hour: 8,
    minute: 15,
    label: "Long run",
    weekdays: [0, 6],
    topicId: "astronomy",
  },
  { hour: 14, minute: 40, label: "Nap", topicId: "python", enabled: false },
];
const LONG_ALARM = {
  hour: 10,
  minute: 40,
  label: "Take the children to their swimming club",
  weekdays: [0, 1, 2, 4, 5, 6],
  topicId: "astronomy",
};

function setRingChecks(page: Page, checks: RingCheck[]) {
  return page.evaluate((changedChecks) => {
    for (const { id, status } of changedChecks) {
      window.phone.permissions.statuses[id] = status;
    }
    return window.phone.device.emit("enteredForeground");
  }, checks);
}

defineScene(
  "alarms",
  { user: { isPro: true, topicIds: TOPIC_IDS, alarms: ALARMS } },
  async (page, capture) => {
    await capture("list");
    await pressButton(page, "Skip next");
    await capture("skipped");
    await pressButton(page, /^Options for 8:15/);
    await capture("menu");
    await pressButton(page, "Close");
    await page.getByRole("switch").nth(0).tap();
    await page.getByRole("switch").nth(1).tap();
    await capture("all-off");
    await pressButton(page, /^6:30/);
    await capture("editor-pro");
    await pressButton(page, /^Questions/);
    await capture("questions");
    await page.getByRole("radio", { name: "3 questions" }).tap();
    await pressButton(page, /^Sound/);
    await capture("sound");
    await pressButton(page, "Done");
    await pressButton(page, /^Label/);
    await capture("label");
    await pressButton(page, "Done");
    await pressButton(page, "Close");
    await capture("discard");
  },
);

defineScene(
  "alarms-free",
  { user: { topicIds: TOPIC_IDS, alarms: [{ enabled: false }, ALARMS[0]] } },
  async (page, capture) => {
    await pressButton(page, /^6:30/);
    await capture("editor");
    await pressButton(page, /^Topic/);
    await capture("topic");
    await page.getByRole("radio", { name: "Spanish" }).tap();
    await pressButton(page, "Save");
    await capture("saved");
    await pressButton(page, "Add alarm");
    await pressButton(page, "Save");
    await capture("duplicate");
  },
);

defineScene(
  "alarms-lapsed",
  { user: { isPro: true, alarms: ALARMS } },
  async (page, capture) => {
    await page.evaluate(async () => {
      await window.phone.leaveApp();
      window.phone.billing.lapse();
      await window.phone.openApp();
    });
    await capture("list");
  },
);

defineScene(
  "alarms-limit",
  {
    user: {
      alarms: Array.from({ length: 50 }, (_, minute) => ({ hour: 5, minute })),
    },
  },
  async (page, capture) => {
    await pressButton(page, "Add alarm");
    await pressButton(page, "Save");
    await capture("dialog");
  },
);

defineScene("alarms-empty", { user: {} }, async (page, capture) => {
  await capture("list");
  await setRingChecks(page, [{ id: "notifications", status: "blocked" }]);
  await capture("denied");
  await pressButton(page, "Add");
  await capture("denied-editor");
});

defineScene(
  "alarms-checks",
  { user: { alarms: ALARMS } },
  async (page, capture) => {
    await setRingChecks(page, [{ id: "silentMode", status: "warning" }]);
    await capture("silent-mode");
    await setRingChecks(page, [
      { id: "alarmVolume", status: "blocked" },
      { id: "doNotDisturb", status: "blocked" },
    ]);
    await capture("blocked");
    await pressButton(page, /^Silent mode/);
    await capture("diagnostics");
    await setRingChecks(page, [
      { id: "alarmVolume", status: "ok" },
      { id: "doNotDisturb", status: "ok" },
      { id: "silentMode", status: "ok" },
    ]);
    await pressButton(page, "Try an alarm now");
    await capture("test-alarm");
  },
);

const STRESS_SCENES = [
  { name: "alarms-french", locale: "fr-FR", skip: "Ignorer la prochaine" },
  { name: "alarms-large-text", fontScale: 2, skip: "Skip next" },
];

for (const { name, skip, ...options } of STRESS_SCENES) {
  defineScene(
    name,
    {
      ...options,
      user: { isPro: true, topicIds: TOPIC_IDS, alarms: [LONG_ALARM] },
    },
    async (page, capture) => {
      await capture("list");
      await pressButton(page, skip);
      await page.getByRole("switch").evaluate((row) => row.scrollIntoView());
      await capture("skipped");
      await pressButton(page, /^10:40/);
      await capture("editor");
      await setRingChecks(page, [{ id: "silentMode", status: "warning" }]);
      const notice = page.getByRole("button", { name: /silent|silencieux/i });
      await notice.scrollIntoViewIfNeeded();
      await capture("editor-fields");
      await notice.tap();
      await capture("diagnostics");
    },
  );
}
