import { act, fireEvent, screen } from "@testing-library/react-native";

import type { FakePhone } from "../../dev/fakes/FakePhone";
import { createUserPhone, type UserPhoneOptions } from "./phone";
import { openTab, renderApp, waitForTransition } from "./renderApp";

/** Presses the last match, which is the topmost one under a sheet or a modal. */
export async function pressControl(
  name: string | RegExp,
  role: "button" | "checkbox" | "radio" | "switch" = "button",
) {
  const elements = await screen.findAllByRole(role, { name });
  // The handler's promise is not awaited, since it can depend on the fake clock.
  await act(async () => {
    fireEvent.press(elements.at(-1)!);
  });
  await waitForTransition();
}

/** Renders the app for an onboarded user, on the Alarms tab. */
export async function renderAlarms(options: UserPhoneOptions = {}) {
  const phone = await createUserPhone(options);
  await renderApp(phone);
  return phone;
}

/** Renders the app for an onboarded user, on the tab with the name. */
export async function renderTab(name: string, options: UserPhoneOptions = {}) {
  const phone = await renderAlarms(options);
  await waitForTransition();
  await openTab(name);
  return phone;
}

export function advanceClock(phone: FakePhone, durationMs: number) {
  return act(() => phone.clock.advanceBy(durationMs));
}

export function emitForeground(phone: FakePhone) {
  return act(() => phone.device.emit("enteredForeground"));
}
