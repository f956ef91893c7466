import { act, screen } from "@testing-library/react-native";

import type { FakePhone } from "../../../dev/fakes/FakePhone";
import { pressControl, renderAlarms } from "../../support/appScreens";
import { advanceTo, solveSession } from "../../support/phone";

async function solveAlarm(phone: FakePhone) {
  await act(() => advanceTo(phone, "2027-01-11T07:00Z"));
  await act(() => solveSession(phone));
  await pressControl("Done");
}

async function openEditor(buttonName: RegExp) {
  const phone = await renderAlarms({ alarms: [{}, { hour: 9 }] });
  await pressControl(buttonName);
  return phone;
}

test.each([
  ["a new alarm", /^Add( alarm)?$/, "New alarm"],
  ["a stored alarm", /^9:00 AM/, "Edit alarm"],
])(
  "unsaved changes to %s are back after an alarm rings",
  async (_name, buttonName, title) => {
    const phone = await openEditor(buttonName);
    await pressControl("Friday", "checkbox");

    await solveAlarm(phone);

    expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
    expect(screen.getByRole("checkbox", { name: "Friday" })).toBeChecked();
  },
);

test("an editor without changes does not open again after an alarm rings", async () => {
  const phone = await openEditor(/^9:00 AM/);

  await solveAlarm(phone);

  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
});

test("discarded changes do not come back after an alarm rings", async () => {
  const phone = await openEditor(/^9:00 AM/);
  await pressControl("Friday", "checkbox");
  await pressControl("Close");
  await pressControl("Discard");

  await solveAlarm(phone);

  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
});
