import { act, screen, userEvent } from "@testing-library/react-native";

import { getStarterContent } from "../../../src/core/starterContent";
import { SECOND_MS } from "../../../src/core/time/durations";
import {
  scheduleTestAlarm,
  startChallenge,
  startLesson,
} from "../../../src/features/session/services/sessionActions";
import { buildItem, buildQuestion, buildTopic } from "../../support/builders";
import {
  advanceTo,
  createUserPhone,
  getContext,
  getSession,
  solveSession,
} from "../../support/phone";
import { renderApp } from "../../support/renderApp";

const CHOICE = {
  kind: "choice",
  prompt: "What does perro mean?",
  answer: "dog",
  options: ["dog", "cat", "cow"],
};
const ORDER = {
  kind: "order",
  prompt: "Rebuild it",
  tokens: "the cat sees the dog".split(" "),
};

async function ringItem(itemFields = {}, seed = {}) {
  const packs = [{ topic: buildTopic(), items: [buildItem(itemFields)] }];
  const phone = await createUserPhone({ packs, alarms: [{}], ...seed });
  await advanceTo(phone, "2027-01-11T07:00Z");
  return phone;
}

async function renderLesson(itemFields, seed) {
  const phone = await ringItem(itemFields, seed);
  await startLesson(getContext(phone));
  await renderApp(phone);
  return phone;
}

async function renderChallenge(questionFields) {
  const phone = await ringItem({ questions: [buildQuestion(questionFields)] });
  await startLesson(getContext(phone));
  await startChallenge(getContext(phone));
  await renderApp(phone);
  return phone;
}

const press = (name) =>
  userEvent.press(screen.getAllByRole("button", { name })[0]);
const findCardText = (text) =>
  screen.getByText(text, { includeHiddenElements: true });

test("Ringing has only Start lesson, also after a test alarm", async () => {
  const phone = await createUserPhone({ alarms: [{}] });
  await scheduleTestAlarm(getContext(phone));
  await phone.clock.advanceBy(10 * SECOND_MS);
  await solveSession(phone);

  await advanceTo(phone, "2027-01-11T07:00Z");
  await renderApp(phone);

  expect(screen.getByRole("button")).toHaveAccessibleName("Start lesson");
});

test("a silenced Pro ring says when it returns", async () => {
  const phone = await ringItem(
    {},
    { isPro: true, alarms: [{ returnMinutes: 3 }] },
  );

  await phone.pressVolumeKey();
  await renderApp(phone);

  expect(
    screen.getByText("Silenced. Rings again at 7:03 AM."),
  ).toBeOnTheScreen();
});

test("Answer is disabled on the first card", async () => {
  await renderLesson();

  expect(screen.getByRole("button", { name: "Answer" })).toBeDisabled();
});

test.each(["exampleSentence", "exampleTranslation", "preciseSense", "note"])(
  "the cards show the item's %s",
  async (field) => {
    await renderLesson({ [field]: "Some text." });

    expect(findCardText("Some text.")).toBeOnTheScreen();
  },
);

test("a lesson that fails to render is replaced by a starter lesson", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation();

  const phone = await renderLesson({ meaning: { isText: false } });

  expect(getSession(phone).itemIds).toEqual([
    getStarterContent("en").pack.items[0].id,
  ]);
  consoleError.mockRestore();
});

describe("a choice question", () => {
  test("is solved by the correct option", async () => {
    await renderChallenge(CHOICE);

    await press("dog");

    expect(await screen.findByText("Solved on first ring")).toBeOnTheScreen();
  });

  test("reshuffles its options after a wrong one", async () => {
    await renderChallenge(CHOICE);
    const listOptions = () =>
      screen.getAllByText(/^(dog|cat|cow)$/).map(({ props }) => props.children);
    const initialOptions = listOptions();

    await press("cat");

    expect(listOptions()).not.toEqual(initialOptions);
  });

  test("ignores input for 2 s after a wrong option", async () => {
    const phone = await renderChallenge(CHOICE);
    await press("cat");

    await act(() => phone.clock.advanceBy(2 * SECOND_MS - 1));
    expect(screen.getByRole("button", { name: "dog" })).toBeDisabled();

    await act(() => phone.clock.advanceBy(1));
    expect(screen.getByRole("button", { name: "dog" })).toBeEnabled();
  });
});

describe("an order question", () => {
  test("still has five tokens after add, remove and add", async () => {
    await renderChallenge(ORDER);

    await press("Add the");
    await press("Remove the");
    await press("Add the");

    expect(
      screen.getAllByRole("button", { name: /^(Add|Remove) / }),
    ).toHaveLength(5);
  });

  test.each([0, -1])(
    "accepts the equal token at index %i first",
    async (index) => {
      await renderChallenge(ORDER);

      await userEvent.press(
        screen.getAllByRole("button", { name: "Add the" }).at(index),
      );
      for (const token of ["cat", "sees", "the", "dog"]) {
        await press(`Add ${token}`);
      }
      await press("Check");

      expect(await screen.findByText("Solved on first ring")).toBeOnTheScreen();
    },
  );
});

describe("a typed question", () => {
  test("has no autocorrect, suggestions or auto-capitalization", async () => {
    await renderChallenge({});

    expect(screen.getByLabelText("Your answer").props).toMatchObject({
      autoCapitalize: "none",
      autoComplete: "off",
      autoCorrect: false,
      spellCheck: false,
    });
  });

  test("inserts a letter of the accent row", async () => {
    await renderChallenge({});

    await userEvent.type(screen.getByLabelText("Your answer"), "a");
    await press("ñ");

    expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("añ");
  });

  test("vibrates on a wrong answer", async () => {
    const phone = await renderChallenge({});

    await userEvent.type(screen.getByLabelText("Your answer"), "gato");
    await press("Check");

    expect(phone.device.singleVibrationCount).toBe(1);
  });

  test("says how to see the lesson again after the third wrong answer", async () => {
    await renderChallenge({});
    await userEvent.type(screen.getByLabelText("Your answer"), "gato");

    await press("Check");
    await press("Check");
    expect(screen.queryByText(/Lock your phone/)).not.toBeOnTheScreen();

    await press("Check");
    expect(screen.getByText(/Lock your phone/)).toBeOnTheScreen();
  });
});

test("a gap question shows the response in its sentence", async () => {
  await renderChallenge({ kind: "gap", prompt: "Mi ____ ladra." });

  await userEvent.type(screen.getByLabelText("Your answer"), "per");

  expect(screen.getByText("Mi per ladra.")).toBeOnTheScreen();
});

test("Solved names the number of returns", async () => {
  const phone = await ringItem({}, { isPro: true });
  for (let returnCount = 0; returnCount < 2; returnCount += 1) {
    await phone.pressVolumeKey();
    await phone.clock.advanceBy(60 * SECOND_MS);
  }

  await solveSession(phone);
  await renderApp(phone);

  expect(screen.getByText("Solved after 2 returns")).toBeOnTheScreen();
});

test("Solved offers another topic after a review of a complete topic", async () => {
  const phone = await ringItem({}, { solvedDays: [{ date: "2027-01-10" }] });
  await solveSession(phone);
  await renderApp(phone);

  await press("Change topic");

  expect(
    await screen.findByRole("heading", { name: "Topics" }),
  ).toBeOnTheScreen();
});
