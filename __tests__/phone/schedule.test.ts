import { PROFILES } from "../../dev/fakes/libraries/SimulatedPhone";
import { buildAlarmDraft } from "../../dev/seedUser";
import { HOUR_MS } from "../../src/core/time/durations";
import {
  saveAlarm,
  saveAlarmEnabled,
  setNextOccurrenceSkipped,
} from "../../src/features/alarms/services/alarmActions";
import { listPendingOccurrences } from "../../src/features/alarms/services/alarmOccurrences";
import { reconcileAlarms } from "../../src/features/session/services/reconcileAlarms";
import { EVERY_DAY } from "../support/builders";
import { installApp } from "./runningApp";
import {
  advanceTo,
  expectFirstSoundAt,
  expectSilenceUntil,
  parseTime,
} from "./simulatedPhone";

const DAILY_ALARMS = [{ weekdays: EVERY_DAY }];

describe.each(PROFILES)("%s", (profile) => {
  test("a daily alarm keeps its local time when DST starts", async () => {
    const { phone, app } = await installApp(profile, {
      now: "2027-03-27T05:00Z",
      timeZone: "Europe/Berlin",
      alarms: DAILY_ALARMS,
    });
    await expectFirstSoundAt(phone, "2027-03-27T06:00Z");

    await app.solveAndLock();

    await expectFirstSoundAt(phone, "2027-03-28T05:00Z");
  });

  test("a time that occurs twice when DST ends rings once, at the first", async () => {
    const { phone, app } = await installApp(profile, {
      now: "2027-10-30T20:00Z",
      timeZone: "Europe/Berlin",
      alarms: [{ hour: 2, minute: 30, weekdays: EVERY_DAY }],
    });
    await expectFirstSoundAt(phone, "2027-10-31T00:30Z");

    await app.solveAndLock();

    await expectFirstSoundAt(phone, "2027-11-01T01:30Z");
  });

  test("07:00 is 7 hours after 23:00 on the night when DST starts", async () => {
    const { phone, app } = await installApp(profile, {
      now: "2027-03-27T22:00Z",
      timeZone: "Europe/Berlin",
    });
    await phone.openApp();
    const { clock } = app.getContext();

    const occurrences = listPendingOccurrences(
      app.getAlarms(),
      clock.getUtcOffsetMinutes,
    );

    expect(
      occurrences.map(({ instantMs }) => instantMs - clock.getNowMs()),
    ).toEqual([7 * HOUR_MS]);
  });

  test("an alarm follows a change of zone while the app is closed", async () => {
    const { phone } = await installApp(profile, {
      now: "01:00",
      timeZone: "Europe/Paris",
    });

    await phone.setTimeZone("Europe/London");

    await expectFirstSoundAt(phone, "07:00");
  });

  test("an alarm rings 2 minutes after the clock is moved to 2 minutes before it", async () => {
    const { phone } = await installApp(profile, {
      now: "08:00",
      alarms: [{ hour: 10 }],
    });

    await phone.setTime(parseTime("09:58"));

    await expectFirstSoundAt(phone, "10:00");
  });

  test("an alarm rings after a reboot although the phone was never unlocked", async () => {
    const { phone } = await installApp(profile, { now: "03:00" });

    await phone.reboot();

    await expectFirstSoundAt(phone, "07:00");
  });

  test("an alarm that was due while the phone was off is reported missed and keeps its schedule", async () => {
    const { phone, app } = await installApp(profile, { alarms: DAILY_ALARMS });
    phone.powerOff();
    await advanceTo(phone, "08:00");
    const sounds: unknown[] = [];
    phone.onNativeCall = () => sounds.push(...phone.getAudibleSounds());

    await phone.powerOn();
    // iOS runs no code of the app until the user opens it.
    await (profile === "android" ? phone.unlockScreen() : phone.openApp());

    expect(phone.os.getNotificationTitles()).toEqual(["Missed alarm"]);
    expect(sounds).toEqual([]);
    await app.quitAndLock();
    await expectFirstSoundAt(phone, "2027-01-12T07:00Z");
  });

  test("an alarm rings after an app update although the app was not opened", async () => {
    const { phone } = await installApp(profile, { now: "02:00" });

    await phone.updateApp();
    phone.killProcess();

    await expectFirstSoundAt(phone, "07:00");
  });

  test("a 07:00 alarm that is created at 07:10 rings tomorrow", async () => {
    const { phone, app } = await installApp(profile, {
      now: "07:10",
      alarms: [],
    });
    await phone.openApp();

    await app.run((context) => saveAlarm(context, buildAlarmDraft()));
    await phone.lockScreen();

    await expectFirstSoundAt(phone, "2027-01-12T07:00Z");
  });

  test("an old disabled 07:00 alarm that is enabled at 02:00 rings 5 hours later", async () => {
    const { phone, app } = await installApp(profile);
    await phone.openApp();
    await app.run((context) => saveAlarmEnabled(context, "alarm-0", false));
    await app.quitAndLock();
    await expectSilenceUntil(phone, "2027-01-20T02:00Z");
    await phone.openApp();

    await app.run((context) => saveAlarmEnabled(context, "alarm-0", true));
    await app.quitAndLock();

    await expectFirstSoundAt(phone, "2027-01-20T07:00Z");
  });

  test("a skipped occurrence stays silent and the next one rings", async () => {
    const { phone, app } = await installApp(profile, { alarms: DAILY_ALARMS });
    await phone.openApp();

    await app.run((context) =>
      setNextOccurrenceSkipped(context, "alarm-0", true),
    );
    await app.quitAndLock();

    await expectFirstSoundAt(phone, "2027-01-12T07:00Z");
  });

  test("50 daily Pro alarms fit the OS's limits and ring in turn", async () => {
    const alarms = Array.from({ length: 50 }, (_, index) => ({
      hour: 7 + Math.floor(index / 4),
      minute: (index % 4) * 15,
      weekdays: EVERY_DAY,
    }));
    const { phone, app } = await installApp(profile, { isPro: true, alarms });

    await expectFirstSoundAt(phone, "07:00");
    await app.solveAndLock();

    await expectFirstSoundAt(phone, "07:15");
    expect(phone.services.crashReports).toEqual([]);
  });

  test("a reconciliation with nothing changed makes no native write", async () => {
    const { phone, app } = await installApp(profile, {
      isPro: true,
      alarms: DAILY_ALARMS,
    });
    await phone.openApp();
    const callCount = phone.nativeCalls.length;

    await app.run(reconcileAlarms);

    const calls = phone.nativeCalls.slice(callCount);
    expect(calls.filter((name) => !/^(get|has)|Timer$/.test(name))).toEqual([]);
  });
});
