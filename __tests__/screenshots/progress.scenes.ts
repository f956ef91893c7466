import { addDays } from "../../src/features/progress/services/calendarDates";
import { fireNextAlarm } from "../e2e/support/preview";
import {
  answerCorrectly,
  pressButton,
  readCards,
} from "../e2e/support/session";
import { defineScene } from "./defineScene";

const NOW = "2027-01-19T22:42:00Z";

const SOLVED_DAYS = [
  { date: "2024-11-05" },
  ...Array.from({ length: 70 }, (_, index) => ({
    date: addDays("2027-01-19", index - 69),
    firstRingSolved: ![9, 31, 53, 57].includes(index),
  })).filter(({ date }) => date !== "2027-01-06"),
];

const PRO_USER = {
  isPro: true,
  topicIds: ["spanish", "astronomy", "python"],
  solvedDays: SOLVED_DAYS,
  alarms: [{}],
};

defineScene("progress", { now: NOW, user: PRO_USER }, async (page, capture) => {
  await page.getByRole("tab", { name: "Progress" }).tap();
  await capture("history");
  await pressButton(page, /18 January/);
  await capture("day");
  await pressButton(page, "Close");
  await pressButton(page, /Go to a year/);
  await capture("years");
  await pressButton(page, "Close");

  await pressButton(page, /Spanish.*learned/);
  await capture("items");
  await page.getByPlaceholder(/^Search/).fill("zzz");
  await capture("items-no-match");
  await pressButton(page, "Back");

  await page.getByRole("tab", { name: "Alarms" }).tap();
  await page.evaluate(() => (window.phone.sqlDriver.failure = "all"));
  await page.getByRole("tab", { name: "Progress" }).tap();
  await capture("failed");
  await page.evaluate(() => (window.phone.sqlDriver.failure = "none"));

  await fireNextAlarm(page);
  await pressButton(page, "Start lesson");
  await readCards(page);
  await answerCorrectly(page);
  await capture("solved");
});

defineScene("progress-new", { now: NOW, user: {} }, async (page, capture) => {
  await page.getByRole("tab", { name: "Progress" }).tap();
  await capture("locked");
  await pressButton(page, "Unlock with Pro");
  await pressButton(page, "Subscribe");
  await capture("empty");
});

defineScene(
  "progress-slow",
  { user: { isPro: true } },
  async (page, capture) => {
    await page.evaluate(() => {
      window.phone.sqlDriver.query = () => new Promise(() => {});
    });
    await page.getByRole("tab", { name: "Progress" }).tap();
    await capture("loading");
  },
);

defineScene(
  "progress-french",
  {
    now: NOW,
    locale: "fr-FR",
    user: { ...PRO_USER, settings: { explainLang: "fr" } },
  },
  async (page, capture) => {
    await page.getByRole("tab", { name: "Progrès" }).tap();
    await capture("history");
    await pressButton(page, /Astronomie.*apprises/);
    await capture("items");
  },
);

defineScene(
  "progress-large-text",
  { now: NOW, fontScale: 2, user: PRO_USER },
  async (page, capture) => {
    await page.getByRole("tab", { name: "Progress" }).tap();
    await capture("history");
    await pressButton(page, /Python.*learned/);
    await capture("items");
  },
);
