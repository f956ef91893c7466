import { fireEvent, screen } from "@testing-library/react-native";

import { pressControl } from "../../support/appScreens";
import { createRingingPhone, getPlayingSources } from "../../support/phone";
import { renderApp } from "../../support/renderApp";

jest.mock("react-native-reanimated-carousel", () => ({
  Carousel: () => {
    throw new Error("The carousel cannot render");
  },
}));

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, "error").mockImplementation());
afterEach(() => jest.restoreAllMocks());

async function startBrokenLesson() {
  const phone = await createRingingPhone();
  await renderApp(phone);
  await pressControl("Start lesson");
  return phone;
}

async function submitAnswer(response: string) {
  await pressControl("Answer");
  fireEvent.changeText(screen.getByLabelText("Your answer"), response);
  await pressControl("Check");
}

describe("when no lesson card can render", () => {
  test("a starter lesson shows as plain text", async () => {
    await startBrokenLesson();

    expect(screen.getByRole("heading")).toHaveTextContent("light-year");
  });

  test("typing its term ends the ring", async () => {
    const phone = await startBrokenLesson();

    await submitAnswer("light-year");

    expect(getPlayingSources(phone)).toEqual([]);
  });

  test("a wrong answer does not end the ring", async () => {
    const phone = await startBrokenLesson();

    await submitAnswer("comet");

    expect(getPlayingSources(phone)).toHaveLength(1);
  });
});
