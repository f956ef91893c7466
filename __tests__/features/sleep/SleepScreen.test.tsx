import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildAlarmDraft, type UserSeed } from "../../../dev/seedUser";
import { MINUTE_MS, SECOND_MS } from "../../../src/core/time/durations";
import { saveAlarm } from "../../../src/features/alarms/services/alarmActions";
import { selectMode } from "../../../src/features/sleep/services/sleepActions";
import { advanceClock, pressControl } from "../../support/appScreens";
import {
  getSettings,
  getVolume,
  lapsePro,
  restartApp,
} from "../../support/phone";
import { openTab, renderApp } from "../../support/renderApp";
import { createSleepPhone, listAudibleSounds } from "./sleepPhone";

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

function setVolumeSlider(percent: number) {
  return act(async () =>
    fireEvent(screen.getByLabelText("Volume"), "valueChange", percent),
  );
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

  await advanceClock(phone, 2 * MINUTE_MS + 50 * SECOND_MS);

  expect(screen.getByRole("timer")).toHaveTextContent("Rain12:10left");
});

test("stops the sound with Stop", async () => {
  const { phone } = await openSleepTab();
  await pressPlay();

  await pressControl("Stop");

  expect(listAudibleSounds(phone)).toEqual([]);
  expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
});

test("applies the volume to the playing sound", async () => {
  const { phone } = await openSleepTab();
  await pressPlay();

  await setVolumeSlider(30);

  expect(getVolume(phone)).toBe(0.3);
});

test("keeps the volume for the next launch", async () => {
  const { phone } = await openSleepTab();
  await pressPlay();
  await setVolumeSlider(30);
  screen.unmount();

  await restartApp(phone);

  expect(getSettings(phone).sleepVolume).toBe(0.3);
});

test("follows an edit of the awaited alarm", async () => {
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

describe("a playback error", () => {
  async function failPlayback() {
    const { phone } = await openSleepTab();
    await pressPlay();
    await act(async () =>
      phone.audioPlayer.playingSounds[0].onError(new Error("Decoder failed")),
    );
    return phone;
  }

  test("shows an alert", async () => {
    await failPlayback();

    expect(screen.getByRole("alert")).toHaveTextContent(/interrupted/);
  });

  test("is reported", async () => {
    const phone = await failPlayback();

    expect(phone.reportedErrors).toMatchObject([
      { operation: "play sleep sound" },
    ]);
  });

  test("stops the sound and its notification", async () => {
    const phone = await failPlayback();

    expect(listAudibleSounds(phone)).toEqual([]);
    expect(phone.notifier.sleep).toBeNull();
  });
});

test.each([
  ["button", "Unlock with Pro"],
  ["radio", "Rain, needs Pro"],
] as const)(
  "opens the paywall for a free user from the %s %s",
  async (role, name) => {
    await openSleepTab({ isPro: false });

    await pressControl(name, role);

    expect(screen.getByText("Fall asleep with Pro")).toBeOnTheScreen();
  },
);

test("keeps playing after Pro lapses", async () => {
  const { phone } = await openSleepTab();
  await pressPlay();

  await act(() => lapsePro(phone));

  expect(listAudibleSounds(phone)).toEqual(["rain"]);
});

test("locks once the sound is stopped after Pro lapses", async () => {
  const { phone } = await openSleepTab();
  await pressPlay();
  await act(() => lapsePro(phone));

  await pressControl("Stop");

  expect(
    screen.getByRole("button", { name: "Unlock with Pro" }),
  ).toBeOnTheScreen();
});
