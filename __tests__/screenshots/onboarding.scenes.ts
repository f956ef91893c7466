import { pressButton } from "../e2e/support/session";
import { pressOption, setOnline } from "../e2e/support/topics";
import { defineScene } from "./defineScene";

const ENGLISH = { continueLabel: "Continue", topic: "Spanish" };
const FRENCH = { continueLabel: "Continuer", topic: "Espagnol" };

const SCENES = [
  { name: "onboarding", options: {}, texts: ENGLISH },
  { name: "onboarding-french", options: { locale: "fr-FR" }, texts: FRENCH },
  { name: "onboarding-large-font", options: { fontScale: 2 }, texts: ENGLISH },
];

for (const { name, options, texts } of SCENES) {
  defineScene(name, options, async (page, capture) => {
    await capture("language");
    await pressButton(page, texts.continueLabel);
    await capture("topic");
    await setOnline(page, false);
    await pressOption(page, "radio", texts.topic);
    await capture("topic-failed");
    await pressButton(page, texts.continueLabel);
    await pressOption(page, "radio", "Normal");
    await capture("difficulty");
    await pressButton(page, texts.continueLabel);
    await capture("permissions");
  });
}
