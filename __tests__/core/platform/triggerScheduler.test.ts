import { PROFILES } from "../../../dev/fakes/libraries/SimulatedPhone";
import {
  advanceTo,
  buildTrigger,
  expectFirstSoundAt,
  expectSilenceUntil,
  getAndroid,
  getAudibleNames,
  getAudibleSources,
  getIos,
  launchAdapters,
} from "../../phone/simulatedPhone";

const TRIGGER = buildTrigger("07:00");

async function launchWithTrigger(
  ...parameters: Parameters<typeof launchAdapters>
) {
  const launch = await launchAdapters(...parameters);
  await launch.dependencies.triggerScheduler.getPendingTriggerIds();
  await launch.dependencies.triggerScheduler.createTrigger(TRIGGER);
  await launch.phone.lockScreen();
  return launch;
}

describe.each(PROFILES)("%s", (profile) => {
  test("reports its kind", async () => {
    const { dependencies } = await launchAdapters(profile);

    expect(await dependencies.triggerScheduler.getKind()).toBe(profile);
  });

  test("a trigger rings its sound with the process killed", async () => {
    const { phone } = await launchWithTrigger(profile);

    phone.killProcess();

    await expectFirstSoundAt(phone, "07:00");
    expect(getAudibleNames(phone)).toEqual(["marimba"]);
  });

  test("a trigger moves from pending to delivered when it fires", async () => {
    const {
      phone,
      dependencies: { triggerScheduler },
    } = await launchWithTrigger(profile);
    expect(await triggerScheduler.getPendingTriggerIds()).toEqual([TRIGGER.id]);

    await advanceTo(phone, "07:00");

    expect(await triggerScheduler.getPendingTriggerIds()).toEqual([]);
    expect(await triggerScheduler.getDeliveredTriggerIds()).toEqual([
      TRIGGER.id,
    ]);
  });

  test("a cancelled trigger does not ring, even after a reboot", async () => {
    const { phone, dependencies } = await launchWithTrigger(profile);

    await dependencies.triggerScheduler.cancelTrigger(TRIGGER.id);
    await phone.reboot();

    await expectSilenceUntil(phone, "08:00");
  });

  test("cancelling a delivered trigger leaves it ringing", async () => {
    const { phone, dependencies } = await launchWithTrigger(profile);
    await advanceTo(phone, "07:00");

    await dependencies.triggerScheduler.cancelTrigger(TRIGGER.id);

    expect(getAudibleNames(phone)).toEqual(["marimba"]);
  });

  test("dismissDeliveredTrigger stops the sound without emitting ringSilenced", async () => {
    const { phone, dependencies, events } = await launchWithTrigger(profile);
    await advanceTo(phone, "07:00");

    await phone.perform(() =>
      dependencies.triggerScheduler.dismissDeliveredTrigger(TRIGGER.id),
    );

    expect(getAudibleNames(phone)).toEqual([]);
    expect(events).not.toContain("ringSilenced");
  });

  test("a dismissal by the user emits ringSilenced in a process that it launches", async () => {
    const { phone, events } = await launchWithTrigger(profile);
    await advanceTo(phone, "07:00");
    phone.killProcess();

    await phone.dismissRing();

    expect(events.at(-1)).toBe("ringSilenced");
  });

  test("a timestamp in the past rings a second later", async () => {
    const { phone, dependencies } = await launchAdapters(profile);
    await phone.lockScreen();

    await dependencies.triggerScheduler.createTrigger(buildTrigger("05:59"));

    await expectFirstSoundAt(phone, "06:00:01");
  });
});

