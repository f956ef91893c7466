import type { Notifier } from "../../../src/core/platform/dependencies";
import {
  getAndroid,
  getAudibleNames,
  launchAdapters,
} from "../../phone/simulatedPhone";

const RING = { title: "Work", body: "Time to wake up" };
const SLEEP = { title: "Rain", body: "Until the alarm" };

async function launchWithSleepSound() {
  const launch = await launchAdapters("android");
  await launch.dependencies.notifier.showSleep(SLEEP, "Stop");
  await launch.phone.lockScreen();
  return { ...launch, notifee: getAndroid(launch.phone).notifee };
}

describe("android", () => {
  test.each<[string, (notifier: Notifier) => Promise<unknown>]>([
    [
      "before",
      (notifier) =>
        Promise.all([notifier.hideSleep(), notifier.showRing(RING, null)]),
    ],
    [
      "after",
      (notifier) =>
        Promise.all([notifier.showRing(RING, null), notifier.hideSleep()]),
    ],
  ])(
    "a ring takes over the running service when hideSleep comes %s showRing",
    async (_order, startRing) => {
      const { phone, dependencies, notifee } = await launchWithSleepSound();

      await startRing(dependencies.notifier);
      await phone.advanceBy(10_000);

      expect(notifee.serviceNotification?.title).toBe("Work");
      expect(notifee.serviceStartCount).toBe(1);
    },
  );

  test("a ring that takes over from a sleep sound opens the app over the lock screen", async () => {
    const { phone, dependencies } = await launchWithSleepSound();
    dependencies.device.setSessionWindowEnabled(true);

    await phone.perform(() => dependencies.notifier.showRing(RING, null));

    expect(dependencies.device.isInForeground()).toBe(true);
  });

  test("the full-screen alert is removed once the app is in the foreground", async () => {
    const { phone, dependencies } = await launchWithSleepSound();
    await dependencies.notifier.showRing(RING, null);

    await phone.openApp();

    expect(phone.os.getNotificationTitles()).toEqual(["Work"]);
  });

  test("hideSleep ends the service and its headless task", async () => {
    const { phone, dependencies, notifee } = await launchWithSleepSound();

    await dependencies.notifier.hideSleep();
    await phone.advanceBy(2000);

    expect(notifee.serviceNotification).toBeNull();
    expect(phone.process?.runningTaskCount).toBe(0);
  });

  test("the Stop action emits sleepStopPressed", async () => {
    const { phone, events, notifee } = await launchWithSleepSound();

    await phone.perform(() => notifee.pressServiceAction());

    expect(events.at(-1)).toBe("sleepStopPressed");
  });

  test("the fallback sound rings after Android has refused the service", async () => {
    const { phone, dependencies } = await launchAdapters("android");
    await phone.lockScreen();
    await expect(dependencies.notifier.showRing(RING, null)).rejects.toThrow(
      "NotAllowed",
    );

    await dependencies.notifier.showRing(RING, "marimba");

    expect(getAudibleNames(phone)).toEqual(["marimba"]);
  });
});

describe.each(["android", "iosNotifications"] as const)("%s", (profile) => {
  test("hideRing stops the fallback sound and emits no event", async () => {
    const { phone, dependencies, events } = await launchAdapters(profile);
    await dependencies.notifier.showRing(RING, "marimba");
    expect(getAudibleNames(phone)).toEqual(["marimba"]);

    await phone.perform(() => dependencies.notifier.hideRing());

    expect(getAudibleNames(phone)).toEqual([]);
    expect(events).toEqual([]);
  });

  test("a notification of the running app is not a delivered trigger", async () => {
    const { dependencies } = await launchAdapters(profile);

    await dependencies.notifier.showRing(RING, "marimba");
    await dependencies.notifier.showMissedAlarm(RING);

    expect(
      await dependencies.triggerScheduler.getDeliveredTriggerIds(),
    ).toEqual([]);
  });
});
