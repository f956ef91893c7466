import { createHash } from "node:crypto";

import { storedDigestsAtom } from "../../src/atoms/sleep";
import {
  selectMode,
  selectSound,
  startSleep,
} from "../../src/features/sleep/services/sleepActions";
import { installApp } from "./runningApp";
import {
  advanceTo,
  expectFirstSoundAt,
  getAudibleNames,
  getAudibleSources,
  getIos,
} from "./simulatedPhone";

/** Returns a locked phone on which a sleep sound keeps the app running until 07:00. */
async function playSleepSoundUntilAlarm() {
  const { phone, app } = await installApp("alarmKit", { isPro: true });
  await phone.openApp();
  const sha256 = createHash("sha256").update("audio").digest("hex");
  const fileName = `sound-rain-${sha256}`;
  phone.fileSystem.files.set(`/app/Library/downloads/${fileName}.wav`, "audio");
  app.getContext().store.set(storedDigestsAtom, { rain: sha256 });
  await app.run((context) => selectSound(context, "rain"));
  await app.run((context) => selectMode(context, "untilAlarm"));
  await app.run(startSleep);
  await phone.lockScreen();
  await advanceTo(phone, "06:59:59");
  expect(getAudibleNames(phone)).toEqual([fileName]);
  return phone;
}

describe("with a sleep sound playing in the background", () => {
  test("the alert replaces the sleep sound and keeps ringing", async () => {
    const phone = await playSleepSoundUntilAlarm();

    await advanceTo(phone, "07:00");
    expect(getAudibleSources(phone)).toEqual(["alarmKit"]);
    await advanceTo(phone, "07:05");

    expect(getAudibleSources(phone)).toEqual(["alarmKit"]);
    expect(phone.services.crashReports).toEqual([]);
  });

  test("the app does not cancel an alarm that starts alerting late", async () => {
    const phone = await playSleepSoundUntilAlarm();
    getIos(phone).alarmKit.alertDelayMs = 1000;

    await advanceTo(phone, "07:00:01");

    expect(getAudibleSources(phone)).toEqual(["alarmKit"]);
  });

  test("the player takes over once the app is in the foreground", async () => {
    const phone = await playSleepSoundUntilAlarm();
    await advanceTo(phone, "07:00:20");

    await phone.openApp();

    expect(phone.getAudibleSounds()).toEqual([
      { source: "player", name: "first_light" },
    ]);
    expect(phone.services.crashReports).toEqual([]);
  });
});

test("Stop launches the app in the background and reports no error", async () => {
  const { phone } = await installApp("alarmKit");
  await expectFirstSoundAt(phone, "07:00");

  await phone.dismissRing();

  expect(getAudibleSources(phone)).toEqual([]);
  expect(phone.services.crashReports).toEqual([]);
});
