import { setTimeout } from "node:timers/promises";

import { act, fireEvent, render, screen } from "@testing-library/react-native";

import type { FakePhone } from "../../dev/fakes/FakePhone";
import { AppRoot } from "../../src/app/AppRoot";

const TRANSITION_MS = 100;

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

/** React Navigation and the bottom sheet update their state on real timers. */
export function waitForTransition() {
  return act(() => setTimeout(TRANSITION_MS));
}
