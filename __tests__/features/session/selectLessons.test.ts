import { getStarterContent } from "../../../src/core/starterContent";
import { DAY_MS } from "../../../src/core/time/durations";
import { buildPack, EVERY_DAY } from "../../support/builders";
import {
  advanceTo,
  createUserPhone,
  getSession,
  solveSession,
} from "../../support/phone";

const DAILY = { weekdays: EVERY_DAY };
const ONE_SPANISH = buildPack({ itemCountPerLevel: 1 });
const PYTHON = buildPack({ id: "python" });

/** Solves the 07:00 alarm on each day, and returns the first lesson of each. */
async function solveMornings(phone, dayCount) {
  const lessons = [];
  await advanceTo(phone, "2027-01-11T07:00Z");
  for (let day = 0; day < dayCount; day += 1) {
    lessons.push(getSession(phone).lessons[0]);
    await solveSession(phone);
    await phone.clock.advanceBy(DAY_MS);
  }
  return lessons;
}

async function listTaughtIds(seed, dayCount) {
  const lessons = await solveMornings(
    await createUserPhone({ alarms: [DAILY], ...seed }),
    dayCount,
  );
  return lessons.map(({ item }) => item.id);
}

test("each morning teaches the next unretired item", async () => {
  expect(await listTaughtIds({}, 2)).toEqual([
    "spanish.easy-1",
    "spanish.easy-2",
  ]);
});

test("items come from the user's level", async () => {
  expect(
    await listTaughtIds({ isPro: true, settings: { difficulty: "hard" } }, 1),
  ).toEqual(["spanish.hard-1"]);
});

test("Hard acts as Normal without Pro", async () => {
  expect(await listTaughtIds({ settings: { difficulty: "hard" } }, 1)).toEqual([
    "spanish.normal-1",
  ]);
});

test("items come from the alarm's topic", async () => {
  const seed = {
    isPro: true,
    packs: [ONE_SPANISH, PYTHON],
    alarms: [{ topicId: "python" }],
  };

  expect(await listTaughtIds(seed, 1)).toEqual(["python.easy-1"]);
});

test("an alarm on a read-only topic teaches the first-added topic", async () => {
  const seed = {
    packs: [ONE_SPANISH, PYTHON],
    alarms: [{ topicId: "python" }],
  };

  expect(await listTaughtIds(seed, 1)).toEqual(["spanish.easy-1"]);
});

test("an exhausted topic falls back to another chosen topic", async () => {
  expect(
    await listTaughtIds({ isPro: true, packs: [ONE_SPANISH, PYTHON] }, 2),
  ).toEqual(["spanish.easy-1", "python.easy-1"]);
});

test("an exhausted topic never falls back to a read-only topic", async () => {
  expect(await listTaughtIds({ packs: [ONE_SPANISH, PYTHON] }, 2)).toEqual([
    "spanish.easy-1",
    "spanish.easy-1",
  ]);
});

test("retired items rotate, oldest first", async () => {
  const ids = await listTaughtIds(
    { packs: [buildPack({ itemCountPerLevel: 2 })] },
    5,
  );

  expect(ids.map((id) => id.at(-1)).join("")).toBe("12121");
});

test("only a retired item is marked as a review", async () => {
  const phone = await createUserPhone({
    packs: [ONE_SPANISH],
    alarms: [DAILY],
  });

  const lessons = await solveMornings(phone, 2);

  expect(lessons.map(({ isReview }) => isReview)).toEqual([false, true]);
});

test("with no stored pack, the starter pack teaches a new item each morning", async () => {
  const starterIds = getStarterContent("en").pack.items.map(({ id }) => id);

  expect(await listTaughtIds({ packs: [] }, 2)).toEqual(starterIds.slice(0, 2));
});

test("the starter pack is in the lesson language", async () => {
  const phone = await createUserPhone({
    packs: [],
    settings: { explainLang: "fr" },
    alarms: [{}],
  });

  const [lesson] = await solveMornings(phone, 1);

  expect(lesson.item.explainLang).toBe("fr");
});

test.each([
  [true, 3],
  [false, 1],
])(
  "with isPro %s, an alarm with 3 questions asks %i",
  async (isPro, expectedCount) => {
    const phone = await createUserPhone({
      isPro,
      alarms: [{ questionCount: 3 }],
    });

    await advanceTo(phone, "2027-01-11T07:00Z");

    expect(new Set(getSession(phone).itemIds).size).toBe(expectedCount);
  },
);
