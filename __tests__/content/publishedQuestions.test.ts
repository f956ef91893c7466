import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { getAccentedLetters } from "../../src/features/session/services/accentedLetters";
import { checkAnswer } from "../../src/features/session/services/sessionActions";
import type { Pack } from "../../src/models/lesson";

/** Runs the server's publishing pipeline on the lesson files, with no database. */
function exportPacks(): Pack[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), "wakelore-"));
  const path = join(outputDirectory, "packs.json");
  execFileSync(".venv/bin/flask", ["content", "export-packs", path], {
    cwd: "server",
  });
  const packs = JSON.parse(readFileSync(path, "utf8"));
  rmSync(outputDirectory, { recursive: true });
  return packs;
}

const lessons = exportPacks().flatMap(({ topic, items }) =>
  items.flatMap((item) =>
    item.questions.map((question) => ({
      topic,
      item,
      question,
      isReview: false,
    })),
  ),
);

function listFailures(isValid) {
  return lessons
    .filter((lesson) => !isValid(lesson))
    .map(({ item, question }) => `${question.id} (${item.explainLang})`);
}

test("the library has all four question kinds", () => {
  expect(new Set(lessons.map(({ question }) => question.kind))).toEqual(
    new Set(["choice", "order", "typed", "gap"]),
  );
});

test("every accepted answer passes the app's checker", () => {
  const failures = listFailures((lesson) => {
    const { kind, answer, acceptedAnswers, tokens } = lesson.question;
    const responses =
      kind === "order" ? [tokens] : [answer, ...acceptedAnswers];
    return responses.every((response) => checkAnswer(lesson, response));
  });

  expect(failures).toEqual([]);
});

test("exactly one option of every choice question passes the app's checker", () => {
  const failures = listFailures(
    (lesson) =>
      lesson.question.kind !== "choice" ||
      lesson.question.options.filter((option) => checkAnswer(lesson, option))
        .length === 1,
  );

  expect(failures).toEqual([]);
});

test("every typed answer needs only ASCII and the app's accent row", () => {
  const failures = listFailures(({ topic, question }) => {
    const letters = getAccentedLetters(topic.subjectLang).join("");
    return (
      !["typed", "gap"].includes(question.kind) ||
      new RegExp(`^[ -~${letters}]+$`, "i").test(question.answer)
    );
  });

  expect(failures).toEqual([]);
});

test("every question is of a kind that its level allows", () => {
  const allowedKinds = {
    easy: ["choice", "order"],
    normal: ["choice", "order", "typed", "gap"],
    hard: ["typed", "gap"],
  };

  expect(
    listFailures(({ item, question }) =>
      allowedKinds[item.difficulty].includes(question.kind),
    ),
  ).toEqual([]);
});
