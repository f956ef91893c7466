import { setTimeout } from "node:timers/promises";

import { act, fireEvent, render, screen } from "@testing-library/react-native";

import type { FakePhone } from "../../dev/fakes/FakePhone";
import { AppRoot } from "../../src/app/AppRoot";

/** Exceeds each timer of a transition: 16 ms for an animation, then 32 ms for the tabs. */
const TRANSITION_STEP_MS = 35;
const TRANSITION_STEP_COUNT = 3;

/** Opens the app on the phone and renders all of it, with nothing of the app mocked. */
export async function renderApp(phone: FakePhone) {
  render(<AppRoot context={await phone.openApp()} />);
  await act(async () => {});
}

export async function openTab(name: string) {
  // Paper's tab bar ignores presses until it has been measured.
  fireEvent(screen.getByTestId("bottom-navigation-bar"), "layout", {
    nativeEvent: { layout: { width: 390, height: 80 } },
  });
  await act(async () => fireEvent.press(screen.getByRole("button", { name })));
  await waitForTransition();
}

/**
 * React Navigation and the bottom sheet update their state on chained real timers.
 * Each step runs at least one timer of a chain, even if the process stalls.
 */
export async function waitForTransition() {
  for (let step = 0; step < TRANSITION_STEP_COUNT; step += 1) {
    await act(() => setTimeout(TRANSITION_STEP_MS));
  }
}
