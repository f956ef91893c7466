import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "../../../src/core/time/durations";
import { advanceClock } from "../../support/appScreens";
import { createRingingPhone, solveSession } from "../../support/phone";
import { renderApp, waitForTransition } from "../../support/renderApp";

async function renderSolvedScreen() {
  const phone = await createRingingPhone();
  await solveSession(phone);
  await renderApp(phone);
  return phone;
}

test("is still open after a minute", async () => {
  const phone = await renderSolvedScreen();

  await advanceClock(phone, MINUTE_MS);

  expect(screen.getByText("Solved on first ring")).toBeOnTheScreen();
});

test("goes back to Alarms after two minutes", async () => {
  const phone = await renderSolvedScreen();

  await advanceClock(phone, 2 * MINUTE_MS);
  await waitForTransition();

  expect(screen.getByRole("heading", { name: "Alarms" })).toBeOnTheScreen();
});
