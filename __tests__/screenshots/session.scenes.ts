import { advanceClock, fetchPack, fireNextAlarm } from "../e2e/support/preview";
import {
  answerCorrectly,
  getCurrentQuestion,
  keepQuestionKind,
  leaveCard,
  pressButton,
  readCards,
} from "../e2e/support/session";
import { defineScene } from "./defineScene";

const ALARM = { hour: 6, minute: 30, label: "Work", questionCount: 2 };

defineScene(
  "session",
  async () => ({
    user: {
      isPro: true,
      settings: { difficulty: "normal" },
      packs: [keepQuestionKind(await fetchPack("spanish"), "choice")],
      alarms: [ALARM],
      solvedDays: [{ date: "2027-01-10" }, { date: "2027-01-11" }],
    },
  }),
  async (page, capture) => {
    await fireNextAlarm(page);
    await capture("ringing");
    await page.evaluate(() => window.phone.pressVolumeKey());
    await capture("silenced");
    await pressButton(page, "Start lesson");
    await capture("term");
    await leaveCard(page, 0);
    await capture("meaning");
    await leaveCard(page, 1);
    await capture("example");
    await pressButton(page, "Answer");
    await capture("choice");
    const { options, answer } = await getCurrentQuestion(page);
    for (let attempt = 0; attempt < 3; attempt += 1) {
      await pressButton(
        page,
        options.find((option) => option !== answer)!,
      );
      await advanceClock(page, 2000);
    }
    await capture("choice-wrong");
    await answerCorrectly(page);
    await readCards(page);
    await answerCorrectly(page);
    await capture("solved");
  },
);

const QUESTION_SCENES = [
  { topicId: "spanish", difficulty: "normal", kind: "order" },
  { topicId: "spanish", difficulty: "hard", kind: "gap" },
  { topicId: "python", difficulty: "hard", kind: "gap" },
  { topicId: "japanese", difficulty: "normal", kind: "typed" },
] as const;

for (const { topicId, difficulty, kind } of QUESTION_SCENES) {
  defineScene(
    `session-${topicId}-${kind}`,
    async () => ({
      user: {
        isPro: true,
        settings: { difficulty },
        packs: [keepQuestionKind(await fetchPack(topicId), kind)],
        alarms: [{ ...ALARM, questionCount: 1 }],
      },
    }),
    async (page, capture) => {
      await fireNextAlarm(page);
      await pressButton(page, "Start lesson");
      await capture("1-term");
      await leaveCard(page, 0);
      await capture("2-meaning");
      await leaveCard(page, 1);
      await capture("3-example");
      await pressButton(page, "Answer");
      const { answer, tokens } = await getCurrentQuestion(page);
      if (kind === "order") {
        await pressButton(page, `Add ${tokens[0]}`);
        await pressButton(page, `Add ${tokens[1]}`);
      } else {
        await page.getByLabel("Your answer").fill(answer.slice(0, 4));
      }
      await capture("4-question");
    },
  );
}

/** Returns the French pack with only its Hard item that has the most text. */
async function fetchLongestLesson(topicId: string) {
  const { topic, items } = keepQuestionKind(
    await fetchPack(topicId, "fr"),
    "gap",
  );
  const getLength = (item) => JSON.stringify({ ...item, questions: [] }).length;
  const hardItems = items.filter(({ difficulty }) => difficulty === "hard");
  hardItems.sort((first, second) => getLength(second) - getLength(first));
  return { topic, items: hardItems.slice(0, 1) };
}

for (const fontScale of [1, 2]) {
  defineScene(
    `session-longest-french-x${fontScale}`,
    async () => ({
      locale: "fr-FR",
      fontScale,
      user: {
        isPro: true,
        settings: { difficulty: "hard", explainLang: "fr" },
        packs: [await fetchLongestLesson("world-history")],
        alarms: [{ label: "Rendez-vous chez le dentiste avec Léa" }],
        solvedDays: [{ date: "2027-01-11" }],
      },
    }),
    async (page, capture) => {
      await fireNextAlarm(page);
      await capture("0-ringing");
      await pressButton(page, "Commencer la leçon");
      await capture("1-term");
      await leaveCard(page, 0);
      await capture("2-meaning");
      await leaveCard(page, 1);
      await capture("3-example");
      await pressButton(page, "Répondre");

      const viewport = page.viewportSize()!;
      await page.setViewportSize({
        ...viewport,
        height: Math.round(viewport.height * 0.6),
      });
      await capture("4-keyboard-open");
      await page.setViewportSize(viewport);

      await page
        .getByRole("textbox")
        .fill((await getCurrentQuestion(page)).answer);
      await pressButton(page, "Vérifier");
      await capture("5-solved");
    },
  );
}
