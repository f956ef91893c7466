import { screen, userEvent } from "@testing-library/react-native";

import { getStarterContent } from "../../../src/core/starterContent";
import { SECOND_MS } from "../../../src/core/time/durations";
import {
  scheduleTestAlarm,
  startChallenge,
  startLesson,
} from "../../../src/features/session/services/sessionActions";
import { advanceClock, pressControl } from "../../support/appScreens";
import { buildItem, buildQuestion, buildTopic } from "../../support/builders";
import {
  advanceTo,
  createRingingPhone,
  createUserPhone,
  getContext,
  getSession,
  silenceUntilReturn,
  solveSession,
} from "../../support/phone";
import { renderApp } from "../../support/renderApp";

const CHOICE_QUESTION = {
  kind: "choice",
  prompt: "What does perro mean?",
  answer: "dog",
  options: ["dog", "cat", "cow"],
};
const ORDER_QUESTION = {
  kind: "order",
  prompt: "Rebuild it",
  tokens: "the cat sees the dog".split(" "),
};

function ringItem(itemFields = {}, seed = {}) {
  const packs = [{ topic: buildTopic(), items: [buildItem(itemFields)] }];
  return createRingingPhone({ packs, ...seed });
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

afterEach(() => jest.restoreAllMocks());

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

    expect(
      screen.getByText("Some text.", { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  },
);

test("a lesson that fails to render is replaced by a starter lesson", async () => {
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, "error").mockImplementation();

  const phone = await renderLesson({ meaning: { isText: false } });

  expect(getSession(phone).itemIds).toEqual([
    getStarterContent("en").pack.items[0].id,
  ]);
  expect(consoleError).toHaveBeenCalledTimes(1);
});

describe("a choice question", () => {
  test("is solved by the correct option", async () => {
    await renderChallenge(CHOICE_QUESTION);

    await pressControl("dog");

    expect(await screen.findByText("Solved on first ring")).toBeOnTheScreen();
  });

  test("reshuffles its options after a wrong one", async () => {
    await renderChallenge(CHOICE_QUESTION);
    const listOptions = () =>
      screen.getAllByText(/^(dog|cat|cow)$/).map(({ props }) => props.children);
    const initialOptions = listOptions();

    await pressControl("cat");

    expect(listOptions()).not.toEqual(initialOptions);
  });

  test("ignores input for 2 s after a wrong option", async () => {
    const phone = await renderChallenge(CHOICE_QUESTION);
    await pressControl("cat");

    await advanceClock(phone, 2 * SECOND_MS - 1);

    expect(screen.getByRole("button", { name: "dog" })).toBeDisabled();
  });

  test("accepts input again 2 s after a wrong option", async () => {
    const phone = await renderChallenge(CHOICE_QUESTION);
    await pressControl("cat");

    await advanceClock(phone, 2 * SECOND_MS);

    expect(screen.getByRole("button", { name: "dog" })).toBeEnabled();
  });
});

describe("an order question", () => {
  test("still has five tokens after add, remove and add", async () => {
    await renderChallenge(ORDER_QUESTION);

    await pressControl("Add the");
    await pressControl("Remove the");
    await pressControl("Add the");

    expect(
      screen.getAllByRole("button", { name: /^(Add|Remove) / }),
    ).toHaveLength(5);
  });

  test.each([0, -1])(
    "accepts the equal token at index %i first",
    async (index) => {
      await renderChallenge(ORDER_QUESTION);

      await userEvent.press(
        screen.getAllByRole("button", { name: "Add the" }).at(index),
      );
      for (const token of ["cat", "sees", "the", "dog"]) {
        await pressControl(`Add ${token}`);
      }
      await pressControl("Check");

      expect(await screen.findByText("Solved on first ring")).toBeOnTheScreen();
    },
  );
});

describe("a typed question", () => {
  async function submitWrongAnswer(attemptCount: number) {
    await userEvent.type(screen.getByLabelText("Your answer"), "gato");
    for (let attempt = 0; attempt < attemptCount; attempt += 1) {
      await pressControl("Check");
    }
  }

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
    await pressControl("ñ");

    expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("añ");
  });

  test("vibrates on a wrong answer", async () => {
    const phone = await renderChallenge({});

    await submitWrongAnswer(1);

    expect(phone.device.singleVibrationCount).toBe(1);
  });

  test("does not say how to see the lesson again after two wrong answers", async () => {
    await renderChallenge({});

    await submitWrongAnswer(2);

    expect(screen.queryByText(/Lock your phone/)).not.toBeOnTheScreen();
  });

  test("says how to see the lesson again after the third wrong answer", async () => {
    await renderChallenge({});

    await submitWrongAnswer(3);

    expect(screen.getByText(/Lock your phone/)).toBeOnTheScreen();
  });
});

test("a gap question shows the response in its sentence", async () => {
  await renderChallenge({ kind: "gap", prompt: "Mi ____ ladra." });

  await userEvent.type(screen.getByLabelText("Your answer"), "per");

  expect(screen.getByText("Mi per ladra.")).toBeOnTheScreen();
});

test("a screen reader reads an empty gap as blank", async () => {
  await renderChallenge({ kind: "gap", prompt: "Mi ____ ladra." });

  expect(screen.getByRole("heading")).toHaveAccessibleName("Mi blank ladra.");
});

test("Solved names the number of returns", async () => {
  const phone = await ringItem({}, { isPro: true });
  await silenceUntilReturn(phone);
  await silenceUntilReturn(phone);

  await solveSession(phone);
  await renderApp(phone);

  expect(screen.getByText("Solved after 2 returns")).toBeOnTheScreen();
});

test("Solved offers another topic after a review of a complete topic", async () => {
  const phone = await ringItem({}, { solvedDays: [{ date: "2027-01-10" }] });
  await solveSession(phone);
  await renderApp(phone);

  await pressControl("Change topic");

  expect(
    await screen.findByRole("heading", { name: "Topics" }),
  ).toBeOnTheScreen();
});
