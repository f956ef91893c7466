import { PROFILES } from "../../dev/fakes/libraries/SimulatedPhone";
import { ringChecksAtom } from "../../src/atoms/device";
import { installApp } from "./runningApp";
import {
  advanceTo,
  expectFirstSoundAt,
  expectSilenceUntil,
  getAndroid,
  getAudibleNames,
  getAudibleSources,
} from "./simulatedPhone";

describe.each(PROFILES)("%s", (profile) => {
  test("a minimum volume shows as a failed ring check on returning to the app", async () => {
    const { phone, app } = await installApp(profile);
    await phone.openApp();
    await phone.leaveApp();

    phone.settings.isAlarmVolumeAtMinimum = true;
    await phone.openApp();

    expect(app.getContext().store.get(ringChecksAtom)).toContainEqual({
      id: "alarmVolume",
      status: profile === "android" ? "blocked" : "warning",
    });
  });

  test("Do Not Disturb fails its ring check unless AlarmKit overrides it", async () => {
    const { phone, app } = await installApp(profile);

    phone.settings.doesDoNotDisturbBlockAlarms = true;
    await phone.openApp();

    const statuses = {
      android: "blocked",
      iosNotifications: "warning",
      alarmKit: "ok",
    };
    expect(app.getContext().store.get(ringChecksAtom)).toContainEqual({
      id: "doNotDisturb",
      status: statuses[profile],
    });
  });

  test("an alarm during a call creates a session and leaves the call's audio alone", async () => {
    const { phone, app } = await installApp(profile);
    phone.settings.isInCall = true;

    await expectFirstSoundAt(phone, "07:00");
    await phone.openApp();

    expect(app.getSession()?.state).toBe("ringing");
    expect(phone.sound.focusRequestCount).toBe(0);
    expect(
      phone.nativeCalls.filter((name) => /speaker|setMode/i.test(name)),
    ).toEqual([]);
  });

  test("the player takes over from the OS with no silence, and then plays alone", async () => {
    const { phone } = await installApp(profile);
    await advanceTo(phone, "06:59:59");
    const soundCounts: number[] = [];
    phone.onNativeCall = () =>
      soundCounts.push(phone.getAudibleSounds().length);

    await advanceTo(phone, "07:00:05");
    await phone.openApp();
    await advanceTo(phone, "07:02");

    expect(Math.min(...soundCounts)).toBe(1);
    expect(getAudibleSources(phone)).toEqual(["player"]);
  });

  test("the phone keeps ringing in the open app although the sound cannot load", async () => {
    const { phone } = await installApp(profile);
    phone.sound.failsToLoad = true;
    await expectFirstSoundAt(phone, "07:00");

    await phone.openApp();
    await advanceTo(phone, "07:02:10");

    expect(getAudibleNames(phone)).toEqual(["first_light"]);
    expect(phone.services.crashReports).not.toEqual([]);
  });

  test("the phone keeps ringing after the player fails", async () => {
    const { phone } = await installApp(profile);
    await expectFirstSoundAt(phone, "07:00");
    await phone.openApp();

    await phone.perform(() => phone.sound.failPlayback());

    expect(getAudibleSources(phone)).toEqual(["notification"]);
  });

  test("the fallback sound stops when the player recovers", async () => {
    const { phone } = await installApp(profile);
    await expectFirstSoundAt(phone, "07:00");
    await phone.openApp();
    await phone.perform(() => phone.sound.failPlayback());

    await phone.leaveApp();
    await phone.openApp();

    expect(getAudibleSources(phone)).toEqual(["player"]);
  });

  test("a correct answer stops the fallback sound", async () => {
    const { phone, app } = await installApp(profile, { isPro: true });
    phone.sound.failsToLoad = true;
    await expectFirstSoundAt(phone, "07:00");

    await app.answerQuestion(true);

    await expectSilenceUntil(phone, "09:00");
  });

  test("a dismissed free alarm stays silent", async () => {
    const { phone } = await installApp(profile);
    await expectFirstSoundAt(phone, "07:00");

    await phone.dismissRing();

    await expectSilenceUntil(phone, "09:00");
  });
});

test.each(["android", "alarmKit"] as const)(
  "%s rings in silent mode",
  async (profile) => {
    const { phone } = await installApp(profile);

    phone.settings.isSilentModeOn = true;

    await expectFirstSoundAt(phone, "07:00");
  },
);

describe("android", () => {
  test("an alarm shows over the lock screen and vibrates", async () => {
    const { phone } = await installApp("android");

    await expectFirstSoundAt(phone, "07:00");

    expect(phone.process?.isInForeground).toBe(true);
    expect(getAndroid(phone).isVibrating).toBe(true);
  });

  test("the power key silences the ring", async () => {
    const { phone } = await installApp("android", { isPro: true });
    await expectFirstSoundAt(phone, "07:00");

    await phone.lockScreen();

    await expectFirstSoundAt(phone, "07:01");
  });

  test("a notification rings when the foreground service is refused", async () => {
    const { phone } = await installApp("android");
    await phone.unlockScreen();
    getAndroid(phone).notifee.refusesForegroundService = true;

    await advanceTo(phone, "07:05");

    expect(getAudibleSources(phone)).toEqual(["notification"]);
  });

  test("the direct-boot ring hands over to the app on unlock", async () => {
    const { phone, app } = await installApp("android");
    await phone.reboot();
    await advanceTo(phone, "07:02");
    expect(getAudibleSources(phone)).toEqual(["directBoot"]);

    await phone.unlockScreen();

    expect(getAudibleSources(phone)).toEqual(["player"]);
    expect(app.getSession()?.state).toBe("ringing");
  });

  test("a silenced direct-boot ring returns for a Pro user", async () => {
    const { phone } = await installApp("android", { isPro: true });
    await phone.reboot();
    await expectFirstSoundAt(phone, "07:00");

    await phone.dismissRing();

    await expectFirstSoundAt(phone, "07:01");
  });

  test("a solved alarm does not ring again after a reboot", async () => {
    const { phone, app } = await installApp("android", { isPro: true });
    await expectFirstSoundAt(phone, "07:00");
    await app.solveAndLock();

    await phone.reboot();

    await expectSilenceUntil(phone, "09:00");
  });
});
