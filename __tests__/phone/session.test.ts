import { PROFILES } from "../../dev/fakes/libraries/SimulatedPhone";
import {
  recordAnswer,
  scheduleTestAlarm,
  startLesson,
} from "../../src/features/session/services/sessionActions";
import { installApp } from "./runningApp";
import {
  advanceTo,
  expectFirstSoundAt,
  expectSilenceUntil,
  getAudibleNames,
  getAudibleSources,
} from "./simulatedPhone";
import { playSleepSoundUntilAlarm } from "./sleepSound";

describe.each(PROFILES)("%s", (profile) => {
  test("an alarm that is due before another's return replaces it, and one solve ends the ring", async () => {
    const { phone, app } = await installApp(profile, {
      isPro: true,
      alarms: [
        { hour: 6, minute: 30, returnMinutes: 3 },
        { hour: 6, minute: 32, sound: "marimba" },
      ],
    });
    await expectFirstSoundAt(phone, "06:30");
    await phone.dismissRing();

    await expectFirstSoundAt(phone, "06:32");
    await advanceTo(phone, "06:33:10");
    expect(getAudibleNames(phone)).toHaveLength(1);
    await phone.openApp();
    expect(getAudibleNames(phone)).toEqual(["marimba"]);
    await app.solveAndLock();

    await expectSilenceUntil(phone, "09:00");
  });

  test("an ignored free alarm expires after 30 minutes, and the next alarm rings", async () => {
    const { phone, app } = await installApp(profile, {
      alarms: [{}, { hour: 8, sound: "marimba" }],
    });
    await advanceTo(phone, "07:30");

    await phone.openApp();

    expect(app.getSession()).toBeNull();
    await app.quitAndLock();
    await expectFirstSoundAt(phone, "08:00");
    expect(getAudibleNames(phone)).toEqual(["marimba"]);
  });

  test("a Pro one-time alarm is disabled when it fires, and its return survives a kill", async () => {
    const { phone, app } = await installApp(profile, { isPro: true });
    await expectFirstSoundAt(phone, "07:00");
    await phone.openApp();

    await app.quitAndLock();

    await expectFirstSoundAt(phone, "07:01");
    await phone.openApp();
    expect(app.getAlarms()).toMatchObject([{ enabled: false }]);
  });

  test("a free alarm keeps ringing when the untouched app pauses and resumes", async () => {
    const { phone, app } = await installApp(profile);
    await expectFirstSoundAt(phone, "07:00");
    await phone.openApp();

    await phone.leaveApp();
    await phone.openApp();

    expect(app.getSession()?.state).toBe("ringing");
    expect(getAudibleSources(phone)).toEqual(["player"]);
  });

  test("a free alarm keeps ringing while another app is in use", async () => {
    const { phone } = await installApp(profile);
    await phone.openApp();
    await phone.leaveApp();

    await advanceTo(phone, "07:05:10");

    expect(phone.process?.isInForeground).toBe(false);
    expect(getAudibleNames(phone)).toEqual(["first_light"]);
  });

  test("an alarm that becomes due during a lesson rings within 2 minutes", async () => {
    const { phone, app } = await installApp(profile, {
      alarms: [{}, { minute: 1, sound: "marimba" }],
    });
    await expectFirstSoundAt(phone, "07:00");
    await phone.openApp();
    await app.run(startLesson);

    await advanceTo(phone, "07:02:59");
    expect(app.getSession()).toMatchObject({
      alarmId: "alarm-0",
      state: "lesson",
    });
    await advanceTo(phone, "07:03");

    expect(app.getSession()).toMatchObject({
      alarmId: "alarm-1",
      state: "ringing",
    });
    expect(getAudibleNames(phone)).toEqual(["marimba"]);
  });

  test("a correct answer ends the ring although the database rejects every write", async () => {
    const { phone, app } = await installApp(profile, { isPro: true });
    phone.sqlite.failure = "writes";
    await expectFirstSoundAt(phone, "07:00");

    await app.answerQuestion(true);

    await expectSilenceUntil(phone, "09:00");
    expect(phone.services.crashReports).not.toEqual([]);
  });

  test("an alarm can be answered although the database cannot be opened", async () => {
    const { phone, app } = await installApp(profile, { isPro: true });
    phone.sqlite.failure = "open";
    await expectFirstSoundAt(phone, "07:00");

    await app.answerQuestion(true);

    expect(app.getSession()?.state).toBe("solved");
    await expectSilenceUntil(phone, "09:00");
  });

  test("the home button and then the launcher icon show the open session", async () => {
    const { phone, app } = await installApp(profile);
    await expectFirstSoundAt(phone, "07:00");
    await app.openChallenge();
    const { id, itemIds } = app.getSession() ?? {};

    await phone.leaveApp();
    await phone.openApp();

    expect(app.getSession()).toMatchObject({
      id,
      itemIds,
      state: "snoozedUnsolved",
    });
  });

  test("correct, wrong, correct solves two questions and leaves no return pending", async () => {
    const { phone, app } = await installApp(profile, {
      isPro: true,
      alarms: [{ questionCount: 2 }],
    });
    await expectFirstSoundAt(phone, "07:00");

    await app.answerQuestion(true);
    await app.answerQuestion(false);
    await app.run((context) => recordAnswer(context, true));

    expect(app.getSession()?.state).toBe("solved");
    expect(
      await app.getContext().triggerScheduler.getPendingTriggerIds(),
    ).toEqual([]);
    await expectSilenceUntil(phone, "09:00");
  });

  test("a real ring after a test alarm is not a test session", async () => {
    const { phone, app } = await installApp(profile);
    await phone.openApp();
    await app.run(scheduleTestAlarm);
    await phone.lockScreen();
    await expectFirstSoundAt(phone, "06:00:10");
    await app.solveAndLock();

    await expectFirstSoundAt(phone, "07:00");
    await phone.openApp();

    expect(app.getSession()).toMatchObject({
      alarmId: "alarm-0",
      state: "ringing",
      isTest: false,
    });
  });

  test("the screen stays on only while there is a session", async () => {
    const { phone, app } = await installApp(profile);
    await expectFirstSoundAt(phone, "07:00");
    await app.answerQuestion(true);
    expect(phone.os.isSessionWindowEnabled).toBe(true);

    await phone.leaveApp();

    expect(phone.os.isSessionWindowEnabled).toBe(false);
  });
});

test("the power key that leaves a challenge on Android does not silence the alarm that waited for it", async () => {
  const { phone, app } = await installApp("android", {
    alarms: [{}, { minute: 1, sound: "marimba" }],
  });
  await expectFirstSoundAt(phone, "07:00");
  await app.openChallenge();
  await advanceTo(phone, "07:01:20");

  await phone.lockScreen();

  expect(getAudibleNames(phone)).toEqual(["marimba"]);
});

test("before iOS 26, a ring that follows a sleep sound shows a notification", async () => {
  const { phone } = await playSleepSoundUntilAlarm("iosNotifications");

  await advanceTo(phone, "07:00:45");

  expect(phone.os.getNotificationTitles()).toEqual(["Alarm"]);
});
