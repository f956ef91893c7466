import { act } from "@testing-library/react-native";

import { updateUserSettings } from "../../src/features/settings/services/userSettings";
import { renderAlarms } from "../support/appScreens";
import { advanceTo, getContext, solveSession } from "../support/phone";
import { waitForTransition } from "../support/renderApp";

async function renderWithTheme(theme: "light" | "dark") {
  const phone = await renderAlarms({ alarms: [{}] });
  await act(() => updateUserSettings(getContext(phone), { theme }));
  await waitForTransition();
  return phone;
}

test.each([
  ["light", false],
  ["dark", true],
] as const)("follows the %s theme", async (theme, isDark) => {
  const phone = await renderWithTheme(theme);

  expect(phone.device.isNavigationBarDark).toBe(isDark);
});

test("is dark while an alarm rings in the light theme", async () => {
  const phone = await renderWithTheme("light");

  await act(() => advanceTo(phone, "2027-01-11T07:00Z"));

  expect(phone.device.isNavigationBarDark).toBe(true);
});

test("is light again once the alarm is solved", async () => {
  const phone = await renderWithTheme("light");
  await act(() => advanceTo(phone, "2027-01-11T07:00Z"));

  await act(() => solveSession(phone));

  expect(phone.device.isNavigationBarDark).toBe(false);
});
