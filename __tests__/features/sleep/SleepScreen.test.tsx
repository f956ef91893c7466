import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { FakePhone } from "../../../dev/fakes/FakePhone";
import { buildAlarmDraft, type UserSeed } from "../../../dev/seedUser";
import { userSettingsAtom } from "../../../src/atoms/settings";
import { paywallRequestAtom } from "../../../src/atoms/subscription";
import { MINUTE_MS, SECOND_MS } from "../../../src/core/time/durations";
import { saveAlarm } from "../../../src/features/alarms/services/alarmActions";
import { selectMode } from "../../../src/features/sleep/services/sleepActions";
import { emitForeground, pressControl } from "../../support/appScreens";
import { openTab, renderApp } from "../../support/renderApp";
import { createSleepPhone, getVolume, listAudibleSounds } from "./sleepPhone";

async function openSleepTab(seed: Partial<UserSeed> = {}) {
  const setup = await createSleepPhone(seed);
  await renderApp(setup.phone);
  await openTab("Sleep");
  return setup;
}

async function selectTimer(name: RegExp) {
  await pressControl(/^Timer/);
  await pressControl(name, "radio");
}

async function pressPlay() {
  await pressControl("Play");
  await screen.findByText("left");
}

async function lapsePro(phone: FakePhone) {
  phone.billing.lapse();
  await emitForeground(phone);
}

test("marks a selected sound as downloaded without playing it", async () => {
  const { phone } = await openSleepTab();

  await pressControl("Ocean, not downloaded", "radio");

  await waitFor(() => expect(screen.getByLabelText("Ocean")).toBeChecked());
  expect(listAudibleSounds(phone)).toEqual([]);
});

test("counts the remaining time down", async () => {
  const { phone } = await openSleepTab();
  await selectTimer(/15 min/);
  await pressPlay();

  await act(() => phone.clock.advanceBy(2 * MINUTE_MS + 50 * SECOND_MS));

  expect(screen.getByRole("timer")).toHaveTextContent("Rain12:10left");
});

test("stops the sound with Stop", async () => {
  const { phone } = await openSleepTab();
  await pressPlay();

  await pressControl("Stop");

  expect(listAudibleSounds(phone)).toEqual([]);
  expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
});

test("applies the volume at once and keeps it for the next launch", async () => {
  const { phone } = await openSleepTab();
  await pressPlay();

  await act(async () =>
    fireEvent(screen.getByLabelText("Volume"), "valueChange", 30),
  );

  expect(getVolume(phone)).toBe(0.3);
  screen.unmount();
  phone.forceQuit();
  expect((await phone.openApp()).store.get(userSettingsAtom).sleepVolume).toBe(
    0.3,
  );
});

test("shows the awaited alarm and follows its edits", async () => {
  const { context } = await openSleepTab({ alarms: [{ hour: 7 }] });
  await selectTimer(/Until alarm/);

  await act(() =>
    saveAlarm(
      context,
      buildAlarmDraft({ hour: 5, label: "Flight" }),
      "alarm-0",
    ),
  );

  expect(
    screen.getByText("Stops for your alarm, Tue 5:00 AM · Flight"),
  ).toBeOnTheScreen();
  expect(screen.getByRole("timer")).toHaveTextContent(/23:00:00/);
});

test("explains the until-alarm timer when no alarm is set", async () => {
  const { context } = await openSleepTab();

  await act(() => selectMode(context, "untilAlarm"));

  expect(
    screen.getByText("No alarm is set, so the sound stops after 1 hour."),
  ).toBeOnTheScreen();
});

test("downloads with Retry after a failure", async () => {
  const { phone } = await openSleepTab();
  phone.isOnline = false;
  await pressControl(/^Forest/, "radio");
  await screen.findByText("Forest wasn’t downloaded. No connection.");
  phone.isOnline = true;

  await pressControl("Retry");

  expect(await screen.findByLabelText("Forest")).toBeOnTheScreen();
});

test("says that a sound could not start", async () => {
  const { phone } = await openSleepTab();
  phone.audioPlayer.shouldFail = true;

  await pressControl("Play");

  expect(await screen.findByRole("alert")).toHaveTextContent(/interrupted/);
});

test("stops, reports and explains a playback error", async () => {
  const { phone } = await openSleepTab();
  await pressPlay();

  act(() =>
    phone.audioPlayer.playingSounds[0].onError(new Error("Decoder failed")),
  );

  expect(screen.getByRole("alert")).toHaveTextContent(/interrupted/);
  expect(phone.reportedErrors).toMatchObject([
    { operation: "play sleep sound" },
  ]);
  expect([listAudibleSounds(phone), phone.notifier.sleep]).toEqual([[], null]);
});

test.each([
  ["button", "Unlock with Pro"],
  ["radio", "Rain, needs Pro"],
] as const)(
  "opens the paywall for a free user from the %s %s",
  async (role, name) => {
    const { context } = await openSleepTab({ isPro: false });

    await pressControl(name, role);

    expect(context.store.get(paywallRequestAtom)?.feature).toBe("sleep");
  },
);

test("plays on through a lapse of Pro, and locks once stopped", async () => {
  const { phone } = await openSleepTab();
  await pressPlay();

  await lapsePro(phone);
  expect(listAudibleSounds(phone)).toEqual(["rain"]);

  await pressControl("Stop");
  expect(
    screen.getByRole("button", { name: "Unlock with Pro" }),
  ).toBeOnTheScreen();
});
