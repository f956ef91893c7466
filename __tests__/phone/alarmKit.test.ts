import { installApp } from "./runningApp";
import {
  advanceTo,
  expectFirstSoundAt,
  getAudibleSources,
  getIos,
} from "./simulatedPhone";
import { playSleepSoundUntilAlarm } from "./sleepSound";

describe("with a sleep sound playing in the background", () => {
  test("the alert replaces the sleep sound and keeps ringing", async () => {
    const { phone } = await playSleepSoundUntilAlarm("alarmKit");

    await advanceTo(phone, "07:00");
    expect(getAudibleSources(phone)).toEqual(["alarmKit"]);
    await advanceTo(phone, "07:05");

    expect(getAudibleSources(phone)).toEqual(["alarmKit"]);
    expect(phone.services.crashReports).toEqual([]);
  });

  test("the app does not cancel an alarm that starts alerting late", async () => {
    const { phone } = await playSleepSoundUntilAlarm("alarmKit");
    getIos(phone).alarmKit.alertDelayMs = 1000;

    await advanceTo(phone, "07:00:01");

    expect(getAudibleSources(phone)).toEqual(["alarmKit"]);
  });

  test("the player takes over once the app is in the foreground", async () => {
    const { phone } = await playSleepSoundUntilAlarm("alarmKit");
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
