import {
  advanceTo,
  buildTrigger,
  getAndroid,
  getIos,
  launchAdapters,
  parseTime,
} from "../../phone/simulatedPhone";

describe.each(["android", "iosNotifications"] as const)("%s", (profile) => {
  test("the UTC offset follows a change of zone in a running process", async () => {
    const { phone, dependencies } = await launchAdapters(profile);

    await phone.setTimeZone("Asia/Kolkata");

    expect(dependencies.clock.getUtcOffsetMinutes(parseTime("06:00"))).toBe(
      330,
    );
  });

  test("a change of zone emits systemChanged", async () => {
    const { phone, events } = await launchAdapters(profile);

    await phone.setTimeZone("Asia/Kolkata");

    expect(events).toEqual(["systemChanged"]);
  });

  test("a timer fires in the background while a sound plays, unless it is cancelled", async () => {
    const {
      phone,
      dependencies: { audioPlayer, clock, notifier },
    } = await launchAdapters(profile);
    await notifier.showSleep({ title: "Rain", body: "15 min" }, "Stop");
    await audioPlayer.playRingSound("marimba", {
      volume: 1,
      onError: () => {},
    });
    await phone.lockScreen();
    const firedTimers: string[] = [];

    clock.startTimer(1000, () => firedTimers.push("kept"));
    clock.startTimer(1000, () => firedTimers.push("cancelled"))();
    await phone.advanceBy(1000);

    expect(firedTimers).toEqual(["kept"]);
  });

  test("a failing listener is reported and does not block the later listeners", async () => {
    const {
      phone,
      dependencies: { device },
    } = await launchAdapters(profile);
    const laterListener = jest.fn(async () => {});
    device.subscribe(() => Promise.reject(new Error("failure")));
    device.subscribe(laterListener);

    await phone.leaveApp();

    expect(laterListener).toHaveBeenCalledWith("enteredBackground");
    expect(phone.services.crashReports).toHaveLength(1);
  });

  test("denied notifications are the first ring check and block the ring", async () => {
    const { phone, dependencies } = await launchAdapters(profile);

    phone.settings.areNotificationsAllowed = false;

    const [firstCheck] = await dependencies.permissions.getRingChecks();
    expect(firstCheck).toEqual({ id: "notifications", status: "blocked" });
  });
});

describe("android", () => {
  test("notifee's headless task runs until the listener settles", async () => {
    const {
      phone,
      dependencies: { clock, device, triggerScheduler },
    } = await launchAdapters("android");
    await triggerScheduler.createTrigger(buildTrigger("07:00"));
    await phone.leaveApp();
    device.subscribe(
      () => new Promise((resolve) => clock.startTimer(5000, resolve)),
    );

    await advanceTo(phone, "07:00:04");
    expect(phone.process?.runningTaskCount).toBe(1);
    await advanceTo(phone, "07:00:05");

    expect(phone.process?.runningTaskCount).toBe(0);
  });

  test("a volume key emits ringSilenced only during a ring", async () => {
    const { phone, dependencies, events } = await launchAdapters("android");
    await phone.pressVolumeKey();

    dependencies.device.setRingActive(true);
    await phone.pressVolumeKey();

    expect(events).toEqual(["ringSilenced"]);
  });

  test("the full-screen check opens its own settings page", async () => {
    const { phone, dependencies } = await launchAdapters("android");

    await dependencies.permissions.openSystemSettings("fullScreen");

    expect(getAndroid(phone).openedSettingsActions).toEqual([
      "android.settings.MANAGE_APP_USE_FULL_SCREEN_INTENT",
    ]);
  });
});

describe("ios", () => {
  test("inactive counts as the foreground and emits nothing", async () => {
    const { phone, dependencies, events } = await launchAdapters("alarmKit");

    await phone.perform(() => phone.process?.setAppState("inactive"));

    expect(dependencies.device.isInForeground()).toBe(true);
    expect(events).toEqual([]);
  });

  test("a background task runs until the listener settles", async () => {
    const {
      phone,
      dependencies: { clock, device },
    } = await launchAdapters("alarmKit");
    device.subscribe(
      () => new Promise((resolve) => clock.startTimer(5000, resolve)),
    );

    await phone.leaveApp();
    expect(getIos(phone).isBackgroundTaskActive).toBe(true);
    await phone.advanceBy(5000);

    expect(getIos(phone).isBackgroundTaskActive).toBe(false);
  });

  test.each([
    ["iosNotifications", "warning"],
    ["alarmKit", "ok"],
  ] as const)(
    "with %s the silent mode check is %s",
    async (profile, status) => {
      const { dependencies } = await launchAdapters(profile);

      expect(await dependencies.permissions.getRingChecks()).toContainEqual({
        id: "silentMode",
        status,
      });
    },
  );
});

test("an unknown connection state counts as online", async () => {
  const { phone, dependencies } = await launchAdapters("android");

  phone.services.isConnected = null;

  expect(await dependencies.networkMonitor.isOnline()).toBe(true);
});

test("the release Billing reports the store as unavailable", async () => {
  const { dependencies } = await launchAdapters("android");

  await expect(dependencies.billing.getPlans()).rejects.toThrow("unavailable");
});
