import { act, screen } from "@testing-library/react-native";

import type { FakePhone } from "../../../dev/fakes/FakePhone";
import type { RingCheck } from "../../../src/core/platform/permissions";
import { SECOND_MS } from "../../../src/core/time/durations";
import {
  advanceClock,
  pressControl,
  renderAlarms,
} from "../../support/appScreens";
import { createUserPhone } from "../../support/phone";
import { renderApp } from "../../support/renderApp";

/** Changes the check as the user would: in the system settings, outside the app. */
function setRingCheck(phone: FakePhone, { id, status }: RingCheck) {
  return act(async () => {
    await phone.leaveApp();
    phone.permissions.statuses[id] = status;
    await phone.openApp();
  });
}

async function renderWithCheck(id, status) {
  const phone = await renderAlarms({ alarms: [{}] });
  phone.permissions.willGrant = false;
  await setRingCheck(phone, { id, status });
  return phone;
}

describe("the banner on Alarms", () => {
  test.each([
    ["notifications", "Notifications are off for Wakelore."],
    ["exactAlarms", "Wakelore isn’t allowed to set alarms."],
    ["alarmVolume", "The alarm volume is at its minimum."],
    ["doNotDisturb", "Do Not Disturb is blocking alarms."],
  ])("explains a blocked %s check and opens its page", async (id, message) => {
    const phone = await renderWithCheck(id, "blocked");

    await pressControl(message);

    expect(phone.permissions.openedSettings).toEqual([id]);
  });

  test("shows at launch, also with no alarms", async () => {
    const phone = await createUserPhone();
    phone.forceQuit();
    phone.permissions.statuses.notifications = "blocked";

    await renderApp(phone);

    expect(screen.getByText("Your alarms can’t ring")).toBeOnTheScreen();
  });

  test("disappears on returning with the problem fixed", async () => {
    const phone = await renderWithCheck("notifications", "blocked");

    await setRingCheck(phone, { id: "notifications", status: "ok" });

    expect(screen.queryByText("Your alarms can’t ring")).toBeNull();
  });

  test("opens no page when the OS's prompt grants the permission", async () => {
    const phone = await renderWithCheck("notifications", "blocked");
    phone.permissions.willGrant = true;

    await pressControl("Open settings");

    expect(screen.queryByText("Your alarms can’t ring")).toBeNull();
    expect(phone.permissions.openedSettings).toEqual([]);
  });

  test("shows an error when the system page cannot be opened", async () => {
    const phone = await renderWithCheck("doNotDisturb", "blocked");
    phone.permissions.openSystemSettings = () =>
      Promise.reject(new Error("No activity handles the intent"));

    await pressControl("Open settings");

    expect(await screen.findByText(/couldn’t be opened/)).toBeOnTheScreen();
  });
});

describe("a warning", () => {
  test.each([
    ["silentMode", /^Silent mode mutes alarms/],
    ["alarmVolume", /^The volume is very low/],
  ])("of %s shows on Alarms with no banner", async (id, message) => {
    await renderWithCheck(id, "warning");

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByText(/^Your alarms/)).toBeNull();
  });

  test("of Android's default battery optimization is not shown on Alarms", async () => {
    await renderWithCheck("batteryOptimization", "warning");

    expect(screen.queryByText(/battery/)).toBeNull();
  });
});

test.each([
  ["notifications", "blocked", /^Notifications are off/],
  ["silentMode", "warning", /^Silent mode mutes alarms/],
])("the editor warns when %s is %s", async (id, status, message) => {
  await renderWithCheck(id, status);

  await pressControl("Add alarm");

  expect(screen.getByText("New alarm")).toBeOnTheScreen();
  expect(screen.getByText(message)).toBeOnTheScreen();
});

describe("Will it ring?", () => {
  async function openDiagnostics() {
    const phone = await renderWithCheck("silentMode", "warning");
    await pressControl(/^Silent mode/);
    return phone;
  }

  test("lists the checks with their states, worst first", async () => {
    const phone = await openDiagnostics();

    await setRingCheck(phone, { id: "batteryOptimization", status: "blocked" });

    const states = screen.getAllByText(/^(OK|Check|Needs fixing)$/);
    expect(states.map(({ props }) => props.children)).toEqual([
      "Needs fixing",
      "Check",
      ...Array(5).fill("OK"),
    ]);
  });

  test("says Not ready yet while a check is blocked", async () => {
    const phone = await openDiagnostics();

    await setRingCheck(phone, { id: "batteryOptimization", status: "blocked" });

    expect(screen.getByText("Not ready yet")).toBeOnTheScreen();
  });

  test("opens the system page of a passing check", async () => {
    const phone = await openDiagnostics();

    await pressControl(/^Lock screen/);

    expect(phone.permissions.openedSettings).toEqual(["fullScreen"]);
  });

  describe("after a failed refresh", () => {
    async function failRefresh() {
      const phone = await openDiagnostics();
      phone.permissions.getRingChecks = () =>
        Promise.reject(new Error("The native module failed"));
      await setRingCheck(phone, { id: "silentMode", status: "ok" });
      return phone;
    }

    test("keeps the previous checks", async () => {
      await failRefresh();

      expect(screen.getByText("It should ring")).toBeOnTheScreen();
    });

    test("reports the error", async () => {
      const phone = await failRefresh();

      expect(phone.reportedErrors).toContainEqual(
        expect.objectContaining({ operation: "refresh ring checks" }),
      );
    });
  });

  test("counts down to the test alarm", async () => {
    const phone = await openDiagnostics();
    await pressControl("Try an alarm now");
    await screen.findByText("Rings in 10 s");

    await advanceClock(phone, SECOND_MS);

    expect(screen.getByText("Rings in 9 s")).toBeOnTheScreen();
  });

  test("rings the test alarm after 10 s", async () => {
    const phone = await openDiagnostics();
    await pressControl("Try an alarm now");

    await advanceClock(phone, 10 * SECOND_MS);

    expect(screen.getByText("Start lesson")).toBeOnTheScreen();
  });
});