describe("android", () => {
  test("a ring that times out does not emit ringSilenced", async () => {
    const { phone, events } = await launchWithTrigger("android");

    await advanceTo(phone, "07:30");

    expect(getAudibleNames(phone)).toEqual([]);
    expect(events).not.toContain("ringSilenced");
  });

  test("a trigger that a force stop cleared is armed again before it is listed", async () => {
    const { phone, dependencies } = await launchWithTrigger("android");
    phone.killProcess();
    getAndroid(phone).clearAlarmsAndNotifications();
    await phone.openApp();

    const ids = await dependencies.triggerScheduler.getPendingTriggerIds();

    expect(ids).toEqual([TRIGGER.id]);
    await expectFirstSoundAt(phone, "07:00");
  });

  test("a cleared trigger whose time has passed is dropped", async () => {
    const { phone, dependencies } = await launchWithTrigger("android");
    phone.killProcess();
    getAndroid(phone).clearAlarmsAndNotifications();
    await advanceTo(phone, "07:05");
    await phone.openApp();

    expect(await dependencies.triggerScheduler.getPendingTriggerIds()).toEqual(
      [],
    );
    await expectSilenceUntil(phone, "08:00");
  });

  test("no trigger is listed without the exact-alarm permission", async () => {
    const {
      phone,
      dependencies: { triggerScheduler },
    } = await launchWithTrigger("android");

    getAndroid(phone).setExactAlarmsAllowed(false);
    await triggerScheduler.createTrigger(buildTrigger("08:00"));

    expect(await triggerScheduler.getPendingTriggerIds()).toEqual([]);
    expect(getAndroid(phone).notifee.storedTriggers.size).toBe(0);
  });

  test("only notifee rings after a reboot and an unlock", async () => {
    const { phone } = await launchWithTrigger("android");
    await phone.reboot();

    await phone.unlockScreen();
    await advanceTo(phone, "07:00");

    expect(getAudibleSources(phone)).toEqual(["notification"]);
  });

  test("markup in a label is escaped", async () => {
    const { phone, dependencies } = await launchAdapters("android");

    await dependencies.triggerScheduler.createTrigger({
      ...TRIGGER,
      title: "<b>R&D",
    });
    await advanceTo(phone, "07:00");

    expect(phone.os.getNotificationTitles()).toEqual(["&lt;b>R&amp;D"]);
  });
});

describe("ios", () => {
  test("a notification that a change of zone has moved is cancelled and not listed", async () => {
    const { phone, dependencies } = await launchWithTrigger("iosNotifications");

    await phone.setTimeZone("America/New_York");

    expect(await dependencies.triggerScheduler.getPendingTriggerIds()).toEqual(
      [],
    );
    await expectSilenceUntil(phone, "13:00");
  });

  test("a notification in the foreground emits triggerDelivered and leaves the sound to the app", async () => {
    const { phone, events } = await launchWithTrigger("iosNotifications");
    await phone.openApp();

    await expectSilenceUntil(phone, "07:00");

    expect(events.at(-1)).toBe("triggerDelivered");
  });

  test("losing the AlarmKit authorization changes the kind and removes its alarms", async () => {
    const {
      phone,
      dependencies: { triggerScheduler },
    } = await launchWithTrigger("alarmKit");

    getIos(phone).alarmKit.isAuthorized = false;

    expect(await triggerScheduler.getKind()).toBe("iosNotifications");
    expect(await triggerScheduler.getPendingTriggerIds()).toEqual([]);
    expect(getIos(phone).alarmKit.getAlarms()).toEqual([]);
  });

  test("gaining the AlarmKit authorization removes the pending notifications", async () => {
    const {
      phone,
      dependencies: { triggerScheduler },
    } = await launchAdapters("alarmKit");
    getIos(phone).alarmKit.isAuthorized = false;
    await triggerScheduler.createTrigger(TRIGGER);

    getIos(phone).alarmKit.isAuthorized = true;

    expect(await triggerScheduler.getPendingTriggerIds()).toEqual([]);
    expect(getIos(phone).notifee.storedTriggers.size).toBe(0);
  });

  test("a repeating AlarmKit alarm stays pending while it rings and after it is dismissed", async () => {
    const {
      phone,
      dependencies: { triggerScheduler },
    } = await launchAdapters("alarmKit");
    const schedule = { hour: 7, minute: 0, weekdays: [1, 2] };
    await triggerScheduler.createTrigger({
      ...TRIGGER,
      timing: { type: "wallClock", schedule },
    });
    await advanceTo(phone, "07:00");
    expect(await triggerScheduler.getPendingTriggerIds()).toEqual([TRIGGER.id]);

    await triggerScheduler.dismissDeliveredTrigger(TRIGGER.id);

    await expectFirstSoundAt(phone, "2027-01-12T07:00Z");
  });

  test("createTrigger rejects at AlarmKit's limit", async () => {
    const { phone, dependencies } = await launchAdapters("alarmKit");

    getIos(phone).alarmKit.maxAlarmCount = 0;

    await expect(
      dependencies.triggerScheduler.createTrigger(TRIGGER),
    ).rejects.toThrow("maximumLimitReached");
  });
});
