import { act, screen } from "@testing-library/react-native";

import { version } from "../../../package.json";
import { DAY_MS, SECOND_MS } from "../../../src/core/time/durations";
import { STORE_TIMEOUT_MS } from "../../../src/features/subscription/services/storeRequest";
import {
  advanceClock,
  emitForeground,
  pressControl,
  renderTab,
} from "../../support/appScreens";
import { buildPack } from "../../support/builders";
import { getSession, getSettings, lapsePro } from "../../support/phone";

describe("the pickers", () => {
  test.each([
    ["Lesson language", "Español", { explainLang: "es" }],
    ["Difficulty", "Normal", { difficulty: "normal" }],
    ["Theme", "Dark", { theme: "dark" }],
  ])("set %s to %s", async (title, option, expectedSettings) => {
    const phone = await renderTab("Settings");

    await pressControl(title);
    await pressControl(option, "radio");

    expect(getSettings(phone)).toMatchObject(expectedSettings);
  });

  test("open the paywall for Hard, and keep the level", async () => {
    const phone = await renderTab("Settings");

    await pressControl("Difficulty");
    await pressControl("Hard", "radio");

    expect(screen.getByText("Take on Hard with Pro")).toBeOnTheScreen();
    expect(getSettings(phone).difficulty).toBe("easy");
  });

  test("select Hard once it is bought", async () => {
    const phone = await renderTab("Settings");
    await pressControl("Difficulty");
    await pressControl("Hard", "radio");

    await pressControl("Subscribe");

    expect(getSettings(phone).difficulty).toBe("hard");
  });

  test("show a failed save and the previous value", async () => {
    const phone = await renderTab("Settings");
    phone.keyValueStore.isReadOnly = true;

    await pressControl("Theme");
    await pressControl("Dark", "radio");

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(
      screen.getByRole("button", { name: "Same as phone" }),
    ).toBeOnTheScreen();
  });
});

describe("the subscription", () => {
  test("shows the plan and its expiry date", async () => {
    await renderTab("Settings", { isPro: true });

    expect(
      screen.getByText("Annual · Active until 11 Jan 2028"),
    ).toBeOnTheScreen();
  });

  test("shows the level and the topic that apply after a lapse", async () => {
    const phone = await renderTab("Settings", {
      isPro: true,
      settings: { difficulty: "hard" },
      packs: [buildPack(), buildPack({ id: "french" })],
    });

    await act(() => lapsePro(phone));

    expect(screen.getByText("Pro has ended")).toBeOnTheScreen();
    expect(screen.getByText("Normal")).toBeOnTheScreen();
    expect(screen.getByText("1 of 2 active")).toBeOnTheScreen();
  });

  test("asks to go online when the cache is too old", async () => {
    const phone = await renderTab("Settings", { isPro: true });
    phone.billing.isStoreAvailable = false;

    await advanceClock(phone, 8 * DAY_MS);

    expect(screen.getByText("Pro is paused")).toBeOnTheScreen();
  });

  test("is restored", async () => {
    const phone = await renderTab("Settings");
    phone.billing.subscribe("pro_monthly");

    await pressControl("Restore purchases");

    expect(await screen.findByText(/^Monthly · Active/)).toBeOnTheScreen();
  });

  test("reports a restore that times out", async () => {
    const phone = await renderTab("Settings");
    phone.billing.isUnresponsive = true;
    await pressControl("Restore purchases");

    await advanceClock(phone, STORE_TIMEOUT_MS);

    expect(screen.getByText(/Couldn’t reach the store/)).toBeOnTheScreen();
  });

  test("opens the store's management page", async () => {
    const phone = await renderTab("Settings", { isPro: true });

    await pressControl("Manage subscription");

    expect(phone.billing.managementOpenCount).toBe(1);
  });

  test("reports a management page that cannot be opened", async () => {
    const phone = await renderTab("Settings", { isPro: true });
    phone.billing.isStoreAvailable = false;

    await pressControl("Manage subscription");

    expect(screen.getByText(/Couldn’t reach the store/)).toBeOnTheScreen();
  });
});

test.each([
  [{}, "All set"],
  [{ alarmVolume: "warning" }, "1 thing to check"],
  [{ alarmVolume: "warning", notifications: "blocked" }, "Needs fixing"],
])("summarizes the ring checks %j as %p", async (statuses, summary) => {
  const phone = await renderTab("Settings");

  Object.assign(phone.permissions.statuses, statuses);
  await emitForeground(phone);

  expect(screen.getByText(summary)).toBeOnTheScreen();
});

test("tells the user to lock the phone for a test alarm", async () => {
  await renderTab("Settings");

  await pressControl("Try an alarm now");

  expect(await screen.findByText(/Lock your phone/)).toBeOnTheScreen();
});

test("rings the test alarm after 10 seconds", async () => {
  const phone = await renderTab("Settings");
  await pressControl("Try an alarm now");

  await advanceClock(phone, 10 * SECOND_MS);

  expect(getSession(phone)).toMatchObject({ state: "ringing", isTest: true });
});

test("shows the version on About", async () => {
  await renderTab("Settings");

  await pressControl("About");

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test("opens the text of a licence", async () => {
  await renderTab("Settings");
  await pressControl("About");
  await pressControl("Open-source licences");

  await pressControl("@gorhom/bottom-sheet");

  expect(await screen.findByText(/Permission is hereby/)).toBeOnTheScreen();
});
